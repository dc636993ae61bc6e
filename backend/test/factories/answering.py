"""Builds the input of an answerer."""

from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from test.factories.mail import DEFAULT_DATE
from topcard.analysis.answering.questions import parse_question
from topcard.analysis.answering.types import AnswerInput, Source
from topcard.analysis.plans import ExtractedPlan
from topcard.mime.types import Address


def build_source(
    text: str = "",
    *,
    subject: str = "Update",
    age_days: int = 0,
    plans: Sequence[ExtractedPlan] = (),
) -> Source:
    sender = Address("maya@example.com", "Maya Chen")
    return Source(sender, subject, text, DEFAULT_DATE - timedelta(days=age_days), tuple(plans))


def build_answer_input(question_text: str, *sources: Source) -> AnswerInput:
    """Every term is equally rare. It is Monday 11 January 2027."""
    question = parse_question(question_text)
    weights = dict.fromkeys(question.terms, 1.0)
    return AnswerInput(question, sources, weights, DEFAULT_DATE, ZoneInfo("UTC"))

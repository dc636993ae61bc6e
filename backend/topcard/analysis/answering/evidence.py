"""How much of a question a text covers, and whether that is enough to answer from it."""

from collections.abc import Set

from topcard.analysis.answering.questions import list_required_terms
from topcard.analysis.answering.types import AnswerInput, KeyTerm, Source
from topcard.analysis.answering.words import collect_stems
from topcard.analysis.plans import ExtractedPlan, PlanCategory

OPTIONAL_TERM_FACTOR = 0.35
MIN_COVERAGE = 0.72
MIN_LONG_QUESTION_COVERAGE = 0.55
"""A long question paraphrases more, and its remaining terms still identify the topic."""
LONG_QUESTION_TERM_COUNT = 5

_WORDS_BY_CATEGORY = {
    PlanCategory.FLIGHT: "flight trip",
    PlanCategory.HOTEL: "hotel",
    PlanCategory.RESTAURANT: "restaurant reservation",
    PlanCategory.TRAIN: "train trip",
    PlanCategory.BUS: "bus trip",
    PlanCategory.CAR: "car rental",
    PlanCategory.TICKET: "ticket",
    PlanCategory.MEETING: "meeting",
    PlanCategory.APPOINTMENT: "appointment",
}


def get_term_weight(answer_input: AnswerInput, term: KeyTerm) -> float:
    return answer_input.term_weights[term] * (OPTIONAL_TERM_FACTOR if term.is_optional else 1)


def list_plan_words(plan: ExtractedPlan) -> str:
    """Return the words by which a user may refer to `plan`, even if its email lacks them."""
    parts = (plan.title, plan.location, plan.start_city, plan.end_city)
    return " ".join(filter(None, (*parts, _WORDS_BY_CATEGORY.get(plan.category))))


def collect_header_stems(source: Source) -> frozenset[str]:
    return collect_stems(f"{source.subject} {source.sender.name} {source.sender.address}")


def is_on_topic(answer_input: AnswerInput, stems: Set[str]) -> bool:
    """Return whether a text with `stems` is about what the question is about."""
    terms = list_required_terms(answer_input.question)
    missing_terms = [term for term in terms if term.stems.isdisjoint(stems)]
    is_long = len(terms) >= LONG_QUESTION_TERM_COUNT
    if not terms or (not is_long and any(term.is_name for term in missing_terms)):
        return False
    weights = answer_input.term_weights
    coverage = 1 - sum(weights[term] for term in missing_terms) / sum(
        map(weights.__getitem__, terms)
    )
    return coverage >= (MIN_LONG_QUESTION_COVERAGE if is_long else MIN_COVERAGE)

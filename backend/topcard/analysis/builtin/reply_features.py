"""The features from which the likelihood of a reply to personal mail is estimated."""

import math
import re

from topcard.analysis.builtin.signals import Signals
from topcard.analysis.builtin.subjects import is_forward_subject, is_reply_subject
from topcard.analysis.types import AnalysisInput

PRIOR_RECEIVED_COUNT = 2
MAX_COUNTED_TEXT_LENGTH = 4_000

_FIRST_PERSON_PATTERN = re.compile(r"\b(?:I|me|my)\b")


def extract_reply_features(analysis_input: AnalysisInput, signals: Signals) -> dict[str, float]:
    message = analysis_input.message
    history = analysis_input.correspondence
    text = message.new_text[:MAX_COUNTED_TEXT_LENGTH]
    recipient_count = len(message.to) + len(message.cc)
    return {
        "sent_ratio": min(1, history.sent_count / (history.received_count + PRIOR_RECEIVED_COUNT)),
        "unanswered_count": 0 if history.sent_count else math.log1p(history.received_count),
        "has_written_in_thread": history.has_written_in_thread,
        "is_in_to": signals.is_in_to,
        "is_only_in_to": signals.is_in_to and len(message.to) == 1,
        "recipient_count": math.log1p(recipient_count),
        "is_greeted": signals.is_greeted,
        "is_reply": is_reply_subject(message.subject),
        "is_forward": is_forward_subject(message.subject),
        "request_probability": signals.request_probability,
        "has_question": any("?" in sentence.text for sentence in signals.sentences),
        "has_first_person": bool(_FIRST_PERSON_PATTERN.search(text)),
        "has_link": "http" in text,
        "text_length": len(text) / MAX_COUNTED_TEXT_LENGTH,
    }

"""Detects sentences that ask the reader for something or propose something."""

import re

from topcard.analysis.builtin.linear_model import compute_log_odds, compute_sigmoid, load_weights
from topcard.analysis.builtin.request_cues import DIRECTIVE_CUES, extract_request_features

REQUEST_THRESHOLD = 0.4
TRANSLATED_REQUEST_PROBABILITY = 0.8

_WEIGHTS = load_weights("requests")
# The weights are fitted on English, so other languages rely on their politeness markers.
_TRANSLATED_REQUEST_PATTERN = re.compile(
    r"\b(?:por favor|podrías?|puedes|s'il (?:te|vous) plaît|(?:peux|pourrais)-tu|merci de"
    r"|(?:pouvez|pourriez)-vous|bitte|(?:kannst|könntest) du|könn(?:t)?en sie|per favore|potresti"
    r"|пожалуйста|прошу|можешь|можете)\b|ください|いただけ|请|請|麻烦|주세요|من فضلك|يرجى|कृपया",
    re.IGNORECASE,
)


def compute_request_probability(sentence: str) -> float:
    if _TRANSLATED_REQUEST_PATTERN.search(sentence):
        return TRANSLATED_REQUEST_PROBABILITY
    return compute_sigmoid(compute_log_odds(extract_request_features(sentence), _WEIGHTS))


def is_directive(sentence: str) -> bool:
    """Return whether `sentence` expects something of the reader; a proposal need not."""
    return bool(
        _TRANSLATED_REQUEST_PATTERN.search(sentence)
        or DIRECTIVE_CUES & extract_request_features(sentence).keys()
    )

"""Chooses the sentence that best represents a body."""

import re
from collections.abc import Sequence

from topcard.analysis.builtin.signals import Sentence

POSITION_PENALTY = 0.3
MAX_POSITION_PENALTY = 2.0
REQUEST_WEIGHT = 2.5
DEADLINE_BONUS = 1.2
TOPIC_WORD_BONUS = 0.35
MAX_TOPIC_WORD_COUNT = 2
DETAIL_BONUS = 0.4
DEPENDENCE_PENALTY = 0.6
FRAGMENT_PENALTY = 1.2
REPETITION_PENALTY = 1.5
COURTESY_PENALTY = 4.0
MIN_INFORMATIVE_LENGTH = 22

_WORD_PATTERN = re.compile(r"\w{4,}")
_STOP_WORDS = frozenset({"your", "with", "from", "this", "that", "have", "about", "what", "will"})
_DETAIL_PATTERN = re.compile(
    r"[$£€¥₹] ?\d|\d ?(?:[€%]|[ap]m\b)|\d:\d\d|\b(?:today|tomorrow|tonight)\b"
    r"|\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b",
    re.IGNORECASE,
)
_DEPENDENT_PATTERN = re.compile(
    r"^(?:it|that|they|he|she|these|those|if (?:so|not)|otherwise|but|however|which)\b"
    r"|^this (?:is|was|will|would|should|means)\b"
    r"|\b(?:it|this|that|these|them|those|one)\b(?=[.?!,]|$| (?:by|before|to|and|for|with|on"
    r"|back|over|out|up|in|is|works?|today|tomorrow|asap|when|if)\b)",
    re.IGNORECASE,
)
_GENERIC_REQUEST_PATTERN = re.compile(
    r"\b(?:what (?:do )?you think|thoughts|comments|advise|take a look|have a look|review"
    r"|let (?:me|us) know|call(?: me)?|discuss|handle|help|confirm|ideas|feedback)\W{0,3}$",
    re.IGNORECASE,
)
_SENTENCE_END_PATTERN = re.compile(r"[.!?…。！？؟।][\"'”’)」』]?$")


def select_sentence_index(
    sentences: Sequence[Sentence], topic: str, due_phrase: str | None = None
) -> int:
    """Return the index of the best of `sentences`, which must not be empty."""
    topic_words = _extract_words(topic)
    scores = []
    position = 0
    for sentence in sentences:
        score = _score_sentence(sentence, topic_words, due_phrase)
        scores.append(score - min(MAX_POSITION_PENALTY, POSITION_PENALTY * position))
        position += not (sentence.is_courtesy or _is_fragment(sentence.text))
    return scores.index(max(scores))


def depends_on_context(sentence: str) -> bool:
    """Return whether `sentence` refers to something that it does not name."""
    return bool(_DEPENDENT_PATTERN.search(sentence) or _GENERIC_REQUEST_PATTERN.search(sentence))


def shares_words(sentence: str, topic: str) -> bool:
    return bool(_extract_words(sentence) & _extract_words(topic))


def _score_sentence(sentence: Sentence, topic_words: set[str], due_phrase: str | None) -> float:
    text = sentence.text
    words = _extract_words(text)
    score = TOPIC_WORD_BONUS * min(MAX_TOPIC_WORD_COUNT, len(words & topic_words))
    if sentence.is_request and not _is_generic_request(text):
        score += REQUEST_WEIGHT * sentence.request_probability
    if due_phrase and due_phrase in text:
        score += DEADLINE_BONUS
    if _DETAIL_PATTERN.search(text):
        score += DETAIL_BONUS
    if depends_on_context(text):
        score -= DEPENDENCE_PENALTY
    if _is_fragment(text):
        score -= FRAGMENT_PENALTY
    if words <= topic_words and not sentence.is_request:
        score -= REPETITION_PENALTY
    if sentence.is_courtesy:
        score -= COURTESY_PENALTY
    return score


def _is_generic_request(text: str) -> bool:
    return len(text) < 2 * MIN_INFORMATIVE_LENGTH and bool(_GENERIC_REQUEST_PATTERN.search(text))


def _is_fragment(text: str) -> bool:
    # The length in bytes credits scripts that say more with each character.
    is_short = len(text.encode()) < MIN_INFORMATIVE_LENGTH
    return is_short or not _SENTENCE_END_PATTERN.search(text)


def _extract_words(text: str) -> set[str]:
    return set(_WORD_PATTERN.findall(text.casefold())) - _STOP_WORDS

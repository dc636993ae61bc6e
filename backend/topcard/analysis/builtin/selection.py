"""Chooses the sentence that best represents a body."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from topcard.analysis.builtin.phrasing import is_terminated, join_sentences, remove_filler
from topcard.analysis.builtin.sentences import is_field
from topcard.analysis.builtin.signals import Sentence

POSITION_PENALTY = 0.3
MAX_POSITION_PENALTY = 3.0
FRAGMENT_POSITION_STEP = 0.3
REQUEST_WEIGHT = 2.5
DEADLINE_BONUS = 0.8
TOPIC_WORD_BONUS = 0.28
MAX_TOPIC_WORD_COUNT = 2
AMOUNT_BONUS = 0.5
OBLIGATION_BONUS = 0.4
TIME_BONUS = 0.25
OUTCOME_BONUS = 1.2
THANKS_PENALTY = 0.8
ASIDE_FACTOR = 0.4
DEPENDENCE_PENALTY = 0.6
FRAGMENT_PENALTY = 1.2
REPETITION_PENALTY = 1.5
COURTESY_PENALTY = 4.0
MIN_INFORMATIVE_LENGTH = 22
MIN_SELF_CONTAINED_LENGTH = 45
MIN_SELF_CONTAINED_REQUEST_WORD_COUNT = 7
MAX_LIST_ITEM_LENGTH = 60

_WORD_PATTERN = re.compile(r"\w{4,}")
_STOP_WORDS = frozenset({"your", "with", "from", "this", "that", "have", "about", "what", "will"})
_AMOUNT_PATTERN = re.compile(r"[$£€¥₹] ?\d|\d ?[€%]")
_TOTAL_PATTERN = re.compile(r"\b(?:total|amount (?:paid|due|charged)):? [$£€¥₹]", re.IGNORECASE)
_OUTCOME_PATTERN = re.compile(
    r"\b(?:unfortunately|regret to|(?:pleased|delighted|happy) to (?:say|tell|inform|offer|confirm)"
    r"|(?:have|has|.ve) decided|(?:has|have) been (?:approved|accepted|rejected|declined))\b",
    re.IGNORECASE,
)
_THANKS_PATTERN = re.compile(r"(?:many )?thank(?:s| you)\b", re.IGNORECASE)
_CONDITION_PATTERN = re.compile(r"(?:if|should|in case|in the event) ", re.IGNORECASE)
_TIME_PATTERN = re.compile(
    r"\d ?[ap]m\b|\d:\d\d|\b(?:today|tomorrow|tonight)\b"
    r"|\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b",
    re.IGNORECASE,
)
_DEPENDENT_PATTERN = re.compile(
    r"^(?:it|that|they|he|she|these|those|if (?:so|not)|otherwise|but|however|which|anything)\b"
    r"|^this (?:is|was|will|would|should|means)\b"
    r"|\b(?:it|this|that|these|them|those|one)\b(?=[.?!,]|$| (?:by|before|to|and|for|with|on"
    r"|back|over|out|up|in|is|works?|today|tomorrow|asap|when|if)\b)",
    re.IGNORECASE,
)
_PRONOUN_SUBJECT_PATTERN = re.compile(r"(?:he|she|they|it)\b", re.IGNORECASE)
_GENERIC_REQUEST_PATTERN = re.compile(
    r"\b(?:what (?:do )?you think|thoughts|comments|advise|take a look|have a look|review"
    r"|let (?:me|us) know|call(?: me)?|discuss|handle|help|confirm|ideas|feedback)\W{0,3}$",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Excerpt:
    text: str
    sentence_indexes: tuple[int, ...]


def select_sentence_index(
    sentences: Sequence[Sentence],
    topic: str,
    deadline_phrase: str | None = None,
    *,
    prefers_request: bool = True,
) -> int:
    """Return the index of the best of `sentences`, which must not be empty."""
    topic_words = _extract_words(topic)
    scores = []
    position = 0.0
    for sentence in sentences:
        score = _score_content(sentence, topic_words, deadline_phrase)
        score += _score_request(sentence) * (1 if prefers_request else ASIDE_FACTOR)
        scores.append(score - min(MAX_POSITION_PENALTY, POSITION_PENALTY * position))
        if not sentence.is_courtesy:
            position += FRAGMENT_POSITION_STEP if _is_fragment(sentence.text) else 1
    return scores.index(max(scores))


def add_context(sentences: Sequence[Sentence], index: int, max_length: int) -> Excerpt:
    """Return sentence `index`, joined to a neighbour when it says too little on its own."""
    text = remove_filler(sentences[index].text)
    if text.endswith(":") and (items := _list_items(sentences[index + 1 :])):
        return Excerpt(f"{text} {', '.join(items)}", tuple(range(index, index + len(items) + 1)))
    is_brief = len(text.encode()) < MIN_SELF_CONTAINED_LENGTH and not (
        sentences[index].is_request and len(text.split()) >= MIN_SELF_CONTAINED_REQUEST_WORD_COUNT
    )
    pairs = []
    if index > 0 and (is_brief or depends_on_context(text)):
        # A previous sentence such as "He is fine" would leave the topic unnamed too.
        if index > 1 and _PRONOUN_SUBJECT_PATTERN.match(sentences[index - 1].text):
            pairs.append((index - 2, index))
        pairs.append((index - 1, index))
    if index + 1 < len(sentences) and is_brief:
        pairs.append((index, index + 1))
    for pair in pairs:
        first, second = (sentences[each] for each in pair)
        joined = join_sentences(remove_filler(first.text), remove_filler(second.text), max_length)
        if joined and not first.is_courtesy and not second.is_courtesy:
            return Excerpt(joined, pair)
    return Excerpt(text, (index,))


def depends_on_context(sentence: str) -> bool:
    """Return whether `sentence` refers to something that it does not name."""
    return bool(_DEPENDENT_PATTERN.search(sentence) or _GENERIC_REQUEST_PATTERN.search(sentence))


def is_label(sentence: Sentence, deadline_phrase: str | None) -> bool:
    """Return True for a heading or a table cell that gives neither an amount nor the deadline."""
    text = sentence.text
    has_fact = _AMOUNT_PATTERN.search(text) or sentence.contains_phrase(deadline_phrase)
    return _is_fragment(text) and not is_terminated(text) and not has_fact


def shares_words(sentence: str, topic: str) -> bool:
    return bool(_extract_words(sentence) & _extract_words(topic))


def _list_items(sentences: Sequence[Sentence]) -> list[str]:
    """Return the leading run of short lines without final punctuation."""
    texts = (sentence.text for sentence in sentences)
    return list(takewhile(_is_list_item, texts))


def _is_list_item(text: str) -> bool:
    return len(text) <= MAX_LIST_ITEM_LENGTH and not is_terminated(text) and not text.endswith(":")


def _score_request(sentence: Sentence) -> float:
    if not sentence.is_request or _is_generic_request(sentence.text):
        return 0.0
    factor = ASIDE_FACTOR if _CONDITION_PATTERN.match(sentence.text) else 1
    return REQUEST_WEIGHT * sentence.request_probability * factor


def _score_content(sentence: Sentence, topic_words: set[str], deadline_phrase: str | None) -> float:
    text = sentence.text
    words = _extract_words(text)
    score = TOPIC_WORD_BONUS * min(MAX_TOPIC_WORD_COUNT, len(words & topic_words))
    if sentence.contains_phrase(deadline_phrase):
        score += DEADLINE_BONUS
    if _AMOUNT_PATTERN.search(text):
        score += AMOUNT_BONUS
    if _TOTAL_PATTERN.search(text) or sentence.states_need:
        score += OBLIGATION_BONUS
    if _TIME_PATTERN.search(text):
        score += TIME_BONUS
    if _OUTCOME_PATTERN.search(text):
        score += OUTCOME_BONUS
    if _THANKS_PATTERN.match(text) and not sentence.is_request:
        score -= THANKS_PENALTY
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
    return len(text) < MIN_SELF_CONTAINED_LENGTH and bool(_GENERIC_REQUEST_PATTERN.search(text))


def _is_fragment(text: str) -> bool:
    if _TOTAL_PATTERN.search(text):
        return False
    # The length in bytes credits scripts that say more with each character.
    is_short = len(text.encode()) < MIN_INFORMATIVE_LENGTH
    is_heading = len(text) < MIN_SELF_CONTAINED_LENGTH or text.istitle() or is_field(text)
    return is_short or text.isupper() or (is_heading and not is_terminated(text))


def _extract_words(text: str) -> set[str]:
    return set(_WORD_PATTERN.findall(text.casefold())) - _STOP_WORDS

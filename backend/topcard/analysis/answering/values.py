"""Finds the amount, name, place or reference that a question asks for in one sentence."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from topcard.analysis.answering.types import AnswerKind, AnswerTime, Question
from topcard.analysis.answering.vocabulary import STOP_WORDS
from topcard.analysis.answering.words import WORD_PATTERN, collect_stems, split_words, stem_word
from topcard.analysis.time_expressions.vocabulary import CARDINAL, MONTH, WEEKDAY

PRECEDING_VALUE_PENALTY = 1.5
"""A value more often follows its label than precedes it."""

_DIGITS = r"\d(?:[\d,.]{0,14}\d)?"
_SCALE = r"(?i: (?:thousand|million|billion|trillion)|(?:k|mm?|bn?))\b"
_NUMBER = rf"(?:(?<![\w$€£¥:/.,-]){_DIGITS}|\b(?i:{CARDINAL})\b)(?:{_SCALE})?"
_CURRENCY = r"(?:(?:US|CA|AU?)?[$€£¥₹₩]|\b(?:USD|EUR|GBP|CHF|CAD|AUD|JPY|INR|Rs\.?) ?)"
_CURRENCY_SUFFIX = r" ?(?:[€£円元]|(?i:dollars?|euros?|pounds?|cents?|USD|EUR|GBP|CHF|kr)\b)"
_PERCENTAGE = rf"{_NUMBER} ?(?:%|percent\b|per cent\b)"
_TIME_UNIT = r"(?i:(?:minute|hour|day|night|week|month|year)s?)\b"
_NAME_WORD = r"[A-ZÀ-Þ][\w'’&-]{0,30}"
_NAME = (
    rf"(?:(?:Dr|Mrs?|Ms|Prof|St)\. )?{_NAME_WORD}(?: (?:[A-Z]\. |of |de |& )?{_NAME_WORD}){{0,4}}"
)
_STREET = (
    rf"\d{{1,5}} (?:{_NAME_WORD} ){{1,3}}(?:Street|St|Avenue|Ave|Road|Rd|Boulevard|Blvd|Lane|Drive"
    rf"|Way|Square|Place)\b(?:, {_NAME})?"
)
_LABELLED = r"(?:\b(?:is|are|was|will be) (?:called |named )?|: )"
_PHONE = r"(?<![\w-])\+?\(?\d{2,4}\)?(?:[ .-]\d{2,4}){2,4}\b"
_CODE = (
    r"(?<![\w$€£.,:])(?:[A-Z]{1,3} )?(?=[\w-]{0,30}\d)(?!\d+(?:st|nd|rd|th|[ap]m)\b)\w[\w-]{0,30}"
    r"(?: \d{2,6}\b){0,5}(?![\w:%]|[.,]\d| [AaPp][Mm])"
)

_SOURCES_BY_KIND: dict[AnswerKind, tuple[str, ...]] = {
    AnswerKind.AMOUNT: (
        rf"({_CURRENCY} ?{_DIGITS}(?:{_SCALE})?|{_DIGITS}(?:{_SCALE})?{_CURRENCY_SUFFIX})",
        f"({_PERCENTAGE})",
    ),
    AnswerKind.PERCENTAGE: (f"({_PERCENTAGE})",),
    AnswerKind.DURATION: (rf"((?:{_NUMBER}|\ban?)[ -](?:business )?{_TIME_UNIT})",),
    AnswerKind.QUANTITY: (rf"(?<![\w(])({_NUMBER})(?![\w:/%]|[.,-]\d| ?[AaPp]\.?[Mm]\b)",),
    AnswerKind.PHONE: (f"({_PHONE})",),
    AnswerKind.EMAIL_ADDRESS: (r"\b([\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,4})",),
    AnswerKind.REFERENCE: (
        r"(?i:number|reference|code|password|passcode|pin|\bid)(?: is:? |: | #)"
        rf"({_CODE}|[^\s.,]{{4,40}}(?=[.,]?$|[.,] ))",
        f"({_CODE})",
    ),
    AnswerKind.LOCATION: (
        rf"((?:(?<=at ){_NAME}, )?{_STREET})",
        rf"(?:\b(?:at|in|on|to|near) (?:the )?|(?i:location|where|venue|address|room): )"
        rf"({_NAME}(?: \d\w{{0,3}}\b(?![:.]\d))?(?:(?: in| on|,) {_NAME}){{0,2}})",
    ),
    AnswerKind.PERSON: (rf"(?<![\w'’])({_NAME})",),
    AnswerKind.ENTITY: (rf"{_LABELLED}(?:the )?[\"“]?({_NAME})", r"[\"“]([^\"“”]{2,60})[\"”]"),
}
_PATTERNS_BY_KIND = {
    kind: [re.compile(source) for source in sources] for kind, sources in _SOURCES_BY_KIND.items()
}
_CALENDAR_WORD_PATTERN = re.compile(rf"(?:{MONTH}|{WEEKDAY})\b", re.IGNORECASE)
_MONTH_NEAR_PATTERN = re.compile(rf"\b{MONTH}\b", re.IGNORECASE)
_UNIT_PATTERN = re.compile(f"[ -]{_TIME_UNIT}")
_COUNT_PATTERN = re.compile(r"\d{1,3} [a-z]{2,20}s\b")
_NOT_A_PERSON_PATTERN = re.compile(
    r"['’]s\b|\d| of | & |\b(?:Dear|Hi|Hello|Thanks)\b"
    r"|\b(?:[A-Z]{2,}|Inc|Corp|Ltd|Company|Group|Team|Center|University)\b"
)
_THING_INTRODUCTION_PATTERN = re.compile(r"(?:\b(?:the|an?|in|at|on|our|your)|\d) $", re.IGNORECASE)
_NAME_KINDS = frozenset({AnswerKind.PERSON, AnswerKind.LOCATION, AnswerKind.ENTITY})


@dataclass(frozen=True, slots=True)
class Value:
    text: str
    start: int
    end: int
    time: AnswerTime | None = None


def find_value(question: Question, sentence: str) -> Value | None:
    """Of a kind's patterns, the first that gives a plausible value is used."""
    for pattern in _PATTERNS_BY_KIND.get(question.kind, ()):
        values = [Value(match[1], *match.span(1)) for match in pattern.finditer(sentence)]
        plausible_values = [value for value in values if _is_plausible(question, sentence, value)]
        if plausible_values:
            return choose_nearest_value(question, sentence, plausible_values)
    return None


def choose_nearest_value(question: Question, sentence: str, values: Iterable[Value]) -> Value:
    """Return the value that is closest to the question's terms in `sentence`."""
    stems = {stem for term in question.terms for stem in term.stems}
    spans = [word.span() for word in WORD_PATTERN.finditer(sentence) if stem_word(word[0]) in stems]

    def measure_closeness(value: Value) -> float:
        distances = (
            max(value.start - end, (start - value.end) * PRECEDING_VALUE_PENALTY, 0)
            for start, end in spans
        )
        return sum(1 / (distance + 5) for distance in distances)

    return max(values, key=measure_closeness)


def _is_plausible(question: Question, sentence: str, value: Value) -> bool:
    if collect_stems(value.text) <= collect_stems(question.text):
        return False
    if question.kind == AnswerKind.REFERENCE and _COUNT_PATTERN.match(sentence, value.start):
        return False
    # "One" is more often a pronoun, and "15 minutes" counts only minutes.
    counts_other_thing = value.text.lower() == "one" or _UNIT_PATTERN.match(sentence, value.end)
    is_count = question.kind == AnswerKind.QUANTITY
    if is_count and counts_other_thing and not _precedes_term(question, sentence, value):
        return False
    if question.kind in (AnswerKind.QUANTITY, AnswerKind.REFERENCE):
        is_beside_month = _MONTH_NEAR_PATTERN.search(sentence, value.start - 10, value.end + 10)
        return not (value.text.isdigit() and len(value.text) <= 4 and is_beside_month)
    if question.kind not in _NAME_KINDS:
        return True
    if question.kind == AnswerKind.PERSON and not _is_person_name(question, sentence, value):
        return False
    words = split_words(value.text)
    # Any word is capitalised at the start of a sentence.
    is_ambiguous = value.start == 0 and len(words) == 1
    return not (
        is_ambiguous or words[0].lower() in STOP_WORDS or _CALENDAR_WORD_PATTERN.match(value.text)
    )


def _is_person_name(question: Question, sentence: str, value: Value) -> bool:
    """A name in a sentence that has none of the question's terms is someone else's."""
    stems = collect_stems(sentence)
    return any(term.stems & stems for term in question.terms) and not (
        _NOT_A_PERSON_PATTERN.search(value.text)
        or _THING_INTRODUCTION_PATTERN.search(sentence, max(0, value.start - 6), value.start)
        or collect_stems(value.text) & collect_stems(question.text)
    )


def _precedes_term(question: Question, sentence: str, value: Value) -> bool:
    next_words = split_words(sentence[value.end :])[:3]
    return any(stem_word(word) in term.stems for word in next_words for term in question.terms)

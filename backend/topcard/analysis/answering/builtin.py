"""The built-in answerer: an extracted plan, or else the best passage and the value in it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from topcard.analysis.answering.evidence import is_on_topic
from topcard.analysis.answering.passages import Passage, score_passages
from topcard.analysis.answering.plan_answers import answer_from_plans
from topcard.analysis.answering.times import find_time
from topcard.analysis.answering.types import (
    MAX_ANSWER_LENGTH,
    MAX_HEADLINE_LENGTH,
    Answer,
    AnswerInput,
    AnswerKind,
    Source,
)
from topcard.analysis.answering.values import Value, find_value
from topcard.analysis.answering.words import collect_stems
from topcard.analysis.builtin.phrasing import ELLIPSIS, shorten_text

MIN_PASSAGE_SCORE = 0.45
MIN_OWN_CLAIM_SCORE = 0.95
"""The sender answers "Who...?" only when a sentence with "I" has the whole question."""
MIN_NEW_WORD_COUNT = 2
"""A sentence without a value must add this many words to the question to be an answer."""
RETRIEVAL_BONUS = 0.1
RECENCY_BONUS = 0.08
RECENCY_HALF_LIFE_DAYS = 60
SUBJECT_PENALTY = 0.25
QUESTION_PENALTY = 0.1
MISSING_VALUE_PENALTY = 0.15
PARTIAL_AMOUNT_PENALTY = 0.12
MIN_TOTAL_SCORE = 0.6

_SENTENCE_KINDS = frozenset({AnswerKind.STATEMENT, AnswerKind.ENTITY, AnswerKind.LOCATION})
"""The kinds that a sentence can answer although no value is recognised in it."""
_ASKS_FOR_SENDER_PATTERN = re.compile(
    r"who (?:sent|wrote|e-?mailed|asked|invited|mentioned|recommended|suggested|shared|said)\b",
    re.IGNORECASE,
)
_ASKS_FOR_REPORT_PATTERN = re.compile(r"\b(?:say|said|ask|want|need|wr[io]te)", re.IGNORECASE)
_WHY_PATTERN = re.compile(r"why\b", re.IGNORECASE)
_REASON_PATTERN = re.compile(
    r"\b(?:because|reason|due to|owing to|so that|so (?:we|i|you)|in order to|since|caused?)\b",
    re.IGNORECASE,
)
_TOTAL_PATTERN = re.compile(r"\b(?:total|amount due|charged)\b", re.IGNORECASE)
_FIRST_PERSON_PATTERN = re.compile(r"\bI\b")


@dataclass(frozen=True, slots=True)
class _Candidate:
    score: float
    source_index: int
    sentence: str
    value: Value | None


def answer_question(answer_input: AnswerInput) -> Answer | None:
    """Return None unless one message covers the question's topic and has a fitting value."""
    return answer_from_plans(answer_input) or _answer_from_passages(answer_input)


def _answer_from_passages(answer_input: AnswerInput) -> Answer | None:
    best = max(_iterate_candidates(answer_input), key=lambda each: each.score, default=None)
    if best is None:
        return None
    value = best.value
    return Answer(
        headline=shorten_text(value.text, MAX_HEADLINE_LENGTH) if value else None,
        text=_trim_sentence(best.sentence, value),
        source_indexes=(best.source_index,),
        time=value.time if value else None,
    )


def _iterate_candidates(answer_input: AnswerInput) -> Iterator[_Candidate]:
    for index, source in enumerate(answer_input.sources):
        age_days = max(0, (answer_input.now - source.received_at).days)
        bonus = RETRIEVAL_BONUS / (index + 1)
        bonus += RECENCY_BONUS * 0.5 ** (age_days / RECENCY_HALF_LIFE_DAYS)
        for scored_passage in score_passages(answer_input, source):
            passage = _promote_total(answer_input, scored_passage)
            if not _is_evidence(answer_input, passage):
                continue
            value = _extract_value(answer_input, source, passage)
            if value or _is_answer_by_itself(answer_input, passage):
                score = passage.score + bonus - _compute_penalty(answer_input, passage, value)
                yield _Candidate(score, index, passage.text, value)


def _promote_total(answer_input: AnswerInput, passage: Passage) -> Passage:
    """A receipt's total belongs to its whole message, however far it is from the terms."""
    if answer_input.question.kind == AnswerKind.AMOUNT and _TOTAL_PATTERN.search(passage.text):
        return replace(passage, score=max(passage.score, MIN_TOTAL_SCORE))
    return passage


def _is_evidence(answer_input: AnswerInput, passage: Passage) -> bool:
    """A sentence that asks something proposes a time or a place, but states no other fact."""
    may_be_proposal = answer_input.question.kind in (AnswerKind.TIME, AnswerKind.LOCATION)
    is_report = _ASKS_FOR_REPORT_PATTERN.search(answer_input.question.text) is not None
    return (
        passage.score >= MIN_PASSAGE_SCORE
        and is_on_topic(answer_input, passage.context_stems)
        and (may_be_proposal or is_report or not passage.text.endswith("?"))
    )


def _extract_value(answer_input: AnswerInput, source: Source, passage: Passage) -> Value | None:
    question, sentence = answer_input.question, passage.text
    if question.kind == AnswerKind.TIME:
        return find_time(answer_input, source, sentence)
    sender = Value(source.sender.name or source.sender.address, 0, 0)
    if _ASKS_FOR_SENDER_PATTERN.match(question.text):
        return sender
    value = find_value(question, sentence)
    is_own_claim = passage.score >= MIN_OWN_CLAIM_SCORE and _FIRST_PERSON_PATTERN.search(sentence)
    if question.kind == AnswerKind.PERSON and not value and is_own_claim:
        return sender
    return value


def _is_answer_by_itself(answer_input: AnswerInput, passage: Passage) -> bool:
    question = answer_input.question
    new_stems = collect_stems(passage.text) - collect_stems(question.text)
    return (
        question.kind in _SENTENCE_KINDS
        and len(new_stems) >= MIN_NEW_WORD_COUNT
        and is_on_topic(answer_input, passage.nearby_stems)
        and (not _WHY_PATTERN.match(question.text) or bool(_REASON_PATTERN.search(passage.text)))
    )


def _compute_penalty(answer_input: AnswerInput, passage: Passage, value: Value | None) -> float:
    kind = answer_input.question.kind
    lacks_value = value is None and kind == AnswerKind.LOCATION
    is_partial_amount = kind == AnswerKind.AMOUNT and not _TOTAL_PATTERN.search(passage.text)
    return (
        SUBJECT_PENALTY * passage.is_subject
        + QUESTION_PENALTY * passage.text.endswith("?")
        + MISSING_VALUE_PENALTY * lacks_value
        + PARTIAL_AMOUNT_PENALTY * is_partial_amount
    )


def _trim_sentence(sentence: str, value: Value | None) -> str:
    """Shorten `sentence` so that `value` stays in it."""
    if value and value.end > MAX_ANSWER_LENGTH * 2 // 3 and len(sentence) > MAX_ANSWER_LENGTH:
        start = sentence.find(" ", max(0, value.start - MAX_ANSWER_LENGTH // 2), value.start) + 1
        sentence = ELLIPSIS + sentence[start or value.start :]
    return shorten_text(sentence, MAX_ANSWER_LENGTH)

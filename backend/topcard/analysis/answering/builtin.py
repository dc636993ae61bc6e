"""The built-in answerer: an extracted plan, or else the best passage and the value in it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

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
MIN_NEW_WORD_COUNT = 2
"""A sentence without a value must add this many words to the question to be an answer."""
RETRIEVAL_BONUS = 0.1
RECENCY_BONUS = 0.08
RECENCY_HALF_LIFE_DAYS = 60
SUBJECT_PENALTY = 0.25
QUESTION_PENALTY = 0.1
MISSING_VALUE_PENALTY = 0.15

_SENTENCE_KINDS = frozenset({AnswerKind.STATEMENT, AnswerKind.THING, AnswerKind.PLACE})
"""The kinds that a sentence can answer although no value is recognised in it."""
_ASKS_FOR_SENDER_PATTERN = re.compile(
    r"who (?:sent|wrote|e-?mailed|asked|invited|mentioned|recommended|suggested|shared|said)\b",
    re.IGNORECASE,
)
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
        passages, message_stems = score_passages(answer_input, source)
        if not is_on_topic(answer_input, message_stems):
            continue
        age_days = max(0, (answer_input.now - source.received_at).days)
        bonus = RETRIEVAL_BONUS / (index + 1)
        bonus += RECENCY_BONUS * 0.5 ** (age_days / RECENCY_HALF_LIFE_DAYS)
        for passage in passages:
            if passage.score < MIN_PASSAGE_SCORE:
                continue
            value = _extract_value(answer_input, source, passage.text)
            if value or _is_answer_by_itself(answer_input, passage):
                score = passage.score + bonus - _compute_penalty(answer_input, passage, value)
                yield _Candidate(score, index, passage.text, value)


def _extract_value(answer_input: AnswerInput, source: Source, sentence: str) -> Value | None:
    question = answer_input.question
    if question.kind == AnswerKind.TIME:
        return find_time(answer_input, source, sentence)
    sender = Value(source.sender.name or source.sender.address, 0, 0)
    if _ASKS_FOR_SENDER_PATTERN.match(question.text):
        return sender
    value = find_value(question, sentence)
    if question.kind == AnswerKind.PERSON and not value and _FIRST_PERSON_PATTERN.search(sentence):
        return sender
    return value


def _is_answer_by_itself(answer_input: AnswerInput, passage: Passage) -> bool:
    question = answer_input.question
    new_stems = collect_stems(passage.text) - collect_stems(question.text)
    return (
        question.kind in _SENTENCE_KINDS
        and len(new_stems) >= MIN_NEW_WORD_COUNT
        and is_on_topic(answer_input, passage.nearby_stems)
    )


def _compute_penalty(answer_input: AnswerInput, passage: Passage, value: Value | None) -> float:
    lacks_value = value is None and answer_input.question.kind == AnswerKind.PLACE
    return (
        SUBJECT_PENALTY * passage.is_subject
        + QUESTION_PENALTY * passage.text.endswith("?")
        + MISSING_VALUE_PENALTY * lacks_value
    )


def _trim_sentence(sentence: str, value: Value | None) -> str:
    """Shorten `sentence` so that `value` stays in it."""
    if value and value.end > MAX_ANSWER_LENGTH * 2 // 3 and len(sentence) > MAX_ANSWER_LENGTH:
        start = sentence.find(" ", max(0, value.start - MAX_ANSWER_LENGTH // 2), value.start) + 1
        sentence = ELLIPSIS + sentence[start or value.start :]
    return shorten_text(sentence, MAX_ANSWER_LENGTH)

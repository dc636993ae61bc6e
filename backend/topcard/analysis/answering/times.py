"""Finds the date or time that a question asks for in one sentence."""

import re
from datetime import datetime, time
from zoneinfo import ZoneInfo

from topcard.analysis.answering.types import AnswerInput, AnswerTime, Source
from topcard.analysis.answering.values import Value, choose_nearest_value
from topcard.analysis.answering.words import collect_stems
from topcard.analysis.time_expressions import DayKind, TimeExpression, find_time_expressions
from topcard.analysis.time_expressions.vocabulary import MONTH, WEEKDAY

_RECURRENCE_PATTERN = re.compile(
    rf"\b(?:(?:every|each) (?:other )?(?:{WEEKDAY}|day|week|month)|{WEEKDAY}(?<=day)s)\b",
    re.IGNORECASE,
)
_CHANGE_PATTERN = re.compile(
    r"\b(?:mov|postpon|reschedul|push|delay|chang|extend)(?:ed|ing)\b.{0,120}?\b(?=to |until )",
    re.IGNORECASE,
)
_MONTH_OR_YEAR_PATTERN = re.compile(
    rf"\b(?:(?:in|since|until|by|of|for|to) )((?:(?:early|mid|late)[ -])?"
    rf"(?:(?:{MONTH},? )?(?:19|20)\d\d|{MONTH}))\b",
    re.IGNORECASE,
)


def find_time(answer_input: AnswerInput, source: Source, sentence: str) -> Value | None:
    if change := _CHANGE_PATTERN.search(sentence):
        # Blanks hide the old time of "moved from Tuesday to Thursday", and keep the offsets.
        new_part = " " * change.end() + sentence[change.end() :]
        if new_values := _list_times(answer_input, source, new_part):
            return new_values[0]
    values = _list_times(answer_input, source, sentence)
    return choose_nearest_value(answer_input.question, sentence, values) if values else None


def _list_times(answer_input: AnswerInput, source: Source, sentence: str) -> list[Value]:
    question, zone = answer_input.question, answer_input.time_zone
    if recurrence := _RECURRENCE_PATTERN.search(sentence):
        return [Value(recurrence[0], *recurrence.span())]
    received_on = source.received_at.astimezone(zone).date()
    values = [
        _build_value(answer_input, sentence, expression)
        for expression in find_time_expressions(sentence, source.received_at, zone)
        # What was already over when the email was written does not answer "When is...?".
        if question.is_past_tense or (expression.day or received_on) >= received_on
    ] or [Value(match[1], *match.span(1)) for match in _MONTH_OR_YEAR_PATTERN.finditer(sentence)]
    question_stems = collect_stems(question.text)
    return [value for value in values if not collect_stems(value.text) <= question_stems]


def format_time(answer_time: AnswerTime) -> str:
    """Return English text for a notification. The app formats `answer_time` itself."""
    local = answer_time.at.astimezone(ZoneInfo(answer_time.time_zone))
    day = f"{local:%A} {local.day} {local:%B %Y}"
    return f"{day}, {local:%H:%M}" if answer_time.has_clock_time else day


def _build_value(answer_input: AnswerInput, sentence: str, expression: TimeExpression) -> Value:
    phrase = sentence[expression.start : expression.end]
    # A weekday or a date without a year is resolved forwards, which is wrong for a past event.
    is_ambiguous = answer_input.question.is_past_tense and expression.day_kind != DayKind.RELATIVE
    if expression.day is None or expression.day_kind == DayKind.PERIOD or is_ambiguous:
        return Value(phrase, expression.start, expression.end)
    zone = answer_input.time_zone
    has_clock_time = expression.clock_time is not None and not expression.is_time_approximate
    at = (
        expression.build_datetime(expression.day, time(), zone)
        if has_clock_time
        else datetime.combine(expression.day, time(), zone)
    )
    return Value(phrase, expression.start, expression.end, AnswerTime(at, zone.key, has_clock_time))

"""Applies the day and clock rules near trigger words and combines adjacent matches."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import datetime
from itertools import islice
from typing import TypeVar
from zoneinfo import ZoneInfo

from topcard.analysis.time_expressions.calendar_days import CALENDAR_RULES, HOLIDAY_TRIGGER
from topcard.analysis.time_expressions.clock_times import find_clock_times
from topcard.analysis.time_expressions.relative_days import (
    DURATION,
    END_OF_DAY,
    RELATIVE_RULES,
    add_duration,
)
from topcard.analysis.time_expressions.rules import DayRule, Reference
from topcard.analysis.time_expressions.translated_days import TRANSLATED_RULES
from topcard.analysis.time_expressions.types import ClockMatch, DayKind, DayMatch, TimeExpression
from topcard.analysis.time_expressions.vocabulary import MONTH, ORDINAL, WEEKDAY, compile_pattern

MAX_TEXT_LENGTH = 6_000
MAX_TRIGGER_COUNT = 60
_WINDOW_MARGIN = 28
"""The furthest that an expression extends, in characters, from its trigger."""

_Match = TypeVar("_Match", DayMatch, ClockMatch)

_DAY_RULES = CALENDAR_RULES + RELATIVE_RULES
# Every replacement has length 1, so offsets stay valid in the caller's text.
_TYPOGRAPHIC_CHARACTERS = {"\u00a0": " ", "\u202f": " ", "\u2009": " ", "–": "-", "’": "'"}
_URL = re.compile(r"https?://\S+")
_TRIGGER = compile_pattern(
    rf"\b(?:\d\d?(?:[:/.h-]\d|st|nd|rd|th| ?[ap]\.?m\b| ?o'?clock|{MONTH})|(?:at|around) \d"
    rf"|(?:{MONTH}|{WEEKDAY}|to(?:day|night|nite|mm?orr?ow)|tmrw?|yesterday|eo[bdwmqy]|cob|noon"
    r"|midday|midnight|morning|afternoon|evening|(?:day|week|fortnight|month|year)s?|weekend"
    rf"|quarter|(?:end|close) of|(?:on|by|before) the {ORDINAL}|{HOLIDAY_TRIGGER})(?![a-z]))"
)
_OFFSET_BEFORE_DAY = compile_pattern(
    rf"\b{DURATION} (?P<direction>from|after|before|prior to|(?<=\ba\sweek\s)on) (?:the )?\Z"
)
_WEEKDAY_BEFORE_DATE = compile_pattern(rf"\b(?:(?:this|next) )?{WEEKDAY}\.?,? \(?(?:the )?\Z")
_END_OF_DAY = compile_pattern(END_OF_DAY)
_DAY_SEPARATOR = compile_pattern(r",? \(?(?:on |the )?")
_TIME_CONNECTOR = compile_pattern(
    r"T|[,.)]? ?(?:[-@|·(] ?)?(?:(?:at|by|on|from|around|about|before|until|in|the|of|time:"
    r"|no later than) ){0,2}"
)
_MONTH_FIRST_ZONE = re.compile(
    r"UTC|Etc/|US/|Canada/|Pacific/Honolulu|Asia/Manila|America/(?:New_York|Chicago|Denver"
    r"|Los_Angeles|Phoenix|Anchorage|Detroit|Boise|Indiana|Kentucky|North_Dakota|Puerto_Rico"
    r"|Toronto|Vancouver|Edmonton|Winnipeg|Halifax)"
)


def find_time_expressions(
    text: str, reference_at: datetime, time_zone: ZoneInfo
) -> list[TimeExpression]:
    """Return the expressions in the first `MAX_TEXT_LENGTH` characters of `text`, in order.

    Days are resolved against the day of `reference_at` in `time_zone`, which also decides
    whether 5/3 is in May or in March. Days in the past are included.
    """
    text = _normalize_text(text[:MAX_TEXT_LENGTH])
    reference = Reference(
        today=reference_at.astimezone(time_zone).date(),
        is_month_first=_MONTH_FIRST_ZONE.match(time_zone.key) is not None,
    )
    # The triggers are English, so the few translated rules read the whole text.
    translated_days = _find_days(TRANSLATED_RULES, text, 0, len(text) + 1, reference)
    day_matches = list(islice(translated_days, MAX_TRIGGER_COUNT))
    clock_matches: list[ClockMatch] = []
    for start, end in _find_windows(text):
        day_matches.extend(_find_days(_DAY_RULES, text, start, end, reference))
        clock_matches.extend(find_clock_times(text, start, end))
    days = _merge_adjacent_days(text, _remove_overlaps(day_matches))
    return _combine_days_and_times(text, days, _remove_overlaps(clock_matches))


def _normalize_text(text: str) -> str:
    for character, replacement in _TYPOGRAPHIC_CHARACTERS.items():
        text = text.replace(character, replacement)
    return _URL.sub(lambda match: "_" * len(match[0]), text)


def _find_windows(text: str) -> list[tuple[int, int]]:
    """Return the disjoint spans near a trigger. Applying every rule to all of `text` is slow."""
    windows: list[tuple[int, int]] = []
    for _, match in zip(range(MAX_TRIGGER_COUNT), _TRIGGER.finditer(text), strict=False):
        start, end = max(0, match.start() - _WINDOW_MARGIN), match.end() + _WINDOW_MARGIN
        if windows and start <= windows[-1][1]:
            start = windows.pop()[0]
        windows.append((start, end))
    return windows


def _find_days(
    rules: Iterable[DayRule], text: str, start: int, end: int, reference: Reference
) -> Iterator[DayMatch]:
    for rule in rules:
        for match in rule.pattern.finditer(text, start, end):
            # A match that touches the window's end may be a truncated word.
            if match.end() < end and (day := rule.resolve(match, reference)):
                yield DayMatch(match.start(), match.end(), day, rule.kind)


def _remove_overlaps(matches: Iterable[_Match]) -> list[_Match]:
    """Keep the longest of overlapping matches, and return them in text order."""
    kept: list[_Match] = []
    for match in sorted(matches, key=lambda match: (match.start - match.end, match.start)):
        if all(match.end <= other.start or other.end <= match.start for other in kept):
            kept.append(match)
    return sorted(kept, key=lambda match: match.start)


def _merge_adjacent_days(text: str, days: list[DayMatch]) -> list[DayMatch]:
    """Join "Friday" with "15 January", "EOD" with "Friday", and "2 days after" with its day."""
    merged: list[DayMatch] = []
    for day in days:
        search_start = max(0, day.start - 2 * _WINDOW_MARGIN)
        if offset := _OFFSET_BEFORE_DAY.search(text, search_start, day.start):
            sign = 1 if offset["direction"].lower() in ("from", "after", "on") else -1
            day = DayMatch(
                offset.start(), day.end, add_duration(day.day, offset, sign), DayKind.RELATIVE
            )
        elif day.kind is DayKind.CALENDAR and (
            weekday := _WEEKDAY_BEFORE_DATE.search(text, search_start, day.start)
        ):
            day = replace(day, start=weekday.start())
        if merged and (
            day.start < merged[-1].end or _DAY_SEPARATOR.fullmatch(text, merged[-1].end, day.start)
        ):
            previous = merged.pop()
            is_suffix = _END_OF_DAY.fullmatch(text, day.start, day.end) is not None
            precise = previous if previous.kind is DayKind.CALENDAR or is_suffix else day
            day = replace(precise, start=min(previous.start, day.start), end=day.end)
        merged.append(day)
    return merged


def _combine_days_and_times(
    text: str, days: list[DayMatch], clocks: list[ClockMatch]
) -> list[TimeExpression]:
    # Digits inside a day belong to the day, whereas "tonight" and "EOD" are both day and time.
    unused_clocks = [
        clock
        for clock in clocks
        if clock.is_approximate or not any(day.start <= clock.start < day.end for day in days)
    ]
    expressions = []
    for day in days:
        expression = TimeExpression(day.start, day.end, day.day, day.kind)
        adjacent_clocks = [clock for clock in unused_clocks if _is_adjacent(text, day, clock)]
        if adjacent_clocks:
            # "Tomorrow morning at 7" has a second time, which is adjacent only to the first.
            adjacent_clocks += [
                clock
                for clock in unused_clocks
                if adjacent_clocks[-1].is_approximate
                and _is_adjacent(text, adjacent_clocks[-1], clock)
            ]
            best_clock = min(adjacent_clocks, key=lambda clock: clock.is_approximate)
            expression = _add_clock(expression, best_clock)
            unused_clocks = [clock for clock in unused_clocks if clock not in adjacent_clocks]
        expressions.append(expression)
    expressions += [
        _add_clock(TimeExpression(clock.start, clock.end), clock)
        for clock in unused_clocks
        if not clock.is_approximate
    ]
    return sorted(expressions, key=lambda expression: expression.start)


def _is_adjacent(text: str, first: DayMatch | ClockMatch, second: ClockMatch) -> bool:
    gap_start, gap_end = min(first.end, second.end), max(first.start, second.start)
    return gap_start >= gap_end or _TIME_CONNECTOR.fullmatch(text, gap_start, gap_end) is not None


def _add_clock(expression: TimeExpression, clock: ClockMatch) -> TimeExpression:
    return replace(
        expression,
        start=min(expression.start, clock.start),
        end=max(expression.end, clock.end),
        clock_time=clock.clock_time,
        end_time=clock.end_time,
        zone=clock.zone,
        is_time_approximate=clock.is_approximate,
    )

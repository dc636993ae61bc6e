"""Selects the times in a text at which something could be planned, and resolves them."""

import re
from dataclasses import replace
from datetime import date, datetime, time, timedelta, tzinfo

from topcard.analysis.plans.airports import find_city_zone
from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.wording import SUPERSEDED_TIME_PREFIX
from topcard.analysis.plans.time_zones import convert_to_iana_zone, find_named_zone
from topcard.analysis.time_expressions import DayKind, TimeExpression

MAX_DAY_DISTANCE = 80
"""The most characters between a clock time and the separate day that it belongs to."""

_CLOCK_HINT = re.compile(r"\d(?:[:.h]\d\d| ?[ap]\.?m\b| ?o'?clock|(?<=at \d)|(?<=around \d))")
_DEADLINE_PREFIX = re.compile(
    r"\b(?:by|before|until|till?|through|after|since|due|deadline|ends?|expires?|closes?|later than"
    r"|sent|posted|issued|ordered|placed|paid|opens?|hours)\b(?: (?:is|on|at|this|of)){0,2}:? \Z",
    re.IGNORECASE,
)
_TIMESTAMP = re.compile(r"\d:\d\d:(?!00)\d\d")
_ALTERNATIVE = re.compile(r",? or (?:on |at )?")
_ZONE_LABEL = re.compile(r"(?<=\)) (?P<name>[A-Z][a-z]{2,20})")
_EVENING_ACTIVITIES = re.compile(r"dinner|supper|drinks|party|concert|table")
_MORNING_MARKER = re.compile(r"\d ?a\.?m|morning|\b0\d[:.]", re.IGNORECASE)


def list_proposed_times(document: Document) -> list[TimeExpression]:
    """Return the exact clock times that are not deadlines, alternatives or superseded."""
    if not (_CLOCK_HINT.search(document.lower_text) or document.contains_any(" noon", "midday")):
        return []
    expressions = document.expressions
    excluded_indexes: set[int] = set()
    for index, expression in enumerate(expressions[1:]):
        if _ALTERNATIVE.fullmatch(document.text, expressions[index].end, expression.start):
            excluded_indexes |= {index, index + 1}
    return [
        _attach_day(document, expression)
        for index, expression in enumerate(expressions)
        if expression.clock_time is not None
        and not expression.is_time_approximate
        and index not in excluded_indexes
        and not _TIMESTAMP.search(document.text, expression.start, expression.end)
        and not document.is_preceded_by(expression.start, _DEADLINE_PREFIX)
        and not document.is_preceded_by(expression.start, SUPERSEDED_TIME_PREFIX)
    ]


def resolve_times(
    document: Document, expression: TimeExpression, day: date, activity_text: str
) -> tuple[datetime, datetime | None]:
    """Return the start and the stated end, if any, in an IANA zone."""
    zone = _find_zone(document, expression)
    start = datetime.combine(day, expression.clock_time or time(), zone)
    end = datetime.combine(day, expression.end_time, zone) if expression.end_time else None
    if implies_evening(document, expression, activity_text):
        start += timedelta(hours=12)
        end = end + timedelta(hours=12) if end and end.hour < 12 else end
    if end is not None and end <= start:
        end += timedelta(days=1)
    start = convert_to_iana_zone(start, document.user_zone)
    return start, end and end.astimezone(start.tzinfo)


def implies_evening(document: Document, expression: TimeExpression, activity_text: str) -> bool:
    """Return True for "dinner at 7", whose time reads as a morning time on its own."""
    return bool(
        expression.clock_time is not None
        and expression.clock_time.hour < 11
        and _EVENING_ACTIVITIES.search(activity_text)
        and not _MORNING_MARKER.search(document.text, expression.start, expression.end)
    )


def _find_zone(document: Document, expression: TimeExpression) -> tzinfo:
    # Outlook writes the winter offset all year: "(UTC-06:00) Central Time", "(UTC+01:00) Berlin".
    label = _ZONE_LABEL.match(document.text, expression.end) if expression.zone else None
    labelled_zone = label and (
        find_named_zone(f"{label['name']} Standard Time")
        or find_city_zone(label["name"], document.user_zone)
    )
    return labelled_zone or expression.zone or document.user_zone


def _attach_day(document: Document, clock: TimeExpression) -> TimeExpression:
    if clock.day is not None:
        return clock
    sentence_start, sentence_end = document.find_sentence_span(clock.start, clock.end)
    days = [
        expression
        for expression in document.expressions
        if expression.day_kind not in (None, DayKind.PERIOD)
        and clock.start - MAX_DAY_DISTANCE <= expression.end
        and expression.start < sentence_end
        and not document.is_preceded_by(expression.start, _DEADLINE_PREFIX)
    ]
    if not days:
        return clock
    nearest = min(days, key=lambda day: (day.start < sentence_start, abs(day.start - clock.start)))
    return replace(clock, day=nearest.day, day_kind=nearest.day_kind)

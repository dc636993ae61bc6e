"""Time phrases, such as "last month", that limit a search to mail received in a period."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import MO, relativedelta

from topcard.analysis.time_expressions.vocabulary import (
    COUNT,
    MONTH,
    WEEKDAY,
    compile_pattern,
    parse_month,
    parse_number,
    parse_weekday,
)

_UNIT_LENGTHS = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "month": relativedelta(months=1),
    "year": relativedelta(years=1),
}
_UNIT_STARTS = {
    "week": relativedelta(weekday=MO(-1)),
    "month": relativedelta(day=1),
    "year": relativedelta(month=1, day=1),
}
_YEAR = r"(?:19[7-9]\d|20\d\d)"
_PAST_SOURCE = (
    r"(?P<yesterday>yesterday)"
    rf"|(?:the )?(?:(?:last|past) (?P<count>{COUNT})|past) (?P<counted_unit>day|week|month|year)s?"
    r"|last (?P<last_unit>week|month|year)"
    rf"|last (?P<weekday>{WEEKDAY})|last (?P<last_month>{MONTH})"
)
_OTHER_SOURCE = (
    r"(?P<today>today)|this (?P<this_unit>week|month|year)"
    rf"|(?:in|from|during) (?:(?P<month>{MONTH})(?: (?P<month_year>{_YEAR}))?|(?P<year>{_YEAR}))"
)
_INTRODUCTION = r"\b(?:(?:from|in|during) )?"
_PAST_PATTERN = compile_pattern(rf"{_INTRODUCTION}(?:{_PAST_SOURCE})\b(?!['’])")
_ANY_PATTERN = compile_pattern(rf"{_INTRODUCTION}(?:{_PAST_SOURCE}|{_OTHER_SOURCE})\b(?!['’])")


@dataclass(frozen=True, slots=True)
class Period:
    start: datetime
    end: datetime
    """Exclusive."""


def extract_period(
    text: str, now: datetime, time_zone: ZoneInfo, *, is_past_only: bool
) -> tuple[Period | None, str]:
    """Return the first phrase's period, and `text` without the phrase.

    A question sets `is_past_only`, because its "today" or "in March" dates the event it asks
    about rather than the email.
    """
    match = (_PAST_PATTERN if is_past_only else _ANY_PATTERN).search(text)
    if match is None:
        return None, text
    first_day, length = _resolve_phrase(match, now.astimezone(time_zone).date())
    start = datetime.combine(first_day, time(), time_zone)
    return Period(start, start + length), f"{text[: match.start()]} {text[match.end() :]}"


def _resolve_phrase(match: re.Match[str], today: date) -> tuple[date, relativedelta]:
    groups = {name: value.lower() for name, value in match.groupdict().items() if value}
    one_day = _UNIT_LENGTHS["day"]
    if unit := groups.get("counted_unit"):
        length = _UNIT_LENGTHS[unit] * parse_number(groups.get("count", "1"))
        return today - length, length + one_day
    if unit := groups.get("this_unit"):
        return today + _UNIT_STARTS[unit], _UNIT_LENGTHS[unit]
    if unit := groups.get("last_unit"):
        return today + _UNIT_STARTS[unit] - _UNIT_LENGTHS[unit], _UNIT_LENGTHS[unit]
    if weekday := groups.get("weekday"):
        return today - timedelta((today.weekday() - parse_weekday(weekday)) % 7 or 7), one_day
    if month_name := groups.get("month") or groups.get("last_month"):
        month = parse_month(month_name)
        is_this_year = month < today.month or (month == today.month and "month" in groups)
        year = int(groups.get("month_year", today.year if is_this_year else today.year - 1))
        return date(year, month, 1), _UNIT_LENGTHS["month"]
    if "year" in groups:
        return date(int(groups["year"]), 1, 1), _UNIT_LENGTHS["year"]
    return (today - one_day if "yesterday" in groups else today), one_day

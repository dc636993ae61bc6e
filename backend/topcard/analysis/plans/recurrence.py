"""Finds the occurrences of a recurring plan."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, time
from enum import StrEnum
from itertools import islice

from dateutil.rrule import rrulestr

MAX_EXPANDED_OCCURRENCE_COUNT = 5000

_WEEKDAYS = r"BYDAY=[A-Z]{2}(?:,[A-Z]{2}){0,6}"
_COMMON_PARTS = r"FREQ=\w+|COUNT=\d{1,4}|WKST=[A-Z]{2}"
_INTERVAL = r"INTERVAL=[1-9]\d{0,2}"
_DAYS_OF_MONTH = (
    r"BYDAY=[+-]?[1-5][A-Z]{2}|BYMONTHDAY=(?:-1|[12]?[1-9]|[1-3]0|31)|BYSETPOS=(?:-1|[1-4])"
)


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


# dateutil searches until year 9999 for a rule that never matches, so only the forms that
# calendar apps write are expanded.
_EXPANDABLE_RULE_PARTS = {
    Frequency.DAILY: re.compile(f"{_COMMON_PARTS}|{_INTERVAL}"),
    Frequency.WEEKLY: re.compile(f"{_COMMON_PARTS}|{_INTERVAL}|{_WEEKDAYS}"),
    Frequency.MONTHLY: re.compile(f"{_COMMON_PARTS}|{_INTERVAL}|{_WEEKDAYS}|{_DAYS_OF_MONTH}"),
    Frequency.YEARLY: re.compile(
        rf"{_COMMON_PARTS}|{_INTERVAL}|{_WEEKDAYS}|{_DAYS_OF_MONTH}|BYMONTH=\d\d?"
    ),
}
_FREQUENCY = re.compile(r"FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)")
_UNTIL = re.compile(r";UNTIL=(\w+)")


def get_frequency(recurrence: Sequence[str]) -> Frequency | None:
    match = _FREQUENCY.search(recurrence[0]) if recurrence else None
    return Frequency(match[1].lower()) if match else None


def get_interval(recurrence: Sequence[str]) -> int:
    match = re.search(_INTERVAL, recurrence[0]) if recurrence else None
    return int(match[0].removeprefix("INTERVAL=")) if match else 1


def find_next_start(start: datetime, recurrence: Sequence[str], after: datetime) -> datetime | None:
    """Return the first start later than `after`; None when the series ends before then.

    `recurrence` holds the RRULE line and then the EXDATE lines. A rule that is not expanded
    counts as a single occurrence.
    """
    single_start = start if start > after else None
    frequency = get_frequency(recurrence)
    if frequency is None:
        return single_start
    until_match = _UNTIL.search(recurrence[0])
    rule = _UNTIL.sub("", recurrence[0]).removeprefix("RRULE:")
    if not all(map(_EXPANDABLE_RULE_PARTS[frequency].fullmatch, rule.split(";"))):
        return single_start
    try:
        until = _parse_time(until_match[1], start, time.max) if until_match else None
        excluded = {_parse_time(line.split(":")[-1], start, time.min) for line in recurrence[1:]}
        occurrences = islice(rrulestr(rule, dtstart=start), MAX_EXPANDED_OCCURRENCE_COUNT)
        next_start = next(
            (moment for moment in occurrences if moment > after and moment not in excluded), None
        )
    except (ValueError, IndexError):
        return single_start
    return None if next_start and until and next_start > until else next_start


def _parse_time(text: str, start: datetime, time_of_date: time) -> datetime:
    moment = datetime.fromisoformat(text)
    if "T" not in text:
        moment = datetime.combine(moment.date(), time_of_date)
    return moment.replace(tzinfo=UTC if text.endswith("Z") else start.tzinfo)

"""Maps zone names, offsets and iCalendar zone definitions to IANA zones.

Google Calendar and the app's `Intl` accept only IANA names.
"""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from functools import cache
from io import StringIO
from zoneinfo import ZoneInfo, available_timezones

from dateutil.tz import tzical
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

MAX_DEFINITION_LINE_COUNT = 30

_OFFSET_NAME = re.compile(r"(?:UTC|GMT) ?([+-])([01]?\d)(?::?([0-5]\d))?", re.IGNORECASE)
_DEFINITION_PROPERTY = re.compile(r"(?:BEGIN|END|TZID|DTSTART|RRULE|TZOFFSET(?:FROM|TO)):")
# Transitions are yearly; expanding any other rule could take minutes.
_TRANSITION_RULE_PART = re.compile(
    r"FREQ=YEARLY|INTERVAL=1|WKST=\w\w|UNTIL=\w+|BYMONTH=(?:0?[1-9]|1[0-2])"
    r"|BYDAY=[+-]?[1-5]\w\w|BYHOUR=\d\d?|BYMINUTE=\d\d?"
)
# Outlook starts its rules in 1601, and dateutil expands every year since then.
_EARLY_START = re.compile(r"DTSTART:(?:0\d|1[0-8])\d\d")
_SAMPLE_INTERVAL = timedelta(weeks=1)
_SAMPLE_COUNT = 52


@cache
def _list_zone_names() -> frozenset[str]:
    return frozenset(available_timezones())


@cache
def _list_common_zones() -> tuple[ZoneInfo, ...]:
    names = set(WINDOWS_TO_OLSON.values()) & _list_zone_names()
    return tuple(ZoneInfo(name) for name in sorted(names))


def find_named_zone(name: str) -> ZoneInfo | None:
    """Resolve an IANA name, a Windows name, or an IANA name with a vendor prefix."""
    segments = WINDOWS_TO_OLSON.get(name, name).split("/")[-4:]
    suffixes = ("/".join(segments[index:]) for index in range(len(segments)))
    return next((ZoneInfo(key) for key in suffixes if key in _list_zone_names()), None)


def parse_offset_name(name: str) -> tzinfo | None:
    """Read the offset from a display name such as `(UTC+07:00) Bangkok`."""
    match = _OFFSET_NAME.search(name)
    if match is None:
        return None
    offset = timedelta(hours=int(match[2]), minutes=int(match[3] or 0))
    return timezone(-offset if match[1] == "-" else offset)


def parse_zone_definition(lines: Sequence[str]) -> tzinfo | None:
    """Build a zone from the unfolded lines of one VTIMEZONE; None when they are unusable."""
    relevant_lines = [line for line in lines if _DEFINITION_PROPERTY.match(line)]
    rules = [line.removeprefix("RRULE:") for line in relevant_lines if line.startswith("RRULE:")]
    is_yearly = all(
        _TRANSITION_RULE_PART.fullmatch(part) for rule in rules for part in rule.split(";")
    )
    if len(relevant_lines) > MAX_DEFINITION_LINE_COUNT or not is_yearly:
        return None
    definition = _EARLY_START.sub("DTSTART:1970", "\n".join(relevant_lines))
    try:
        zone: tzinfo | None = tzical(StringIO(definition)).get()
    except (ValueError, TypeError, IndexError, OverflowError):
        return None
    return zone


def convert_to_iana_zone(moment: datetime, preferred_zone: ZoneInfo) -> datetime:
    """Return `moment` in an IANA zone that has the same offset at that instant.

    Among those zones, one that also agrees during the following year is chosen, so that a
    recurring event keeps its local time across daylight-saving transitions.
    """
    if isinstance(moment.tzinfo, ZoneInfo):
        return moment
    instant = moment.astimezone(UTC)
    offset = moment.utcoffset()
    candidates = [
        zone
        for zone in (preferred_zone, *_list_common_zones())
        if instant.astimezone(zone).utcoffset() == offset
    ]
    if not candidates:
        return instant.astimezone(preferred_zone)
    if isinstance(moment.tzinfo, timezone):
        return instant.astimezone(candidates[0])
    samples = [moment + _SAMPLE_INTERVAL * index for index in range(_SAMPLE_COUNT)]
    offsets = [(sample, sample.utcoffset()) for sample in samples]

    def count_agreements(zone: ZoneInfo) -> int:
        return sum(sample.replace(tzinfo=zone).utcoffset() == value for sample, value in offsets)

    return instant.astimezone(max(candidates, key=count_agreements))

"""Clock times, with their range end and zone: "3pm", "15:00-16:30 CET", "noon", "EOD"."""

import re
from collections.abc import Iterator
from datetime import time, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

from topcard.analysis.time_expressions.relative_days import END_OF_DAY
from topcard.analysis.time_expressions.rules import is_preceded_by
from topcard.analysis.time_expressions.types import ClockMatch
from topcard.analysis.time_expressions.vocabulary import compile_pattern

_LAST_ASSUMED_PM_HOUR = 6
""""At 3" means 15:00, whereas "at 9" means 9:00."""

# Writers use "EST" all year round, so an abbreviation selects a region and not a fixed offset.
_ZONE_NAMES_BY_PATTERN = {
    "E[SD]?T|[Ee]astern": "America/New_York",
    "C[SD]?T|[Cc]entral(?! Euro)": "America/Chicago",
    "M[SD]?T|[Mm]ountain": "America/Denver",
    "P[SD]?T|[Pp]acific": "America/Los_Angeles",
    "BST|UK time": "Europe/London",
    "CES?T": "Europe/Paris",
    "EES?T": "Europe/Athens",
    "IST": "Asia/Kolkata",
    "SGT": "Asia/Singapore",
    "HKT": "Asia/Hong_Kong",
    "JST": "Asia/Tokyo",
    "KST": "Asia/Seoul",
    "AE[SD]?T": "Australia/Sydney",
    "NZ[SD]?T": "Pacific/Auckland",
}
_NAMED_ZONES = [
    (re.compile(rf" ?\(?(?:{source})\b(?: [Tt]ime\b)?\)?"), name)
    for source, name in _ZONE_NAMES_BY_PATTERN.items()
]
_UTC_OFFSET = re.compile(
    r" ?\(?(?:UTC|GMT|Z)(?: ?(?P<sign>[+-])(?P<hours>1[0-4]|0?\d)(?::?(?P<minutes>[0-5]\d))?)?\b\)?"
)
_TIMES_BY_WORD = {
    "noon|midday": (time(12), False),
    # A deadline of "Friday at midnight" is the end of Friday.
    "midnight": (time(23, 59), False),
    "morning": (time(9), True),
    "lunch(?:time)?": (time(12), True),
    "afternoon": (time(15), True),
    END_OF_DAY: (time(17), True),
    "evening": (time(18), True),
    "(?:to)?night": (time(20), True),
}
_TIME_WORD = compile_pattern(rf"\b(?:{'|'.join(f'({source})' for source in _TIMES_BY_WORD)})\b")


def _build_time_source(prefix: str) -> str:
    return (
        rf"(?P<{prefix}hour>[01]?\d|2[0-3])"
        rf"(?:(?P<{prefix}separator>[:.h])(?P<{prefix}minute>[0-5]\d)(?::[0-5]\d)?)?(?!\d)"
        rf"(?: ?(?P<{prefix}meridiem>[ap])(?:m\b|\.m\b\.?))?"
    )


_NUMERIC_TIME = compile_pattern(
    rf"(?:\b|(?<=\dT))(?<![:.,/$£€#+])(?<!\d-){_build_time_source('')}"
    rf"(?:(?: ?- ?| (?:to|until|till) ){_build_time_source('end_')})?"
    r"(?P<suffix> ?o'?clock\b)?(?![/%]|[.,:-]\d)"
)
_AT = compile_pattern(r"(?:\bat|@|\baround) \Z")
_FOLLOWING_WORD = compile_pattern(
    r"[a-z]| (?!(?:on|in|at|to|or|and|for|if|with|this|next|sharp|then|to\w+|\w+day)\b)[a-z]"
)
_FOLLOWING_DAY_PART = compile_pattern(
    r" (?:in the |this |at )?(?:(?P<morning>morning)|afternoon|evening|(?:to)?night)\b"
)
_PRECEDING_EVENING = compile_pattern(r"(?:afternoon|evening|night),? (?:at |around )?\Z")
_PRECEDING_MORNING = compile_pattern(r"morning,? (?:at |around )?\Z")


def find_clock_times(text: str, start: int, end: int) -> Iterator[ClockMatch]:
    """Yield the clock times in `text[start:end]`. Matches may overlap."""
    for match in _NUMERIC_TIME.finditer(text, start, end):
        if _is_clock_time(match):
            yield _resolve_numeric_time(match)
    for match in _TIME_WORD.finditer(text, start, end):
        clock_time, is_approximate = list(_TIMES_BY_WORD.values())[(match.lastindex or 1) - 1]
        zone, match_end = _read_zone(text, match.end())
        yield ClockMatch(match.start(), match_end, clock_time, None, zone, is_approximate)


def _is_clock_time(match: re.Match[str]) -> bool:
    if match["meridiem"] or match["end_meridiem"] or match["suffix"]:
        return True
    if match["separator"] in (":", "h") or _FOLLOWING_DAY_PART.match(match.string, match.end()):
        return True
    return is_preceded_by(match, _AT) and not _FOLLOWING_WORD.match(match.string, match.end())


def _resolve_numeric_time(match: re.Match[str]) -> ClockMatch:
    day_part = _FOLLOWING_DAY_PART.match(match.string, match.end())
    meridiem = match["meridiem"] or match["end_meridiem"] or _infer_meridiem(match, day_part)
    start_time = _build_time(match["hour"], match["minute"], meridiem)
    end_time = None
    if match["end_hour"]:
        end_meridiem = match["end_meridiem"] or meridiem
        end_time = _build_time(match["end_hour"], match["end_minute"], end_meridiem)
        if end_time < start_time and not match["meridiem"] and match["end_meridiem"]:
            start_time = _build_time(match["hour"], match["minute"], "a")  # "11-1pm"
        elif end_time < start_time and not match["end_meridiem"] and start_time.hour <= 12:
            end_time = _build_time(match["end_hour"], match["end_minute"], "p")  # "11am-1"
    zone, match_end = _read_zone(match.string, (day_part or match).end())
    return ClockMatch(match.start(), match_end, start_time, end_time, zone)


def _infer_meridiem(match: re.Match[str], day_part: re.Match[str] | None) -> str | None:
    if day_part:
        return "a" if day_part["morning"] else "p"
    if is_preceded_by(match, _PRECEDING_EVENING):
        return "p"
    if match["hour"].startswith("0") or is_preceded_by(match, _PRECEDING_MORNING):
        return None
    return "p" if int(match["hour"]) <= _LAST_ASSUMED_PM_HOUR else None


def _build_time(hour_text: str, minute_text: str | None, meridiem: str | None) -> time:
    hour = int(hour_text)
    if meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem.lower() == "p" else 0)
    return time(hour, int(minute_text or 0))


def _read_zone(text: str, position: int) -> tuple[tzinfo | None, int]:
    """Return the zone stated at `position`, if any, and the offset after it."""
    if match := _UTC_OFFSET.match(text, position):
        offset = timedelta(hours=int(match["hours"] or 0), minutes=int(match["minutes"] or 0))
        return timezone(-offset if match["sign"] == "-" else offset), match.end()
    for pattern, name in _NAMED_ZONES:
        if match := pattern.match(text, position):
            return ZoneInfo(name), match.end()
    return None, position

"""Rules for days counted from the reference day: "tomorrow", "next Friday", "in 3 weeks"."""

import re
from datetime import date, timedelta

from dateutil.relativedelta import FR, MO, SA, relativedelta

from topcard.analysis.time_expressions.rules import DayRule, Reference, is_preceded_by
from topcard.analysis.time_expressions.types import DayKind
from topcard.analysis.time_expressions.vocabulary import (
    COUNT,
    WEEKDAY,
    compile_pattern,
    parse_number,
    parse_weekday,
)

DURATION = (
    rf"(?P<count>{COUNT}) (?P<business>(?:business|working|work) )?(?:calendar |more )?"
    r"(?P<unit>day|week|fortnight|month|year)s?\b"
)
END_OF_DAY = (
    r"(?:eod|cob|eob|(?:end|close) of (?:the )?(?:business day|work ?day|day|business|play))"
)

_DAY_OFFSETS_BY_PATTERN = {
    rf"today|tonight|tonite|this (?:morning|afternoon|evening)|{END_OF_DAY}": 0,
    r"tomm?orr?ow|tmrw?": 1,
    r"day after (?:tomm?orr?ow|tmrw?)": 2,
    r"yesterday|last night": -1,
    r"day before yesterday": -2,
}
_WEEK_OFFSETS = {"last": -1, "past": -1, "previous": -1, "next": 1, "following": 1}
_WEEKDAY_PREPOSITION = compile_pattern(r"\b(?:on|by|due|before|until|till?|for|than|eod|cob) \Z")
_FOLLOWING_TIME = compile_pattern(r"\.?,? (?:at \d|\d\d?(?::\d\d| ?[ap]m)|morning|afternoon|night)")
_RECURRENCE = compile_pattern(rf"\b(?:every|each|happy|black|cyber|{WEEKDAY} ?(?:-|to|thru)) ?\Z")
_WEEKDAY_RANGE = compile_pattern(rf" ?(?:-|to|thru|through) ?{WEEKDAY}\b")


def add_duration(day: date, match: re.Match[str], sign: int = 1) -> date:
    """Return `day` moved by the `DURATION` in `match`, backwards when `sign` is -1."""
    count, unit = parse_number(match["count"]), match["unit"].lower()
    if match["business"] and unit == "day":
        for _ in range(count):
            day += timedelta(days=sign)
            while day.weekday() >= SA.weekday:
                day += timedelta(days=sign)
        return day
    if unit in ("month", "year"):
        return day + relativedelta(months=sign * count * (12 if unit == "year" else 1))
    return day + timedelta(days=sign * count * {"day": 1, "week": 7, "fortnight": 14}[unit])


def _get_week_start(today: date, modifier: str | None) -> date:
    week_offset = _WEEK_OFFSETS.get((modifier or "").lower(), 0)
    return today + relativedelta(weekday=MO(-1)) + timedelta(weeks=week_offset)


def _resolve_weekday(match: re.Match[str], reference: Reference) -> date | None:
    word = match["weekday"]
    # "sat", "sun", "wed" and "mon" are also ordinary words.
    if len(word) == 3 and not (
        is_preceded_by(match, _WEEKDAY_PREPOSITION)
        or (word[0].isupper() and _FOLLOWING_TIME.match(match.string, match.end()))
    ):
        return None
    if is_preceded_by(match, _RECURRENCE) or _WEEKDAY_RANGE.match(match.string, match.end()):
        return None
    # On a Thursday, people write "today" for today and "Thursday" for the next one.
    return reference.today + relativedelta(days=1, weekday=parse_weekday(word))


def _resolve_modified_weekday(match: re.Match[str], reference: Reference) -> date:
    today, weekday = reference.today, parse_weekday(match["weekday"])
    modifier = match["modifier"].lower()
    if modifier == "this":
        return today + relativedelta(weekday=weekday)
    if modifier.endswith("coming"):
        return today + relativedelta(days=1, weekday=weekday)
    if _WEEK_OFFSETS[modifier] < 0:
        return today + relativedelta(days=-7, weekday=weekday)
    return _resolve_weekday_of_week(match, reference)


def _resolve_weekday_of_week(match: re.Match[str], reference: Reference) -> date:
    week_start = _get_week_start(reference.today, match["modifier"])
    return week_start + timedelta(days=parse_weekday(match["weekday"]))


def _resolve_future_duration(match: re.Match[str], reference: Reference) -> date:
    return add_duration(reference.today, match)


def _resolve_period_end(match: re.Match[str], reference: Reference) -> date:
    today, period = reference.today, match["period"].lower()
    period_count = 1 if (match.groupdict().get("modifier") or "").lower() == "next" else 0
    if period[0] == "w":
        week_start = _get_week_start(today, "next" if period_count else None)
        return max(today, week_start + relativedelta(weekday=FR))
    month_count = {"m": 1, "q": 3, "y": 12}[period[0]]
    remaining_month_count = -today.month % month_count + period_count * month_count
    return today + relativedelta(months=remaining_month_count, day=31)


def _resolve_next_period(match: re.Match[str], reference: Reference) -> date:
    if match["period"].lower() == "month":
        return reference.today + relativedelta(months=1, day=1)
    return _get_week_start(reference.today, "next")


def _resolve_weekend(match: re.Match[str], reference: Reference) -> date:
    week_start = _get_week_start(reference.today, match["modifier"])
    return max(reference.today, week_start + relativedelta(weekday=SA))


def _build_offset_rule(source: str, day_count: int) -> DayRule:
    return DayRule(
        compile_pattern(rf"\b(?:{source})\b(?!'s)"),
        lambda _match, reference: reference.today + timedelta(days=day_count),
        DayKind.RELATIVE,
    )


_WEEKDAY = rf"(?P<weekday>{WEEKDAY})\b"
_WEEK = r"(?P<modifier>this|next|last|following) week\b"
_RULE_DEFINITIONS = [
    (rf"\b{_WEEKDAY}", _resolve_weekday, DayKind.WEEKDAY),
    (
        rf"\b(?:this )?(?P<modifier>this|next|following|(?:up)?coming|last|past|previous)"
        rf" {_WEEKDAY}",
        _resolve_modified_weekday,
        DayKind.RELATIVE,
    ),
    (rf"\b{_WEEKDAY},? (?:of |in )?(?:the )?{_WEEK}", _resolve_weekday_of_week, DayKind.RELATIVE),
    (rf"\b{_WEEK}[,-]? (?:on |- )?{_WEEKDAY}", _resolve_weekday_of_week, DayKind.RELATIVE),
    (
        rf"\b(?:(?:in|within) (?:the next |about |another )?|over the next ){DURATION}",
        _resolve_future_duration,
        DayKind.RELATIVE,
    ),
    (rf"\b{DURATION} (?:from now|later|left)\b", _resolve_future_duration, DayKind.RELATIVE),
    (rf"\byou have {DURATION}(?= to\b)", _resolve_future_duration, DayKind.RELATIVE),
    (
        r"\bend of (?:the )?(?:(?P<modifier>this|next) )?(?P<period>week|month|quarter|year)\b",
        _resolve_period_end,
        DayKind.RELATIVE,
    ),
    (r"\b(?P<period>week|month|quarter|year)[ -]end\b", _resolve_period_end, DayKind.RELATIVE),
    # In brackets, "EOM" means "end of message".
    (r"\b(?<![<(\[])eo(?P<period>[wmqy])\b", _resolve_period_end, DayKind.RELATIVE),
    (r"\bthis (?P<period>week|month)\b(?!'s)", _resolve_period_end, DayKind.PERIOD),
    (r"\bnext (?P<period>week|month)\b(?!'s)", _resolve_next_period, DayKind.PERIOD),
    (r"\b(?P<modifier>this|next|the) weekend\b", _resolve_weekend, DayKind.PERIOD),
]
RELATIVE_RULES = [
    DayRule(compile_pattern(source), resolve, kind) for source, resolve, kind in _RULE_DEFINITIONS
] + [_build_offset_rule(source, count) for source, count in _DAY_OFFSETS_BY_PATTERN.items()]

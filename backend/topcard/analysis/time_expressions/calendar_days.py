"""Rules for days named by their position in the calendar: "20 Jan", "5/3/27", "the 15th"."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import TH, relativedelta, weekday

from topcard.analysis.time_expressions.rules import DayRule, Reference, build_date, is_preceded_by
from topcard.analysis.time_expressions.types import DayKind
from topcard.analysis.time_expressions.vocabulary import (
    CARDINAL,
    MONTH,
    ORDINAL,
    WEEKDAY,
    compile_pattern,
    parse_month,
    parse_number,
    parse_weekday,
)

RECENT_PAST = timedelta(days=30)
"""A date without a year is in the past when it is this recent, and otherwise still to come."""

_COMMON_DENOMINATORS = frozenset([*range(1, 13), 16, 20])

_HOLIDAYS: dict[str, Callable[[int], date]] = {
    "christmas eve": lambda year: date(year, 12, 24),
    "christmas|xmas": lambda year: date(year, 12, 25),
    "new year'?s eve": lambda year: date(year, 12, 31),
    "new year(?:'?s)?": lambda year: date(year, 1, 1),
    "(?:(?:saint|st\\.?) )?valentine(?:'?s)?": lambda year: date(year, 2, 14),
    "(?:saint|st\\.?) patrick(?:'?s)?": lambda year: date(year, 3, 17),
    "halloween": lambda year: date(year, 10, 31),
    "thanksgiving": lambda year: date(year, 11, 1) + relativedelta(weekday=TH(4)),
    "easter(?: sunday)?": easter,
    "easter monday": lambda year: easter(year) + timedelta(days=1),
    "good friday": lambda year: easter(year) - timedelta(days=2),
}
HOLIDAY_TRIGGER = "christmas|xmas|valentines?|patricks?|halloween|thanksgiving|easter"

_DAY_NUMBER = rf"(?P<day>{ORDINAL}|\d\d?|{CARDINAL})"
_YEAR = r"(?:(?:,? |,|[-/]| of )(?P<year>(?:19|20)\d\d|'\d\d|next year)\b(?!:\d))?"
_NOT_A_QUANTITY = r"(?![:.,]\d|%| ?[ap]\.?m\b| (?:minutes|hours|days|weeks|people|percent)\b)"
_MONTH_REFERENCE = rf"(?:(?P<month>{MONTH})|(?:the )?(?P<shift>this|next|the) month)\b"
_PREPOSITION = compile_pattern(
    rf"\b(?:on|by|due|before|until|till?|for|from|than|is|date|deadline|{WEEKDAY})"
    r"[.,:]? (?:the )?\Z"
)
_ARTICLE = compile_pattern(r"\bthe \Z")
_PREPOSITION_AND_ARTICLE = compile_pattern(r"\b(?:on|by|due|before|until|till?) the \Z")
_FOLLOWING_NOUN = compile_pattern(
    r"[ -](?!(?:at|and|or|so|if|to|in|as|by|for|from|but|please|then|because|around|i|we)\b)[a-z]"
)


def infer_year(
    match: re.Match[str], today: date, build_day: Callable[[int], date | None]
) -> date | None:
    """Return the day in the year that `match` states, or else in the most plausible year."""
    stated_year = match["year"]
    if stated_year is None:
        candidates = (build_day(today.year + offset) for offset in (-1, 0, 1))
        return next((day for day in candidates if day and day >= today - RECENT_PAST), None)
    if stated_year[0].isalpha():
        return build_day(today.year + 1)
    year = int(stated_year.lstrip("'"))
    return build_day(year if year >= 100 else 2000 + year)


def _resolve_named_month(match: re.Match[str], reference: Reference) -> date | None:
    # "may" and "march" are also verbs, and "one" or "second" may begin a noun phrase.
    is_ambiguous = match["month"] in ("may", "march") or match["day"].isalpha()
    is_confirmed = match["year"] or is_preceded_by(match, _PREPOSITION)
    if is_ambiguous and not is_confirmed and _FOLLOWING_NOUN.match(match.string, match.end()):
        return None
    month, day = parse_month(match["month"]), parse_number(match["day"])
    return infer_year(match, reference.today, lambda year: build_date(year, month, day))


def _resolve_year_first(match: re.Match[str], _reference: Reference) -> date | None:
    month = int(match["month"]) if match["month"].isdigit() else parse_month(match["month"])
    return build_date(int(match["year"]), month, int(match["day"]))


def _resolve_numeric(match: re.Match[str], reference: Reference) -> date | None:
    # Without a year, 1/2 is more often a fraction, 3-4 a range and 2.5 a decimal number.
    first, second = int(match["first"]), int(match["second"])
    if not match["year"]:
        is_fraction = second in _COMMON_DENOMINATORS and not is_preceded_by(match, _PREPOSITION)
        if match["separator"] != "/" or is_fraction or match[0] == "24/7":
            return None
    is_month_first = reference.is_month_first and match["separator"] != "."
    month, day = (first, second) if is_month_first else (second, first)
    if month > 12:
        month, day = day, month
    return infer_year(match, reference.today, lambda year: build_date(year, month, day))


def _resolve_in_month(
    match: re.Match[str], today: date, build_day: Callable[[date], date | None]
) -> date | None:
    """Apply `build_day` to the first day of the month that `_MONTH_REFERENCE` matched."""
    if match["month"]:
        month = parse_month(match["month"])
        return infer_year(match, today, lambda year: build_day(date(year, month, 1)))
    month_count = 1 if match["shift"].lower() == "next" else 0
    return build_day(today + relativedelta(months=month_count, day=1))


def _resolve_day_of_month(match: re.Match[str], reference: Reference) -> date | None:
    day = parse_number(match["day"])
    return _resolve_in_month(
        match, reference.today, lambda first: build_date(first.year, first.month, day)
    )


def _resolve_month_end(match: re.Match[str], reference: Reference) -> date | None:
    return _resolve_in_month(match, reference.today, lambda first: first + relativedelta(day=31))


def _resolve_month_middle(match: re.Match[str], reference: Reference) -> date | None:
    return _resolve_in_month(match, reference.today, lambda first: first.replace(day=15))


def _resolve_nth_weekday(match: re.Match[str], reference: Reference) -> date | None:
    weekday_index = parse_weekday(match["weekday"])
    if match["position"].lower() == "last":
        shift = relativedelta(day=31, weekday=weekday(weekday_index, -1))
    else:
        shift = relativedelta(weekday=weekday(weekday_index, parse_number(match["position"])))
    return _resolve_in_month(match, reference.today, lambda first: first + shift)


def _resolve_day_number(match: re.Match[str], reference: Reference) -> date | None:
    """Resolve "the 15th" or "Friday the 15th" to the next such day."""
    is_adjective = _FOLLOWING_NOUN.match(match.string, match.end()) is not None
    # "The 21st" is a day by itself, whereas "the second" needs a preposition.
    article = _ARTICLE if match["day"][0].isdigit() else _PREPOSITION_AND_ARTICLE
    if not match["weekday"] and (is_adjective or not is_preceded_by(match, article)):
        return None
    today, day_number = reference.today, parse_number(match["day"])
    months = (today + relativedelta(months=offset) for offset in (0, 1, 2, -1))
    days = [day for month in months if (day := build_date(month.year, month.month, day_number))]
    if match["weekday"]:
        weekday_index = parse_weekday(match["weekday"])
        return max((day for day in days if day.weekday() == weekday_index), default=None)
    return next((day for day in days if day >= today), None)


def _build_holiday_rule(name_pattern: str, build_day: Callable[[int], date]) -> DayRule:
    def resolve_holiday(match: re.Match[str], reference: Reference) -> date | None:
        is_adjective = _FOLLOWING_NOUN.match(match.string, match.end()) is not None
        if is_adjective or not is_preceded_by(match, _PREPOSITION):
            return None
        return infer_year(match, reference.today, build_day)

    pattern = compile_pattern(rf"\b(?:{name_pattern})(?: day)?\b{_YEAR}")
    return DayRule(pattern, resolve_holiday, DayKind.CALENDAR)


_RESOLVERS_BY_PATTERN = {
    rf"\b(?P<month>{MONTH})(?:[.,]? (?:the )?|[-/.])?{_DAY_NUMBER}\b{_NOT_A_QUANTITY}{_YEAR}": (
        _resolve_named_month
    ),
    rf"\b(?<!\d[:.]){_DAY_NUMBER}(?:\.? (?:day )?(?:of )?|[-/.])?(?P<month>{MONTH})\b{_YEAR}": (
        _resolve_named_month
    ),
    rf"\b(?P<day>\d\d?)[-/]?(?P<month>{MONTH})[-/]?(?P<year>(?:20)?\d\d)\b": _resolve_named_month,
    rf"\b(?P<year>20\d\d)[ -/](?P<month>\d\d?|{MONTH})[ -/](?P<day>\d\d?)(?!\d)": (
        _resolve_year_first
    ),
    r"\b(?<![./-])(?P<first>\d\d?)(?P<separator>[-/.])(?P<second>\d\d?)"
    r"(?:(?P=separator)(?P<year>(?:19|20)?\d\d))?\b(?![-/.]\d)": _resolve_numeric,
    rf"\b(?P<day>{ORDINAL}) (?:day )?(?:of )?{_MONTH_REFERENCE}{_YEAR}": _resolve_day_of_month,
    rf"\b(?:end|last day) of {_MONTH_REFERENCE}{_YEAR}": _resolve_month_end,
    rf"\b(?:mid[ -]|middle of ){_MONTH_REFERENCE}{_YEAR}": _resolve_month_middle,
    rf"\b(?P<position>{ORDINAL}|last) (?P<weekday>{WEEKDAY}) (?:of|in) {_MONTH_REFERENCE}{_YEAR}": (
        _resolve_nth_weekday
    ),
    rf"\b(?:(?P<weekday>{WEEKDAY}),? (?:the )?)?(?P<day>{ORDINAL}|(?(weekday)\d\d?|(?!)))\b"
    rf"{_NOT_A_QUANTITY}(?![-/]\d|\.? (?:of )?{MONTH}\b)": _resolve_day_number,
}
CALENDAR_RULES = [
    DayRule(compile_pattern(source), resolve, DayKind.CALENDAR)
    for source, resolve in _RESOLVERS_BY_PATTERN.items()
] + [_build_holiday_rule(name, build_day) for name, build_day in _HOLIDAYS.items()]

"""The shape shared by the rules that turn a pattern match into a day."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from topcard.analysis.time_expressions.types import DayKind

_PRECEDING_CHARACTER_COUNT = 32


@dataclass(frozen=True, slots=True)
class Reference:
    today: date
    is_month_first: bool
    """True when 5/3 means 3 May."""


@dataclass(frozen=True, slots=True)
class DayRule:
    pattern: re.Pattern[str]
    resolve: Callable[[re.Match[str], Reference], date | None]
    """Returns None when the match is not a day."""
    kind: DayKind


def is_preceded_by(match: re.Match[str], pattern: re.Pattern[str]) -> bool:
    """Return whether `pattern`, which ends in `\\Z`, matches directly before `match`."""
    search_start = max(0, match.start() - _PRECEDING_CHARACTER_COUNT)
    return pattern.search(match.string, search_start, match.start()) is not None


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None

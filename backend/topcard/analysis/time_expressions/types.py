from dataclasses import dataclass
from datetime import date, datetime, time, tzinfo
from enum import StrEnum


class DayKind(StrEnum):
    CALENDAR = "calendar"
    """A day of a month, such as "20 Jan" or "2027-01-20"."""
    WEEKDAY = "weekday"
    """A weekday without "this", "next" or "last"."""
    RELATIVE = "relative"
    """One day, counted from the reference day, such as "tomorrow" or "next Friday"."""
    PERIOD = "period"
    """Several days, such as "next week". The expression's `day` is a representative one."""


@dataclass(frozen=True, slots=True)
class DayMatch:
    start: int
    end: int
    day: date
    kind: DayKind


@dataclass(frozen=True, slots=True)
class ClockMatch:
    start: int
    end: int
    clock_time: time
    end_time: time | None = None
    zone: tzinfo | None = None
    is_approximate: bool = False


@dataclass(frozen=True, slots=True)
class TimeExpression:
    """A day, a clock time or both. `start` and `end` are offsets in the searched text."""

    start: int
    end: int
    day: date | None = None
    day_kind: DayKind | None = None
    clock_time: time | None = None
    end_time: time | None = None
    """The end of a range such as "3-4pm"."""
    zone: tzinfo | None = None
    """The zone that the text states, if any."""
    is_time_approximate: bool = False
    """True when `clock_time` comes from words such as "afternoon" or "EOD"."""

    def build_datetime(self, day: date, default_time: time, default_zone: tzinfo) -> datetime:
        """Return the instant on `day`, using the defaults for what the text does not state."""
        return datetime.combine(day, self.clock_time or default_time, self.zone or default_zone)

"""Clocks that tests and demo controls can advance."""

from datetime import UTC, datetime, timedelta


class FixedClock:
    """Stands still between calls to `advance_time`."""

    def __init__(self, now: datetime) -> None:
        self._now = now

    def get_now(self) -> datetime:
        return self._now

    def advance_time(self, duration: timedelta) -> None:
        self._now += duration


class OffsetClock:
    """Follows the system clock at an adjustable `offset`."""

    def __init__(self, offset: timedelta = timedelta()) -> None:
        self.offset = offset

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration

"""The time source, injected so that tests and demo controls can advance it."""

from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time as a timezone-aware UTC datetime."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)

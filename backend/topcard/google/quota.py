"""Keeps one account within Gmail's per-minute quota."""

import threading
from collections import deque
from collections.abc import Callable

from topcard.clock import Clock
from topcard.google.errors import TransientError

DEFAULT_UNITS_PER_MINUTE = 6000
RESERVED_UNITS = 900
"""Withheld from background work, for new arrivals and the user's own actions."""
ACTION_RESERVED_UNITS = 300
"""The part of the reserve that no message read may spend, so that reading never blocks a swipe."""
WINDOW_SECONDS = 60
MAX_WAIT_SECONDS = 2


class QuotaBudget:
    """A sliding window: an idle account may spend a whole minute's units at once."""

    def __init__(self, clock: Clock, units_per_minute: int, sleep: Callable[[float], None]) -> None:
        self._clock = clock
        self._sleep = sleep
        self._lock = threading.Lock()
        self._available_units = units_per_minute
        self._charges: deque[tuple[float, int]] = deque()
        """(expiry timestamp, units), oldest first."""

    def get_spare_units(self) -> int:
        with self._lock:
            self._release_expired_charges()
            return max(0, self._available_units - RESERVED_UNITS)

    def acquire_calls(self, call_count: int, units_per_call: int, reserved_units: int = 0) -> int:
        """Charge for up to `call_count` calls and return how many were granted, at least 1.

        Leaves `reserved_units` unspent. Raises `TransientError` when no
        call is affordable within `MAX_WAIT_SECONDS`.
        """
        if granted_count := self._charge_calls(call_count, units_per_call, reserved_units):
            return granted_count
        wait_seconds = self._compute_wait_seconds(units_per_call + reserved_units)
        if wait_seconds <= MAX_WAIT_SECONDS:
            self._sleep(wait_seconds)
            if granted_count := self._charge_calls(call_count, units_per_call, reserved_units):
                return granted_count
        raise TransientError("The account's Gmail quota is spent", max(wait_seconds, 1.0))

    def _charge_calls(self, call_count: int, units_per_call: int, reserved_units: int) -> int:
        with self._lock:
            now = self._release_expired_charges()
            spendable_units = max(0, self._available_units - reserved_units)
            granted_count = min(call_count, spendable_units // units_per_call)
            if granted_count:
                self._available_units -= granted_count * units_per_call
                self._charges.append((now + WINDOW_SECONDS, granted_count * units_per_call))
            return granted_count

    def _compute_wait_seconds(self, required_units: int) -> float:
        with self._lock:
            now = self._release_expired_charges()
            missing_units = required_units - self._available_units
            available_at = now
            for expires_at, units in self._charges:
                if missing_units <= 0:
                    break
                missing_units -= units
                available_at = expires_at
            return available_at - now

    def _release_expired_charges(self) -> float:
        """Return the current timestamp. The caller holds the lock."""
        now = self._clock.get_now().timestamp()
        while self._charges and self._charges[0][0] <= now:
            self._available_units += self._charges.popleft()[1]
        return now

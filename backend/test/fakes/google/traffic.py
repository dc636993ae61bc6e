"""What a mailbox records about the calls it receives, and the faults that await them."""

from collections import deque
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from test.fakes.google.wire import ApiError
from topcard.google.endpoints import JsonObject

QUOTA_UNITS_PER_MINUTE = 6000
MAX_RECORDED_CALLS = 100_000


@dataclass(frozen=True, slots=True)
class Call:
    method: str
    """The last two segments of the discovery method id, such as `messages.get`."""
    parameters: JsonObject
    """Path and query parameters."""
    quota_units: int = 0


@dataclass(slots=True)
class Fault:
    method: str
    status: int
    reason: str | None
    message: str
    remaining_count: int | None
    resource_id: str | None
    is_applied: bool
    drops_connection: bool


@dataclass(slots=True)
class Traffic:
    calls: deque[Call] = field(default_factory=lambda: deque(maxlen=MAX_RECORDED_CALLS))
    faults: list[Fault] = field(default_factory=list)
    spent_quota_units: int = 0
    _recent_charges: deque[tuple[datetime, int]] = field(default_factory=deque)
    _recent_units: int = 0

    def record_call(self, call: Call) -> Fault | None:
        """Record `call`, and consume the first fault that matches it."""
        self.calls.append(call)
        for fault in self.faults:
            if (
                fault.method in (call.method, "*")
                and fault.resource_id in (None, call.parameters.get("id"))
                and fault.remaining_count != 0
            ):
                if fault.remaining_count is not None:
                    fault.remaining_count -= 1
                return fault
        return None

    def charge_quota(self, units: int, now: datetime, *, is_enforced: bool) -> None:
        while self._recent_charges and self._recent_charges[0][0] <= now:
            self._recent_units -= self._recent_charges.popleft()[1]
        if is_enforced and self._recent_units + units > QUOTA_UNITS_PER_MINUTE:
            raise ApiError(403, "Quota exceeded for 'Units per minute per user'.")
        self._recent_charges.append((now + timedelta(minutes=1), units))
        self._recent_units += units
        self.spent_quota_units += units

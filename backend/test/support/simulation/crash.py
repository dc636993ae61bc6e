"""Stops the server at an exact point, with the same lasting effects as killing its process."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress

from sqlalchemy import event
from sqlalchemy.orm import Session

from test.fakes.clock import FixedClock
from test.fakes.google import FakeGoogle
from test.fakes.google.wire import DroppedConnectionError, Request, Response


class ServerCrashError(Exception):
    pass


class CrashTrigger:
    """Counts the server's effects, which are its commits and its requests to Google.

    Every effect past the limit fails, so `except` and `finally` blocks cannot clean up.
    """

    def __init__(self) -> None:
        self._remaining_effect_count: int | None = None
        event.listen(Session, "before_commit", self._check_commit)

    @contextmanager
    def limit_effects(self, effect_count: int) -> Iterator[None]:
        self._remaining_effect_count = effect_count
        with suppress(ServerCrashError):
            yield
        self._remaining_effect_count = None

    @property
    def has_crashed(self) -> bool:
        return self._remaining_effect_count is not None and self._remaining_effect_count < 0

    def count_effect(self) -> None:
        if self._remaining_effect_count is not None:
            self._remaining_effect_count -= 1

    def _check_commit(self, _session: Session) -> None:
        self.count_effect()
        if self.has_crashed:
            raise ServerCrashError


class CrashAwareGoogle(FakeGoogle):
    """Receives nothing from a server that has crashed."""

    def __init__(self, clock: FixedClock, trigger: CrashTrigger) -> None:
        super().__init__(clock)
        self._trigger = trigger

    def handle_request(self, request: Request) -> Response:
        self._trigger.count_effect()
        if self._trigger.has_crashed:
            raise DroppedConnectionError
        return super().handle_request(request)

"""What the demo-control routes act on."""

import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import select

from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle, Mailbox
from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.jobs import run_due_jobs, run_scheduler
from topcard.sync.schedule import request_poll


@dataclass
class DevEnvironment:
    context: AppContext
    google: FakeGoogle
    clock: OffsetClock
    is_database_disposable: bool
    _scheduler: ExitStack = field(default_factory=ExitStack)
    _scheduler_lock: threading.Lock = field(default_factory=threading.Lock)

    @contextmanager
    def run_jobs_in_background(self) -> Iterator[None]:
        """Run the production scheduler, in a way that `pause_jobs` can interrupt."""
        with self._scheduler:
            self._scheduler.enter_context(run_scheduler(self.context))
            yield

    @contextmanager
    def pause_jobs(self) -> Iterator[None]:
        """Wait for the jobs in progress, and start none until the block ends."""
        with self._scheduler_lock:
            self._scheduler.close()
            try:
                yield
            finally:
                self._scheduler.enter_context(run_scheduler(self.context))

    def sync_accounts(self) -> None:
        """Poll every account and run every due job, returning when all have finished."""
        with self.pause_jobs():
            with self.context.begin_transaction() as session:
                user_ids = session.scalars(select(Account.user_id).distinct()).all()
            for user_id in user_ids:
                request_poll(self.context, user_id)
            run_due_jobs(self.context)


def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.dev_environment
    return environment


Environment = Annotated[DevEnvironment, Depends(get_environment)]


def get_mailbox(environment: Environment, address: str) -> Mailbox:
    if address not in environment.google.mailboxes:
        raise NotFoundError(f"No fake mailbox has the address {address}.")
    return environment.google.mailboxes[address]


AddressedMailbox = Annotated[Mailbox, Depends(get_mailbox)]
"""The fake mailbox that the `address` path parameter names."""

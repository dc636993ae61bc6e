"""The real server on PostgreSQL and the fake Google. Nothing happens between two commands."""

from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import replace
from datetime import UTC, datetime

import psycopg
from fastapi.testclient import TestClient
from psycopg import sql
from sqlalchemy import select, update

from dev.routers.messages import EmailRequest, build_content
from test.factories.mail import DEFAULT_DATE
from test.fakes.clock import FixedClock
from test.support.database import create_temporary_database, delete_all_rows
from test.support.server import Server, build_config, build_services
from test.support.simulation.crash import CrashAwareGoogle, CrashTrigger
from test.support.user import Json
from topcard.accounts.models import Account
from topcard.app import create_app
from topcard.database import create_database_engine
from topcard.events.publish import EVENT_CHANNEL, Event
from topcard.sync.jobs import run_next_poll
from topcard.sync.models import PendingFetch, SyncState

EARLIEST_DUE_TIME = datetime.fromtimestamp(0, UTC)


class Simulation:
    """Each public method is a command."""

    def __init__(self, database_url: str, listener: psycopg.Connection, stack: ExitStack) -> None:
        self._config = build_config(database_url)
        self._engine = create_database_engine(database_url)
        self._listener = listener
        self._clock = FixedClock(DEFAULT_DATE)
        self._trigger = CrashTrigger()
        self._google = stack.enter_context(CrashAwareGoogle(self._clock, self._trigger))
        self._server_stack = stack.enter_context(ExitStack())
        self._server = self._start_server()

    def set_time(self, now: datetime) -> None:
        self._clock.advance_time(now - self._clock.get_now())

    def reset_state(self, addresses: list[str]) -> None:
        delete_all_rows(self._engine)
        self._google.mailboxes.clear()
        for address in addresses:
            self._google.add_mailbox(address, "Alex Rivera")
        self.restart_server()

    def restart_server(self) -> None:
        self._server_stack.close()
        self._server = self._start_server()

    def authorize_mailbox(self, address: str, token: str | None) -> Json:
        headers = {"Authorization": f"Bearer {token}"} if token else None
        return self._server.grant_access(address, headers=headers)

    def send_request(self, request: Json) -> Json:
        response = self._server.client.request(**request)
        return {"status": response.status_code, "body": response.text}

    def crash_in_request(self, request: Json, effect_count: int) -> None:
        with self._trigger.limit_effects(effect_count):
            self.send_request(request)

    def crash_in_poll(self, address: str, effect_count: int) -> None:
        account_id = select(Account.id).where(Account.email == address).scalar_subquery()
        with self._server.context.begin_transaction() as session:
            session.execute(
                update(SyncState)
                .where(SyncState.account_id == account_id)
                .values(next_poll_at=EARLIEST_DUE_TIME)
            )
        with self._trigger.limit_effects(effect_count):
            run_next_poll(self._server.context)

    def run_jobs(self) -> None:
        self._server.run_jobs()

    def has_pending_fetches(self) -> bool:
        with self._server.context.begin_transaction() as session:
            return session.scalar(select(PendingFetch).limit(1)) is not None

    def deliver_email(self, address: str, email: Json) -> str:
        mailbox = self._google.mailboxes[address]
        request = EmailRequest.model_validate(email)
        content = build_content(request, mailbox, self._clock.get_now())
        return mailbox.deliver_message(content, request.labels, thread_id=request.thread_id).id

    def add_event(self, address: str, event: Json) -> None:
        self._google.mailboxes[address].calendar.store_event(event)

    def call_mailbox(self, address: str, method: str, options: Json) -> None:
        """Call a `Mailbox` method, such as `inject_fault` or `modify_labels`."""
        getattr(self._google.mailboxes[address], method)(**options)

    def clear_faults(self) -> int:
        """Return how many of the injected failures no call has met."""
        unused_count = 0
        for mailbox in self._google.mailboxes.values():
            unused_count += sum(fault.remaining_count or 0 for fault in mailbox.traffic.faults)
            mailbox.clear_faults()
        return unused_count

    def take_events(self) -> list[str]:
        """Return the types of the events published since the previous call."""
        # The round trip makes PostgreSQL deliver every notification that has been committed.
        self._listener.execute("SELECT 1")
        notifications = self._listener.notifies(timeout=0)
        return sorted({Event.model_validate_json(item.payload).type for item in notifications})

    def describe_mailboxes(self) -> Json:
        return [
            {
                "address": mailbox.address,
                "messages": [
                    {
                        "id": message.id,
                        "threadId": message.thread_id,
                        "sender": message.get_header("from"),
                        "subject": message.subject,
                        "snippet": message.snippet,
                        "labels": sorted(message.labels),
                        "receivedAt": message.received_at.isoformat(),
                    }
                    for message in mailbox.store.messages.values()
                ],
                "events": mailbox.calendar.list_events(),
                "filterCount": len(mailbox.filters),
            }
            for mailbox in self._google.mailboxes.values()
        ]

    def _start_server(self) -> Server:
        app = create_app(self._config, build_services(self._google))
        # A new engine would compile every statement again, which slows the test.
        app.state.context = replace(app.state.context, engine=self._engine)
        client = self._server_stack.enter_context(TestClient(app))
        return Server(client, app.state.context, self._google)


@contextmanager
def run_simulation() -> Iterator[Simulation]:
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        listener = stack.enter_context(closing(psycopg.connect(database_url, autocommit=True)))
        # PostgreSQL itself never crashes here, so commits need not wait for the disk.
        statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        listener.execute(statement.format(sql.Identifier(listener.info.dbname)))
        listener.execute(f"LISTEN {EVENT_CHANNEL}")
        yield Simulation(database_url, listener, stack)

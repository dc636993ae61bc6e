"""The two ways to start the development server: resumable with demo mail, or temporary."""

from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import FastAPI

from dev import database, snapshot
from dev.app import run_dev_app
from dev.demo_mailboxes import add_demo_mailboxes
from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle
from test.support.database import create_temporary_database
from topcard.migrations import upgrade_database


@contextmanager
def run_demo_app(public_url: str) -> Iterator[FastAPI]:
    """Resume the previous run, or start from the demo mailboxes."""
    database_url = database.get_database_url()
    is_disposable = database.is_development_database(database_url)
    database.ensure_database(database_url)
    saved = snapshot.load_snapshot(snapshot.get_snapshot_path(database_url))
    if saved is None and is_disposable:
        database.drop_all_tables(database_url)
    snapshot_path = snapshot.get_snapshot_path(database_url)
    upgrade_database(database_url)
    clock = saved.clock if saved else OffsetClock()
    with FakeGoogle(clock) as google:
        if saved:
            google.mailboxes.update(saved.mailboxes)
        else:
            print("Starting with new demo mailboxes.", flush=True)
            add_demo_mailboxes(google)
        with (
            snapshot.save_snapshots_periodically(snapshot_path, clock, google),
            run_dev_app(
                database_url=database_url,
                is_database_disposable=is_disposable,
                public_url=public_url,
                clock=clock,
                google=google,
            ) as app,
        ):
            yield app


@contextmanager
def run_temporary_app(public_url: str) -> Iterator[FastAPI]:
    clock = OffsetClock()
    with (
        create_temporary_database() as database_url,
        FakeGoogle(clock) as google,
        run_dev_app(
            database_url=database_url,
            is_database_disposable=True,
            public_url=public_url,
            clock=clock,
            google=google,
        ) as app,
    ):
        yield app

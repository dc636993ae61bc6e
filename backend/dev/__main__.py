"""The development entry: `python -m dev`."""

import argparse
import signal
import socket
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from fastapi import FastAPI

from dev import database, snapshot
from dev.app import run_dev_app
from dev.demo_mailboxes import add_demo_mailboxes
from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle
from test.support.database import create_temporary_database
from topcard.migrations import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 3


@contextmanager
def run_demo_app(public_url: str) -> Iterator[FastAPI]:
    """Resume the previous run, or start from the demo mailboxes."""
    database_url = database.get_database_url()
    is_disposable = database.is_development_database(database_url)
    snapshot_path = snapshot.get_snapshot_path(database.ensure_database(database_url))
    saved = snapshot.load_snapshot(snapshot_path)
    if saved is None and is_disposable:
        database.drop_all_tables(database_url)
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


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--lan-address",
        help="this computer's address; exposes the server and its demo controls to the network",
    )
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="start without mailboxes, on a database that is dropped at exit",
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    host = "0.0.0.0" if arguments.lan_address else "127.0.0.1"
    listener = socket.create_server((host, arguments.port))
    public_url = f"http://{arguments.lan_address or host}:{listener.getsockname()[1]}"
    run_app = run_temporary_app if arguments.temporary else run_demo_app
    with run_app(public_url) as app:
        config = uvicorn.Config(
            app, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
        )
        server = uvicorn.Server(config)
        # uvicorn raises the signal again after it stops, which would skip the cleanup above.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, server.handle_exit)
        print(f"Listening on {public_url}", flush=True)
        server.run(sockets=[listener])


main()

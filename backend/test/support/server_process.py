"""The application as its own process with its scheduler running, on the parent's fake Google."""

import json
import os
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

import httpx
from websockets.sync.client import ClientConnection, connect

from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle
from test.support.process import find_free_port, start_process
from test.support.server import ENCRYPTION_KEY, SESSION_SECRET, Server, build_config, build_services
from test.support.user import SignedInUser
from topcard.app import create_app
from topcard.context import AppContext
from topcard.database import create_database_engine
from topcard.logs import configure_logging
from topcard.serving import serve_app

_SETTINGS_VARIABLE = "TOPCARD_TEST_SETTINGS"


@dataclass
class ServerProcess(Server):
    """`context` is the parent's own view of the database; the process runs the jobs itself."""

    process: subprocess.Popen[bytes]

    @contextmanager
    def open_socket(self, user: SignedInUser) -> Iterator[ClientConnection]:
        url = str(self.client.base_url.copy_with(scheme="ws", path="/events"))
        with connect(url, proxy=None) as socket:
            socket.send(json.dumps({"token": user.token}))
            wait_for_event(socket, "ready")
            yield socket


def wait_for_event(socket: ClientConnection, event_type: str) -> None:
    """Raise `TimeoutError` when nothing arrives for 20 s, which is less than the ping interval."""
    while json.loads(socket.recv(timeout=20))["type"] != event_type:
        pass


@contextmanager
def start_server_process(
    database_url: str, google: FakeGoogle, *, clock_offset: timedelta = timedelta()
) -> Iterator[ServerProcess]:
    port = find_free_port()
    settings = {
        "port": port,
        "google_url": google.url,
        "clock_offset_seconds": clock_offset.total_seconds(),
        "config": {
            "database_url": database_url,
            "session_secret": SESSION_SECRET,
            "token_encryption_keys": [ENCRYPTION_KEY],
        },
    }
    environment = {
        **os.environ,
        _SETTINGS_VARIABLE: json.dumps(settings),
        "OAUTHLIB_INSECURE_TRANSPORT": "1",
    }
    engine = create_database_engine(database_url)
    context = AppContext(build_config(database_url), build_services(google), engine)
    with (
        tempfile.TemporaryDirectory() as log_directory,
        start_process(__name__, environment, port, Path(log_directory, "server.log")) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False) as client,
    ):
        yield ServerProcess(client, context, google, process)
    engine.dispose()


def main() -> None:
    settings = json.loads(os.environ[_SETTINGS_VARIABLE])
    # Never started: it only builds a provider that points at the parent's fake.
    google = FakeGoogle(
        OffsetClock(timedelta(seconds=settings["clock_offset_seconds"])), enforce_quota=True
    )
    google.url = settings["google_url"]
    config = build_config(**settings["config"], is_scheduler_enabled=True)
    configure_logging()
    app = create_app(config, build_services(google))
    serve_app(app, "127.0.0.1", settings["port"])


if __name__ == "__main__":
    main()

"""Keeps the fake Google's state on disk, so that it matches the database after a restart."""

import dataclasses
import hashlib
import pickle
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path

from dev.database import get_database_identity
from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle, Mailbox
from test.fakes.google.mailbox import STATE_LOCK
from test.fakes.google.traffic import Traffic

BACKEND_DIRECTORY = Path(__file__).parent.parent
STATE_DIRECTORY = BACKEND_DIRECTORY / "dev" / "state"
# A change to any of these makes a snapshot unreadable or outdated.
SOURCE_PATTERNS = ("test/fakes/google/*.py", "dev/demo_mail/**/*.toml", "migrations/versions/*.py")
SAVE_INTERVAL_SECONDS = 5
# Demo mail is dated relative to its creation, and would age out of the Stack.
MAX_IDLE_TIME = timedelta(days=7)


@dataclasses.dataclass(frozen=True)
class Snapshot:
    clock: OffsetClock
    mailboxes: dict[str, Mailbox]


def get_snapshot_path(database_url: str) -> Path:
    database_oid, schema_oid = get_database_identity(database_url)
    paths = sorted(path for pattern in SOURCE_PATTERNS for path in BACKEND_DIRECTORY.glob(pattern))
    source_hash = hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()
    return STATE_DIRECTORY / f"{database_oid}-{schema_oid}-{source_hash[:12]}.pickle"


def load_snapshot(path: Path) -> Snapshot | None:
    """Return None when `path` is absent or was last used more than `MAX_IDLE_TIME` ago."""
    if not path.exists() or time.time() - path.stat().st_mtime > MAX_IDLE_TIME.total_seconds():
        return None
    snapshot: Snapshot = pickle.loads(path.read_bytes())
    return snapshot


def save_snapshot(path: Path, clock: OffsetClock, google: FakeGoogle) -> None:
    with STATE_LOCK:
        mailboxes = {
            address: dataclasses.replace(mailbox, traffic=Traffic())
            for address, mailbox in google.mailboxes.items()
        }
        content = pickle.dumps(Snapshot(clock, mailboxes))
    if path.exists() and path.read_bytes() == content:
        path.touch()
        return
    path.parent.mkdir(exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


@contextmanager
def save_snapshots_periodically(
    path: Path, clock: OffsetClock, google: FakeGoogle
) -> Iterator[None]:
    """Save on an interval, in case the process is killed, and once more on exit."""
    database_oid = path.name.partition("-")[0]
    for outdated_path in set(path.parent.glob(f"{database_oid}-*")) - {path}:
        outdated_path.unlink()
    stop_event = threading.Event()

    def save_until_stopped() -> None:
        while not stop_event.wait(SAVE_INTERVAL_SECONDS):
            save_snapshot(path, clock, google)

    thread = threading.Thread(target=save_until_stopped, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
        save_snapshot(path, clock, google)

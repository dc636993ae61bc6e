"""Running a server as its own operating-system process."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

import httpx

BACKEND_DIRECTORY = Path(__file__).parent.parent.parent
_POLL_INTERVAL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(is_met: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_met():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} s.")
        time.sleep(_POLL_INTERVAL_SECONDS)


@contextmanager
def start_process(
    module: str, environment: Mapping[str, str], port: int, log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m module`, and yield once it answers `/health` on `port`."""

    def is_serving() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"{module} exited:\n{log_path.read_text()}")
        try:
            return httpx.get(f"http://127.0.0.1:{port}/health", trust_env=False).is_success
        except httpx.TransportError:
            return False

    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", module],
            cwd=BACKEND_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            wait_until(is_serving)
            yield process
        finally:
            process.kill()

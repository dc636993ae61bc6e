"""The development entry: `python -m dev`."""

import argparse
import signal
import socket

import uvicorn

from dev.startup import run_demo_app, run_temporary_app

SHUTDOWN_TIMEOUT_SECONDS = 3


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
        # uvicorn raises the signal again after it stops, which would skip `run_app`'s cleanup.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, server.handle_exit)
        print(f"Listening on {public_url}", flush=True)
        server.run(sockets=[listener])


main()

"""Running an application under Uvicorn."""

import gc

import uvicorn
from fastapi import FastAPI

SHUTDOWN_TIMEOUT_SECONDS = 20
# The app sends one frame, which holds its token.
MAX_SOCKET_FRAME_BYTES = 4096


def serve_app(app: FastAPI, host: str, port: int) -> None:
    """Return after SIGTERM or SIGINT, once requests and jobs in progress have finished."""
    # A full collection would otherwise scan every imported object in the middle of a request.
    gc.collect()
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # Uvicorn's access log has query strings, which hold OAuth codes and search text.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )

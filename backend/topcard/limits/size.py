"""Refuses a request body past its size limit, without reading the rest of it."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
# Leaves room for multipart framing around an attachment of Gmail's maximum size.
MAX_UPLOAD_BODY_BYTES = 26 * 1024 * 1024
UPLOAD_PATH_PREFIX = "/uploads"


class RequestSizeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIX)
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")
            return message

        await self._app(scope, receive_within_limit, send)

"""HTTP requests and responses as the fake's handlers see them."""

import json
from dataclasses import dataclass, field
from urllib.parse import parse_qs, urlsplit

from topcard.google.endpoints import JsonObject

DEFAULT_REASONS = {
    400: "invalidArgument",
    401: "authError",
    403: "userRateLimitExceeded",
    404: "notFound",
    409: "duplicate",
    410: "deleted",
    429: "rateLimitExceeded",
}


@dataclass(slots=True)
class Request:
    method: str
    path: str
    query: dict[str, list[str]]
    headers: dict[str, str]
    """By lower-case name."""
    body: bytes

    def get_parameter(self, name: str, default: str = "") -> str:
        return self.query.get(name, [default])[0]

    def read_form(self) -> dict[str, list[str]]:
        return parse_qs(self.body.decode())

    def read_json(self) -> JsonObject:
        return dict(json.loads(self.body or b"{}"))


def parse_request(method: str, target: str, headers: dict[str, str], body: bytes) -> Request:
    url = urlsplit(target)
    headers = {name.lower(): value for name, value in headers.items()}
    # The client library sends a GET with a long URL as a POST.
    if headers.get("x-http-method-override") == "GET":
        return Request("GET", url.path, parse_qs(body.decode()), headers, b"")
    return Request(method, url.path, parse_qs(url.query), headers, body)


@dataclass(slots=True)
class Response:
    status: int
    body: bytes = b""
    headers: dict[str, str] = field(default_factory=dict)


def build_json_response(body: JsonObject, status: int = 200) -> Response:
    headers = {"Content-Type": "application/json; charset=UTF-8"}
    return Response(status, json.dumps(body).encode(), headers)


class ApiError(Exception):
    """Raised by a handler to respond in Google's error format."""

    def __init__(self, status: int, message: str, reason: str | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.reason = reason or DEFAULT_REASONS.get(status, "backendError")

    def build_response(self) -> Response:
        detail = {"message": str(self), "domain": "global", "reason": self.reason}
        body = {"error": {"code": self.status, "message": str(self), "errors": [detail]}}
        return build_json_response(body, self.status)


class DroppedConnectionError(Exception):
    """Raised to close the connection without a response."""


def split_multipart(request: Request) -> list[tuple[bytes, bytes]]:
    """Return each part's header block and unmodified content.

    The client library ends a batch's lines with LF, and an upload's lines end with CRLF.
    """
    boundary = request.headers["content-type"].partition("boundary=")[2].strip('"').encode()
    newline = b"\r\n" if boundary + b"\r\n" in request.body else b"\n"
    parts = (newline + request.body).split(newline + b"--" + boundary)[1:-1]
    sections = (part.partition(newline * 2) for part in parts)
    return [(header_block, content) for header_block, _, content in sections]

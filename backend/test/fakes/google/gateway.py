"""What Google does around every API method: authentication, batching, quota and faults."""

import re
from collections.abc import Callable, Mapping
from http import HTTPStatus

from test.fakes.google.calendar_api import CALENDAR_API
from test.fakes.google.gmail import GMAIL_API
from test.fakes.google.mailbox import Mailbox
from test.fakes.google.routing import ApiCall, build_routes, match_route
from test.fakes.google.traffic import Call
from test.fakes.google.wire import (
    ApiError,
    DroppedConnectionError,
    Request,
    Response,
    build_json_response,
    parse_request,
    split_multipart,
)

APIS = (GMAIL_API, CALENDAR_API)
MAX_BATCH_SIZE = 100
BATCH_BOUNDARY = "batch_fake_google"


def run_call(mailbox: Mailbox, call: Call, build_response: Callable[[], Response]) -> Response:
    """Record `call` and return `build_response()`, unless an injected fault intervenes."""
    fault = mailbox.traffic.record_call(call)
    if fault is None:
        return build_response()
    if fault.is_applied:
        build_response()
    if fault.drops_connection:
        raise DroppedConnectionError
    raise ApiError(fault.status, fault.message, fault.reason)


def find_mailbox(mailboxes: Mapping[str, Mailbox], token: str) -> Mailbox | None:
    """Every token that the fake issues starts with its mailbox's address and a colon."""
    return mailboxes.get(token.rpartition(":")[0])


class ApiGateway:
    def __init__(self, mailboxes: Mapping[str, Mailbox], *, enforce_quota: bool) -> None:
        self._mailboxes = mailboxes
        self._enforce_quota = enforce_quota
        self._routes = [route for api in APIS for route in build_routes(api)]

    def handle_request(self, request: Request) -> Response:
        try:
            token = request.headers.get("authorization", "").removeprefix("Bearer ")
            mailbox = find_mailbox(self._mailboxes, token)
            if mailbox is None:
                raise ApiError(401, "Invalid Credentials")
            if request.path.startswith("/batch"):
                return run_call(mailbox, Call("batch", {}), lambda: self._handle_batch(request))
            return self._handle_call(mailbox, token, request)
        except ApiError as error:
            return error.build_response()

    def _handle_call(self, mailbox: Mailbox, token: str, request: Request) -> Response:
        now = mailbox.clock.get_now()
        scopes, expires_at = mailbox.access_tokens.get(token, (frozenset(), now))
        if expires_at <= now:
            raise ApiError(401, "Invalid Credentials")
        route, path_parameters = match_route(self._routes, request)
        quota_units = route.api.get_quota_units(route.method, request)

        def build_response() -> Response:
            route.validate_request(request, scopes)
            mailbox.traffic.charge_quota(quota_units, now, is_enforced=self._enforce_quota)
            body = route.api.handlers[route.method](ApiCall(mailbox, request, path_parameters))
            return Response(204) if body is None else build_json_response(body)

        parameters = {name: values[0] for name, values in request.query.items()} | path_parameters
        return run_call(mailbox, Call(route.method, parameters, quota_units), build_response)

    def _handle_batch(self, request: Request) -> Response:
        parts = split_multipart(request)
        if len(parts) > MAX_BATCH_SIZE:
            raise ApiError(400, f"Inner request count exceeds the limit of {MAX_BATCH_SIZE}.")
        lines = []
        for part_headers, content in parts:
            content_id = re.findall(r"Content-ID: <(.*)>", part_headers.decode())[0]
            response = self.handle_request(_parse_batch_part(content, request))
            lines += [
                f"--{BATCH_BOUNDARY}",
                "Content-Type: application/http",
                f"Content-ID: <response-{content_id}>",
                "",
                f"HTTP/1.1 {response.status} {HTTPStatus(response.status).phrase}",
                "Content-Type: application/json; charset=UTF-8",
                "",
                response.body.decode(),
            ]
        body = "\r\n".join([*lines, f"--{BATCH_BOUNDARY}--", ""]).encode()
        return Response(200, body, {"Content-Type": f"multipart/mixed; boundary={BATCH_BOUNDARY}"})


def _parse_batch_part(content: bytes, batch_request: Request) -> Request:
    """A part inherits the outer request's `Authorization` header."""
    head, _, body = content.partition(b"\n\n")
    method, target, _version = head.decode().partition("\n")[0].split(" ")
    headers = {"authorization": batch_request.headers["authorization"]}
    return parse_request(method, target, headers, body)

"""The connection pool that every account shares.

It replaces httplib2, which is not thread-safe and repeats a POST whose response was lost.
"""

from collections.abc import Mapping
from dataclasses import dataclass

import certifi
import google.auth.transport
import urllib3

from topcard.google.errors import ResponseTooLargeError, TransientError, UnconfirmedRequestError

CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 30
MAX_IDLE_CONNECTIONS_PER_HOST = 64


@dataclass(frozen=True, slots=True)
class HttpResponse:
    """Has the attributes of `google.auth.transport.Response`."""

    status: int
    headers: Mapping[str, str]
    data: bytes


class Transport:
    def __init__(self) -> None:
        self._pool = urllib3.PoolManager(
            maxsize=MAX_IDLE_CONNECTIONS_PER_HOST,
            ca_certs=certifi.where(),
            retries=False,
            timeout=urllib3.Timeout(connect=CONNECT_TIMEOUT_SECONDS, read=READ_TIMEOUT_SECONDS),
        )

    def send_request(
        self,
        url: str,
        method: str,
        body: bytes | str | None,
        headers: Mapping[str, str] | None,
        max_response_bytes: int | None = None,
    ) -> HttpResponse:
        """Send the request exactly once."""
        # urllib3's messages can quote the URL, whose query may hold addresses: drop the cause.
        try:
            response = self._pool.request(
                method, url, body=body, headers=headers, preload_content=False
            )
            content = _read_content(response, max_response_bytes)
        except urllib3.exceptions.ConnectTimeoutError as error:
            # Also the base class of the refused-connection and name-resolution errors.
            raise TransientError(f"Cannot connect to Google: {type(error).__name__}") from None
        except urllib3.exceptions.HTTPError as error:
            message = f"No response from Google: {type(error).__name__}"
            raise UnconfirmedRequestError(message) from None
        return HttpResponse(response.status, response.headers, content)


def _read_content(response: urllib3.BaseHTTPResponse, max_byte_count: int | None) -> bytes:
    content = bytearray()
    for chunk in response.stream():
        content += chunk
        if max_byte_count is not None and len(content) > max_byte_count:
            response.close()
            response.release_conn()
            raise ResponseTooLargeError(f"Google's response exceeds {max_byte_count} bytes")
    return bytes(content)


class OAuthRequest(google.auth.transport.Request):
    """Raises `TransientError` in an outage, when google-auth would sleep and retry."""

    def __init__(self, transport: Transport) -> None:
        self._transport = transport

    def __call__(
        self,
        url: str,
        method: str = "GET",
        body: bytes | str | None = None,
        headers: Mapping[str, str] | None = None,
        timeout: float | None = None,
        **_options: object,
    ) -> HttpResponse:
        try:
            response = self._transport.send_request(url, method, body, headers)
        except UnconfirmedRequestError as error:
            # The API call that needed the token was not sent, so its outcome is not in doubt.
            raise TransientError(str(error)) from None
        if response.status == 429 or response.status >= 500:
            raise TransientError(f"Google's OAuth endpoint returned status {response.status}")
        return response

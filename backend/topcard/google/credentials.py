"""One account's access token, and the HTTP client that presents it."""

import threading
from collections.abc import Mapping
from dataclasses import dataclass

import httplib2
from google.auth.exceptions import RefreshError
from google.oauth2.credentials import Credentials

from topcard.google.errors import GoogleError, ReauthRequiredError, TransientError
from topcard.google.transport import HttpResponse, OAuthRequest, Transport

# Other OAuth errors, such as `invalid_client`, are the operator's to fix and not the user's.
REJECTED_GRANT_ERRORS = frozenset(
    {"invalid_grant", "invalid_scope", "access_denied", "admin_policy_enforced"}
)
REFRESH_RETRY_SECONDS = 60


class AccountCredentials(Credentials):
    """Credentials that threads can share, and whose refresh raises only `GoogleError`."""

    def __init__(
        self,
        send_request: OAuthRequest,
        *,
        refresh_token: str,
        token_url: str,
        client_id: str,
        client_secret: str,
    ) -> None:
        # google-auth does not annotate the two methods that this class calls.
        super().__init__(  # type: ignore[no-untyped-call]
            token=None,
            refresh_token=refresh_token,
            token_uri=token_url,
            client_id=client_id,
            client_secret=client_secret,
        )
        self._send_request = send_request
        self._refresh_lock = threading.Lock()

    def refresh(self, request: object) -> None:
        """Called by batch requests; their `request` uses httplib2 and is ignored."""
        self.replace_access_token(self.token)

    def get_access_token(self) -> str:
        access_token: str | None = self.token
        if access_token is None or self.expired:
            return self.replace_access_token(access_token)
        return access_token

    def replace_access_token(self, stale_token: str | None) -> str:
        """Refresh unless another thread has already replaced `stale_token`."""
        with self._refresh_lock:
            if self.token == stale_token:
                try:
                    super().refresh(self._send_request)  # type: ignore[no-untyped-call]
                except RefreshError as error:
                    raise _classify_refresh_error(error) from None
            return str(self.token)


def _classify_refresh_error(error: RefreshError) -> GoogleError:
    response = error.args[-1]
    error_code = response.get("error") if isinstance(response, dict) else None
    if error_code in REJECTED_GRANT_ERRORS:
        return ReauthRequiredError(f"Google rejected the refresh token: {error_code}")
    return TransientError(f"Token refresh failed: {error_code}", REFRESH_RETRY_SECONDS)


@dataclass(frozen=True, slots=True)
class AuthorizedHttp:
    """The `http` object that google-api-python-client expects. Refreshes once on status 401."""

    transport: Transport
    credentials: AccountCredentials
    """The library reads this attribute to refresh when a batch part returns 401."""
    max_response_bytes: int | None = None

    def request(
        self,
        uri: str,
        method: str = "GET",
        body: bytes | str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> tuple[httplib2.Response, bytes]:
        def send_with_token(access_token: str) -> HttpResponse:
            all_headers = {**(headers or {}), "authorization": f"Bearer {access_token}"}
            return self.transport.send_request(
                uri, method, body, all_headers, self.max_response_bytes
            )

        access_token = self.credentials.get_access_token()
        response = send_with_token(access_token)
        if response.status == 401:
            response = send_with_token(self.credentials.replace_access_token(access_token))
        return httplib2.Response({**response.headers, "status": response.status}), response.data

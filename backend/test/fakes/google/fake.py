import os
import time
from collections.abc import Callable, Collection, Sequence
from typing import Self

from test.fakes.google.consent_page import handle_consent_request
from test.fakes.google.gateway import ApiGateway
from test.fakes.google.mailbox import STATE_LOCK, Mailbox
from test.fakes.google.oauth import CLIENT_ID, CLIENT_SECRET, OAuthServer, issue_refresh_token
from test.fakes.google.server import LoopbackServer
from test.fakes.google.traffic import QUOTA_UNITS_PER_MINUTE
from test.fakes.google.wire import ApiError, Request, Response, parse_request
from topcard.clock import Clock
from topcard.google.endpoints import GoogleEndpoints
from topcard.google.oauth import SCOPES
from topcard.google.provider import GoogleApiProvider

CONSENT_PATH = "/o/oauth2/v2/auth"
UNLIMITED_QUOTA_UNITS = 10**9


class FakeGoogle:
    """Google on a loopback port, so that the production clients run unchanged against it.

        with FakeGoogle(clock) as google:
            mailbox = google.add_mailbox("ada@example.com", "Ada Lovelace")
            message = mailbox.deliver_message(content)
            provider = google.create_provider("http://testserver/auth/callback")
            gmail = provider.get_gmail_client(google.issue_refresh_token(mailbox.address))
            gmail.modify_labels([message.id], remove=["INBOX"])
            assert "INBOX" not in mailbox.get_labels(message.id)

    `grant_access` and `refuse_consent` stand in for the browser during a sign-in. `Mailbox` holds
    the mail, the injected faults and the recorded calls.

    Quota units are always counted. With `enforce_quota`, the fake rejects calls above Gmail's
    per-minute limit and providers pace themselves on `clock`; otherwise neither has a limit.
    `latency_seconds` delays every HTTP round trip and can be changed at any time.
    """

    def __init__(
        self, clock: Clock, *, enforce_quota: bool = False, latency_seconds: float = 0
    ) -> None:
        self.clock = clock
        self.latency_seconds = latency_seconds
        self.mailboxes: dict[str, Mailbox] = {}
        self.oauth = OAuthServer(self.mailboxes)
        self._enforce_quota = enforce_quota
        self._callbacks_by_path: dict[str, Callable[[], object]] = {}
        self._gateway = ApiGateway(self.mailboxes, enforce_quota=enforce_quota)
        self._server = LoopbackServer(self._handle_delayed_request)
        self.url = self._server.url

    def __enter__(self) -> Self:
        # oauthlib refuses plain HTTP without this variable.
        os.environ["OAUTHLIB_INSECURE_TRANSPORT"] = "1"
        self._server.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._server.stop()

    def add_mailbox(
        self,
        address: str,
        name: str = "Test User",
        *,
        hosted_domain: str | None = None,
        aliases: Sequence[str] = (),
        signature_html: str = "",
    ) -> Mailbox:
        mailbox = Mailbox(self.clock, address, name, hosted_domain, tuple(aliases), signature_html)
        with STATE_LOCK:
            if address in self.mailboxes:
                raise ValueError(f"A mailbox with address {address} already exists")
            self.mailboxes[address] = mailbox
        return mailbox

    def create_provider(
        self, redirect_uri: str, *, authorization_url: str | None = None
    ) -> GoogleApiProvider:
        """Return the production provider, pointed at the fake. Its retries do not sleep."""
        endpoints = GoogleEndpoints(
            authorization_url=authorization_url or f"{self.url}{CONSENT_PATH}",
            token_url=f"{self.url}/token",
            revocation_url=f"{self.url}/revoke",
            certificates_url=f"{self.url}/oauth2/v1/certs",
            api_root_url=f"{self.url}/",
        )
        quota_units = QUOTA_UNITS_PER_MINUTE if self._enforce_quota else UNLIMITED_QUOTA_UNITS
        return GoogleApiProvider(
            CLIENT_ID,
            CLIENT_SECRET,
            redirect_uri,
            self.clock,
            endpoints,
            quota_units_per_minute=quota_units,
            sleep=lambda _seconds: None,
        )

    def grant_access(
        self, authorization_url: str, address: str, scopes: Collection[str] | None = None
    ) -> str:
        """Consent as `address` to `scopes` (default: all), and return Google's redirect URL."""
        with STATE_LOCK:
            request = parse_request("GET", authorization_url, {}, b"")
            return self.oauth.grant_consent(request, address, scopes)

    def refuse_consent(self, authorization_url: str) -> str:
        """Cancel on the consent page, and return Google's redirect URL."""
        return self.oauth.refuse_consent(parse_request("GET", authorization_url, {}, b""))

    def issue_refresh_token(self, address: str, scopes: Collection[str] = tuple(SCOPES)) -> str:
        """Return a valid refresh token without a sign-in."""
        with STATE_LOCK:
            return issue_refresh_token(self.mailboxes[address], scopes)

    def run_before_request(self, path_suffix: str, callback: Callable[[], object]) -> None:
        """Call `callback` once, while the next request to `path_suffix` is in flight."""
        self._callbacks_by_path[path_suffix] = callback

    def handle_request(self, request: Request) -> Response:
        handlers = {
            "/token": self.oauth.handle_token_request,
            "/revoke": self.oauth.handle_revocation_request,
            "/oauth2/v1/certs": self.oauth.handle_certificates_request,
        }
        with STATE_LOCK:
            if request.path == CONSENT_PATH:
                return handle_consent_request(request, self.oauth, self.mailboxes)
            try:
                return handlers.get(request.path, self._gateway.handle_request)(request)
            except ApiError as error:
                return error.build_response()

    def _handle_delayed_request(self, request: Request) -> Response:
        if self.latency_seconds:
            time.sleep(self.latency_seconds)
        for path_suffix in filter(request.path.endswith, list(self._callbacks_by_path)):
            self._callbacks_by_path.pop(path_suffix)()
        return self.handle_request(request)

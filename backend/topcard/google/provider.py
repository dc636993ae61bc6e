"""The `GoogleProvider` implementation: one per process, for every account."""

import threading
import time
from collections import OrderedDict
from collections.abc import Callable

from topcard.clock import Clock
from topcard.google.calendar import CalendarApiClient
from topcard.google.calendar_interfaces import CalendarClient
from topcard.google.credentials import AccountCredentials, AuthorizedHttp
from topcard.google.endpoints import GOOGLE_ENDPOINTS, GoogleEndpoints, build_api_service
from topcard.google.executor import ApiExecutor
from topcard.google.gmail import GmailApiClient, GmailResources
from topcard.google.interfaces import GmailClient, Grant
from topcard.google.oauth import OAuthClient
from topcard.google.quota import DEFAULT_UNITS_PER_MINUTE, QuotaBudget
from topcard.google.transport import OAuthRequest, Transport

MAX_CACHED_ACCOUNTS = 10_000


class GoogleApiProvider:
    def __init__(
        self,
        client_id: str,
        client_secret: str,
        redirect_uri: str,
        clock: Clock,
        endpoints: GoogleEndpoints = GOOGLE_ENDPOINTS,
        *,
        quota_units_per_minute: int = DEFAULT_UNITS_PER_MINUTE,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._clock = clock
        self._quota_units_per_minute = quota_units_per_minute
        self._sleep = sleep
        self._transport = Transport()
        self._oauth = OAuthClient(
            client_id, client_secret, redirect_uri, endpoints, OAuthRequest(self._transport)
        )
        self._gmail_resources = GmailResources(endpoints)
        self._calendar_events = build_api_service("calendar", "v3", endpoints).events()
        self._executors: OrderedDict[str, ApiExecutor] = OrderedDict()
        """By refresh token, least recently used first."""
        self._executors_lock = threading.Lock()

    def build_authorization_url(
        self, *, state: str, code_challenge: str, nonce: str, login_hint: str | None
    ) -> str:
        return self._oauth.build_authorization_url(
            state=state, code_challenge=code_challenge, nonce=nonce, login_hint=login_hint
        )

    def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> Grant:
        grant, access_token = self._oauth.exchange_code(
            code=code, code_verifier=code_verifier, nonce=nonce
        )
        if grant.refresh_token is not None:
            # Saves the first sync a round trip to the token endpoint.
            self._get_executor(grant.refresh_token, access_token)
        return grant

    def revoke_grant(self, refresh_token: str) -> None:
        self._oauth.revoke_grant(refresh_token)
        with self._executors_lock:
            self._executors.pop(refresh_token, None)

    def get_gmail_client(self, refresh_token: str) -> GmailClient:
        return GmailApiClient(self._gmail_resources, self._get_executor(refresh_token))

    def get_calendar_client(self, refresh_token: str) -> CalendarClient:
        return CalendarApiClient(self._calendar_events, self._get_executor(refresh_token))

    def _get_executor(self, refresh_token: str, access_token: str | None = None) -> ApiExecutor:
        with self._executors_lock:
            if refresh_token not in self._executors:
                self._executors[refresh_token] = self._create_executor(refresh_token, access_token)
                if len(self._executors) > MAX_CACHED_ACCOUNTS:
                    self._executors.popitem(last=False)
            self._executors.move_to_end(refresh_token)
            return self._executors[refresh_token]

    def _create_executor(self, refresh_token: str, access_token: str | None) -> ApiExecutor:
        credentials = AccountCredentials(
            self._oauth.send_request,
            refresh_token=refresh_token,
            token_url=self._oauth.endpoints.token_url,
            client_id=self._oauth.client_id,
            client_secret=self._oauth.client_secret,
        )
        credentials.token = access_token
        budget = QuotaBudget(self._clock, self._quota_units_per_minute, self._sleep)
        http = AuthorizedHttp(self._transport, credentials)
        return ApiExecutor(http, budget, self._clock, self._sleep)

"""The real application on the fakes, driven in-process through `TestClient`."""

import secrets
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from urllib.parse import parse_qsl, urlsplit

import httpx
from cryptography.fernet import Fernet
from fastapi.testclient import TestClient

from test.fakes.google import FakeGoogle
from test.fakes.unsubscribe import FakeUnsubscribeNetwork
from test.support.user import SignedInUser
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.language_model import LanguageModel
from topcard.app import create_app
from topcard.auth.attempts import compute_code_challenge
from topcard.config import Config
from topcard.context import AppContext, Services
from topcard.jobs import run_due_jobs

SESSION_SECRET = secrets.token_urlsafe(32)
ENCRYPTION_KEY = Fernet.generate_key().decode()


def build_config(database_url: str, **overrides: object) -> Config:
    """Jobs run only when a test calls for them, and no rate limit applies."""
    return Config.model_validate(
        {
            "database_url": database_url,
            "session_secret": SESSION_SECRET,
            "token_encryption_keys": [ENCRYPTION_KEY],
            "is_scheduler_enabled": False,
            "user_requests_per_minute": 10**9,
            "sign_in_requests_per_minute": 10**9,
            **overrides,
        }
    )


def build_services(google: FakeGoogle, language_model: LanguageModel | None = None) -> Services:
    return Services(
        clock=google.clock,
        google=google.create_provider("http://testserver/auth/callback"),
        language_model=language_model or BuiltinModel(),
        unsubscribe_network=FakeUnsubscribeNetwork(),
    )


@dataclass
class Server:
    client: httpx.Client
    context: AppContext
    google: FakeGoogle

    def run_jobs(self) -> None:
        run_due_jobs(self.context)

    # The result is a JSON request body.
    def grant_access(
        self,
        address: str,
        *,
        headers: dict[str, str] | None = None,
        scopes: Collection[str] | None = None,
        time_zone: str = "UTC",
    ) -> dict[str, Any]:
        """Go through Google's consent, and return the body that redeems it."""
        state, code_verifier = secrets.token_urlsafe(), secrets.token_urlsafe(48)
        attempt = self.client.post(
            "/auth/attempts",
            json={"state": state, "code_challenge": compute_code_challenge(code_verifier)},
            headers=headers,
        ).raise_for_status()
        redirect_url = self.google.grant_access(
            attempt.json()["authorization_url"], address, scopes
        )
        code = dict(parse_qsl(urlsplit(redirect_url).query))["code"]
        return {
            "code": code,
            "state": state,
            "code_verifier": code_verifier,
            "time_zone": time_zone,
        }

    def sign_in(
        self, address: str, *, scopes: Collection[str] | None = None, time_zone: str = "UTC"
    ) -> SignedInUser:
        """Sign in with an existing fake mailbox. The first sync runs on the next `run_jobs`."""
        body = self.grant_access(address, scopes=scopes, time_zone=time_zone)
        token = self.client.post("/auth/session", json=body).raise_for_status().json()["token"]
        return SignedInUser(self.client, self.context, self.google.mailboxes[address], token)

    def link_account(
        self, user: SignedInUser, address: str, *, scopes: Collection[str] | None = None
    ) -> str:
        """Link or reconnect an existing fake mailbox, and return its account id."""
        body = self.grant_access(address, headers=user.headers, scopes=scopes)
        return str(user.request("POST", "/accounts", json=body).raise_for_status().json()["id"])


@contextmanager
def start_server(config: Config, services: Services, google: FakeGoogle) -> Iterator[Server]:
    app = create_app(config, services)
    with TestClient(app) as client:
        yield Server(client, app.state.context, google)

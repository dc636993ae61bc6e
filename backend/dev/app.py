"""The production application on the fake Google, with the demo-control routes added."""

import base64
import re
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_push import ConsolePushService
from dev.environment import DevEnvironment
from dev.routers import router
from test.fakes.clock import OffsetClock
from test.fakes.google import FakeGoogle
from test.fakes.unsubscribe import FakeUnsubscribeNetwork
from topcard.analysis.builtin.model import BuiltinModel
from topcard.app import create_app
from topcard.config import Config
from topcard.context import Services

# Fixed, so that sessions survive a restart. They protect only fake tokens.
SESSION_SECRET = "topcard-development-session-secret"
TOKEN_ENCRYPTION_KEY = base64.urlsafe_b64encode(b"topcard-development-key".ljust(32)).decode()
# End-to-end tests sign in far more often than a person does.
SIGN_IN_REQUESTS_PER_MINUTE = 10_000


@contextmanager
def run_dev_app(
    *,
    database_url: str,
    is_database_disposable: bool,
    public_url: str,
    clock: OffsetClock,
    google: FakeGoogle,
) -> Iterator[FastAPI]:
    """Yield the application while its background jobs run."""
    config = Config.model_validate(
        {
            "database_url": database_url,
            "session_secret": SESSION_SECRET,
            "token_encryption_keys": [TOKEN_ENCRYPTION_KEY],
            "app_redirect_url": f"{public_url}/dev/sign-in/finish",
            # `DevEnvironment` runs the scheduler instead.
            "is_scheduler_enabled": False,
            "sign_in_requests_per_minute": SIGN_IN_REQUESTS_PER_MINUTE,
        }
    )
    provider = google.create_provider(
        f"{public_url}/auth/callback", authorization_url=f"{public_url}/dev/sign-in/consent"
    )
    services = Services(
        clock,
        provider,
        BuiltinModel(),
        FakeUnsubscribeNetwork(),
        create_push_service=ConsolePushService,
    )
    app = create_app(config, services)
    app.include_router(router)
    public_host = re.escape(urlsplit(public_url).hostname or "")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    environment = DevEnvironment(app.state.context, google, clock, is_database_disposable)
    app.state.dev_environment = environment
    with environment.run_jobs_in_background():
        yield app

"""What an entry point hands in, and what every service function receives."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from topcard.analysis.language_model import LanguageModel
from topcard.clock import Clock
from topcard.config import Config
from topcard.google.interfaces import GoogleProvider
from topcard.notifications.push import PushService, SocketPushService
from topcard.unsubscribe.network import UnsubscribeNetwork


@dataclass(frozen=True)
class Services:
    clock: Clock
    google: GoogleProvider
    language_model: LanguageModel
    unsubscribe_network: UnsubscribeNetwork
    create_push_service: Callable[[Engine], PushService] = SocketPushService


@dataclass(frozen=True)
class AppContext:
    config: Config
    services: Services
    engine: Engine

    @cached_property
    def push(self) -> PushService:
        return self.services.create_push_service(self.engine)

    def get_now(self) -> datetime:
        return self.services.clock.get_now()

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on exit; loaded rows stay readable. Never call Google or a model inside."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]

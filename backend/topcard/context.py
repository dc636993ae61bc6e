"""What an entry point hands in, and what every service function receives."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from topcard.analysis.language_model import LanguageModel
from topcard.clock import Clock
from topcard.config import Config
from topcard.google.interfaces import GoogleProvider


@dataclass(frozen=True)
class Services:
    clock: Clock
    google: GoogleProvider
    language_model: LanguageModel


@dataclass(frozen=True)
class AppContext:
    config: Config
    services: Services
    engine: Engine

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

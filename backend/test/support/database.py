"""Throwaway databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Engine, make_url, text

from topcard.database import create_database_engine
from topcard.migrations import upgrade_database
from topcard.tables import load_metadata

_DEFAULT_SERVER_URL = "postgresql://127.0.0.1/postgres"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database. The one in `DATABASE_URL` is never touched."""
    server_url = make_url(os.environ.get("DATABASE_URL") or _DEFAULT_SERVER_URL)
    name = f"topcard_test_{uuid4().hex}"
    engine = create_database_engine(server_url.set(database="postgres").render_as_string(False))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        database_url = server_url.set(database=name).render_as_string(hide_password=False)
        upgrade_database(database_url)
        yield database_url
    finally:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
        engine.dispose()


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())

"""The development database. `python -m dev.database` creates it, or says why it cannot."""

import os
import sys

from sqlalchemy import make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError

from topcard.database import create_database_engine

DEVELOPMENT_DATABASE_NAME = "topcard_dev"
DEFAULT_DATABASE_URL = f"postgresql://127.0.0.1/{DEVELOPMENT_DATABASE_NAME}"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def is_development_database(database_url: str) -> bool:
    """Only this database may be emptied; any other one belongs to the developer."""
    return make_url(database_url).database == DEVELOPMENT_DATABASE_NAME


def ensure_database(database_url: str) -> None:
    """Create the database if it is absent."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres").render_as_string(False))
    find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if connection.scalar(find_database, {"name": url.database}) is None:
            quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    engine.dispose()


def get_database_identity(database_url: str) -> tuple[int, int]:
    """Return the OIDs of the database and its schema, which change when either is recreated."""
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        database_oid, schema_oid = connection.exec_driver_sql(
            "SELECT oid, 'public'::regnamespace::oid FROM pg_database"
            " WHERE datname = current_database()"
        ).one()
    engine.dispose()
    return database_oid, schema_oid


def drop_all_tables(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(text("DROP SCHEMA public CASCADE"))
        connection.execute(text("CREATE SCHEMA public"))
    engine.dispose()


def check_database() -> None:
    try:
        ensure_database(get_database_url())
    except (ArgumentError, DBAPIError) as error:
        cause = str(error.orig if isinstance(error, DBAPIError) else error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL: {cause}\n"
            "Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n\n"
            f"  export DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1/{DEVELOPMENT_DATABASE_NAME}"
        )


if __name__ == "__main__":
    check_database()

"""Runs the migrations on `DATABASE_URL`, or on the URL that `upgrade_database` passes."""

import os

from alembic import context
from sqlalchemy import func, select

from topcard.database import create_database_engine
from topcard.tables import load_metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    # Processes that start together migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("topcard_migrations"))))
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
engine.dispose()

"""Applying the Alembic migrations from code."""

from pathlib import Path

from alembic import command
from alembic.config import Config as AlembicConfig

_ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def upgrade_database(database_url: str) -> None:
    alembic_config = AlembicConfig(_ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(alembic_config, "head")

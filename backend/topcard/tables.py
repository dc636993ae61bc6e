"""The metadata of every table, for Alembic."""

import importlib
from pathlib import Path

from sqlalchemy import MetaData

from topcard.database import Base


def load_metadata() -> MetaData:
    """Import each domain's `models.py`, which registers its tables on `Base`."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        importlib.import_module(f"topcard.{path.parent.name}.models")
    return Base.metadata

"""The SQLAlchemy engine and the declarative base of every table."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import DateTime, Engine, Enum, ForeignKey, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 10
POOL_OVERFLOW_SIZE = 20


def _list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy reads this class attribute)
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        # Stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }


UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
AccountForeignKey = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW_SIZE,
        pool_pre_ping=True,
        # Parameters hold mail content, which must stay out of error messages and logs.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )

"""The full-text index, and the questions that users have asked."""

from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey
from topcard.messages.models import build_message_foreign_key


class SearchDocument(Base):
    __tablename__ = "search_documents"
    __table_args__ = (
        build_message_foreign_key(),
        Index(None, "user_id", "received_at"),
        # Every look-up scans the pending list, whose default limit is 4,096 kB.
        Index(
            None, "lexemes", postgresql_using="gin", postgresql_with={"gin_pending_list_limit": 256}
        ),
        # Rows up to a page stay uncompressed, since every `@@` would decompress them again.
        {"postgresql_with": {"toast_tuple_target": 8160}},
    )

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    received_at: Mapped[datetime]
    word_count: Mapped[int]
    lexemes: Mapped[str] = mapped_column(TSVECTOR)


class FollowUpStatus(StrEnum):
    """The state of "Keep looking"."""

    OFF = "off"
    SCHEDULED = "scheduled"
    UNCHANGED = "unchanged"
    UPDATED = "updated"


class StoredCitation(TypedDict):
    account_id: str
    message_id: str


class SearchQuery(Base):
    """Never holds a login code: those of the retrieved messages are masked before storing."""

    __tablename__ = "search_queries"
    __table_args__ = (Index(None, "follow_up_at", postgresql_where=text("follow_up_at NOTNULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)

    answer: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    citations: Mapped[list[StoredCitation]] = mapped_column(JSONB, default=list)
    source_account_ids: Mapped[list[str]] = mapped_column(default=list)
    """Of every message that the answerer read, since a model may quote one without citing it."""

    follow_up_status: Mapped[FollowUpStatus] = mapped_column(default=FollowUpStatus.OFF)
    follow_up_at: Mapped[datetime | None]
    """Set exactly while `follow_up_status` is `SCHEDULED`."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey


class ActionStatus(StrEnum):
    STARTED = "started"
    """Google may or may not have been changed; a repeat of the request continues the work."""
    APPLIED = "applied"
    UNDONE = "undone"


class ActionRecord(Base):
    """The server's log of one queued action, keyed by the id that the app gave it."""

    __tablename__ = "actions"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "created_at"))

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    """The last segment of the action's route, such as `done`."""
    status: Mapped[ActionStatus]
    created_at: Mapped[datetime]
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    thread_id: Mapped[str | None]
    card_count: Mapped[int] = mapped_column(default=1)
    data: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    """What the kind needs to resume or undo the action. Holds no mail content."""

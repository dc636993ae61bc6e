from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import AccountForeignKey, Base


class SendStatus(StrEnum):
    SENDING = "sending"
    """The request to Gmail is in flight, or its process died."""
    UNKNOWN = "unknown"
    """The request ended without saying whether Gmail accepted the message."""
    SENT = "sent"


class SendAttempt(Base):
    """Committed before Gmail is called. While it exists, its id is never sent again."""

    __tablename__ = "send_attempts"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[SendStatus]
    started_at: Mapped[datetime]
    message_id: Mapped[str | None]


class Upload(Base):
    """A file in `Config.upload_directory`, named by `id`, that waits to be attached."""

    __tablename__ = "uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """None after the user is deleted: the row stays until the job has removed the file."""
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    expires_at: Mapped[datetime]

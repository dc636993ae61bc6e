"""The cached mail. Gmail ids are unique only within a mailbox, so each key has the account."""

from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from topcard.analysis.scoring import Priority
from topcard.analysis.types import RankReason
from topcard.database import AccountForeignKey, Base
from topcard.messages.labels import DISCARDED_LABELS, INBOX, SENT


class StoredAddress(TypedDict):
    address: str
    name: str


class StoredAttachment(TypedDict):
    index: int
    """The position in `ParsedMessage.attachments`."""
    name: str
    content_type: str
    size_bytes: int


def build_message_foreign_key() -> ForeignKeyConstraint:
    """For a table with `account_id` and `message_id` whose rows go when the message goes."""
    return ForeignKeyConstraint(
        ["account_id", "message_id"], ["messages.account_id", "messages.id"], ondelete="CASCADE"
    )


def build_thread_foreign_key() -> ForeignKeyConstraint:
    """For a table with `account_id` and `thread_id` whose rows go when the thread goes."""
    return ForeignKeyConstraint(
        ["account_id", "thread_id"], ["threads.account_id", "threads.id"], ondelete="CASCADE"
    )


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "account_id", "thread_id"),
        Index(None, "account_id", "received_at"),
        Index(None, "account_id", "sender_address", "received_at"),
        Index(None, "received_at", postgresql_where=text("login_code NOTNULL")),
    )

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    thread_id: Mapped[str]
    labels: Mapped[list[str]]
    received_at: Mapped[datetime]
    snippet: Mapped[str]
    has_body: Mapped[bool]
    """False when only the headers were fetched, so that no `MessageBody` exists."""
    is_arrival: Mapped[bool] = mapped_column(default=False)
    """True once history has reported the message as new, as opposed to a sync finding it."""

    sender_address: Mapped[str]
    sender_name: Mapped[str]
    subject: Mapped[str]
    to: Mapped[list[StoredAddress]] = mapped_column(JSONB)
    cc: Mapped[list[StoredAddress]] = mapped_column(JSONB)
    reply_to: Mapped[list[StoredAddress]] = mapped_column(JSONB)
    delivered_to: Mapped[list[str]]
    is_addressed_to_user: Mapped[bool]
    rfc_message_id: Mapped[str | None]
    references: Mapped[list[str]]
    attachments: Mapped[list[StoredAttachment]] = mapped_column(JSONB)
    """Excludes inline images."""
    unsubscribe_url: Mapped[str | None]
    unsubscribe_mailto: Mapped[str | None]
    is_one_click_unsubscribe: Mapped[bool]
    is_authenticated: Mapped[bool]

    model_score: Mapped[float]
    reason: Mapped[RankReason]
    summary: Mapped[str]
    preview: Mapped[str]
    login_code: Mapped[str | None]
    proposed_due_at: Mapped[datetime | None]
    proposed_due_phrase: Mapped[str | None]

    @property
    def is_discarded(self) -> bool:
        return not DISCARDED_LABELS.isdisjoint(self.labels)

    @property
    def is_in_inbox(self) -> bool:
        return INBOX in self.labels and not self.is_discarded

    @property
    def is_outgoing(self) -> bool:
        """False for mail that the user sent to their own inbox."""
        return SENT in self.labels and INBOX not in self.labels


class MessageBody(Base):
    __tablename__ = "message_bodies"
    __table_args__ = (build_message_foreign_key(),)

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    new_text: Mapped[str]
    html: Mapped[str | None]
    """Not sanitised."""


class ThreadState(StrEnum):
    NEW = "new"
    DONE = "done"
    LATER = "later"
    TODO = "todo"


class Thread(Base):
    """One card: the user's triage state, and a projection of the thread's messages."""

    __tablename__ = "threads"
    __table_args__ = (
        Index(
            "ix_threads_inbox",
            "account_id",
            "received_at",
            "id",
            postgresql_where=text("is_in_inbox"),
        ),
        Index(None, "account_id", "snoozed_until", postgresql_where=text("snoozed_until NOTNULL")),
        Index(None, "snoozed_until", postgresql_where=text("is_reminder_pending")),
    )

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(default=0)
    """Increases whenever the card's content changes, which makes the app refetch it."""
    is_complete: Mapped[bool] = mapped_column(default=False)
    """True when every message of the thread is cached, at least as headers."""

    # Written by `refresh_thread` alone.
    message_id: Mapped[str]
    """The message on the card: the newest one in the inbox, or else the newest received."""
    sender_address: Mapped[str]
    received_at: Mapped[datetime]
    model_score: Mapped[float]
    message_count: Mapped[int]
    is_in_inbox: Mapped[bool]
    is_unread: Mapped[bool]
    is_starred: Mapped[bool]
    is_answered: Mapped[bool]
    is_discarded: Mapped[bool]
    has_skipped_inbox: Mapped[bool] = mapped_column(default=False)
    """True while no cached message has ever been seen in the inbox."""

    state: Mapped[ThreadState] = mapped_column(default=ThreadState.NEW)
    snoozed_until: Mapped[datetime | None]
    """Set exactly while `state` is `LATER`. The card is back in the Stack once it has passed."""
    is_reminder_pending: Mapped[bool] = mapped_column(default=False)
    """True until the notification for `snoozed_until` has been sent."""
    priority_override: Mapped[Priority | None]
    opened_at: Mapped[datetime | None]

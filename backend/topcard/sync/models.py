from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import AccountForeignKey, Base
from topcard.google.interfaces import MessageFormat


class SyncState(Base):
    __tablename__ = "sync_states"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    history_id: Mapped[str | None]
    """Gmail's history cursor; None before the first sync has started."""
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    """None while the account needs a new sign-in."""
    next_backfill_at: Mapped[datetime | None] = mapped_column(index=True)
    connected_until: Mapped[datetime | None]
    is_listing_pending: Mapped[bool] = mapped_column(default=True)
    """True until every message of the Stack's window is cached or is a `PendingFetch`."""
    listed_count: Mapped[int] = mapped_column(default=0)
    """The messages that the running sync has queued; 0 when none is running."""
    inbox_horizon: Mapped[datetime | None]
    """Inbox mail from this time on is cached or queued. None means the whole inbox."""


class PendingFetch(Base):
    """A message that Gmail has listed and that is not cached yet."""

    __tablename__ = "pending_fetches"
    __table_args__ = (Index(None, "account_id", "rank"),)

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)
    format: Mapped[MessageFormat]
    rank: Mapped[int] = mapped_column(BigInteger)
    """Lower ranks are fetched first."""
    is_arrival: Mapped[bool]
    due_at: Mapped[datetime]
    try_count: Mapped[int] = mapped_column(default=0)
    is_stale: Mapped[bool] = mapped_column(default=False)
    """True when history changed the message after its fetch began, so it is fetched again."""

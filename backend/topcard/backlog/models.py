from datetime import datetime
from enum import IntFlag, StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from topcard.analysis.types import RankReason
from topcard.database import AccountForeignKey, Base, UserForeignKey
from topcard.preferences.models import DoneAction


class RunPhase(StrEnum):
    COUNT = "count"
    """Not confirmed yet. A user has at most one run in this phase."""
    CLEAR = "clear"
    UNDO = "undo"


class AccountFailure(StrEnum):
    REAUTH_NEEDED = "reauth_needed"
    UNAVAILABLE = "unavailable"
    REFUSED = "refused"


class Signal(IntFlag):
    """The candidate queries that matched a thread. A greater value is reviewed earlier."""

    PRIMARY = 1
    IMPORTANT = 2
    CORRESPONDENT = 4


class Category(StrEnum):
    """Each listed thread is in exactly one category. Only `REST` is ever cleared."""

    STARRED = "starred"
    SCHEDULED = "scheduled"
    KEPT = "kept"
    HANDLED = "handled"
    """Shown for review, and then marked Done in the app or in Gmail."""
    UNDECIDED = "undecided"
    REST = "rest"


class ReviewDecision(StrEnum):
    KEEP = "keep"
    CLEAR = "clear"


class ClearState(StrEnum):
    PENDING = "pending"
    SENDING = "sending"
    """Gmail may have applied the change, so a retry repeats it and an undo reverts it."""
    CLEARED = "cleared"
    RESTORED = "restored"


class BacklogRun(Base):
    """A frozen set of old mail, from its count until its undo expires."""

    __tablename__ = "backlog_runs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    sequence_number: Mapped[int]
    """Orders one user's runs."""
    phase: Mapped[RunPhase] = mapped_column(default=RunPhase.COUNT)
    done_action: Mapped[DoneAction]
    counted_at: Mapped[datetime]
    review_page_count: Mapped[int] = mapped_column(default=0)
    run_at: Mapped[datetime | None]
    """The time of the confirmation."""


class RunAccount(Base):
    """One account's part of a run, and the unit that a background job claims."""

    __tablename__ = "backlog_accounts"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("backlog_runs.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True, index=True)
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    """None when the run's phase has no work left for this account."""
    failure: Mapped[AccountFailure | None]
    verified_phase: Mapped[RunPhase | None]
    """The last phase for which the frozen set was compared with the mailbox."""


class RunThread(Base):
    """A thread's old inbox messages. They need not be cached, so no key refers to the cache."""

    __tablename__ = "backlog_threads"
    __table_args__ = (
        ForeignKeyConstraint(
            ["run_id", "account_id"],
            ["backlog_accounts.run_id", "backlog_accounts.account_id"],
            ondelete="CASCADE",
        ),
    )

    run_id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    thread_id: Mapped[str] = mapped_column(primary_key=True)
    message_ids: Mapped[list[str]]
    """Newest first."""
    listing_index: Mapped[int]
    signals: Mapped[int]
    """A `Signal` bit mask; 0 when the thread is not a candidate for review."""
    exclusion: Mapped[Category | None]
    """The category that excluded the thread at the count, which holds for the whole run."""

    review_index: Mapped[int | None]
    """Set once the thread has been read for the review."""
    reason: Mapped[RankReason | None]
    """Set when the review shows the thread."""
    decision: Mapped[ReviewDecision | None]
    clear_state: Mapped[ClearState | None]


class KeptThread(Base):
    """A thread that the user chose to keep, which later counts exclude."""

    __tablename__ = "backlog_kept_threads"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    thread_id: Mapped[str] = mapped_column(primary_key=True)

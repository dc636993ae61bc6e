"""Plans, the messages that state them, and their link to the user's calendar."""

from datetime import date, datetime, time
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from topcard.analysis.plans import PlanCategory
from topcard.database import AccountForeignKey, Base
from topcard.google.calendar_interfaces import InviteResponse
from topcard.messages.models import build_message_foreign_key


class PlanStatus(StrEnum):
    PENDING = "pending"
    ADDED = "added"
    DISMISSED = "dismissed"


class WrittenFields(TypedDict):
    """The event as last written. A calendar value that differs is the user's own edit."""

    title: str
    times: str
    location: str
    recurrence: str


class Plan(Base):
    """Outlives its messages, so that later mail still updates the same event."""

    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "account_id", "expires_at"),
        Index(None, "sync_due_at", postgresql_where=text("sync_due_at NOTNULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountForeignKey]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.PENDING)
    version: Mapped[int] = mapped_column(default=1)

    # The newest message that stated the plan.
    thread_id: Mapped[str]
    sender_address: Mapped[str]
    is_authenticated: Mapped[bool]
    stated_at: Mapped[datetime]
    is_certain: Mapped[bool]
    """True when this version may reach the calendar without a tap."""
    is_structured: Mapped[bool]

    category: Mapped[PlanCategory]
    reference: Mapped[str | None]
    leg: Mapped[str]
    flight_number: Mapped[str | None]
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]
    start_time_zone: Mapped[str]
    end_time_zone: Mapped[str]
    start_city: Mapped[str | None]
    end_city: Mapped[str | None]
    is_all_day: Mapped[bool]
    location: Mapped[str | None]
    party_size: Mapped[int | None]
    is_cancelled: Mapped[bool]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    """When the plan, or the last occurrence of its series, is over."""
    previous_starts_at: Mapped[datetime | None]
    """Set when the newest version changed the start."""
    previous_location: Mapped[str | None]

    # From the calendar part, if any.
    uid: Mapped[str | None]
    sequence: Mapped[int] = mapped_column(default=0)
    original_starts_at: Mapped[datetime | None]
    recurrence: Mapped[list[str]] = mapped_column(default=list)
    organizer_address: Mapped[str | None]
    organizer_name: Mapped[str | None]
    attendee_address: Mapped[str | None]
    """The user's address in an invite; None for any other plan."""
    response: Mapped[InviteResponse] = mapped_column(default=InviteResponse.NEEDS_ACTION)

    calendar_event_id: Mapped[str | None]
    owns_event: Mapped[bool] = mapped_column(default=False)
    """False for an event that Google or the user created, which is never rewritten."""
    written_fields: Mapped[WrittenFields | None] = mapped_column(JSONB(none_as_null=True))
    synced_version: Mapped[int] = mapped_column(default=0)
    has_kept_event: Mapped[bool] = mapped_column(default=False)
    """True when the event differs from the plan because it was not ours to overwrite."""
    sync_due_at: Mapped[datetime | None]
    is_announcement_pending: Mapped[bool] = mapped_column(default=False)

    @property
    def is_invite(self) -> bool:
        return self.attendee_address is not None

    @property
    def local_start(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.start_time_zone))

    @property
    def local_end(self) -> datetime | None:
        return self.ends_at and self.ends_at.astimezone(ZoneInfo(self.end_time_zone))


class PlanSource(Base):
    """Puts a plan on the card of every thread that states it."""

    __tablename__ = "plan_sources"
    __table_args__ = (build_message_foreign_key(), Index(None, "account_id", "thread_id"))

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    thread_id: Mapped[str]


class StoredAmendment(Base):
    """Kept because a sync reads newer mail first, so the amended plan may be stored later."""

    __tablename__ = "plan_amendments"
    __table_args__ = (build_message_foreign_key(), Index(None, "account_id", "stated_at"))

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)
    thread_id: Mapped[str]
    sender_address: Mapped[str]
    stated_at: Mapped[datetime]
    reference: Mapped[str | None]
    flight_number: Mapped[str | None]
    is_cancelled: Mapped[bool]
    new_date: Mapped[date | None]
    new_time: Mapped[time | None]
    is_certain: Mapped[bool]


class MalformedInvite(Base):
    __tablename__ = "malformed_invites"
    __table_args__ = (build_message_foreign_key(),)

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[str] = mapped_column(primary_key=True)

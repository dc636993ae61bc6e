from datetime import datetime
from typing import Literal
from uuid import UUID

from topcard.actions.schemas import ActionRequest
from topcard.analysis.plans import PlanCategory, PlanKind
from topcard.analysis.plans.recurrence import Frequency
from topcard.google.calendar_interfaces import InviteResponse
from topcard.plans.models import PlanStatus
from topcard.schemas import Schema


class PlanTime(Schema):
    at: datetime
    time_zone: str
    """The IANA zone of the place. An all-day plan starts and ends at midnight in it."""
    city: str | None


class PlanRecurrence(Schema):
    frequency: Frequency
    interval: int


class PlanInvite(Schema):
    organizer: str
    """The organiser's name, or else their address."""
    response: InviteResponse


class PlanSuggestion(Schema):
    id: UUID
    account_id: UUID
    thread_id: str
    version: int
    status: PlanStatus
    kind: PlanKind
    category: PlanCategory
    title: str
    start: PlanTime
    """For a series, the next occurrence."""
    end: PlanTime | None
    is_all_day: bool
    recurrence: PlanRecurrence | None
    location: str | None
    party_size: int | None
    invite: PlanInvite | None
    is_cancelled: bool
    previous_start_at: datetime | None
    previous_location: str | None
    is_calendar_outdated: bool
    """True when adding the plan again would update its event."""
    has_kept_event: bool
    """True when the event differs from the plan and was left as the user or Google wrote it."""


class PlanList(Schema):
    plans: list[PlanSuggestion]


class Clash(Schema):
    title: str
    start_at: datetime
    end_at: datetime


class CalendarCheck(Schema):
    plan: PlanSuggestion
    """With the response and the status that the calendar holds now."""
    is_on_calendar: bool
    """True for an invite whose event exists, answered or not."""
    clashes: list[Clash]


class PlanAction(ActionRequest):
    plan_id: UUID


class DismissPlanAction(PlanAction):
    is_dismissed: bool
    """False brings a dismissed plan back."""


class RsvpAction(PlanAction):
    response: Literal[InviteResponse.ACCEPTED, InviteResponse.TENTATIVE, InviteResponse.DECLINED]

"""Compares a plan with the user's calendar: the current response, and any clashes."""

from datetime import datetime
from uuid import UUID

from topcard.context import AppContext
from topcard.google.calendar_interfaces import CalendarClient, CalendarEvent, InviteResponse
from topcard.plans.calendar_sync import find_invite_event, open_calendar, record_response
from topcard.plans.events import is_same_plan
from topcard.plans.models import Plan
from topcard.plans.queries import build_suggestion, get_user_plan, lock_plan, publish_plan_change
from topcard.plans.schemas import CalendarCheck, Clash
from topcard.plans.timing import compute_duration, find_upcoming_start

MAX_CLASH_COUNT = 10


def check_calendar(context: AppContext, user_id: UUID, plan_id: UUID) -> CalendarCheck:
    now = context.get_now()
    with context.begin_transaction() as session:
        account, plan = get_user_plan(session, user_id, plan_id)
    with open_calendar(context, account) as calendar:
        event = find_invite_event(calendar, plan) if plan.is_invite else None
        clashes = _list_clashes(calendar, plan, now)
    if isinstance(event, CalendarEvent):
        plan = _adopt_response(context, plan, event)
    return CalendarCheck(
        plan=build_suggestion(plan, now),
        is_on_calendar=isinstance(event, CalendarEvent),
        clashes=clashes,
    )


def _adopt_response(context: AppContext, plan: Plan, event: CalendarEvent) -> Plan:
    """Store a response that the user gave in another app."""
    is_copy_outdated = plan.owns_event and plan.previous_starts_at is not None
    if event.own_attendee is None or event.own_attendee.response == plan.response:
        return plan
    if is_copy_outdated and plan.response == InviteResponse.NEEDS_ACTION:
        return plan
    with context.begin_transaction() as session:
        account, current = lock_plan(session, plan)
        # An RSVP or an update that finished meanwhile is newer than `event`.
        if (current.response, current.version) == (plan.response, plan.version):
            current.calendar_event_id = event.id
            record_response(current, event.own_attendee.response)
            publish_plan_change(session, account, current)
        return current


def _list_clashes(calendar: CalendarClient, plan: Plan, now: datetime) -> list[Clash]:
    start = find_upcoming_start(plan, now)
    if start is None or plan.is_all_day or plan.is_cancelled:
        return []
    clashes = [
        Clash(title=event.content.title, start_at=event.content.start, end_at=event.content.end)
        for event in calendar.list_events(start, start + compute_duration(plan))
        if isinstance(event.content.start, datetime)
        and isinstance(event.content.end, datetime)
        and event.is_busy
        and not _is_declined(event)
        and not is_same_plan(plan, event)
    ]
    return clashes[:MAX_CLASH_COUNT]


def _is_declined(event: CalendarEvent) -> bool:
    attendee = event.own_attendee
    return attendee is not None and attendee.response == InviteResponse.DECLINED

"""Brings a plan's event up to date. Every step is safe to repeat after a failure."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from topcard.accounts.access import use_refresh_token
from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.google.calendar_interfaces import (
    CalendarClient,
    CalendarEvent,
    DeletedEvent,
    InviteResponse,
)
from topcard.plans import events
from topcard.plans.errors import CalendarScopeMissingError, InviteMismatchError
from topcard.plans.models import Plan, PlanStatus, WrittenFields
from topcard.plans.queries import lock_plan
from topcard.plans.timing import compute_duration


@dataclass(frozen=True, slots=True)
class EventLink:
    event_id: str
    written_fields: WrittenFields | None
    """None for an event that Google or the user created."""
    has_kept_event: bool = False
    response: InviteResponse | None = None


@contextmanager
def open_calendar(context: AppContext, account: Account) -> Iterator[CalendarClient]:
    if not account.has_calendar_scope:
        raise CalendarScopeMissingError(f"Account {account.id} has not granted calendar access.")
    with use_refresh_token(context, account.id) as refresh_token:
        yield context.services.google.get_calendar_client(refresh_token)


def record_link(current: Plan, link: EventLink, synced_version: int) -> None:
    current.status = PlanStatus.ADDED
    current.calendar_event_id = link.event_id
    current.owns_event = link.written_fields is not None
    current.written_fields = link.written_fields
    current.has_kept_event = link.has_kept_event
    current.synced_version = max(current.synced_version, synced_version)
    if link.response is not None:
        record_response(current, link.response)


def record_response(current: Plan, response: InviteResponse) -> None:
    current.response = response
    if response != InviteResponse.NEEDS_ACTION:
        is_declined = response == InviteResponse.DECLINED
        current.status = PlanStatus.DISMISSED if is_declined else PlanStatus.ADDED


def sync_event(
    context: AppContext, calendar: CalendarClient, plan: Plan, *, is_user_request: bool
) -> EventLink | None:
    """Create, find or update the event; None when it was deleted and nobody asked for it."""
    event = find_invite_event(calendar, plan) if plan.is_invite else _find_event(calendar, plan)
    if isinstance(event, CalendarEvent):
        return link_event(calendar, plan, event, overwrites_edits=is_user_request)
    if not is_user_request and (event is not None or plan.status == PlanStatus.ADDED):
        return None
    if plan.is_invite:
        return import_invite(context, calendar, plan, plan.response)
    content = events.build_event_content(plan)
    # The plan's id is the event's id, so a double tap or a retry makes one event.
    if isinstance(event, DeletedEvent) and event.id == plan.id.hex:
        calendar.restore_event(plan.id.hex, content)
    else:
        calendar.insert_event(plan.id.hex, content)
    return EventLink(plan.id.hex, events.describe_fields(content))


def find_invite_event(calendar: CalendarClient, plan: Plan) -> CalendarEvent | DeletedEvent | None:
    event = calendar.find_event_by_uid(plan.uid or "", events.get_original_start(plan))
    if isinstance(event, CalendarEvent) and event.organizer_address != plan.organizer_address:
        raise InviteMismatchError(f"The event of plan {plan.id} has another organiser.")
    return event


def import_invite(
    context: AppContext, calendar: CalendarClient, plan: Plan, response: InviteResponse
) -> EventLink:
    # Recorded first: a retry finds the copy, and must know that Google will not send its reply.
    with context.begin_transaction() as session:
        account, current = lock_plan(session, plan)
        current.owns_event = True
    event = calendar.import_invite(events.build_invite_copy(plan, account.email, response))
    return EventLink(event.id, events.describe_fields(event.content), response=response)


def link_event(
    calendar: CalendarClient, plan: Plan, event: CalendarEvent, *, overwrites_edits: bool
) -> EventLink:
    """Update an event that this server created, and leave any other as it is."""
    if event.id == plan.id.hex or (plan.is_invite and plan.owns_event):
        return _update_event(calendar, plan, event, overwrites_edits=overwrites_edits)
    has_moved = plan.previous_starts_at is not None and not plan.is_invite
    has_other_start = event.content.start != events.build_event_content(plan).start
    return EventLink(
        event.id,
        written_fields=None,
        has_kept_event=has_moved and has_other_start,
        response=event.own_attendee.response if event.own_attendee else None,
    )


def _find_event(calendar: CalendarClient, plan: Plan) -> CalendarEvent | DeletedEvent | None:
    event = calendar.find_event(plan.calendar_event_id or plan.id.hex)
    if isinstance(event, CalendarEvent):
        return event
    overlapping = calendar.list_events(plan.starts_at, plan.starts_at + compute_duration(plan))
    return next((other for other in overlapping if events.is_same_plan(plan, other)), event)


def _update_event(
    calendar: CalendarClient, plan: Plan, event: CalendarEvent, *, overwrites_edits: bool
) -> EventLink:
    merged = events.merge_content(plan, event.content, overwrites_edits=overwrites_edits)
    calendar.update_event(event, merged)
    planned_fields = events.describe_fields(events.build_event_content(plan))
    written_fields = plan.written_fields or planned_fields
    merged_times = events.describe_fields(merged)["times"]
    has_kept_time = planned_fields["times"] not in (merged_times, written_fields["times"])
    if has_kept_time:
        # The change stays unwritten, so that the user can still choose to apply it.
        planned_fields["times"] = written_fields["times"]
    return EventLink(event.id, planned_fields, has_kept_event=has_kept_time)

"""The calendar event of a plan: its content, its duplicates and the user's edits to it."""

import html
import re
from dataclasses import replace
from datetime import UTC, date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from topcard.analysis.plans import PlanCategory
from topcard.google.calendar_interfaces import (
    Attendee,
    CalendarEvent,
    EventContent,
    InviteCopy,
    InviteResponse,
)
from topcard.plans.models import Plan, WrittenFields
from topcard.plans.timing import compute_duration

CANCELLED_TITLE_PREFIX = "Cancelled: "

_NAME_WORD = re.compile(r"\w{4,}")
_GENERIC_WORDS = {"stay", "hotel", "flight", "train", "reservation", "dinner", "lunch", "table"}


def build_event_content(plan: Plan) -> EventContent:
    start = plan.local_start
    end = plan.local_end or (plan.starts_at + compute_duration(plan)).astimezone(start.tzinfo)
    return EventContent(
        title=plan.title,
        start=start.date() if plan.is_all_day else start,
        end=end.date() if plan.is_all_day else end,
        location=plan.location or "",
        # Google renders a description as HTML.
        description=f"Booking reference: {html.escape(plan.reference)}" if plan.reference else "",
        recurrence=tuple(plan.recurrence),
    )


def get_original_start(plan: Plan) -> date | datetime | None:
    if plan.original_starts_at is None:
        return None
    original_start = plan.original_starts_at.astimezone(ZoneInfo(plan.start_time_zone))
    return original_start.date() if plan.is_all_day else original_start


def build_invite_copy(plan: Plan, owner_address: str, response: InviteResponse) -> InviteCopy:
    """Google requires the calendar's owner among the attendees, even if an alias was invited."""
    return InviteCopy(
        uid=plan.uid or "",
        sequence=plan.sequence,
        original_start=get_original_start(plan),
        organizer_address=plan.organizer_address or "",
        organizer_name=plan.organizer_name or "",
        own_attendee=Attendee(owner_address, response),
        content=build_event_content(plan),
    )


def describe_fields(content: EventContent) -> WrittenFields:
    times = (
        value.astimezone(UTC) if isinstance(value, datetime) else value
        for value in (content.start, content.end)
    )
    return WrittenFields(
        title=content.title.removeprefix(CANCELLED_TITLE_PREFIX),
        times="/".join(value.isoformat() for value in times),
        location=content.location,
        recurrence="\n".join(content.recurrence),
    )


def merge_content(plan: Plan, current: EventContent, *, overwrites_edits: bool) -> EventContent:
    """Return `current` with the plan's changes, except in fields that the user has edited."""
    planned = build_event_content(plan)
    current_fields, planned_fields = describe_fields(current), describe_fields(planned)
    written_fields = plan.written_fields or current_fields

    def is_writable(name: Literal["title", "times", "location", "recurrence"]) -> bool:
        is_edited = current_fields[name] != written_fields[name]
        has_changed = planned_fields[name] != written_fields[name]
        return not is_edited or (overwrites_edits and has_changed)

    merged = current
    if is_writable("times"):
        merged = replace(merged, start=planned.start, end=planned.end)
    if is_writable("location"):
        merged = replace(merged, location=planned.location)
    if is_writable("recurrence"):
        merged = replace(merged, recurrence=planned.recurrence)
    title = planned.title if is_writable("title") else current_fields["title"]
    return replace(merged, title=CANCELLED_TITLE_PREFIX + title if plan.is_cancelled else title)


def is_same_plan(plan: Plan, event: CalendarEvent) -> bool:
    """Return True when `event`, which overlaps the plan, already represents it."""
    planned, content = build_event_content(plan), event.content
    if event.uid == plan.uid or event.id == plan.calendar_event_id:
        return True
    flight_number = _remove_spaces(plan.flight_number or "")
    if (
        flight_number
        and not flight_number.isdigit()
        and flight_number in _remove_spaces(content.title)
    ):
        return True
    shares_name = not _list_name_words(planned).isdisjoint(_list_name_words(content))
    if content.start == planned.start:
        return content.title == plan.title or (
            event.is_from_gmail and (shares_name or not plan.is_all_day)
        )
    # Google makes a hotel stay an all-day event.
    has_all_day_side = plan.is_all_day or not isinstance(content.start, datetime)
    is_stay = plan.category is PlanCategory.HOTEL
    return event.is_from_gmail and is_stay and has_all_day_side and shares_name


def _remove_spaces(text: str) -> str:
    return "".join(text.split())


def _list_name_words(content: EventContent) -> set[str]:
    return set(_NAME_WORD.findall(content.title.lower())) - _GENERIC_WORDS

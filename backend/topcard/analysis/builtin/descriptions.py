"""Summaries assembled from structured facts instead of the body's sentences."""

import re
from zoneinfo import ZoneInfo

from topcard.analysis.builtin.names import MAX_NAME_LENGTH, get_short_name
from topcard.analysis.builtin.phrasing import shorten_text
from topcard.analysis.plans import ExtractedPlan, PlanKind
from topcard.mime.types import Address, ParsedMessage

MAX_TITLE_LENGTH = 70

_COMMON_NOUN_TITLE_PATTERN = re.compile(
    r"(?:Stay|Dinner|Lunch|Breakfast|Table|Train|Bus) (?:at|to) "
)


def describe_login_code(code: str, sender: Address) -> str:
    if not sender.name:
        return f"Your code is {code}."
    return f"Your code from {shorten_text(sender.name, MAX_NAME_LENGTH)} is {code}."


def describe_plan(plan: ExtractedPlan, sender: Address, time_zone: ZoneInfo) -> str:
    title = shorten_text(plan.title, MAX_TITLE_LENGTH)
    start = _format_start(plan, time_zone)
    if plan.is_cancelled:
        return f"{title} on {start} is cancelled."
    if plan.is_invite:
        organizer = plan.calendar_entry.organizer if plan.calendar_entry else None
        host = organizer if organizer and organizer.address != sender.address else sender
        return f"{get_short_name(host)} invites you to {title} on {start}."
    if plan.kind is PlanKind.FLIGHT:
        return f"Your flight {title} leaves on {start}."
    if plan.kind is not PlanKind.RESERVATION:
        return f"{title} is on {start}."
    if _COMMON_NOUN_TITLE_PATTERN.match(title):
        title = f"Your {title[0].lower()}{title[1:]}"
    return f"{title} is booked for {start}."


def describe_forward(sender: Address, topic: str) -> str:
    return f"{get_short_name(sender)} forwarded “{shorten_text(topic, MAX_TITLE_LENGTH)}”."


def describe_attachments(message: ParsedMessage) -> str | None:
    names = [attachment.name for attachment in message.attachments if not attachment.is_inline]
    if not names:
        return None
    name = shorten_text(names[0], MAX_TITLE_LENGTH)
    others = f" and {len(names) - 1} more" if len(names) > 1 else ""
    return f"{get_short_name(message.sender)} sent {name}{others}."


def _format_start(plan: ExtractedPlan, time_zone: ZoneInfo) -> str:
    """A meeting is given in the user's zone, and travel in the local time of its ticket."""
    is_converted = plan.calendar_entry is not None and plan.kind is PlanKind.MEETING
    start = plan.start.astimezone(time_zone) if is_converted and not plan.is_all_day else plan.start
    date = f"{start:%a, %b} {start.day}"
    if plan.is_all_day:
        return date
    return f"{date} at {start.hour % 12 or 12}:{start:%M %p}"

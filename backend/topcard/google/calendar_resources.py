"""Converts between calendar types and the Calendar API's Event resource."""

from datetime import date, datetime

from topcard.google.calendar_interfaces import (
    Attendee,
    CalendarEvent,
    DeletedEvent,
    EventContent,
    InviteCopy,
    InviteResponse,
)
from topcard.google.endpoints import JsonObject

_STATUS_BY_RESPONSE = {
    InviteResponse.NEEDS_ACTION: "needsAction",
    InviteResponse.ACCEPTED: "accepted",
    InviteResponse.TENTATIVE: "tentative",
    InviteResponse.DECLINED: "declined",
}
_RESPONSE_BY_STATUS = {status: response for response, status in _STATUS_BY_RESPONSE.items()}
# These event types mark a day without occupying it.
_FREE_EVENT_TYPES = {"birthday", "workingLocation"}


def parse_event(resource: JsonObject) -> CalendarEvent | DeletedEvent:
    if resource.get("status") == "cancelled":
        return DeletedEvent(resource["id"])
    return parse_active_event(resource)


def parse_active_event(resource: JsonObject) -> CalendarEvent:
    own_attendees = [entry for entry in resource.get("attendees", []) if entry.get("self")]
    event_type = resource.get("eventType")
    return CalendarEvent(
        id=resource["id"],
        etag=resource["etag"],
        uid=resource["iCalUID"],
        content=EventContent(
            title=resource.get("summary", ""),
            start=parse_event_time(resource["start"]),
            end=parse_event_time(resource["end"]),
            location=resource.get("location", ""),
            description=resource.get("description", ""),
            recurrence=tuple(resource.get("recurrence", ())),
        ),
        own_attendee=_parse_attendee(own_attendees[0]) if own_attendees else None,
        organizer_address=resource.get("organizer", {}).get("email", "").lower() or None,
        is_from_gmail=event_type == "fromGmail",
        is_busy=resource.get("transparency") != "transparent"
        and event_type not in _FREE_EVENT_TYPES,
    )


def parse_event_time(resource: JsonObject) -> date | datetime:
    if "dateTime" in resource:
        return datetime.fromisoformat(resource["dateTime"])
    return date.fromisoformat(resource["date"])


def _parse_attendee(resource: JsonObject) -> Attendee:
    status = resource.get("responseStatus", "needsAction")
    return Attendee(resource["email"], _RESPONSE_BY_STATUS.get(status, InviteResponse.NEEDS_ACTION))


def format_event(content: EventContent) -> JsonObject:
    return {
        "summary": content.title,
        "start": _format_event_time(content.start),
        "end": _format_event_time(content.end),
        "location": content.location,
        "description": content.description,
        "recurrence": list(content.recurrence),
    }


def format_patch(current: EventContent | None, content: EventContent) -> JsonObject:
    """Return the fields of `content` that differ from `current`, or all when that is None."""
    patch = format_event(content)
    # Patch merges nested objects, so a switch to or from all-day must clear the other form.
    for name in ("start", "end"):
        patch[name] = {"date": None, "dateTime": None, "timeZone": None} | patch[name]
    if current is None:
        return patch
    has_same_time = (current.start, current.end) == (content.start, content.end)
    is_unchanged = {
        "summary": current.title == content.title,
        "start": has_same_time,
        "end": has_same_time,
        "location": current.location == content.location,
        "description": current.description == content.description,
        "recurrence": current.recurrence == content.recurrence,
    }
    return {name: value for name, value in patch.items() if not is_unchanged[name]}


def apply_patch(resource: JsonObject, patch: JsonObject) -> JsonObject:
    """Return `resource` with the result of `format_patch`, as a whole Event resource."""
    patched = resource | patch
    for name in ("start", "end"):
        patched[name] = {key: value for key, value in patched[name].items() if value is not None}
    return patched


def format_invite(invite: InviteCopy) -> JsonObject:
    resource = format_event(invite.content) | {
        "iCalUID": invite.uid,
        "sequence": invite.sequence,
        "status": "confirmed",
        "organizer": {"email": invite.organizer_address, "displayName": invite.organizer_name},
        "attendees": [format_attendee(invite.own_attendee)],
    }
    if invite.original_start is not None:
        resource["originalStartTime"] = _format_event_time(invite.original_start)
    return resource


def format_attendee(attendee: Attendee) -> JsonObject:
    return {"email": attendee.address, "responseStatus": _STATUS_BY_RESPONSE[attendee.response]}


def _format_event_time(value: date | datetime) -> JsonObject:
    if isinstance(value, datetime):
        return {"dateTime": value.isoformat(), "timeZone": str(value.tzinfo)}
    return {"date": value.isoformat()}

"""The Calendar API's event methods."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime
from zoneinfo import ZoneInfoNotFoundError

from test.fakes.google.calendar import parse_time
from test.fakes.google.routing import Api, ApiCall
from test.fakes.google.wire import ApiError
from topcard.google.endpoints import JsonObject

EVENT_ID_PATTERN = re.compile(r"[0-9a-v]{5,1024}")
DEFAULT_RANGE = {
    "timeMin": datetime(1970, 1, 1, tzinfo=UTC),
    "timeMax": datetime(2038, 1, 1, tzinfo=UTC),
}
# Google guarantees no more than these on a deleted event.
DELETED_EVENT_FIELDS = ("kind", "etag", "id", "status", "recurringEventId", "originalStartTime")
SHARED_EVENT_FIELDS = frozenset(
    {"summary", "start", "end", "location", "description", "recurrence"}
)


def list_events(call: ApiCall) -> JsonObject:
    calendar = call.mailbox.calendar
    uid = call.request.get_parameter("iCalUID")
    events = [event for event in calendar.events_by_id.values() if uid in ("", event["iCalUID"])]
    if call.request.get_parameter("singleEvents") == "true":
        events = _expand_events(call, events)
    elif call.request.get_parameter("orderBy") == "startTime":
        raise ApiError(400, "The requested ordering is not available for the particular query.")
    return _build_page(call, events)


def list_instances(call: ApiCall) -> JsonObject:
    series = _get_stored_event(call)
    events = [
        event
        for event in call.mailbox.calendar.events_by_id.values()
        if series["id"] in (event["id"], event.get("recurringEventId"))
    ]
    return _build_page(call, _expand_events(call, events))


def get_event(call: ApiCall) -> JsonObject:
    return _format_event(call, _get_stored_event(call))


def insert_event(call: ApiCall) -> JsonObject:
    body = call.request.read_json()
    if "id" in body and not EVENT_ID_PATTERN.fullmatch(body["id"]):
        raise ApiError(400, "Invalid resource id value.", "invalid")
    if body.get("id") in call.mailbox.calendar.events_by_id:
        raise ApiError(409, "The requested identifier already exists.")
    return _store_event(call, body | {"organizer": {"email": call.mailbox.address}})


def import_event(call: ApiCall) -> JsonObject:
    body = call.request.read_json()
    if not body.get("iCalUID"):
        raise ApiError(400, "Missing iCalUID.", "required")
    participants = [body.get("organizer", {}), *body.get("attendees", [])]
    if not any(entry.get("email") == call.mailbox.address for entry in participants):
        message = "The owner of the calendar must either be the organizer or an attendee."
        raise ApiError(400, message, "participantIsNeitherOrganizerNorAttendee")
    for event in call.mailbox.calendar.events_by_id.values():
        if all(event.get(name) == body.get(name) for name in ("iCalUID", "originalStartTime")):
            if body.get("sequence", 0) < event["sequence"]:
                raise ApiError(400, "Invalid sequence value.", "invalid")
            body["id"] = event["id"]
    return _store_event(call, body)


def patch_event(call: ApiCall) -> JsonObject:
    event = _get_stored_event(call)
    if call.request.headers.get("if-match", event["etag"]) != event["etag"]:
        raise ApiError(412, "Precondition Failed", "conditionNotMet")
    if event["eventType"] == "fromGmail":
        raise ApiError(400, "Events from Gmail cannot be changed.", "eventTypeRestriction")
    patch = call.request.read_json()
    organizer_address = event.get("organizer", {}).get("email", call.mailbox.address)
    if organizer_address != call.mailbox.address and patch.keys() & SHARED_EVENT_FIELDS:
        message = "Shared properties can only be changed by the organizer of the event."
        raise ApiError(403, message, "forbiddenForNonOrganizer")
    if patch.pop("attendeesOmitted", False):
        responses = {entry["email"]: entry for entry in patch["attendees"]}
        attendees = event.get("attendees", [])
        patch["attendees"] = [entry | responses.get(entry["email"], {}) for entry in attendees]
    for name in patch.keys() & {"start", "end"}:
        patch[name] = {key: value for key, value in (event[name] | patch[name]).items() if value}
    response = _store_event(call, event | patch)
    if call.request.get_parameter("sendUpdates") == "all":
        call.mailbox.calendar.notified_event_ids.append(event["id"])
    return response


def _get_stored_event(call: ApiCall) -> JsonObject:
    event = call.mailbox.calendar.find_event(call.path_parameters["eventId"])
    if event is None:
        raise ApiError(404, "Not Found")
    return event


def _store_event(call: ApiCall, event: JsonObject) -> JsonObject:
    times = (event["start"], event["end"])
    if {("date" in time, "dateTime" in time) for time in times} not in (
        {(True, False)},
        {(False, True)},
    ):
        raise ApiError(400, "Start and end times must both be date or both be dateTime.", "invalid")
    if event.get("recurrence") and "dateTime" in times[0] and "timeZone" not in times[0]:
        raise ApiError(400, "Missing time zone definition for start time.", "required")
    try:
        start, end = map(parse_time, times)
    except ZoneInfoNotFoundError:
        raise ApiError(400, "Invalid time zone definition for start time.", "invalid") from None
    if end < start:
        raise ApiError(400, "The specified time range is empty.", "timeRangeEmpty")
    return _format_event(call, call.mailbox.calendar.store_event(event))


def _format_event(call: ApiCall, event: JsonObject) -> JsonObject:
    if event["status"] == "cancelled":
        return {name: event[name] for name in DELETED_EVENT_FIELDS if name in event}
    attendees = [
        entry | {"self": True} if entry["email"] == call.mailbox.address else entry
        for entry in event.get("attendees", [])
    ]
    return event | {"attendees": attendees} if attendees else event


def _get_bound(call: ApiCall, name: str) -> datetime:
    text = call.request.get_parameter(name)
    return datetime.fromisoformat(text) if text else DEFAULT_RANGE[name]


def _expand_events(call: ApiCall, events: Iterable[JsonObject]) -> list[JsonObject]:
    until = _get_bound(call, "timeMax")
    return [
        occurrence
        for event in events
        for occurrence in call.mailbox.calendar.expand_event(event, until)
    ]


def _build_page(call: ApiCall, events: Iterable[JsonObject]) -> JsonObject:
    range_start, range_end = _get_bound(call, "timeMin"), _get_bound(call, "timeMax")
    if range_start >= range_end:
        raise ApiError(400, "The specified time range is empty.", "timeRangeEmpty")
    shows_deleted = call.request.get_parameter("showDeleted") == "true"
    matches = [
        _format_event(call, event)
        for event in sorted(events, key=lambda event: parse_time(event["start"]))
        if parse_time(event["end"]) > range_start
        and parse_time(event["start"]) < range_end
        and (shows_deleted or event["status"] != "cancelled")
    ]
    offset = int(call.request.get_parameter("pageToken", "0"))
    next_offset = offset + call.mailbox.calendar.page_size
    page = {"kind": "calendar#events", "timeZone": "UTC", "items": matches[offset:next_offset]}
    return page | {"nextPageToken": str(next_offset)} if next_offset < len(matches) else page


CALENDAR_API = Api(
    "calendar",
    "v3",
    {
        "events.list": list_events,
        "events.instances": list_instances,
        "events.get": get_event,
        "events.insert": insert_event,
        "events.import": import_event,
        "events.patch": patch_event,
    },
)

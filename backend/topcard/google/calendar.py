"""The `CalendarClient` implementation."""

from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta

from topcard.google import calendar_resources as resources
from topcard.google.calendar_interfaces import (
    Attendee,
    CalendarEvent,
    DeletedEvent,
    EventContent,
    InviteCopy,
)
from topcard.google.endpoints import ApiRequest, ApiResource, JsonObject
from topcard.google.errors import (
    ConflictError,
    NotFoundError,
    PermissionDeniedError,
    TransientError,
)
from topcard.google.executor import ApiExecutor

CALENDAR_ID = "primary"
PAGE_SIZE = 250
MAX_PAGE_COUNT = 10
# Covers the difference between UTC and the zone in which an all-day occurrence starts.
OCCURRENCE_SEARCH_MARGIN = timedelta(days=1)


class CalendarApiClient:
    def __init__(self, events: ApiResource, executor: ApiExecutor) -> None:
        self._events = events
        self._executor = executor

    def list_events(self, start: datetime, end: datetime) -> list[CalendarEvent]:
        items = self._list_items(
            self._events.list,
            timeMin=start.isoformat(),
            timeMax=end.isoformat(),
            singleEvents=True,
            orderBy="startTime",
        )
        return [resources.parse_active_event(item) for item in items]

    def find_event(self, event_id: str) -> CalendarEvent | DeletedEvent | None:
        request = self._events.get(calendarId=CALENDAR_ID, eventId=event_id)
        try:
            return resources.parse_event(self._executor.execute_request(request))
        except NotFoundError:
            return None

    def find_event_by_uid(
        self, uid: str, original_start: date | datetime | None
    ) -> CalendarEvent | DeletedEvent | None:
        items = self._list_items(
            self._events.list, iCalUID=uid, showHiddenInvitations=True, showDeleted=True
        )
        item = _find_occurrence(items, original_start)
        series = _find_occurrence(items, None)
        if item is None and original_start is not None and series and "recurrence" in series:
            item = _find_occurrence(self._list_instances(series, original_start), original_start)
        return None if item is None else resources.parse_event(item)

    def insert_event(self, event_id: str, content: EventContent) -> None:
        body = resources.format_event(content) | {"id": event_id}
        with suppress(ConflictError):
            self._executor.execute_request(self._events.insert(calendarId=CALENDAR_ID, body=body))

    def restore_event(self, event_id: str, content: EventContent) -> None:
        body = resources.format_patch(None, content) | {"status": "confirmed"}
        self._executor.execute_request(self._build_patch(event_id, body))

    def update_event(self, event: CalendarEvent, content: EventContent) -> None:
        body = resources.format_patch(event.content, content)
        if not body:
            return
        request = self._build_patch(event.id, body)
        request.headers["If-Match"] = event.etag
        try:
            self._executor.execute_request(request)
        except ConflictError:
            raise TransientError("The event changed after it was read") from None
        except PermissionDeniedError:
            self._reimport_event(event.id, body)

    def import_invite(self, invite: InviteCopy) -> CalendarEvent:
        request = self._events.import_(calendarId=CALENDAR_ID, body=resources.format_invite(invite))
        return resources.parse_active_event(self._executor.execute_request(request))

    def set_response(self, event_id: str, own_attendee: Attendee, *, sends_updates: bool) -> None:
        # Without `attendeesOmitted`, a patch replaces the whole attendee list.
        body = {"attendeesOmitted": True, "attendees": [resources.format_attendee(own_attendee)]}
        request = self._build_patch(event_id, body, "all" if sends_updates else "none")
        self._executor.execute_request(request)

    def _reimport_event(self, event_id: str, patch: JsonObject) -> None:
        """Change an imported invite, whose shared fields only its organiser may patch."""
        request = self._events.get(calendarId=CALENDAR_ID, eventId=event_id)
        body = resources.apply_patch(self._executor.execute_request(request), patch)
        self._executor.execute_request(self._events.import_(calendarId=CALENDAR_ID, body=body))

    def _build_patch(
        self, event_id: str, body: JsonObject, send_updates: str = "none"
    ) -> ApiRequest:
        return self._events.patch(
            calendarId=CALENDAR_ID, eventId=event_id, body=body, sendUpdates=send_updates
        )

    def _list_instances(
        self, series: JsonObject, original_start: date | datetime
    ) -> list[JsonObject]:
        if not isinstance(original_start, datetime):
            original_start = datetime.combine(original_start, time(), UTC)
        return self._list_items(
            self._events.instances,
            eventId=series["id"],
            timeMin=(original_start - OCCURRENCE_SEARCH_MARGIN).isoformat(),
            timeMax=(original_start + OCCURRENCE_SEARCH_MARGIN).isoformat(),
            showDeleted=True,
        )

    def _list_items(
        self, build_request: Callable[..., ApiRequest], **parameters: object
    ) -> list[JsonObject]:
        items: list[JsonObject] = []
        page_token = None
        for _ in range(MAX_PAGE_COUNT):
            request = build_request(
                calendarId=CALENDAR_ID, maxResults=PAGE_SIZE, pageToken=page_token, **parameters
            )
            page = self._executor.execute_request(request)
            items += page.get("items", [])
            page_token = page.get("nextPageToken")
            if page_token is None:
                break
        return items


def _find_occurrence(
    items: list[JsonObject], original_start: date | datetime | None
) -> JsonObject | None:
    """Return the item with that original start; None selects the series or single event."""
    for item in items:
        item_start = item.get("originalStartTime")
        if (item_start and resources.parse_event_time(item_start)) == original_start:
            return item
    return None

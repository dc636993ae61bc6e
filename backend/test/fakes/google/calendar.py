"""One account's primary calendar, as a test arranges and inspects it."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from topcard.google.endpoints import JsonObject

INSTANCE_SUFFIX_FORMAT = "%Y%m%dT%H%M%SZ"


def format_time(value: date | datetime) -> JsonObject:
    if isinstance(value, datetime):
        return {"dateTime": value.isoformat()}
    return {"date": value.isoformat()}


def parse_time(resource: JsonObject) -> datetime:
    """The calendar's own zone, in which all-day events start, is UTC."""
    if "date" in resource:
        return datetime.fromisoformat(resource["date"]).replace(tzinfo=UTC)
    moment = datetime.fromisoformat(resource["dateTime"])
    return moment.astimezone(ZoneInfo(resource["timeZone"])) if "timeZone" in resource else moment


@dataclass
class Calendar:
    events_by_id: dict[str, JsonObject] = field(default_factory=dict)
    """Event resources, including deleted ones and modified occurrences."""
    notified_event_ids: list[str] = field(default_factory=list)
    """One entry for each change that asked Google to notify the other participants."""
    page_size: int = 250

    def list_events(self) -> list[JsonObject]:
        """Return the events that are not deleted, by start time, with series unexpanded."""
        events = [event for event in self.events_by_id.values() if event["status"] != "cancelled"]
        return sorted(events, key=lambda event: parse_time(event["start"]))

    def add_event(
        self, summary: str, start: date | datetime, end: date | datetime, **fields: object
    ) -> JsonObject:
        """`fields` are further Event properties, such as `eventType` or `attendees`."""
        times = {"start": format_time(start), "end": format_time(end)}
        return self.store_event({"summary": summary, **times, **fields})

    def edit_event(self, event_id: str, **fields: object) -> JsonObject:
        return self.store_event(self.events_by_id[event_id] | fields)

    def delete_event(self, event_id: str) -> None:
        self.edit_event(event_id, status="cancelled")

    def store_event(self, resource: JsonObject) -> JsonObject:
        event_id = resource.get("id") or uuid.uuid4().hex
        defaults = {
            "kind": "calendar#event",
            "iCalUID": f"{event_id}@google.com",
            "status": "confirmed",
            "eventType": "default",
            "sequence": 0,
        }
        # Google omits empty properties.
        fields = {name: value for name, value in resource.items() if value not in (None, "", [])}
        event = defaults | fields | {"id": event_id, "etag": f'"{uuid.uuid4().int % 10**16}"'}
        self.events_by_id[event_id] = event
        return event

    def find_event(self, event_id: str) -> JsonObject | None:
        """Return a stored event, or an unmodified occurrence of a stored series."""
        series_id, _, suffix = event_id.partition("_")
        if event_id in self.events_by_id or series_id not in self.events_by_id:
            return self.events_by_id.get(event_id)
        start = datetime.strptime(suffix, INSTANCE_SUFFIX_FORMAT).replace(tzinfo=UTC)
        return _build_occurrence(self.events_by_id[series_id], start)

    def expand_event(self, event: JsonObject, until: datetime) -> Iterator[JsonObject]:
        """Yield a single event, or the unmodified occurrences of a series up to `until`."""
        if "recurrence" not in event:
            yield event
            return
        rules = "\n".join(event["recurrence"])
        start = parse_time(event["start"])
        is_all_day = "date" in event["start"]
        first_start = start.replace(tzinfo=None) if is_all_day else start
        for moment in rrulestr(rules, dtstart=first_start, ignoretz=is_all_day):
            occurrence = _build_occurrence(event, moment.replace(tzinfo=start.tzinfo))
            if parse_time(occurrence["start"]) >= until:
                return
            if occurrence["id"] not in self.events_by_id:
                yield occurrence


def _build_occurrence(series: JsonObject, start: datetime) -> JsonObject:
    end = start + (parse_time(series["end"]) - parse_time(series["start"]))
    is_all_day = "date" in series["start"]
    start_time, end_time = (format_time(t.date() if is_all_day else t) for t in (start, end))
    return {name: value for name, value in series.items() if name != "recurrence"} | {
        "id": f"{series['id']}_{start.astimezone(UTC):{INSTANCE_SUFFIX_FORMAT}}",
        "recurringEventId": series["id"],
        "originalStartTime": start_time,
        "start": start_time,
        "end": end_time,
    }

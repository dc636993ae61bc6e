"""Reads invites and published events from iCalendar parts."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from icalendar import Calendar, Component, vCalAddress, vDDDLists, vRecur
from icalendar.parser import Contentlines

from topcard.analysis.plans.categories import find_category
from topcard.analysis.plans.time_zones import (
    convert_to_iana_zone,
    find_named_zone,
    parse_offset_name,
    parse_zone_definition,
)
from topcard.analysis.plans.types import (
    MAX_FIELD_LENGTH,
    MAX_PLANS_PER_MESSAGE,
    SUPPORTED_YEARS,
    CalendarEntry,
    ExtractedPlan,
    PlanCategory,
    normalize_field,
)
from topcard.mime.types import Address

MAX_CALENDAR_LENGTH = 256_000
"""In characters, for all parts of a message together."""
MAX_CALENDAR_PART_COUNT = 10
MAX_EXCLUDED_DATE_COUNT = 200
MAX_SEQUENCE = 2**31 - 1

_INVITE_METHODS = {"REQUEST", "CANCEL"}
_EVENT_METHODS = {*_INVITE_METHODS, "PUBLISH", "ADD", ""}
# icalendar and dateutil report invalid input with all of these.
_PARSE_ERRORS = (
    ValueError,
    TypeError,
    LookupError,
    AttributeError,
    OverflowError,
    RecursionError,
    OSError,
)


@dataclass(frozen=True, slots=True)
class CalendarContent:
    plans: tuple[ExtractedPlan, ...] = ()
    is_malformed: bool = False


@dataclass(slots=True)
class _ZoneResolver:
    user_zone: ZoneInfo
    definitions: dict[str, list[str]]
    _zones: dict[str, tzinfo] = field(default_factory=dict)

    def resolve_time(self, value: object, zone_id: str | None) -> datetime:
        if not isinstance(value, date) or value.year not in SUPPORTED_YEARS:
            raise ValueError("value must be a date or a datetime within SUPPORTED_YEARS")
        if not isinstance(value, datetime):
            return datetime.combine(value, time(), self.user_zone)
        if zone_id is not None:
            value = value.replace(tzinfo=self._find_zone(zone_id))
        elif value.tzinfo is None:
            value = value.replace(tzinfo=self.user_zone)
        return convert_to_iana_zone(value, self.user_zone)

    def read_time(self, event: Component, name: str) -> datetime | None:
        value = event.get(name)
        return None if value is None else self.resolve_time(value.dt, value.params.get("TZID"))

    def _find_zone(self, zone_id: str) -> tzinfo:
        if zone_id not in self._zones:
            self._zones[zone_id] = (
                find_named_zone(zone_id)
                or parse_zone_definition(self.definitions.get(zone_id, []))
                or parse_offset_name(zone_id)
                or self.user_zone
            )
        return self._zones[zone_id]


def read_calendar_parts(parts: Sequence[str], user_zone: ZoneInfo) -> CalendarContent:
    """Return the events of all `parts`. Invalid input sets `is_malformed` and never raises."""
    plans: list[ExtractedPlan] = []
    has_error = False
    # Google attaches the same calendar twice: inline and as invite.ics.
    unique_parts = list(dict.fromkeys(parts[:MAX_CALENDAR_PART_COUNT]))
    if sum(map(len, unique_parts)) > MAX_CALENDAR_LENGTH:
        return CalendarContent(is_malformed=True)
    for part in unique_parts:
        try:
            plans.extend(_read_calendar(part, user_zone))
        except _PARSE_ERRORS:
            has_error = True
    plans_by_key: dict[object, ExtractedPlan] = {}
    for plan in plans:
        # The first copy is the inline part, which carries the scheduling method.
        plans_by_key.setdefault(_get_event_key(plan), plan)
    unique_plans = tuple(plans_by_key.values())
    return CalendarContent(
        unique_plans[:MAX_PLANS_PER_MESSAGE], is_malformed=has_error and not plans
    )


def _get_event_key(plan: ExtractedPlan) -> object:
    entry = plan.calendar_entry
    return (entry.uid, entry.recurrence_id) if entry and entry.uid else plan


def _read_calendar(text: str, user_zone: ZoneInfo) -> list[ExtractedPlan]:
    event_lines, definitions = _separate_zone_definitions(text)
    calendar = Calendar.from_ical("\r\n".join(event_lines).encode())
    method = str(calendar.get("METHOD", "")).upper()
    if method not in _EVENT_METHODS:
        return []
    resolver = _ZoneResolver(user_zone, definitions)
    events = calendar.walk("VEVENT")[:MAX_PLANS_PER_MESSAGE]
    return [_read_event(event, method, resolver) for event in events]


def _separate_zone_definitions(text: str) -> tuple[list[str], dict[str, list[str]]]:
    """Split off the VTIMEZONE components, keyed by TZID.

    icalendar caches parsed definitions by TZID for the whole process, so one sender's
    "Customized Time Zone" would otherwise shift every later sender's invites.
    """
    other_lines: list[str] = []
    definitions: dict[str, list[str]] = {}
    current_lines = other_lines
    # icalendar leaves this method unannotated.
    lines = Contentlines.from_ical(text.lstrip("\ufeff").strip())  # type: ignore[no-untyped-call]
    for line in lines:
        if line.upper() == "BEGIN:VTIMEZONE":
            current_lines = []
        current_lines.append(line)
        if current_lines is not other_lines and line.startswith("TZID"):
            definitions[line.parts()[2].replace("\\,", ",")] = current_lines
        if line.upper() == "END:VTIMEZONE":
            current_lines = other_lines
    return other_lines, definitions


def _read_event(event: Component, method: str, resolver: _ZoneResolver) -> ExtractedPlan:
    start = resolver.read_time(event, "DTSTART") or resolver.read_time(event, "RECURRENCE-ID")
    if start is None:
        raise ValueError("VEVENT has no DTSTART")
    is_all_day = type(_get_time_value(event, "DTSTART")) is date
    end = resolver.read_time(event, "DTEND")
    duration = _get_time_value(event, "DURATION")
    if end is None and isinstance(duration, timedelta):
        end = resolver.resolve_time(start + duration, None)
    if end is None or end <= start:
        end = start + timedelta(days=1) if is_all_day else None
    title = normalize_field(str(event.get("SUMMARY", "")))
    status = str(event.get("STATUS", "")).upper()
    entry = _read_entry(event, method, resolver, is_all_day=is_all_day)
    default_category = PlanCategory.MEETING if entry.is_invite else PlanCategory.OTHER
    return ExtractedPlan(
        category=find_category(title) or default_category,
        title=title,
        start=start,
        end=end,
        location=normalize_field(str(event.get("LOCATION", "")).replace("\n", ", ")) or None,
        is_all_day=is_all_day,
        is_cancelled=method == "CANCEL" or status == "CANCELLED",
        is_certain=status != "TENTATIVE",
        is_structured=True,
        calendar_entry=entry,
    )


def _read_entry(
    event: Component, method: str, resolver: _ZoneResolver, *, is_all_day: bool
) -> CalendarEntry:
    uid = normalize_field(str(event.get("UID", "")))
    organizer = next(iter(_read_addresses(event, "ORGANIZER")), None)
    sequence = event.get("SEQUENCE")
    return CalendarEntry(
        uid=uid,
        sequence=max(0, min(sequence, MAX_SEQUENCE)) if isinstance(sequence, int) else 0,
        recurrence=_read_recurrence(event, resolver, is_all_day=is_all_day),
        recurrence_id=resolver.read_time(event, "RECURRENCE-ID"),
        organizer=organizer,
        attendee_addresses=tuple(entry.address for entry in _read_addresses(event, "ATTENDEE")),
        is_invite=method in _INVITE_METHODS and bool(uid) and organizer is not None,
    )


def _get_time_value(event: Component, name: str) -> object:
    value = event.get(name)
    return None if value is None else value.dt


def _list_values(event: Component, name: str) -> list[object]:
    values = event.get(name, [])
    return values if isinstance(values, list) else [values]


def _read_addresses(event: Component, name: str) -> list[Address]:
    return [
        Address(normalize_field(value.email.lower()), _read_name(value))
        for value in _list_values(event, name)
        if isinstance(value, vCalAddress) and "@" in value
    ]


def _read_name(address: vCalAddress) -> str:
    """Outlook leaves "Doe, Jane" unquoted, which parses as a list."""
    name = address.params.get("CN", "")
    return normalize_field(", ".join(name) if isinstance(name, list) else name)


def _read_recurrence(
    event: Component, resolver: _ZoneResolver, *, is_all_day: bool
) -> tuple[str, ...]:
    """Return the RRULE line, and EXDATE lines that do not depend on the sender's TZIDs."""
    rule = next((rule for rule in _list_values(event, "RRULE") if isinstance(rule, vRecur)), None)
    if rule is None:
        return ()
    excluded_values = [
        (excluded.dt, values.params.get("TZID"))
        for values in _list_values(event, "EXDATE")
        if isinstance(values, vDDDLists)
        for excluded in values.dts
    ]
    lines = [event.content_line("RRULE", rule)[:MAX_FIELD_LENGTH]]
    for value, zone_id in excluded_values[-MAX_EXCLUDED_DATE_COUNT:]:
        moment = resolver.resolve_time(value, zone_id)
        lines.append(
            f"EXDATE;VALUE=DATE:{moment:%Y%m%d}"
            if is_all_day
            else f"EXDATE:{moment.astimezone(UTC):%Y%m%dT%H%M%SZ}"
        )
    return tuple(lines)

"""What the server needs from Google Calendar. Every method may raise a `GoogleError`."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol


class InviteResponse(StrEnum):
    NEEDS_ACTION = "needs_action"
    ACCEPTED = "accepted"
    TENTATIVE = "tentative"
    DECLINED = "declined"


@dataclass(frozen=True, slots=True)
class EventContent:
    title: str
    start: date | datetime
    """A `date` for an all-day event. A `datetime` that is written must have a `ZoneInfo`."""
    end: date | datetime
    """Exclusive."""
    location: str = ""
    description: str = ""
    recurrence: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Attendee:
    address: str
    response: InviteResponse


@dataclass(frozen=True, slots=True)
class CalendarEvent:
    id: str
    etag: str
    uid: str
    content: EventContent
    own_attendee: Attendee | None = None
    """The calendar owner's entry in the attendee list."""
    organizer_address: str | None = None
    is_from_gmail: bool = False
    """True for an event that Google itself created from an email."""
    is_busy: bool = True


@dataclass(frozen=True, slots=True)
class DeletedEvent:
    """An event that the user deleted or that its organiser cancelled."""

    id: str


@dataclass(frozen=True, slots=True)
class InviteCopy:
    """An invite to be imported as a private copy."""

    uid: str
    sequence: int
    original_start: date | datetime | None
    """Set when the invite is for one occurrence of a series."""
    organizer_address: str
    organizer_name: str
    own_attendee: Attendee
    content: EventContent


class CalendarClient(Protocol):
    """One account's primary calendar. Safe to share between threads."""

    def list_events(self, start: datetime, end: datetime) -> list[CalendarEvent]:
        """Return the events and occurrences that overlap the range, by start time."""

    def find_event(self, event_id: str) -> CalendarEvent | DeletedEvent | None: ...

    def find_event_by_uid(
        self, uid: str, original_start: date | datetime | None
    ) -> CalendarEvent | DeletedEvent | None:
        """Return the event or series, or its occurrence at `original_start` when that is set."""

    def insert_event(self, event_id: str, content: EventContent) -> None:
        """Create the event; an `event_id` that already exists is not an error."""

    def restore_event(self, event_id: str, content: EventContent) -> None:
        """Undelete the event and replace its content."""

    def update_event(self, event: CalendarEvent, content: EventContent) -> None:
        """Write the fields that differ from `event.content`.

        Raise `TransientError` when the event has been edited since `event` was read.
        """

    def import_invite(self, invite: InviteCopy) -> CalendarEvent:
        """Add or replace the private copy. The organiser is not notified."""

    def set_response(self, event_id: str, own_attendee: Attendee, *, sends_updates: bool) -> None:
        """Change only the owner's response; with `sends_updates`, Google tells the organiser."""

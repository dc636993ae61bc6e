"""Plans as they are found in one email."""

from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum

from topcard.mime.types import Address

MAX_PLANS_PER_MESSAGE = 20
MAX_FIELD_LENGTH = 300
SUPPORTED_YEARS = range(1970, 2200)


class PlanKind(StrEnum):
    MEETING = "meeting"
    RESERVATION = "reservation"
    FLIGHT = "flight"
    OTHER = "other"


class PlanCategory(StrEnum):
    """A refinement of `PlanKind` that selects the icon and the default duration."""

    MEETING = "meeting"
    MEAL = "meal"
    APPOINTMENT = "appointment"
    FLIGHT = "flight"
    HOTEL = "hotel"
    RESTAURANT = "restaurant"
    TRAIN = "train"
    BUS = "bus"
    CAR = "car"
    TICKET = "ticket"
    OTHER = "other"

    @property
    def kind(self) -> PlanKind:
        return _KIND_BY_CATEGORY.get(self, PlanKind.RESERVATION)


JOURNEY_CATEGORIES = (PlanCategory.FLIGHT, PlanCategory.TRAIN, PlanCategory.BUS)

_KIND_BY_CATEGORY = {
    PlanCategory.MEETING: PlanKind.MEETING,
    PlanCategory.MEAL: PlanKind.MEETING,
    PlanCategory.APPOINTMENT: PlanKind.MEETING,
    PlanCategory.FLIGHT: PlanKind.FLIGHT,
    PlanCategory.OTHER: PlanKind.OTHER,
}


@dataclass(frozen=True, slots=True)
class CalendarEntry:
    """The iCalendar properties of a plan that came from a calendar part."""

    uid: str
    sequence: int = 0
    recurrence: tuple[str, ...] = ()
    """RRULE and EXDATE lines."""
    recurrence_id: datetime | None = None
    """The original start of the single occurrence that this entry replaces."""
    organizer: Address | None = None
    attendee_addresses: tuple[str, ...] = ()
    is_invite: bool = False
    """True for `METHOD:REQUEST` and `METHOD:CANCEL`, which address the recipient."""


@dataclass(frozen=True, slots=True)
class ExtractedPlan:
    category: PlanCategory
    title: str
    start: datetime
    """In the `ZoneInfo` of the place where the plan starts; `end` may have another zone."""
    end: datetime | None = None
    location: str | None = None
    is_all_day: bool = False
    """When True, `start` and the exclusive `end` are midnights."""
    reference: str | None = None
    """The booking reference."""
    leg: str = ""
    """Distinguishes the plans that share a reference or a thread, such as `BOS-LIS`."""
    flight_number: str | None = None
    start_city: str | None = None
    end_city: str | None = None
    party_size: int | None = None
    is_cancelled: bool = False
    is_certain: bool = False
    """True for a confirmed plan with an explicit date and time; false for a proposal."""
    is_structured: bool = False
    """True when read from a calendar part or from markup, rather than from prose."""
    calendar_entry: CalendarEntry | None = None

    @property
    def kind(self) -> PlanKind:
        return self.category.kind

    @property
    def is_invite(self) -> bool:
        return self.calendar_entry is not None and self.calendar_entry.is_invite


@dataclass(frozen=True, slots=True)
class PlanAmendment:
    """A cancellation or a new time that refers to an earlier plan without restating it."""

    reference: str | None
    flight_number: str | None = None
    is_cancelled: bool = False
    new_date: date | None = None
    new_time: time | None = None
    """Local to the amended plan's own zone."""
    is_certain: bool = True
    """False when the new time is only proposed."""


def normalize_field(text: str) -> str:
    """Collapse whitespace, remove unprintable characters and apply `MAX_FIELD_LENGTH`."""
    collapsed = " ".join(text[: MAX_FIELD_LENGTH * 4].split())
    return "".join(filter(str.isprintable, collapsed))[:MAX_FIELD_LENGTH]

"""Turns schema.org reservations into plans."""

import re
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil import parser as date_parser

from topcard.analysis.plans.airports import find_airport, find_city_zone
from topcard.analysis.plans.structured_data import Item, read_items
from topcard.analysis.plans.time_zones import convert_to_iana_zone
from topcard.analysis.plans.titles import (
    format_flight_title,
    format_journey_title,
    format_stay_title,
    format_table_title,
    join_present,
)
from topcard.analysis.plans.types import SUPPORTED_YEARS, ExtractedPlan, PlanCategory

MAX_RESERVATION_COUNT = 100

_FULL_DATE = re.compile(r"\d{4}.{1,12}\d|\d.{1,12}\d{4}|\d{8}")
_CLOCK_TIME = re.compile(r"\d:\d\d|T\d")
_UNSPACED_FLIGHT_NUMBER = re.compile(r"^([A-Z]\w|\d[A-Z])(\d{1,4})$")
_UNCONFIRMED_STATUSES = ("Pending", "Hold")


@dataclass(frozen=True, slots=True)
class _Details:
    """The properties whose names differ between reservation types."""

    category: PlanCategory
    title: str
    start_text: str
    end_text: str
    location: str
    leg: str = ""
    flight_number: str = ""
    start_zone: ZoneInfo | None = None
    end_zone: ZoneInfo | None = None
    start_city: str = ""
    end_city: str = ""


def read_reservations(html: str, user_zone: ZoneInfo) -> list[ExtractedPlan]:
    """Return one plan for each reservation item that states its start."""
    if "Reservation" not in html or "schema.org" not in html:
        return []
    reservations = [item for item in read_items(html) if item.type_name in _READERS]
    plans = (_build_plan(item, user_zone) for item in reservations[:MAX_RESERVATION_COUNT])
    return [plan for plan in plans if plan is not None]


def _build_plan(reservation: Item, user_zone: ZoneInfo) -> ExtractedPlan | None:
    details = _READERS[reservation.type_name](reservation, reservation.get_item("reservationFor"))
    # A stay is away from home, whereas a table in "Cambridge" is probably in the nearest one.
    is_stay = details.category is PlanCategory.HOTEL
    default_zone = (is_stay and find_city_zone(details.start_city, user_zone)) or user_zone
    start = _parse_time(details.start_text, details.start_zone, default_zone)
    if start is None:
        return None
    end = _parse_time(details.end_text, details.end_zone or details.start_zone, default_zone)
    status = reservation.get_text("reservationStatus")
    party_size = reservation.get_text("partySize")
    is_table = details.category is PlanCategory.RESTAURANT
    plan = ExtractedPlan(
        category=details.category,
        title=format_table_title(details.title, start) if is_table else details.title,
        start=start,
        end=end if end is not None and end > start else None,
        location=details.location or None,
        reference=reservation.get_text("reservationNumber", "reservationId") or None,
        leg=details.leg,
        flight_number=details.flight_number or None,
        start_city=details.start_city or None,
        end_city=details.end_city or details.start_city or None,
        party_size=int(party_size) if re.fullmatch(r"[0-9]{1,3}", party_size) else None,
        is_cancelled="Cancel" in status,
        is_certain=not status.endswith(_UNCONFIRMED_STATUSES),
        is_structured=True,
    )
    if _CLOCK_TIME.search(details.start_text):
        return plan
    last_day = (plan.end or start).replace(hour=0, minute=0, second=0, tzinfo=start.tzinfo)
    return replace(plan, end=last_day + timedelta(days=1), is_all_day=True, is_certain=False)


def _parse_time(text: str, place_zone: ZoneInfo | None, default_zone: ZoneInfo) -> datetime | None:
    if not _FULL_DATE.search(text):
        return None
    try:
        moment = date_parser.parse(text)
        if moment.year not in SUPPORTED_YEARS:
            return None
        if moment.tzinfo is None:
            return moment.replace(tzinfo=place_zone or default_zone)
        # The round trip replaces the `tzinfo` classes of dateutil with a `datetime.timezone`.
        stated_moment = datetime.fromisoformat(moment.isoformat())
    except (ValueError, OverflowError):
        return None
    if place_zone is not None:
        return stated_moment.astimezone(place_zone)
    return convert_to_iana_zone(stated_moment, default_zone)


def _format_address(location: Item) -> str:
    address = location.get_item("address")
    street = address.get_text("streetAddress", "name")
    return join_present(", ", street, _get_city(location))


def _format_location(location: Item) -> str:
    return join_present(", ", location.get_text("name"), _format_address(location))


def _get_city(location: Item) -> str:
    return location.get_item("address").get_text("addressLocality")


def _read_flight(_reservation: Item, flight: Item) -> _Details:
    origin, destination = flight.get_item("departureAirport"), flight.get_item("arrivalAirport")
    origin_code = origin.get_text("iataCode", "name")
    destination_code = destination.get_text("iataCode", "name")
    origin_airport, destination_airport = find_airport(origin_code), find_airport(destination_code)
    origin_city = origin_airport.city if origin_airport else origin.get_text("name", "iataCode")
    destination_city = (
        destination_airport.city
        if destination_airport
        else destination.get_text("name", "iataCode")
    )
    number = flight.get_text("flightNumber")
    if number.isdigit():
        airline = flight.get_item("airline", "provider").get_text("iataCode", "name")
        number = join_present(" ", airline, number)
    number = _UNSPACED_FLIGHT_NUMBER.sub(r"\1 \2", number)
    airport_name = origin.get_text("name") or (origin_airport.name if origin_airport else "")
    terminal = flight.get_text("departureTerminal").removeprefix("Terminal ")
    return _Details(
        category=PlanCategory.FLIGHT,
        title=format_flight_title(number, origin_city, destination_city),
        start_text=flight.get_text("departureTime", "departureDay"),
        end_text=flight.get_text("arrivalTime"),
        location=join_present(", ", airport_name, terminal and f"Terminal {terminal}"),
        leg=f"{origin_code}-{destination_code}",
        flight_number=number,
        start_zone=origin_airport.time_zone if origin_airport else None,
        end_zone=destination_airport.time_zone if destination_airport else None,
        start_city=origin_city,
        end_city=destination_city,
    )


def _read_journey(reservation: Item, trip: Item) -> _Details:
    is_train = reservation.type_name == "TrainReservation"
    category = PlanCategory.TRAIN if is_train else PlanCategory.BUS
    origin = trip.get_item("departureStation", "departureBusStop")
    destination = trip.get_item("arrivalStation", "arrivalBusStop")
    origin_name, destination_name = origin.get_text("name"), destination.get_text("name")
    return _Details(
        category=category,
        title=format_journey_title(category, origin_name, destination_name),
        start_text=trip.get_text("departureTime"),
        end_text=trip.get_text("arrivalTime"),
        location=_format_location(origin),
        leg=f"{origin_name}-{destination_name}",
        start_city=_get_city(origin),
        end_city=_get_city(destination),
    )


def _read_stay(reservation: Item, hotel: Item) -> _Details:
    return _Details(
        category=PlanCategory.HOTEL,
        title=format_stay_title(hotel.get_text("name")),
        start_text=reservation.get_text("checkinTime", "checkinDate"),
        end_text=reservation.get_text("checkoutTime", "checkoutDate"),
        location=_format_address(hotel) or hotel.get_text("name"),
        start_city=_get_city(hotel),
    )


def _read_table(reservation: Item, restaurant: Item) -> _Details:
    return _Details(
        category=PlanCategory.RESTAURANT,
        title=restaurant.get_text("name"),
        start_text=reservation.get_text("startTime"),
        end_text=reservation.get_text("endTime"),
        location=_format_address(restaurant) or restaurant.get_text("name"),
        start_city=_get_city(restaurant),
    )


def _read_ticket(_reservation: Item, event: Item) -> _Details:
    venue = event.get_item("location")
    return _Details(
        category=PlanCategory.TICKET,
        title=event.get_text("name"),
        start_text=event.get_text("startDate"),
        end_text=event.get_text("endDate"),
        location=_format_location(venue),
        start_city=_get_city(venue),
    )


def _read_car(reservation: Item, service: Item) -> _Details:
    is_taxi = reservation.type_name == "TaxiReservation"
    label = "Taxi" if is_taxi else join_present(": ", "Rental car", service.get_text("name"))
    provider = reservation.get_text("provider") or service.get_text("provider", "rentalCompany")
    pickup = reservation.get_item("pickupLocation")
    return _Details(
        category=PlanCategory.CAR,
        title=join_present(" from ", label, provider),
        start_text=reservation.get_text("pickupTime"),
        end_text=reservation.get_text("dropoffTime"),
        location=_format_location(pickup),
        start_city=_get_city(pickup),
        end_city=_get_city(reservation.get_item("dropoffLocation")),
    )


_READERS = {
    "FlightReservation": _read_flight,
    "TrainReservation": _read_journey,
    "BusReservation": _read_journey,
    "LodgingReservation": _read_stay,
    "FoodEstablishmentReservation": _read_table,
    "EventReservation": _read_ticket,
    "RentalCarReservation": _read_car,
    "TaxiReservation": _read_car,
}

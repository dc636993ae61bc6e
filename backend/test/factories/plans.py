"""Builds the calendar parts and the markup of invites and bookings for tests."""

import json
from collections.abc import Mapping, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from test.factories.mail import DEFAULT_DATE, build_attachment, build_email
from topcard.analysis.types import AnalysisInput
from topcard.mime.parser import parse_message
from topcard.mime.types import Attachment

NEW_YORK = ZoneInfo("America/New_York")


def build_calendar(
    *,
    method: str = "REQUEST",
    time_zone_lines: Sequence[str] = (),
    lines: Sequence[str] = ("DTSTART:20270113T190000Z", "DTEND:20270113T194500Z"),
    uid: str = "review@example.com",
    sequence: int = 0,
    attendee: str = "alex@example.com",
) -> str:
    return "\r\n".join(
        [
            "BEGIN:VCALENDAR",
            "VERSION:2.0",
            f"METHOD:{method}",
            *time_zone_lines,
            "BEGIN:VEVENT",
            f"UID:{uid}",
            f"SEQUENCE:{sequence}",
            "SUMMARY:Design review",
            "LOCATION:Room 4B",
            "ORGANIZER;CN=Maya Chen:mailto:maya@example.com",
            f"ATTENDEE;PARTSTAT=NEEDS-ACTION:mailto:{attendee}",
            *lines,
            "END:VEVENT",
            "END:VCALENDAR",
            "",
        ]
    )


def build_calendar_attachment(calendar: str) -> Attachment:
    return build_attachment("invite.ics", "text/calendar", calendar.encode())


def build_flight_reservation(
    *,
    number: str = "482",
    origin: str = "BOS",
    destination: str = "LIS",
    departure: str = "2027-01-22T18:05:00-05:00",
    arrival: str = "2027-01-23T05:40:00+00:00",
    status: str = "Confirmed",
) -> dict[str, object]:
    return {
        "@context": "http://schema.org",
        "@type": "FlightReservation",
        "reservationNumber": "K7Q2LM",
        "reservationStatus": f"http://schema.org/Reservation{status}",
        "reservationFor": {
            "@type": "Flight",
            "flightNumber": number,
            "airline": {"@type": "Airline", "iataCode": "NW"},
            "departureAirport": {"name": f"{origin} Airport", "iataCode": origin},
            "departureTime": departure,
            "arrivalAirport": {"iataCode": destination},
            "arrivalTime": arrival,
        },
    }


def build_markup(*items: Mapping[str, object]) -> str:
    return f'<script type="application/ld+json">{json.dumps(items)}</script><p>Thank you.</p>'


def build_analysis_input(
    *,
    received_at: datetime = DEFAULT_DATE,
    time_zone: ZoneInfo = NEW_YORK,
    labels: frozenset[str] = frozenset(),
    **email_fields: object,
) -> AnalysisInput:
    message = parse_message(build_email(**email_fields))
    return AnalysisInput(message, received_at, time_zone, labels=labels)

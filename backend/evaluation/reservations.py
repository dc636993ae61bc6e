"""Counts the booking emails whose reservations are all found with the right times."""

import json
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from dateutil import parser as date_parser

from evaluation.figures import Figure
from topcard.analysis.plans import ExtractedPlan, extract_plans
from topcard.analysis.types import AnalysisInput
from topcard.mime.parser import parse_message

MARKUP_FORMATS = {"json_ld", "microdata", "eml"}
TEXT_FORMATS = {"text", "html"}
USER_ZONE = ZoneInfo("Pacific/Auckland")
BOOKING_LEAD_TIME = timedelta(days=14)
DEFAULT_RECEIVED_AT = datetime(2000, 1, 1, tzinfo=UTC)

# One object of the data set's JSON.
Row = dict[str, Any]


def measure_figures(data_directory: Path) -> list[Figure]:
    path = data_directory / "reservations" / "cases.jsonl"
    if not path.is_file():
        return []
    rows = [json.loads(line) for line in path.read_text().splitlines()]
    markup_rows = [row for row in rows if row["format"] in MARKUP_FORMATS]
    flight_rows = [
        row
        for row in rows
        if row["format"] in TEXT_FORMATS
        and all(expected["type"] == "FlightReservation" for expected in row["expected"])
    ]
    markup_count = sum(_matches_markup(row) for row in markup_rows)
    return [
        Figure(
            name="Structured reservations read correctly",
            value=markup_count,
            unit=f"of {len(markup_rows)}",
            target=len(markup_rows),
            meets_target=markup_count == len(markup_rows),
        ),
        Figure(
            name="Flight bookings without markup: every departure found",
            value=sum(_matches_departures(row) for row in flight_rows),
            unit=f"of {len(flight_rows)}",
        ),
    ]


def _extract_row_plans(row: Row) -> tuple[ExtractedPlan, ...]:
    message = EmailMessage()
    message.set_content(row["content"], subtype="plain" if row["format"] == "text" else "html")
    content = row["content"].encode() if row["format"] == "eml" else bytes(message)
    starts = [date_parser.parse(item["start"]) for item in row["expected"] if item["start"]]
    received_at = min(
        (start.replace(tzinfo=UTC) - BOOKING_LEAD_TIME for start in starts),
        default=DEFAULT_RECEIVED_AT,
    )
    return extract_plans(AnalysisInput(parse_message(content), received_at, USER_ZONE))


def _matches_markup(row: Row) -> bool:
    plans = _extract_row_plans(row)
    return len(plans) == len(row["expected"]) and all(
        any(_matches_reservation(plan, expected) for plan in plans) for expected in row["expected"]
    )


def _matches_reservation(plan: ExtractedPlan, expected: Row) -> bool:
    has_valid_end = expected["end"] and (
        date_parser.parse(expected["end"]) > date_parser.parse(expected["start"])
    )
    is_flight = expected["type"] == "FlightReservation"
    return (
        plan.reference == expected["reservation_number"]
        and (expected["name"] is None or expected["name"] in plan.title)
        and (not is_flight or plan.leg == f"{expected['origin']}-{expected['destination']}")
        and _matches_time(plan.start, expected["start"])
        and (not has_valid_end or _matches_time(plan.end, expected["end"]))
    )


def _matches_time(actual: datetime | None, expected_text: str) -> bool:
    """Compare instants, or local times when `expected_text` has no offset."""
    expected = date_parser.parse(expected_text)
    return actual is not None and actual == expected.replace(
        tzinfo=expected.tzinfo or actual.tzinfo
    )


def _matches_departures(row: Row) -> bool:
    """Compare local times, because the expected offsets come from outside the input."""
    actual = {f"{plan.start:%Y-%m-%dT%H:%M}" for plan in _extract_row_plans(row)}
    return actual == {(expected["start"] or "")[:16] for expected in row["expected"]}

"""Event titles, shared so that markup and plain text give one booking the same title."""

from datetime import datetime

from topcard.analysis.plans.types import PlanCategory


def join_present(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)


def format_flight_title(number: str, origin: str, destination: str) -> str:
    label = f"Flight {number}" if number.isdigit() else number or "Flight"
    return join_present(" ", label, _format_route(origin, destination))


def format_journey_title(category: PlanCategory, origin: str, destination: str) -> str:
    return join_present(" ", category.capitalize(), _format_route(origin, destination))


def format_stay_title(hotel_name: str) -> str:
    return f"Stay at {hotel_name}" if hotel_name else "Hotel stay"


def format_table_title(restaurant_name: str, start: datetime) -> str:
    return join_present(" at ", _name_meal(start), restaurant_name)


def _name_meal(start: datetime) -> str:
    if start.hour < 11:
        return "Table"
    return "Lunch" if start.hour < 16 else "Dinner"


def _format_route(origin: str, destination: str) -> str:
    if origin and destination:
        return f"{origin} → {destination}"
    return f"to {destination}" if destination else origin and f"from {origin}"

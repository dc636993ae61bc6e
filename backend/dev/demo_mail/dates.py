"""The dates that the demo mail mentions, relative to the current time."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import FR, MO, SA, TH, TU, WE, relativedelta

HOME_TIME_ZONE = ZoneInfo("America/New_York")
LISBON_TIME_ZONE = ZoneInfo("Europe/Lisbon")


def compute_story_dates(now: datetime) -> dict[str, datetime]:
    """Return each named date at noon; plans fall on fixed weekdays, as their prose says."""
    today = datetime.combine(now.astimezone(HOME_TIME_ZONE).date(), time(12), HOME_TIME_ZONE)
    tomorrow = today + timedelta(days=1)
    next_monday = tomorrow + relativedelta(weekday=MO)
    departure = next_monday + relativedelta(weekday=FR)
    arrival = (departure + timedelta(days=1)).replace(tzinfo=LISBON_TIME_ZONE)
    return {
        "now": now.astimezone(HOME_TIME_ZONE),
        "tomorrow": tomorrow,
        "design_review": tomorrow + relativedelta(weekday=WE),
        "roadmap_meeting": tomorrow + relativedelta(weekday=FR),
        "dinner": tomorrow + relativedelta(weekday=SA),
        "dentist": next_monday + relativedelta(weekday=TU),
        "vendor_meeting": next_monday + relativedelta(weekday=TH),
        "departure": departure,
        "arrival": arrival,
        "return_lisbon": arrival + timedelta(days=5),
        "return_boston": departure + timedelta(days=6),
        "lease_deadline": today + timedelta(days=9),
        "bill_deadline": today + timedelta(days=16),
    }

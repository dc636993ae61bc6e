from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from topcard.search.parsing import parse_query

ZONE = ZoneInfo("Europe/London")
WEDNESDAY = datetime(2027, 4, 14, 9, tzinfo=UTC)


@pytest.mark.parametrize(
    ("phrase", "first_day", "last_day"),
    [
        ("today", "2027-04-14", "2027-04-14"),
        ("from yesterday", "2027-04-13", "2027-04-13"),
        ("this week", "2027-04-12", "2027-04-18"),
        ("last week", "2027-04-05", "2027-04-11"),
        ("Last Month", "2027-03-01", "2027-03-31"),
        ("last year", "2026-01-01", "2026-12-31"),
        ("in the last 3 days", "2027-04-11", "2027-04-14"),
        ("past week", "2027-04-07", "2027-04-14"),
        ("last wednesday", "2027-04-07", "2027-04-07"),
        ("in April", "2027-04-01", "2027-04-30"),
        ("last April", "2026-04-01", "2026-04-30"),
        ("in december", "2026-12-01", "2026-12-31"),
        ("from Feb 2024", "2024-02-01", "2024-02-29"),
        ("in 2025", "2025-01-01", "2025-12-31"),
    ],
)
def test_time_phrase_becomes_a_period(phrase, first_day, last_day):
    query = parse_query(f"receipt {phrase}", WEDNESDAY, ZONE)

    assert [clause.text for clause in query.clauses] == ["receipt"]
    assert f"{query.period.start:%F %R}" == f"{first_day} 00:00"
    assert f"{query.period.end - timedelta(minutes=1):%F %R}" == f"{last_day} 23:59"


@pytest.mark.parametrize("text", ['"last month"', "last year's report", "When is dinner today?"])
def test_phrase_that_does_not_date_the_email_sets_no_period(text):
    assert parse_query(text, WEDNESDAY, ZONE).period is None

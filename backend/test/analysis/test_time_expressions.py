from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from topcard.analysis.time_expressions import find_time_expressions

MONDAY = datetime(2027, 1, 11, 8, 30, tzinfo=UTC)


def find_single_expression(text):
    [expression] = find_time_expressions(text, MONDAY, ZoneInfo("Europe/London"))
    return expression


@pytest.mark.parametrize(
    "text",
    [
        "Fri, 15 Jan 2027 at 7:30pm",
        "Friday, January 15th, 7.30 PM",
        "19:30 on 15/01/2027",
        "2027-01-15T19:30",
        "15JAN27 19:30",
        "Friday evening at 7:30",
        "this Friday at 7:30 in the evening",
    ],
)
def test_combines_adjacent_day_and_time(text):
    expression = find_single_expression(text)

    assert (expression.day, expression.clock_time) == (date(2027, 1, 15), time(19, 30))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3-4pm", (time(15), time(16))),
        ("11–1pm", (time(11), time(13))),
        ("from 9:30 to 10:15", (time(9, 30), time(10, 15))),
    ],
)
def test_reads_time_range(text, expected):
    expression = find_single_expression(text)

    assert (expression.clock_time, expression.end_time) == expected


@pytest.mark.parametrize(("zone", "hour_count"), [("PT", -8), ("(CET)", 1), ("UTC+5:30", 5.5)])
def test_reads_stated_zone(zone, hour_count):
    expression = find_single_expression(f"tomorrow at 2pm {zone}")

    assert expression.zone.utcoffset(MONDAY) == timedelta(hours=hour_count)


def test_offsets_select_expression_in_original_text():
    text = "Let’s meet on Friday at\u00a03pm, upstairs."

    expression = find_single_expression(text)

    assert text[expression.start : expression.end] == "Friday at\u00a03pm"


def test_recent_date_without_year_is_in_the_past():
    assert find_single_expression("on 28 December").day == date(2026, 12, 28)


def test_part_of_day_is_approximate():
    assert find_single_expression("tomorrow afternoon").is_time_approximate


def test_street_number_is_not_a_time():
    assert find_single_expression("tomorrow at 12 Baker Street").clock_time is None

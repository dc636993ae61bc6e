from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.plans import (
    NEW_YORK,
    build_analysis_input,
    build_calendar,
    build_calendar_attachment,
)
from topcard.analysis.plans import extract_plans
from topcard.analysis.plans.calendar_parts import MAX_CALENDAR_LENGTH, read_calendar_parts
from topcard.analysis.plans.recurrence import find_next_start


def read_plan(**calendar_fields):
    [plan] = read_calendar_parts([build_calendar(**calendar_fields)], NEW_YORK).plans
    return plan


def define_custom_zone(standard_offset, daylight_offset, rule="FREQ=YEARLY"):
    return [
        "BEGIN:VTIMEZONE",
        "TZID:Customized Time Zone",
        "BEGIN:STANDARD",
        "DTSTART:16010101T030000",
        f"TZOFFSETFROM:{daylight_offset}",
        f"TZOFFSETTO:{standard_offset}",
        f"RRULE:{rule};BYDAY=-1SU;BYMONTH=10",
        "END:STANDARD",
        "BEGIN:DAYLIGHT",
        "DTSTART:16010101T020000",
        f"TZOFFSETFROM:{standard_offset}",
        f"TZOFFSETTO:{daylight_offset}",
        f"RRULE:{rule};BYDAY=-1SU;BYMONTH=3",
        "END:DAYLIGHT",
        "END:VTIMEZONE",
    ]


CUSTOM_START = ["DTSTART;TZID=Customized Time Zone:20270113T160000"]


def test_invite_has_its_title_location_and_organizer():
    plan = read_plan()

    assert (plan.title, plan.location, plan.is_invite) == ("Design review", "Room 4B", True)
    assert plan.calendar_entry.organizer.address == "maya@example.com"


@pytest.mark.filterwarnings("ignore::icalendar.error.GloballyUniqueTZIDGuessed")
@pytest.mark.parametrize(
    "zone_id",
    ["Europe/Sofia", "FLE Standard Time", "/mozilla.org/20050126_1/Europe/Sofia", "UTC+3"],
)
def test_zone_spellings_give_the_same_instant(zone_id):
    plan = read_plan(lines=[f"DTSTART;TZID={zone_id}:20270603T160000"])

    assert plan.start.astimezone(ZoneInfo("Europe/London")).hour == 14


def test_custom_zone_becomes_an_iana_zone_with_the_same_daylight_saving():
    plan = read_plan(time_zone_lines=define_custom_zone("+0100", "+0200"), lines=CUSTOM_START)

    assert isinstance(plan.start.tzinfo, ZoneInfo)
    assert plan.start.replace(month=7).isoformat() == "2027-07-13T16:00:00+02:00"


def test_custom_zone_of_one_invite_does_not_affect_the_next():
    read_plan(time_zone_lines=define_custom_zone("+0100", "+0200"), lines=CUSTOM_START)

    plan = read_plan(time_zone_lines=define_custom_zone("+0200", "+0300"), lines=CUSTOM_START)

    assert plan.start == datetime(2027, 1, 13, 14, tzinfo=UTC)


def test_zone_definition_with_a_secondly_rule_is_not_expanded():
    zone_lines = define_custom_zone("+0100", "+0200", rule="FREQ=SECONDLY")

    assert read_plan(time_zone_lines=zone_lines, lines=CUSTOM_START).start.tzinfo == NEW_YORK


def test_floating_time_is_in_the_zone_of_the_user():
    plan = read_plan(lines=["DTSTART:20270113T090000", "DURATION:PT30M"])

    assert plan.end == datetime(2027, 1, 13, 9, 30, tzinfo=NEW_YORK)


def test_all_day_event_without_an_end_lasts_one_day():
    plan = read_plan(lines=["DTSTART;VALUE=DATE:20270120"])

    assert (plan.is_all_day, plan.start.day, plan.end.day) == (True, 20, 21)


def test_excluded_dates_are_converted_to_utc():
    plan = read_plan(
        lines=[
            "DTSTART;TZID=Europe/Paris:20270113T100000",
            "RRULE:FREQ=WEEKLY",
            "EXDATE;TZID=Europe/Paris:20270120T100000",
        ]
    )

    assert plan.calendar_entry.recurrence == ("RRULE:FREQ=WEEKLY", "EXDATE:20270120T090000Z")


def test_cancel_method_marks_the_plan_as_cancelled():
    assert read_plan(method="CANCEL").is_cancelled


def test_reply_of_an_attendee_is_not_a_plan():
    analysis_input = build_analysis_input(
        subject="Accepted: meeting on Wednesday at 2pm",
        attachments=[build_calendar_attachment(build_calendar(method="REPLY"))],
    )

    assert extract_plans(analysis_input) == ()


def test_calendar_attached_twice_gives_one_plan():
    parts = [build_calendar(), build_calendar().replace("\r\n", "\n")]

    assert len(read_calendar_parts(parts, NEW_YORK).plans) == 1


@pytest.mark.parametrize(
    "text",
    [
        "not a calendar",
        build_calendar()[:150],
        build_calendar(lines=[]),
        build_calendar(lines=["DTSTART:tomorrow"]),
        build_calendar(lines=["DTSTART:99991231T235959Z"]),
        build_calendar(lines=["DTSTART:20270113T190000Z", "X-PAD:" + "x" * MAX_CALENDAR_LENGTH]),
    ],
    ids=["text", "truncated", "no start", "invalid start", "year 9999", "too long"],
)
def test_malformed_calendar_is_reported(text):
    assert read_calendar_parts([text], NEW_YORK).is_malformed


@settings(derandomize=True, deadline=None, max_examples=150)
@given(start=st.integers(0, 700), length=st.integers(0, 30), insertion=st.text(max_size=12))
def test_damaged_calendar_never_raises(start, length, insertion):
    text = build_calendar(
        time_zone_lines=define_custom_zone("+0100", "+0200"),
        lines=[*CUSTOM_START, "RRULE:FREQ=WEEKLY"],
    )

    content = read_calendar_parts([text[:start] + insertion + text[start + length :]], NEW_YORK)

    assert all(isinstance(plan.start.tzinfo, ZoneInfo) for plan in content.plans)


@pytest.mark.parametrize(
    ("recurrence", "expected_day"),
    [
        (["RRULE:FREQ=WEEKLY"], 20),
        (["RRULE:FREQ=WEEKLY;BYDAY=WE,FR"], 15),
        (["RRULE:FREQ=WEEKLY", "EXDATE:20270120T140000Z"], 27),
        (["RRULE:FREQ=WEEKLY;UNTIL=20270119"], None),
        (["RRULE:FREQ=DAILY;COUNT=1"], None),
        (["RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"], None),
    ],
)
def test_next_start_follows_the_rule(recurrence, expected_day):
    start = datetime(2027, 1, 13, 9, tzinfo=NEW_YORK)

    next_start = find_next_start(start, recurrence, after=start)

    assert (next_start and next_start.day) == expected_day

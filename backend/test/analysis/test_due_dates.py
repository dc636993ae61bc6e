from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from topcard.analysis.due_dates import find_due_date

LONDON = ZoneInfo("Europe/London")
MONDAY = datetime(2027, 1, 11, 8, 30, tzinfo=UTC)


def find_local_time(text, *, subject="", received_at=MONDAY, time_zone=LONDON):
    due_date = find_due_date(subject, text, received_at, time_zone)
    return due_date and due_date.due_at.astimezone(time_zone).strftime("%Y-%m-%d %H:%M")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Could you send it by Thursday?", "2027-01-14 09:00"),
        ("PLEASE REPLY BY THURS", "2027-01-14 09:00"),
        ("Send it by\nThursday please", "2027-01-14 09:00"),
        ("Send it by Monday.", "2027-01-18 09:00"),
        ("The invoice is due 20 Jan.", "2027-01-20 09:00"),
        ("Due date: January 20th, 2027", "2027-01-20 09:00"),
        ("Deadline: 2027-02-03", "2027-02-03 09:00"),
        ("Bitte bis 03.02.2027 antworten", "2027-02-03 09:00"),
        ("Rent is due on the first.", "2027-02-01 09:00"),
        ("The deadline has moved from 15 January to 22 January.", "2027-01-22 09:00"),
        ("The deadline was extended to January 29.", "2027-01-29 09:00"),
        ("Get it to me a week on Friday.", "2027-01-22 09:00"),
        ("Could you finish by mid-February?", "2027-02-15 09:00"),
        ("Please do this over the next two weeks.", "2027-01-25 09:00"),
        ("I'm off on Tuesday. The report needs to be in on Thursday.", "2027-01-14 09:00"),
        ("Hello,\n\nYou are receiving this because support ends on 28 Feb.", "2027-02-28 09:00"),
        ("Merci de répondre avant le 15 janvier.", "2027-01-15 09:00"),
        ("BITTE BIS FREITAG ANTWORTEN", "2027-01-15 09:00"),
        ("Прошу подписать до 15 января.", "2027-01-15 09:00"),
        ("1月15日までにお送りください。", "2027-01-15 09:00"),
        ("Rent is due on the 1st.", "2027-02-01 09:00"),
        ("I need it EOD.", "2027-01-11 17:00"),
        ("I need it by EOD Wednesday.", "2027-01-13 17:00"),
        ("Please sign by Friday COB.", "2027-01-15 17:00"),
        ("Let me know by the end of the week.", "2027-01-15 09:00"),
        ("Expenses must be in by the end of the month.", "2027-01-31 09:00"),
        ("We need a plan by end of quarter.", "2027-03-31 09:00"),
        ("Please pay within 5 days.", "2027-01-16 09:00"),
        ("Please pay within five business days.", "2027-01-18 09:00"),
        ("Please confirm within 48 hours.", "2027-01-13 08:30"),
        ("Send it by 5pm.", "2027-01-11 17:00"),
        ("Send it by 3:30 p.m. on Friday.", "2027-01-15 15:30"),
        ("Submit before noon tomorrow.", "2027-01-12 12:00"),
        ("Entries close Friday at midnight.", "2027-01-15 23:59"),
        ("Reply no later than Friday, 22 January at 10am ET.", "2027-01-22 15:00"),
        ("It has to be signed by next Tuesday.", "2027-01-19 09:00"),
        ("Please return the signed form on Friday.", "2027-01-15 09:00"),
        ("Shall we meet on 2 March?", "2027-03-02 09:00"),
    ],
)
def test_resolves_date_and_time(text, expected):
    assert find_local_time(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "The offsite is on Tuesday. Please send your slides by Thursday.",
        "We met on Wednesday, and I need the notes by Thursday.",
        "The sale ends tomorrow. Can you approve the budget by Thursday?",
        "I am away next week, so let's talk on Thursday.",
    ],
)
def test_prefers_deadline_to_other_dates(text):
    assert find_local_time(text) == "2027-01-14 09:00"


@pytest.mark.parametrize(
    "text",
    [
        "Thanks, that looks good.",
        "You may want to sit in the sun. I sat there for a second.",
        "Option 2 may work better.",
        "We march 5 miles a day.",
        "It was great to see you on Friday.",
        "As discussed last Thursday, the plan stands.",
        "The payment was due on 5 January.",
        "Your order was placed on 3 March 2026.",
        "Add 1/2 cup of milk. Version 2.5 is out. Support is open 24/7.",
        "We meet every Tuesday and are open Monday to Friday.",
        "Our office is on the 3rd floor.",
        "Here is today's digest: https://example.com/2027/02/01/news",
        "Sounds good.\n\nOn Friday, Ana wrote:\n> Send it by Thursday",
        "Here is the file.\n-- \nAna\nOut of office from 20 January",
        "Welcome aboard.\n\n© 2027 Acme. Offer ends 31 March.",
    ],
)
def test_finds_no_date(text):
    assert find_local_time(text) is None


def test_returns_phrase_with_deadline_wording():
    due_date = find_due_date("", "Could you send it by\nThursday at 3pm? Thanks", MONDAY, LONDON)

    assert due_date.phrase == "by Thursday at 3pm"


def test_uses_subject_when_body_has_no_date():
    assert find_local_time("See attached.", subject="Report due Friday") == "2027-01-15 09:00"


def test_body_overrides_subject():
    local_time = find_local_time("It is now due Thursday.", subject="Re: Report due Friday")

    assert local_time == "2027-01-14 09:00"


def test_resolves_against_day_received_in_user_zone():
    sunday_in_los_angeles = datetime(2027, 1, 11, 3, tzinfo=UTC)

    local_time = find_local_time(
        "Send it tomorrow.",
        received_at=sunday_in_los_angeles,
        time_zone=ZoneInfo("America/Los_Angeles"),
    )

    assert local_time == "2027-01-11 09:00"


@pytest.mark.parametrize(
    ("zone_name", "expected"),
    [("Europe/London", "2027-03-05 09:00"), ("America/New_York", "2027-05-03 09:00")],
)
def test_numeric_date_order_follows_user_zone(zone_name, expected):
    assert find_local_time("Due 5/3/27", time_zone=ZoneInfo(zone_name)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "How are you today?",
        "I'm out of the office until 18 January.",
        "Your statement for 1 Dec is ready.",
        "Running late <eom>",
        "Danke für Freitag.",
    ],
)
def test_incidental_date_is_not_proposed(text):
    assert find_local_time(text) is None


@pytest.mark.parametrize(
    ("text", "expected"), [("Send it by Friday.", True), ("The fair is on Friday.", False)]
)
def test_only_time_limit_is_deadline(text, expected):
    assert find_due_date("", text, MONDAY, LONDON).is_deadline is expected


FRAGMENTS = [
    *("by ", "in ", "the ", "of ", "at ", "next ", "last ", "after ", "end of ", "UTC+", "pm"),
    *("31", "0", "2", "999 ", "2099", "9999", "th ", "twenty ", "ninth "),
    *("feb ", "may ", "fri ", "month ", "years ", "business days ", "easter "),
    *(" mai", " MÄRZ", "bis ", "freıtag", "月", "日"),
    *"/-:. ſ\n",
]


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=12))
def test_never_proposes_day_before_receipt(fragments):
    due_date = find_due_date("", "".join(fragments), MONDAY, LONDON)

    assert due_date is None or due_date.due_at.date() >= MONDAY.date()

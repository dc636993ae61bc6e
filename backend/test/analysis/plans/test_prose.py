"""Every email is received on Monday 11 January 2027 by a user in New York."""

from datetime import date, time

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.plans import build_analysis_input
from topcard.analysis.plans import extract_plans
from topcard.analysis.plans.prose.amendments import find_amendment
from topcard.analysis.plans.types import PlanAmendment


def extract_from_text(text, subject="Hello", **fields):
    return extract_plans(build_analysis_input(text=text, subject=subject, **fields))


def format_time(moment):
    return moment and f"{moment:%d %H:%M %Z}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Let's have dinner on Friday at 7 pm at Osteria Verde.",
            ("Dinner at Osteria Verde", "15 19:00 EST", "Osteria Verde"),
        ),
        ("Dinner Saturday at 7?", ("Dinner with Maya Chen", "16 19:00 EST", None)),
        (
            "Lunch tomorrow? I booked Café Luna for 12:30.",
            ("Lunch with Maya Chen", "12 12:30 EST", None),
        ),
        (
            "Can we meet on Thursday at 10am in Room 4B?",
            ("Meeting with Maya Chen", "14 10:00 EST", "Room 4B"),
        ),
        (
            "Your interview with Dana Cole is on January 20 at 2 pm PT.",
            ("Interview with Dana Cole", "20 14:00 PST", None),
        ),
        (
            "The meeting has moved from Tuesday at 3pm to Wednesday at 4pm.",
            ("Meeting with Maya Chen", "13 16:00 EST", None),
        ),
        (
            "I was hoping that we could all get together for a long and relaxed dinner on\n"
            "Friday at 7 pm at The Blue Door, if you are around.",
            ("Dinner at The Blue Door", "15 19:00 EST", "The Blue Door"),
        ),
        (
            "Your table for 4 at Osteria Verde is confirmed.\nDate: 16 January 2027\n"
            "Time: 19:30\nAddress: 12 Harbor Street",
            ("Dinner at Osteria Verde", "16 19:30 EST", "12 Harbor Street"),
        ),
        (
            "Your train from Boston to Albany leaves on 18 January at 08:15 and arrives at 12:40.",
            ("Train Boston → Albany", "18 08:15 EST", "Boston"),
        ),
        (
            "Here are your tickets for Winter Jazz on Jan 30 at 8 PM at Pier Hall.",
            ("Winter Jazz", "30 20:00 EST", "Pier Hall"),
        ),
        (
            "Your cleaning is confirmed for Tuesday, January 19 at 11:30 AM at Beacon Dental.",
            ("Appointment at Beacon Dental", "19 11:30 EST", "Beacon Dental"),
        ),
    ],
)
def test_sentence_gives_title_start_and_location(text, expected):
    subject = "Your appointment" if "cleaning" in text else "Hello"

    [plan] = extract_from_text(text, subject)

    assert (plan.title, format_time(plan.start), plan.location) == expected


def test_labelled_announcement_takes_the_subject_as_its_title():
    text = "When: Thursday 14 January, 3-4pm\nWhere: Main hall"

    [plan] = extract_from_text(text, "Quarterly results")

    assert (plan.title, plan.location, plan.end.hour) == ("Quarterly results", "Main hall", 16)


@pytest.mark.parametrize(
    "text",
    [
        "Tennis on Sunday at 10am at Riverside Courts?",
        "Let's play on Sunday at 10am.",
        "The match will take place on 17 January at 10:00.",
    ],
)
def test_other_occasion_takes_the_subject_as_its_title(text):
    [plan] = extract_from_text(text, "Tennis")

    assert (plan.title, format_time(plan.start)) == ("Tennis", "17 10:00 EST")


def test_date_on_its_own_line_belongs_to_the_confirmed_booking():
    [plan] = extract_from_text("You're all set!\nParty of 4\nFri, Jan 29 at 7:45 PM")

    assert (plan.party_size, format_time(plan.start)) == (4, "29 19:45 EST")


def test_train_ends_at_its_arrival():
    [plan] = extract_from_text("Your train leaves on 18 January at 08:15 and arrives at 12:40.")

    assert format_time(plan.end) == "18 12:40 EST"


def test_meeting_that_the_subject_names_keeps_that_name():
    [plan] = extract_from_text("Bring the slides.", "Budget meeting moved to Friday at 3pm")

    assert plan.title == "Budget meeting"


def test_outlook_zone_label_follows_daylight_saving():
    [plan] = extract_from_text("When: 14 July 2027 2:00 PM (UTC-06:00) Central Time (US & Canada)")

    assert format_time(plan.start) == "14 14:00 CDT"


def test_plan_in_both_subject_and_body_is_found_once():
    plans = extract_from_text("Dinner on Friday at 7pm at Rossi, then.", "Dinner Friday 7pm")

    assert [plan.title for plan in plans] == ["Dinner at Rossi"]


@pytest.mark.parametrize(
    "text",
    [
        "Our dinner set sale ends Friday at 11:59 pm.",
        "Get 20% off coffee this Friday at 9 am.",
        "Please send the meeting notes by Thursday at 5 pm.",
        "Dinner on Friday at 7 pm was wonderful.",
        "The meeting on 4 January at 10:00 covered the budget.",
        "I can't make lunch on Tuesday at noon.",
        "Could we meet on Tuesday at 3pm or Wednesday at 4pm?",
        "Let's have dinner some time next week.",
        "I'm in a meeting today at 3pm, so I may be slow to reply.",
        "Online check-in for your flight opens on 21 January at 18:05.",
        "The server restarts on Friday at 2 am.",
        "Your coffee will be delivered on Thursday at 10 am.",
    ],
)
def test_text_without_an_upcoming_arrangement_has_no_plan(text):
    assert extract_from_text(text) == ()


def test_event_advertised_in_a_newsletter_is_not_a_plan():
    text = "Join our webinar on January 20 at 2 pm."

    assert extract_from_text(text, headers={"List-Id": "<news.example.com>"}) == ()


@pytest.mark.parametrize(
    ("text", "is_certain"),
    [
        ("Your appointment is on 19 January at 11:30.", True),
        ("Your appointment is on Tuesday at 11:30.", False),
        ("Would an appointment on 19 January at 11:30 suit you?", False),
    ],
)
def test_only_a_confirmed_explicit_date_is_certain(text, is_certain):
    [plan] = extract_from_text(text)

    assert plan.is_certain == is_certain


@pytest.mark.parametrize(
    "text",
    [
        "Flight NW 482 from Boston (BOS) to Lisbon (LIS) departs on 22 January at 18:05 and "
        "arrives at 05:40.",
        "Flight NW482 leaves Boston on January 22 at 6:05 PM and lands in Lisbon at 5:40 AM.",
        "Flight: NW 482\nDate: 22 Jan 2027\nBoarding: 17:20\nDeparture: 18:05 Boston (BOS)\n"
        "Arrival: 05:40 Lisbon (LIS)",
        "NW482 Boston (BOS) to Lisbon (LIS)\nDeparts: 22 Jan, 18:05\nArrives: 23 Jan, 05:40",
        "Date Flight From To Departs Arrives\n22 Jan 2027 NW 482 BOS LIS 18:05 05:40",
        "Friday 22 January 2027\nBOS 18:05\nLIS 05:40 +1\nFlight NW 482, Economy",
        "Flight NW 482 Boston → Lisbon\nFri 22 Jan 2027, 18:05 – 05:40",
    ],
)
def test_flight_layouts_give_the_same_plan(text):
    [plan] = extract_from_text(f"Booking reference: K7Q2LM\n\n{text}")

    assert (plan.title, plan.reference) == ("NW 482 Boston → Lisbon", "K7Q2LM")
    assert (format_time(plan.start), format_time(plan.end)) == ("22 18:05 EST", "23 05:40 WET")


def test_flight_table_in_html_gives_one_plan_for_each_leg():
    html = """<p>Your flights are booked. Confirmation code: QWERTY</p><table>
      <tr><td>NW 482</td><td>Jan 22</td><td>BOS 6:05 PM</td><td>LIS 5:40 AM</td></tr>
      <tr><td>NW 483</td><td>Jan 28</td><td>LIS 11:20 AM</td><td>BOS 2:10 PM</td></tr></table>"""

    plans = extract_plans(build_analysis_input(html=html))

    assert [format_time(plan.start) for plan in plans] == ["22 18:05 EST", "28 11:20 WET"]


def test_stay_in_sentences_has_its_check_in_time():
    text = "Your room is confirmed. Check-in is on 23 January from 15:00.\nCheck-out 26 January"

    [plan] = extract_from_text(text)

    assert (format_time(plan.start), plan.end.day) == ("23 15:00 EST", 26)


def test_stay_is_in_the_zone_of_its_city():
    text = (
        "Your stay at Casa Azul is confirmed.\nCheck-in: 23 January 2027 from 15:00\n"
        "Check-out: 26 January 2027 until 11:00\nAddress: Rua Nova 8, Lisbon"
    )

    [plan] = extract_from_text(text)

    assert plan.title == "Stay at Casa Azul"
    assert (format_time(plan.start), format_time(plan.end)) == ("23 15:00 WET", "26 11:00 WET")


@pytest.mark.parametrize(
    "text",
    [
        "Your room is booked.\nCheck-in Jan 23\nCheck-out Jan 26",
        "Your room is booked.\nCheck-in Check-out\n23 Jan 2027 | 26 Jan 2027",
        "We confirm your stay at Casa Azul from 23 January to 26 January.",
    ],
)
def test_stay_without_times_is_all_day(text):
    [plan] = extract_from_text(text)

    assert (plan.is_all_day, plan.start.day, plan.end.day) == (True, 23, 27)


@pytest.mark.parametrize(
    ("sentence", "is_cancelled"),
    [
        ("It has been cancelled.", True),
        ("Sorry, we have to cancel.", True),
        ("It can be cancelled until the day before.", False),
        ("If it is cancelled, we will refund you.", False),
        ("Free cancellation until Friday.", False),
    ],
)
def test_only_a_stated_cancellation_marks_the_plan(sentence, is_cancelled):
    [plan] = extract_from_text(f"Your appointment is on 19 January at 11:30. {sentence}")

    assert plan.is_cancelled == is_cancelled


@pytest.mark.parametrize(
    ("subject", "text", "expected"),
    [
        (
            "Update",
            "Booking K7Q2LM has been cancelled.",
            PlanAmendment("K7Q2LM", is_cancelled=True),
        ),
        (
            "Update",
            "Booking K7Q2LM: flight NW 483 now departs at 13:45.",
            PlanAmendment("K7Q2LM", "NW 483", new_time=time(13, 45)),
        ),
        ("Re: Dinner", "Let's make it 8:30 instead.", PlanAmendment(None, new_time=time(20, 30))),
        (
            "Re: Dinner",
            "Can we move it to Saturday at 6pm?",
            PlanAmendment(None, new_date=date(2027, 1, 16), new_time=time(18), is_certain=False),
        ),
        ("Re: Dinner", "Great, see you there.", None),
        ("Subscription", "Your subscription has been cancelled.", None),
    ],
)
def test_follow_up_gives_its_amendment(subject, text, expected):
    assert find_amendment(build_analysis_input(subject=subject, text=text)) == expected


WORDS = st.sampled_from(
    [
        *("flight", "NW 482", "(BOS)", "LIS", "to Lisbon", "from Paris", "dinner", "at Rossi"),
        *("check-in", "check-out", "room", "confirmed", "cancelled", "moved", "booking AB12CD"),
        *("Friday", "22 Jan", "31 December 2099", "7pm", "23:30-00:15", "at 7", "9:00 UTC+14"),
        *("or", "When:", ".", "?", "\n"),
    ]
)


@settings(derandomize=True, deadline=None, max_examples=200)
@given(words=st.lists(WORDS, max_size=25))
def test_any_word_order_gives_valid_plans(words):
    analysis_input = build_analysis_input(text=" ".join(words), subject="Re: Trip")

    find_amendment(analysis_input)

    assert all(plan.end is None or plan.end > plan.start for plan in extract_plans(analysis_input))

from dataclasses import replace
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from test.factories.answering import build_answer_input, build_source
from topcard.analysis.answering.builtin import answer_question
from topcard.analysis.answering.questions import is_question
from topcard.analysis.answering.types import MAX_ANSWER_LENGTH
from topcard.analysis.plans import ExtractedPlan, PlanCategory

OSLO, ROME = ZoneInfo("Europe/Oslo"), ZoneInfo("Europe/Rome")
OUTBOUND = ExtractedPlan(
    PlanCategory.FLIGHT,
    "SK 11 Oslo → Rome",
    start=datetime(2027, 2, 5, 8, 15, tzinfo=OSLO),
    end=datetime(2027, 2, 5, 11, 20, tzinfo=ROME),
    reference="QX71PD",
    flight_number="SK 11",
    start_city="Oslo",
    end_city="Rome",
)
INBOUND = replace(
    OUTBOUND,
    title="SK 12 Rome → Oslo",
    start=datetime(2027, 2, 9, 17, 0, tzinfo=ROME),
    end=None,
    flight_number="SK 12",
    start_city="Rome",
    end_city="Oslo",
)


def find_answer(question, *sources):
    return answer_question(build_answer_input(question, *sources))


@pytest.mark.parametrize(
    "text", ["when is my flight", "What's the code", "rent?", "did Maya reply", "会议是什么时候"]
)
def test_recognises_a_question(text):
    assert is_question(text)


@pytest.mark.parametrize("text", ["will smith", "what", "flight to Rome", "do not reply"])
def test_recognises_keywords(text):
    assert not is_question(text)


@pytest.mark.parametrize(
    ("question", "text", "expected"),
    [
        ("How much is the deposit?", "Rent is €900 and the deposit is €1.800.", "€1.800"),
        ("How much was the kayak?", "Kayak: $400\nShipping: $20\nPaddle: $35", "$400"),
        ("How much was my order?", "Your order:\nPen: $4\nInk: $9\nTotal: $13", "$13"),
        ("How much did we raise?", "We raised $2.5 million.", "$2.5 million"),
        ("How many guests are coming?", "On 3 March we expect 45 guests at 7 pm.", "45"),
        ("How long is the warranty?", "The warranty lasts two years.", "two years"),
        ("What is the discount?", "Members get a discount of 15%.", "15%"),
        ("Who is our new accountant?", "Our new accountant is Ines Duarte.", "Ines Duarte"),
        ("Who sent the contract?", "Here is the contract.", "Maya Chen"),
        ("Who is bringing the cake?", "I will bring the cake.", "Maya Chen"),
        ("Where is the party?", "The party is at 12 Elm Street on Friday.", "12 Elm Street"),
        ("What's my policy number?", "Since 2019 your policy number is HX-20931.", "HX-20931"),
        ("What is the router password?", "The router password is bluefinch.", "bluefinch"),
        ("What's the vet's phone number?", "Call the vet on (617) 555-0101.", "(617) 555-0101"),
        ("What is the support email address?", "For support: help@a.example.", "help@a.example"),
        ("When is recycling?", "Recycling is collected on Fridays.", "Fridays"),
        ("When does the museum reopen?", "The museum reopens in early May.", "early May"),
        ("When is the audit?", "As I said yesterday, the audit is on 3 March.", "3 March"),
        ("When is the demo?", "The demo was moved from Tuesday to Thursday.", "Thursday"),
        (
            "The man who called has what phone number?",
            "The man called: 617 555 0101.",
            "617 555 0101",
        ),
        ("房租是多少钱？", "下个月的房租是3500元。", "3500元"),
    ],
)
def test_picks_out_the_value(question, text, expected):
    assert find_answer(question, build_source(text)).headline == expected


@pytest.mark.parametrize(
    ("question", "text"),
    [
        ("When is my flight to Tokyo?", "Your flight to Rome is on 5 February."),
        ("when is my flight to tokyo", "Your flight to Rome is on 5 February."),
        ("How much is the water bill?", "Your gas bill is $80."),
        ("How much is the rent?", "The rent is due on 1 February."),
        ("When is the party?", "The party will be great."),
        ("Why is the office closed?", "The office is closed, and the shop too."),
        ("Who manages payroll?", "Does Ines Duarte manage payroll?"),
        ("Who else repaired the Volvo?", "I sold the Volvo. It was repaired twice."),
        ("How many tickets are left?", "For tickets, call (800) 555-0101."),
        ("How much is my phone bill?", "Your gas bill is $80."),
        ("How many people is the table for?", "We hold the table for 15 minutes."),
        ("Who is my doctor?", "Dear Sam,\nThe doctor is in."),
        ("What is it?", "It is what it is, as Sam says."),
        ("How much is the piano lesson?", f"Piano for $900. {'More news here. ' * 30}A lesson."),
    ],
)
def test_gives_no_answer_without_evidence(question, text):
    assert find_answer(question, build_source(text)) is None


def test_relative_day_counts_from_the_email():
    source = build_source("The inspection is tomorrow at 3pm.", age_days=5)

    answer = find_answer("When is the inspection?", source)

    assert answer.time.at.isoformat() == "2027-01-07T15:00:00+00:00"


def test_newer_of_two_statements_wins():
    older = build_source("The rent is $900.", age_days=400)

    assert find_answer(
        "How much is the rent?", older, build_source("The rent is $950.")
    ).source_indexes == (1,)


def test_reason_is_answered_with_its_sentence():
    source = build_source("Hello all. The office is closed because a pipe burst.")

    answer = find_answer("Why is the office closed?", source)

    assert (answer.headline, answer.text) == (None, "The office is closed because a pipe burst.")


def test_long_sentence_is_cut_around_the_value():
    source = build_source(f"Although {'it took a while and ' * 25}the fee is $75, we agreed.")

    answer = find_answer("How much is the fee?", source)

    assert "$75" in answer.text
    assert len(answer.text) <= MAX_ANSWER_LENGTH


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("When is my next flight?", "Friday 5 February 2027, 08:15"),
        ("When do I land in Rome?", "Friday 5 February 2027, 11:20"),
        ("When do I fly to Oslo?", "Tuesday 9 February 2027, 17:00"),
        ("When is my flight home?", "Tuesday 9 February 2027, 17:00"),
        ("What is my flight number?", "SK 11"),
        ("What is the booking reference for Rome?", "QX71PD"),
    ],
)
def test_answers_from_a_plan(question, expected):
    assert find_answer(question, build_source(plans=[OUTBOUND, INBOUND])).headline == expected


def test_cancelled_plan_is_not_given_as_a_time():
    source = build_source(plans=[replace(OUTBOUND, is_cancelled=True)])

    assert find_answer("When is my flight?", source).headline == "Cancelled"


@given(
    st.sampled_from(["When is", "How much is", "Who is", "Where is", "What is", "How many"]),
    st.text(st.sampled_from("Aa1$:.,-@% \n東") | st.characters(codec="utf-8"), max_size=200),
)
def test_any_text_is_answered_within_the_limit_or_not_at_all(opening, text):
    answer = find_answer(f"{opening} the lease?", build_source(f"The lease {text}"))

    assert answer is None or 0 < len(answer.text) <= MAX_ANSWER_LENGTH

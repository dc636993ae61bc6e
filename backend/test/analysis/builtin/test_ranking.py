from dataclasses import replace

import pytest

from test.factories.analysis import CORRESPONDENT, LIST_HEADERS, build_input
from test.factories.plans import (
    build_calendar,
    build_calendar_attachment,
    build_flight_reservation,
    build_markup,
)
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.scoring import (
    Priority,
    compute_final_score,
    compute_priority,
    get_initial_sender_score,
)
from topcard.analysis.types import RankReason

SERVICE = "Acme <no-reply@acme.example>"
REQUEST = "Hi Alex,\n\nCould you review the launch checklist?"


def get_scores(analysis_input):
    has_written = analysis_input.correspondence.has_written_to_sender
    model_score = BuiltinModel().analyze_message(analysis_input).model_score
    return model_score, get_initial_sender_score(has_written)


def get_final_score(analysis_input):
    return compute_final_score(*get_scores(analysis_input))


def get_priority(analysis_input):
    return compute_priority(*get_scores(analysis_input))


def get_reason(analysis_input):
    return BuiltinModel().analyze_message(analysis_input).reason


CASES = {
    "deadline": (
        build_input("Could you sign the lease by Thursday?", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.DEADLINE,
    ),
    "urgent_request": (
        build_input("Please call the bank ASAP.", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.ASKS_YOU,
    ),
    "login_code": (
        build_input("Your verification code is 482913.", sender=SERVICE),
        Priority.HIGH,
        RankReason.LOGIN_CODE,
    ),
    "request": (
        build_input(REQUEST, correspondence=CORRESPONDENT),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "reply": (
        build_input(
            "The second option is fine with me.",
            subject="Re: Venue",
            correspondence=replace(CORRESPONDENT, has_written_in_thread=True),
        ),
        Priority.IMPORTANT,
        RankReason.REPLY_TO_YOU,
    ),
    "invite": (
        build_input(
            "Design review",
            attachments=[build_calendar_attachment(build_calendar())],
        ),
        Priority.IMPORTANT,
        RankReason.INVITE,
    ),
    "booking": (
        build_input(html=build_markup(build_flight_reservation()), sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.BOOKING,
    ),
    "security_alert": (
        build_input("We noticed a sign-in from a new device.", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.SECURITY_ALERT,
    ),
    "bill": (
        build_input("Your bill of $40.00 is due on January 20.", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.DEADLINE,
    ),
    "receipt_with_list_headers": (
        build_input("You paid $12.", subject="Your receipt", sender=SERVICE, headers=LIST_HEADERS),
        Priority.NORMAL,
        RankReason.RECEIPT,
    ),
    "order_without_headers": (
        build_input("It arrives on Thursday.", subject="Your Acme order 1042"),
        Priority.NORMAL,
        RankReason.RECEIPT,
    ),
    "failed_payment": (
        build_input("We could not charge you.", subject="Payment failed", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "offer_without_headers": (
        build_input("Our sale is here!", subject="50% off everything"),
        Priority.LOW,
        RankReason.PROMOTION,
    ),
    "notification": (
        build_input("Your export has finished.", sender=SERVICE),
        Priority.NORMAL,
        RankReason.AUTOMATED,
    ),
    "copied": (
        build_input("The room is booked.", to="lee@example.com", cc="alex@example.com"),
        Priority.NORMAL,
        RankReason.COPIED,
    ),
    "stranger_broadcast": (
        build_input("The street is closed.", to=[f"n{index}@a.example" for index in range(80)]),
        Priority.NORMAL,
        RankReason.GROUP_MESSAGE,
    ),
    "newsletter": (
        build_input("Please read our guide to password reset flows.", headers=LIST_HEADERS),
        Priority.LOW,
        RankReason.MAILING_LIST,
    ),
    "newsletter_without_headers": (
        build_input("Our spring issue is out.\n\nUnsubscribe at any time."),
        Priority.LOW,
        RankReason.MAILING_LIST,
    ),
    "promotion_with_false_urgency": (
        build_input(
            "Could you claim it by Friday?",
            subject="Action required: final notice",
            labels=["CATEGORY_PROMOTIONS", "IMPORTANT"],
        ),
        Priority.LOW,
        RankReason.PROMOTION,
    ),
    "social": (
        build_input("You have 3 new followers.", sender=SERVICE, labels=["CATEGORY_SOCIAL"]),
        Priority.LOW,
        RankReason.SOCIAL,
    ),
    "starred_newsletter": (
        build_input("Our spring issue is out.", headers=LIST_HEADERS, labels=["STARRED"]),
        Priority.IMPORTANT,
        RankReason.STARRED,
    ),
}


@pytest.mark.parametrize("name", CASES)
def test_message_gets_priority_of_its_kind(name):
    analysis_input, expected, _ = CASES[name]
    assert get_priority(analysis_input) is expected


@pytest.mark.parametrize("name", CASES)
def test_message_gets_reason_of_its_kind(name):
    analysis_input, _, expected = CASES[name]
    assert get_reason(analysis_input) is expected


def test_correspondent_request_outranks_same_request_from_stranger():
    known = build_input(REQUEST, correspondence=CORRESPONDENT)
    assert get_final_score(known) > get_final_score(build_input(REQUEST))


def test_colleague_request_outranks_same_request_from_stranger():
    colleague = build_input(REQUEST, sender="Maya Chen <maya@example.com>")
    assert get_final_score(colleague) > get_final_score(build_input(REQUEST))


def test_gmail_important_label_raises_personal_mail():
    labelled = build_input(REQUEST, labels=["IMPORTANT"])
    assert get_final_score(labelled) > get_final_score(build_input(REQUEST))


def test_stranger_cannot_reach_high_priority_by_claiming_urgency():
    analysis_input = build_input("Hi Alex, could you wire the money by tomorrow? It is urgent.")
    assert get_priority(analysis_input) is not Priority.HIGH


def test_correspondent_post_to_list_keeps_minimum_score():
    analysis_input = build_input(
        "The wiki has moved.",
        to="team@example.com",
        headers={"List-Id": "<team.example.com>"},
        correspondence=CORRESPONDENT,
    )
    assert get_scores(analysis_input)[0] >= 0.5


def test_time_outside_request_is_not_deadline():
    text = "The market is best before 9am. Could you bring a bag?"
    assert get_reason(build_input(text, correspondence=CORRESPONDENT)) is RankReason.ASKS_YOU


def test_request_to_another_recipient_does_not_ask_user():
    analysis_input = build_input(
        "Hi Lee,\n\nCould you book the room?", to=["Lee Park <lee@example.com>", "alex@example.com"]
    )
    assert get_reason(analysis_input) is RankReason.GROUP_MESSAGE


def test_offer_to_answer_questions_does_not_ask_user():
    text = "The report is ready. Please let me know if you have any questions."
    assert get_reason(build_input(text)) is RankReason.SENT_TO_YOU

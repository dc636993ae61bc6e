import pytest

from test.factories.analysis import CORRESPONDENT, build_input
from test.factories.ranking_cases import CASES, REQUEST
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.scoring import (
    Priority,
    compute_final_score,
    compute_priority,
    get_initial_sender_score,
)
from topcard.analysis.types import RankReason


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


def test_sender_own_plan_does_not_ask_user():
    text = "I will meet Alan tomorrow to discuss the schedule."
    assert get_reason(build_input(text)) is RankReason.SENT_TO_YOU

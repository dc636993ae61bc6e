from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from test.support.user import build_card_reference
from topcard.senders.learning import adjust_score
from topcard.senders.models import Sender

SENDER_ADDRESS = "maya@example.com"


def get_score(user):
    with user.context.begin_transaction() as session:
        return session.get_one(Sender, (UUID(user.account_id), SENDER_ADDRESS)).score


def test_score_starts_at_one_half(user):
    user.receive_email()

    assert get_score(user) == 0.5


def test_score_of_a_correspondent_starts_higher(user):
    user.receive_email(sender=user.mailbox.address, to=SENDER_ADDRESS, labels={"SENT"})

    assert get_score(user) == 0.6


@pytest.mark.parametrize(
    ("kind", "fields", "expected_score"),
    [
        ("done", {}, 0.45),
        ("mute", {}, 0),
        ("todo", {"due_at": "2027-01-12T09:00:00Z"}, 0.55),
        ("later", {"until": "2027-01-12T08:00:00Z"}, 0.5),
        ("set_priority", {"priority": "high"}, 0.7),
        ("set_priority", {"priority": "normal"}, 0.5),
        ("set_priority", {"priority": "low"}, 0.3),
    ],
)
def test_action_moves_the_score_once(user, kind, fields, expected_score):
    card = user.get_card(user.receive_email())

    action_id = user.apply_action(kind, card, **fields)
    user.apply_action(kind, card, id=action_id, **fields)

    assert get_score(user) == expected_score


def test_done_after_opening_raises_the_score(user):
    card = user.get_card(user.receive_email())
    user.apply_action("open", card)

    user.apply_action("done", card)

    assert get_score(user) == 0.55


def test_clearing_the_bundle_counts_once_for_each_sender(user):
    cards = [build_card_reference(user.get_card(user.receive_email())) for _ in range(3)]

    user.apply_action("clear_bundle", cards=cards)

    assert get_score(user) == 0.45


@pytest.mark.parametrize("kind", ["done", "mute"])
def test_undo_restores_the_previous_score(user, kind):
    action_id = user.apply_action(kind, user.get_card(user.receive_email()))

    user.apply_action("undo", action_id=action_id)

    assert get_score(user) == 0.5


def test_learned_score_ranks_the_senders_other_mail(user):
    message = user.receive_email(labels={"INBOX", "CATEGORY_PROMOTIONS"})
    for _ in range(2):
        user.apply_action("set_priority", user.get_card(user.receive_email()), priority="high")

    card = user.get_card(message)

    assert (card["priority"], card["reason"]) == ("normal", "often_opened")


@given(st.lists(st.sampled_from([-0.2, -0.05, 0.05, 0.1, 0.2]), max_size=30))
def test_reversing_steps_in_turn_restores_the_score(steps):
    sender = Sender(score=0.5, action_count=0)
    changes = [adjust_score(sender, step) for step in steps]
    assert 0 <= sender.score <= 1

    for change in reversed(changes):
        adjust_score(sender, -change)

    assert sender.score == 0.5

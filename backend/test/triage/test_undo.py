from datetime import timedelta
from uuid import uuid4

import pytest

TOMORROW = "2027-01-12T08:00:00Z"


@pytest.mark.parametrize("done_action", ["archive", "mark_read"])
def test_undo_restores_previous_labels(user, done_action):
    user.update_preferences(done_action=done_action)
    message = user.receive_email()
    action_id = user.apply_action("done", user.get_card(message))

    user.apply_action("undo", action_id=action_id)

    assert user.mailbox.get_labels(message.id) == {"INBOX", "UNREAD"}


def test_undo_leaves_unread_off_a_message_that_was_already_read(user):
    user.update_preferences(done_action="mark_read")
    first = user.receive_email(labels={"INBOX"})
    user.receive_email(thread_id=first.thread_id)
    action_id = user.apply_action("done", user.get_card(first))

    user.apply_action("undo", action_id=action_id)

    assert user.mailbox.get_labels(first.id) == {"INBOX"}


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("done", {}),
        ("mute", {}),
        ("trash", {}),
        ("later", {"until": TOMORROW}),
        ("todo", {"due_at": TOMORROW}),
    ],
)
def test_undo_restores_the_card(user, kind, fields):
    card = user.get_card(user.receive_email())
    action_id = user.apply_action(kind, card, **fields)

    user.apply_action("undo", action_id=action_id)
    user.sync_mail()

    assert user.get_stack_cards() == [{**card, "version": user.get_stack_cards()[0]["version"]}]


def test_undo_of_done_reopens_the_todo(user):
    message = user.receive_email()
    user.apply_action("todo", user.get_card(message), due_at=TOMORROW)
    action_id = user.apply_action("done", user.get_card(message))

    user.apply_action("undo", action_id=action_id)

    assert user.get_card(message)["todo"]["due_at"] == TOMORROW


def test_undo_leaves_mail_that_was_trashed_since(user):
    message = user.receive_email()
    action_id = user.apply_action("done", user.get_card(message))
    user.mailbox.modify_labels(message.id, add=["TRASH"])
    user.sync_mail()

    user.apply_action("undo", action_id=action_id)

    assert "INBOX" not in user.mailbox.get_labels(message.id)


def test_action_that_arrives_after_its_undo_does_nothing(user):
    message, action_id = user.receive_email(), str(uuid4())
    user.apply_action("undo", action_id=action_id)

    user.apply_action("done", user.get_card(message), id=action_id)

    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_repeated_undo_changes_nothing(user):
    message = user.receive_email()
    action_id = user.apply_action("done", user.get_card(message))
    user.apply_action("undo", action_id=action_id)
    user.apply_action("done", user.get_card(message))

    user.apply_action("undo", action_id=action_id)

    assert "INBOX" not in user.mailbox.get_labels(message.id)


def test_recent_actions_are_listed_newest_first_without_undone_ones(user, clock):
    cards = [user.get_card(user.receive_email(subject=subject)) for subject in "ABC"]
    action_ids = []
    for card in cards:
        clock.advance_time(timedelta(seconds=1))
        action_ids.append(user.apply_action("done", card))

    user.apply_action("undo", action_id=action_ids[1])

    actions = user.get_json("/actions")["actions"]
    assert [action["card"]["subject"] for action in actions] == ["C", "A"]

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


def test_undo_keeps_a_priority_that_was_set_afterwards(user):
    card = user.get_card(message := user.receive_email())
    action_id = user.apply_action("later", card, until=TOMORROW)
    user.apply_action("set_priority", card, priority="high")

    user.apply_action("undo", action_id=action_id)

    assert user.get_card(message)["priority_override"] == "high"


@pytest.mark.parametrize("kind", ["done", "mute", "open"])
def test_undo_keeps_a_todo_that_was_made_afterwards(user, kind):
    card = user.get_card(message := user.receive_email())
    action_id = user.apply_action(kind, card)
    user.apply_action("todo", card, due_at=TOMORROW)

    user.apply_action("undo", action_id=action_id)

    card = user.get_card(message)
    assert (card["state"], card["todo"]) == ("todo", {"due_at": TOMORROW, "source_text": None})


def test_undo_does_not_return_a_card_that_was_done_afterwards(user):
    card = user.get_card(user.receive_email())
    user.apply_action("todo", card, due_at=TOMORROW)
    action_id = user.apply_action("later", card, until="2027-01-18T08:00:00Z")
    user.apply_action("done", card)

    user.apply_action("undo", action_id=action_id)

    assert user.get_stack_cards() == []


def test_undo_in_reverse_order_restores_each_state(user):
    card = user.get_card(message := user.receive_email())
    later_id = user.apply_action("later", card, until=TOMORROW)
    done_id = user.apply_action("done", card)
    states = []

    for action_id in (done_id, later_id):
        user.apply_action("undo", action_id=action_id)
        states.append(user.get_card(message)["state"])

    assert states == ["later", "new"]


def test_undo_of_a_todo_removes_it_after_newer_mail(user):
    message = user.receive_email()
    action_id = user.apply_action("todo", user.get_card(message), due_at=TOMORROW)
    user.receive_email(thread_id=message.thread_id)

    user.apply_action("undo", action_id=action_id)

    assert user.get_card(message)["todo"] is None


def test_undo_that_overtakes_the_gmail_call_still_restores_the_labels(user, google):
    message, action_id = user.receive_email(), str(uuid4())
    google.run_before_request("/modify", lambda: user.apply_action("undo", action_id=action_id))

    user.apply_action("done", user.get_card(message), id=action_id)

    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_undo_retried_after_a_lost_response_restores_the_todo(user):
    card = user.get_card(message := user.receive_email())
    user.apply_action("todo", card, due_at=TOMORROW)
    action_id = user.apply_action("done", card)
    user.mailbox.inject_fault("messages.modify", is_applied=True, drops_connection=True)
    user.post_action("undo", action_id=action_id)
    user.sync_mail()

    user.apply_action("undo", action_id=action_id)

    assert user.get_card(message)["state"] == "todo"

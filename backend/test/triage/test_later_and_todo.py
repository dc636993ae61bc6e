from datetime import timedelta

TOMORROW = "2027-01-12T08:00:00Z"
NEXT_WEEK = "2027-01-18T08:00:00Z"


def test_later_changes_nothing_in_gmail(user):
    message = user.receive_email()

    user.apply_action("later", user.get_card(message), until=TOMORROW)

    assert user.mailbox.get_labels(message.id) == {"INBOX", "UNREAD"}
    assert user.get_card(message)["snoozed_until"] == TOMORROW


def test_later_and_todo_cards_stay_in_the_working_set_at_any_age(user, clock):
    user.apply_action("later", user.get_card(user.receive_email()), until=TOMORROW)
    user.apply_action("todo", user.get_card(user.receive_email()), due_at=TOMORROW)
    user.receive_email()

    clock.advance_time(timedelta(days=30))

    assert [card["state"] for card in user.get_stack_cards()] == ["todo", "later"]


def test_newer_message_ends_a_later(user):
    first = user.receive_email()
    user.apply_action("later", user.get_card(first), until=TOMORROW)

    user.receive_email(thread_id=first.thread_id)

    [card] = user.get_stack_cards()
    assert (card["state"], card["snoozed_until"]) == ("new", None)


def test_delayed_later_does_not_hide_a_newer_message(user):
    first = user.receive_email()
    displayed_card = user.get_card(first)
    user.receive_email(thread_id=first.thread_id)

    user.apply_action("later", displayed_card, until=TOMORROW)

    assert user.get_card(first)["state"] == "new"


def test_archiving_in_another_client_ends_a_later(user):
    message = user.receive_email()
    user.apply_action("later", user.get_card(message), until=TOMORROW)

    user.mailbox.modify_labels(message.id, remove=["INBOX"])
    user.sync_mail()

    assert user.get_stack_cards() == []


def test_archiving_in_another_client_keeps_a_todo(user):
    message = user.receive_email()
    user.apply_action("todo", user.get_card(message), due_at=TOMORROW)

    user.mailbox.modify_labels(message.id, remove=["INBOX"])
    user.sync_mail()

    assert [card["state"] for card in user.get_stack_cards()] == ["todo"]


def test_newer_message_brings_a_todo_back_and_keeps_its_due_time(user):
    first = user.receive_email()
    user.apply_action("todo", user.get_card(first), due_at=TOMORROW)

    user.receive_email(thread_id=first.thread_id)

    [card] = user.get_stack_cards()
    assert (card["state"], card["todo"]["due_at"]) == ("new", TOMORROW)


def test_later_moves_a_todo_that_is_due_sooner(user):
    message = user.receive_email()
    user.apply_action("todo", user.get_card(message), due_at=TOMORROW)

    user.apply_action("later", user.get_card(message), until=NEXT_WEEK)

    assert user.get_card(message)["todo"]["due_at"] == NEXT_WEEK


def test_done_completes_a_todo(user):
    message = user.receive_email()
    user.apply_action("todo", user.get_card(message), due_at=TOMORROW)

    user.apply_action("done", user.get_card(message))

    assert user.get_stack_cards() == []


def test_restore_ends_a_later_now(user):
    message = user.receive_email()
    user.apply_action("later", user.get_card(message), until=NEXT_WEEK)

    user.apply_action("restore", user.get_card(message))

    assert user.get_card(message)["snoozed_until"] == "2027-01-11T09:00:00Z"


def test_trashing_in_another_client_ends_a_todo(user):
    message = user.receive_email()
    user.apply_action("todo", user.get_card(message), due_at=TOMORROW)

    user.mailbox.modify_labels(message.id, add=["TRASH"])
    user.sync_mail()

    assert user.get_stack_cards() == []

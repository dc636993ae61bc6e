def test_opening_changes_nothing_in_gmail(user):
    message = user.receive_email()

    user.apply_action("open", user.get_card(message))

    assert user.mailbox.get_labels(message.id) == {"INBOX", "UNREAD"}


def test_star_labels_the_displayed_message(user):
    message = user.receive_email()

    user.apply_action("star", user.get_card(message), is_starred=True)

    assert "STARRED" in user.mailbox.get_labels(message.id)


def test_unstar_clears_the_whole_thread(user):
    first = user.receive_email(labels={"INBOX", "STARRED"})
    user.receive_email(thread_id=first.thread_id)

    user.apply_action("star", user.get_card(first), is_starred=False)

    assert user.mailbox.search_messages("is:starred") == []


def test_mark_unread_returns_a_card_that_was_marked_read(user):
    user.update_preferences(done_action="mark_read")
    message = user.receive_email()
    user.apply_action("done", user.get_card(message))

    user.apply_action("mark_unread", user.get_card(message))

    assert len(user.get_stack_cards()) == 1


def test_trash_moves_the_message_to_trash(user):
    message = user.receive_email()

    user.apply_action("trash", user.get_card(message))

    assert user.mailbox.get_labels(message.id) == {"TRASH", "UNREAD"}


def test_override_wins_over_the_score(user):
    message = user.receive_email(labels={"INBOX", "CATEGORY_PROMOTIONS"})

    user.apply_action("set_priority", user.get_card(message), priority="high")

    card = user.get_card(message)
    assert (card["priority"], card["reason"]) == ("high", "override")


def test_stack_entry_has_the_version_of_its_card(user):
    message = user.receive_email()
    user.apply_action("set_priority", user.get_card(message), priority="high")

    [entry] = user.get_json("/stack")["entries"]

    assert entry["version"] == user.get_card(message)["version"]

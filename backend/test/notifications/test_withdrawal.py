import pytest

from test.support.notifications import (
    get_notifications,
    receive_code_email,
    receive_important_email,
)


def assert_only_notification_is_withdrawn(user):
    listing = user.get_json("/notifications")
    assert (listing["notifications"], len(listing["withdrawn_ids"])) == ([], 1)


@pytest.mark.parametrize("receive_email", [receive_important_email, receive_code_email])
def test_archiving_in_gmail_removes_card_and_notification(user, receive_email):
    message = receive_email(user)

    user.mailbox.modify_labels(message.id, remove={"INBOX"})
    user.sync_mail()

    assert user.get_stack_cards() == []
    assert_only_notification_is_withdrawn(user)


def test_deleting_in_gmail_withdraws_the_notification(user):
    user.mailbox.delete_message(receive_important_email(user).id)

    user.sync_mail()

    assert_only_notification_is_withdrawn(user)


def test_answering_in_gmail_withdraws_the_notification(user):
    message = receive_important_email(user)

    user.receive_email(labels={"SENT"}, sender=user.mailbox.address, thread_id=message.thread_id)

    assert_only_notification_is_withdrawn(user)


def test_reading_in_gmail_keeps_the_notification(user):
    user.mailbox.modify_labels(receive_important_email(user).id, remove={"UNREAD"})

    user.sync_mail()

    assert len(get_notifications(user)) == 1


@pytest.mark.parametrize("kind", ["done", "mute", "open", "trash"])
def test_action_in_the_app_withdraws_the_notification(user, kind):
    user.apply_action(kind, user.get_card(receive_important_email(user)))

    assert_only_notification_is_withdrawn(user)


def test_turning_notifications_off_withdraws_them(user):
    receive_important_email(user)

    user.update_preferences(notify_level="off")

    assert_only_notification_is_withdrawn(user)

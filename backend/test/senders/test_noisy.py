from datetime import timedelta

import pytest

from test.factories.newsletters import UNSUBSCRIBE_URL, build_newsletter
from topcard.senders.noisy import COUNTED_PERIOD


def receive_emails(user, count, **fields):
    return [user.receive_email(**fields) for _ in range(count)]


def list_counts(user):
    return [
        (sender["address"], sender["unopened_count"], sender["message_count"])
        for sender in user.get_json("/senders/noisy")["senders"]
    ]


def test_senders_are_ranked_by_unopened_count_not_by_total(user):
    receive_emails(user, 2, sender="a@example.org")
    receive_emails(user, 2, sender="a@example.org", labels={"INBOX"})
    receive_emails(user, 3, sender="b@example.org")

    assert list_counts(user) == [("b@example.org", 3, 3), ("a@example.org", 2, 4)]


def test_single_unopened_message_is_not_noise(user):
    user.receive_email()

    assert list_counts(user) == []


def test_mail_opened_in_the_app_counts_as_opened(user):
    messages = receive_emails(user, 3)

    user.apply_action("open", user.get_card(messages[0]))

    assert list_counts(user) == [("maya@example.com", 2, 3)]


@pytest.mark.parametrize("done_action", ["archive", "mark_read"])
def test_done_without_opening_still_counts_as_unopened(user, done_action):
    user.update_preferences(done_action=done_action)

    for message in receive_emails(user, 2):
        user.apply_action("done", user.get_card(message))

    assert list_counts(user) == [("maya@example.com", 2, 2)]


def test_correspondent_is_not_listed(user):
    receive_emails(user, 2)
    user.receive_email(sender="alex@example.com", to="maya@example.com", labels={"SENT"})

    assert list_counts(user) == []


def test_trashed_mail_is_not_counted(user):
    messages = receive_emails(user, 3)

    user.apply_action("trash", user.get_card(messages[0]))

    assert list_counts(user) == [("maya@example.com", 2, 2)]


def test_mail_before_the_period_is_not_counted(user, clock):
    user.receive_email(received_at=clock.get_now() - COUNTED_PERIOD - timedelta(days=1))
    receive_emails(user, 2)

    assert list_counts(user) == [("maya@example.com", 2, 2)]


def test_options_come_from_the_newest_message_with_a_header(user, clock):
    user.receive_email(**build_newsletter("https://digest.example/expired"))
    clock.advance_time(timedelta(hours=1))
    user.receive_email(**build_newsletter(UNSUBSCRIBE_URL))
    clock.advance_time(timedelta(hours=1))
    user.receive_email(**build_newsletter())

    [sender] = user.get_json("/senders/noisy")["senders"]

    assert sender["unsubscribe_options"]["page"]["url"] == UNSUBSCRIBE_URL


def test_another_user_sees_none_of_the_senders(user, other_user):
    receive_emails(user, 2)
    user.apply_action("mute_sender", account_id=user.account_id, address="maya@example.com")

    assert list_counts(other_user) == []
    assert other_user.get_json("/senders")["senders"] == []

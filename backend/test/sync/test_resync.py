"""Recovery after `history.list` returns 404."""

from datetime import timedelta

import pytest

from test.factories.mail import build_email
from topcard.sync.resync import MAX_REFETCHED_OLD_COUNT


def expire_cursor_and_sync(user):
    user.mailbox.expire_history()
    user.sync_mail()


def test_idle_mailbox_is_resynced_once(user):
    expire_cursor_and_sync(user)
    listing_count = len(user.mailbox.get_calls("messages.list"))

    user.sync_mail()

    assert len(user.mailbox.get_calls("messages.list")) == listing_count


def test_cursor_is_read_before_listing(user):
    user.mailbox.traffic.calls.clear()

    expire_cursor_and_sync(user)

    methods = [call.method for call in user.mailbox.get_calls()]
    assert methods[:3] == ["history.list", "users.getProfile", "messages.list"]


def test_missed_mail_is_imported(user):
    user.mailbox.deliver_message(build_email(subject="Missed"))

    expire_cursor_and_sync(user)

    assert user.get_stack_subjects() == ["Missed"]


def test_missed_archiving_is_applied(user):
    message = user.receive_email()
    user.mailbox.modify_labels(message.id, remove=["INBOX"])

    expire_cursor_and_sync(user)

    assert user.get_stack_cards() == []


def test_missed_deletion_removes_the_cached_mail(user):
    message = user.receive_email()
    user.mailbox.delete_message(message.id)

    expire_cursor_and_sync(user)

    thread = {"account_id": user.account_id, "thread_id": message.thread_id}
    assert user.request("POST", "/cards/lookup", json={"threads": [thread]}).json()["cards"] == []


def test_triage_state_is_kept(user):
    message = user.receive_email()
    user.apply_action("later", user.get_card(message), until="2027-01-12T08:00:00Z")

    expire_cursor_and_sync(user)

    assert user.get_card(message)["state"] == "later"


def test_old_mail_that_was_never_cached_is_not_listed(server, mailbox, clock):
    content = build_email()
    for _ in range(1100):
        mailbox.deliver_message(content, received_at=clock.get_now() - timedelta(days=400))
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    expire_cursor_and_sync(user)

    assert not any("pageToken" in call.parameters for call in mailbox.get_calls("messages.list"))


@pytest.mark.parametrize("old_count", [3, MAX_REFETCHED_OLD_COUNT + 3])
def test_missed_archiving_of_old_cached_mail_is_applied(user, clock, old_count):
    oldest, *_, newest = [
        user.mailbox.deliver_message(
            build_email(), received_at=clock.get_now() - timedelta(days=400 - day)
        )
        for day in range(old_count)
    ]
    user.sync_mail()
    user.mailbox.modify_labels(oldest.id, remove=["INBOX"])
    user.mailbox.modify_labels(newest.id, remove=["INBOX"])

    expire_cursor_and_sync(user)

    assert not user.get_card(oldest)["is_in_inbox"]
    assert not user.get_card(newest)["is_in_inbox"]


def test_later_on_old_mail_is_kept(user, clock):
    message = user.receive_email(received_at=clock.get_now() - timedelta(days=400))
    user.apply_action("later", user.get_card(message), until="2027-01-12T08:00:00Z")

    expire_cursor_and_sync(user)

    assert user.get_card(message)["state"] == "later"

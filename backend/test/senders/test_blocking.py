from datetime import timedelta
from uuid import uuid4

import pytest

from topcard.google.interfaces import GMAIL_SETTINGS_SCOPE
from topcard.google.oauth import SCOPES

ADDRESS = "maya@example.com"
TRASH_ACTION = {"addLabelIds": ["TRASH"]}


def post_sender_action(user, kind, address=ADDRESS, **fields):
    return user.post_action(kind, account_id=user.account_id, address=address, **fields)


def list_blocked_addresses(user):
    return [each["address"] for each in user.get_json("/senders")["senders"] if each["blocked_at"]]


def test_block_creates_a_trash_filter(user):
    post_sender_action(user, "block", "Maya@Example.com")

    [created] = user.mailbox.filters.values()
    assert (created["criteria"], created["action"]) == ({"from": ADDRESS}, TRASH_ACTION)
    assert list_blocked_addresses(user) == [ADDRESS]


def test_block_removes_only_that_senders_cards_from_the_stack(user):
    user.receive_email(subject="From Maya")
    user.receive_email(subject="From Tom", sender="tom@example.com")

    post_sender_action(user, "block")

    assert user.get_stack_subjects() == ["From Tom"]


def test_block_leaves_earlier_mail_in_the_inbox(user):
    message = user.receive_email()

    post_sender_action(user, "block")

    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_block_gives_the_card_a_new_state_and_version(user):
    message = user.receive_email()
    version = user.get_card(message)["version"]

    post_sender_action(user, "block")

    card = user.get_card(message)
    assert card["state"] == "blocked"
    assert card["version"] != version


def test_block_ends_a_later_and_keeps_a_todo(user, clock):
    tomorrow = (clock.get_now() + timedelta(days=1)).isoformat()
    user.apply_action("later", user.get_card(user.receive_email(subject="Later")), until=tomorrow)
    user.apply_action("todo", user.get_card(user.receive_email(subject="Todo")), due_at=tomorrow)

    post_sender_action(user, "block")

    assert user.get_stack_subjects() == ["Todo"]


def test_block_withdraws_the_senders_notification(user):
    user.receive_email(text="Can you approve this today?", labels={"INBOX", "UNREAD", "IMPORTANT"})
    [notification] = user.get_json("/notifications")["notifications"]

    post_sender_action(user, "block")

    assert user.get_json("/notifications")["withdrawn_ids"] == [notification["id"]]


def test_new_mail_from_a_blocked_sender_is_trashed_without_a_notification(user):
    post_sender_action(user, "block")

    message = user.receive_email(text="Your verification code is 482913.")

    assert "TRASH" in user.mailbox.get_labels(message.id)
    assert user.get_json("/notifications")["notifications"] == []


def test_block_succeeds_when_the_filter_already_exists(user):
    user.mailbox.add_filter({"from": ADDRESS}, TRASH_ACTION)

    assert post_sender_action(user, "block").status_code == 204
    assert len(user.mailbox.filters) == 1


def test_block_at_the_filter_limit_reports_it_and_blocks_nobody(user):
    for index in range(1000):
        user.mailbox.add_filter({"from": f"sender{index}@example.org"}, TRASH_ACTION)

    response = post_sender_action(user, "block")

    assert (response.status_code, response.json()["code"]) == (409, "filter_limit")
    assert list_blocked_addresses(user) == []


def test_block_without_the_settings_scope_names_it(server, mailbox):
    user = server.sign_in(mailbox.address, scopes=set(SCOPES) - {GMAIL_SETTINGS_SCOPE})

    response = post_sender_action(user, "block")

    assert (response.status_code, response.json()["code"]) == (403, "filter_scope_missing")


@pytest.mark.parametrize("address", ["alex@example.com", "example.com", "a@b.example OR the", ""])
def test_block_rejects_the_users_address_and_anything_but_one_address(user, address):
    assert post_sender_action(user, "block", address).is_client_error
    assert user.mailbox.filters == {}


def test_retry_after_a_lost_response_leaves_one_filter(user):
    user.mailbox.inject_fault("filters.create", is_applied=True, count=3)
    action_id = str(uuid4())
    post_sender_action(user, "block", id=action_id)
    user.mailbox.clear_faults()

    assert post_sender_action(user, "block", id=action_id).status_code == 204
    assert len(user.mailbox.filters) == 1


def test_repeated_block_id_does_not_reverse_an_unblock(user):
    action_id = str(uuid4())
    post_sender_action(user, "block", id=action_id)
    post_sender_action(user, "unblock")

    post_sender_action(user, "block", id=action_id)

    assert user.mailbox.filters == {}


def test_unblock_deletes_only_that_senders_filter(user):
    other_filter = user.mailbox.add_filter({"from": "tom@example.com"}, TRASH_ACTION)
    post_sender_action(user, "block")

    post_sender_action(user, "unblock")

    assert list(user.mailbox.filters.values()) == [other_filter]


def test_unblock_returns_the_cards_to_the_stack(user):
    user.receive_email(subject="From Maya")
    post_sender_action(user, "block")

    post_sender_action(user, "unblock")

    assert user.get_stack_subjects() == ["From Maya"]


def test_unblock_succeeds_after_the_filter_was_deleted_in_gmail(user):
    post_sender_action(user, "block")
    user.mailbox.filters.clear()

    post_sender_action(user, "unblock")

    assert list_blocked_addresses(user) == []


def test_failed_unblock_keeps_the_sender_blocked(user):
    post_sender_action(user, "block")
    user.mailbox.inject_fault("filters.delete", count=None)

    assert post_sender_action(user, "unblock").status_code == 503
    assert list_blocked_addresses(user) == [ADDRESS]


def test_own_alias_cannot_be_blocked(server, google):
    mailbox = google.add_mailbox("kim@example.com", aliases=["sales@example.com"])
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    response = post_sender_action(user, "block", "sales@example.com")

    assert (response.status_code, mailbox.filters) == (422, {})

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest

from topcard.replies.models import SendAttempt, SendStatus


def test_repeated_request_sends_once(mailbox, send, action_id):
    statuses = [send(id=action_id).status_code for _ in range(2)]

    assert (statuses, len(mailbox.sent_messages)) == ([204, 204], 1)


def test_concurrent_requests_send_once(mailbox, send, action_id):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send(id=action_id), range(4)))

    assert len(mailbox.sent_messages) == 1


def test_lost_response_is_confirmed_from_sent(mailbox, send):
    mailbox.inject_fault("messages.send", is_applied=True, drops_connection=True)

    assert (send().status_code, len(mailbox.sent_messages)) == (204, 1)


def test_lost_response_is_confirmed_by_a_later_request(mailbox, clock, send, action_id):
    mailbox.inject_fault("messages.send", is_applied=True, drops_connection=True)
    mailbox.inject_fault("messages.list", count=None)
    assert send(id=action_id).status_code == 503
    mailbox.clear_faults()
    clock.advance_time(timedelta(hours=3))

    assert (send(id=action_id).status_code, len(mailbox.sent_messages)) == (204, 1)


def test_unknown_outcome_is_pending_at_first(mailbox, send):
    mailbox.inject_fault("messages.send", drops_connection=True)

    assert send().json()["code"] == "send_pending"


def test_unknown_outcome_is_left_to_the_user(mailbox, clock, send, action_id):
    mailbox.inject_fault("messages.send", drops_connection=True)
    send(id=action_id)
    clock.advance_time(timedelta(minutes=1))

    response = send(id=action_id)

    assert (response.json()["code"], mailbox.sent_messages) == ("send_unconfirmed", [])


def test_identical_earlier_email_does_not_confirm_a_send(mailbox, send):
    send()
    mailbox.inject_fault("messages.send", drops_connection=True)

    assert send().json()["code"] == "send_pending"


def test_attempt_of_a_crashed_process_is_not_repeated(context, user, mailbox, send, action_id):
    attempt = SendAttempt(
        account_id=UUID(user.account_id),
        id=UUID(action_id),
        status=SendStatus.SENDING,
        started_at=context.get_now() - timedelta(hours=1),
    )
    with context.begin_transaction() as session:
        session.add(attempt)

    response = send(id=action_id)

    assert (response.json()["code"], mailbox.sent_messages) == ("send_unconfirmed", [])


def test_refused_send_can_be_retried(mailbox, send, action_id):
    mailbox.inject_fault("messages.send", 429, count=None)
    assert send(id=action_id).status_code == 503
    mailbox.clear_faults()

    assert (send(id=action_id).status_code, len(mailbox.sent_messages)) == (204, 1)


@pytest.mark.parametrize("status", [400, 404])
def test_refused_check_of_sent_is_not_a_refused_send(mailbox, clock, send, action_id, status):
    mailbox.inject_fault("messages.send", is_applied=True, drops_connection=True)
    mailbox.inject_fault("messages.list", status, count=None)
    send(id=action_id)
    clock.advance_time(timedelta(minutes=1))

    assert send(id=action_id).json()["code"] == "send_unconfirmed"


def test_send_undone_before_it_arrives_is_not_sent(user, mailbox, send, action_id):
    user.apply_action("undo", action_id=action_id)

    send(id=action_id)

    assert mailbox.sent_messages == []


def test_repeat_succeeds_after_the_source_account_was_removed(
    server, google, user, send, action_id
):
    account_id = server.link_account(user, google.add_mailbox("alex@home.example").address)
    message = user.receive_email()
    fields = {
        "id": action_id,
        "account_id": account_id,
        "from_address": "alex@home.example",
        "source_account_id": user.account_id,
    }
    send(message, **fields).raise_for_status()
    user.request("DELETE", f"/accounts/{fields['source_account_id']}").raise_for_status()

    assert send(message, **fields).status_code == 204

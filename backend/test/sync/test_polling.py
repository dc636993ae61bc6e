from contextlib import suppress
from datetime import timedelta

import pytest
from psycopg.errors import DeadlockDetected
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from test.factories.mail import build_attachment, build_email
from topcard.google import executor
from topcard.leases import LEASE_DURATION


def test_connected_user_is_polled_after_10_seconds(user, server, clock):
    user.mailbox.deliver_message(build_email(subject="New"))

    clock.advance_time(timedelta(seconds=10))
    server.run_jobs()

    assert user.get_stack_subjects() == ["New"]


def test_disconnected_user_is_polled_once_a_minute(user, server, clock):
    clock.advance_time(timedelta(minutes=5))
    server.run_jobs()
    poll_count = len(user.mailbox.get_calls("history.list"))

    for _ in range(12):
        clock.advance_time(timedelta(seconds=10))
        server.run_jobs()

    assert len(user.mailbox.get_calls("history.list")) == poll_count + 2


def test_message_after_an_empty_history_page_is_imported(user):
    user.mailbox.history_page_size = 0

    user.receive_email(subject="Second page")

    assert user.get_stack_subjects() == ["Second page"]


def test_message_that_returns_404_does_not_block_the_next(user):
    missing = user.mailbox.deliver_message(build_email(subject="Missing"))
    user.mailbox.inject_fault("messages.get", 404, resource_id=missing.id, count=None)

    user.receive_email(subject="Present")

    assert user.get_stack_subjects() == ["Present"]


def test_message_that_returns_404_is_not_fetched_again(user):
    missing = user.mailbox.deliver_message(build_email())
    user.mailbox.inject_fault("messages.get", 404, resource_id=missing.id, count=None)
    user.sync_mail()

    user.sync_mail()

    assert len(user.mailbox.get_calls("messages.get")) == 1


def test_rate_limited_batch_parts_are_imported_and_the_account_stays_active(user):
    messages = [user.mailbox.deliver_message(build_email()) for _ in range(25)]
    for message in messages[:3]:
        user.mailbox.inject_fault("messages.get", 429, resource_id=message.id)

    user.sync_mail()

    assert len(user.get_stack_cards()) == 25
    assert len(user.mailbox.get_calls("messages.get")) == 28
    assert user.get_json("/me")["accounts"][0]["status"] == "active"


def test_message_that_keeps_failing_is_imported_once_gmail_recovers(user, server, clock):
    message = user.mailbox.deliver_message(build_email(subject="Delayed"))
    user.mailbox.inject_fault("messages.get", 500, resource_id=message.id, count=None)
    user.sync_mail()
    user.mailbox.clear_faults()

    clock.advance_time(timedelta(minutes=1))
    server.run_jobs()

    assert user.get_stack_subjects() == ["Delayed"]


def test_subject_with_a_nul_byte_is_imported_with_the_next_message(user):
    user.mailbox.deliver_message(
        b"From: a@example.com\r\nSubject: =?utf-8?q?Bad=00byte?=\r\n\r\nHello."
    )

    user.receive_email(subject="Normal")

    assert len(user.get_stack_cards()) == 2


def test_unreadable_message_becomes_a_card_from_its_headers(user):
    nested_parts = b"".join(
        b'Content-Type: multipart/mixed; boundary="b%d"\r\n\r\n--b%d\r\n' % (depth, depth)
        for depth in range(200)
    )
    user.mailbox.deliver_message(b"From: a@example.com\r\nSubject: Deep\r\n" + nested_parts)

    user.sync_mail()

    [card] = user.get_stack_cards()
    assert (card["subject"], card["reason"]) == ("Deep", "unreadable")


def test_sender_address_too_long_for_an_index_does_not_block_the_next_message(user):
    local_part = "".join(f"{index * 7919:x}" for index in range(3000))
    user.mailbox.deliver_message(
        f"From: {local_part}@example.com\r\nSubject: Long\r\n\r\nHi.".encode()
    )

    user.receive_email(subject="Normal")

    assert len(user.get_stack_cards()) == 2


@pytest.mark.parametrize("labels", [{"DRAFT"}, {"SPAM"}, {"TRASH"}])
def test_draft_or_discarded_mail_costs_no_fetch(user, labels):
    user.receive_email(labels=labels)

    assert user.mailbox.get_calls("messages.get") == []


def test_mail_that_skips_the_inbox_is_read_without_its_body(user):
    user.receive_email(labels={"UNREAD"})

    calls = user.mailbox.get_calls("messages.get")
    assert [call.parameters["format"] for call in calls] == ["metadata"]


def test_thread_is_one_card_showing_its_newest_message(user):
    first = user.receive_email(subject="Budget")

    user.receive_email(subject="Re: Budget", thread_id=first.thread_id)

    [card] = user.get_stack_cards()
    assert (card["subject"], card["message_count"]) == ("Re: Budget", 2)


def test_arrival_without_labels_in_its_history_record_is_imported(user):
    user.mailbox.has_labels_in_history = False

    user.receive_email(subject="New")

    assert user.get_stack_subjects() == ["New"]


def test_deadlock_while_storing_does_not_blank_the_message(user, server, clock):
    def raise_deadlock(_connection, _cursor, statement, *_):
        if statement.startswith("INSERT INTO threads") and not failed_statements:
            failed_statements.append(statement)
            raise OperationalError(statement, None, DeadlockDetected())

    failed_statements = []
    event.listen(user.context.engine, "before_cursor_execute", raise_deadlock)
    with suppress(OperationalError):
        user.receive_email(subject="Intact")

    clock.advance_time(LEASE_DURATION)
    server.run_jobs()

    assert user.get_stack_subjects() == ["Intact"]


def test_large_messages_are_imported_one_at_a_time(user, monkeypatch):
    monkeypatch.setattr(executor, "MAX_BATCH_RESPONSE_BYTES", 50_000)
    for _ in range(3):
        user.mailbox.deliver_message(
            build_email(attachments=[build_attachment(content=bytes(60_000))])
        )

    user.sync_mail()

    assert [card["attachment_names"] for card in user.get_stack_cards()] == [["report.pdf"]] * 3
    assert len(user.mailbox.get_calls("messages.get")) == 3 + 3

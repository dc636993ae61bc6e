from datetime import timedelta

import pytest

from test.factories.mail import build_email
from test.fakes.google import FakeGoogle
from test.support.notifications import get_notifications, receive_important_email
from topcard.sync.jobs import run_next_poll

PROMOTION_LABELS = {"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"}


@pytest.fixture
def google(clock):
    with FakeGoogle(clock, enforce_quota=True) as fake_google:
        yield fake_google


def deliver_messages(mailbox, count):
    for index in range(count):
        mailbox.deliver_message(build_email(subject=f"Message {index}"))


def sign_in_and_sync(server, mailbox):
    user = server.sign_in(mailbox.address)
    server.run_jobs()
    return user


def get_fetch_formats(mailbox):
    return [call.parameters["format"] for call in mailbox.get_calls("messages.get")]


def test_stack_holds_the_last_14_days_of_the_inbox(server, mailbox, clock):
    now = clock.get_now()
    mailbox.deliver_message(build_email(subject="Recent"), received_at=now - timedelta(days=13))
    mailbox.deliver_message(build_email(subject="Old"), received_at=now - timedelta(days=15))
    mailbox.deliver_message(build_email(subject="Archived"), labels=set())

    user = sign_in_and_sync(server, mailbox)

    assert user.get_stack_subjects() == ["Recent"]


def test_first_batch_holds_important_mail_before_newer_mail(server, mailbox, clock):
    yesterday = clock.get_now() - timedelta(days=1)
    mailbox.deliver_message(build_email(subject="Contract"), {"INBOX", "IMPORTANT"}, yesterday)
    deliver_messages(mailbox, 40)
    user = server.sign_in(mailbox.address)

    run_next_poll(server.context)

    subjects = user.get_stack_subjects()
    assert "Contract" in subjects
    assert len(subjects) < 41


def test_progress_is_reported_while_the_quota_holds_the_sync_back(server, mailbox):
    deliver_messages(mailbox, 120)

    user = sign_in_and_sync(server, mailbox)

    progress = user.get_json("/me")["accounts"][0]["sync"]
    assert progress == {"fetched_count": len(user.get_stack_cards()), "total_count": 120}


def test_sync_finishes_as_the_quota_refills(server, mailbox, clock):
    deliver_messages(mailbox, 120)
    user = sign_in_and_sync(server, mailbox)

    clock.advance_time(timedelta(seconds=61))
    server.run_jobs()

    assert len(user.get_stack_cards()) == 120
    assert user.get_json("/me")["accounts"][0]["sync"] is None


def test_arrival_is_fetched_while_the_quota_holds_the_sync_back(server, mailbox):
    deliver_messages(mailbox, 120)
    user = sign_in_and_sync(server, mailbox)

    user.receive_email(subject="Just arrived")

    assert "Just arrived" in user.get_stack_subjects()


def test_promotion_is_read_without_its_body(server, mailbox):
    mailbox.deliver_message(build_email(subject="Winter sale"), PROMOTION_LABELS)

    sign_in_and_sync(server, mailbox)

    assert get_fetch_formats(mailbox) == ["metadata"]


def test_promotion_that_suggests_a_booking_is_read_with_its_body(server, mailbox):
    mailbox.deliver_message(build_email(subject="Your booking is confirmed"), PROMOTION_LABELS)

    sign_in_and_sync(server, mailbox)

    assert get_fetch_formats(mailbox) == ["metadata", "raw"]


def test_answered_thread_is_not_in_the_stack(server, mailbox):
    question = mailbox.deliver_message(build_email())
    mailbox.deliver_message(
        build_email(sender=mailbox.address), {"SENT"}, thread_id=question.thread_id
    )

    user = sign_in_and_sync(server, mailbox)

    assert user.get_stack_cards() == []


def test_correspondent_is_recognised_from_old_sent_mail(server, mailbox, clock):
    last_year = clock.get_now() - timedelta(days=365)
    mailbox.deliver_message(
        build_email(sender=mailbox.address, to="maya@example.com"), {"SENT"}, last_year
    )
    mailbox.deliver_message(build_email(sender="Maya <MAYA@Example.com>"))

    user = sign_in_and_sync(server, mailbox)

    assert user.get_stack_cards()[0]["has_written_to_sender"]


def test_sync_resumes_after_an_outage(server, mailbox, clock):
    deliver_messages(mailbox, 3)
    user = server.sign_in(mailbox.address)
    mailbox.inject_fault("*", 503, count=None)
    server.run_jobs()
    mailbox.clear_faults()

    clock.advance_time(timedelta(minutes=1))
    server.run_jobs()

    assert len(user.get_stack_cards()) == 3


def test_only_mail_that_arrives_during_the_sync_is_notified(server, mailbox):
    deliver_messages(mailbox, 120)
    user = sign_in_and_sync(server, mailbox)

    message = receive_important_email(user, sender="Tom Hale <tom@example.com>")

    assert [entry["target"]["message_id"] for entry in get_notifications(user)] == [message.id]

import re
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

import pytest

from dev.demo_mail import SampleKind, build_demo_mailboxes, build_sample_arrival

NOW = datetime(2027, 1, 11, 14, 41, tzinfo=UTC)
STACK_START = NOW - timedelta(days=14)


@pytest.fixture(scope="module")
def messages():
    return [message for mailbox in build_demo_mailboxes(NOW) for message in mailbox.messages]


def select_inbox_times(messages):
    return [message.received_at for message in messages if "INBOX" in message.labels]


def test_inboxes_hold_at_least_60_recent_messages(messages):
    assert sum(STACK_START < time <= NOW for time in select_inbox_times(messages)) >= 60


def test_inboxes_hold_about_500_old_messages(messages):
    assert 480 <= sum(time < STACK_START for time in select_inbox_times(messages)) <= 520


def test_every_address_uses_a_reserved_domain(messages):
    headers = b"".join(message.content.partition(b"\r\n\r\n")[0] for message in messages)

    domains = set(re.findall(rb"@([\w.-]+)", headers))

    assert {domain.rpartition(b".")[2] for domain in domains} == {b"example"}


@pytest.mark.parametrize("kind", SampleKind)
def test_sample_arrival_is_addressed_to_the_mailbox(kind):
    arrival = build_sample_arrival(kind, "someone@harbor.example", NOW)

    assert "someone@harbor.example" in message_from_bytes(arrival.content, policy=policy.SMTP)["To"]

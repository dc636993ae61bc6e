import contextlib
from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.mail import DEFAULT_DATE, build_email
from test.fakes.clock import FixedClock
from topcard.google.errors import TransientError
from topcard.google.interfaces import MessageFormat
from topcard.google.quota import QuotaBudget


def create_budget(clock):
    return QuotaBudget(clock, 6000, lambda seconds: clock.advance_time(timedelta(seconds=seconds)))


def test_fresh_account_fetches_all_bodies_but_the_action_reserve_at_once(gmail, deliver_messages):
    batch = gmail.get_messages(deliver_messages(120), MessageFormat.RAW)

    assert (len(batch.messages), len(batch.failed_ids)) == (95, 25)


def test_reserve_remains_after_background_work_spends_its_share(gmail, mailbox, deliver_messages):
    message_ids = deliver_messages(gmail.get_spare_quota_units() // 60)
    gmail.get_messages(message_ids, MessageFormat.RAW)

    gmail.send_message(build_email(), None)

    assert (gmail.get_spare_quota_units(), len(mailbox.sent_messages)) == (0, 1)


def test_reading_leaves_quota_for_a_swipe(gmail, mailbox, deliver_messages):
    message_ids = deliver_messages(120)
    gmail.get_messages(message_ids, MessageFormat.RAW)

    gmail.modify_labels(message_ids[:1], remove=["INBOX"])

    assert "INBOX" not in mailbox.get_labels(message_ids[0])


def test_spent_quota_fails_without_calling_google(gmail, mailbox, clock, deliver_messages):
    gmail.get_messages(deliver_messages(100), MessageFormat.RAW)
    for _ in range(3):
        gmail.send_message(build_email(), None)
    clock.advance_time(timedelta(seconds=20))

    with pytest.raises(TransientError) as raised:
        gmail.list_messages("")

    assert raised.value.retry_after_seconds == 40
    assert mailbox.get_calls("messages.list") == []


def test_quota_returns_after_a_minute(gmail, clock, deliver_messages):
    initial_units = gmail.get_spare_quota_units()
    gmail.get_messages(deliver_messages(100), MessageFormat.RAW)

    clock.advance_time(timedelta(minutes=1))

    assert gmail.get_spare_quota_units() == initial_units


def test_clients_of_one_account_share_a_budget(google, provider, mailbox):
    token = google.issue_refresh_token(mailbox.address)
    initial_units = provider.get_gmail_client(token).get_spare_quota_units()

    provider.get_gmail_client(token).list_messages("")

    assert provider.get_gmail_client(token).get_spare_quota_units() == initial_units - 5


def test_client_counts_the_units_that_google_charges(gmail, mailbox, deliver_messages):
    initial_units = gmail.get_spare_quota_units()
    message_ids = deliver_messages(10)

    gmail.list_history(gmail.get_history_id())
    gmail.find_written_addresses(["maya@example.com"])
    for message_format in MessageFormat:
        gmail.get_messages(message_ids, message_format)
    gmail.get_thread(message_ids[0])
    gmail.modify_labels(message_ids, remove=["INBOX"])
    gmail.modify_labels(message_ids[:1], add=["INBOX"])
    gmail.send_message(build_email(), None)
    gmail.list_aliases()
    gmail.delete_filter(gmail.create_trash_filter("maya@example.com"))

    assert initial_units - gmail.get_spare_quota_units() == mailbox.spent_quota_units


def test_call_waits_when_units_return_within_two_seconds(clock):
    budget = create_budget(clock)
    budget.acquire_calls(100, 60)
    clock.advance_time(timedelta(seconds=59))

    assert budget.acquire_calls(1, 5) == 1


@settings(derandomize=True, deadline=None)
@given(st.lists(st.tuples(st.integers(0, 40), st.integers(1, 50), st.integers(1, 100))))
def test_no_minute_exceeds_the_quota(steps):
    clock = FixedClock(DEFAULT_DATE)
    budget = create_budget(clock)
    charges = []

    for delay_seconds, call_count, units_per_call in steps:
        clock.advance_time(timedelta(seconds=delay_seconds))
        with contextlib.suppress(TransientError):
            granted_count = budget.acquire_calls(call_count, units_per_call)
            charges.append((clock.get_now(), granted_count * units_per_call))

        window_start = clock.get_now() - timedelta(minutes=1)
        assert sum(units for charged_at, units in charges if charged_at > window_start) <= 6000

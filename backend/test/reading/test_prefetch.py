from uuid import UUID

import pytest

from test.fakes.google import FakeGoogle
from test.reading.support import PROMOTION_LABELS, deliver_thread, get_thread_path, sign_in
from topcard.accounts.access import open_gmail
from topcard.google.interfaces import MessageFormat


@pytest.fixture
def google(clock):
    with FakeGoogle(clock, enforce_quota=True) as fake_google:
        yield fake_google


def spend_spare_quota(user, message):
    with open_gmail(user.context, UUID(user.account_id)) as gmail:
        while gmail.get_spare_quota_units() > 0:
            gmail.get_messages([message.id], MessageFormat.RAW)


def prefetch_thread(user, message):
    return user.request("GET", get_thread_path(user, message), params={"is_prefetch": True})


def test_prefetch_fetches_a_body_with_spare_quota(user):
    message = user.receive_email(labels=PROMOTION_LABELS)

    assert prefetch_thread(user, message).json()["messages"][0]["body"] is not None


def test_prefetch_spends_none_of_the_reserve(user):
    message = user.receive_email(labels=PROMOTION_LABELS)
    spend_spare_quota(user, message)
    spent_units = user.mailbox.spent_quota_units

    response = prefetch_thread(user, message)

    assert (response.status_code, user.mailbox.spent_quota_units) == (503, spent_units)


def test_opening_may_spend_the_reserve(user):
    message = user.receive_email(labels=PROMOTION_LABELS)
    spend_spare_quota(user, message)

    assert user.request("GET", get_thread_path(user, message)).status_code == 200


def test_prefetch_without_spare_quota_returns_the_cached_part(server, mailbox):
    message = deliver_thread(mailbox, 3)[-1]
    user = sign_in(server, mailbox)
    spend_spare_quota(user, message)

    thread = prefetch_thread(user, message).json()

    assert (len(thread["messages"]), thread["is_complete"]) == (1, False)

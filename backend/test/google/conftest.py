import pytest

from test.factories.mail import DEFAULT_DATE, build_email
from test.fakes.clock import FixedClock
from test.fakes.google import FakeGoogle


@pytest.fixture
def clock():
    return FixedClock(DEFAULT_DATE)


@pytest.fixture
def google(clock):
    with FakeGoogle(clock, enforce_quota=True) as fake_google:
        yield fake_google


@pytest.fixture
def mailbox(google):
    return google.add_mailbox("alex@example.com", "Alex Rivera")


@pytest.fixture
def provider(google):
    return google.create_provider("https://topcard.example/auth/callback")


@pytest.fixture
def gmail(google, provider, mailbox):
    return provider.get_gmail_client(google.issue_refresh_token(mailbox.address))


@pytest.fixture
def deliver_messages(mailbox):
    """A function that delivers `count` unrelated messages and returns their ids."""
    content = build_email()
    return lambda count: [mailbox.deliver_message(content).id for _ in range(count)]

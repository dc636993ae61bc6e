import pytest

from test.factories.mail import DEFAULT_DATE
from topcard.google.interfaces import GmailMessage, MessageFormat
from topcard.mime.types import Address, ParsedMessage
from topcard.sync.fetch_policy import needs_body


def is_body_fetched(subject, snippet=""):
    labels = frozenset({"INBOX", "CATEGORY_PROMOTIONS"})
    message = GmailMessage("1", "1", labels, DEFAULT_DATE, snippet, MessageFormat.METADATA, b"")
    return needs_body(message, ParsedMessage(Address("news@shop.example"), subject))


@pytest.mark.parametrize(
    ("subject", "snippet"),
    [
        ("Your sign-in code", ""),
        ("Welcome", "Enter 482913 to sign in."),
        ("Ihr Anmeldecode", ""),
        ("Verify your email", ""),
        ("Your table is booked", ""),
        ("Your appointment has been cancelled", ""),
        ("Your boarding pass", ""),
        ("Invitation: Design review", ""),
    ],
)
def test_body_is_fetched_for_code_booking_or_invite(subject, snippet):
    assert is_body_fetched(subject, snippet)


@pytest.mark.parametrize(
    ("subject", "snippet"),
    [
        ("A one-time offer", "Read verified reviews."),
        ("Your promo code is inside", "Sign up and save."),
        ("Weekend deals", "Save 20% on your next booking."),
        ("You have a new invitation", "Lee wants to connect."),
    ],
)
def test_body_is_not_fetched_for_advertisement(subject, snippet):
    assert not is_body_fetched(subject, snippet)

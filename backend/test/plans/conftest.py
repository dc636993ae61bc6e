from datetime import UTC, datetime, timedelta

import pytest

from test.factories.mail import build_authentication_headers
from test.factories.plans import (
    build_calendar,
    build_calendar_attachment,
    build_flight_reservation,
    build_markup,
)


@pytest.fixture
def calendar(mailbox):
    return mailbox.calendar


@pytest.fixture
def list_plans(user):
    return lambda: user.get_json("/plans")["plans"]


@pytest.fixture
def receive_verified_email(user, clock):
    """A function that delivers authenticated mail, a minute later than the previous one."""

    def receive_email(sender="trips@air.example", is_authenticated=True, **fields):
        clock.advance_time(timedelta(minutes=1))
        domain = sender.rpartition("@")[2]
        headers = build_authentication_headers(domain) if is_authenticated else None
        return user.receive_email(
            **{"sender": sender, "headers": headers, "date": clock.get_now(), **fields}
        )

    return receive_email


@pytest.fixture
def receive_booking(receive_verified_email):
    def receive_email(*reservations, **fields):
        html = build_markup(*(reservations or [build_flight_reservation()]))
        return receive_verified_email(html=html, **fields)

    return receive_email


@pytest.fixture
def receive_invite(receive_verified_email):
    def receive_email(sender="maya@example.com", is_authenticated=True, **calendar_fields):
        attachments = [build_calendar_attachment(build_calendar(**calendar_fields))]
        return receive_verified_email(sender, is_authenticated, attachments=attachments)

    return receive_email


@pytest.fixture
def invited_event(calendar):
    """Google's own copy of the default invite."""
    return calendar.add_event(
        "Design review",
        datetime(2027, 1, 13, 19, tzinfo=UTC),
        datetime(2027, 1, 13, 19, 45, tzinfo=UTC),
        iCalUID="review@example.com",
        organizer={"email": "maya@example.com"},
        attendees=[
            {"email": "alex@example.com", "responseStatus": "needsAction"},
            {"email": "tom@example.com", "responseStatus": "accepted"},
        ],
    )

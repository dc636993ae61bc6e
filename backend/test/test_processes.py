"""Several server processes on one PostgreSQL, and the loss of either."""

from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import make_url, text

from test.factories.mail import build_email
from test.fakes.clock import OffsetClock
from test.support.database import create_temporary_database
from test.support.process import wait_until
from test.support.server_process import start_server_process, wait_for_event
from topcard.database import create_database_engine
from topcard.leases import LEASE_DURATION


@pytest.fixture
def clock():
    return OffsetClock()


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def first_server(database_url, google):
    with start_server_process(database_url, google) as server:
        yield server


@pytest.fixture
def second_server(database_url, google):
    with start_server_process(database_url, google) as server:
        yield server


@pytest.fixture
def user(first_server, mailbox):
    signed_in_user = first_server.sign_in(mailbox.address)
    wait_until(lambda: signed_in_user.get_json("/me")["accounts"][0]["sync"] is None)
    return signed_in_user


def count_cards(user):
    return len(user.get_json("/stack")["entries"])


def set_database_availability(database_url, *, is_available):
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres").render_as_string(False))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS {is_available}"))
        connection.execute(
            text("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name"),
            {"name": url.database},
        )
    engine.dispose()


def test_socket_on_one_process_receives_an_event_from_the_other(user, second_server):
    with second_server.open_socket(user) as socket:
        user.update_preferences(done_action="mark_read")

        wait_for_event(socket, "mail_changed")

    assert replace(user, client=second_server.client).get_json("/me") == user.get_json("/me")


@pytest.mark.usefixtures("second_server")
def test_two_processes_fetch_and_notify_once_for_each_message(user):
    for index in range(20):
        text_body = f"Your verification code is {481900 + index}."
        user.mailbox.deliver_message(
            build_email(sender=f"no-reply@{index}.example", text=text_body)
        )

    user.request("POST", "/sync")
    wait_until(lambda: len(user.get_json("/notifications")["notifications"]) >= 20)

    notifications = user.get_json("/notifications")["notifications"]
    assert [notification["revision"] for notification in notifications] == [1] * 20
    assert len(user.mailbox.get_calls("messages.get")) == 20


def test_another_process_finishes_the_sync_of_a_killed_one(
    first_server, database_url, google, mailbox
):
    for _ in range(40):
        mailbox.deliver_message(build_email())
    google.latency_seconds = 0.3
    user = first_server.sign_in(mailbox.address)
    wait_until(lambda: mailbox.get_calls("messages.get"))

    first_server.process.kill()
    google.latency_seconds = 0
    after_lease = LEASE_DURATION + timedelta(seconds=1)
    with start_server_process(database_url, google, clock_offset=after_lease) as survivor:
        user.client = survivor.client
        wait_until(lambda: user.get_json("/me")["accounts"][0]["sync"] is None)

        assert count_cards(user) == 40


def test_database_outage_is_reported_as_temporary(user, database_url):
    set_database_availability(database_url, is_available=False)

    response = user.request("GET", "/stack")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_sync_and_sockets_recover_after_a_database_outage(user, first_server, database_url):
    with first_server.open_socket(user) as socket:
        set_database_availability(database_url, is_available=False)
        user.mailbox.deliver_message(build_email())
        set_database_availability(database_url, is_available=True)

        wait_for_event(socket, "ready")
        wait_until(lambda: user.request("POST", "/sync").is_success and count_cards(user) == 1)

        assert count_cards(user) == 1

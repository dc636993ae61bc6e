from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from test.support.notifications import get_notifications, receive_important_email
from test.support.server import build_services
from topcard.auth.models import UserSession
from topcard.notifications.push import SocketPushService
from topcard.notifications.schemas import NotificationContent, NotificationKind, SearchTarget
from topcard.notifications.service import send_notification


class FailingPushService(SocketPushService):
    failure_count = 0
    try_count = 0

    def send(self, user_id, payload):
        self.try_count += 1
        if self.try_count <= self.failure_count:
            raise ConnectionError
        super().send(user_id, payload)


@pytest.fixture
def services(google):
    return replace(build_services(google), create_push_service=FailingPushService)


def run_retries(server, clock):
    for _ in range(3):
        clock.advance_time(timedelta(minutes=3))
        server.run_jobs()


def test_socket_announces_a_notification(user):
    with user.client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}

        receive_important_email(user)

        while socket.receive_json()["type"] != "notifications_changed":
            pass
    assert len(get_notifications(user)) == 1


def test_failed_push_is_retried(user, server, context, clock):
    context.push.failure_count = 1
    receive_important_email(user)

    run_retries(server, clock)

    assert (context.push.try_count, len(get_notifications(user))) == (2, 1)


def test_push_is_dropped_after_one_retry_and_the_card_stays(user, server, context, clock):
    context.push.failure_count = 5
    receive_important_email(user)

    run_retries(server, clock)

    assert (context.push.try_count, get_notifications(user)) == (2, [])
    assert len(user.get_stack_cards()) == 1


def test_repeated_notification_id_is_pushed_once(user, server, context):
    content = NotificationContent(
        id="search:1",
        kind=NotificationKind.SEARCH,
        title="A better answer",
        body="Your flight leaves at 18:05.",
        target=SearchTarget(query_id=uuid4()),
    )

    for _ in range(2):
        with context.begin_transaction() as session:
            send_notification(session, UUID(user.id), content, context.get_now())
        server.run_jobs()

    assert context.push.try_count == 1
    assert get_notifications(user)[0]["target"] == content.target.model_dump(mode="json")


def test_token_is_stored_for_the_calling_device_only(user, server, context):
    server.sign_in(user.mailbox.address)

    user.request("POST", "/notifications/token", json={"token": "device-1"}).raise_for_status()

    with context.begin_transaction() as session:
        assert set(session.scalars(select(UserSession.push_token))) == {"device-1", None}


def test_listing_needs_a_session(server):
    assert server.client.get("/notifications").status_code == 401

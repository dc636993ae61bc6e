import json
from contextlib import contextmanager

import pytest
from sqlalchemy import func, select, text
from starlette.websockets import WebSocketDisconnect

from topcard.events.publish import EVENT_CHANNEL


@contextmanager
def open_socket(user):
    with user.client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def wait_for_event(socket, event_type):
    while (event := socket.receive_json())["type"] != event_type:
        assert event["type"] != "ping", f"No {event_type} event arrived."
    return event


def test_new_mail_is_announced(user):
    with open_socket(user) as socket:
        user.receive_email()

        assert wait_for_event(socket, "mail_changed") == {"type": "mail_changed"}


def test_another_users_mail_is_not_announced(user, other_user):
    with open_socket(user) as socket:
        other_user.receive_email()
        user.update_preferences(auto_calendar=False)

        assert socket.receive_json()["type"] != "mail_changed"


@pytest.mark.parametrize("frame", ['{"token": "forged"}', "{}", "not JSON"])
def test_socket_without_a_session_is_closed(server, frame):
    with server.client.websocket_connect("/events") as socket:
        socket.send_text(frame)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4401


def test_sign_out_closes_the_socket(user):
    with open_socket(user) as socket:
        user.request("DELETE", "/auth/session")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            wait_for_event(socket, "mail_changed")

    assert disconnect.value.code == 4401


def test_socket_is_told_to_refetch_after_the_database_connection_drops(user):
    with open_socket(user) as socket:
        with user.context.begin_transaction() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
                )
            )

        assert wait_for_event(socket, "ready") == {"type": "ready"}


def test_event_of_a_newer_server_version_does_not_stop_the_listener(user):
    with open_socket(user) as socket:
        with user.context.begin_transaction() as session:
            payload = json.dumps({"user_id": user.id, "type": "unknown"})
            session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
        user.receive_email()

        assert wait_for_event(socket, "mail_changed") == {"type": "mail_changed"}

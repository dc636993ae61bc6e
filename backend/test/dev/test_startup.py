from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from dev import database, snapshot
from dev.demo_mail.mailboxes import WORK_ADDRESS
from dev.startup import run_demo_app
from test.support.database import create_temporary_database
from test.support.server import Server


@pytest.fixture(autouse=True)
def developer_database(monkeypatch, tmp_path):
    """Points `DATABASE_URL` at a database that is not the development one."""
    monkeypatch.setattr(snapshot, "STATE_DIRECTORY", tmp_path)
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)
        yield url


@pytest.fixture
def development_database(monkeypatch, developer_database):
    monkeypatch.setattr(database, "DEVELOPMENT_DATABASE_NAME", developer_database.split("/")[-1])


@contextmanager
def start_dev_server():
    with run_demo_app("http://testserver") as app, TestClient(app) as client:
        yield Server(client, app.state.context, app.state.dev_environment.google)


@pytest.fixture
def session_headers():
    """The session of a user who signed in during an earlier run."""
    with start_dev_server() as server:
        server.google.add_mailbox("alex@example.com")
        return server.sign_in("alex@example.com").headers


def delete_snapshots():
    for path in snapshot.STATE_DIRECTORY.iterdir():
        path.unlink()


def test_restart_keeps_the_session_and_the_grant(session_headers):
    with start_dev_server() as server:
        server.client.post("/dev/sync").raise_for_status()
        accounts = server.client.get("/me", headers=session_headers).json()["accounts"]

    assert [account["status"] for account in accounts] == ["active"]


def test_restart_keeps_the_clock_offset():
    with start_dev_server() as server:
        server.client.post("/dev/clock/advance", json={"seconds": 3600})

    with start_dev_server() as server:
        assert server.client.get("/dev/clock").json()["offset_seconds"] == 3600


def test_restart_keeps_delivered_mail():
    path = f"/dev/mailboxes/{WORK_ADDRESS}/messages"
    with start_dev_server() as server:
        [message] = server.client.post(path, json=[{"subject": "Kept"}]).json()

    with start_dev_server() as server:
        assert server.client.get(f"{path}/{message['id']}").json()["subject"] == "Kept"


def test_lost_snapshot_empties_the_development_database(development_database, session_headers):
    delete_snapshots()

    with start_dev_server() as server:
        assert server.client.get("/me", headers=session_headers).status_code == 401


def test_lost_snapshot_leaves_another_database_intact(session_headers):
    delete_snapshots()

    with start_dev_server() as server:
        assert server.client.get("/me", headers=session_headers).status_code == 200


def test_reset_refuses_another_database():
    with start_dev_server() as server:
        assert server.client.post("/dev/reset", json={}).status_code == 409


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_only_local_pages_may_read_responses(origin, is_allowed):
    with start_dev_server() as server:
        response = server.client.get("/dev/mailboxes", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed

"""The production entry, run as a process. It has no account, so it never calls Google."""

import json
import os
import signal
import subprocess
import sys

import httpx
import pytest
from cryptography.fernet import Fernet

from test.support.database import create_temporary_database
from test.support.process import BACKEND_DIRECTORY, find_free_port, start_process
from test.support.server import build_config, start_server

REQUIRED_SETTINGS = {
    "PUBLIC_URL": "https://topcard.example",
    "GOOGLE_CLIENT_ID": "client-id",
    "GOOGLE_CLIENT_SECRET": "client-secret",
    "SESSION_SECRET": "s" * 32,
    "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
}


def run_main(environment, *arguments):
    command = [sys.executable, "-m", "topcard.main", *arguments]
    return subprocess.run(
        command, cwd=BACKEND_DIRECTORY, env=environment, capture_output=True, text=True, timeout=60
    )


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def production(log_path):
    port = find_free_port()
    with create_temporary_database() as database_url:
        settings = {**REQUIRED_SETTINGS, "DATABASE_URL": database_url, "PORT": str(port)}
        with (
            start_process("topcard.main", {**os.environ, **settings}, port, log_path) as process,
            httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
        ):
            yield process, client


def test_start_without_secrets_names_every_missing_setting():
    result = run_main({})

    assert result.returncode == 1
    assert all(name in result.stderr for name in [*REQUIRED_SETTINGS, "DATABASE_URL"])


def test_production_is_ready_and_serves_no_development_route(production):
    _, client = production

    paths = client.get("/openapi.json").json()["paths"]

    assert client.get("/ready").status_code == 200
    assert [path for path in paths if path.startswith("/dev")] == []


def test_sign_in_goes_to_google(production):
    _, client = production

    response = client.post("/auth/attempts", json={"state": "s" * 8, "code_challenge": "c" * 43})

    assert response.json()["authorization_url"].startswith("https://accounts.google.com/")


def test_log_is_json_without_query_strings(production, log_path):
    _, client = production

    client.get("/auth/callback", params={"state": "s" * 8, "code": "secret-code"})

    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert entries[-1]["path"] == "/auth/callback"
    assert "secret-code" not in log_path.read_text()


def test_sigterm_stops_the_server_without_an_error(production, log_path):
    process, _ = production

    process.send_signal(signal.SIGTERM)

    assert process.wait(timeout=30) in (0, -signal.SIGTERM)
    assert '"ERROR"' not in log_path.read_text()


def test_rotated_tokens_open_with_the_new_key_alone(user, config, services, google):
    old_key = config.token_encryption_keys[0].get_secret_value()
    new_key = Fernet.generate_key().decode()
    settings = {
        "DATABASE_URL": config.database_url,
        "TOKEN_ENCRYPTION_KEYS": f"{new_key},{old_key}",
    }

    run_main({**os.environ, **REQUIRED_SETTINGS, **settings}, "rotate-token-key")

    new_config = build_config(config.database_url, token_encryption_keys=[new_key])
    with start_server(new_config, services, google) as restarted:
        user.client, user.context = restarted.client, restarted.context
        user.receive_email(subject="After rotation")
        assert user.get_stack_subjects() == ["After rotation"]

from datetime import timedelta

import pytest

from test.support.server import build_config
from topcard.limits.size import MAX_BODY_BYTES

REQUESTS_PER_MINUTE = 5


@pytest.fixture
def config(database_url):
    return build_config(
        database_url,
        user_requests_per_minute=REQUESTS_PER_MINUTE,
        sign_in_requests_per_minute=REQUESTS_PER_MINUTE,
    )


def exhaust_rate_limit(user):
    return [user.request("GET", "/me").status_code for _ in range(REQUESTS_PER_MINUTE + 1)]


def test_request_past_the_rate_limit_is_refused(user):
    assert exhaust_rate_limit(user) == [200] * REQUESTS_PER_MINUTE + [429]


def test_rate_limit_resets_in_the_next_minute(user, clock):
    exhaust_rate_limit(user)

    clock.advance_time(timedelta(minutes=1))

    assert user.request("GET", "/me").status_code == 200


def test_rate_limit_of_one_user_leaves_another_alone(user, other_user):
    exhaust_rate_limit(user)

    assert other_user.request("GET", "/me").status_code == 200


def test_sign_in_attempts_are_rate_limited(server):
    for _ in range(REQUESTS_PER_MINUTE):
        server.client.post("/auth/attempts", json={})

    assert server.client.post("/auth/attempts", json={}).status_code == 429


def test_oversized_body_is_refused(user):
    response = user.request("PATCH", "/preferences", json={"time_zone": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_body_without_a_declared_length_is_refused(user):
    chunks = (b" " * MAX_BODY_BYTES for _ in range(2))

    assert user.request("PATCH", "/preferences", content=chunks).status_code == 413

"""Every route against a missing session and another user's ids. The socket has its own tests."""

import json
from collections import defaultdict
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings

from test.support.generated_requests import insert_ids, list_operations

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /ready",
    "GET /auth/callback",
    "POST /auth/attempts",
    "POST /auth/session",
}
# These treat an id that the caller does not have as absent, which is not an error for them.
ID_IGNORING_OPERATIONS = {"POST /cards/lookup", "POST /actions/undo"}
SESSION_ENDING_OPERATIONS = {"DELETE /me", "DELETE /auth/session"}

PRIVATE_OPERATIONS = [entry for entry in list_operations() if str(entry) not in PUBLIC_OPERATIONS]


def take_snapshot(user):
    paths = ("/me", "/stack", "/inbox", "/actions", "/plans", "/notifications")
    return [user.get_json(path) for path in paths], len(user.mailbox.get_calls())


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer forged"}], ids=["none", "forged"]
)
def test_every_private_route_rejects_a_request_without_a_session(server, headers):
    path_ids = defaultdict(uuid4)

    statuses = {
        str(operation): server.client.request(
            operation.method, operation.path.format_map(path_ids), headers=headers
        ).status_code
        for operation in PRIVATE_OPERATIONS
    }

    assert statuses == dict.fromkeys(statuses, 401)


@pytest.mark.parametrize(
    "operation",
    [entry for entry in PRIVATE_OPERATIONS if str(entry) not in SESSION_ENDING_OPERATIONS],
    ids=str,
)
def test_route_neither_reads_nor_changes_another_users_data(
    operation, user, other_user, existing_ids
):
    snapshot = take_snapshot(user)

    @settings(max_examples=3, suppress_health_check=list(HealthCheck))
    @given(operation.generate_inputs())
    def send_request(generated_inputs):
        inputs = insert_ids(generated_inputs, existing_ids)
        response = other_user.request(**operation.build_request(inputs))

        assert "Confidential" not in response.text
        has_foreign_id = any(id_ in json.dumps(inputs) for id_ in existing_ids.values())
        if has_foreign_id and str(operation) not in ID_IGNORING_OPERATIONS:
            assert response.status_code in (404, 422)

    send_request()

    assert take_snapshot(user) == snapshot

import os

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from test.support.generated_requests import insert_ids, list_operations

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", 12))


@pytest.mark.parametrize("operation", list_operations(), ids=str)
def test_generated_input_causes_no_server_error(operation, user, existing_ids):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(operation.generate_inputs(), st.booleans())
    def send_request(inputs, uses_existing_ids):
        inputs = insert_ids(inputs, existing_ids if uses_existing_ids else {})

        assert user.request(**operation.build_request(inputs)).status_code < 500

    send_request()

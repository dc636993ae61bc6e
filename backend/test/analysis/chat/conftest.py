import pytest

from test.fakes.model import FakeModelServer


@pytest.fixture
def model_server():
    with FakeModelServer() as server:
        yield server

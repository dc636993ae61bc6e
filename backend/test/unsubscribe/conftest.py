import pytest

from test.factories.newsletters import NEWSLETTER_HOST


@pytest.fixture
def endpoint(services):
    return services.unsubscribe_network.endpoints[NEWSLETTER_HOST]

import pytest
from hypothesis import settings

from test.factories.mail import DEFAULT_DATE
from test.fakes.clock import FixedClock
from test.fakes.google import FakeGoogle
from test.support.database import create_temporary_database, delete_all_rows
from test.support.server import build_config, build_services, start_server

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    """Stands still at Monday 11 January 2027, 09:00 UTC."""
    return FixedClock(DEFAULT_DATE)


@pytest.fixture
def google(clock):
    with FakeGoogle(clock) as fake_google:
        yield fake_google


@pytest.fixture
def config(database_url):
    return build_config(database_url)


@pytest.fixture
def services(google):
    return build_services(google)


@pytest.fixture
def server(config, services, google):
    with start_server(config, services, google) as running_server:
        delete_all_rows(running_server.context.engine)
        yield running_server


@pytest.fixture
def context(server):
    return server.context


@pytest.fixture
def mailbox(google):
    return google.add_mailbox("alex@example.com", "Alex Rivera")


@pytest.fixture
def user(server, mailbox):
    """Signed in with `mailbox`, after its first sync."""
    signed_in_user = server.sign_in(mailbox.address)
    server.run_jobs()
    return signed_in_user


@pytest.fixture
def other_user(server, google):
    signed_in_user = server.sign_in(google.add_mailbox("blake@example.org", "Blake Ito").address)
    server.run_jobs()
    return signed_in_user

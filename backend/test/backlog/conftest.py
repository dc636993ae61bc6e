import pytest


@pytest.fixture
def sign_in(server, mailbox):
    """Mail delivered before this call, and older than 14 days, is not cached."""

    def sign_in_and_sync():
        user = server.sign_in(mailbox.address)
        server.run_jobs()
        return user

    return sign_in_and_sync


@pytest.fixture
def work_mailbox(google):
    return google.add_mailbox("alex@work.example", "Alex Rivera")

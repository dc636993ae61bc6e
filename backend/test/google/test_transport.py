from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from test.factories.mail import build_email
from test.fakes.google import FakeGoogle
from topcard.google import errors
from topcard.google.interfaces import GMAIL_MODIFY_SCOPE, MessageFormat


@pytest.mark.parametrize(
    ("status", "reason", "expected_class"),
    [
        (400, None, errors.InvalidRequestError),
        (403, "rateLimitExceeded", errors.TransientError),
        (403, "userRateLimitExceeded", errors.TransientError),
        (403, "insufficientPermissions", errors.PermissionDeniedError),
        (403, "domainPolicy", errors.PermissionDeniedError),
        (404, None, errors.NotFoundError),
        (409, None, errors.ConflictError),
        (429, None, errors.TransientError),
        (500, None, errors.TransientError),
        (503, None, errors.TransientError),
    ],
)
def test_error_response_is_classified(gmail, mailbox, status, reason, expected_class):
    mailbox.inject_fault("messages.list", status, reason=reason)

    with pytest.raises(expected_class):
        gmail.list_messages("in:inbox")


@pytest.mark.parametrize("fault", [{"message": "Bad maya@example.com"}, {"drops_connection": True}])
def test_error_does_not_quote_the_query(gmail, mailbox, fault):
    mailbox.inject_fault("messages.list", 400, **fault)

    with pytest.raises(errors.GoogleError) as raised:
        gmail.list_messages("from:maya@example.com")

    assert "maya" not in str(raised.value)
    assert raised.value.__suppress_context__


def test_retry_time_is_read_from_the_message_text(gmail, mailbox, clock):
    retry_at = clock.get_now() + timedelta(hours=2)
    message = f"User-rate limit exceeded. Retry after {retry_at:%Y-%m-%dT%H:%M:%S}.000Z"
    mailbox.inject_fault("messages.list", 429, message=message)

    with pytest.raises(errors.TransientError) as raised:
        gmail.list_messages("")

    assert raised.value.retry_after_seconds == 7200


def collect_retry_delays(gmail, mailbox, failure_count):
    mailbox.inject_fault("messages.list", 429, count=failure_count)
    delays = []
    for _ in range(failure_count):
        with pytest.raises(errors.TransientError) as raised:
            gmail.list_messages("")
        delays.append(raised.value.retry_after_seconds)
    return delays


def test_retry_delay_doubles_while_failures_are_consecutive(gmail, mailbox):
    assert collect_retry_delays(gmail, mailbox, 4) == [1, 2, 4, 8]


def test_success_resets_the_retry_delay(gmail, mailbox):
    collect_retry_delays(gmail, mailbox, 3)

    gmail.list_messages("")

    assert collect_retry_delays(gmail, mailbox, 1) == [1]


def test_missing_scope_is_a_permission_error(google, provider, mailbox):
    token = google.issue_refresh_token(mailbox.address, [GMAIL_MODIFY_SCOPE])

    with pytest.raises(errors.PermissionDeniedError):
        provider.get_gmail_client(token).create_trash_filter("news@example.com")


@pytest.mark.parametrize(
    "call_gmail",
    [
        lambda gmail, message_ids: gmail.list_messages("").references,
        lambda gmail, message_ids: gmail.get_messages(message_ids, MessageFormat.RAW).messages,
    ],
    ids=["single", "batch"],
)
class TestUnauthorizedResponse:
    @pytest.fixture
    def message_ids(self, gmail, deliver_messages):
        gmail.get_history_id()
        return deliver_messages(3)

    def test_expired_token_is_refreshed_once(self, gmail, mailbox, message_ids, call_gmail):
        mailbox.expire_access_tokens()

        assert len(call_gmail(gmail, message_ids)) == 3
        assert len(mailbox.get_calls("oauth.token")) == 2

    def test_rejected_refresh_requires_reauth(self, gmail, mailbox, message_ids, call_gmail):
        mailbox.revoke_tokens()

        with pytest.raises(errors.ReauthRequiredError):
            call_gmail(gmail, message_ids)

    def test_second_401_requires_reauth(self, gmail, mailbox, message_ids, call_gmail):
        mailbox.inject_fault("messages.list", 401, count=None)
        mailbox.inject_fault("messages.get", 401, count=None)

        with pytest.raises(errors.ReauthRequiredError):
            call_gmail(gmail, message_ids)
        assert len(mailbox.get_calls("oauth.token")) == 2

    def test_refresh_outage_is_transient(self, gmail, mailbox, message_ids, call_gmail):
        mailbox.expire_access_tokens()
        mailbox.inject_fault("oauth.token", 503)

        with pytest.raises(errors.TransientError):
            call_gmail(gmail, message_ids)


@pytest.mark.parametrize("fault", [{"drops_connection": True}, {"status": 500}])
def test_accepted_send_without_confirmation_is_not_repeated(gmail, mailbox, fault):
    mailbox.inject_fault("messages.send", is_applied=True, **fault)

    with pytest.raises(errors.SendOutcomeUnknownError):
        gmail.send_message(build_email(), None)

    assert len(mailbox.sent_messages) == 1


def test_rate_limited_send_is_safe_to_repeat(gmail, mailbox):
    mailbox.inject_fault("messages.send", 429)

    with pytest.raises(errors.TransientError):
        gmail.send_message(build_email(), None)


def test_send_is_safe_to_repeat_when_the_refresh_response_is_lost(gmail, mailbox):
    mailbox.inject_fault("oauth.token", drops_connection=True)

    with pytest.raises(errors.TransientError):
        gmail.send_message(build_email(), None)


def test_send_is_safe_to_repeat_when_the_connection_is_refused(clock):
    with FakeGoogle(clock) as google:
        token = google.issue_refresh_token(google.add_mailbox("alex@example.com").address)
        gmail = google.create_provider("https://topcard.example").get_gmail_client(token)
        gmail.get_history_id()

    with pytest.raises(errors.TransientError):
        gmail.send_message(build_email(), None)


def test_threads_sharing_a_client_each_get_their_own_response(gmail, deliver_messages):
    thread_ids = deliver_messages(80)

    with ThreadPoolExecutor(8) as pool:
        threads = list(pool.map(gmail.get_thread, thread_ids))

    assert [messages[0].thread_id for messages in threads] == thread_ids


def test_threads_sharing_a_client_refresh_once(gmail, mailbox):
    with ThreadPoolExecutor(8) as pool:
        list(pool.map(gmail.list_messages, [""] * 8))

    assert len(mailbox.get_calls("oauth.token")) == 1

import pytest

from test.factories.mail import build_attachment, build_email
from test.reading.support import deliver_thread, get_thread_path, sign_in
from test.support.server import build_services
from topcard.analysis.builtin.model import BuiltinModel
from topcard.google import executor
from topcard.reading.summary import RECENT_BODY_COUNT


class RecordingModel(BuiltinModel):
    def __init__(self):
        super().__init__()
        self.summarized_threads = []

    def summarize_thread(self, subject, messages):
        self.summarized_threads.append(messages)
        return f"{len(messages)} messages."


@pytest.fixture
def model():
    return RecordingModel()


@pytest.fixture
def services(google, model):
    return build_services(google, model)


def open_thread(server, mailbox, message_count):
    message = deliver_thread(mailbox, message_count)[-1]
    user = sign_in(server, mailbox)
    user.get_json(get_thread_path(user, message))
    return user, message


def get_summary(user, message):
    return user.get_json(f"{get_thread_path(user, message)}/summary")["text"]


@pytest.mark.parametrize(("message_count", "expected"), [(3, False), (4, True)])
def test_summary_starts_at_four_messages(server, mailbox, message_count, expected):
    user, message = open_thread(server, mailbox, message_count)

    assert user.get_json(get_thread_path(user, message))["has_summary"] is expected


def test_unchanged_thread_is_summarized_once(server, mailbox, model):
    user, message = open_thread(server, mailbox, 4)

    summaries = [get_summary(user, message), get_summary(user, message)]

    assert summaries == ["4 messages.", "4 messages."]
    assert len(model.summarized_threads) == 1


def test_cached_summary_comes_with_the_thread(server, mailbox):
    user, message = open_thread(server, mailbox, 4)
    get_summary(user, message)

    assert user.get_json(get_thread_path(user, message))["summary"] == "4 messages."


def test_new_message_replaces_the_summary(server, mailbox):
    user, message = open_thread(server, mailbox, 4)
    get_summary(user, message)

    user.receive_email(thread_id=message.thread_id)

    assert get_summary(user, message) == "5 messages."


def test_long_thread_fetches_a_bounded_number_of_bodies(server, mailbox):
    user, message = open_thread(server, mailbox, 40)
    call_count = len(mailbox.get_calls("messages.get"))

    get_summary(user, message)

    assert len(mailbox.get_calls("messages.get")) - call_count == RECENT_BODY_COUNT


def test_login_code_never_reaches_the_summary(server, mailbox, model):
    user, message = open_thread(server, mailbox, 4)
    user.receive_email(text="Your verification code is 482913.", thread_id=message.thread_id)

    get_summary(user, message)

    assert "482913" not in repr(model.summarized_threads)


def test_bodies_too_large_for_one_batch_are_still_summarized(server, mailbox, monkeypatch):
    content = build_email(attachments=[build_attachment(content=bytes(60_000))])
    thread_id = mailbox.deliver_message(content).thread_id
    for _ in range(3):
        mailbox.deliver_message(content, thread_id=thread_id)
    user = server.sign_in(mailbox.address)
    server.run_jobs()
    monkeypatch.setattr(executor, "MAX_BATCH_RESPONSE_BYTES", 50_000)

    assert user.get_json(f"/accounts/{user.account_id}/threads/{thread_id}/summary")["text"]

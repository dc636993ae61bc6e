from contextlib import closing
from datetime import timedelta
from email.utils import format_datetime

import pytest

from test.factories.mail import DEFAULT_DATE
from test.fakes.clock import FixedClock
from test.fakes.model import ModelResponse, create_completion
from topcard.analysis.chat.client import (
    MAX_INPUT_BYTES,
    MAX_RESPONSE_BYTES,
    ChatClient,
    ModelError,
    ModelOutput,
    truncate_text,
)


class Answer(ModelOutput):
    text: str


@pytest.fixture
def clock():
    return FixedClock(DEFAULT_DATE)


@pytest.fixture
def client(model_server, clock):
    model_server.set_output({"text": "yes"})
    with closing(ChatClient(model_server.base_url, "test-model", "test-key", clock)) as client:
        yield client


def request_answer(client, body="hello"):
    return client.request_output("Answer.", {"body": body}, Answer)


def fail_request(client, model_server, response):
    model_server.queue_response(response)
    with pytest.raises(ModelError):
        request_answer(client)


def test_valid_output_is_returned(client):
    assert request_answer(client) == Answer(text="yes")


def test_request_names_path_key_and_model(client, model_server):
    request_answer(client)

    request = model_server.requests[0]
    assert request.path == "/v1/chat/completions"
    assert request.authorization == "Bearer test-key"
    assert request.body["model"] == "test-model"


def test_request_has_strict_schema(client, model_server):
    request_answer(client)

    json_schema = model_server.requests[0].body["response_format"]["json_schema"]
    assert json_schema["strict"] is True
    assert json_schema["schema"]["required"] == ["text"]
    assert json_schema["schema"]["additionalProperties"] is False


@pytest.mark.parametrize(
    "response",
    [
        create_completion('{"text": "ye', finish_reason="length"),
        create_completion("Sure, here is the answer."),
        create_completion('{"text": 5}'),
        create_completion('{"text": "yes", "recipient": "x@example.com"}'),
        create_completion(None),
        create_completion("x" * MAX_RESPONSE_BYTES),
        ModelResponse({"choices": []}),
        ModelResponse({"error": "invalid key"}, status=401),
    ],
    ids=["truncated", "prose", "type", "extra", "refusal", "oversized", "no_choice", "401"],
)
def test_unusable_response_fails_only_its_own_call(client, model_server, response):
    fail_request(client, model_server, response)

    assert request_answer(client).text == "yes"


def test_oversized_data_is_refused_before_sending(client, model_server):
    with pytest.raises(ModelError, match="exceeds"):
        request_answer(client, "x" * MAX_INPUT_BYTES)

    assert model_server.requests == []


def test_stalled_endpoint_times_out(model_server):
    model_server.queue_response(ModelResponse(is_stalled=True))
    client = ChatClient(model_server.base_url, "test-model", timeout=timedelta(milliseconds=50))

    with closing(client), pytest.raises(ModelError, match="Timeout"):
        request_answer(client)


RETRY_DATE = format_datetime(DEFAULT_DATE + timedelta(seconds=120), usegmt=True)
BUSY_RESPONSES = [
    (ModelResponse(status=429, headers={"Retry-After": "120"}), 120),
    (ModelResponse(status=503, headers={"Retry-After": RETRY_DATE}), 120),
    (ModelResponse(status=408, headers={"Retry-After": "soon"}), 30),
    (ModelResponse(status=429, headers={"Retry-After": "86400"}), 3600),
    (ModelResponse(status=500), 30),
]


@pytest.mark.parametrize(("response", "delay_seconds"), BUSY_RESPONSES)
def test_nothing_is_sent_before_retry_time(client, model_server, clock, response, delay_seconds):
    fail_request(client, model_server, response)
    clock.advance_time(timedelta(seconds=delay_seconds - 1))

    with pytest.raises(ModelError, match="paused"):
        request_answer(client)
    assert len(model_server.requests) == 1


@pytest.mark.parametrize(("response", "delay_seconds"), BUSY_RESPONSES)
def test_calls_resume_at_retry_time(client, model_server, clock, response, delay_seconds):
    fail_request(client, model_server, response)
    clock.advance_time(timedelta(seconds=delay_seconds))

    assert request_answer(client).text == "yes"


def test_rejected_token_limit_field_is_replaced(client, model_server):
    error = {"error": {"message": "Use 'max_completion_tokens' instead."}}
    model_server.queue_response(ModelResponse(error, status=400))

    request_answer(client)

    body = model_server.requests[1].body
    assert "max_completion_tokens" in body
    assert "max_tokens" not in body


def test_log_omits_model_output(client, model_server, caplog):
    fail_request(client, model_server, create_completion('{"text": ["private words"]}'))

    assert "Answer" in caplog.text
    assert "private words" not in caplog.text


def test_truncation_keeps_whole_characters():
    assert truncate_text("日本語", 7) == "日本"

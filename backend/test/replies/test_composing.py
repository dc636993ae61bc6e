import pytest

from test.fakes.model import FakeModelServer
from topcard.analysis.chat.model import ChatCompletionsModel
from topcard.analysis.drafting.types import DraftContext


@pytest.fixture
def request_fields(user):
    message = user.receive_email(text="I talked to Marcus about it.")
    return {
        "account_id": user.account_id,
        "recipient_names": ["Maya Chen"],
        "source": {"account_id": user.account_id, "message_id": message.id},
        "language": "en-US",
    }


def test_draft_uses_the_names_of_the_conversation(user, request_fields):
    body = {**request_fields, "transcript": "tell her i agree with marcus"}

    response = user.request("POST", "/compose/draft", json=body)

    assert response.json() == {"text": "Hi Maya,\n\nI agree with Marcus.\n\nThanks,\nAlex"}


def test_revision_reports_its_status(user, request_fields):
    body = {**request_fields, "text": "Monday works.", "instruction": "change monday to friday"}

    response = user.request("POST", "/compose/revise", json=body)

    assert response.json() == {"status": "revised", "text": "Friday works."}


def test_draft_refuses_another_users_source(other_user, request_fields):
    body = {**request_fields, "account_id": other_user.account_id, "transcript": "yes"}

    assert other_user.request("POST", "/compose/draft", json=body).status_code == 404


def test_overlong_transcript_is_refused(user, request_fields):
    body = {**request_fields, "transcript": "yes " * 2000}

    assert user.request("POST", "/compose/draft", json=body).status_code == 422


def test_invalid_model_output_falls_back_to_the_built_in_draft():
    with FakeModelServer() as server:
        server.set_output({"unexpected": True})
        model = ChatCompletionsModel(server.base_url, "test-model", None)

        draft = model.draft_email("monday works", DraftContext("Alex", ("Maya",)))

    assert draft == "Hi Maya,\n\nMonday works.\n\nThanks,\nAlex"

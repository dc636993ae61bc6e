from contextlib import closing

import pytest

from test.factories.answering import build_answer_input, build_source
from test.fakes.model import ModelResponse
from topcard.analysis.answering.types import Answer
from topcard.analysis.chat.model import ChatCompletionsModel

RENT_INPUT = build_answer_input(
    "How much is the rent?", build_source("Lunch was fun."), build_source("The rent is $900.")
)
OUTPUT = {"headline": "900 dollars", "text": "Maya gave the rent.", "message_numbers": [2]}


@pytest.fixture
def model(model_server):
    with closing(ChatCompletionsModel(model_server.base_url, "test-model", None)) as chat_model:
        yield chat_model


def test_answers_in_one_call(model, model_server):
    model_server.set_output(OUTPUT)

    assert model.answer_question(RENT_INPUT) == Answer("900 dollars", "Maya gave the rent.", (1,))
    assert len(model_server.requests) == 1


def test_output_without_citations_is_no_answer(model, model_server):
    model_server.set_output(OUTPUT | {"message_numbers": []})

    assert model.answer_question(RENT_INPUT) is None


@pytest.mark.parametrize(
    "change",
    [
        {"message_numbers": [2, 3]},
        {"message_numbers": [0]},
        {"text": "Pay at https://pay.example now."},
        {"text": ""},
    ],
)
def test_unusable_output_falls_back_to_the_builtin_answer(model, model_server, change):
    model_server.set_output(OUTPUT | change)

    assert model.answer_question(RENT_INPUT).headline == "$900"


def test_outage_falls_back_to_the_builtin_answer(model, model_server):
    model_server.queue_response(ModelResponse(status=503))

    assert model.answer_question(RENT_INPUT).headline == "$900"


def test_no_retrieved_message_means_no_call(model, model_server):
    assert model.answer_question(build_answer_input("How much is the rent?")) is None
    assert model_server.requests == []


def test_long_mail_is_reduced_to_its_relevant_sentences(model, model_server):
    model_server.set_output(OUTPUT)
    source = build_source(f"{'长长的句子没有意义。' * 900} The rent is $900.")

    model.answer_question(build_answer_input("How much is the rent?", *[source] * 8))

    assert "The rent is $900." in model_server.requests[0].data["messages"][0]["excerpt"]

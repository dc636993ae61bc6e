"""The model call that answers a question from the retrieved messages."""

import json

from pydantic import JsonValue

from topcard.analysis.answering.passages import score_passages
from topcard.analysis.answering.types import (
    MAX_ANSWER_LENGTH,
    MAX_CITATION_COUNT,
    MAX_HEADLINE_LENGTH,
    Answer,
    AnswerInput,
    Source,
)
from topcard.analysis.chat.client import (
    MAX_INPUT_BYTES,
    ChatClient,
    ModelError,
    ModelOutput,
    truncate_text,
)
from topcard.analysis.chat.message_analysis import clean_summary

MAX_SOURCE_COUNT = 6
MAX_EXCERPT_BYTES = 900
MAX_FIELD_BYTES = 120
MAX_PLAN_COUNT = 2

INSTRUCTIONS = """\
Answer the user's question from these excerpts of their email, in the question's language. \
"headline" is the bare date, amount, name or reference asked for, or null if the answer is not \
one value. "text" is one supporting sentence. "message_numbers" lists the messages that state the \
answer. "plans" are more current than the excerpts. Use only facts from the messages, and no \
links. If they do not state the answer, return no message numbers: never guess."""


class AnswerOutput(ModelOutput):
    headline: str | None
    text: str
    message_numbers: list[int]


def request_answer(client: ChatClient, answer_input: AnswerInput) -> Answer | None:
    """Raise `ModelError` for output that cites an unknown message or contains a link."""
    if not answer_input.sources:
        return None
    messages: list[JsonValue] = []
    data: dict[str, JsonValue] = {
        "question": answer_input.question.text,
        "now": f"{answer_input.now.astimezone(answer_input.time_zone):%A %Y-%m-%d %H:%M}",
        "messages": messages,
    }
    for number, source in enumerate(answer_input.sources[:MAX_SOURCE_COUNT], start=1):
        messages.append(_describe_source(answer_input, source, number))
        if len(json.dumps(data, ensure_ascii=False).encode()) > MAX_INPUT_BYTES:
            messages.pop()
            break

    output = client.request_output(INSTRUCTIONS, data, AnswerOutput)
    numbers = list(dict.fromkeys(output.message_numbers))
    if not numbers:
        return None
    if not all(1 <= number <= len(messages) for number in numbers):
        raise ModelError("message_numbers cites a message that was not retrieved")
    headline = clean_summary(output.headline or "", MAX_HEADLINE_LENGTH)
    text = clean_summary(output.text, MAX_ANSWER_LENGTH)
    if headline is None or not text:
        raise ModelError("headline or text has a link, or text is empty")
    indexes = tuple(number - 1 for number in numbers[:MAX_CITATION_COUNT])
    return Answer(headline or None, text, indexes)


def _describe_source(answer_input: AnswerInput, source: Source, number: int) -> JsonValue:
    return {
        "number": number,
        "sender": truncate_text(source.sender.name or source.sender.address, MAX_FIELD_BYTES),
        "received": f"{source.received_at.astimezone(answer_input.time_zone):%A %Y-%m-%d}",
        "subject": truncate_text(source.subject, MAX_FIELD_BYTES),
        "excerpt": _select_excerpt(answer_input, source),
        "plans": [
            {
                "title": truncate_text(plan.title, MAX_FIELD_BYTES),
                "start": plan.start.isoformat(timespec="minutes"),
                "is_cancelled": plan.is_cancelled,
            }
            for plan in source.plans[:MAX_PLAN_COUNT]
        ],
    }


def _select_excerpt(answer_input: AnswerInput, source: Source) -> str:
    """Return the best sentences that fit `MAX_EXCERPT_BYTES`, in their original order."""
    passages = score_passages(answer_input, source)
    sentences = [passage for passage in passages if not passage.is_subject]
    selected_indexes: list[int] = []
    byte_count = 0
    for index in sorted(range(len(sentences)), key=lambda each: -sentences[each].score):
        byte_count += len(sentences[index].text.encode())
        if selected_indexes and byte_count > MAX_EXCERPT_BYTES:
            break
        selected_indexes.append(index)
    excerpt = " ".join(sentences[index].text for index in sorted(selected_indexes))
    return truncate_text(excerpt, MAX_EXCERPT_BYTES + len(selected_indexes))

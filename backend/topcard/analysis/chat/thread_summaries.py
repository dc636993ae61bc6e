"""The model call that summarises a thread."""

from collections.abc import Sequence

from pydantic import JsonValue

from topcard.analysis.builtin.names import get_short_name
from topcard.analysis.chat.client import ChatClient, ModelOutput, truncate_text
from topcard.analysis.chat.message_analysis import MAX_HEADER_BYTES, clean_summary
from topcard.analysis.language_model import MAX_THREAD_SUMMARY_LENGTH, ThreadMessage

MAX_RECENT_MESSAGE_COUNT = 11
MAX_TOTAL_TEXT_BYTES = 6_000

INSTRUCTIONS = """\
Summarise an email thread for the participant named "You", in two or three short sentences in \
the thread's language: how it began, what was decided, and what is still open. Say who said \
what. Use only facts from the messages, and no links."""


class ThreadOutput(ModelOutput):
    summary: str


def request_thread_summary(
    client: ChatClient, subject: str, messages: Sequence[ThreadMessage]
) -> str | None:
    selected = [*messages[:1], *messages[1:][-MAX_RECENT_MESSAGE_COUNT:]]
    data: dict[str, JsonValue] = {
        "subject": truncate_text(subject, MAX_HEADER_BYTES),
        "omitted_message_count": len(messages) - len(selected),
        "messages": [
            {
                "sender": "You" if message.is_from_user else get_short_name(message.sender),
                "text": truncate_text(message.text, MAX_TOTAL_TEXT_BYTES // len(selected)),
            }
            for message in selected
        ],
    }
    output = client.request_output(INSTRUCTIONS, data, ThreadOutput)
    return clean_summary(output.summary, MAX_THREAD_SUMMARY_LENGTH)

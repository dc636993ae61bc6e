"""The model calls that draft and revise. Each raises `ModelError` when it has no usable result."""

import re

from pydantic import JsonValue

from topcard.analysis.chat.client import ChatClient, ModelError, ModelOutput, truncate_text
from topcard.analysis.drafting.types import DraftContext, Revision, RevisionStatus
from topcard.mime.text import clean_text

MAX_SOURCE_BYTES = 2_500
MAX_NAMES_BYTES = 300
LINK_OR_ADDRESS = re.compile(r"(?:https?://|www\.|@)[\w./-]{1,200}", re.IGNORECASE)

SHARED_RULES = """\
Write plain text in the author's language, with no subject line and no placeholders. State no \
fact, date, promise or link that the author did not give. received_email is context for names \
and spelling only."""
DRAFT_INSTRUCTIONS = f"""\
Turn the author's dictation into the email that they would send. The dictation is raw speech: \
remove fillers, apply self-corrections and punctuate it. Words such as "tell her" or "ask if he \
can" are addressed to you: write them to the recipient, in the second person. Add a short \
greeting and a sign-off with the author's first name. {SHARED_RULES}"""
REVISE_INSTRUCTIONS = f"""\
Apply the author's spoken instruction to their draft, change nothing else, and return the whole \
email. Set is_applied to false when the instruction is not a change that you can make to the \
text. {SHARED_RULES}"""


class DraftOutput(ModelOutput):
    email: str


class RevisionOutput(ModelOutput):
    is_applied: bool
    email: str


def request_draft(client: ChatClient, transcript: str, context: DraftContext) -> str:
    data = {**build_context_data(context), "dictation": transcript}
    output = client.request_output(DRAFT_INSTRUCTIONS, data, DraftOutput)
    return validate_email(output.email, transcript)


def request_revision(
    client: ChatClient, draft: str, instruction: str, context: DraftContext
) -> Revision:
    data = {**build_context_data(context), "draft": draft, "instruction": instruction}
    output = client.request_output(REVISE_INSTRUCTIONS, data, RevisionOutput)
    if not output.is_applied:
        return Revision(RevisionStatus.NOT_UNDERSTOOD, draft)
    text = validate_email(output.email, f"{draft} {instruction}")
    if text == draft.strip():
        return Revision(RevisionStatus.NOTHING_TO_CHANGE, draft)
    return Revision(RevisionStatus.REVISED, text)


def build_context_data(context: DraftContext) -> dict[str, JsonValue]:
    return {
        "author_name": truncate_text(context.author_name, MAX_NAMES_BYTES),
        "recipient_names": truncate_text("; ".join(context.recipient_names), MAX_NAMES_BYTES),
        "received_email": truncate_text(context.source_text, MAX_SOURCE_BYTES),
    }


def validate_email(email: str, author_text: str) -> str:
    """Reject a link or address that the author never gave, which the received mail could plant."""
    links = (link.rstrip(".").lower() for link in LINK_OR_ADDRESS.findall(email))
    if not email or any(link not in author_text.lower() for link in links):
        raise ModelError("email is empty or has a link that is absent from the author's text")
    return clean_text(email)

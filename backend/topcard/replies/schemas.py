from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from topcard.actions.schemas import ActionRequest
from topcard.analysis.drafting.types import MAX_DRAFT_LENGTH, RevisionStatus
from topcard.mime.builder import normalize_address
from topcard.replies.recipients import Correspondent, ReplyDefaults
from topcard.schemas import GmailId, Schema, ShortText

MAX_RECIPIENT_COUNT = 100
MAX_SUBJECT_LENGTH = 500
MAX_SPEECH_LENGTH = 5_000
MAX_ATTACHMENT_COUNT = 20

EmailAddress = Annotated[ShortText, AfterValidator(normalize_address)]
Speech = Annotated[str, Field(min_length=1, max_length=MAX_SPEECH_LENGTH)]


class Identity(Schema):
    """An address that the user can send from."""

    account_id: UUID
    address: str
    signature: str
    """As plain text; empty when there is none, or when Gmail could not be asked."""


class AddressBook(Schema):
    identities: list[Identity]
    contacts: list[Correspondent]
    """The people that the user exchanges mail with, the most often written to first."""


class SourceAttachment(Schema):
    name: str
    size_bytes: int


class ComposeSource(Schema):
    """The message being answered or forwarded."""

    sender: Correspondent
    subject: str
    summary: str
    attachments: list[SourceAttachment]
    reply: ReplyDefaults


class MessageKey(Schema):
    account_id: UUID
    message_id: GmailId


class DraftingRequest(Schema):
    account_id: UUID
    recipient_names: list[ShortText] = Field(max_length=MAX_RECIPIENT_COUNT)
    source: MessageKey | None
    language: str = Field(pattern=r"^[A-Za-z0-9-]{2,35}$")


class DraftRequest(DraftingRequest):
    transcript: Speech


class ReviseRequest(DraftingRequest):
    text: str = Field(max_length=MAX_DRAFT_LENGTH)
    instruction: Speech


class DraftResponse(Schema):
    text: str


class ReviseResponse(DraftResponse):
    status: RevisionStatus


class UploadResponse(Schema):
    id: UUID


class SendRecipient(Schema):
    address: EmailAddress
    name: ShortText


class SourceRelation(StrEnum):
    REPLY = "reply"
    FORWARD = "forward"


class SendSource(MessageKey):
    relation: SourceRelation
    omitted_attachment_indexes: list[int] = Field(max_length=1000)
    """For a forward: positions in `ComposeSource.attachments` of the files to leave out."""


class SendAction(ActionRequest):
    account_id: UUID
    from_address: EmailAddress
    to: list[SendRecipient] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)
    cc: list[SendRecipient] = Field(max_length=MAX_RECIPIENT_COUNT)
    subject: str = Field(max_length=MAX_SUBJECT_LENGTH)
    text: str = Field(max_length=MAX_DRAFT_LENGTH)
    source: SendSource | None
    upload_ids: list[UUID] = Field(max_length=MAX_ATTACHMENT_COUNT)

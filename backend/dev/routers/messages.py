"""Delivers mail to a fake mailbox, and shows what it holds. A change is synced at once."""

from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query
from pydantic import BaseModel

from dev.demo_mail import SampleKind, build_sample_arrival
from dev.environment import AddressedMailbox, Environment
from test.factories.mail import build_attachment, build_authentication_headers, build_email
from test.fakes.google import Mailbox, StoredMessage
from test.fakes.google.mailbox import NEW_MAIL_LABELS
from test.fakes.google.wire import ApiError
from topcard.errors import NotFoundError

router = APIRouter()


class AttachmentRequest(BaseModel):
    name: str
    content_type: str = "application/pdf"
    text: str = "%PDF-1.4"


class EmailRequest(BaseModel):
    """Either `raw`, or the fields to build a message from."""

    raw: str | None = None
    sender: str = "Maya Chen <maya@example.com>"
    to: list[str] | None = None
    cc: list[str] = []
    subject: str = "Project update"
    text: str | None = None
    html: str | None = None
    headers: dict[str, str] = {}
    attachments: list[AttachmentRequest] = []
    authenticated_domain: str | None = None
    labels: frozenset[str] = NEW_MAIL_LABELS
    age_minutes: float = 0
    thread_id: str | None = None


class SampleRequest(BaseModel):
    kind: SampleKind


class LabelChange(BaseModel):
    add: list[str] = []
    remove: list[str] = []


class MessageSummary(BaseModel):
    id: str
    thread_id: str
    sender: str
    subject: str
    snippet: str
    labels: list[str]
    received_at: datetime


class MessageDetail(MessageSummary):
    headers: dict[str, str]
    """By lower-case name."""
    text: str
    attachment_names: list[str]


def summarize_message(message: StoredMessage) -> MessageSummary:
    return MessageSummary(
        id=message.id,
        thread_id=message.thread_id,
        sender=message.get_header("from"),
        subject=message.subject,
        snippet=message.snippet,
        labels=sorted(message.labels),
        received_at=message.received_at,
    )


def describe_message(message: StoredMessage) -> MessageDetail:
    return MessageDetail(
        **summarize_message(message).model_dump(),
        headers={name.lower(): value for name, value in message.headers},
        text=message.body_text,
        attachment_names=message.attachment_names,
    )


def build_content(email: EmailRequest, mailbox: Mailbox, date: datetime) -> bytes:
    if email.raw is not None:
        return email.raw.encode()
    domain = email.authenticated_domain
    return build_email(
        **email.model_dump(include={"sender", "cc", "subject", "text", "html"}),
        to=mailbox.address if email.to is None else email.to,
        headers=(build_authentication_headers(domain) if domain else {}) | email.headers,
        attachments=[
            build_attachment(attachment.name, attachment.content_type, attachment.text.encode())
            for attachment in email.attachments
        ],
        date=date,
    )


def require_message(mailbox: Mailbox, message_id: str) -> StoredMessage:
    if message_id not in mailbox.store.messages:
        raise NotFoundError(f"The mailbox has no message with the id {message_id}.")
    return mailbox.get_message(message_id)


@router.get("/sample-kinds")
def list_sample_kinds() -> list[SampleKind]:
    return list(SampleKind)


@router.post("/mailboxes/{address}/samples")
def deliver_sample(
    environment: Environment, mailbox: AddressedMailbox, request: SampleRequest
) -> MessageSummary:
    sample = build_sample_arrival(request.kind, mailbox.address, environment.clock.get_now())
    message = mailbox.deliver_message(sample.content, sample.labels, sample.received_at)
    environment.sync_accounts()
    return summarize_message(message)


@router.post("/mailboxes/{address}/messages")
def deliver_messages(
    environment: Environment, mailbox: AddressedMailbox, emails: list[EmailRequest]
) -> list[MessageSummary]:
    messages = []
    for email in emails:
        received_at = environment.clock.get_now() - timedelta(minutes=email.age_minutes)
        content = build_content(email, mailbox, received_at)
        messages.append(
            mailbox.deliver_message(content, email.labels, received_at, email.thread_id)
        )
    environment.sync_accounts()
    return [summarize_message(message) for message in messages]


@router.get("/mailboxes/{address}/messages")
def list_messages(
    mailbox: AddressedMailbox, query: str = "", limit: Annotated[int, Query(ge=1)] = 50
) -> list[MessageSummary]:
    try:
        return [summarize_message(message) for message in mailbox.search_messages(query)[:limit]]
    except ApiError as error:
        raise HTTPException(error.status, str(error)) from error


@router.get("/mailboxes/{address}/messages/{message_id}")
def get_message(mailbox: AddressedMailbox, message_id: str) -> MessageDetail:
    return describe_message(require_message(mailbox, message_id))


@router.patch("/mailboxes/{address}/messages/{message_id}", status_code=204)
def modify_labels(
    environment: Environment, mailbox: AddressedMailbox, message_id: str, change: LabelChange
) -> None:
    """Change labels as another mail client would."""
    message = require_message(mailbox, message_id)
    mailbox.modify_labels(message.id, add=change.add, remove=change.remove)
    environment.sync_accounts()


@router.get("/mailboxes/{address}/sent")
def list_sent_messages(mailbox: AddressedMailbox) -> list[MessageDetail]:
    """The messages that Topcard sent, oldest first."""
    return [describe_message(message) for message in mailbox.sent_messages]

from datetime import datetime

from topcard.mime.display.rendering import HtmlContent, TextContent
from topcard.schemas import Schema
from topcard.triage.schemas import Card, Contact


class Recipient(Contact):
    is_user: bool


class MessageAttachment(Schema):
    index: int
    name: str
    """Safe to use as a file name."""
    content_type: str
    size_bytes: int


class MessageBody(Schema):
    to: list[Recipient]
    cc: list[Recipient]
    reply_to: list[Recipient]
    content: TextContent | HtmlContent
    quoted_content: TextContent | HtmlContent | None
    has_remote_images: bool
    attachments: list[MessageAttachment]


class ThreadMessage(Schema):
    id: str
    sender: Contact
    received_at: datetime
    snippet: str
    is_from_user: bool
    body: MessageBody | None
    """Present for the card's message and the last message. The others load on demand."""


class Thread(Schema):
    card: Card
    messages: list[ThreadMessage]
    """Oldest first."""
    has_summary: bool
    summary: str | None
    """Null until the summary has been requested for the thread's current messages."""
    gmail_url: str
    has_login_code: bool
    """True when the phone must not store this response."""
    is_complete: bool
    """False when earlier messages or inline images may be missing, so the app should ask again."""


class ThreadSummary(Schema):
    text: str

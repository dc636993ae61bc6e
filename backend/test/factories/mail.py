"""Builds RFC 5322 messages for tests."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from topcard.mime.types import Attachment

DEFAULT_DATE = datetime(2027, 1, 11, 9, 0, tzinfo=UTC)


def build_email(
    *,
    sender: str = "Maya Chen <maya@example.com>",
    to: str | Sequence[str] = "Alex Rivera <alex@example.com>",
    cc: str | Sequence[str] = (),
    subject: str = "Project update",
    text: str | None = None,
    html: str | None = None,
    headers: Mapping[str, str] | None = None,
    attachments: Sequence[Attachment] = (),
    date: datetime = DEFAULT_DATE,
    in_reply_to: str | None = None,
) -> bytes:
    """Return a message with a unique Message-ID. An entry of `headers` replaces a default."""
    message = EmailMessage(policy.SMTP.clone(max_line_length=998))
    default_headers = {
        "From": sender,
        "To": to if isinstance(to, str) else ", ".join(to),
        "Cc": cc if isinstance(cc, str) else ", ".join(cc),
        "Subject": subject,
        "Date": format_datetime(date),
        "Message-ID": make_msgid(domain="example.com"),
        "In-Reply-To": in_reply_to,
        "References": in_reply_to,
    }
    for name, value in [*default_headers.items(), *(headers or {}).items()]:
        del message[name]
        if value:
            message[name] = value

    if html is not None and text is None:
        message.set_content(html, subtype="html")
    else:
        message.set_content("The project is on schedule." if text is None else text)
        if html is not None:
            message.add_alternative(html, subtype="html")

    for attachment in attachments:
        maintype, _, subtype = attachment.content_type.partition("/")
        message.add_attachment(
            attachment.content,
            maintype=maintype,
            subtype=subtype,
            filename=attachment.name or None,
            disposition="inline" if attachment.is_inline else "attachment",
            cid=f"<{attachment.content_id}>" if attachment.content_id else None,
        )
    return message.as_bytes()


def build_attachment(
    name: str = "report.pdf",
    content_type: str = "application/pdf",
    content: bytes = b"%PDF-1.4 report",
    content_id: str | None = None,
) -> Attachment:
    return Attachment(name, content_type, content, content_id, is_inline=content_id is not None)


def build_authentication_headers(domain: str = "example.com") -> dict[str, str]:
    """Return the headers of mail that Google verified, signed over the one-click headers too."""
    return {
        "Authentication-Results": (
            f"mx.google.com; dkim=pass header.i=@{domain}; dmarc=pass header.from={domain}"
        ),
        "DKIM-Signature": f"v=1; d={domain}; h=from:list-unsubscribe:list-unsubscribe-post; b=x",
    }

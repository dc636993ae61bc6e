"""Builds outgoing mail. No input string can add a header or a recipient."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from email import policy
from email.message import EmailMessage
from email.utils import formataddr

from topcard.mime.text import clean_text
from topcard.mime.types import Address, Attachment

SEND_ID_HEADER = "X-Topcard-Send-Id"
MAX_NAME_LENGTH = 100
MAX_REFERENCE_COUNT = 20
DEFAULT_CONTENT_TYPE = "application/octet-stream"

_LOCAL_PART = re.compile(r"[\w!#$%&'*+/=?^`{|}~.-]{1,64}", re.ASCII)
_DOMAIN = re.compile(r"[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63}){1,8}")
_MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,900}>")
# Container types cannot be base64-encoded, so such a file is sent as opaque bytes.
_LEAF_CONTENT_TYPE = re.compile(r"(?!multipart/|message/)[\w.+-]{1,60}/[\w.+-]{1,120}", re.ASCII)
_SEPARATORS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
# The default of 78 would encode long message ids as RFC 2047 words, which breaks threading.
_OUTPUT_POLICY = policy.SMTP.clone(max_line_length=998)


class InvalidAddressError(ValueError):
    """The text is not one plain email address."""


@dataclass(frozen=True, slots=True)
class OutgoingMessage:
    sender: Address
    to: tuple[Address, ...]
    subject: str
    text: str
    cc: tuple[Address, ...] = ()
    html: str | None = None
    references: tuple[str, ...] = ()
    """The thread's message ids, ending with the id of the message being answered."""
    attachments: tuple[Attachment, ...] = ()
    calendar_reply: str | None = None
    """An iCalendar object with `METHOD:REPLY`."""


def build_message(message: OutgoingMessage, sent_at: datetime, send_id: str) -> bytes:
    """Return RFC 5322 bytes, or raise `InvalidAddressError`. Gmail adds the `Message-ID`."""
    mime = EmailMessage(policy=policy.SMTP)
    # `email` can misplace quotes and commas when it folds an address list itself.
    mime.set_raw("From", _format_addresses([message.sender]))
    for header, addresses in (("To", message.to), ("Cc", message.cc)):
        if addresses:
            mime.set_raw(header, _format_addresses(addresses))
    mime["Subject"] = _clean_header_text(message.subject)
    mime["Date"] = sent_at
    mime[SEND_ID_HEADER] = _clean_header_text(send_id)
    if references := [item for item in message.references if _MESSAGE_ID.fullmatch(item)]:
        kept_references = references[:1] + references[1:][1 - MAX_REFERENCE_COUNT :]
        mime.set_raw("In-Reply-To", references[-1])
        mime.set_raw("References", "\n ".join(kept_references))
    _add_content(mime, message)
    return mime.as_bytes(policy=_OUTPUT_POLICY)


def normalize_address(address: str) -> str:
    """Return `address` with an ASCII, lower-case domain, or raise `InvalidAddressError`."""
    local_part, _, domain = address.strip().rpartition("@")
    try:
        ascii_domain = domain.lower().encode("idna").decode()
    except UnicodeError:
        ascii_domain = ""
    is_valid = _LOCAL_PART.fullmatch(local_part) and _DOMAIN.fullmatch(ascii_domain)
    if not is_valid or "=?" in local_part:
        raise InvalidAddressError("expected one plain email address")
    return f"{local_part}@{ascii_domain}"


def _format_addresses(addresses: Iterable[Address]) -> str:
    return ",\n ".join(
        formataddr(
            (_clean_header_text(item.name[:MAX_NAME_LENGTH]), normalize_address(item.address))
        )
        for item in addresses
    )


def _clean_header_text(text: str) -> str:
    """Return one line. `=?` is split, since an encoded word in it could decode to a line break."""
    return _SEPARATORS.sub(" ", clean_text(text)).strip().replace("=?", "= ?")


def _add_content(mime: EmailMessage, message: OutgoingMessage) -> None:
    mime.set_content(clean_text(message.text), cte="quoted-printable")
    inline_parts = [item for item in message.attachments if item.is_inline and message.html]
    if message.html:
        html_part = EmailMessage(policy=policy.SMTP)
        html_part.set_content(clean_text(message.html), subtype="html", cte="quoted-printable")
        for attachment in inline_parts:
            if not html_part.is_multipart():
                html_part.make_related()
            html_part.attach(_build_file_part(attachment, "inline"))
        mime.make_alternative()
        mime.attach(html_part)
    if message.calendar_reply:
        mime.add_alternative(
            clean_text(message.calendar_reply),
            subtype="calendar",
            params={"method": "REPLY"},
            cte="base64",
        )
    for attachment in message.attachments:
        if attachment not in inline_parts:
            if mime.get_content_subtype() != "mixed":
                mime.make_mixed()
            mime.attach(_build_file_part(attachment, "attachment"))


def _build_file_part(attachment: Attachment, disposition: str) -> EmailMessage:
    is_leaf = _LEAF_CONTENT_TYPE.fullmatch(attachment.content_type.lower())
    maintype, subtype = (attachment.content_type if is_leaf else DEFAULT_CONTENT_TYPE).split("/")
    content_id = f"<{attachment.content_id}>"
    part = EmailMessage(policy=policy.SMTP)
    part.set_content(
        attachment.content,
        maintype=maintype,
        subtype=subtype,
        disposition=disposition,
        filename=_clean_header_text(attachment.name) or None,
    )
    if attachment.content_id and _MESSAGE_ID.fullmatch(content_id):
        part.set_raw("Content-ID", content_id)
    return part

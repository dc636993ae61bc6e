"""RFC 5322 bytes to a `ParsedMessage`."""

from topcard.mime import headers
from topcard.mime.authentication import is_authenticated
from topcard.mime.body import extract_attachments, extract_body, extract_calendar_parts
from topcard.mime.decoding import decode_header_text
from topcard.mime.limits import UnreadableMessageError
from topcard.mime.quotes import extract_new_text
from topcard.mime.tree import parse_tree
from topcard.mime.types import ParsedMessage
from topcard.mime.unsubscribe import read_list_unsubscribe

__all__ = ["UnreadableMessageError", "parse_message"]

MAX_SUBJECT_CHARACTERS = 1_000


def parse_message(content: bytes) -> ParsedMessage:
    """Parse a whole message, or its header block alone.

    Malformed input gives whatever can be read, and an oversized text or header is truncated.
    Raise `UnreadableMessageError` past the size, depth or part limit of `topcard.mime.limits`.
    """
    root = parse_tree(content)
    sender = headers.read_sender(root)
    text, html = extract_body(root)
    return ParsedMessage(
        sender=sender,
        subject=decode_header_text(root.get("subject", ""))[:MAX_SUBJECT_CHARACTERS],
        to=headers.read_addresses(root, "to"),
        cc=headers.read_addresses(root, "cc"),
        reply_to=headers.read_addresses(root, "reply-to"),
        delivered_to=tuple(each.address for each in headers.read_addresses(root, "delivered-to")),
        sent_at=headers.read_date(root),
        rfc_message_id=next(iter(headers.read_message_ids(root, "message-id")), None),
        references=headers.read_message_ids(root, "references", "in-reply-to"),
        list_unsubscribe=read_list_unsubscribe(root),
        is_mailing_list=headers.is_mailing_list(root),
        is_automated=headers.is_automated(root, sender),
        is_authenticated=is_authenticated(root, sender.address),
        text=text,
        new_text=extract_new_text(text),
        html=html,
        calendar_parts=extract_calendar_parts(root),
        attachments=extract_attachments(root, html),
    )

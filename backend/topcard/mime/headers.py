"""Reads addresses, dates, ids and list headers, tolerating malformed values."""

import re
from datetime import UTC, datetime
from email.message import Message
from email.utils import getaddresses, parsedate_to_datetime

from topcard.mime.decoding import decode_header_text, decode_raw_header
from topcard.mime.types import Address

MAX_ADDRESS_CHARACTERS = 320
MAX_NAME_CHARACTERS = 300
MAX_REFERENCE_COUNT = 200

_ADDRESS = re.compile(r"[^\s@<>,;\x00-\x1f]+@[^\s@<>,;\x00-\x1f]+")
# One mailbox: quoted strings, comments and angle brackets may contain a separator.
_MAILBOX = re.compile(r'(?:"(?:[^"\\]|\\.){0,500}+"|\([^()]{0,500}+\)|<[^<>]{0,500}+>|[^,;])++')
_ANGLE_ADDRESS = re.compile(r"(.*)<([^<>]*@[^<>]*)>[^<>]*")
_GROUP_NAME = re.compile(r'^[^":=]*:(?=.*\S)')
_MAX_MAILBOX_CHARACTERS = 1_000
_MAX_NESTING_CHARACTERS = 50
_MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,900}>")
_NO_REPLY_ADDRESS = re.compile(
    r"(?:^|[._+-])(?:no[._-]?reply|do[._-]?not[._-]?reply|mailer-daemon|postmaster)"
)


def read_addresses(message: Message, header: str) -> tuple[Address, ...]:
    """Return the distinct valid addresses of `header`; one malformed entry spoils no other."""
    value = ",".join(message.get_all(header, [])[:100])
    addresses: dict[str, Address] = {}
    name_prefix = ""
    for mailbox in _MAILBOX.findall(value):
        address = _parse_mailbox((name_prefix + mailbox)[-_MAX_MAILBOX_CHARACTERS:].strip())
        # "Doe, Jane <jane@example.com>" is one mailbox whose name lacks its quotes.
        name_prefix = f"{mailbox}," if "@" not in mailbox and ":" not in mailbox else ""
        if address:
            addresses.setdefault(address.address, address)
    return tuple(addresses.values())


def read_sender(message: Message) -> Address:
    addresses = read_addresses(message, "from") or read_addresses(message, "sender")
    return addresses[0] if addresses else Address("", _decode_name(message.get("from", "")))


def read_date(message: Message) -> datetime | None:
    try:
        sent_at = parsedate_to_datetime(message.get("date", ""))
        sent_at = sent_at if sent_at.tzinfo else sent_at.replace(tzinfo=UTC)
        sent_at.astimezone(UTC)  # Rejects a date that overflows in UTC.
    except (ValueError, OverflowError, IndexError):
        return None
    return sent_at


def read_message_ids(message: Message, *headers: str) -> tuple[str, ...]:
    ids = (each for header in headers for each in _MESSAGE_ID.findall(message.get(header, "")))
    return tuple(dict.fromkeys(ids))[-MAX_REFERENCE_COUNT:]


def is_mailing_list(message: Message) -> bool:
    precedence = message.get("precedence", "").lower()
    return "list-id" in message or "list-unsubscribe" in message or precedence in ("bulk", "list")


def is_automated(message: Message, sender: Address) -> bool:
    return (
        not message.get("auto-submitted", "no").lower().startswith("no")
        or message.get("precedence", "").lower() in ("auto_reply", "junk")
        or "x-autoreply" in message
        or "x-autorespond" in message
        or message.get_content_type() == "multipart/report"
        or bool(_NO_REPLY_ADDRESS.search(sender.address.partition("@")[0]))
    )


def _parse_mailbox(mailbox: str) -> Address | None:
    if match := _ANGLE_ADDRESS.fullmatch(mailbox):
        name, address = _GROUP_NAME.sub("", match.group(1)), match.group(2)
    elif mailbox.count("(") + mailbox.count(":") <= _MAX_NESTING_CHARACTERS:
        # `getaddresses` recurses once per comment and group.
        name, address = next(iter(getaddresses([mailbox])), ("", ""))
    else:
        return None
    address = decode_raw_header(address).strip().lower()
    if len(address) > MAX_ADDRESS_CHARACTERS or not _ADDRESS.fullmatch(address):
        return None
    return Address(address, _decode_name(name))


def _decode_name(name: str) -> str:
    unescaped_name = re.sub(r'\\(.)|"', lambda match: match.group(1) or "", name)
    return decode_header_text(unescaped_name).strip("' ")[:MAX_NAME_CHARACTERS]

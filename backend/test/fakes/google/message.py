"""A message in a fake mailbox. It is parsed lazily, so that large mailboxes fill quickly."""

import re
from dataclasses import dataclass
from datetime import datetime
from email import message_from_bytes, policy
from email.errors import HeaderParseError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import HeaderParser
from functools import cached_property

import webencodings
from bs4 import BeautifulSoup

SNIPPET_LENGTH = 200
HEADER_END_PATTERN = re.compile(rb"\r?\n\r?\n")
MESSAGE_ID_PATTERN = re.compile(rb"<[^<>\s]{1,998}>")
THREADING_HEADER_PATTERN = re.compile(
    rb"^(message-id|references|in-reply-to):(.*(?:\n[ \t].*)*)", re.IGNORECASE | re.MULTILINE
)
ADDRESS_HEADERS = frozenset({"from", "to", "cc", "bcc", "reply-to"})


def split_content(content: bytes) -> tuple[bytes, bytes]:
    """Return the header block and the body."""
    header_block, *body = HEADER_END_PATTERN.split(content, maxsplit=1)
    return header_block, b"".join(body)


def read_threading_ids(content: bytes) -> tuple[list[bytes], list[bytes]]:
    """Return the ids in `Message-ID`, and those in `References` and `In-Reply-To`."""
    own_ids: list[bytes] = []
    referenced_ids: list[bytes] = []
    for name, value in THREADING_HEADER_PATTERN.findall(split_content(content)[0]):
        ids = own_ids if name.lower() == b"message-id" else referenced_ids
        ids.extend(MESSAGE_ID_PATTERN.findall(value))
    return own_ids, referenced_ids


@dataclass(eq=False)
class StoredMessage:
    id: str
    thread_id: str
    content: bytes
    received_at: datetime
    labels: frozenset[str]
    history_id: int

    @cached_property
    def sort_key(self) -> tuple[int, str]:
        """`internalDate` and id."""
        return round(self.received_at.timestamp() * 1000), self.id

    @cached_property
    def headers(self) -> list[tuple[str, str]]:
        """Unfolded and with encoded words decoded, as Gmail returns them."""
        header_block = split_content(self.content)[0].decode(errors="replace")
        items = HeaderParser().parsestr(header_block).items()
        return [(name, _decode_header_value(name, value)) for name, value in items]

    def get_header(self, name: str) -> str:
        """Return the header's values joined by commas, or an empty string."""
        return ", ".join(value for key, value in self.headers if key.lower() == name.lower())

    @property
    def subject(self) -> str:
        return self.get_header("subject")

    @cached_property
    def attachment_names(self) -> list[str]:
        parts = message_from_bytes(self.content).walk()
        return [name for part in parts if (name := part.get_filename())]

    @cached_property
    def body_text(self) -> str:
        """The first plain-text part, or else the text of the first HTML part."""
        texts: dict[str, str] = {}
        for part in message_from_bytes(self.content).walk():
            if part.get_content_maintype() == "text" and not part.get_filename():
                texts.setdefault(part.get_content_subtype(), _decode_part(part))
        if "plain" in texts or "html" not in texts:
            return texts.get("plain", "")
        document = BeautifulSoup(texts["html"], "lxml")
        return (document.body or document).get_text(" ")

    @property
    def snippet(self) -> str:
        return " ".join(self.body_text.split())[:SNIPPET_LENGTH]


def _decode_header_value(name: str, value: str) -> str:
    value = value.replace("\r", "").replace("\n", "")
    if "=?" not in value:
        return value
    try:
        if name.lower() in ADDRESS_HEADERS:
            # The structured parser quotes a decoded display name that holds a comma.
            return str(policy.default.header_factory(name, value))
        return str(make_header(decode_header(value)))
    except (AttributeError, HeaderParseError, LookupError, ValueError):
        return value


def _decode_part(part: Message) -> str:
    payload = part.get_payload(decode=True)
    encoding = webencodings.lookup(part.get_content_charset() or "") or webencodings.UTF8
    return str(webencodings.decode(payload, encoding)[0])

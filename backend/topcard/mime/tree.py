"""Parses bytes into a tree of MIME parts, within the structural limits."""

import itertools
from collections.abc import Iterator
from email.message import Message
from email.parser import BytesParser
from email.policy import Compat32
from typing import Any

from topcard.mime.decoding import decode_parameter
from topcard.mime.limits import (
    MAX_HEADER_CHARACTERS,
    MAX_MESSAGE_BYTES,
    MAX_MIME_DEPTH,
    MAX_PARAMETERIZED_HEADER_CHARACTERS,
    MAX_PART_COUNT,
    UnreadableMessageError,
)


class _RawHeaderPolicy(Compat32):
    """Returns headers as unfolded strings. `policy.default` raises on malformed ones."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        has_parameters = name.lower().startswith("content-")
        limit = MAX_PARAMETERIZED_HEADER_CHARACTERS if has_parameters else MAX_HEADER_CHARACTERS
        return value[:limit].replace("\r", "").replace("\n", "").strip()


class _BoundedPart(Message):
    """Stops the parser as soon as the tree exceeds a limit."""

    depth = 0
    part_counter: Iterator[int] | None = None

    def attach(self, payload: Message | str) -> None:
        assert isinstance(payload, _BoundedPart)
        self.part_counter = payload.part_counter = self.part_counter or itertools.count(1)
        payload.depth = self.depth + 1
        if payload.depth > MAX_MIME_DEPTH:
            raise UnreadableMessageError(f"MIME depth exceeds {MAX_MIME_DEPTH}")
        if next(self.part_counter) > MAX_PART_COUNT:
            raise UnreadableMessageError(f"MIME part count exceeds {MAX_PART_COUNT}")
        super().attach(payload)

    def get_boundary(self, failobj: Any = None) -> Any:  # `Message` declares it with overloads.
        try:
            return super().get_boundary(failobj)
        except (TypeError, ValueError):  # Raised for a malformed RFC 2231 parameter.
            return failobj

    def get_content_maintype(self) -> str:
        # The parser descends into `message/*`, which would lose an attached email's exact bytes.
        maintype = super().get_content_maintype()
        return "application" if maintype == "message" and is_file_part(self) else maintype


def parse_tree(content: bytes) -> Message:
    if len(content) > MAX_MESSAGE_BYTES:
        raise UnreadableMessageError(f"Message size {len(content)} exceeds {MAX_MESSAGE_BYTES}")
    return BytesParser(_BoundedPart, policy=_RawHeaderPolicy()).parsebytes(content)


def get_file_name(part: Message) -> str:
    return decode_parameter(part, "filename", "content-disposition") or decode_parameter(
        part, "name"
    )


def is_file_part(part: Message) -> bool:
    return part.get_content_disposition() == "attachment" or bool(get_file_name(part))


def get_children(part: Message) -> list[Message]:
    if not part.is_multipart():
        return []
    return [child for child in part.get_payload() if isinstance(child, Message)]


def get_content(part: Message) -> bytes:
    content = part.get_payload(decode=True)
    return content if isinstance(content, bytes) else b""

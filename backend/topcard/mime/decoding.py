"""Bytes to text, for bodies, headers and header parameters."""

import re
from email.errors import HeaderParseError
from email.header import decode_header
from email.message import Message

import webencodings

from topcard.mime.text import clean_text

MAX_DECODED_HEADER_CHARACTERS = 8_000
_CONTROL_CHARACTERS = re.compile(r"[\x01-\x1f\x7f-\x9f]")


def decode_bytes(content: bytes, charset: str | None) -> str:
    """Decode `content` as a browser would; a missing or unknown `charset` means UTF-8."""
    encoding = webencodings.lookup(clean_text(charset or "")) or webencodings.UTF8
    text, _ = webencodings.decode(content, encoding)
    return clean_text(text)


def decode_header_text(value: str) -> str:
    """Decode the RFC 2047 words and raw UTF-8 of a header `value` into one line of text."""
    value = value[:MAX_DECODED_HEADER_CHARACTERS]
    # `decode_header` preserves 8-bit bytes only as Latin-1, and splits lines at byte 0x85.
    escaped_value = _restore_bytes(value).decode("latin-1").replace("\x85", "\0")
    try:
        chunks = decode_header(escaped_value)
    except HeaderParseError:
        chunks = [(escaped_value, None)]
    return _collapse_whitespace("".join(_decode_chunk(*chunk) for chunk in chunks))


def decode_parameter(part: Message, name: str, header: str = "content-type") -> str:
    """Return the decoded RFC 2231 or RFC 2047 parameter `name`, or an empty string."""
    try:
        value = part.get_param(name, "", header)
    except (TypeError, ValueError):  # `email` raises these for inconsistent RFC 2231 numbering.
        return ""
    if isinstance(value, tuple):
        charset, _language, text = value
        return _collapse_whitespace(decode_bytes(_restore_bytes(text), charset))
    return decode_header_text(value)


def decode_raw_header(value: str) -> str:
    """Decode raw UTF-8 in a header `value` whose syntax allows no RFC 2047 words."""
    return decode_bytes(_restore_bytes(value), None)


def _decode_chunk(chunk: bytes | str, charset: str | None) -> str:
    content = chunk.encode("latin-1") if isinstance(chunk, str) else chunk
    if charset is None:
        return decode_bytes(content.replace(b"\0", b"\x85"), None)
    return decode_bytes(content, charset.partition("*")[0])


def _restore_bytes(value: str) -> bytes:
    return value.replace("\0", "").encode("latin-1", "surrogateescape")


def _collapse_whitespace(text: str) -> str:
    return " ".join(_CONTROL_CHARACTERS.sub(" ", text).split())

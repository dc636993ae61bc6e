"""A message on its way from Gmail into the cache."""

import logging
from dataclasses import dataclass, replace

from topcard.google.interfaces import GmailMessage, MessageFormat
from topcard.mime.parser import parse_message
from topcard.mime.text import clean_text
from topcard.mime.types import Address, ParsedMessage

_MAX_HEADER_BYTES = 64 * 1024

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FetchedMessage:
    source: GmailMessage
    parsed: ParsedMessage
    is_arrival: bool = False
    is_readable: bool = True

    @property
    def has_body(self) -> bool:
        return self.source.format == MessageFormat.RAW


def parse_fetched_message(source: GmailMessage, *, is_arrival: bool = False) -> FetchedMessage:
    """Never raise: an unreadable message keeps what its headers and Gmail's snippet give."""
    parsed = _try_parsing(source.content)
    is_readable = parsed is not None
    if parsed is None:
        header_block = source.content[:_MAX_HEADER_BYTES].replace(b"\r\n", b"\n").split(b"\n\n")[0]
        parsed = _try_parsing(header_block) or ParsedMessage(sender=Address(""))
    if not is_readable or source.format == MessageFormat.METADATA:
        snippet = clean_text(source.snippet)
        parsed = replace(parsed, text=snippet, new_text=snippet)
    return FetchedMessage(source, parsed, is_arrival, is_readable)


def _try_parsing(content: bytes) -> ParsedMessage | None:
    try:
        return parse_message(content)
    except Exception:  # Mail is arbitrary input, and one message must never stop a sync.
        logger.exception("A message could not be parsed.")
        return None

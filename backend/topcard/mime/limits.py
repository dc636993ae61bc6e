"""Bounds on the work that one email can cause."""

MAX_MESSAGE_BYTES = 72 * 1024 * 1024
"""Gmail receives up to 50 MB of attachments, which base64 enlarges by 37%."""
MAX_MIME_DEPTH = 50
MAX_PART_COUNT = 1_000
MAX_HEADER_CHARACTERS = 100_000
MAX_PARAMETERIZED_HEADER_CHARACTERS = 8_000
"""Applies to `Content-*` headers, whose parameters `email` parses in quadratic time."""
MAX_HTML_CHARACTERS = 3_000_000
MAX_HTML_TAG_COUNT = 100_000
MAX_HTML_ATTRIBUTE_COUNT = 500
"""Per element."""
MAX_HTML_DEPTH = 1_000
"""HTML parsers search the stack of open elements, so deep nesting takes quadratic time."""
MAX_TEXT_CHARACTERS = 1_000_000
MAX_TEXT_LINE_COUNT = 20_000
"""Quote detection and rendering take time for each line, however short it is."""


class UnreadableMessageError(Exception):
    """The message exceeds a structural limit. The error text contains no mail content."""

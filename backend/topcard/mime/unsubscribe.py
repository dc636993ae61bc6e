"""Reads `List-Unsubscribe` (RFC 2369) and its one-click flag (RFC 8058)."""

import re
from email.message import Message

from topcard.mime.authentication import are_headers_signed
from topcard.mime.decoding import decode_header_text
from topcard.mime.types import ListUnsubscribe

_BRACKETED_URI = re.compile(r"<([^<>]+)>")
_ONE_CLICK_HEADERS = {"list-unsubscribe", "list-unsubscribe-post"}


def read_list_unsubscribe(message: Message) -> ListUnsubscribe | None:
    value = message.get("list-unsubscribe", "")
    # Folding leaves spaces inside URIs, and some senders omit the angle brackets.
    value = decode_header_text(value).replace(" ", "")
    uris = _BRACKETED_URI.findall(value) or value.split(",")
    https_url = _find_uri(uris, "https://")
    url = https_url or _find_uri(uris, "http://")
    mailto = _find_uri(uris, "mailto:")
    if not url and not mailto:
        return None
    post_value = "".join(message.get("list-unsubscribe-post", "").lower().split())
    is_one_click = (
        https_url is not None
        and post_value == "list-unsubscribe=one-click"
        and are_headers_signed(message, _ONE_CLICK_HEADERS)
    )
    return ListUnsubscribe(url=url, mailto=mailto, is_one_click=is_one_click)


def _find_uri(uris: list[str], prefix: str) -> str | None:
    """Return the first URI that starts with `prefix`, with its scheme in lower case."""
    suffixes = (uri[len(prefix) :] for uri in uris if uri.lower().startswith(prefix))
    return next((prefix + suffix for suffix in suffixes if suffix), None)

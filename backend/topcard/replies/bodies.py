"""The plain and HTML body of an outgoing email: the user's text, signature and quoted mail."""

import textwrap
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from html import escape

import nh3

from topcard.mime.text import convert_html_to_text
from topcard.mime.types import Address, ParsedMessage

QUOTE_STYLE = "margin:0 0 0 .8ex;border-left:1px solid #ccc;padding-left:1ex"
_LAYOUT_ATTRIBUTES = {"style", "align", "valign", "width", "height", "bgcolor", "dir"}
_TABLE_ATTRIBUTES = {"border", "cellpadding", "cellspacing"}


@dataclass(frozen=True, slots=True)
class Body:
    text: str
    html: str


def build_body(text: str, signature_html: str, quote: Body | None) -> Body:
    parts = [Body(text.rstrip(), f'<div dir="auto">{_convert_text_to_html(text.rstrip())}</div>')]
    if signature_html:
        signature_text = f"-- \n{convert_html_to_text(signature_html)}"
        parts.append(Body(signature_text, f'<div class="gmail_signature">{signature_html}</div>'))
    if quote is not None:
        # Mail clients fold the content of this class away.
        parts.append(Body(quote.text, f'<div class="gmail_quote">{quote.html}</div>'))
    return Body("\n\n".join(part.text for part in parts), "<br>".join(part.html for part in parts))


def build_reply_quote(sender: Address, sent_at: datetime, text: str) -> Body:
    attribution = f"On {_format_time(sent_at)} {_format_addresses([sender])} wrote:"
    quoted_text = textwrap.indent(text.strip(), "> ", lambda _line: True)
    return Body(
        f"{attribution}\n\n{quoted_text}",
        f'<div>{escape(attribution)}</div><blockquote type="cite" style="{QUOTE_STYLE}">'
        f"{_convert_text_to_html(text.strip())}</blockquote>",
    )


def build_forward_quote(message: ParsedMessage, sent_at: datetime) -> Body:
    fields = {
        "From": _format_addresses([message.sender]),
        "Date": _format_time(sent_at),
        "Subject": message.subject,
        "To": _format_addresses(message.to),
        "Cc": _format_addresses(message.cc),
    }
    lines = [f"{name}: {value}" for name, value in fields.items() if value]
    heading = "\n".join(["---------- Forwarded message ---------", *lines])
    html = _clean_html(message.html) if message.html else _convert_text_to_html(message.text)
    return Body(f"{heading}\n\n{message.text}", f"{_convert_text_to_html(heading)}<br><br>{html}")


def _clean_html(html: str) -> str:
    """Keep the layout and images, but no script or style sheet that could alter the user's text."""
    attributes = {**nh3.ALLOWED_ATTRIBUTES, "*": _LAYOUT_ATTRIBUTES, "table": _TABLE_ATTRIBUTES}
    return nh3.clean(
        html,
        attributes=attributes,
        clean_content_tags={"script", "style", "title"},
        url_schemes={"http", "https", "mailto", "tel", "cid"},
    )


def _convert_text_to_html(text: str) -> str:
    return escape(text).replace("\n", "<br>")


def _format_addresses(addresses: Iterable[Address]) -> str:
    return ", ".join(f"{item.name} <{item.address}>".lstrip() for item in addresses)


def _format_time(moment: datetime) -> str:
    return f"{moment:%a, %b} {moment.day}, {moment:%Y at %H:%M}"

"""Chooses how a body is shown: as native paragraphs, or as sanitised HTML."""

import html
import re
from collections.abc import Iterable
from dataclasses import dataclass

from topcard.mime.display.history import extract_history
from topcard.mime.display.images import ImageResolver
from topcard.mime.display.layout import stack_page_columns
from topcard.mime.display.paragraphs import (
    Paragraph,
    Span,
    convert_letter_to_paragraphs,
    convert_text_to_paragraphs,
)
from topcard.mime.display.sanitizer import (
    extract_style_element,
    parse_document,
    replace_blocked_images,
    sanitize_markup,
)
from topcard.mime.quotes import split_quoted_text
from topcard.mime.text import HtmlText, read_html
from topcard.mime.types import Attachment
from topcard.mime.visibility import find_hidden_selectors

MAX_NATIVE_CHARACTERS = 20_000
"""A longer text goes to the HTML view, which lays it out off the app's threads."""

_COLOR = re.compile(r"color[:=]|background[:=-]")


@dataclass(frozen=True, slots=True)
class TextContent:
    paragraphs: list[Paragraph]


@dataclass(frozen=True, slots=True)
class HtmlContent:
    html: str
    """A sanitised fragment."""
    has_own_colors: bool
    """True when the fragment sets colours, which assume a light page."""


@dataclass(frozen=True, slots=True)
class RenderedBody:
    content: TextContent | HtmlContent
    quoted_content: TextContent | HtmlContent | None
    has_remote_images: bool = False
    embedded_content_ids: frozenset[str] = frozenset()


def render_body(
    *,
    subject: str,
    text: str,
    body_html: str | None,
    attachments: Iterable[Attachment] = (),
    allows_remote_images: bool = False,
) -> RenderedBody:
    """Render `body_html`, or `text` when there is no HTML or it exceeds the HTML limits."""
    if body_html and not (html_text := read_html(body_html)).exceeds_limits:
        images = ImageResolver(attachments, allows_remote=allows_remote_images)
        return _render_html_body(subject, body_html, html_text, images)
    shown_text, quoted_text = split_quoted_text(text, subject)
    return RenderedBody(
        _render_text(shown_text), _render_text(quoted_text) if quoted_text else None
    )


def _render_html_body(
    subject: str, body_html: str, html_text: HtmlText, images: ImageResolver
) -> RenderedBody:
    document = parse_document(body_html)
    style_element = extract_style_element(document, images)
    if "@media" not in style_element:  # A responsive design rearranges itself.
        stack_page_columns(document)
    history = extract_history(document, html_text.text, subject)
    for root in filter(None, (document, history)):
        replace_blocked_images(root, images)
    content = _render_markup(sanitize_markup(document, images), style_element)
    quoted_content = history and _render_markup(sanitize_markup(history, images), style_element)
    return RenderedBody(
        content=content,
        quoted_content=quoted_content or None,
        has_remote_images=images.has_remote_images,
        embedded_content_ids=frozenset(images.embedded_content_ids),
    )


def _render_markup(safe_html: str, style_element: str) -> TextContent | HtmlContent:
    is_native = len(safe_html) <= MAX_NATIVE_CHARACTERS and not _affects_layout(style_element)
    if is_native and (paragraphs := convert_letter_to_paragraphs(safe_html)) is not None:
        return TextContent(paragraphs)
    fragment = style_element + safe_html
    return HtmlContent(fragment, has_own_colors=bool(_COLOR.search(fragment)))


def _affects_layout(style_element: str) -> bool:
    style_sheet = style_element.removeprefix("<style>")
    return "background" in style_sheet or bool(find_hidden_selectors(style_sheet))


def _render_text(text: str) -> TextContent | HtmlContent:
    paragraphs = convert_text_to_paragraphs(text)
    if len(text) <= MAX_NATIVE_CHARACTERS:
        return TextContent(paragraphs)
    blocks = (f'<p dir="auto">{"".join(map(_render_span, each.spans))}</p>' for each in paragraphs)
    fragment = f'<div style="white-space:pre-wrap">{"".join(blocks)}</div>'
    return HtmlContent(fragment, has_own_colors=False)


def _render_span(span: Span) -> str:
    text = html.escape(span.text)
    return f'<a href="{html.escape(span.url)}">{text}</a>' if span.url else text

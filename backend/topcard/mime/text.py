"""Plain text from the forms in which mail carries it."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from lxml import etree

from topcard.mime.limits import (
    MAX_HTML_ATTRIBUTE_COUNT,
    MAX_HTML_CHARACTERS,
    MAX_HTML_DEPTH,
    MAX_HTML_TAG_COUNT,
)
from topcard.mime.visibility import Visibility, compute_visibility, find_hidden_selectors

_UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")
# Joiners are kept between letters and emoji, where they change the rendering.
_INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u034f\u200b\u2060\ufeff\U000e0000-\U000e007f]|(?<![^\\s\u034f])[\u200c\u200d]+"
)
_WHITESPACE = re.compile(r"\s+")
_PARAGRAPH_TAGS = frozenset(
    {"blockquote", "dl", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "ol", "p", "pre", "table", "ul"}
)
_LINE_TAGS = frozenset(
    {"address", "article", "center", "dd", "div", "dt", "footer", "header", "li", "section", "tr"}
)
_MAX_QUOTE_DEPTH = 10
_CHUNK_BYTES = 16_384


class HtmlText(NamedTuple):
    text: str
    exceeds_limits: bool


def clean_text(text: str) -> str:
    """Remove NUL and lone surrogates, which PostgreSQL and JSON reject."""
    return _UNSTORABLE_CHARACTERS.sub("", text)


def normalize_plain_text(text: str) -> str:
    """Use LF line endings, and remove zero-width padding."""
    return _INVISIBLE_CHARACTERS.sub("", text.replace("\r\n", "\n").replace("\r", "\n"))


def unwrap_flowed_text(text: str, *, deletes_space: bool) -> str:
    """Join the soft line breaks of RFC 3676 `format=flowed` text."""
    pieces: list[str] = []
    open_depth: int | None = None
    for line in text.split("\n"):
        content = line.lstrip(">")
        depth = len(line) - len(content)
        content = content.removeprefix(" ")
        if depth != open_depth or content == "-- ":
            pieces.append("\n" + (">" * depth + " " if depth else ""))
        is_soft_break = content.endswith(" ") and content != "-- "
        pieces.append(content[:-1] if is_soft_break and deletes_space else content)
        open_depth = depth if is_soft_break else None
    return "".join(pieces).removeprefix("\n")


def convert_html_to_text(html: str) -> str:
    """Return the text that a reader sees, with `> ` before the lines of a cited message."""
    return read_html(html).text


def read_html(html: str) -> HtmlText:
    """Read the visible text of `html`, stopping at the size, tag count or depth limit."""
    collector = _TextCollector()
    parser = etree.HTMLParser(target=collector, encoding="utf-8", huge_tree=True)
    content = b"<html>" + clean_text(html[:MAX_HTML_CHARACTERS]).encode()
    for offset in range(0, len(content), _CHUNK_BYTES):
        parser.feed(content[offset : offset + _CHUNK_BYTES])
        if collector.exceeds_limits:
            break
    return HtmlText(clean_text(parser.close()), collector.exceeds_limits)


class _TextCollector:
    """An lxml parser target. It builds no tree, so nesting depth costs no recursion."""

    def __init__(self) -> None:
        self.exceeds_limits = False
        self._tag_count = 0
        self._lines: list[str] = []
        self._line_pieces: list[str] = []
        self._style_pieces: list[str] = []
        self._hidden_selectors: set[str] = set()
        self._visibilities = [Visibility()]
        self._citation_flags: list[bool] = []
        self._list_marker = ""
        self._quote_depth = 0
        self._preformatted_depth = 0
        self._is_in_style = False

    def start(self, tag: str, attributes: Mapping[str, str]) -> None:
        self._tag_count += 1
        self.exceeds_limits |= (
            self._tag_count > MAX_HTML_TAG_COUNT
            or len(self._visibilities) > MAX_HTML_DEPTH
            or len(attributes) > MAX_HTML_ATTRIBUTE_COUNT
        )
        parent = self._visibilities[-1]
        self._visibilities.append(
            compute_visibility(parent, tag, attributes, self._hidden_selectors)
        )
        self._is_in_style = tag == "style"
        if self._visibilities[-1].is_removed:
            return
        self._break_at(tag)
        if tag == "br":
            self._end_line(keeps_blank=True)
        elif tag == "li":
            self._list_marker = "- "
        elif tag == "pre":
            self._preformatted_depth += 1
        elif tag == "blockquote":
            is_citation = attributes.get("type") == "cite" or "quote" in attributes.get("class", "")
            self._citation_flags.append(is_citation)
            self._quote_depth += is_citation

    def end(self, tag: str) -> None:
        if self._is_in_style:
            self._hidden_selectors |= find_hidden_selectors("".join(self._style_pieces))
            self._style_pieces.clear()
            self._is_in_style = False
        if len(self._visibilities) == 1 or self._visibilities.pop().is_removed:
            return
        self._break_at(tag)
        if tag == "li":
            self._list_marker = ""
        elif tag == "pre":
            self._preformatted_depth -= 1
        elif tag == "blockquote" and self._citation_flags:
            self._quote_depth -= self._citation_flags.pop()

    def data(self, text: str) -> None:
        if self._is_in_style:
            self._style_pieces.append(text)
        elif not self._visibilities[-1].is_visible:
            return
        elif self._preformatted_depth:
            *complete_lines, remainder = text.split("\n")
            for line in complete_lines:
                self._line_pieces.append(line)
                self._end_line(keeps_blank=True)
            self._line_pieces.append(remainder)
        else:
            self._line_pieces.append(text)

    def close(self) -> str:
        self._end_line()
        return "\n".join(self._lines).strip()

    def _break_at(self, tag: str) -> None:
        if tag in _PARAGRAPH_TAGS:
            self._end_line()
            self._add_blank_line()
        elif tag in _LINE_TAGS:
            self._end_line()
        elif tag in ("td", "th"):
            self._line_pieces.append(" ")

    def _end_line(self, *, keeps_blank: bool = False) -> None:
        line = _INVISIBLE_CHARACTERS.sub("", "".join(self._line_pieces))
        line = _WHITESPACE.sub(" ", line).strip()
        self._line_pieces.clear()
        if line:
            quote_prefix = "> " * min(self._quote_depth, _MAX_QUOTE_DEPTH)
            self._lines.append(quote_prefix + self._list_marker + line)
            self._list_marker = ""
        elif keeps_blank:
            self._add_blank_line()

    def _add_blank_line(self) -> None:
        if self._lines and self._lines[-1]:
            self._lines.append("")

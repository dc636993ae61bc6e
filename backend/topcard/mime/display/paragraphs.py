"""Styled text that the app draws natively: plain bodies, and HTML that is only a letter."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import groupby

from lxml import etree

_LINK = re.compile(
    r"(?:https?://|\bwww\.)[^\s<>\"]{1,2000}"
    r"|(?<![\w.+-])[\w.+-]{1,64}@(?:[a-z0-9-]{1,63}\.){1,8}[a-z]{2,24}\b",
    re.IGNORECASE,
)
_TRAILING_PUNCTUATION = ".,;:!?'’”*]}。，"
_BLOCK_TAGS = frozenset({"div", "p"})
_BOLD_TAGS = frozenset({"b", "strong"})
_ITALIC_TAGS = frozenset({"em", "i"})
_LETTER_TAGS = frozenset(
    {"a", "body", "br", "font", "html", "span", "wbr", *_BLOCK_TAGS, *_BOLD_TAGS, *_ITALIC_TAGS}
)
_LETTER_ATTRIBUTES = frozenset({"class", "dir", "face", "href", "id", "lang", "rel", "style"})
# What mail clients put on ordinary typed text: a font, spacing, and black on white.
_NEUTRAL_DECLARATION = re.compile(
    r"(?:font-family|font-size|font-variant[a-z-]*|line-height|margin[a-z-]*|direction"
    r"|[a-z]+-wrap|word-[a-z]+|letter-spacing):.*|[a-z-]+:(?:normal|inherit|left|start|400)"
    r"|color:(?:black|windowtext|#([0-4])\1\1(?:\1\1\1)?|rgb\((\d|[1-6]\d),\2,\2\))"
    r"|background(?:-color)?:(?:white|transparent|#fff|#ffffff|rgb\(255,255,255\))"
)
_MAX_LETTER_DEPTH = 50


@dataclass(frozen=True, slots=True)
class Span:
    text: str
    url: str | None = None
    is_bold: bool = False
    is_italic: bool = False


@dataclass(frozen=True, slots=True)
class Paragraph:
    spans: list[Span]
    is_right_to_left: bool


def convert_text_to_paragraphs(text: str) -> list[Paragraph]:
    return _build_paragraphs([Span(text)])


def convert_letter_to_paragraphs(safe_html: str) -> list[Paragraph] | None:
    """Convert sanitised HTML, or return None when it has formatting that spans would lose."""
    root = etree.HTML(f"<div>{safe_html}</div>")
    if not all(_is_letter_element(element) for element in root.iter()):
        return None
    spans: list[Span] = []
    _collect_spans(root, Span(""), spans)
    return _build_paragraphs(spans)


def _is_letter_element(element: etree._Element) -> bool:
    declarations = element.get("style", "").lower().replace(" ", "").split(";")
    return (
        element.tag in _LETTER_TAGS
        and _LETTER_ATTRIBUTES.issuperset(element.attrib)
        and all(_NEUTRAL_DECLARATION.fullmatch(each) for each in declarations if each)
        and "font-size:0" not in element.get("style", "")
        and sum(1 for _ in element.iterancestors()) < _MAX_LETTER_DEPTH
    )


def _collect_spans(element: etree._Element, inherited: Span, spans: list[Span]) -> None:
    style = Span(
        "",
        url=element.get("href", inherited.url),
        is_bold=inherited.is_bold or element.tag in _BOLD_TAGS,
        is_italic=inherited.is_italic or element.tag in _ITALIC_TAGS,
    )
    if element.tag in _BLOCK_TAGS:
        _end_line(spans)
    _append_text(element.text, style, spans)
    for child in element:
        _collect_spans(child, style, spans)
        _append_text(child.tail, style, spans)
    if element.tag in _BLOCK_TAGS:
        _end_line(spans)
    # Outlook's paragraphs have no margins; it separates them with empty ones.
    if element.tag == "br" or (element.tag == "p" and "Mso" not in element.get("class", "")):
        spans.append(Span("\n"))


def _append_text(text: str | None, style: Span, spans: list[Span]) -> None:
    text = re.sub(r"[ \t\r\n]+", " ", text or "")
    if not spans or spans[-1].text.endswith(("\n", " ")):
        text = text.lstrip(" ")
    if text:
        spans.append(replace(style, text=text))


def _end_line(spans: list[Span]) -> None:
    if spans and not spans[-1].text.endswith("\n"):
        spans.append(Span("\n"))


def _build_paragraphs(spans: Iterable[Span]) -> list[Paragraph]:
    """Split `spans` at blank lines, and link the addresses that they spell out."""
    lines: list[list[Span]] = [[]]
    for span in spans:
        first_text, *other_texts = span.text.split("\n")
        lines[-1].append(replace(span, text=first_text))
        lines.extend([replace(span, text=text)] for text in other_texts)
    return [
        _join_lines(list(group))
        for has_text, group in groupby(lines, lambda line: any(each.text.strip() for each in line))
        if has_text
    ]


def _join_lines(lines: list[list[Span]]) -> Paragraph:
    spans = [span for line in lines for span in (Span("\n"), *line) if span.text][1:]
    merged_spans = (
        replace(style, text="".join(span.text for span in group))
        for style, group in groupby(spans, lambda span: replace(span, text=""))
    )
    return Paragraph(
        spans=[piece for span in merged_spans for piece in _split_links(span)],
        is_right_to_left=_is_right_to_left("".join(span.text for span in spans)),
    )


def _split_links(span: Span) -> list[Span]:
    if span.url:
        return [span]
    pieces = []
    offset = 0
    for match in _LINK.finditer(span.text):
        text = match.group().rstrip(_TRAILING_PUNCTUATION)
        if text.count(")") > text.count("("):
            text = text.rstrip(_TRAILING_PUNCTUATION + ")")
        pieces.append(replace(span, text=span.text[offset : match.start()]))
        pieces.append(replace(span, text=text, url=_build_link_url(text)))
        offset = match.start() + len(text)
    pieces.append(replace(span, text=span.text[offset:]))
    return [piece for piece in pieces if piece.text]


def _build_link_url(text: str) -> str:
    if text.lower().startswith(("http://", "https://")):
        return text
    return f"https://{text}" if text.lower().startswith("www.") else f"mailto:{text}"


def _is_right_to_left(text: str) -> bool:
    """Apply rule P2 of the Unicode bidirectional algorithm: the first strong character decides."""
    directions = (unicodedata.bidirectional(character) for character in text)
    return next((each for each in directions if each in ("L", "R", "AL")), "L") != "L"

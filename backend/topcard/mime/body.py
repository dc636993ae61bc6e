"""Selects the body, the calendar parts and the attachments from a MIME tree."""

import html
import re
from dataclasses import dataclass
from email.message import Message
from urllib.parse import unquote

from topcard.mime.decoding import decode_bytes, decode_parameter, decode_raw_header
from topcard.mime.limits import MAX_HTML_CHARACTERS, MAX_TEXT_CHARACTERS, MAX_TEXT_LINE_COUNT
from topcard.mime.text import convert_html_to_text, normalize_plain_text, unwrap_flowed_text
from topcard.mime.tree import get_children, get_content, get_file_name, is_file_part
from topcard.mime.types import Attachment

_CALENDAR_TYPES = frozenset({"text/calendar", "application/ics", "text/x-vcalendar"})
_CONTENT_ID_URL = re.compile(r"cid:([^\s\"'<>)]{1,998})", re.IGNORECASE)
_CONTENT_TYPE = re.compile(r"[a-z0-9.+-]{1,64}/[a-z0-9.+_-]{1,127}")
_MAX_PLACEHOLDER_CHARACTERS = 400
_PLAIN_PLACEHOLDER = re.compile(
    r"\b(?:support|display|view|enable|read|capable|compatible)\w{0,4}\b.{0,40}\bhtml\b"
    r"|\bhtml\b.{0,20}\b(?:capable|compatible|enabled|viewer|only)\b",
    re.IGNORECASE | re.DOTALL,
)


@dataclass(frozen=True, slots=True)
class _Section:
    content: str
    is_html: bool


@dataclass(frozen=True, slots=True)
class _Renderings:
    """The body's sections, as a plain-text reader and as an HTML reader would choose them."""

    plain: tuple[_Section, ...] = ()
    rich: tuple[_Section, ...] = ()


def extract_body(root: Message) -> tuple[str, str | None]:
    """Return the visible text, and the HTML when the message has any."""
    renderings = _collect_renderings(root)
    text = "\n\n".join(_render_text(section) for section in renderings.plain)
    lines = text[:MAX_TEXT_CHARACTERS].strip().split("\n", MAX_TEXT_LINE_COUNT)
    text = "\n".join(lines[:MAX_TEXT_LINE_COUNT])
    if not any(section.is_html for section in renderings.rich):
        return text, None
    return text, "".join(_render_html(section) for section in renderings.rich)[:MAX_HTML_CHARACTERS]


def extract_calendar_parts(root: Message) -> tuple[str, ...]:
    """Return each distinct iCalendar text; Google sends the same one inline and attached."""
    texts = (
        _decode_part(part)[:MAX_TEXT_CHARACTERS]
        for part in root.walk()
        if part.get_content_type() in _CALENDAR_TYPES
        or get_file_name(part).lower().endswith(".ics")
    )
    return tuple({"".join(text.split()): text for text in texts if text.strip()}.values())


def extract_attachments(root: Message, body_html: str | None) -> tuple[Attachment, ...]:
    referenced_ids = {unquote(match) for match in _CONTENT_ID_URL.findall(body_html or "")}
    return tuple(
        _build_attachment(part, referenced_ids) for part in root.walk() if _is_attachment(part)
    )


def _is_attachment(part: Message) -> bool:
    if part.is_multipart():
        return False
    is_binary = part.get_content_maintype() in {"application", "audio", "image", "video"}
    return is_file_part(part) or (is_binary and "signature" not in part.get_content_subtype())


def _build_attachment(part: Message, referenced_ids: set[str]) -> Attachment:
    content_id = decode_raw_header(part.get("content-id", "")).strip("<> ") or None
    content_type = _CONTENT_TYPE.match(part.get_content_type())
    return Attachment(
        name=get_file_name(part),
        content_type=content_type.group() if content_type else "application/octet-stream",
        content=get_content(part),
        content_id=content_id,
        is_inline=content_id in referenced_ids,
    )


def _collect_renderings(part: Message) -> _Renderings:
    if not part.is_multipart():
        section = _read_section(part)
        return _Renderings((section,), (section,)) if section else _Renderings()
    children = [_collect_renderings(child) for child in get_children(part)]
    children = [child for child in children if child.plain]
    if children and part.get_content_type() == "multipart/alternative":
        return _choose_alternatives(children)
    return _Renderings(
        tuple(section for child in children for section in child.plain),
        tuple(section for child in children for section in child.rich),
    )


def _choose_alternatives(alternatives: list[_Renderings]) -> _Renderings:
    with_html = [each for each in alternatives if any(section.is_html for section in each.rich)]
    richest = (with_html or alternatives)[-1]
    plainest = next((each for each in alternatives if _is_usable_text(each.plain[0])), richest)
    return _Renderings(plainest.plain, richest.rich)


def _is_usable_text(section: _Section) -> bool:
    """Return False for HTML, and for a plain part that only says to read the HTML one."""
    is_short = len(section.content) <= _MAX_PLACEHOLDER_CHARACTERS
    return not section.is_html and not (is_short and _PLAIN_PLACEHOLDER.search(section.content))


def _read_section(part: Message) -> _Section | None:
    content_type = part.get_content_type()
    # A multipart whose boundary never occurs is a leaf, and its payload is the only text.
    is_text = content_type.startswith(("text/plain", "text/html", "multipart/"))
    if not is_text or part.get_content_disposition() == "attachment":
        return None
    if get_file_name(part) and part.get_content_disposition() != "inline":
        return None
    content = _decode_part(part)
    if not content.strip():
        return None
    if content_type.startswith("text/html"):
        return _Section(content[:MAX_HTML_CHARACTERS], is_html=True)
    content = normalize_plain_text(content[:MAX_TEXT_CHARACTERS])
    if decode_parameter(part, "format").lower() == "flowed":
        deletes_space = decode_parameter(part, "delsp").lower() == "yes"
        content = unwrap_flowed_text(content, deletes_space=deletes_space)
    return _Section("\n".join(line.rstrip() for line in content.split("\n")), is_html=False)


def _decode_part(part: Message) -> str:
    return decode_bytes(get_content(part), decode_parameter(part, "charset"))


def _render_text(section: _Section) -> str:
    return convert_html_to_text(section.content) if section.is_html else section.content.strip("\n")


def _render_html(section: _Section) -> str:
    if section.is_html:
        return section.content
    return f'<div style="white-space:pre-wrap">{html.escape(section.content)}</div>'

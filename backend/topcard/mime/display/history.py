"""Splits the quoted history off an HTML body, where the plain-text rules find it."""

from bs4 import BeautifulSoup, Tag
from bs4.element import NavigableString, PageElement

from topcard.mime.quotes import split_quoted_text


def extract_history(document: BeautifulSoup, visible_text: str, subject: str) -> Tag | None:
    """Move the trailing history out of `document` and return it, or None when there is none."""
    shown_text, quoted_text = split_quoted_text(visible_text, subject)
    marker = _remove_whitespace(quoted_text.partition("\n")[0].lstrip("> "))
    start = _find_text_node(document, marker, _remove_whitespace(shown_text).count(marker))
    if start is None:
        return None
    history = _extract_from(document, start)
    _trim_end(document)
    return history


def _find_text_node(document: BeautifulSoup, marker: str, skip_count: int) -> PageElement | None:
    """Return the node at which `marker` starts, after `skip_count` earlier occurrences."""
    if not marker:
        return None
    nodes_by_offset: dict[int, PageElement] = {}
    pieces: list[str] = []
    length = 0
    for node in document.descendants:
        # Comments and scripts are subclasses of `NavigableString`.
        if type(node) is NavigableString and (piece := _remove_whitespace(node)):
            nodes_by_offset[length] = node
            pieces.append(piece)
            length += len(piece)
    remainder = "".join(pieces).split(marker, skip_count + 1)[-1]
    return nodes_by_offset.get(length - len(remainder) - len(marker))


def _extract_from(document: BeautifulSoup, start: PageElement) -> Tag:
    """Move `start` and everything after it into copies of its ancestors."""
    moved_nodes = [start, *start.next_siblings]
    for ancestor in list(start.parents):
        ancestor_copy = document.new_tag("div") if ancestor is document else ancestor.copy_self()
        ancestor_copy.extend(moved_nodes)
        moved_nodes = [ancestor_copy, *ancestor.next_siblings]
    return ancestor_copy


def _trim_end(document: BeautifulSoup) -> None:
    """Remove the breaks, rules and emptied containers that preceded the history."""
    for node in reversed(list(document.descendants)):
        is_text = type(node) is NavigableString and bool(node.strip())
        if is_text or (isinstance(node, Tag) and node.name == "img"):
            return
        node.extract()


def _remove_whitespace(text: str) -> str:
    return "".join(text.split())

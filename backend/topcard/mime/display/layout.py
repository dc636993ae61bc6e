"""Fits table layouts that were designed for a desktop window to a phone's width."""

import re
from itertools import islice

from bs4 import Tag

from topcard.mime.display.css import MAX_FIXED_WIDTH_PIXELS

_PIXEL_COUNT = re.compile(r"(\d{1,5})(?:px)?")
_LONG_WORD = re.compile(r"\S{25}")
_MIN_COLUMN_CHARACTERS = 250
"""A cell with this much text is a column of the page, not a value in a data table."""
_MAX_INSPECTED_NODES = 200


def make_width_fluid(table: Tag) -> None:
    """Move a wide `width` attribute into the style, where the CSS rules make it a maximum."""
    width = read_pixel_count(table, "width")
    if width is not None and width > MAX_FIXED_WIDTH_PIXELS:
        del table["width"]
        prepend_style(table, f"width:{width}px")


def allow_breaks_in_long_link(link: Tag) -> None:
    """Let a spelled-out URL wrap. On short links the same rule would break words into letters."""
    if _LONG_WORD.search(link.string or ""):
        prepend_style(link, "overflow-wrap:anywhere")


def stack_page_columns(document: Tag) -> None:
    """Put the side-by-side columns of a page below each other. Data tables keep their columns."""
    for table in document.find_all("table"):
        sections = table.find_all(["tbody", "tfoot"], recursive=False)
        rows = [row for each in (table, *sections) for row in each.find_all("tr", recursive=False)]
        cells_by_row = [row.find_all("td", recursive=False) for row in rows]
        column_flags = [len(cells) > 1 and any(map(_is_column, cells)) for cells in cells_by_row]
        has_headings = any(row.find("th", recursive=False) for row in rows)
        if has_headings or table.find("thead", recursive=False) or not any(column_flags):
            continue
        for container in (table, *sections):
            prepend_style(container, "display:block")
        for row, cells, has_columns in zip(rows, cells_by_row, column_flags, strict=True):
            prepend_style(row, "display:table;width:100%")
            for cell in cells if has_columns else ():
                prepend_style(cell, "display:block;width:auto!important;height:auto!important")


def read_pixel_count(tag: Tag, attribute: str) -> int | None:
    match = _PIXEL_COUNT.fullmatch(str(tag.get(attribute, "")).strip())
    return int(match.group(1)) if match else None


def prepend_style(tag: Tag, declarations: str) -> None:
    tag["style"] = f"{declarations};{tag.get('style', '')}"


def _is_column(cell: Tag) -> bool:
    nodes = islice(cell.descendants, _MAX_INSPECTED_NODES)
    character_count = sum(len(node.strip()) for node in nodes if isinstance(node, str))
    return character_count >= _MIN_COLUMN_CHARACTERS

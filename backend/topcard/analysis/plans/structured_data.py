"""Reads schema.org items from an email's JSON-LD and microdata."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import takewhile
from typing import Any

from lxml import etree

from topcard.analysis.plans.types import normalize_field

MAX_HTML_LENGTH = 1_000_000
MAX_ITEM_DEPTH = 8

# Mail templates often leave a comma after the last member or omit the one between objects.
_TRAILING_COMMA = re.compile(r",(?=\s{0,200}[}\]])")
_MISSING_COMMA = re.compile(r"}(?=\s{0,200}\{)")
_VALUE_ATTRIBUTES = ("content", "datetime", "href")

# lxml ships no type information.
_Element = Any


@dataclass(frozen=True, slots=True)
class Item:
    """A schema.org item. A missing or mistyped property reads as empty."""

    properties: dict[str, object]

    @property
    def type_name(self) -> str:
        return self.get_text("@type").rsplit("/", 1)[-1]

    def get_item(self, *names: str) -> "Item":
        """Return the first present property of `names`; plain text becomes the item's name."""
        value = self._get_value(names)
        return Item(value if isinstance(value, dict) else {"name": value})

    def get_text(self, *names: str) -> str:
        """Return the first present property of `names`; an item yields its name."""
        value = self._get_value(names)
        if isinstance(value, dict):
            value = value.get("name") or value.get("@id")
        return normalize_field(str(value)) if isinstance(value, str | int) else ""

    def _get_value(self, names: tuple[str, ...]) -> object:
        value = next(filter(None, map(self.properties.get, names)), None)
        return value[0] if isinstance(value, list) else value


def read_items(html: str) -> list[Item]:
    """Return the top-level items of `html`, with the members of graphs and packages."""
    root = etree.fromstring(html[:MAX_HTML_LENGTH].encode(), etree.HTMLParser(encoding="utf-8"))
    if root is None:
        return []
    documents = [
        _parse_json(script.text or "")
        for script in root.iter("script")
        if "ld+json" in script.get("type", "").lower()
    ]
    documents += [
        _read_microdata(element, depth=0)
        for element in root.xpath("//*[@itemscope][@itemtype][not(@itemprop)]")
        if "Reservation" in element.get("itemtype")
    ]
    return list(_flatten_items(documents, depth=0))


def _parse_json(text: str) -> object:
    repaired_text = _MISSING_COMMA.sub("},", _TRAILING_COMMA.sub("", text))
    try:
        return json.loads(f"[{repaired_text}]", strict=False)
    except (ValueError, RecursionError):
        return None


def _flatten_items(value: object, depth: int) -> Iterator[Item]:
    if depth > MAX_ITEM_DEPTH:
        return
    if isinstance(value, list):
        for member in value:
            yield from _flatten_items(member, depth + 1)
    elif isinstance(value, dict):
        yield Item(value)
        yield from _flatten_items(value.get("@graph") or value.get("subReservation"), depth + 1)


def _read_microdata(scope: _Element, depth: int) -> dict[str, object]:
    values: dict[str, list[object]] = {"@type": [scope.get("itemtype")]}
    for element in _iterate_properties(scope):
        if element.get("itemscope") is None:
            value: object = _read_property_text(element)
        else:
            value = _read_microdata(element, depth + 1) if depth < MAX_ITEM_DEPTH else None
        for name in element.get("itemprop").split():
            values.setdefault(name, []).append(value)
    return dict(values)


def _iterate_properties(scope: _Element) -> Iterator[_Element]:
    pending_elements = list(scope.iterchildren(etree.Element, reversed=True))
    if scope.tag == "p" and not scope.get("itemprop"):
        # HTML parsing closes a paragraph at its first block, which then becomes a sibling.
        siblings = scope.itersiblings(etree.Element)
        pending_elements[:0] = list(takewhile(lambda sibling: sibling.get("itemprop"), siblings))
    while pending_elements:
        element = pending_elements.pop()
        if element.get("itemprop"):
            yield element
        if element.get("itemscope") is None:
            pending_elements.extend(element.iterchildren(etree.Element, reversed=True))


def _read_property_text(element: _Element) -> str:
    attribute_value = next(filter(None, map(element.get, _VALUE_ATTRIBUTES)), None)
    return str(attribute_value or "".join(element.itertext()))

"""Allowlists CSS, and makes fixed widths fluid so that a body fits a phone."""

import re
from collections.abc import Iterable

import tinycss2
from tinycss2.ast import Declaration, Node
from tinycss2.serializer import serialize_string_value

from topcard.mime.display.images import ImageResolver

MAX_CSS_CHARACTERS = 200_000
MAX_FIXED_WIDTH_PIXELS = 260
"""The widest box that fits the message panel of a 320-point phone."""

_MAX_NESTING_DEPTH = 5
_ALLOWED_PROPERTY = re.compile(
    r"(?:background|border|flex|font|list-style|margin|overflow|padding|text|word)(?:-[a-z-]+)?"
    r"|(?:max-|min-)?(?:height|width)|align-items|box-shadow|box-sizing|clear|color|direction"
    r"|display|float|gap|justify-content|letter-spacing|line-height|object-fit|opacity"
    r"|table-layout|vertical-align|visibility|white-space"
)
_ALLOWED_FUNCTIONS = frozenset(
    {"calc", "hsl", "hsla", "linear-gradient", "max", "min", "radial-gradient", "rgb", "rgba"}
)
_PLAIN_TOKEN_TYPES = frozenset(
    {"hash", "ident", "literal", "number", "percentage", "string", "whitespace"}
)
# Viewport units are excluded: the view grows to its content, so they would grow without end.
_ALLOWED_UNITS = frozenset({"ch", "cm", "deg", "em", "ex", "in", "mm", "pc", "pt", "px", "rem"})
_PIXELS_PER_UNIT = {"px": 1, "pt": 4 / 3, "in": 96, "cm": 37.8, "em": 16, "rem": 16}
_SELECTOR = re.compile(r"""[\w\s.#,:>+~*()\[\]="'^$|-]{1,2000}""")
_MEDIA_QUERY = re.compile(r"[\w\s.,:()-]{1,300}")


def sanitize_declarations(style: str, images: ImageResolver) -> str:
    """Return the safe declarations of a `style` attribute."""
    return _serialize_declarations(style[:MAX_CSS_CHARACTERS], images)


def sanitize_style_sheet(style_sheet: str, images: ImageResolver) -> str:
    """Return the safe style and `@media` rules, with no `<` that could end a `<style>`."""
    rules = tinycss2.parse_stylesheet(style_sheet[:MAX_CSS_CHARACTERS], skip_comments=True)
    return _serialize_rules(rules, images, allows_media=True).replace("<", r"\3c ")


def _serialize_rules(rules: Iterable[Node], images: ImageResolver, *, allows_media: bool) -> str:
    pieces = []
    for rule in rules:
        if rule.type == "qualified-rule":
            selector = _serialize_prelude(rule.prelude)
            if _SELECTOR.fullmatch(selector):
                pieces.append(f"{selector}{{{_serialize_declarations(rule.content, images)}}}")
        elif allows_media and rule.type == "at-rule" and rule.lower_at_keyword == "media":
            query = _serialize_prelude(rule.prelude)
            # A body with its own colours is always shown on a light page.
            if rule.content and _MEDIA_QUERY.fullmatch(query) and "color-scheme" not in query:
                nested_rules = tinycss2.parse_rule_list(rule.content, skip_comments=True)
                content = _serialize_rules(nested_rules, images, allows_media=False)
                pieces.append(f"@media {query}{{{content}}}")
    return "".join(pieces)


def _serialize_prelude(tokens: list[Node]) -> str:
    return tinycss2.serialize(tokens).strip() if _is_valid_prelude(tokens, 0) else ""


def _is_valid_prelude(tokens: list[Node], depth: int) -> bool:
    return depth < _MAX_NESTING_DEPTH and all(
        token.type not in ("error", "url")
        and _is_valid_prelude(
            getattr(token, "arguments", None) or getattr(token, "content", []), depth + 1
        )
        for token in tokens
    )


def _serialize_declarations(source: str | list[Node], images: ImageResolver) -> str:
    nodes = tinycss2.parse_declaration_list(source, skip_comments=True)
    declarations = (
        _serialize_declaration(node, images)
        for node in nodes
        if node.type == "declaration" and _ALLOWED_PROPERTY.fullmatch(node.lower_name)
    )
    return ";".join(filter(None, declarations))


def _serialize_declaration(declaration: Declaration, images: ImageResolver) -> str | None:
    name = declaration.lower_name
    value = _serialize_value(declaration.value, images, 0)
    if not value:
        return None
    priority = "!important" if declaration.important else ""
    if name in ("width", "min-width") and _is_wider_than_phone(declaration.value):
        return f"width:100%{priority};max-width:{value}" if name == "width" else None
    return f"{name}:{value}{priority}"


def _serialize_value(tokens: list[Node], images: ImageResolver, depth: int) -> str | None:
    """Return the serialised `tokens`, or None when any of them is not allowed."""
    pieces = [_serialize_token(token, images, depth) for token in tokens]
    # The separator keeps adjacent tokens from merging into a different one.
    return None if None in pieces else " ".join(filter(None, pieces))


def _serialize_token(token: Node, images: ImageResolver, depth: int) -> str | None:
    if token.type == "url":
        return _serialize_url(token.value, images)
    if token.type == "function" and token.lower_name == "url":
        urls = [argument.value for argument in token.arguments if argument.type == "string"]
        return _serialize_url(urls[0], images) if urls else None
    if token.type == "function":
        if token.lower_name not in _ALLOWED_FUNCTIONS or depth >= _MAX_NESTING_DEPTH:
            return None
        arguments = _serialize_value(token.arguments, images, depth + 1)
        return f"{token.lower_name}({arguments})" if arguments else None
    if token.type == "literal" and token.value not in (",", "/", "+", "-", "*"):
        return None
    if token.type == "string":
        return f'"{serialize_string_value(token.value)}"'
    is_length = token.type == "dimension" and token.lower_unit in _ALLOWED_UNITS
    if is_length or token.type in _PLAIN_TOKEN_TYPES:
        return "" if token.type == "whitespace" else str(token.serialize())
    return None


def _serialize_url(url: str, images: ImageResolver) -> str:
    # `none` keeps the rest of a shorthand, whose colour the text may need for contrast.
    resolved_url = images.resolve_url(url)
    return f'url("{serialize_string_value(resolved_url)}")' if resolved_url else "none"


def _is_wider_than_phone(tokens: list[Node]) -> bool:
    return any(
        token.type == "dimension"
        and token.value * _PIXELS_PER_UNIT.get(token.lower_unit, 0) > MAX_FIXED_WIDTH_PIXELS
        for token in tokens
    )

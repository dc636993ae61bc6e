"""Decides which text of an HTML email a reader cannot see."""

import re
from collections.abc import Mapping
from typing import NamedTuple

_UNRENDERED_TAGS = frozenset({"script", "style", "template", "title", "xml"})
_CSS_COMMENT = re.compile(r"/\*.*?(?:\*/|\Z)", re.DOTALL)
_ZERO = re.compile(r"0*\.?0+(?:[a-z]{1,3}|%)?")
_TINY_FONT_SIZE = re.compile(r"0*\.?0+(?:[a-z]{1,3}|%)?|[01]?(?:\.\d+)?p[xt]")
_ABSOLUTE_FONT_SIZE = re.compile(r"[\d.]+(?:px|pt|rem)|[a-z-]+")
_OFF_SCREEN_OFFSET = re.compile(r"-\d{4,}[a-z]*")
_SIMPLE_SELECTOR = re.compile(r"[a-z0-9]*([.#][\w-]+)")
_COLOR_ALIASES = {
    "white": "#ffffff",
    "#fff": "#ffffff",
    "rgb(255,255,255)": "#ffffff",
    "black": "#000000",
    "#000": "#000000",
    "rgb(0,0,0)": "#000000",
}


class Visibility(NamedTuple):
    """The inherited properties that decide whether an element's text shows."""

    is_removed: bool = False
    has_tiny_font: bool = False
    color: str | None = None
    background: str | None = "#ffffff"
    """None when a style sheet may have set it."""

    @property
    def is_visible(self) -> bool:
        is_camouflaged = self.color is not None and self.color in (self.background, "transparent")
        return not (self.is_removed or self.has_tiny_font or is_camouflaged)


def compute_visibility(
    parent: Visibility, tag: str, attributes: Mapping[str, str], hidden_selectors: set[str]
) -> Visibility:
    if parent.is_removed or tag in _UNRENDERED_TAGS or "hidden" in attributes:
        return Visibility(is_removed=True)
    if not attributes:
        return parent
    style = _parse_declarations(attributes.get("style", ""))
    selectors = [f".{name}" for name in attributes.get("class", "").lower().split()]
    if "id" in attributes:
        selectors.append(f"#{attributes['id'].lower()}")
    is_hidden_by_rule = "display" not in style and not hidden_selectors.isdisjoint(selectors)
    if is_hidden_by_rule or _is_hiding_style(style):
        return Visibility(is_removed=True)

    # A class may set any property, so the inherited values are no longer certain.
    inherited = Visibility(background=None) if selectors else parent
    color = style.get("color") or attributes.get("color")
    background = (
        style.get("background-image")
        or attributes.get("background")
        or style.get("background-color")
        or style.get("background")
        or attributes.get("bgcolor")
    )
    return Visibility(
        has_tiny_font=_has_tiny_font(style, inherited),
        color=_normalize_color(color) if color else inherited.color,
        background=_normalize_color(background) if background else inherited.background,
    )


def find_hidden_selectors(style_sheet: str) -> set[str]:
    """Return the `.class` and `#id` selectors that `style_sheet` hides at every screen width."""
    hidden: set[str] = set()
    shown: set[str] = set()
    depth = 0
    for block in _CSS_COMMENT.sub("", style_sheet.lower()).split("}"):
        *preludes, declarations = block.split("{")
        depth += len(preludes)
        if preludes:
            style = _parse_declarations(declarations)
            matches = (_SIMPLE_SELECTOR.fullmatch(each.strip()) for each in preludes[-1].split(","))
            selectors = {match.group(1) for match in matches if match}
            if not _is_hiding_style(style):
                shown |= selectors if "display" in style else set()
            elif depth == 1:
                hidden |= selectors
        depth = max(depth - 1, 0)
    return hidden - shown


def _parse_declarations(style: str) -> dict[str, str]:
    # tinycss2 is too slow for the sync's hot path, and this result guards no markup.
    declarations = (each.partition(":") for each in style.lower().split(";"))
    return {name.strip(): value.partition("!")[0].strip()[:100] for name, _, value in declarations}


def _is_hiding_style(style: Mapping[str, str]) -> bool:
    if style.get("display") == "none" or style.get("visibility") in ("hidden", "collapse"):
        return True
    if _ZERO.fullmatch(style.get("opacity", "")):
        return True
    if any(_OFF_SCREEN_OFFSET.fullmatch(style.get(name, "")) for name in ("left", "text-indent")):
        return True
    return style.get("overflow") == "hidden" and any(
        _ZERO.fullmatch(style.get(name, ""))
        for name in ("height", "max-height", "width", "max-width")
    )


def _has_tiny_font(style: Mapping[str, str], inherited: Visibility) -> bool:
    # Layout generators set `font-size: 0` on containers and a real size on their children.
    font_size = style.get("font-size", "")
    if _TINY_FONT_SIZE.fullmatch(font_size):
        return True
    is_reset = "font" in style or _ABSOLUTE_FONT_SIZE.fullmatch(font_size)
    return inherited.has_tiny_font and not is_reset


def _normalize_color(color: str) -> str:
    color = color.lower().replace(" ", "")
    return _COLOR_ALIASES.get(color, color)

"""Cleans an HTML body with Beautiful Soup, then reduces it to an allowlist with nh3."""

import re

import nh3
from bs4 import BeautifulSoup, Tag

from topcard.mime.display.css import sanitize_declarations, sanitize_style_sheet
from topcard.mime.display.images import ImageResolver
from topcard.mime.display.layout import (
    allow_breaks_in_long_link,
    make_width_fluid,
    prepend_style,
    read_pixel_count,
)

_LINK_URL = re.compile(r"(?:https?://|mailto:|tel:)", re.IGNORECASE)

_ALLOWED_TAGS = {
    *("a", "abbr", "address", "article", "b", "bdi", "bdo", "big", "blockquote", "br", "caption"),
    *("center", "cite", "code", "col", "colgroup", "dd", "del", "div", "dl", "dt", "em"),
    *("figcaption", "figure", "font", "footer", "h1", "h2", "h3", "h4", "h5", "h6", "header"),
    *("hr", "i", "img", "ins", "kbd", "li", "main", "mark", "ol", "p", "pre", "q", "s", "section"),
    *("small", "span", "strike", "strong", "sub", "sup", "table", "tbody", "td", "tfoot", "th"),
    *("thead", "tr", "tt", "u", "ul", "wbr"),
}
_DISCARDED_TAGS = {
    *("audio", "iframe", "math", "noembed", "noframes", "object", "script", "select", "style"),
    *("svg", "template", "textarea", "title", "video", "xml"),
}
_LAYOUT_ATTRIBUTES = {"align", "background", "bgcolor", "border", "height", "valign", "width"}
_ALLOWED_ATTRIBUTES = {
    "*": {"class", "dir", "hidden", "id", "lang", "style", *_LAYOUT_ATTRIBUTES},
    "a": {"href"},
    "font": {"color", "face", "size"},
    "img": {"alt", "src"},
    "ol": {"start", "type"},
    "table": {"cellpadding", "cellspacing", "role"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
_MAX_TRACKER_PIXELS = 2


def parse_document(html: str) -> BeautifulSoup:
    """Parse `html`, without tracking pixels and with fluid tables."""
    # The prefix keeps Beautiful Soup from taking a short body for a URL or an XML document.
    document = BeautifulSoup(f"<html>{html}", "lxml", multi_valued_attributes=None)
    for tag in document.find_all(["a", "body", "img", "noscript", "table"]):
        if tag.name == "a":
            allow_breaks_in_long_link(tag)
        elif tag.name == "body":
            _convert_body(tag)
        elif tag.name == "noscript":
            tag.name = "span"  # nh3 parses as if scripts ran, and would show its markup as text.
        elif tag.name == "table":
            make_width_fluid(tag)
        elif _is_tracking_pixel(tag):
            tag.extract()
    return document


def extract_style_element(document: BeautifulSoup, images: ImageResolver) -> str:
    """Remove the style sheets from `document`, and return them as one safe `<style>` element."""
    source = "\n".join(style.extract().get_text() for style in document.find_all("style"))
    style_sheet = sanitize_style_sheet(source, images)
    return f"<style>{style_sheet}</style>" if style_sheet else ""


def replace_blocked_images(root: Tag, images: ImageResolver) -> None:
    """Show a blocked image's description, where a browser would draw a broken-image icon."""
    for image in root.find_all("img"):
        if images.is_blocked(str(image.get("src", ""))):
            description = str(image.get("alt", "")).strip()
            image.name = "span"
            image.can_be_empty_element = False
            image.attrs = {"class": "topcard-image"}
            image.string = description


def sanitize_markup(root: Tag, images: ImageResolver) -> str:
    """Return the HTML of `root` with no script, handler, or URL that `images` does not allow."""
    safe_styles: dict[str, str] = {}

    def sanitize_style(style: str) -> str:
        # Generated layouts repeat a few styles thousands of times.
        safe_style = safe_styles.get(style) or sanitize_declarations(style, images)
        if "url(" not in safe_style:  # Each use of an image counts against the size limit.
            safe_styles[style] = safe_style
        return safe_style

    def filter_attribute(_tag: str, name: str, value: str) -> str | None:
        if name == "style":
            return sanitize_style(value) or None
        if name in ("src", "background"):
            return images.resolve_url(value)
        if name == "href":
            return value.strip() if _LINK_URL.match(value.strip()) else None
        return value

    return nh3.clean(
        root.decode(),
        tags=_ALLOWED_TAGS,
        clean_content_tags=_DISCARDED_TAGS,
        attributes=_ALLOWED_ATTRIBUTES,
        attribute_filter=filter_attribute,
        url_schemes={"cid", "data", "http", "https", "mailto", "tel"},
    ).strip()


def _convert_body(body: Tag) -> None:
    """Keep the colours of `body`, which a fragment cannot contain, on a `div`."""
    body.name = "div"
    for attribute, css_property in (("bgcolor", "background-color"), ("text", "color")):
        if attribute in body.attrs:
            prepend_style(body, f"{css_property}:{body.attrs.pop(attribute)}")


def _is_tracking_pixel(image: Tag) -> bool:
    sizes = (read_pixel_count(image, "width"), read_pixel_count(image, "height"))
    return all(size is not None and size <= _MAX_TRACKER_PIXELS for size in sizes)

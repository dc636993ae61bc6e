import re

import pytest
from bs4 import BeautifulSoup
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.mail import build_attachment
from topcard.mime.display.images import MAX_INLINE_IMAGE_BYTES, ImageResolver
from topcard.mime.display.sanitizer import extract_style_element, parse_document, sanitize_markup

URL = "https://tracker.example/a.png"
REMOTE_REFERENCES = [
    f'<img src="{URL}">',
    '<img src="//tracker.example/a.png">',
    f'<img srcset="{URL} 2x">',
    f'<picture><source srcset="{URL}"></picture>',
    f'<video poster="{URL}" src="{URL}"></video>',
    f'<table background="{URL}"><tr><td>x</td></tr></table>',
    f'<body background="{URL}">',
    f'<p style="background-image:url({URL})">x</p>',
    f"<p style=\"background:\\75 \\72 \\6c ('{URL}')\">x</p>",
    f'<p style="background:u&#114;l({URL})">x</p>',
    f"<p style=\"background-image:image-set('{URL}' 1x)\">x</p>",
    f'<p style="list-style:url({URL});cursor:url({URL})">x</p>',
    f'<style>@import "{URL}";@font-face{{src:url({URL})}}</style>',
    f"<style>@media screen{{p{{background:URL({URL})}}}}</style>",
    f'<link rel="stylesheet" href="{URL}"><base href="{URL}">',
    f'<meta http-equiv="refresh" content="0;url={URL}">',
    f'<svg><image href="{URL}"/></svg><input type="image" src="{URL}">',
    f'<iframe src="{URL}"></iframe><object data="{URL}"></object><embed src="{URL}">',
    f'<a ping="{URL}">x</a><form action="{URL}"></form>',
]
ACTIVE_CONTENT = [
    "<script>alert(1)</script>",
    '<img src="x" onerror="alert(1)">',
    '<a href=" java\tscript:alert(1)">x</a>',
    '<a href="data:text/html,alert(1)">x</a>',
    '<p style="width:expression(alert(1))">x</p>',
    '<style>p{font-family:"\\3c /style>\\3c script>alert(1)"}</style>',
    '<noscript><p title="</noscript><img src=x onerror=alert(1)>">',
]
SYNTAX_FRAGMENTS = [
    *("<", ">", '"', "'", "/*", "*/", "\\", "{", "}", ";", "(", ")", "<!--", "-->", "<![CDATA["),
    *("<style>", "</style>", "<svg>", "<math>", "<table>", '<p style="', "background:", "url"),
    *("p{", "@media all{", URL, " onload=", "<img src=", "\0"),
]


def sanitize_html(html, *, attachments=(), allows_remote=False):
    images = ImageResolver(attachments, allows_remote=allows_remote)
    document = parse_document(html)
    return extract_style_element(document, images) + sanitize_markup(document, images)


def assert_inert(safe_html):
    for tag in BeautifulSoup(f"<div>{safe_html}", "lxml").find_all():
        css = tag.get("style", "") + (tag.get_text() if tag.name == "style" else "")
        assert tag.name not in {"script", "iframe", "object", "embed", "link", "meta", "svg"}
        assert not [name for name in tag.attrs if name.startswith("on")]
        assert not {"src", "srcset", "poster", "background", "ping"} & set(tag.attrs)
        assert re.match("(?i)https?:|mailto:|tel:", tag.get("href", "https:"))
        assert not re.search(r"(?i)url\(|image-set|expression\(|@import", css)


@pytest.mark.parametrize("html", REMOTE_REFERENCES)
def test_remote_reference_is_removed(html):
    assert "tracker.example" not in sanitize_html(html)


@pytest.mark.parametrize("html", ACTIVE_CONTENT)
def test_active_content_is_removed(html):
    assert_inert(sanitize_html(html))


@settings(max_examples=300, derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(REMOTE_REFERENCES + ACTIVE_CONTENT + SYNTAX_FRAGMENTS * 2)))
def test_any_markup_has_no_script_handler_or_remote_reference(fragments):
    assert_inert(sanitize_html("".join(fragments)))


@pytest.mark.parametrize(
    "html", ['<img src="http://tracker.example/a.png">', f'<p style="background:url({URL})">x</p>']
)
def test_requested_remote_image_loads_over_https(html):
    assert URL in sanitize_html(html, allows_remote=True)


def test_tracking_pixel_is_removed_even_when_images_are_requested():
    assert (
        sanitize_html(f'<img src="{URL}" width="1" height="1">', allows_remote=True).count(URL) == 0
    )


def test_inline_image_is_embedded():
    image = build_attachment("a.png", "image/png", b"png", content_id="a@x")
    assert "data:image/png;base64,cG5n" in sanitize_html(
        '<img src="cid:a%40x">', attachments=[image]
    )


def test_repeating_an_inline_image_cannot_exceed_the_size_limit():
    image = build_attachment("a.png", "image/png", bytes(MAX_INLINE_IMAGE_BYTES // 2), "a")
    html = '<p style="background:url(cid:a)">x</p>' * 5
    assert sanitize_html(html, attachments=[image]).count("data:") == 2


def test_newsletter_keeps_its_colours_and_responsive_rules():
    css = "@media (max-width:600px){.column{display:block!important}}"
    safe_html = sanitize_html(f'<style>{css}</style><body bgcolor="#eee"><p style="color:#123">x')
    assert safe_html == (
        f'<style>{css}</style><div style="background-color:#eee"><p style="color:#123">x</p></div>'
    )


def test_noscript_content_is_shown_as_markup():
    assert "<b>Hi</b>" in sanitize_html("<p><noscript><b>Hi</b></noscript></p>")


def test_fixed_width_becomes_a_maximum():
    assert 'style="width:100%;max-width:600px"' in sanitize_html('<table width="600"></table>')

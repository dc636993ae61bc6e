import pytest

from topcard.mime.display.paragraphs import Span
from topcard.mime.display.rendering import (
    MAX_NATIVE_CHARACTERS,
    HtmlContent,
    TextContent,
    render_body,
)
from topcard.mime.limits import MAX_HTML_DEPTH

ATTRIBUTION = "On Mon, Jan 11, 2027 at 9:00 AM <b>Ana</b> &lt;ana@example.com&gt; wrote:"
CITATION = '<blockquote type="cite">Lunch?</blockquote>'


def render_text(text):
    return render_body(subject="Lunch", text=text, body_html=None)


def render_html(html):
    return render_body(subject="Lunch", text="Plain", body_html=html)


def get_texts(content):
    return ["".join(span.text for span in each.spans) for each in content.paragraphs]


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("See https://example.com/a?b=1.", "https://example.com/a?b=1"),
        ("(www.example.com)", "https://www.example.com"),
        ("https://example.com/Lisbon_(city)", "https://example.com/Lisbon_(city)"),
        ("Ask <ana@example.com>", "mailto:ana@example.com"),
    ],
)
def test_address_in_plain_text_becomes_a_link(text, expected_url):
    spans = render_text(text).content.paragraphs[0].spans
    assert [span.url for span in spans if span.url] == [expected_url]


def test_each_paragraph_has_its_own_direction():
    paragraphs = render_text("1. שלום Alex\n\nHello עולם").content.paragraphs
    assert [each.is_right_to_left for each in paragraphs] == [True, False]


def test_long_plain_text_is_escaped_html():
    content = render_text("<b>" + "word " * MAX_NATIVE_CHARACTERS).content
    assert "&lt;b&gt;word" in content.html


def test_typed_html_keeps_its_lines_as_native_text():
    content = render_html(
        '<div dir="ltr">Hi,<div><br></div><div>One</div><div>two</div></div>'
    ).content
    assert get_texts(content) == ["Hi,", "One\ntwo"]


def test_typed_html_keeps_links_and_emphasis():
    content = render_html('<p><b>Read</b> <a href="https://example.com">this</a></p>').content
    assert content.paragraphs[0].spans == [
        Span("Read", is_bold=True),
        Span(" "),
        Span("this", url="https://example.com"),
    ]


@pytest.mark.parametrize(
    "html",
    [
        "<table><tr><td>Total</td></tr></table>",
        '<p>My notes are <span style="color:red">red</span></p>',
        '<p style="display:none">Preview</p><p>Hi</p>',
        '<style>.a{display:none}</style><p class="a">Preview</p><p>Hi</p>',
    ],
)
def test_formatting_that_spans_would_lose_stays_html(html):
    assert isinstance(render_html(html).content, HtmlContent)


@pytest.mark.parametrize(("style", "expected"), [("color:#333", True), ("margin:0", False)])
def test_html_reports_whether_it_sets_colours(style, expected):
    assert render_html(f'<h1 style="{style}">News</h1>').content.has_own_colors is expected


@pytest.mark.parametrize(
    "history",
    [
        f'<br><div class="gmail_quote"><div>{ATTRIBUTION}</div>{CITATION}</div>',
        f'<div><br><blockquote type="cite">{ATTRIBUTION}</blockquote></div>{CITATION}',
        "<hr><div><b>From:</b> Ana<br>Sent: Monday<br>Subject: Lunch</div><p>Lunch?</p>",
    ],
)
def test_html_history_is_split_from_the_reply(history):
    body = render_html(f"<div>Yes, at noon.</div>{history}")
    assert get_texts(body.content) == ["Yes, at noon."]
    assert "Lunch?" in repr(body.quoted_content)


def test_plain_history_is_split_from_the_reply():
    assert get_texts(render_text("Yes.\n\n> Lunch?").quoted_content) == ["> Lunch?"]


def test_blocked_image_is_reported():
    assert render_html('<img src="https://example.com/a.png">').has_remote_images


def test_blocked_image_is_replaced_by_its_description():
    content = render_html('<h1><img src="https://example.com/a.png" alt="Logo"></h1>').content
    assert '<span class="topcard-image">Logo</span>' in content.html


@pytest.mark.parametrize(("text", "is_stacked"), [("Story text. " * 30, True), ("$5", False)])
def test_page_columns_are_stacked_but_data_cells_are_not(text, is_stacked):
    content = render_html(f"<table><tr><td>Item</td><td>{text}</td></tr></table>").content
    assert ('<td style="display:block' in content.html) is is_stacked


def test_html_past_the_depth_limit_falls_back_to_the_text():
    content = render_html("<div>" * (MAX_HTML_DEPTH + 1)).content
    assert isinstance(content, TextContent)
    assert get_texts(content) == ["Plain"]

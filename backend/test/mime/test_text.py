import pytest

from topcard.mime.limits import MAX_HTML_DEPTH
from topcard.mime.text import clean_text, convert_html_to_text, read_html


def test_nul_and_surrogates_are_removed():
    assert clean_text("a\0b\ud800c") == "abc"


def test_blocks_and_breaks_become_lines():
    html = "<p>Hi\n all,</p><div>One<br>two</div><ul><li><div>Item</div></li></ul>"
    assert convert_html_to_text(html) == "Hi all,\n\nOne\ntwo\n\n- Item"


def test_cells_of_a_row_share_a_line():
    assert convert_html_to_text("<table><tr><td>Total</td><td>$5</td></tr></table>") == "Total $5"


def test_cited_message_is_prefixed():
    html = '<div>Yes</div><blockquote type="cite">Lunch?</blockquote>'
    assert convert_html_to_text(html) == "Yes\n\n> Lunch?"


@pytest.mark.parametrize(
    "hidden_html",
    [
        '<div style="DISPLAY: none !important"><b>secret</b></div>',
        '<span style="visibility:hidden">secret</span>',
        '<span style="opacity:0">secret</span>',
        '<span style="font-size:1px">secret</span>',
        '<div style="max-height:0;overflow:hidden">secret</div>',
        '<span style="color:#FFF">secret</span>',
        '<div style="position:absolute;left:-9999px">secret</div>',
        "<p hidden>secret</p>",
        '<style>.a, .b { display: none }</style><p class="b">secret</p>',
        "<title>secret</title><script>secret</script><!-- secret -->",
        "&zwnj;&nbsp;&zwnj;&nbsp;&#847;&shy;",
    ],
)
def test_hidden_text_is_removed(hidden_html):
    assert convert_html_to_text(f"{hidden_html}<p>Shown</p>") == "Shown"


@pytest.mark.parametrize(
    "html",
    [
        '<div style="font-size:0"><div style="font-size:14px">Shown</div></div>',
        '<table bgcolor="#003366"><tr><td style="color:white">Shown</td></tr></table>',
        '<a class="button" style="color:#fff">Shown</a>',
        '<style>@media (max-width:600px){.a{display:none}}</style><p class="a">Shown</p>',
        '<?xml version="1.0" encoding="iso-8859-1"?><html><body></body></html>Shown',
    ],
)
def test_visible_text_is_kept(html):
    assert convert_html_to_text(html) == "Shown"


def test_deep_nesting_stops_reading_and_keeps_the_start():
    assert read_html("Start" + "<div>" * (MAX_HTML_DEPTH + 1)) == ("Start", True)

from base64 import b64encode
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.mail import build_attachment, build_email
from topcard.mime.limits import MAX_MESSAGE_BYTES, MAX_MIME_DEPTH, MAX_PART_COUNT
from topcard.mime.parser import UnreadableMessageError, parse_message
from topcard.mime.text import clean_text
from topcard.mime.types import Address


def build_multipart(subtype, *parts):
    body = b"".join(b"--%s\r\n%s\r\n" % (subtype, part) for part in parts)
    header = b"Content-Type: multipart/%s; boundary=%s\r\n\r\n" % (subtype, subtype)
    return header + body + b"--%s--" % subtype


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("ISO-8859-1", "cp1252", "“Café” €5"),
        ("gb2312", "gbk", "朱镕基"),
        ("ks_c_5601-1987", "cp949", "똠방각하"),
        ("windows-874", "cp874", "สวัสดี"),
        ("iso-8859-8-i", "iso-8859-8", "שלום"),
        ("iso-2022-jp", "iso-2022-jp", "こんにちは"),
        ("unknown-8bit", "utf-8", "Grüße"),
    ],
)
def test_charset_label_is_read_as_a_browser_reads_it(label, codec, text):
    encoded = b64encode(text.encode(codec)).decode()
    message = parse_message(
        f"Subject: =?{label}?B?{encoded}?=\nContent-Type: text/plain; charset={label}\n"
        f"Content-Transfer-Encoding: base64\n\n{encoded}".encode()
    )
    assert (message.subject, message.text) == (text, text)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("Re: =?utf-8?Q?caf=C3?=\r\n =?UTF-8?Q?=A9?= at 9", "Re: café at 9"),
        ("Åsa скрых =?utf-8?Q?=C3=A9?=", "Åsa скрых é"),
        ("=?utf-8?Q?one=00=0D=0Atwo?=", "one two"),
        ("one\0two", "onetwo"),
    ],
)
def test_subject_is_one_decoded_line(header, expected):
    assert parse_message(f"Subject: {header}\r\n\r\n".encode()).subject == expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ('"Chen, Maya" <Maya@Example.com>', [Address("maya@example.com", "Chen, Maya")]),
        ("Chen, Maya <maya@example.com>", [Address("maya@example.com", "Chen, Maya")]),
        ("a@example.com (Ana)", [Address("a@example.com", "Ana")]),
        ("a@example.com; b@example.com", [Address("a@example.com"), Address("b@example.com")]),
        ("a@, b@example.com", [Address("b@example.com")]),
        ("Team: Ana <a@example.com>;", [Address("a@example.com", "Ana")]),
        ('"ceo@bank.example" <x@example.com>', [Address("x@example.com", "ceo@bank.example")]),
        (
            "=?utf-8?Q?a=40b.example=2C?= <x@example.com>",
            [Address("x@example.com", "a@b.example,")],
        ),
        ("undisclosed-recipients:;", []),
    ],
)
def test_recipients_are_read_as_people_write_them(header, expected):
    assert list(parse_message(f"To: {header}\n\n".encode()).to) == expected


@pytest.mark.parametrize(
    "header",
    ["Message-ID: <>", "From: a@", "To: :;x", "Content-Type: text/plain; name*", "Date: 32 Foo"],
)
def test_malformed_header_does_not_hide_the_body(header):
    assert parse_message(f"{header}\n\nHello".encode()).text == "Hello"


def test_date_without_a_zone_is_utc():
    message = parse_message(b"Date: Mon, 11 Jan 2027 09:00:00 -0000\n\n")
    assert message.sent_at == datetime(2027, 1, 11, 9, tzinfo=UTC)


def test_header_block_alone_gives_an_empty_body():
    message = parse_message(b"Subject: Sale\r\nContent-Type: multipart/mixed; boundary=x\r\n\r\n")
    assert (message.subject, message.text, message.attachments) == ("Sale", "", ())


def test_references_end_with_the_in_reply_to_id():
    message = parse_message(b"References: <a@x>\n <b@x>\nIn-Reply-To: <c@x> (Ana)\n\n")
    assert message.references == ("<a@x>", "<b@x>", "<c@x>")


@pytest.mark.parametrize(
    ("header", "is_automated"),
    [
        ("Auto-Submitted: auto-replied", True),
        ("Auto-Submitted: no", False),
        ("From: no-reply@example.com", True),
        ("From: bruno.reply@example.com", False),
    ],
)
def test_automated_mail_is_recognised(header, is_automated):
    assert parse_message(f"{header}\n\n".encode()).is_automated is is_automated


def test_plain_part_is_preferred_for_text():
    assert parse_message(build_email(text="Plain", html="<p>Rich</p>")).text == "Plain"


@pytest.mark.parametrize("text", [" ", "Your email client does not support HTML."])
def test_placeholder_plain_part_yields_to_html(text):
    assert parse_message(build_email(text=text, html="<p>Rich</p>")).text == "Rich"


def test_text_around_an_inline_photo_is_joined():
    content = build_multipart(
        b"mixed", b"\r\nBefore", b"Content-Type: image/png\r\n\r\nx", b"\r\nAfter"
    )
    assert parse_message(content).text == "Before\n\nAfter"


def test_plain_footer_of_an_html_message_is_escaped():
    content = build_multipart(b"mixed", b"Content-Type: text/html\r\n\r\n<p>Hi</p>", b"\r\n<list>")
    assert "&lt;list&gt;" in parse_message(content).html


def test_trailing_spaces_are_removed():
    assert parse_message(b"\r\nOne \r\ntwo\t\r\n").text == "One\ntwo"


def test_flowed_lines_are_joined():
    content = b"Content-Type: text/plain; format=flowed\n\nOne \ntwo\n> three \n> four"
    assert parse_message(content).text == "One two\n> three four"


def test_only_a_referenced_image_is_inline():
    images = [build_attachment(f"{name}.png", "image/png", content_id=name) for name in "ab"]
    message = parse_message(build_email(html='<img src="cid:a">', attachments=images))
    assert [each.is_inline for each in message.attachments] == [True, False]


def test_encoded_file_name_is_decoded():
    message = parse_message(build_email(attachments=[build_attachment("Résumé 履歴書.pdf")]))
    assert message.attachment_names == ["Résumé 履歴書.pdf"]


def test_attached_email_keeps_its_exact_bytes():
    inner = b"Subject: Inner\r\n\r\nInner text"
    part = b"Content-Type: message/rfc822; name=old.eml\r\n\r\n" + inner
    message = parse_message(build_multipart(b"mixed", b"\r\nOuter", part))
    assert (message.text, message.attachments[0].content) == ("Outer", inner)


def test_repeated_calendar_part_is_returned_once():
    calendar = b"BEGIN:VCALENDAR\r\nEND:VCALENDAR"
    content = build_multipart(
        b"mixed",
        b"Content-Type: text/calendar\r\n\r\n" + calendar,
        b"Content-Type: application/ics; name=invite.ics\r\n\r\n" + calendar,
    )
    assert len(parse_message(content).calendar_parts) == 1


def test_oversized_message_is_refused():
    with pytest.raises(UnreadableMessageError, match="size"):
        parse_message(bytes(MAX_MESSAGE_BYTES + 1))


def test_deep_nesting_is_refused():
    with pytest.raises(UnreadableMessageError, match="depth"):
        parse_message(b"Content-Type: message/rfc822\n\n" * (MAX_MIME_DEPTH + 1))


def test_too_many_parts_are_refused():
    with pytest.raises(UnreadableMessageError, match="part count"):
        parse_message(build_multipart(b"mixed", *[b"\r\nx"] * (MAX_PART_COUNT + 1)))


HEADER_NAMES = [
    *(b"From", b"To", b"Subject", b"Date", b"References", b"List-Unsubscribe", b"Content-ID"),
    *(b"Content-Type", b"Content-Disposition", b"Content-Transfer-Encoding"),
]
HEADER_TOKENS = [
    *(b"=?utf-8?B?", b"=?utf-16?Q?", b"?=", b"=D8", b"text/html", b"multipart/mixed", b"base64"),
    *(b"message/rfc822", b"; charset=", b"; name*", b"; name*0*=", b"; name*=", b"; boundary*="),
    *(b"idna''", b"x-uuencode", b"<", b">", b"@", b'"', b"(", b"\\", b":", b",", b"%", b"\n "),
    *(b"1 Jan 0001 00:00 +2359", b"\xff", b"\0"),
]
header_values = st.lists(st.sampled_from(HEADER_TOKENS) | st.binary(max_size=3)).map(b"".join)


@settings(max_examples=300, derandomize=True, deadline=None)
@given(st.dictionaries(st.sampled_from(HEADER_NAMES), header_values), st.binary())
def test_any_input_gives_storable_text(headers, body):
    lines = [name + b": " + value for name, value in headers.items()]
    message = parse_message(b"\n".join([*lines, b"", body]))
    texts = [message.subject, message.text, message.sender.name, message.sender.address]
    text = "".join([*texts, *message.attachment_names, message.html or ""])
    assert clean_text(text) == text

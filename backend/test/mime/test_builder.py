from dataclasses import replace
from datetime import UTC, datetime
from email import message_from_bytes, policy

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from topcard.mime.builder import InvalidAddressError, OutgoingMessage, build_message
from topcard.mime.parser import parse_message
from topcard.mime.types import Address, Attachment

MESSAGE = OutgoingMessage(
    sender=Address("sam@harbor.example", "Sam Reyes"),
    to=(Address("priya@harbor.example", "Priya Nair"),),
    subject="Budget",
    text="Approved.",
)
HOSTILE_FRAGMENTS = [
    "\r\nBcc: eve@evil.example",
    "\n\n",
    "\x0b\x85\u2028",
    "=?utf-8?q?=0D=0ABcc:_eve@evil.example?=",
    "=?utf-8?b?DQpCY2M6IHg=?=",
    '", <eve@evil.example>, "',
    "é" * 90,
    "\\",
    "=",
    "?",
]
hostile_text = st.lists(st.sampled_from(HOSTILE_FRAGMENTS) | st.text(max_size=8), max_size=6).map(
    "".join
)


def build_test_message(**changes):
    return build_message(replace(MESSAGE, **changes), datetime(2027, 1, 11, tzinfo=UTC), "id")


def list_header_names(content):
    return [sorted(part.keys()) for part in message_from_bytes(content).walk()]


def build_with_text(text):
    return build_test_message(
        to=(Address("priya@harbor.example", text),),
        subject=text,
        text=text,
        html=f"<p>{text}</p>",
        references=(f"<{text}\n>", "<a@b>"),
        attachments=(Attachment(text, text, b"data"),),
    )


@settings(derandomize=True, max_examples=200, deadline=None)
@given(hostile_text)
def test_user_text_adds_no_header(text):
    assert list_header_names(build_with_text(text)) == list_header_names(build_with_text("x"))


@settings(derandomize=True, max_examples=200, deadline=None)
@given(hostile_text)
def test_display_name_adds_no_recipient(name):
    content = build_test_message(to=(Address("priya@harbor.example", name),))

    recipients = message_from_bytes(content, policy=policy.default)["To"].addresses

    assert [recipient.addr_spec for recipient in recipients] == ["priya@harbor.example"]


@pytest.mark.parametrize(
    "address", ["a@b.example, c@d.example", "a@b.example\r\nBcc: c@d.example", "priya", "a@b", "@"]
)
def test_anything_but_one_plain_address_is_refused(address):
    with pytest.raises(InvalidAddressError):
        build_test_message(to=(Address(address),))


def test_international_domain_is_encoded():
    assert b"To: jo@xn--mller-kva.example" in build_test_message(to=(Address("jo@müller.example"),))


def test_non_latin_text_survives_a_round_trip():
    recipient = Address("yuki@sakura.example", "田中, 由紀")

    parsed = parse_message(build_test_message(to=(recipient,), subject="ご確認", text="مرحباً"))

    assert (parsed.to, parsed.subject, parsed.text.strip()) == ((recipient,), "ご確認", "مرحباً")


def test_long_message_id_is_not_encoded():
    message_id = f"<{'a' * 120}@outlook.example>"

    assert f"In-Reply-To: {message_id}".encode() in build_test_message(references=(message_id,))


def test_long_reference_list_keeps_its_first_and_latest_ids():
    references = tuple(f"<{index}@harbor.example>" for index in range(150))

    assert parse_message(build_test_message(references=references)).references == (
        references[0],
        *references[-19:],
    )


def test_inline_image_stays_referenced_by_the_html():
    image = Attachment("chart.png", "image/png", b"png", "chart@harbor.example", is_inline=True)

    content = build_test_message(html='<img src="cid:chart@harbor.example">', attachments=(image,))

    assert parse_message(content).attachments == (image,)


def test_calendar_reply_declares_its_method():
    message = message_from_bytes(
        build_test_message(calendar_reply="BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n")
    )

    assert message.get_payload()[-1].get_param("method") == "REPLY"

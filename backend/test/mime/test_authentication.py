import pytest

from test.factories.mail import build_authentication_headers, build_email
from topcard.mime.parser import parse_message
from topcard.mime.types import ListUnsubscribe

ONE_CLICK_HEADERS = {
    "List-Unsubscribe": "<https://example.com/leave>",
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
}


@pytest.mark.parametrize(
    ("results", "expected"),
    [
        (["mx.google.com; dmarc=pass (p=REJECT) header.from=example.com"], True),
        (["mx.google.com; dkim=pass header.i=@mail.example.com header.s=a"], True),
        (["mx.google.com; spf=pass smtp.mailfrom=bounce@example.com"], True),
        (["mx.google.com; dkim=pass header.i=@notexample.com"], False),
        (["mx.google.com; spf=none (x; dmarc=pass header.from=example.com) smtp.helo=a"], False),
        (["mx.other.example; dmarc=pass header.from=example.com"], False),
        (["mx.google.com; spf=none", "mx.google.com; dmarc=pass header.from=example.com"], False),
    ],
)
def test_only_googles_topmost_aligned_result_authenticates(results, expected):
    headers = "".join(f"Authentication-Results: {result}\n" for result in results)
    message = parse_message(f"{headers}From: ana@example.com\n\n".encode())
    assert message.is_authenticated is expected


def test_unsubscribe_uris_keep_commas_and_lose_folding():
    header = b"List-Unsubscribe: <mailto:leave@example.com>,\n <https://example.com/a,\n b>\n\n"
    assert parse_message(header).list_unsubscribe == ListUnsubscribe(
        url="https://example.com/a,b", mailto="mailto:leave@example.com", is_one_click=False
    )


def test_unsubscribe_uri_with_another_scheme_is_ignored():
    assert parse_message(b"List-Unsubscribe: <javascript:x>\n\n").list_unsubscribe is None


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({}, True),
        ({"List-Unsubscribe": "<http://example.com/leave>"}, False),
        ({"List-Unsubscribe-Post": ""}, False),
        ({"DKIM-Signature": "v=1; d=example.com; h=from:list-unsubscribe"}, False),
        ({"Authentication-Results": "mx.google.com; dkim=fail header.i=@example.com"}, False),
    ],
)
def test_one_click_needs_https_the_flag_and_a_covering_signature(changes, expected):
    headers = ONE_CLICK_HEADERS | build_authentication_headers() | changes
    assert parse_message(build_email(headers=headers)).list_unsubscribe.is_one_click is expected

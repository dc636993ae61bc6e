from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from topcard.unsubscribe.addresses import MAX_URI_LENGTH, parse_one_click_url, parse_web_url
from topcard.unsubscribe.options import parse_mailto

FROM_ADDRESS = "alex@example.com"


def test_mailto_keeps_plus_signs():
    email = parse_mailto("mailto:leave+42@digest.example?Subject=a+b%20c", FROM_ADDRESS)

    assert (email.to_address, email.subject) == ("leave+42@digest.example", "a+b c")


def test_mailto_without_fields_says_unsubscribe():
    email = parse_mailto("mailto:leave@digest.example", FROM_ADDRESS)

    assert (email.subject, email.body) == ("unsubscribe", "unsubscribe")


def test_mailto_drops_further_recipients_in_fields():
    uri = "mailto:leave@digest.example?cc=a@other.example&bcc=b@other.example&to=c@other.example"

    assert "other.example" not in parse_mailto(uri, FROM_ADDRESS).model_dump_json()


@pytest.mark.parametrize(
    "uri",
    [
        "mailto:a@digest.example,b@digest.example",
        "mailto:a@digest.example%0D%0ABcc:b@digest.example",
        "mailto:a@digest.example?subject=x%0D%0ABcc:b@digest.example",
        "mailto:?subject=unsubscribe",
        pytest.param("mailto:a@digest.example?body=" + "x" * MAX_URI_LENGTH, id="too long"),
    ],
)
def test_invalid_mailto_is_not_offered(uri):
    assert parse_mailto(uri, FROM_ADDRESS) is None


@given(st.text())
def test_mailto_subject_never_has_a_line_break(subject):
    email = parse_mailto(f"mailto:leave@digest.example?subject={quote(subject)}", FROM_ADDRESS)

    assert email is None or not {"\r", "\n"} & set(email.subject)


@pytest.mark.parametrize(
    "url",
    [
        "http://digest.example/",
        "https://digest.example:8443/",
        "https://user:password@digest.example/",
        "https://localhost/",
        "https://127.0.0.1/",
        "https://0x7f.0x1/",
        "https://2130706433/",
        "https://[::1]/",
        "https://digest.example:port/",
        "https:///path",
    ],
)
def test_one_click_url_needs_https_on_port_443_of_a_domain_name(url):
    assert parse_one_click_url(url) is None


@pytest.mark.parametrize(
    "url",
    ["https://digest.example:443/a,b?c=d", "https://Digest.Example/", "https://bücher.example/"],
)
def test_ordinary_one_click_url_is_accepted(url):
    assert parse_one_click_url(url) is not None


@given(st.text(), st.text())
def test_any_text_is_rejected_or_gives_a_url_without_userinfo(authority, path):
    url = parse_web_url(f"https://{authority}.example/{path}")

    assert url is None or (url.raw_host and not url.userinfo)

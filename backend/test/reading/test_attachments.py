import pytest
from hypothesis import given
from hypothesis import strategies as st

from test.factories.mail import build_attachment
from test.reading.support import get_message_path
from topcard.reading.attachments import build_file_name, resolve_content_type


def download_attachment(user, message, index=0):
    return user.request("GET", f"{get_message_path(user, message)}/attachments/{index}")


def test_download_returns_the_exact_bytes(user):
    attachments = [build_attachment(), build_attachment("data.bin", content=bytes(range(256)))]

    response = download_attachment(user, user.receive_email(attachments=attachments), 1)

    assert response.content == bytes(range(256))


def test_html_attachment_is_served_as_a_download(user):
    attachment = build_attachment("résumé.html", "text/html", b"<script></script>")

    headers = download_attachment(user, user.receive_email(attachments=[attachment])).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''r%C3%A9sum%C3%A9.html"


def test_unknown_index_is_not_found(user):
    assert download_attachment(user, user.receive_email()).status_code == 404


def test_message_deleted_in_gmail_is_not_found(user):
    message = user.receive_email(attachments=[build_attachment()])
    user.mailbox.delete_message(message.id)

    assert download_attachment(user, message).status_code == 404


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("../../a.pdf", "_.._a.pdf"),
        ("invoice\u202efdp.exe", "invoicefdp.exe"),
        ("", "attachment.pdf"),
        ("Scan 11 January", "Scan 11 January.pdf"),
    ],
)
def test_file_name_is_safe_and_has_an_extension(name, expected):
    assert build_file_name(name, "application/pdf") == expected


@given(st.text(max_size=400))
def test_any_file_name_is_one_short_path_segment(name):
    file_name = build_file_name(name, "application/octet-stream")

    assert 0 < len(file_name.encode()) <= 255
    assert not file_name.startswith(".")
    assert not set(file_name) & set("/\\\0\r\n")


def test_generic_content_type_follows_the_extension():
    assert resolve_content_type("report.PDF", "application/octet-stream") == "application/pdf"

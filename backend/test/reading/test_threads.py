import pytest

from test.factories.mail import build_attachment
from test.reading.support import (
    PROMOTION_LABELS,
    deliver_thread,
    get_message_path,
    get_text,
    get_thread_path,
    sign_in,
)

REMOTE_IMAGE = '<img src="https://tracker.example/a.png">'


def get_last_body(user, message):
    return user.get_json(get_thread_path(user, message))["messages"][-1]["body"]


def test_thread_includes_messages_that_no_sync_cached(server, mailbox):
    messages = deliver_thread(mailbox, 3)
    user = sign_in(server, mailbox)

    thread = user.get_json(get_thread_path(user, messages[-1]))

    assert [each["id"] for each in thread["messages"]] == [each.id for each in messages]


def test_only_the_newest_of_150_messages_has_a_body(server, mailbox):
    messages = deliver_thread(mailbox, 150)
    user = sign_in(server, mailbox)

    thread = user.get_json(get_thread_path(user, messages[-1]))

    assert [each["id"] for each in thread["messages"] if each["body"]] == [messages[-1].id]


def test_earlier_body_loads_on_demand(server, mailbox):
    first, last = deliver_thread(mailbox, 2)
    user = sign_in(server, mailbox)
    user.get_json(get_thread_path(user, last))

    body = user.get_json(f"{get_message_path(user, first)}/body")

    assert get_text(body) == "Step 0 of the plan is on schedule."


def test_promotion_body_is_fetched_on_open(user):
    message = user.receive_email(text="Half price today.", labels=PROMOTION_LABELS)

    assert get_text(get_last_body(user, message)) == "Half price today."


def test_cached_thread_costs_no_quota(user):
    path = get_thread_path(user, user.receive_email())
    spent_units = user.mailbox.spent_quota_units

    user.get_json(path)

    assert user.mailbox.spent_quota_units == spent_units


def test_reading_leaves_the_message_unread(user):
    message = user.receive_email()

    user.get_json(get_thread_path(user, message))

    assert "UNREAD" in user.mailbox.get_labels(message.id)


def test_cached_body_is_served_while_gmail_is_down(server, mailbox):
    messages = deliver_thread(mailbox, 3)
    user = sign_in(server, mailbox)
    mailbox.inject_fault("*", count=None)

    thread = user.get_json(get_thread_path(user, messages[-1]))

    assert get_text(thread["messages"][-1]["body"]) == "Can you approve the plan?"
    assert not thread["is_complete"]


def test_uncached_body_is_a_retryable_error_while_gmail_is_down(user):
    message = user.receive_email(labels=PROMOTION_LABELS)
    user.mailbox.inject_fault("*", count=None)

    assert user.request("GET", get_thread_path(user, message)).status_code == 503


def test_trashed_message_is_left_out(user):
    first = user.receive_email()
    last = user.receive_email(thread_id=first.thread_id)
    user.mailbox.modify_labels(first.id, add=["TRASH"])
    user.sync_mail()

    thread = user.get_json(get_thread_path(user, last))

    assert [each["id"] for each in thread["messages"]] == [last.id]


def test_user_is_marked_among_the_recipients(user):
    message = user.receive_email(to=["tom@example.com", user.mailbox.address])

    assert [each["is_user"] for each in get_last_body(user, message)["to"]] == [False, True]


def test_gmail_url_names_the_account(user):
    message = user.receive_email()

    assert user.get_json(get_thread_path(user, message))["gmail_url"] == (
        f"https://mail.google.com/mail/?authuser=alex%40example.com#all/{message.thread_id}"
    )


def test_remote_image_is_blocked_by_default(user):
    body = get_last_body(user, user.receive_email(html=REMOTE_IMAGE))

    assert body["has_remote_images"]
    assert "tracker.example" not in repr(body)


def test_remote_image_is_kept_on_request(user):
    path = get_message_path(user, user.receive_email(html=REMOTE_IMAGE))

    body = user.get_json(f"{path}/body", allows_remote_images=True)

    assert "https://tracker.example/a.png" in body["content"]["html"]


def test_inline_image_is_embedded_and_not_listed(user):
    image = build_attachment("logo.png", "image/png", b"png", content_id="logo")

    body = get_last_body(user, user.receive_email(html='<img src="cid:logo">', attachments=[image]))

    assert "data:image/png;base64," in body["content"]["html"]
    assert body["attachments"] == []


def test_inline_part_that_cannot_be_embedded_is_listed(user):
    image = build_attachment("logo.svg", "image/svg+xml", b"<svg/>", content_id="logo")

    body = get_last_body(user, user.receive_email(html='<img src="cid:logo">', attachments=[image]))

    assert [each["name"] for each in body["attachments"]] == ["logo.svg"]


def test_thread_with_a_login_code_may_not_be_stored(user):
    message = user.receive_email(subject="Sign in", text="Your verification code is 482913.")

    response = user.request("GET", get_thread_path(user, message))

    assert response.json()["has_login_code"]
    assert response.headers["Cache-Control"] == "no-store"


def test_unknown_thread_is_not_found(user):
    assert user.request("GET", f"/accounts/{user.account_id}/threads/abc123").status_code == 404


@pytest.mark.parametrize(
    "path", ["threads/{}", "threads/{}/summary", "messages/{}/body", "messages/{}/attachments/0"]
)
def test_another_users_mail_is_not_found(user, other_user, path):
    message = user.receive_email(attachments=[build_attachment()])

    response = other_user.request("GET", f"/accounts/{user.account_id}/{path.format(message.id)}")

    assert response.status_code == 404

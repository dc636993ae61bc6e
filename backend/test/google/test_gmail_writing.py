import pytest

from test.factories.mail import build_email
from topcard.google.errors import FilterLimitError, InvalidRequestError, TransientError

SENDER = "news@shop.example"


@pytest.mark.parametrize(
    ("message_count", "expected_units"), [(0, 0), (1, 5), (9, 45), (10, 50), (1001, 55)]
)
def test_modify_uses_the_cheapest_calls(
    gmail, mailbox, deliver_messages, message_count, expected_units
):
    gmail.modify_labels(deliver_messages(message_count), remove=["INBOX"])

    assert mailbox.search_messages("in:inbox") == []
    assert mailbox.spent_quota_units == expected_units


@pytest.mark.parametrize("message_count", [2, 20])
def test_modify_skips_deleted_messages(gmail, mailbox, deliver_messages, message_count):
    message_ids = deliver_messages(message_count)
    mailbox.delete_message(message_ids[0])

    gmail.modify_labels(message_ids, add=["STARRED"])

    assert len(mailbox.search_messages("is:starred")) == message_count - 1


def test_batch_modify_that_returns_404_falls_back_to_single_calls(gmail, mailbox, deliver_messages):
    mailbox.inject_fault("messages.batchModify", 404)

    gmail.modify_labels(deliver_messages(12), remove=["INBOX"])

    assert mailbox.search_messages("in:inbox") == []


def test_modify_raises_when_one_message_stays_unchanged(gmail, mailbox, deliver_messages):
    message_ids = deliver_messages(2)
    mailbox.inject_fault("messages.modify", 503, resource_id=message_ids[1], count=None)

    with pytest.raises(TransientError):
        gmail.modify_labels(message_ids, remove=["INBOX"])


def test_reply_joins_its_thread(gmail, mailbox):
    original = mailbox.deliver_message(
        build_email(subject="Plan", headers={"Message-ID": "<1@example>"})
    )
    reply = build_email(subject="Re: Plan", in_reply_to="<1@example>")

    assert gmail.send_message(reply, original.thread_id).thread_id == original.thread_id


def test_8bit_body_is_sent_unchanged(gmail, mailbox):
    body = "Grüße\r\nFrom here\r\n".encode()

    gmail.send_message(b"To: maya@example.com\r\n\r\n" + body, None)

    assert mailbox.sent_messages[0].content.endswith(b"\r\n\r\n" + body)


def test_oversized_message_is_rejected_before_upload(gmail, mailbox):
    with pytest.raises(InvalidRequestError, match="upload limit"):
        gmail.send_message(bytes(36 * 2**20), None)

    assert mailbox.get_calls() == []


def test_aliases_include_the_primary_address(google, provider):
    mailbox = google.add_mailbox("sam@work.example", aliases=["team@work.example"])
    gmail = provider.get_gmail_client(google.issue_refresh_token(mailbox.address))

    assert [(alias.address, alias.is_default) for alias in gmail.list_aliases()] == [
        ("sam@work.example", True),
        ("team@work.example", False),
    ]


def test_trash_filter_trashes_future_mail(gmail, mailbox):
    gmail.create_trash_filter(SENDER)

    assert mailbox.deliver_message(build_email(sender=SENDER)).labels == {"TRASH", "UNREAD"}


def test_duplicate_filter_returns_the_existing_id(gmail):
    assert gmail.create_trash_filter(SENDER) == gmail.create_trash_filter(SENDER)


def fill_filters(mailbox):
    for index in range(1000 - len(mailbox.filters)):
        mailbox.add_filter({"from": f"{index}@example.com"}, {"addLabelIds": ["STARRED"]})


def test_filter_limit_is_reported(gmail, mailbox):
    fill_filters(mailbox)

    with pytest.raises(FilterLimitError):
        gmail.create_trash_filter(SENDER)


def test_duplicate_filter_succeeds_at_the_limit(gmail, mailbox):
    filter_id = gmail.create_trash_filter(SENDER)
    fill_filters(mailbox)

    assert gmail.create_trash_filter(SENDER) == filter_id


@pytest.mark.parametrize(
    "address",
    ["", "shop.example", "@shop.example", "*@shop.example", "-a@b.example", "a OR b@c.de"],
)
def test_filter_for_anything_but_one_address_is_refused(gmail, mailbox, address):
    with pytest.raises(InvalidRequestError):
        gmail.create_trash_filter(address)

    assert mailbox.filters == {}


def test_deleting_a_filter_twice_succeeds(gmail, mailbox):
    filter_id = gmail.create_trash_filter(SENDER)

    gmail.delete_filter(filter_id)
    gmail.delete_filter(filter_id)

    assert mailbox.filters == {}

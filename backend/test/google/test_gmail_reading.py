from datetime import timedelta

import pytest

from test.factories.mail import build_email
from topcard.google.errors import HistoryExpiredError, NotFoundError, TransientError
from topcard.google.interfaces import ChangeKind, MessageFormat
from topcard.mime.parser import parse_message


def test_listing_follows_every_page_newest_first(gmail, deliver_messages):
    message_ids = deliver_messages(1100)

    references = gmail.list_all_messages("in:inbox")

    assert [reference.id for reference in references] == message_ids[::-1]


def test_listing_without_matches_is_empty(gmail):
    assert gmail.list_all_messages("in:inbox") == []


def test_query_too_long_for_a_url_is_sent(gmail, deliver_messages):
    deliver_messages(1)
    senders = " ".join(f"from:sender{index}@example.com" for index in range(150))

    assert len(gmail.list_all_messages(f"{{{senders} from:maya@example.com}}")) == 1


def test_raw_message_is_returned_byte_for_byte(gmail, mailbox, clock):
    content = b"Subject: a\x00b\r\n\r\nTom &amp; Jerry <3 \xff\r\n"
    message_id = mailbox.deliver_message(content).id

    [message] = gmail.get_messages([message_id], MessageFormat.RAW).messages

    assert (message.content, message.received_at) == (content, clock.get_now())


def test_snippet_has_its_entities_decoded(gmail, mailbox):
    message_id = mailbox.deliver_message(build_email(text="Tom & Jerry's <3")).id

    [message] = gmail.get_messages([message_id], MessageFormat.METADATA).messages

    assert message.snippet == "Tom & Jerry's <3"


def test_metadata_headers_parse_like_the_raw_message(gmail, mailbox):
    content = build_email(sender='"Müller, Jörg" <jorg@example.com>', subject="会議の予定 für März")
    message_id = mailbox.deliver_message(content).id

    [message] = gmail.get_messages([message_id], MessageFormat.METADATA).messages

    parsed, expected = parse_message(message.content), parse_message(content)
    assert (parsed.sender, parsed.subject) == (expected.sender, expected.subject)


def test_line_break_in_a_decoded_header_forges_no_header(gmail, mailbox):
    message_id = mailbox.deliver_message(b"Subject: =?utf-8?q?Hi=0D=0AFrom:_boss?=\r\n\r\n").id

    [message] = gmail.get_messages([message_id], MessageFormat.METADATA).messages

    assert message.content == b"Subject: Hi From: boss\r\n\r\n"


def test_messages_are_fetched_in_batches_of_50(gmail, mailbox, deliver_messages):
    message_ids = deliver_messages(120)

    batch = gmail.get_messages(message_ids, MessageFormat.METADATA)

    assert [message.id for message in batch.messages] == message_ids
    assert len(mailbox.get_calls("batch")) == 3


def test_deleted_message_does_not_fail_its_batch(gmail, mailbox, deliver_messages):
    deleted_id, kept_id = deliver_messages(2)
    mailbox.delete_message(deleted_id)

    batch = gmail.get_messages([deleted_id, kept_id], MessageFormat.RAW)

    assert batch.missing_ids == [deleted_id]
    assert [message.id for message in batch.messages] == [kept_id]


def test_only_rate_limited_parts_are_retried(gmail, mailbox, deliver_messages):
    message_ids = deliver_messages(25)
    limited_ids = message_ids[4:7]
    for message_id in limited_ids:
        mailbox.inject_fault("messages.get", 429, resource_id=message_id)

    batch = gmail.get_messages(message_ids, MessageFormat.RAW)

    assert len(batch.messages) == 25
    requested_ids = [call.parameters["id"] for call in mailbox.get_calls("messages.get")]
    assert requested_ids == message_ids + limited_ids


@pytest.mark.parametrize(("status", "expected_try_count"), [(500, 3), (400, 1)])
def test_persistently_failing_part_is_reported(
    gmail, mailbox, deliver_messages, status, expected_try_count
):
    failing_id, other_id = deliver_messages(2)
    mailbox.inject_fault("messages.get", status, resource_id=failing_id, count=None)

    batch = gmail.get_messages([failing_id, other_id], MessageFormat.RAW)

    assert batch.failed_ids == [failing_id]
    assert len(mailbox.get_calls("messages.get")) == 1 + expected_try_count


def test_failed_outer_batch_request_is_transient(gmail, mailbox, deliver_messages):
    mailbox.inject_fault("batch", 503)

    with pytest.raises(TransientError):
        gmail.get_messages(deliver_messages(2), MessageFormat.RAW)


def test_thread_is_returned_oldest_first(gmail, mailbox, clock):
    newer = mailbox.deliver_message(build_email())
    older = mailbox.deliver_message(
        build_email(), received_at=clock.get_now() - timedelta(days=1), thread_id=newer.thread_id
    )

    assert [message.id for message in gmail.get_thread(newer.thread_id)] == [older.id, newer.id]


def test_unknown_thread_is_not_found(gmail):
    with pytest.raises(NotFoundError):
        gmail.get_thread("abc")


def test_history_reports_each_kind_of_change_in_order(gmail, mailbox):
    history_id = gmail.get_history_id()
    message_id = mailbox.deliver_message(build_email()).id
    mailbox.modify_labels(message_id, add=["STARRED"], remove=["UNREAD"])
    mailbox.delete_message(message_id)

    changes = gmail.list_history(history_id).changes

    assert [(change.kind, change.labels) for change in changes] == [
        (ChangeKind.MESSAGE_ADDED, {"INBOX", "UNREAD"}),
        (ChangeKind.LABELS_ADDED, {"STARRED"}),
        (ChangeKind.LABELS_REMOVED, {"UNREAD"}),
        (ChangeKind.MESSAGE_DELETED, set()),
    ]


@pytest.mark.parametrize("page_size", [0, 2], ids=["empty first page", "several pages"])
def test_history_follows_every_page(gmail, mailbox, deliver_messages, page_size):
    mailbox.history_page_size = page_size
    history_id = gmail.get_history_id()
    message_ids = deliver_messages(5)

    history = gmail.list_history(history_id)

    assert [change.message_id for change in history.changes] == message_ids
    assert history.history_id == gmail.get_history_id()


def test_idle_mailbox_has_an_empty_history(gmail):
    assert gmail.list_history(gmail.get_history_id()).changes == []


def test_expired_history_id_is_reported(gmail, mailbox):
    history_id = gmail.get_history_id()
    mailbox.expire_history()

    with pytest.raises(HistoryExpiredError):
        gmail.list_history(history_id)


def test_written_addresses_are_found_in_sent_mail(gmail, mailbox):
    mailbox.deliver_message(build_email(to="joann@example.com"), labels=["SENT"])
    mailbox.deliver_message(build_email(to="maya@example.com"))

    addresses = ["joann@example.com", "ann@example.com", "maya@example.com"]

    assert gmail.find_written_addresses(addresses) == {"joann@example.com"}


def test_address_with_search_operators_is_not_searched(gmail, mailbox):
    mailbox.deliver_message(build_email(), labels=["SENT"])

    assert gmail.find_written_addresses(["x@example.com OR in:sent"]) == set()


def test_failed_address_search_is_not_reported_as_never_written(gmail, mailbox):
    mailbox.inject_fault("messages.list", 503, count=None)

    with pytest.raises(TransientError):
        gmail.find_written_addresses(["maya@example.com"])

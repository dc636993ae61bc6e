from datetime import timedelta

import pytest

from test.support.backlog import (
    PRIMARY_LABELS,
    PROMOTION_LABELS,
    clear_backlog,
    count_backlog,
    deliver_old_emails,
    get_all_labels,
    read_review_page,
)


def test_count_is_exact_across_pages_without_reading_mail(mailbox, sign_in):
    deliver_old_emails(mailbox, 1203)

    count = count_backlog(sign_in())

    assert count["total_count"] == 1203
    assert mailbox.get_calls("messages.get") == []


def test_count_has_only_inbox_mail_older_than_14_days(mailbox, sign_in):
    deliver_old_emails(mailbox, 1, age=timedelta(days=14, seconds=1))
    deliver_old_emails(mailbox, 2, age=timedelta(days=13, hours=23))
    deliver_old_emails(mailbox, 4, {"UNREAD"})

    assert count_backlog(sign_in())["total_count"] == 1


def test_count_is_split_by_account(server, mailbox, work_mailbox, sign_in):
    deliver_old_emails(mailbox, 3)
    deliver_old_emails(work_mailbox, 2)
    user = sign_in()
    server.link_account(user, work_mailbox.address)

    count = count_backlog(user)

    assert [account["message_count"] for account in count["accounts"]] == [3, 2]
    assert count["total_count"] == 5


def test_starred_message_excludes_its_whole_thread(mailbox, sign_in):
    [starred] = deliver_old_emails(mailbox, 1, {*PROMOTION_LABELS, "STARRED"})
    deliver_old_emails(mailbox, 2, thread_id=starred.thread_id)

    count = count_backlog(sign_in())

    assert (count["total_count"], count["starred_count"]) == (0, 3)


@pytest.mark.parametrize(("kind", "field"), [("todo", "due_at"), ("later", "until")])
def test_scheduled_mail_is_excluded(user, clock, kind, field):
    card = user.get_card(user.receive_email())
    user.apply_action(kind, card, **{field: (clock.get_now() + timedelta(days=30)).isoformat()})
    clock.advance_time(timedelta(days=15))

    count = count_backlog(user)

    assert (count["total_count"], count["scheduled_count"]) == (0, 1)


def test_mail_cleared_by_marking_read_is_not_counted_again(mailbox, sign_in):
    deliver_old_emails(mailbox, 12)
    user = sign_in()
    user.update_preferences(done_action="mark_read")
    clear_backlog(user, count_backlog(user))

    assert count_backlog(user)["total_count"] == 0


def test_counting_and_reviewing_change_no_label(mailbox, sign_in):
    deliver_old_emails(mailbox, 12, PRIMARY_LABELS)
    user = sign_in()
    expected_labels = get_all_labels(mailbox)

    read_review_page(user, count_backlog(user))
    user.sync_mail()

    assert get_all_labels(mailbox) == expected_labels


def test_account_that_needs_a_sign_in_leaves_the_other_counted(
    server, mailbox, work_mailbox, sign_in
):
    deliver_old_emails(mailbox, 3)
    user = sign_in()
    server.link_account(user, work_mailbox.address)
    work_mailbox.revoke_tokens()

    count = count_backlog(user)

    assert [account["failure"] for account in count["accounts"]] == [None, "reauth_needed"]
    assert (count["is_counting"], count["total_count"]) == (False, 3)


def test_failed_account_does_not_join_a_count_that_was_shown(server, clock, mailbox, sign_in):
    deliver_old_emails(mailbox, 3)
    user = sign_in()
    mailbox.inject_fault("messages.list", count=None)
    count_backlog(user)

    mailbox.clear_faults()
    clock.advance_time(timedelta(minutes=5))
    server.run_jobs()

    [account] = user.get_json("/backlog")["count"]["accounts"]
    assert (account["failure"], account["message_count"]) == ("unavailable", 0)


def test_summary_reuses_a_recent_count_without_listing(user, mailbox):
    count_backlog(user, "summary")
    call_count = len(mailbox.get_calls("messages.list"))

    count_backlog(user, "summary")

    assert len(mailbox.get_calls("messages.list")) == call_count


def test_summary_counts_again_after_a_day(user, clock):
    user.receive_email(received_at=clock.get_now() - timedelta(days=13, hours=12))
    count_backlog(user, "summary")

    clock.advance_time(timedelta(hours=24))

    assert count_backlog(user, "summary")["total_count"] == 1


def test_review_in_progress_keeps_its_count(mailbox, sign_in):
    deliver_old_emails(mailbox, 2, PRIMARY_LABELS)
    user = sign_in()
    count = read_review_page(user, count_backlog(user))

    assert count_backlog(user, "review") == count


def test_linking_an_account_replaces_the_count(server, user, work_mailbox):
    deliver_old_emails(work_mailbox, 2)
    count_backlog(user, "summary")

    server.link_account(user, work_mailbox.address)

    assert count_backlog(user, "summary")["total_count"] == 2

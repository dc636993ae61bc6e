from datetime import timedelta

from test.support.backlog import (
    PRIMARY_LABELS,
    PROMOTION_LABELS,
    clear_backlog,
    count_backlog,
    deliver_old_emails,
    get_inbox_ids,
    post_run_request,
    read_review_page,
    record_decision,
)
from topcard.backlog.review import CANDIDATES_PER_PAGE


def start_review(user):
    return read_review_page(user, count_backlog(user))


def get_subjects(count):
    return [item["card"]["subject"] for item in count["review_items"]]


def test_review_reads_one_page_of_candidates(mailbox, sign_in):
    deliver_old_emails(mailbox, 25, PRIMARY_LABELS)
    deliver_old_emails(mailbox, 40)

    count = start_review(sign_in())

    assert len(mailbox.get_calls("messages.get")) == CANDIDATES_PER_PAGE
    assert (count["undecided_count"], count["rest_count"]) == (10, 55)
    assert count["unreviewed_count"] == 15


def test_review_ends_after_the_last_candidate(mailbox, sign_in):
    deliver_old_emails(mailbox, 12, PRIMARY_LABELS)
    user = sign_in()

    count = read_review_page(user, start_review(user))

    assert len(count["review_items"]) == 12
    assert (count["unreviewed_count"], count["has_next_review_page"]) == (0, False)


def test_repeated_request_reads_no_further_page(mailbox, sign_in):
    deliver_old_emails(mailbox, 25, PRIMARY_LABELS)
    user = sign_in()
    count = count_backlog(user)

    assert read_review_page(user, count) == read_review_page(user, count)


def test_old_mail_from_a_correspondent_is_on_the_first_page(mailbox, sign_in):
    deliver_old_emails(mailbox, 1, {"SENT"}, age=timedelta(days=1), to="tom@example.net")
    deliver_old_emails(mailbox, 30, PRIMARY_LABELS)
    deliver_old_emails(
        mailbox, 1, age=timedelta(days=400), sender="tom@example.net", subject="Reference"
    )

    assert "Reference" in get_subjects(start_review(sign_in()))


def test_request_ranks_above_newer_ordinary_mail(mailbox, sign_in):
    deliver_old_emails(mailbox, 1, PRIMARY_LABELS, subject="Photos", text="Here are the photos.")
    deliver_old_emails(
        mailbox,
        1,
        PRIMARY_LABELS,
        age=timedelta(days=60),
        subject="Budget",
        text="Hi Alex,\n\nCould you approve the budget by Thursday?",
    )

    assert get_subjects(start_review(sign_in())) == ["Budget", "Photos"]


def test_bulk_mail_marked_important_gives_that_reason(mailbox, sign_in):
    deliver_old_emails(mailbox, 1, {*PROMOTION_LABELS, "IMPORTANT"}, sender="news@shop.example")

    [item] = start_review(sign_in())["review_items"]

    assert item["reason"] == "gmail_important"


def test_newsletter_in_primary_is_not_shown(mailbox, sign_in):
    headers = {"List-Unsubscribe": "<https://shop.example/leave>", "Precedence": "bulk"}
    deliver_old_emails(mailbox, 1, PRIMARY_LABELS, sender="news@shop.example", headers=headers)

    count = start_review(sign_in())

    assert (count["review_items"], count["rest_count"], count["unreviewed_count"]) == ([], 1, 0)


def test_starred_mail_is_shown_but_cannot_be_cleared(mailbox, sign_in):
    [message] = deliver_old_emails(mailbox, 1, {*PRIMARY_LABELS, "STARRED"})
    user = sign_in()
    count = start_review(user)
    thread = {"account_id": user.account_id, "thread_id": message.thread_id}

    response = post_run_request(user, count, "decisions", decision="clear", **thread)

    assert [item["reason"] for item in count["review_items"]] == ["starred"]
    assert response.status_code == 404


def test_only_shown_mail_marked_clear_is_cleared(mailbox, sign_in):
    kept, undecided, cleared = deliver_old_emails(mailbox, 3, PRIMARY_LABELS)
    user = sign_in()
    count = start_review(user)
    record_decision(user, count, kept, "keep")
    record_decision(user, count, cleared, "clear")

    clear_backlog(user, count)

    assert get_inbox_ids(mailbox) == {kept.id, undecided.id}


def test_kept_mail_is_excluded_from_later_counts(mailbox, sign_in):
    [message] = deliver_old_emails(mailbox, 1, PRIMARY_LABELS)
    user = sign_in()
    record_decision(user, start_review(user), message, "keep")

    count = count_backlog(user)

    assert (count["total_count"], count["kept_count"]) == (0, 1)


def test_withdrawn_keep_is_counted_again(mailbox, sign_in):
    [message] = deliver_old_emails(mailbox, 1, PRIMARY_LABELS)
    user = sign_in()
    count = record_decision(user, start_review(user), message, "keep")

    record_decision(user, count, message, None)

    assert count_backlog(user)["total_count"] == 1


def test_mail_marked_done_from_the_review_leaves_the_count(mailbox, sign_in):
    [message] = deliver_old_emails(mailbox, 1, PRIMARY_LABELS)
    user = sign_in()
    start_review(user)

    user.apply_action("done", user.get_card(message))

    count = user.get_json("/backlog")["count"]
    assert (count["total_count"], count["review_items"]) == (0, [])


def test_candidate_deleted_in_gmail_is_skipped(mailbox, sign_in):
    deleted, _ = deliver_old_emails(mailbox, 2, PRIMARY_LABELS)
    user = sign_in()
    count = count_backlog(user)
    mailbox.delete_message(deleted.id)

    count = read_review_page(user, count)

    assert (len(count["review_items"]), count["has_next_review_page"]) == (1, False)


def test_failing_account_stays_unreviewed_while_the_other_is_shown(
    server, mailbox, work_mailbox, sign_in
):
    deliver_old_emails(mailbox, 1, PRIMARY_LABELS, subject="Personal")
    deliver_old_emails(work_mailbox, 2, PRIMARY_LABELS)
    user = sign_in()
    server.link_account(user, work_mailbox.address)
    work_mailbox.inject_fault("messages.get", count=None)

    count = start_review(user)

    assert (get_subjects(count), count["unreviewed_count"]) == (["Personal"], 2)

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from test.support.backlog import (
    PRIMARY_LABELS,
    clear_backlog,
    count_backlog,
    deliver_old_emails,
    get_all_labels,
    get_inbox_ids,
    get_last_run,
    post_run_request,
    read_review_page,
    record_decision,
    undo_run,
)
from test.support.server import start_server
from topcard.backlog.jobs import RETRY_DELAY, RUN_RETENTION, advance_next_run
from topcard.backlog.models import KeptThread, RunAccount, RunThread
from topcard.leases import LEASE_DURATION, claim_due_row
from topcard.senders.models import Sender


def clear_first_batch(user):
    count = count_backlog(user)
    post_run_request(user, count, "clear").raise_for_status()
    while get_last_run(user)["completed_count"] == 0:
        assert advance_next_run(user.context)
    return count


def test_clearing_archives_the_counted_mail(mailbox, sign_in):
    deliver_old_emails(mailbox, 500)
    user = sign_in()

    run = clear_backlog(user, count_backlog(user))

    assert (run["status"], run["completed_count"]) == ("cleared", 500)
    assert get_inbox_ids(mailbox) == set()


def test_mark_read_leaves_mail_in_the_inbox(mailbox, sign_in):
    [message] = deliver_old_emails(mailbox, 1, PRIMARY_LABELS)
    user = sign_in()
    user.update_preferences(done_action="mark_read")

    clear_backlog(user, count_backlog(user))

    assert mailbox.get_labels(message.id) == {"INBOX"}


def test_mail_that_arrives_or_ages_after_the_count_is_untouched(clock, mailbox, sign_in):
    [counted] = deliver_old_emails(mailbox, 1)
    [ageing] = deliver_old_emails(mailbox, 1, age=timedelta(days=13, hours=23))
    user = sign_in()
    count = count_backlog(user)
    [imported] = deliver_old_emails(mailbox, 1)
    reply = user.receive_email(thread_id=counted.thread_id)
    clock.advance_time(timedelta(hours=2))

    clear_backlog(user, count)

    assert get_inbox_ids(mailbox) == {ageing.id, imported.id, reply.id}


def test_mail_starred_after_the_count_is_untouched(mailbox, sign_in):
    starred, _ = deliver_old_emails(mailbox, 2)
    user = sign_in()
    count = count_backlog(user)
    mailbox.modify_labels(starred.id, add={"STARRED"})

    run = clear_backlog(user, count)

    assert (get_inbox_ids(mailbox), run["completed_count"]) == ({starred.id}, 1)


def test_todo_made_after_the_confirmation_is_untouched(server, clock, user, mailbox):
    message = user.receive_email(received_at=clock.get_now() - timedelta(days=30))
    post_run_request(user, count_backlog(user), "clear").raise_for_status()
    due_at = (clock.get_now() + timedelta(days=1)).isoformat()
    user.apply_action("todo", user.get_card(message), due_at=due_at)

    server.run_jobs()

    assert get_inbox_ids(mailbox) == {message.id}


def test_confirmation_is_refused_after_the_done_action_changed(user):
    count = count_backlog(user)
    user.update_preferences(done_action="mark_read")

    assert post_run_request(user, count, "clear").json()["code"] == "backlog_outdated"


def test_other_user_cannot_confirm_a_run(user, other_user):
    assert post_run_request(other_user, count_backlog(user), "clear").status_code == 404


def test_progress_advances_by_batch(mailbox, sign_in):
    deliver_old_emails(mailbox, 1200)
    user = sign_in()

    clear_first_batch(user)

    run = get_last_run(user)
    assert run["status"] == "clearing"
    assert (run["completed_count"], run["remaining_count"]) == (1000, 200)


def test_new_process_resumes_a_run_whose_process_died(
    config, services, google, clock, mailbox, sign_in
):
    deliver_old_emails(mailbox, 1200)
    user = sign_in()
    clear_first_batch(user)
    claim_due_row(user.context, RunAccount, RunAccount.due_at)

    clock.advance_time(LEASE_DURATION)
    with start_server(config, services, google) as restarted_server:
        restarted_server.run_jobs()

    assert get_last_run(user)["completed_count"] == 1200
    assert get_inbox_ids(mailbox) == set()


def test_concurrent_confirmations_and_workers_send_each_batch_once(mailbox, sign_in):
    deliver_old_emails(mailbox, 1200)
    user = sign_in()
    count = count_backlog(user)

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: clear_backlog(user, count), range(3)))

    assert len(mailbox.get_calls("messages.batchModify")) == 2
    assert get_last_run(user)["completed_count"] == 1200


def test_run_continues_after_an_outage(server, clock, mailbox, sign_in):
    deliver_old_emails(mailbox, 20)
    user = sign_in()
    mailbox.inject_fault("messages.batchModify", count=None)
    assert clear_backlog(user, count_backlog(user))["status"] == "clearing"

    mailbox.clear_faults()
    clock.advance_time(timedelta(minutes=1))
    server.run_jobs()

    assert get_last_run(user)["completed_count"] == 20


def test_account_is_cleared_once_it_is_reconnected(server, clock, mailbox, work_mailbox, sign_in):
    deliver_old_emails(mailbox, 3)
    deliver_old_emails(work_mailbox, 2)
    user = sign_in()
    server.link_account(user, work_mailbox.address)
    count = count_backlog(user)
    work_mailbox.revoke_tokens()
    assert clear_backlog(user, count)["completed_count"] == 3

    server.link_account(user, work_mailbox.address)
    clock.advance_time(RETRY_DELAY)
    server.run_jobs()

    assert get_last_run(user)["completed_count"] == 5


def test_clearing_updates_cached_cards(user, clock):
    message = user.receive_email(received_at=clock.get_now() - timedelta(days=30))
    post_run_request(user, count_backlog(user), "clear").raise_for_status()

    while advance_next_run(user.context):
        pass

    assert not user.get_card(message)["is_in_inbox"]


def test_clearing_leaves_sender_scores_unchanged(user, context, clock):
    user.receive_email(received_at=clock.get_now() - timedelta(days=30))

    clear_backlog(user, count_backlog(user))

    with context.begin_transaction() as session:
        assert session.execute(select(Sender.score, Sender.action_count)).all() == [(0.5, 0)]


@pytest.mark.parametrize("done_action", ["archive", "mark_read"])
def test_undo_restores_exactly_the_prior_labels(mailbox, sign_in, done_action):
    archived, read, *_ = deliver_old_emails(mailbox, 20)
    deliver_old_emails(mailbox, 5, {"INBOX", "IMPORTANT"})
    user = sign_in()
    user.update_preferences(done_action=done_action)
    count = count_backlog(user)
    mailbox.modify_labels(archived.id, remove={"INBOX"})
    mailbox.modify_labels(read.id, remove={"UNREAD"})
    expected_labels = get_all_labels(mailbox)

    run = undo_run(user, clear_backlog(user, count))

    assert (run["status"], get_all_labels(mailbox)) == ("undone", expected_labels)


def test_undo_stops_a_run_in_progress(mailbox, sign_in):
    deliver_old_emails(mailbox, 1200)
    user = sign_in()

    run = undo_run(user, clear_first_batch(user))

    assert (run["completed_count"], len(get_inbox_ids(mailbox))) == (1000, 1200)


def test_undo_restores_a_batch_whose_response_was_lost(server, clock, mailbox, sign_in):
    deliver_old_emails(mailbox, 20)
    user = sign_in()
    mailbox.inject_fault("messages.batchModify", count=None, is_applied=True)
    run = clear_backlog(user, count_backlog(user))
    mailbox.clear_faults()

    undo_run(user, run)
    clock.advance_time(timedelta(minutes=1))
    server.run_jobs()

    assert len(get_inbox_ids(mailbox)) == 20


def test_undo_leaves_mail_that_was_trashed_since(mailbox, sign_in):
    trashed, restored = deliver_old_emails(mailbox, 2)
    user = sign_in()
    run = clear_backlog(user, count_backlog(user))
    mailbox.modify_labels(trashed.id, add={"TRASH"})

    undo_run(user, run)

    assert get_inbox_ids(mailbox) == {restored.id}


def test_sync_does_not_read_restored_mail(mailbox, sign_in):
    deliver_old_emails(mailbox, 50)
    user = sign_in()
    undo_run(user, clear_backlog(user, count_backlog(user)))

    user.sync_mail()

    assert mailbox.get_calls("messages.get") == []


def test_list_shows_restored_mail(mailbox, sign_in):
    deliver_old_emails(mailbox, 3)
    user = sign_in()
    run = clear_backlog(user, count_backlog(user))
    assert list_inbox_cards(user) == []

    undo_run(user, run)

    assert len(list_inbox_cards(user)) == 3


def list_inbox_cards(user):
    page = user.get_json("/inbox")
    cards = page["cards"]
    while page["next_cursor"]:
        page = user.get_json("/inbox", cursor=page["next_cursor"])
        cards += page["cards"]
    return cards


def test_run_is_deleted_when_its_undo_expires(server, user, clock):
    clear_backlog(user, count_backlog(user))

    clock.advance_time(RUN_RETENTION + timedelta(seconds=1))
    server.run_jobs()

    assert get_last_run(user) is None


def test_removing_an_account_leaves_none_of_its_rows(
    server, context, mailbox, work_mailbox, sign_in
):
    kept, *_ = deliver_old_emails(mailbox, 15, PRIMARY_LABELS)
    user = sign_in()
    server.link_account(user, work_mailbox.address)
    count = record_decision(user, read_review_page(user, count_backlog(user)), kept, "keep")
    post_run_request(user, count, "clear").raise_for_status()

    user.request("DELETE", f"/accounts/{user.account_id}").raise_for_status()
    server.run_jobs()

    with context.begin_transaction() as session:
        row_counts = [
            session.scalar(select(func.count()).where(model.account_id == user.account_id))
            for model in (RunAccount, RunThread, KeptThread)
        ]
    assert row_counts == [0, 0, 0]

"""Counting a user's backlog, which freezes the set that a run may clear."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.accounts.models import AccountStatus
from topcard.accounts.queries import get_account, list_accounts, lock_account
from topcard.backlog.listing import BacklogListing, build_candidate_queries, list_backlog
from topcard.backlog.models import (
    AccountFailure,
    BacklogRun,
    Category,
    KeptThread,
    RunAccount,
    RunPhase,
    RunThread,
)
from topcard.backlog.queries import (
    IS_THREAD_SCHEDULED,
    find_latest_run,
    is_in_progress,
    list_run_accounts,
    lock_run,
)
from topcard.backlog.schemas import CountPurpose
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.gmail import PLAIN_ADDRESS_PATTERN
from topcard.messages.models import Thread
from topcard.preferences.models import DoneAction
from topcard.preferences.service import get_preferences
from topcard.senders.models import Sender
from topcard.triage.window import get_window_start

MAX_SUMMARY_AGE = timedelta(hours=24)
MAX_REVIEW_AGE = timedelta(hours=1)
MAX_CORRESPONDENT_COUNT = 100


def request_count(context: AppContext, user_id: UUID, purpose: CountPurpose) -> None:
    """Schedule a new count, unless the current one serves `purpose` or a run is in progress."""
    now = context.get_now()
    with context.begin_transaction() as session:
        preferences = get_preferences(session, user_id)
        # This lock serialises one user's requests, so that they create one count.
        session.refresh(preferences, with_for_update={"key_share": True})
        count = find_latest_run(session, user_id, RunPhase.COUNT)
        if count is not None:
            session.refresh(count, with_for_update=True)  # Waits for a concurrent confirmation.
        last_run = find_latest_run(session, user_id, RunPhase.CLEAR, RunPhase.UNDO)
        if last_run is not None and is_in_progress(list_run_accounts(session, last_run.id)):
            return
        if count is not None and _is_reusable(
            session, count, preferences.done_action, purpose, now
        ):
            return

        delete_count(session, user_id)
        run = BacklogRun(
            user_id=user_id,
            sequence_number=last_run.sequence_number + 1 if last_run else 0,
            done_action=preferences.done_action,
            counted_at=now,
        )
        session.add(run)
        session.flush()
        for account in list_accounts(session, user_id):
            session.add(RunAccount(run_id=run.id, account_id=account.id, due_at=now))
        publish_event(session, user_id, EventType.BACKLOG_CHANGED)


def delete_count(session: Session, user_id: UUID) -> None:
    session.execute(
        delete(BacklogRun).where(BacklogRun.user_id == user_id, BacklogRun.phase == RunPhase.COUNT)
    )


def count_account(context: AppContext, run: BacklogRun, account_id: UUID) -> None:
    with context.begin_transaction() as session:
        addresses = _list_correspondent_addresses(session, account_id)
    with open_gmail(context, account_id) as gmail:
        listing = list_backlog(gmail, run, build_candidate_queries(addresses))
    with context.begin_transaction() as session:
        lock_account(session, account_id)
        lock_run(session, run.id)
        run_account = session.get_one(RunAccount, (run.id, account_id))
        if run_account.verified_phase is not None:
            return  # The lease expired, and another process has stored its listing.
        run_account.verified_phase = RunPhase.COUNT
        _store_listing(session, run, account_id, listing)


def _is_reusable(
    session: Session,
    count: BacklogRun,
    done_action: DoneAction,
    purpose: CountPurpose,
    now: datetime,
) -> bool:
    run_accounts = list_run_accounts(session, count.id)
    needed_reauth = {
        entry.account_id: entry.failure == AccountFailure.REAUTH_NEEDED for entry in run_accounts
    }
    has_new_account = any(
        account.id not in needed_reauth
        or (needed_reauth[account.id] and account.status == AccountStatus.ACTIVE)
        for account in list_accounts(session, count.user_id)
    )
    if has_new_account or count.done_action != done_action:
        return False
    if is_in_progress(run_accounts):
        return True
    age = now - count.counted_at
    if purpose == CountPurpose.SUMMARY:
        return age < MAX_SUMMARY_AGE
    return purpose == CountPurpose.REVIEW and count.review_page_count > 0 and age < MAX_REVIEW_AGE


def _list_correspondent_addresses(session: Session, account_id: UUID) -> list[str]:
    addresses = session.scalars(
        select(Sender.address)
        .where(
            Sender.account_id == account_id,
            Sender.has_written_to.is_(True),
            Sender.address.not_in(get_account(session, account_id).own_addresses),
        )
        .order_by(Sender.sent_count.desc(), Sender.address)
        .limit(MAX_CORRESPONDENT_COUNT)
    )
    return list(filter(PLAIN_ADDRESS_PATTERN.fullmatch, addresses))


def _store_listing(
    session: Session, run: BacklogRun, account_id: UUID, listing: BacklogListing
) -> None:
    thread_query = select(Thread.id).where(Thread.account_id == account_id)
    kept_query = select(KeptThread.thread_id).where(KeptThread.account_id == account_id)
    scheduled_query = thread_query.where(IS_THREAD_SCHEDULED)
    exclusions = {
        **dict.fromkeys(session.scalars(kept_query), Category.KEPT),
        **dict.fromkeys(session.scalars(scheduled_query), Category.SCHEDULED),
        **dict.fromkeys(listing.starred_thread_ids, Category.STARRED),
    }
    # A thread with recent inbox mail stays in the inbox, so it needs no review.
    is_recent = Thread.is_in_inbox & (Thread.received_at >= get_window_start(run.counted_at))
    recent_ids = set(session.scalars(thread_query.where(is_recent)))
    rows = [
        {
            "run_id": run.id,
            "account_id": account_id,
            "thread_id": thread_id,
            "message_ids": message_ids,
            "listing_index": index,
            "signals": (
                0 if thread_id in recent_ids else int(listing.signals_by_thread.get(thread_id, 0))
            ),
            "exclusion": exclusions.get(thread_id),
        }
        for index, (thread_id, message_ids) in enumerate(listing.message_ids_by_thread.items())
    ]
    if rows:
        session.connection().execute(insert(RunThread), rows)

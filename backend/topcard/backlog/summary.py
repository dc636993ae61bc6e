"""Building the app's view of a user's backlog, from the database alone."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from topcard.accounts.queries import list_accounts
from topcard.backlog.batches import COMPLETED_STATES, REMAINING_STATES
from topcard.backlog.models import BacklogRun, Category, RunAccount, RunPhase, RunThread
from topcard.backlog.queries import (
    MESSAGE_COUNT_SUM,
    build_category_column,
    find_latest_run,
    is_in_progress,
    list_run_accounts,
)
from topcard.backlog.review import list_next_candidates
from topcard.backlog.schemas import (
    MAX_REVIEW_PAGE_COUNT,
    Backlog,
    BacklogAccount,
    BacklogCount,
    BacklogReviewItem,
    BacklogRunProgress,
    RunStatus,
)
from topcard.context import AppContext
from topcard.triage.cards import load_cards

_STATUSES = {
    (RunPhase.CLEAR, True): RunStatus.CLEARING,
    (RunPhase.CLEAR, False): RunStatus.CLEARED,
    (RunPhase.UNDO, True): RunStatus.UNDOING,
    (RunPhase.UNDO, False): RunStatus.UNDONE,
}
"""By phase and by whether it is in progress."""


def load_backlog(context: AppContext, user_id: UUID) -> Backlog:
    with context.begin_transaction() as session:
        # One snapshot, so that the figures agree while a job is writing.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        count = find_latest_run(session, user_id, RunPhase.COUNT)
        last_run = find_latest_run(session, user_id, RunPhase.CLEAR, RunPhase.UNDO)
        return Backlog(
            count=_build_count(session, count, context.get_now()) if count else None,
            last_run=_build_progress(session, last_run) if last_run else None,
        )


def _build_count(session: Session, run: BacklogRun, now: datetime) -> BacklogCount:
    threads = (
        select(
            RunThread.account_id,
            build_category_column(run.done_action).label("category"),
            ((RunThread.signals > 0) & RunThread.review_index.is_(None)).label("is_unreviewed"),
            func.cardinality(RunThread.message_ids).label("message_count"),
        )
        .where(RunThread.run_id == run.id)
        .subquery()
    )
    group_columns = (threads.c.account_id, threads.c.category, threads.c.is_unreviewed)
    rows = session.execute(
        select(*group_columns, func.sum(threads.c.message_count)).group_by(*group_columns)
    )
    category_counts: Counter[str] = Counter()
    account_counts: Counter[UUID] = Counter()
    unreviewed_count = 0
    for account_id, category, is_unreviewed, message_count in rows:
        category_counts[category] += message_count
        if category in (Category.REST, Category.UNDECIDED):
            account_counts[account_id] += message_count
        if category == Category.REST and is_unreviewed:
            unreviewed_count += message_count

    run_accounts = list_run_accounts(session, run.id)
    return BacklogCount(
        id=run.id,
        is_counting=is_in_progress(run_accounts),
        done_action=run.done_action,
        accounts=_build_accounts(session, run, run_accounts, account_counts),
        total_count=account_counts.total(),
        undecided_count=category_counts[Category.UNDECIDED],
        rest_count=category_counts[Category.REST],
        unreviewed_count=unreviewed_count,
        starred_count=category_counts[Category.STARRED],
        scheduled_count=category_counts[Category.SCHEDULED],
        kept_count=category_counts[Category.KEPT],
        review_page_count=run.review_page_count,
        has_next_review_page=(
            run.review_page_count < MAX_REVIEW_PAGE_COUNT
            and bool(list_next_candidates(session, run))
        ),
        review_items=_list_review_items(session, run, now),
    )


def _list_review_items(session: Session, run: BacklogRun, now: datetime) -> list[BacklogReviewItem]:
    rows = session.execute(
        select(RunThread, build_category_column(run.done_action))
        .where(RunThread.run_id == run.id, RunThread.reason.is_not(None))
        .order_by(RunThread.review_index)
    )
    rows_by_key = {
        (thread.account_id, thread.thread_id): (thread, category)
        for thread, category in rows
        if category not in (Category.SCHEDULED, Category.HANDLED)
    }
    items = []
    for card in load_cards(session, run.user_id, list(rows_by_key), now):
        thread, category = rows_by_key[card.account_id, card.thread_id]
        assert thread.reason is not None, "The query selects only threads with a reason."
        items.append(
            BacklogReviewItem(
                card=card,
                reason=thread.reason,
                message_count=len(thread.message_ids),
                decision=thread.decision,
                is_starred=category == Category.STARRED,
            )
        )
    return items


def _build_progress(session: Session, run: BacklogRun) -> BacklogRunProgress | None:
    """Return None once every account of the run has been removed."""
    run_accounts = list_run_accounts(session, run.id)
    if not run_accounts:
        return None
    rows = session.execute(
        select(RunThread.account_id, RunThread.clear_state, MESSAGE_COUNT_SUM)
        .where(RunThread.run_id == run.id)
        .group_by(RunThread.account_id, RunThread.clear_state)
    )
    remaining_counts: Counter[UUID] = Counter()
    completed_count = 0
    for account_id, clear_state, message_count in rows:
        if clear_state in REMAINING_STATES[run.phase]:
            remaining_counts[account_id] += message_count
        elif clear_state == COMPLETED_STATES[run.phase]:
            completed_count += message_count
    assert run.run_at is not None, "A confirmed run has run_at."
    return BacklogRunProgress(
        id=run.id,
        status=_STATUSES[run.phase, is_in_progress(run_accounts)],
        done_action=run.done_action,
        run_at=run.run_at,
        accounts=_build_accounts(session, run, run_accounts, remaining_counts),
        completed_count=completed_count,
        remaining_count=remaining_counts.total(),
    )


def _build_accounts(
    session: Session,
    run: BacklogRun,
    run_accounts: Sequence[RunAccount],
    message_counts: Counter[UUID],
) -> list[BacklogAccount]:
    failures = {entry.account_id: entry.failure for entry in run_accounts}
    return [
        BacklogAccount(
            account_id=account.id,
            message_count=message_counts[account.id],
            failure=failures[account.id],
        )
        for account in list_accounts(session, run.user_id)
        if account.id in failures
    ]

"""Look-ups of runs, and the rule that gives each listed thread its category."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Text, case, exists, func, select, true, type_coerce
from sqlalchemy.orm import Session

from topcard.backlog.models import (
    AccountFailure,
    BacklogRun,
    Category,
    ClearState,
    ReviewDecision,
    RunAccount,
    RunPhase,
    RunThread,
)
from topcard.errors import NotFoundError
from topcard.messages.models import Thread
from topcard.preferences.models import DoneAction
from topcard.todos.models import THREAD_TODO_JOIN, Todo

MESSAGE_COUNT_SUM = func.sum(func.cardinality(RunThread.message_ids))
IS_THREAD_SCHEDULED = Thread.snoozed_until.is_not(None) | exists(
    select(Todo.thread_id).where(THREAD_TODO_JOIN).correlate(Thread)
)
"""The condition on `Thread` for a Later or an open Todo."""


def lock_run(session: Session, run_id: UUID) -> BacklogRun:
    """Serialise changes to the run until commit. Take any account lock first."""
    run = session.get(BacklogRun, run_id, with_for_update={"key_share": True})
    if run is None:
        raise NotFoundError(f"Backlog run {run_id} does not exist.")
    return run


def lock_user_run(session: Session, user_id: UUID, run_id: UUID) -> BacklogRun:
    run = lock_run(session, run_id)
    if run.user_id != user_id:
        raise NotFoundError(f"Backlog run {run_id} does not exist.")
    return run


def find_latest_run(session: Session, user_id: UUID, *phases: RunPhase) -> BacklogRun | None:
    query = select(BacklogRun).where(BacklogRun.user_id == user_id, BacklogRun.phase.in_(phases))
    return session.scalar(query.order_by(BacklogRun.sequence_number.desc()).limit(1))


def list_run_accounts(session: Session, run_id: UUID) -> list[RunAccount]:
    return list(session.scalars(select(RunAccount).where(RunAccount.run_id == run_id)))


def is_in_progress(run_accounts: Collection[RunAccount]) -> bool:
    """An account that waits for a sign-in does not hold up the other accounts."""
    return any(
        entry.due_at is not None and entry.failure != AccountFailure.REAUTH_NEEDED
        for entry in run_accounts
    )


def build_account_condition(run_account: RunAccount) -> ColumnElement[bool]:
    return (RunThread.run_id == run_account.run_id) & (
        RunThread.account_id == run_account.account_id
    )


def build_category_column(done_action: DoneAction) -> ColumnElement[str]:
    """The `Category` value of a `RunThread`, including changes to its card since the count."""
    is_awaiting_done = Thread.is_in_inbox & (
        Thread.is_unread if done_action == DoneAction.MARK_READ else true()
    )
    is_shown = RunThread.reason.is_not(None)
    card_category = (
        select(
            case(
                (Thread.is_starred, Category.STARRED.value),
                (IS_THREAD_SCHEDULED, Category.SCHEDULED.value),
                # Only a reviewed thread is certain to have its newest old message cached.
                (is_shown & ~is_awaiting_done, Category.HANDLED.value),
            )
        )
        .where(Thread.account_id == RunThread.account_id, Thread.id == RunThread.thread_id)
        .correlate(RunThread)
        .scalar_subquery()
    )
    review_category = case(
        (RunThread.decision == ReviewDecision.KEEP, Category.KEPT.value),
        (is_shown & RunThread.decision.is_(None), Category.UNDECIDED.value),
        else_=Category.REST.value,
    )
    return func.coalesce(type_coerce(RunThread.exclusion, Text), card_category, review_category)


def list_restored_message_ids(session: Session, account_id: UUID) -> set[str]:
    """Return the ids of the messages that an undo has put back in the inbox, or is about to."""
    query = (
        select(func.unnest(RunThread.message_ids))
        .join_from(RunThread, RunAccount)
        .join(BacklogRun)
        .where(
            RunAccount.account_id == account_id,
            BacklogRun.phase == RunPhase.UNDO,
            BacklogRun.done_action == DoneAction.ARCHIVE,
            RunThread.clear_state != ClearState.PENDING,
        )
    )
    return set(session.scalars(query))

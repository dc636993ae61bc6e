"""Clearing or restoring one batch. A batch is safe to repeat after a crash at any point."""

from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_account
from topcard.backlog.counting import delete_count
from topcard.backlog.models import BacklogRun, Category, ClearState, RunAccount, RunPhase, RunThread
from topcard.backlog.queries import build_account_condition, build_category_column
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.gmail import MAX_BATCH_MODIFY_IDS
from topcard.preferences.models import DoneAction
from topcard.sync.models import SyncState
from topcard.triage.label_changes import cache_label_changes, send_label_changes
from topcard.triage.operations import DONE_ACTION_LABELS
from topcard.triage.undo_data import LabelChange
from topcard.triage.window import get_window_start

REMAINING_STATES = {
    RunPhase.CLEAR: (ClearState.PENDING, ClearState.SENDING),
    RunPhase.UNDO: (ClearState.SENDING, ClearState.CLEARED),
}
COMPLETED_STATES = {RunPhase.CLEAR: ClearState.CLEARED, RunPhase.UNDO: ClearState.RESTORED}


@dataclass
class _Batch:
    last_index: int | None = None
    """The `listing_index` of the last thread; None for an empty batch."""
    message_ids: list[str] = field(default_factory=list)
    skipped_thread_ids: list[str] = field(default_factory=list)
    """Threads that were starred, or made a Todo or a Later, since the confirmation."""


def process_next_batch(context: AppContext, run: BacklogRun, run_account: RunAccount) -> bool:
    """Return False when the run's phase has no thread left for the account."""
    with context.begin_transaction() as session:
        batch = _select_batch(session, run, run_account)
        if batch.skipped_thread_ids:
            is_skipped = RunThread.thread_id.in_(batch.skipped_thread_ids)
            _set_clear_state(session, run_account, is_skipped, None)
        if batch.last_index is None:
            return bool(batch.skipped_thread_ids)
        # A range, because new rows have no statistics and a list of ids then gets a slow plan.
        is_in_batch = RunThread.clear_state.in_(REMAINING_STATES[run.phase]) & (
            RunThread.listing_index <= batch.last_index
        )
        _set_clear_state(session, run_account, is_in_batch, ClearState.SENDING)

    change = LabelChange(
        account_id=run_account.account_id,
        message_ids=batch.message_ids,
        label=DONE_ACTION_LABELS[run.done_action],
        is_added=run.phase == RunPhase.UNDO,
    )
    send_label_changes(context, [change])

    with context.begin_transaction() as session:
        lock_account(session, run_account.account_id)
        cache_label_changes(session, [change])
        _set_clear_state(session, run_account, is_in_batch, COMPLETED_STATES[run.phase])
        if run.phase == RunPhase.UNDO and run.done_action == DoneAction.ARCHIVE:
            _reset_inbox_horizon(session, run, run_account)
        # A count can predate the batch when the account was waiting for a sign-in.
        delete_count(session, run.user_id)
        publish_event(session, run.user_id, EventType.MAIL_CHANGED)
    return True


def _select_batch(session: Session, run: BacklogRun, run_account: RunAccount) -> _Batch:
    rows = session.execute(
        select(
            RunThread.listing_index,
            RunThread.thread_id,
            RunThread.message_ids,
            RunThread.clear_state,
            build_category_column(run.done_action),
        )
        .where(
            build_account_condition(run_account),
            RunThread.clear_state.in_(REMAINING_STATES[run.phase]),
        )
        .order_by(RunThread.listing_index)
        .limit(MAX_BATCH_MODIFY_IDS)
    )
    batch = _Batch()
    for listing_index, thread_id, message_ids, clear_state, category in rows:
        message_count = len(batch.message_ids) + len(message_ids)
        if clear_state == ClearState.PENDING and category != Category.REST:
            batch.skipped_thread_ids.append(thread_id)
        elif batch.message_ids and message_count > MAX_BATCH_MODIFY_IDS:
            break
        else:
            batch.last_index = listing_index
            batch.message_ids.extend(message_ids)
    return batch


def _set_clear_state(
    session: Session,
    run_account: RunAccount,
    condition: ColumnElement[bool],
    state: ClearState | None,
) -> None:
    session.execute(
        update(RunThread)
        .where(build_account_condition(run_account), condition)
        .values(clear_state=state)
        .execution_options(synchronize_session=False)
    )


def _reset_inbox_horizon(session: Session, run: BacklogRun, run_account: RunAccount) -> None:
    """Sync does not fetch restored mail, so the List has to page through it again."""
    cutoff = get_window_start(run.counted_at)
    session.execute(
        update(SyncState)
        .where(SyncState.account_id == run_account.account_id)
        .values(inbox_horizon=func.greatest(SyncState.inbox_horizon, cutoff))
    )

"""Confirming a run and undoing it. Both only schedule work for the background job."""

from uuid import UUID

from sqlalchemy import update

from topcard.backlog.counting import delete_count
from topcard.backlog.errors import CountOutdatedError
from topcard.backlog.models import Category, ClearState, RunPhase, RunThread
from topcard.backlog.queries import (
    build_category_column,
    is_in_progress,
    list_run_accounts,
    lock_user_run,
)
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.preferences.service import get_preferences


def confirm_run(context: AppContext, user_id: UUID, run_id: UUID) -> None:
    """A repeated request does nothing."""
    now = context.get_now()
    with context.begin_transaction() as session:
        run = lock_user_run(session, user_id, run_id)
        if run.phase != RunPhase.COUNT:
            return
        run_accounts = list_run_accounts(session, run_id)
        if is_in_progress(run_accounts):
            raise CountOutdatedError(f"Backlog run {run_id} is still being counted.")
        if run.done_action != get_preferences(session, user_id).done_action:
            raise CountOutdatedError(f"done_action is no longer {run.done_action}.")

        run.phase, run.run_at = RunPhase.CLEAR, now
        session.execute(
            update(RunThread)
            .where(
                RunThread.run_id == run_id,
                build_category_column(run.done_action) == Category.REST.value,
            )
            .values(clear_state=ClearState.PENDING)
            .execution_options(synchronize_session=False)
        )
        for run_account in run_accounts:
            if run_account.failure is None:
                run_account.due_at = now
            else:
                session.delete(run_account)
        publish_event(session, user_id, EventType.BACKLOG_CHANGED)


def undo_run(context: AppContext, user_id: UUID, run_id: UUID) -> None:
    """Also stops a run that is still clearing. A repeated request retries a refused account."""
    with context.begin_transaction() as session:
        run = lock_user_run(session, user_id, run_id)
        if run.phase == RunPhase.COUNT:
            raise CountOutdatedError(f"Backlog run {run_id} is not confirmed.")
        run.phase = RunPhase.UNDO
        for run_account in list_run_accounts(session, run_id):
            # A due time may be a lease, whose holder has to finish its batch first.
            if run_account.due_at is None:
                run_account.due_at, run_account.failure = context.get_now(), None
        delete_count(session, user_id)
        publish_event(session, user_id, EventType.BACKLOG_CHANGED)

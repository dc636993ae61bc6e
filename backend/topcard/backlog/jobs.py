"""Advancing runs one leased step at a time, and deleting them when their undo expires."""

import logging
from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func

from topcard.backlog.batches import process_next_batch
from topcard.backlog.counting import count_account
from topcard.backlog.models import AccountFailure, BacklogRun, RunAccount, RunPhase
from topcard.backlog.queries import lock_run
from topcard.backlog.verification import verify_frozen_set
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.events.publish import EventType, publish_event
from topcard.google.errors import GoogleError, ReauthRequiredError, TransientError
from topcard.leases import claim_due_row

RETRY_DELAY = timedelta(seconds=15)
RUN_RETENTION = timedelta(days=7)

logger = logging.getLogger(__name__)


def advance_next_run(context: AppContext) -> bool:
    run_account = claim_due_row(context, RunAccount, RunAccount.due_at)
    if run_account is None:
        return False
    # The account may be removed, or the count replaced, at any point.
    with suppress(NotFoundError):
        _advance_account(context, run_account)
    return True


def delete_expired_runs(context: AppContext) -> bool:
    """An undo in progress keeps its run, so that it can still finish."""
    is_undoing = (BacklogRun.phase == RunPhase.UNDO) & exists().where(
        RunAccount.run_id == BacklogRun.id, RunAccount.due_at.is_not(None)
    )
    started_at = func.coalesce(BacklogRun.run_at, BacklogRun.counted_at)
    with context.begin_transaction() as session:
        session.execute(
            delete(BacklogRun).where(started_at < context.get_now() - RUN_RETENTION, ~is_undoing)
        )
    return False


def _advance_account(context: AppContext, run_account: RunAccount) -> None:
    with context.begin_transaction() as session:
        run = lock_run(session, run_account.run_id)
    due_at: datetime | None = None
    failure: AccountFailure | None = None
    try:
        if _run_step(context, run, run_account):
            due_at = context.get_now()
    except ReauthRequiredError:
        failure, due_at = AccountFailure.REAUTH_NEEDED, context.get_now() + RETRY_DELAY
    except TransientError as error:
        delay = max(RETRY_DELAY, timedelta(seconds=error.retry_after_seconds))
        failure, due_at = AccountFailure.UNAVAILABLE, context.get_now() + delay
    except GoogleError as error:
        logger.warning("Backlog run %s stopped after %s.", run.id, type(error).__name__)
        failure = AccountFailure.REFUSED
    # A count is never retried, because the set must not grow once the app has shown it.
    _reschedule_run(
        context, run, run_account, None if run.phase == RunPhase.COUNT else due_at, failure
    )


def _run_step(context: AppContext, run: BacklogRun, run_account: RunAccount) -> bool:
    """Return whether the run's phase may have another step for the account."""
    if run.phase == RunPhase.COUNT:
        count_account(context, run, run_account.account_id)
        return False
    if run_account.verified_phase != run.phase:
        verify_frozen_set(context, run, run_account.account_id)
        return True
    return process_next_batch(context, run, run_account)


def _reschedule_run(
    context: AppContext,
    run: BacklogRun,
    claimed: RunAccount,
    due_at: datetime | None,
    failure: AccountFailure | None,
) -> None:
    with context.begin_transaction() as session:
        has_phase_changed = lock_run(session, run.id).phase != run.phase
        run_account = session.get(RunAccount, (run.id, claimed.account_id))
        if run_account is None or run_account.due_at != claimed.due_at:
            return  # The lease expired, and another process holds the account.
        if failure is None or failure != run_account.failure:
            publish_event(session, run.user_id, EventType.BACKLOG_CHANGED)
        run_account.due_at = context.get_now() if has_phase_changed else due_at
        run_account.failure = failure

"""Removing from a frozen set the mail that has changed in Gmail, before a phase touches it."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.backlog.listing import list_backlog, list_discarded_message_ids
from topcard.backlog.models import BacklogRun, RunAccount, RunPhase, RunThread
from topcard.backlog.queries import build_account_condition, lock_run
from topcard.context import AppContext


def verify_frozen_set(context: AppContext, run: BacklogRun, account_id: UUID) -> None:
    """Every message that remains for clearing has the label, so an undo restores it exactly."""
    is_eligible = _build_eligibility_check(context, run, account_id)
    with context.begin_transaction() as session:
        phase = lock_run(session, run.id).phase
        run_account = session.get(RunAccount, (run.id, account_id))
        # A later listing would lack the mail that the run itself has changed.
        if run_account is None or phase != run.phase or run_account.verified_phase == phase:
            return
        run_account.verified_phase = phase
        _remove_ineligible_messages(session, run_account, is_eligible)


def _build_eligibility_check(
    context: AppContext, run: BacklogRun, account_id: UUID
) -> Callable[[str], bool]:
    with open_gmail(context, account_id) as gmail:
        if run.phase == RunPhase.UNDO:
            discarded_ids = list_discarded_message_ids(gmail, run)
            return lambda message_id: message_id not in discarded_ids
        listing = list_backlog(gmail, run, candidate_queries={})
    eligible_ids = {
        message_id
        for thread_id, message_ids in listing.message_ids_by_thread.items()
        if thread_id not in listing.starred_thread_ids
        for message_id in message_ids
    }
    return lambda message_id: message_id in eligible_ids


def _remove_ineligible_messages(
    session: Session, run_account: RunAccount, is_eligible: Callable[[str], bool]
) -> None:
    rows = session.execute(
        select(RunThread.thread_id, RunThread.message_ids).where(
            build_account_condition(run_account), RunThread.clear_state.is_not(None)
        )
    )
    changes = [
        {
            "run_id": run_account.run_id,
            "account_id": run_account.account_id,
            "thread_id": thread_id,
            "message_ids": list(filter(is_eligible, message_ids)),
        }
        for thread_id, message_ids in rows
        if not all(map(is_eligible, message_ids))
    ]
    if changes:
        session.execute(update(RunThread), changes)

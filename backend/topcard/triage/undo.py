"""Undoing an action that has reached the server."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_accounts
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.errors import AppError
from topcard.events.publish import EventType, publish_event
from topcard.senders.learning import adjust_score, unmute_sender
from topcard.senders.queries import find_senders
from topcard.triage.label_changes import (
    cache_label_changes,
    invert_label_changes,
    send_label_changes,
)
from topcard.triage.operations import UNDOABLE_KINDS
from topcard.triage.snapshots import restore_threads
from topcard.triage.targets import group_by_account
from topcard.triage.undo_data import SenderChange, UndoData

# Recorded for an id that is undone before it arrives, so that a delayed request does nothing.
_CANCELLED_KIND = "cancelled"


class CannotUndoError(AppError):
    status_code = 409
    code = "cannot_undo"


def undo_action(context: AppContext, user_id: UUID, action_id: UUID) -> None:
    with context.begin_transaction() as session:
        record = lock_action(session, user_id, action_id, _CANCELLED_KIND, context.get_now())
        if record.kind == _CANCELLED_KIND:
            record.status = ActionStatus.UNDONE
        if record.status == ActionStatus.UNDONE:
            return
        if record.kind not in UNDOABLE_KINDS:
            raise CannotUndoError(f"An action of kind {record.kind} cannot be undone.")
        undo_data = UndoData.model_validate(record.data)
        inverse_changes = invert_label_changes(session, undo_data.label_changes)

    send_label_changes(context, inverse_changes)

    with context.begin_transaction() as session:
        lock_accounts(session, undo_data.account_ids)
        record = session.get_one(ActionRecord, (user_id, action_id), with_for_update=True)
        if record.status == ActionStatus.UNDONE:
            return
        undo_data = UndoData.model_validate(record.data)
        cache_label_changes(session, inverse_changes)
        restore_threads(session, undo_data, context.get_now())
        _restore_senders(session, undo_data.sender_changes)
        record.status = ActionStatus.UNDONE
        publish_event(session, user_id, EventType.MAIL_CHANGED)


def _restore_senders(session: Session, changes: Sequence[SenderChange]) -> None:
    for account_id, account_changes in group_by_account(changes).items():
        senders = find_senders(session, account_id, [change.address for change in account_changes])
        for change in account_changes:
            if change.is_muted_by_action:
                unmute_sender(senders[change.address])
            else:
                adjust_score(senders[change.address], -change.score_change)

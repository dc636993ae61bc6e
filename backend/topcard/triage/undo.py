"""Undoing an action that has reached the server."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.errors import AppError
from topcard.events.publish import EventType, publish_event
from topcard.messages.labels import INBOX, TRASH
from topcard.messages.models import Thread, ThreadState
from topcard.messages.queries import find_messages
from topcard.messages.threads import set_thread_state
from topcard.senders.history import ensure_sender
from topcard.senders.learning import adjust_score, unmute_sender
from topcard.todos.service import complete_todo, save_todo
from topcard.triage.execution import lock_accounts
from topcard.triage.label_changes import cache_label_changes, send_label_changes
from topcard.triage.operations import UNDOABLE_KINDS
from topcard.triage.undo_data import LabelChange, SenderChange, ThreadSnapshot, UndoData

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
        inverse_changes = _invert_label_changes(session, undo_data.label_changes)

    send_label_changes(context, inverse_changes)

    with context.begin_transaction() as session:
        lock_accounts(session, undo_data.account_ids)
        record = session.get_one(ActionRecord, (user_id, action_id), with_for_update=True)
        if record.status == ActionStatus.UNDONE:
            return
        undo_data = UndoData.model_validate(record.data)
        cache_label_changes(session, inverse_changes)
        for snapshot in undo_data.threads:
            _restore_thread(session, snapshot, context.get_now())
        for change in undo_data.sender_changes:
            _restore_sender(session, change)
        record.status = ActionStatus.UNDONE
        publish_event(session, user_id, EventType.MAIL_CHANGED)


def _invert_label_changes(session: Session, changes: list[LabelChange]) -> list[LabelChange]:
    is_trash_action = any(change.label == TRASH for change in changes)
    inverse_changes = []
    for change in changes:
        messages = find_messages(session, change.account_id, change.message_ids).values()
        # Mail that the user has discarded since the action must not return to the inbox.
        skips_discarded = change.label == INBOX and not is_trash_action
        message_ids = [
            message.id for message in messages if not (skips_discarded and message.is_discarded)
        ]
        if message_ids:
            inverse_changes.append(
                change.model_copy(
                    update={"is_added": not change.is_added, "message_ids": message_ids}
                )
            )
    return inverse_changes


def _restore_thread(session: Session, snapshot: ThreadSnapshot, now: datetime) -> None:
    thread = session.get(Thread, (snapshot.account_id, snapshot.thread_id))
    if thread is None or thread.is_discarded:
        return
    thread.revision += 1
    thread.priority_override = snapshot.priority_override
    todo = snapshot.todo
    if todo is None:
        complete_todo(session, thread)
    else:
        save_todo(session, thread, todo.due_at, todo.source_text, todo.status)
    if thread.message_id == snapshot.message_id:
        set_thread_state(thread, snapshot.state, snapshot.snoozed_until)
        thread.is_reminder_pending = (snapshot.snoozed_until or now) > now
    elif todo is None and thread.state == ThreadState.TODO:
        set_thread_state(thread, ThreadState.NEW)


def _restore_sender(session: Session, change: SenderChange) -> None:
    sender = ensure_sender(session, change.account_id, change.address)
    if change.is_muted_by_action:
        unmute_sender(sender)
    else:
        adjust_score(sender, -change.score_change)

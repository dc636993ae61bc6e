"""Recording the triage state of threads, and restoring it."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from topcard.messages.models import Thread, ThreadState
from topcard.messages.threads import set_thread_state
from topcard.todos.models import Todo
from topcard.todos.service import complete_todo, find_threads_with_todos, restore_todo
from topcard.triage.targets import group_by_account
from topcard.triage.undo_data import ThreadSnapshot, TodoSnapshot, UndoData


def take_snapshot(thread: Thread, todo: Todo | None) -> ThreadSnapshot:
    return ThreadSnapshot(
        account_id=thread.account_id,
        thread_id=thread.id,
        message_id=thread.message_id,
        state=thread.state,
        snoozed_until=thread.snoozed_until,
        priority_override=thread.priority_override,
        todo=TodoSnapshot.model_validate(todo, from_attributes=True) if todo else None,
    )


def retake_snapshots(session: Session, snapshots: Sequence[ThreadSnapshot]) -> list[ThreadSnapshot]:
    """Return the current state of those threads of `snapshots` that still exist."""
    return [take_snapshot(thread, todo) for thread, todo in _load_threads(session, snapshots)]


def restore_threads(session: Session, undo_data: UndoData, now: datetime) -> None:
    """Restore each part of the prior state that nothing has changed since the action."""
    before_by_key = {snapshot.key: snapshot for snapshot in undo_data.threads_before}
    after_by_key = {snapshot.key: snapshot for snapshot in undo_data.threads_after}
    for thread, todo in _load_threads(session, undo_data.threads_before):
        if thread.is_discarded:
            continue
        current = take_snapshot(thread, todo)
        before, after = before_by_key[current.key], after_by_key.get(current.key, current)
        thread.revision += 1
        if current.priority_override == after.priority_override:
            thread.priority_override = before.priority_override
        if not _has_changed_since(after, current):
            _restore_state(session, thread, before, current, now)


def _load_threads(
    session: Session, snapshots: Sequence[ThreadSnapshot]
) -> list[tuple[Thread, Todo | None]]:
    rows: list[tuple[Thread, Todo | None]] = []
    for account_id, entries in group_by_account(snapshots).items():
        thread_ids = [entry.thread_id for entry in entries]
        rows += find_threads_with_todos(session, account_id, thread_ids).values()
    return rows


def _has_changed_since(after: ThreadSnapshot, current: ThreadSnapshot) -> bool:
    if _get_due_time(current) != _get_due_time(after):
        return True
    # A newer message, or the return of mail to the inbox, resets the state without an action.
    has_newer_message = current.message_id != after.message_id
    has_returned = (after.state, current.state) == (ThreadState.DONE, ThreadState.NEW)
    has_same_state = (current.state, current.snoozed_until) == (after.state, after.snoozed_until)
    return not (has_same_state or has_newer_message or has_returned)


def _restore_state(
    session: Session, thread: Thread, before: ThreadSnapshot, current: ThreadSnapshot, now: datetime
) -> None:
    todo = before.todo
    if _get_due_time(before) != _get_due_time(current):
        if todo is None:
            complete_todo(session, thread)
        else:
            restore_todo(session, thread, todo.due_at, todo.status)

    if thread.message_id == before.message_id:
        set_thread_state(thread, before.state, before.snoozed_until)
        thread.is_reminder_pending = (before.snoozed_until or now) > now
    elif todo is None and thread.state == ThreadState.TODO:
        set_thread_state(thread, ThreadState.NEW)


def _get_due_time(snapshot: ThreadSnapshot) -> datetime | None:
    return snapshot.todo.due_at if snapshot.todo else None

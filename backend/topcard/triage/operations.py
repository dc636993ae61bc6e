"""What each triage action does to Gmail's labels, the card and the sender's score."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from topcard.analysis.scoring import Priority
from topcard.messages.labels import INBOX, STARRED, TRASH, UNREAD
from topcard.messages.models import Message, ThreadState
from topcard.messages.threads import set_thread_state
from topcard.preferences.models import DoneAction
from topcard.senders import learning
from topcard.senders.history import ensure_sender
from topcard.senders.queries import find_senders
from topcard.todos.service import complete_todo, save_todo
from topcard.triage.execution import LabelEdit, TriageOperation
from topcard.triage.targets import Target, group_by_account
from topcard.triage.undo_data import SenderChange

DONE_ACTION_LABELS = {DoneAction.ARCHIVE: INBOX, DoneAction.MARK_READ: UNREAD}
"""The label that each Done action removes."""


def build_done_operation(kind: str, done_action: DoneAction) -> TriageOperation:
    def update_state(
        session: Session, targets: Sequence[Target], _now: datetime
    ) -> list[SenderChange]:
        for target in targets:
            if target.todo is not None:
                complete_todo(session, target.thread)
            if target.is_current:
                set_thread_state(target.thread, ThreadState.DONE)
            elif target.thread.state == ThreadState.TODO:
                set_thread_state(target.thread, ThreadState.NEW)
        # Each sender counts once, as opened if any of their cards was.
        targets_by_sender = {
            (target.message.account_id, target.message.sender_address): target
            for target in sorted(targets, key=_is_opened)
        }
        steps = {target.message: _get_done_step(target) for target in targets_by_sender.values()}
        return _adjust_senders(session, steps)

    edit = LabelEdit(DONE_ACTION_LABELS[done_action], False, _select_seen_messages)
    return TriageOperation(kind, [edit], update_state)


def build_later_operation(until: datetime) -> TriageOperation:
    def update_state(
        session: Session, targets: Sequence[Target], _now: datetime
    ) -> list[SenderChange]:
        for target in targets:
            if not target.is_current:
                continue
            todo = target.todo
            if todo is not None and todo.due_at < until:
                # Putting off a due Todo moves its due time, so that it returns only once.
                save_todo(session, target.thread, until, todo.source_text)
                set_thread_state(target.thread, ThreadState.TODO)
            else:
                set_thread_state(target.thread, ThreadState.LATER, until)
        return []

    return TriageOperation("later", update_state=update_state)


def build_todo_operation(due_at: datetime, source_text: str | None) -> TriageOperation:
    def update_state(
        session: Session, targets: Sequence[Target], _now: datetime
    ) -> list[SenderChange]:
        changes = []
        for target in targets:
            if target.todo is None:
                changes += _adjust_senders(session, {target.message: learning.TODO_STEP})
            save_todo(session, target.thread, due_at, source_text)
            if target.is_current:
                set_thread_state(target.thread, ThreadState.TODO)
        return changes

    return TriageOperation("todo", update_state=update_state)


def build_priority_operation(priority: Priority | None) -> TriageOperation:
    def update_state(
        session: Session, targets: Sequence[Target], _now: datetime
    ) -> list[SenderChange]:
        changes = []
        for target in targets:
            if priority in learning.OVERRIDE_STEPS and priority != target.thread.priority_override:
                step = learning.OVERRIDE_STEPS[priority]
                changes += _adjust_senders(session, {target.message: step})
            target.thread.priority_override = priority
        return changes

    return TriageOperation("set_priority", update_state=update_state)


def build_star_operation(is_starred: bool) -> TriageOperation:
    select_messages = _select_displayed_message if is_starred else _select_thread_messages
    return TriageOperation("star", [LabelEdit(STARRED, is_starred, select_messages)])


def _restore_cards(
    session: Session, targets: Sequence[Target], now: datetime
) -> list[SenderChange]:
    for target in targets:
        complete_todo(session, target.thread)
        # A Later that has already ended is in the Stack whatever its age, with no reminder.
        set_thread_state(target.thread, ThreadState.LATER, now)
        target.thread.is_reminder_pending = False
    return []


def _mute_senders(session: Session, targets: Sequence[Target], now: datetime) -> list[SenderChange]:
    changes = []
    for target in targets:
        complete_todo(session, target.thread)
        if target.thread.state != ThreadState.DONE:
            set_thread_state(target.thread, ThreadState.NEW)
        sender = ensure_sender(session, target.message.account_id, target.message.sender_address)
        if sender.muted_at is None:
            learning.mute_sender(sender, now)
            changes.append(
                SenderChange(
                    account_id=sender.account_id, address=sender.address, is_muted_by_action=True
                )
            )
    return changes


def _open_cards(_session: Session, targets: Sequence[Target], now: datetime) -> list[SenderChange]:
    for target in targets:
        if target.is_current:
            target.thread.opened_at = now
    return []


def _is_opened(target: Target) -> bool:
    return target.thread.opened_at is not None


def _get_done_step(target: Target) -> float:
    if _is_opened(target):
        return learning.DONE_AFTER_OPENING_STEP
    return learning.DONE_WITHOUT_OPENING_STEP


def _adjust_senders(session: Session, steps: Mapping[Message, float]) -> list[SenderChange]:
    """Add each step to the score of its message's sender."""
    changes = []
    for account_id, messages in group_by_account(steps).items():
        senders = find_senders(session, account_id, [entry.sender_address for entry in messages])
        for message in messages:
            address = message.sender_address
            change = learning.adjust_score(senders[address], steps[message])
            changes.append(
                SenderChange(account_id=account_id, address=address, score_change=change)
            )
    return changes


def _select_displayed_message(target: Target) -> Sequence[Message]:
    return [target.message]


def _select_seen_messages(target: Target) -> Sequence[Message]:
    return target.seen_messages


def _select_thread_messages(target: Target) -> Sequence[Message]:
    return target.thread_messages


def _select_seen_and_sent_messages(target: Target) -> Sequence[Message]:
    seen_messages = target.seen_messages
    return [
        message
        for message in target.thread_messages
        if message in seen_messages or (message.is_outgoing and target.is_current)
    ]


RESTORE_OPERATION = TriageOperation("restore", update_state=_restore_cards)
MUTE_OPERATION = TriageOperation("mute", update_state=_mute_senders)
OPEN_OPERATION = TriageOperation("open", update_state=_open_cards)
MARK_UNREAD_OPERATION = TriageOperation(
    "mark_unread", [LabelEdit(UNREAD, True, _select_displayed_message)]
)
TRASH_OPERATION = TriageOperation(
    "trash",
    [
        LabelEdit(TRASH, True, _select_seen_and_sent_messages),
        LabelEdit(INBOX, False, _select_seen_messages),
    ],
)
UNDOABLE_KINDS = frozenset(
    {
        "done",
        "clear_bundle",
        "later",
        "todo",
        "restore",
        "mute",
        "trash",
        "set_priority",
        "star",
        "mark_unread",
        "open",
    }
)

"""Runs a triage action once: record the prior state, change Gmail, then change the cache."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import get_user_account, lock_account, lock_user_account
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.messages.models import Message, Thread
from topcard.messages.queries import list_thread_messages
from topcard.sync.on_demand import cache_thread_headers
from topcard.todos.service import find_open_todo
from topcard.triage.action_schemas import CardReference
from topcard.triage.label_changes import cache_label_changes, send_label_changes
from topcard.triage.undo_data import (
    LabelChange,
    SenderChange,
    ThreadSnapshot,
    TodoSnapshot,
    UndoData,
)


@dataclass(frozen=True)
class Target:
    """A card as the user saw it."""

    thread: Thread
    messages: list[Message]
    """The thread's messages, oldest first, up to the displayed one."""

    @property
    def message(self) -> Message:
        return self.messages[-1]

    @property
    def is_current(self) -> bool:
        """False when a newer message has replaced the displayed one on the card."""
        card_key = (self.thread.received_at, self.thread.message_id)
        return card_key <= (self.message.received_at, self.message.id)


@dataclass(frozen=True)
class LabelEdit:
    label: str
    is_added: bool
    select_messages: Callable[[Session, Target], Sequence[Message]]


@dataclass(frozen=True)
class TriageOperation:
    kind: str
    label_edits: Sequence[LabelEdit] = ()
    update_state: Callable[[Session, Sequence[Target], datetime], list[SenderChange]] | None = None
    """Runs after the label edits, under the account locks."""


def execute_operation(
    context: AppContext,
    user_id: UUID,
    action_id: UUID,
    cards: Sequence[CardReference],
    operation: TriageOperation,
) -> None:
    """A card whose mail has been deleted meanwhile is skipped, since nothing is left to do."""
    if operation.label_edits:
        _cache_earlier_messages(context, user_id, cards)

    with context.begin_transaction() as session:
        record = _lock_record(context, session, user_id, action_id, cards, operation)
        if record.status != ActionStatus.STARTED or record.kind != operation.kind:
            return
        targets = _load_targets(session, cards)
        # A retry keeps the first try's record: history may have reported its changes since.
        if record.data is None:
            record.data = _plan_operation(session, targets, operation).model_dump(mode="json")
        label_changes = UndoData.model_validate(record.data).label_changes
        if not label_changes:
            _apply_operation(context, session, record, targets, operation)
            return

    send_label_changes(context, label_changes)

    with context.begin_transaction() as session:
        record = _lock_record(context, session, user_id, action_id, cards, operation)
        if record.status == ActionStatus.STARTED:
            _apply_operation(context, session, record, _load_targets(session, cards), operation)


def lock_accounts(session: Session, account_ids: Collection[UUID]) -> None:
    for account_id in sorted(account_ids):
        lock_account(session, account_id)


def _cache_earlier_messages(
    context: AppContext, user_id: UUID, cards: Sequence[CardReference]
) -> None:
    """A thread stays in the inbox while any message is there, cached or not."""
    for card in cards:
        # Gmail gives a thread the id of its first message, which nothing precedes.
        if card.message_id != card.thread_id:
            with context.begin_transaction() as session:
                get_user_account(session, user_id, card.account_id)
            cache_thread_headers(context, card.account_id, card.thread_id)


def _lock_record(
    context: AppContext,
    session: Session,
    user_id: UUID,
    action_id: UUID,
    cards: Sequence[CardReference],
    operation: TriageOperation,
) -> ActionRecord:
    account_ids = {card.account_id for card in cards}
    for account_id in sorted(account_ids):
        lock_user_account(session, user_id, account_id)
    return lock_action(
        session,
        user_id,
        action_id,
        operation.kind,
        context.get_now(),
        account_id=cards[0].account_id if len(account_ids) == 1 else None,
        thread_id=cards[0].thread_id if len(cards) == 1 else None,
    )


def _apply_operation(
    context: AppContext,
    session: Session,
    record: ActionRecord,
    targets: Sequence[Target],
    operation: TriageOperation,
) -> None:
    undo_data = UndoData.model_validate(record.data)
    cache_label_changes(session, undo_data.label_changes)
    for target in targets:
        target.thread.revision += 1
    if operation.update_state is not None:
        undo_data.sender_changes = operation.update_state(session, targets, context.get_now())
    record.data = undo_data.model_dump(mode="json")
    record.card_count = len(targets)
    record.status = ActionStatus.APPLIED
    publish_event(session, record.user_id, EventType.MAIL_CHANGED)


def _load_targets(session: Session, cards: Sequence[CardReference]) -> list[Target]:
    targets = []
    for card in cards:
        thread = session.get(Thread, (card.account_id, card.thread_id))
        messages = list_thread_messages(session, card.account_id, card.thread_id)
        message_ids = [message.id for message in messages]
        if thread is not None and card.message_id in message_ids:
            targets.append(Target(thread, messages[: message_ids.index(card.message_id) + 1]))
    return targets


def _plan_operation(
    session: Session, targets: Sequence[Target], operation: TriageOperation
) -> UndoData:
    label_changes: list[LabelChange] = []
    for edit in operation.label_edits:
        ids_by_account: defaultdict[UUID, list[str]] = defaultdict(list)
        for target in targets:
            for message in edit.select_messages(session, target):
                if (edit.label in message.labels) != edit.is_added:
                    ids_by_account[message.account_id].append(message.id)
        label_changes.extend(
            LabelChange(
                account_id=account_id, label=edit.label, is_added=edit.is_added, message_ids=ids
            )
            for account_id, ids in ids_by_account.items()
        )
    snapshots = [_take_snapshot(session, target.thread) for target in targets]
    return UndoData(label_changes=label_changes, threads=snapshots)


def _take_snapshot(session: Session, thread: Thread) -> ThreadSnapshot:
    todo = find_open_todo(session, thread)
    return ThreadSnapshot(
        account_id=thread.account_id,
        thread_id=thread.id,
        message_id=thread.message_id,
        state=thread.state,
        snoozed_until=thread.snoozed_until,
        priority_override=thread.priority_override,
        todo=TodoSnapshot.model_validate(todo, from_attributes=True) if todo else None,
    )

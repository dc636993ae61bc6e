"""Runs a triage action once: record the prior state, change Gmail, then change the cache."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_accounts, lock_user_accounts
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.messages.models import Message
from topcard.triage.action_schemas import CardReference
from topcard.triage.label_changes import (
    cache_label_changes,
    invert_label_changes,
    send_label_changes,
)
from topcard.triage.snapshots import retake_snapshots, take_snapshot
from topcard.triage.targets import Target, cache_earlier_messages, group_by_account, load_targets
from topcard.triage.undo_data import LabelChange, SenderChange, UndoData


@dataclass(frozen=True)
class LabelEdit:
    label: str
    is_added: bool
    select_messages: Callable[[Target], Sequence[Message]]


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
    if operation.label_edits:
        cache_earlier_messages(context, user_id, cards)

    with context.begin_transaction() as session:
        # A Bundle can hold cards of an account that has been removed since it was shown.
        account_ids = lock_user_accounts(session, user_id, {card.account_id for card in cards})
        cards = [card for card in cards if card.account_id in account_ids]
        record = _lock_record(context, session, user_id, action_id, cards, operation)
        if record.status != ActionStatus.STARTED or record.kind != operation.kind:
            return
        targets = load_targets(session, cards)
        # A retry keeps the first try's record: history may have reported its changes since.
        if record.data is None:
            record.data = _plan_operation(targets, operation).model_dump(mode="json")
        undo_data = UndoData.model_validate(record.data)
        if not undo_data.label_changes:
            _apply_operation(context, session, record, undo_data, targets, operation)
            return

    send_label_changes(context, undo_data.label_changes)

    with context.begin_transaction() as session:
        lock_accounts(session, account_ids)
        record = _lock_record(context, session, user_id, action_id, cards, operation)
        if record.status == ActionStatus.STARTED:
            targets = load_targets(session, cards)
            _apply_operation(context, session, record, undo_data, targets, operation)
        if record.status != ActionStatus.UNDONE:
            return
        inverse_changes = invert_label_changes(session, undo_data.label_changes)
    # An Undo ran during the call, and may have reached Gmail before it.
    send_label_changes(context, inverse_changes)


def _lock_record(
    context: AppContext,
    session: Session,
    user_id: UUID,
    action_id: UUID,
    cards: Sequence[CardReference],
    operation: TriageOperation,
) -> ActionRecord:
    has_one_account = len({card.account_id for card in cards}) == 1
    return lock_action(
        session,
        user_id,
        action_id,
        operation.kind,
        context.get_now(),
        account_id=cards[0].account_id if has_one_account else None,
        thread_id=cards[0].thread_id if len(cards) == 1 else None,
    )


def _plan_operation(targets: Sequence[Target], operation: TriageOperation) -> UndoData:
    label_changes: list[LabelChange] = []
    for edit in operation.label_edits:
        changed_messages = [
            message
            for target in targets
            for message in edit.select_messages(target)
            if (edit.label in message.labels) != edit.is_added
        ]
        label_changes.extend(
            LabelChange(
                account_id=account_id,
                label=edit.label,
                is_added=edit.is_added,
                message_ids=[message.id for message in messages],
            )
            for account_id, messages in group_by_account(changed_messages).items()
        )
    snapshots = [take_snapshot(target.thread, target.todo) for target in targets]
    return UndoData(label_changes=label_changes, threads_before=snapshots)


def _apply_operation(
    context: AppContext,
    session: Session,
    record: ActionRecord,
    undo_data: UndoData,
    targets: Sequence[Target],
    operation: TriageOperation,
) -> None:
    cache_label_changes(session, undo_data.label_changes)
    for target in targets:
        target.thread.revision += 1
    if operation.update_state is not None:
        undo_data.sender_changes = operation.update_state(session, targets, context.get_now())
    undo_data.threads_after = retake_snapshots(session, undo_data.threads_before)
    record.data = undo_data.model_dump(mode="json")
    record.card_count = len(targets)
    record.status = ActionStatus.APPLIED
    publish_event(session, record.user_id, EventType.MAIL_CHANGED)

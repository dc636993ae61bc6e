"""The triage actions. Each applies at most once for its `id`, so the app may repeat it."""

from uuid import UUID

from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import AppContext, Context
from topcard.preferences.service import get_preferences
from topcard.senders.muting import apply_unmute_action
from topcard.triage import operations
from topcard.triage.action_schemas import (
    CardAction,
    ClearBundleAction,
    LaterAction,
    SenderAction,
    SetPriorityAction,
    StarAction,
    TodoAction,
    UndoAction,
)
from topcard.triage.execution import TriageOperation, execute_operation
from topcard.triage.undo import undo_action

router = APIRouter(prefix="/actions", tags=["triage"])


def _build_done_operation(context: AppContext, user_id: UUID, kind: str) -> TriageOperation:
    with context.begin_transaction() as session:
        return operations.build_done_operation(kind, get_preferences(session, user_id).done_action)


@router.post("/done", status_code=204)
def mark_done(context: Context, user_id: UserId, action: CardAction) -> None:
    operation = _build_done_operation(context, user_id, "done")
    execute_operation(context, user_id, action.id, [action.card], operation)


@router.post("/clear_bundle", status_code=204)
def clear_bundle(context: Context, user_id: UserId, action: ClearBundleAction) -> None:
    operation = _build_done_operation(context, user_id, "clear_bundle")
    execute_operation(context, user_id, action.id, action.cards, operation)


@router.post("/later", status_code=204)
def save_for_later(context: Context, user_id: UserId, action: LaterAction) -> None:
    operation = operations.build_later_operation(action.until)
    execute_operation(context, user_id, action.id, [action.card], operation)


@router.post("/todo", status_code=204)
def mark_todo(context: Context, user_id: UserId, action: TodoAction) -> None:
    operation = operations.build_todo_operation(action.due_at, action.source_text)
    execute_operation(context, user_id, action.id, [action.card], operation)


@router.post("/restore", status_code=204)
def restore_card(context: Context, user_id: UserId, action: CardAction) -> None:
    """Bring a Later or Todo card back to the Stack now."""
    execute_operation(context, user_id, action.id, [action.card], operations.RESTORE_OPERATION)


@router.post("/mute", status_code=204)
def mute_sender(context: Context, user_id: UserId, action: CardAction) -> None:
    execute_operation(context, user_id, action.id, [action.card], operations.MUTE_OPERATION)


@router.post("/unmute", status_code=204)
def unmute_sender(context: Context, user_id: UserId, action: SenderAction) -> None:
    apply_unmute_action(context, user_id, action)


@router.post("/open", status_code=204)
def record_opening(context: Context, user_id: UserId, action: CardAction) -> None:
    execute_operation(context, user_id, action.id, [action.card], operations.OPEN_OPERATION)


@router.post("/set_priority", status_code=204)
def set_priority(context: Context, user_id: UserId, action: SetPriorityAction) -> None:
    operation = operations.build_priority_operation(action.priority)
    execute_operation(context, user_id, action.id, [action.card], operation)


@router.post("/star", status_code=204)
def set_star(context: Context, user_id: UserId, action: StarAction) -> None:
    operation = operations.build_star_operation(action.is_starred)
    execute_operation(context, user_id, action.id, [action.card], operation)


@router.post("/mark_unread", status_code=204)
def mark_unread(context: Context, user_id: UserId, action: CardAction) -> None:
    execute_operation(context, user_id, action.id, [action.card], operations.MARK_UNREAD_OPERATION)


@router.post("/trash", status_code=204)
def move_to_trash(context: Context, user_id: UserId, action: CardAction) -> None:
    execute_operation(context, user_id, action.id, [action.card], operations.TRASH_OPERATION)


@router.post("/undo", status_code=204)
def undo_sent_action(context: Context, user_id: UserId, action: UndoAction) -> None:
    undo_action(context, user_id, action.action_id)

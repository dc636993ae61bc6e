from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.unsubscribe.schemas import UnsubscribeAction, UnsubscribeResult
from topcard.unsubscribe.service import apply_unsubscribe_action

router = APIRouter(tags=["senders"])


@router.post("/actions/unsubscribe")
def unsubscribe_from_sender(
    context: Context, user_id: UserId, action: UnsubscribeAction
) -> UnsubscribeResult:
    return apply_unsubscribe_action(context, user_id, action)

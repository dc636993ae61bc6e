from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.senders.blocking import apply_block_action, apply_unblock_action
from topcard.senders.listing import list_sender_statuses
from topcard.senders.muting import apply_mute_action
from topcard.senders.noisy import list_noisy_senders
from topcard.senders.schemas import NoisySenderList, SenderStatusList
from topcard.triage.action_schemas import SenderAction

router = APIRouter(tags=["senders"])


@router.get("/senders")
def get_sender_statuses(context: Context, user_id: UserId) -> SenderStatusList:
    return SenderStatusList(senders=list_sender_statuses(context, user_id))


@router.get("/senders/noisy")
def get_noisy_senders(context: Context, user_id: UserId) -> NoisySenderList:
    return NoisySenderList(senders=list_noisy_senders(context, user_id))


@router.post("/actions/mute_sender", status_code=204)
def mute_address(context: Context, user_id: UserId, action: SenderAction) -> None:
    """Like `mute`, for a caller that has no card."""
    apply_mute_action(context, user_id, action)


@router.post("/actions/block", status_code=204)
def block_sender(context: Context, user_id: UserId, action: SenderAction) -> None:
    apply_block_action(context, user_id, action)


@router.post("/actions/unblock", status_code=204)
def unblock_sender(context: Context, user_id: UserId, action: SenderAction) -> None:
    apply_unblock_action(context, user_id, action)

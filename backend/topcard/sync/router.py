from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.sync.schedule import request_poll

router = APIRouter(tags=["sync"])


@router.post("/sync", status_code=204)
def create_sync_request(context: Context, user_id: UserId) -> None:
    """Poll the user's accounts now. Changes then arrive as WebSocket events."""
    request_poll(context, user_id)

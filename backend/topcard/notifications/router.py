from fastapi import APIRouter, status

from topcard.auth.dependencies import CurrentIdentity, UserId
from topcard.context import Context
from topcard.notifications.listing import list_notifications
from topcard.notifications.schemas import NotificationList, PushRegistration

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def get_notifications(context: Context, user_id: UserId) -> NotificationList:
    return list_notifications(context, user_id)


@router.post("/token", status_code=status.HTTP_204_NO_CONTENT)
def register_push_token(
    context: Context, identity: CurrentIdentity, registration: PushRegistration
) -> None:
    context.push.register(identity.session_id, registration.token)

"""The push interface, and its production implementation, which needs no push vendor."""

from typing import Protocol
from uuid import UUID

from sqlalchemy import Engine, update
from sqlalchemy.orm import Session

from topcard.auth.models import UserSession
from topcard.events.publish import EventType, publish_event
from topcard.notifications.models import Notification
from topcard.notifications.schemas import PushPayload


class PushService(Protocol):
    def register(self, session_id: UUID, token: str) -> None:
        """Record the push token of the device that is signed in as `session_id`."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to the user's devices, or raise. A repeat must be harmless."""


class SocketPushService:
    """Records the notification as sent, and tells the user's sockets to fetch it."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def register(self, session_id: UUID, token: str) -> None:
        with Session(self._engine) as session, session.begin():
            session.execute(
                update(UserSession).where(UserSession.id == session_id).values(push_token=token)
            )

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        with Session(self._engine) as session, session.begin():
            session.execute(
                update(Notification)
                .where(Notification.user_id == user_id, Notification.id == payload.id)
                .values(is_sent=True)
            )
            publish_event(session, user_id, EventType.NOTIFICATIONS_CHANGED)

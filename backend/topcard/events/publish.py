"""Publishing an event to a user's sockets, in whichever process holds them."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

EVENT_CHANNEL = "topcard_events"


class EventType(StrEnum):
    READY = "ready"
    """Sent on connecting and after events may have been lost: the app refetches everything."""
    PING = "ping"
    MAIL_CHANGED = "mail_changed"
    ACCOUNT_CHANGED = "account_changed"
    PLANS_CHANGED = "plans_changed"
    NOTIFICATIONS_CHANGED = "notifications_changed"
    SEARCH_CHANGED = "search_changed"
    BACKLOG_CHANGED = "backlog_changed"
    SESSION_REVOKED = "session_revoked"
    """Never forwarded to the app: it makes each socket check its session again."""


class Event(BaseModel):
    user_id: UUID
    type: EventType


def publish_event(session: Session, user_id: UUID, event_type: EventType) -> None:
    """Deliver the event when `session` commits. PostgreSQL merges a transaction's duplicates.

    An event names what changed and carries no content; the app then refetches.
    """
    payload = Event(user_id=user_id, type=event_type).model_dump_json()
    session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))

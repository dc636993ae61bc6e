"""Queueing a notification. Every feature that notifies the user goes through here."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from topcard.notifications.levels import KINDS_BY_LEVEL
from topcard.notifications.models import Notification
from topcard.notifications.schemas import NotificationContent, ThreadTarget
from topcard.preferences.service import get_preferences
from topcard.triage.schemas import LoginCode

NOTIFICATION_LIFETIME = timedelta(days=2)


def send_notification(
    session: Session,
    user_id: UUID,
    content: NotificationContent,
    now: datetime,
    *,
    account_id: UUID | None = None,
    login_code: LoginCode | None = None,
) -> None:
    """Push `content` once `session` commits, if the user's level allows its kind.

    Removing the account `account_id`, or that of a thread target, deletes the notification.
    """
    if content.kind not in KINDS_BY_LEVEL[get_preferences(session, user_id).notify_level]:
        return
    thread = content.target if isinstance(content.target, ThreadTarget) else None
    session.execute(
        insert(Notification)
        .values(
            **content.model_dump(mode="json"),
            user_id=user_id,
            account_id=thread.account_id if thread else account_id,
            thread_id=thread.thread_id if thread else None,
            login_code=login_code.code if login_code else None,
            created_at=now,
            updated_at=now,
            expires_at=login_code.expires_at if login_code else now + NOTIFICATION_LIFETIME,
            next_try_at=now,
        )
        .on_conflict_do_nothing()
    )

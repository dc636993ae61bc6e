"""Deciding whether newly stored mail is worth a notification."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.messages.labels import UNREAD
from topcard.messages.models import Message, Thread
from topcard.notifications.levels import MAIL_PRIORITIES_BY_LEVEL
from topcard.notifications.models import Notification
from topcard.notifications.schemas import NotificationContent, NotificationKind
from topcard.notifications.service import send_notification
from topcard.notifications.wording import build_code_content, build_mail_content
from topcard.preferences.service import get_preferences
from topcard.senders.models import Sender
from topcard.triage.cards import build_login_code
from topcard.triage.priority import resolve_priority

MERGE_WINDOW = timedelta(minutes=2)
MAX_ARRIVAL_AGE = timedelta(hours=1)
"""History also reports the mail of days during which an account was disconnected."""


def notify_of_arrival(
    session: Session, user_id: UUID, thread: Thread, message: Message, now: datetime
) -> None:
    """The caller holds the account lock."""
    sender = session.get_one(Sender, (message.account_id, message.sender_address))
    if message.is_discarded or message.is_outgoing or sender.blocked_at is not None:
        return
    if message.login_code is not None:
        if login_code := build_login_code(message, now):
            content = build_code_content(message, login_code.code)
            send_notification(session, user_id, content, now, login_code=login_code)
        return

    level = get_preferences(session, user_id).notify_level
    priority = resolve_priority(thread.model_score, sender.score, thread.priority_override)
    if (
        priority in MAIL_PRIORITIES_BY_LEVEL[level]
        and message.is_in_inbox
        and sender.muted_at is None
        and thread.message_id == message.id
        and UNREAD in message.labels
        and now - message.received_at <= MAX_ARRIVAL_AGE
    ):
        _send_or_merge(session, user_id, thread, build_mail_content(message), now)


def _send_or_merge(
    session: Session, user_id: UUID, thread: Thread, content: NotificationContent, now: datetime
) -> None:
    recent = session.scalar(
        select(Notification).where(
            Notification.account_id == thread.account_id,
            Notification.thread_id == thread.id,
            Notification.kind == NotificationKind.MAIL,
            Notification.created_at > now - MERGE_WINDOW,
        )
    )
    if recent is None:
        send_notification(session, user_id, content, now)
        return
    recent.title = content.title
    recent.body = content.body
    recent.target = content.target.model_dump(mode="json")
    recent.revision += 1
    recent.updated_at = now
    recent.next_try_at = now
    recent.try_count = 0

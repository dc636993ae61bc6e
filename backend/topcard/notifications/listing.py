"""The user's recent notifications, and which of them still apply.

Withdrawal is derived from each thread's current state, so it covers every way of handling
mail, in this app or in another client.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from topcard.context import AppContext
from topcard.messages.models import Thread, ThreadState
from topcard.notifications.levels import KINDS_BY_LEVEL
from topcard.notifications.models import Notification
from topcard.notifications.schemas import NotificationKind, NotificationList
from topcard.notifications.wording import format_reminder_id
from topcard.preferences.service import get_preferences
from topcard.senders.models import IS_SENDER_SILENCED, Sender
from topcard.todos.models import THREAD_TODO_JOIN, Todo
from topcard.triage.cards import THREAD_SENDER_JOIN
from topcard.triage.stack import build_awaiting_triage_condition

MAX_LISTED_COUNT = 200


def list_notifications(context: AppContext, user_id: UUID) -> NotificationList:
    now = context.get_now()
    with context.begin_transaction() as session:
        preferences = get_preferences(session, user_id)
        rows = session.execute(
            select(
                Notification,
                Thread,
                Todo.due_at,
                build_awaiting_triage_condition(preferences.done_action, now),
                IS_SENDER_SILENCED,
            )
            .outerjoin(
                Thread,
                (Thread.account_id == Notification.account_id)
                & (Thread.id == Notification.thread_id),
            )
            .outerjoin(Sender, THREAD_SENDER_JOIN)
            .outerjoin(Todo, THREAD_TODO_JOIN)
            .where(Notification.user_id == user_id, Notification.is_sent)
            .where(Notification.expires_at > now)
            .order_by(Notification.updated_at.desc(), Notification.id.desc())
            .limit(MAX_LISTED_COUNT)
        ).all()

    result = NotificationList(notifications=[], withdrawn_ids=[])
    notified_threads: set[Thread] = set()
    for notification, thread, todo_due_at, is_awaiting_triage, is_silenced in rows:
        if notification.thread_id is None or thread is None:
            is_current = notification.thread_id is None
        elif notification.kind == NotificationKind.MAIL:
            is_superseded = thread in notified_threads
            is_current = is_awaiting_triage and not (
                is_silenced or is_superseded or thread.opened_at
            )
            notified_threads.add(thread)
        elif notification.kind == NotificationKind.LOGIN_CODE:
            # A code that the user's own Gmail filter archived was never in the Stack to leave it.
            is_unhandled = thread.state == ThreadState.NEW
            is_current = is_awaiting_triage or (thread.has_skipped_inbox and is_unhandled)
        else:
            is_current = _is_reminder_current(notification, thread, todo_due_at)

        if is_current and notification.kind in KINDS_BY_LEVEL[preferences.notify_level]:
            result.notifications.insert(0, notification.build_payload())
        else:
            result.withdrawn_ids.append(notification.id)
    return result


def _is_reminder_current(
    notification: Notification, thread: Thread, todo_due_at: datetime | None
) -> bool:
    due_times = {NotificationKind.TODO: todo_due_at, NotificationKind.LATER: thread.snoozed_until}
    if notification.kind not in due_times:
        return True
    due_at = due_times[notification.kind]
    return due_at is not None and notification.id == format_reminder_id(
        notification.kind, thread, due_at
    )

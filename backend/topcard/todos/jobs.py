"""Sending the reminder of each Todo and Later card whose time has come.

A reminder is queued in the transaction that marks it as handled, so it is sent exactly once,
whichever process runs and however late.
"""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.accounts.claims import lock_next_account
from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.messages.models import Message, Thread
from topcard.notifications.schemas import NotificationKind
from topcard.notifications.service import send_notification
from topcard.notifications.wording import build_reminder_content
from topcard.todos.models import Todo, TodoStatus


def send_todo_reminders(context: AppContext) -> bool:
    now = context.get_now()
    is_due = (Todo.status == TodoStatus.OPEN) & (Todo.due_at <= now)
    with context.begin_transaction() as session:
        account = lock_next_account(session, select(Todo.account_id).where(is_due))
        if account is None:
            return False
        query = select(Todo).where(Todo.account_id == account.id, is_due)
        for todo in session.scalars(query).all():
            todo.status = TodoStatus.DUE
            thread = session.get_one(Thread, (account.id, todo.thread_id))
            _send_reminder(session, account, thread, NotificationKind.TODO, todo.due_at, now)
    return True


def send_later_reminders(context: AppContext) -> bool:
    now = context.get_now()
    is_due = Thread.is_reminder_pending & (Thread.snoozed_until <= now)
    with context.begin_transaction() as session:
        account = lock_next_account(session, select(Thread.account_id).where(is_due))
        if account is None:
            return False
        query = select(Thread).where(Thread.account_id == account.id, is_due)
        for thread in session.scalars(query).all():
            assert thread.snoozed_until is not None, "The query selects only snoozed threads."
            thread.is_reminder_pending = False
            kind = NotificationKind.LATER
            _send_reminder(session, account, thread, kind, thread.snoozed_until, now)
    return True


def _send_reminder(
    session: Session,
    account: Account,
    thread: Thread,
    kind: NotificationKind,
    due_at: datetime,
    now: datetime,
) -> None:
    message = session.get_one(Message, (account.id, thread.message_id))
    content = build_reminder_content(kind, thread, message, due_at)
    send_notification(session, account.user_id, content, now)

"""Pushing queued notifications, and deleting what has expired."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select, update

from topcard.accounts.claims import lock_next_account
from topcard.context import AppContext
from topcard.leases import claim_due_row
from topcard.messages.models import Message
from topcard.notifications.models import Notification
from topcard.notifications.purge import purge_code_if_expired
from topcard.triage.cards import LOGIN_CODE_LIFETIME

MAX_TRY_COUNT = 2
RETRY_DELAY = timedelta(seconds=2)

logger = logging.getLogger(__name__)


def push_next_notification(context: AppContext) -> bool:
    now = context.get_now()
    notification = claim_due_row(
        context, Notification, Notification.next_try_at, Notification.expires_at > now
    )
    if notification is None:
        return False
    try_count = notification.try_count + 1
    next_try_at = None
    try:
        context.push.send(notification.user_id, notification.build_payload())
    except Exception as error:  # noqa: BLE001 (any failure of the transport uses up a try)
        # The error's message is left out, because it could quote the payload.
        logger.warning("Push try %d failed with %s.", try_count, type(error).__name__)
        next_try_at = now + RETRY_DELAY if try_count < MAX_TRY_COUNT else None

    with context.begin_transaction() as session:
        # A revision that was merged in during the push keeps its own `next_try_at`.
        session.execute(
            update(Notification)
            .filter_by(
                user_id=notification.user_id, id=notification.id, revision=notification.revision
            )
            .values(try_count=try_count, next_try_at=next_try_at)
        )
    return True


def purge_expired_codes(context: AppContext) -> bool:
    now = context.get_now()
    is_expired = Message.login_code.is_not(None) & (
        Message.received_at <= now - LOGIN_CODE_LIFETIME
    )
    with context.begin_transaction() as session:
        account = lock_next_account(session, select(Message.account_id).where(is_expired))
        if account is None:
            # This also covers the code of a message that was deleted before its purge.
            session.execute(delete(Notification).where(Notification.expires_at <= now))
            return False
        query = select(Message).where(Message.account_id == account.id, is_expired)
        for message in session.scalars(query).all():
            purge_code_if_expired(session, account, message, now)
    return True

"""At-most-once execution of the actions that name a sender instead of a card."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import get_user_account, lock_account
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.senders.history import ensure_sender
from topcard.senders.models import Sender
from topcard.triage.action_schemas import SenderAction


def lock_sender_action(
    context: AppContext, session: Session, user_id: UUID, action: SenderAction, kind: str
) -> ActionRecord:
    get_user_account(session, user_id, action.account_id)
    lock_account(session, action.account_id)
    return lock_action(
        session, user_id, action.id, kind, context.get_now(), account_id=action.account_id
    )


def apply_sender_change(
    context: AppContext,
    user_id: UUID,
    action: SenderAction,
    kind: str,
    change_sender: Callable[[Session, Sender], None],
) -> None:
    with context.begin_transaction() as session:
        record = lock_sender_action(context, session, user_id, action, kind)
        if record.status != ActionStatus.STARTED:
            return
        change_sender(session, ensure_sender(session, action.account_id, action.address.lower()))
        record.status = ActionStatus.APPLIED
        publish_event(session, user_id, EventType.MAIL_CHANGED)

from uuid import UUID

from topcard.accounts.queries import lock_user_account
from topcard.actions.log import lock_action
from topcard.actions.models import ActionStatus
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.senders.learning import unmute_sender
from topcard.senders.models import Sender
from topcard.triage.action_schemas import SenderAction


def apply_unmute_action(context: AppContext, user_id: UUID, action: SenderAction) -> None:
    with context.begin_transaction() as session:
        lock_user_account(session, user_id, action.account_id)
        record = lock_action(
            session, user_id, action.id, "unmute", context.get_now(), account_id=action.account_id
        )
        if record.status != ActionStatus.STARTED:
            return
        sender = session.get(Sender, (action.account_id, action.address.lower()))
        if sender is not None:
            unmute_sender(sender)
        record.status = ActionStatus.APPLIED
        publish_event(session, user_id, EventType.MAIL_CHANGED)

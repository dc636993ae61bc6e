"""The send action: send once, then update the card and the sender's score."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import get_user_account, list_accounts, lock_accounts
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.errors import GoogleError
from topcard.google.interfaces import MessageFormat
from topcard.messages.models import Message, Thread, ThreadState
from topcard.messages.threads import set_thread_state
from topcard.replies.assembly import assemble_message
from topcard.replies.schemas import SendAction, SourceRelation
from topcard.replies.send_once import send_message_once
from topcard.replies.uploads import delete_uploads
from topcard.senders.history import ensure_sender
from topcard.senders.learning import REPLY_STEP, adjust_score
from topcard.sync.on_demand import cache_messages
from topcard.todos.service import find_open_todo

ACTION_KIND = "send"


def send_email(context: AppContext, user_id: UUID, action: SendAction) -> None:
    try:
        _execute_send(context, user_id, action)
    finally:
        delete_uploads(context, user_id, action.upload_ids)


def _execute_send(context: AppContext, user_id: UUID, action: SendAction) -> None:
    with context.begin_transaction() as session:
        account = get_user_account(session, user_id, action.account_id)
        answered = _find_answered_message(session, user_id, action)
        record = session.get(ActionRecord, (user_id, action.id))
    if record is not None and record.status != ActionStatus.STARTED:
        return
    # Thread ids mean nothing in another mailbox; the reference headers still thread the reply.
    thread_id = answered.thread_id if answered and answered.account_id == account.id else None

    message_id = send_message_once(
        context,
        account.id,
        action.id,
        lambda gmail: assemble_message(context, gmail, account, action),
        thread_id=thread_id,
    )
    # The email has left, so a failure here must not fail the action. The next poll caches it.
    with suppress(GoogleError):
        cache_messages(context, account.id, [message_id], MessageFormat.RAW)

    card_account_id = answered.account_id if answered else account.id
    with context.begin_transaction() as session:
        lock_accounts(session, {account.id, card_account_id})
        record = lock_action(
            session,
            user_id,
            action.id,
            ACTION_KIND,
            context.get_now(),
            account_id=card_account_id,
            thread_id=answered.thread_id if answered else None,
        )
        if record.status != ActionStatus.STARTED:
            return
        if answered is not None:
            _record_reply(session, answered)
        # The day's "Replied" figure sums this count, and so leaves out forwards and new mail.
        record.card_count = 1 if answered else 0
        record.status = ActionStatus.APPLIED
        publish_event(session, user_id, EventType.MAIL_CHANGED)


def _find_answered_message(session: Session, user_id: UUID, action: SendAction) -> Message | None:
    """Raises nothing for a removed account, so that a repeated request still finds its attempt."""
    source = action.source
    if source is None or source.relation is not SourceRelation.REPLY:
        return None
    if all(account.id != source.account_id for account in list_accounts(session, user_id)):
        return None
    return session.get(Message, (source.account_id, source.message_id))


def _record_reply(session: Session, answered: Message) -> None:
    thread = session.get(Thread, (answered.account_id, answered.thread_id))
    if thread is None:
        return
    thread.revision += 1
    sender_address = thread.sender_address if answered.is_outgoing else answered.sender_address
    adjust_score(ensure_sender(session, answered.account_id, sender_address), REPLY_STEP)
    if find_open_todo(session, thread) is not None:
        return
    if thread.received_at <= answered.received_at:
        set_thread_state(thread, ThreadState.DONE)

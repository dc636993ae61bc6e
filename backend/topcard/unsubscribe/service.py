"""The unsubscribe action: use the one method that the user chose, and record its outcome."""

from uuid import UUID

from anyio import from_thread
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.accounts.queries import get_account, lock_account
from topcard.actions.log import lock_action
from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.errors import InvalidInputError
from topcard.google.errors import InvalidRequestError
from topcard.messages.models import Message
from topcard.messages.queries import get_user_message
from topcard.mime.builder import OutgoingMessage
from topcard.mime.types import Address
from topcard.replies.send_once import SendUnconfirmedError, send_message_once
from topcard.senders.history import mark_unsubscribe_recipient
from topcard.unsubscribe.addresses import parse_one_click_url
from topcard.unsubscribe.models import UnsubscribeMethod, UnsubscribeOutcome, Unsubscription
from topcard.unsubscribe.one_click import post_one_click
from topcard.unsubscribe.options import build_unsubscribe_options
from topcard.unsubscribe.schemas import (
    UnsubscribeAction,
    UnsubscribeAttempt,
    UnsubscribeOptions,
    UnsubscribeResult,
    UnsubscribeTarget,
)


def apply_unsubscribe_action(
    context: AppContext, user_id: UUID, action: UnsubscribeAction
) -> UnsubscribeResult:
    """A failed attempt is a result, not an error: repeating `action.id` only returns it again."""

    def lock_record(session: Session) -> ActionRecord:
        lock_account(session, action.account_id)
        now = context.get_now()
        return lock_action(
            session, user_id, action.id, "unsubscribe", now, account_id=action.account_id
        )

    with context.begin_transaction() as session:
        message = get_user_message(session, user_id, action.account_id, action.message_id)
        account = get_account(session, action.account_id)
        record = lock_record(session)
    options = build_unsubscribe_options(message, account)

    if record.status == ActionStatus.STARTED:
        if action.method == UnsubscribeMethod.ONE_CLICK:
            outcome = _post_request(context, message)
        else:
            outcome = _send_email(context, account, action.id, options)
        attempt = UnsubscribeAttempt(
            method=action.method, outcome=outcome, attempted_at=context.get_now()
        )
        with context.begin_transaction() as session:
            record = lock_record(session)
            if record.status == ActionStatus.STARTED:
                _save_attempt(session, record, message, attempt)

    if record.kind != "unsubscribe" or record.data is None:
        raise InvalidInputError(f"Action {action.id} was cancelled or has another kind.")
    return UnsubscribeResult(
        sender=UnsubscribeTarget(
            account_id=account.id,
            address=message.sender_address,
            name=message.sender_name,
            unsubscribe_options=options,
        ),
        attempt=UnsubscribeAttempt.model_validate(record.data),
    )


def _post_request(context: AppContext, message: Message) -> UnsubscribeOutcome:
    url = parse_one_click_url(message.unsubscribe_url)
    if url is None or not message.is_one_click_unsubscribe:
        raise InvalidInputError(f"Message {message.id} has no one-click unsubscribe URL.")
    return from_thread.run(post_one_click, context.services.unsubscribe_network, url)


def _send_email(
    context: AppContext, account: Account, send_id: UUID, options: UnsubscribeOptions | None
) -> UnsubscribeOutcome:
    if options is None or options.email is None:
        raise InvalidInputError("The message has no mailto unsubscribe URI.")
    outgoing = OutgoingMessage(
        sender=Address(address=options.email.from_address, name=""),
        to=(Address(address=options.email.to_address, name=""),),
        subject=options.email.subject,
        text=options.email.body,
    )
    with context.begin_transaction() as session:
        lock_account(session, account.id)
        mark_unsubscribe_recipient(session, account.id, options.email.to_address)
    try:
        send_message_once(context, account.id, send_id, lambda _gmail: outgoing)
    except SendUnconfirmedError:
        return UnsubscribeOutcome.UNCONFIRMED
    except InvalidRequestError:
        return UnsubscribeOutcome.REFUSED
    return UnsubscribeOutcome.ACCEPTED


def _save_attempt(
    session: Session, record: ActionRecord, message: Message, attempt: UnsubscribeAttempt
) -> None:
    session.merge(
        Unsubscription(
            account_id=message.account_id, address=message.sender_address, **attempt.model_dump()
        )
    )
    record.data = attempt.model_dump(mode="json")
    record.status = ActionStatus.APPLIED

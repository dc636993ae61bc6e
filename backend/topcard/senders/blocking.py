"""Blocking a sender with a Gmail filter. Both Gmail calls are safe to repeat."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.accounts.models import Account
from topcard.accounts.queries import get_account
from topcard.actions.models import ActionStatus
from topcard.context import AppContext
from topcard.errors import AppError, InvalidInputError
from topcard.messages.models import Thread, ThreadState
from topcard.messages.threads import set_thread_state
from topcard.senders.execution import apply_sender_change, lock_sender_action
from topcard.senders.models import Sender
from topcard.todos.service import find_open_todo
from topcard.triage.action_schemas import SenderAction


class FilterScopeMissingError(AppError):
    status_code = 403
    code = "filter_scope_missing"


def apply_block_action(context: AppContext, user_id: UUID, action: SenderAction) -> None:
    address = action.address.lower()
    with context.begin_transaction() as session:
        record = lock_sender_action(context, session, user_id, action, "block")
        if record.status != ActionStatus.STARTED:
            return
        account = get_account(session, action.account_id)
        if address in account.own_addresses:
            raise InvalidInputError("address must not be one of the account's own addresses.")
        _check_filter_scope(account)
    with open_gmail(context, account.id) as gmail:
        filter_id = gmail.create_trash_filter(address)

    def mark_blocked(session: Session, sender: Sender) -> None:
        sender.blocked_at = sender.blocked_at or context.get_now()
        sender.filter_id = filter_id
        _end_laters(session, sender)
        _touch_sender_threads(session, sender)

    apply_sender_change(context, user_id, action, "block", mark_blocked)


def apply_unblock_action(context: AppContext, user_id: UUID, action: SenderAction) -> None:
    with context.begin_transaction() as session:
        record = lock_sender_action(context, session, user_id, action, "unblock")
        if record.status != ActionStatus.STARTED:
            return
        account = get_account(session, action.account_id)
        sender = session.get(Sender, (account.id, action.address.lower()))
    if sender is not None and sender.filter_id is not None:
        _check_filter_scope(account)
        with open_gmail(context, account.id) as gmail:
            gmail.delete_filter(sender.filter_id)
    apply_sender_change(context, user_id, action, "unblock", _mark_unblocked)


def _check_filter_scope(account: Account) -> None:
    if not account.has_filter_scope:
        raise FilterScopeMissingError(f"Account {account.id} has not granted the settings scope.")


def _mark_unblocked(session: Session, sender: Sender) -> None:
    sender.blocked_at = None
    sender.filter_id = None
    _touch_sender_threads(session, sender)


def _end_laters(session: Session, sender: Sender) -> None:
    """A Todo is the user's own commitment, so it stays."""
    query = select(Thread).where(_match_threads(sender), Thread.snoozed_until.is_not(None))
    for thread in session.scalars(query).all():
        if find_open_todo(session, thread) is None:
            set_thread_state(thread, ThreadState.NEW)


def _touch_sender_threads(session: Session, sender: Sender) -> None:
    session.execute(
        update(Thread).where(_match_threads(sender)).values(revision=Thread.revision + 1)
    )


def _match_threads(sender: Sender) -> ColumnElement[bool]:
    return (Thread.account_id == sender.account_id) & (Thread.sender_address == sender.address)

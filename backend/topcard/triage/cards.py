"""Building cards from the cache."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.accounts.queries import list_accounts
from topcard.analysis.login_codes import redact_login_code
from topcard.analysis.scoring import Priority
from topcard.messages.models import Message, Thread, ThreadState
from topcard.plans.queries import ThreadPlans, load_thread_plans
from topcard.replies.recipients import compute_reply_defaults
from topcard.senders.models import Sender
from topcard.todos.models import THREAD_TODO_JOIN, Todo
from topcard.triage.priority import resolve_priority, resolve_reason
from topcard.triage.schemas import Card, CardState, CardTodo, Contact, LoginCode, ProposedDue
from topcard.unsubscribe.options import build_unsubscribe_options

LOGIN_CODE_LIFETIME = timedelta(minutes=10)

ThreadKey = tuple[UUID, str]
"""An account id and a thread id."""

THREAD_SENDER_JOIN = (Sender.account_id == Thread.account_id) & (
    Sender.address == Thread.sender_address
)
THREAD_MESSAGE_JOIN = (Message.account_id == Thread.account_id) & (Message.id == Thread.message_id)

_KEYS = (
    func.unnest(
        bindparam("account_ids", type_=ARRAY(Uuid)), bindparam("thread_ids", type_=ARRAY(Text))
    )
    .table_valued("account_id", "thread_id", with_ordinality="position")
    .render_derived()
)
_CARD_ROWS_QUERY = (
    select(Thread, Message, Sender, Todo)
    .select_from(_KEYS)
    .join(Thread, (Thread.account_id == _KEYS.c.account_id) & (Thread.id == _KEYS.c.thread_id))
    .join(Message, THREAD_MESSAGE_JOIN)
    .join(Sender, THREAD_SENDER_JOIN)
    .outerjoin(Todo, THREAD_TODO_JOIN)
    .order_by(_KEYS.c.position)
)


def format_card_version(
    revision: int, priority: Priority, has_written_to_sender: bool | None, is_muted: bool
) -> str:
    """Cover the card's parts that depend on the sender, whose changes leave `revision` alone."""
    return f"{revision}.{priority[0]}{bool(has_written_to_sender):d}{is_muted:d}"


def load_cards(
    session: Session, user_id: UUID, keys: Sequence[ThreadKey], now: datetime
) -> list[Card]:
    """Return the cards in the order of `keys`, without those that the user does not have."""
    accounts = {account.id: account for account in list_accounts(session, user_id)}
    owned_keys = [key for key in keys if key[0] in accounts]
    parameters = {
        "account_ids": [account_id for account_id, _ in owned_keys],
        "thread_ids": [thread_id for _, thread_id in owned_keys],
    }
    rows = session.execute(_CARD_ROWS_QUERY, parameters).all()
    plans_by_thread = load_thread_plans(session, [row.Thread for row in rows], now)
    return [
        _build_card(
            accounts[thread.account_id], thread, message, sender, todo, plans_by_thread[thread], now
        )
        for thread, message, sender, todo in rows
    ]


def _build_card(
    account: Account,
    thread: Thread,
    message: Message,
    sender: Sender,
    todo: Todo | None,
    thread_plans: ThreadPlans,
    now: datetime,
) -> Card:
    priority = resolve_priority(thread.model_score, sender.score, thread.priority_override)
    is_muted = sender.muted_at is not None
    return Card(
        account_id=thread.account_id,
        thread_id=thread.id,
        message_id=message.id,
        version=format_card_version(thread.revision, priority, sender.has_written_to, is_muted),
        sender=Contact(address=message.sender_address, name=message.sender_name),
        subject=_mask_expired_code(message.subject, message, now),
        summary=_mask_expired_code(message.summary, message, now),
        preview=_mask_expired_code(message.preview, message, now),
        received_at=message.received_at,
        priority=priority,
        priority_override=thread.priority_override,
        reason=resolve_reason(thread, message, sender),
        state=_resolve_state(thread, sender),
        snoozed_until=thread.snoozed_until,
        todo=CardTodo.model_validate(todo) if todo else None,
        proposed_due=_build_proposed_due(message),
        login_code=build_login_code(message, now),
        is_unread=thread.is_unread,
        is_starred=thread.is_starred,
        is_in_inbox=thread.is_in_inbox,
        is_addressed_to_user=message.is_addressed_to_user,
        recipient_count=len(message.to) + len(message.cc),
        message_count=thread.message_count,
        attachment_names=[entry["name"] for entry in message.attachments if entry["name"]],
        has_written_to_sender=bool(sender.has_written_to),
        unsubscribe_options=build_unsubscribe_options(message, account),
        plans=thread_plans.plans,
        has_malformed_invite=thread_plans.has_malformed_invite,
        reply=compute_reply_defaults(message, account),
    )


def _resolve_state(thread: Thread, sender: Sender) -> CardState:
    if thread.state == ThreadState.NEW and sender.blocked_at is not None:
        return CardState.BLOCKED
    if sender.muted_at is not None and (
        thread.state == ThreadState.NEW
        # A Later that had returned was in the Stack; one still waiting keeps its return.
        or (thread.snoozed_until is not None and thread.snoozed_until < sender.muted_at)
    ):
        return CardState.MUTED
    return CardState(thread.state)


def _build_proposed_due(message: Message) -> ProposedDue | None:
    if message.proposed_due_at is None:
        return None
    return ProposedDue(due_at=message.proposed_due_at, phrase=message.proposed_due_phrase or "")


def _mask_expired_code(text: str, message: Message, now: datetime) -> str:
    """Cover the time until the purge job runs: the app stores any card without `login_code`."""
    if message.login_code is None or build_login_code(message, now) is not None:
        return text
    return redact_login_code(text, message.login_code)


def build_login_code(message: Message, now: datetime) -> LoginCode | None:
    expires_at = message.received_at + LOGIN_CODE_LIFETIME
    if message.login_code is None or expires_at <= now:
        return None
    return LoginCode(code=message.login_code, expires_at=expires_at)

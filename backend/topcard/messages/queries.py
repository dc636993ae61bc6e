"""Look-ups of cached mail."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, bindparam, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

from topcard.accounts.queries import get_user_account
from topcard.errors import NotFoundError
from topcard.messages.models import Message, Thread

ANY_THREAD_ID = any_(bindparam("thread_ids", type_=ARRAY(Text)))

# Built once, because each action runs it several times.
_THREAD_MESSAGES_QUERY = (
    select(Message)
    .where(Message.account_id == bindparam("account_id"), Message.thread_id == ANY_THREAD_ID)
    .order_by(Message.received_at, Message.id)
)


def get_user_thread(session: Session, user_id: UUID, account_id: UUID, thread_id: str) -> Thread:
    get_user_account(session, user_id, account_id)
    thread = session.get(Thread, (account_id, thread_id))
    if thread is None:
        raise NotFoundError(f"Thread {thread_id} does not exist.")
    return thread


def get_user_message(session: Session, user_id: UUID, account_id: UUID, message_id: str) -> Message:
    get_user_account(session, user_id, account_id)
    message = session.get(Message, (account_id, message_id))
    if message is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    return message


def list_thread_messages(session: Session, account_id: UUID, thread_id: str) -> list[Message]:
    """Return the cached messages, oldest first, including those in Trash or Spam."""
    return list_messages_by_thread(session, account_id, [thread_id]).get(thread_id, [])


def list_messages_by_thread(
    session: Session, account_id: UUID, thread_ids: Collection[str]
) -> dict[str, list[Message]]:
    """`list_thread_messages` for many threads. A thread without cached messages has no entry."""
    messages_by_thread: dict[str, list[Message]] = {}
    parameters = {"account_id": account_id, "thread_ids": list(thread_ids)}
    for message in session.scalars(_THREAD_MESSAGES_QUERY, parameters):
        messages_by_thread.setdefault(message.thread_id, []).append(message)
    return messages_by_thread


def find_messages(
    session: Session, account_id: UUID, message_ids: Collection[str]
) -> dict[str, Message]:
    """Return the cached messages among `message_ids`, by id."""
    if not message_ids:
        return {}
    query = select(Message).where(
        Message.account_id == account_id, is_any_of(Message.id, message_ids)
    )
    return {message.id: message for message in session.scalars(query)}


def is_any_of(column: InstrumentedAttribute[str], values: Collection[str]) -> ColumnElement[bool]:
    """Like `IN`, which takes one parameter for each value while PostgreSQL allows 65,535."""
    return column == any_(literal(list(values), ARRAY(Text)))

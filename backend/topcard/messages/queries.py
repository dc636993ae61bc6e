"""Look-ups of cached mail."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from topcard.accounts.queries import get_user_account
from topcard.errors import NotFoundError
from topcard.messages.models import Message, Thread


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
    query = select(Message).where(Message.account_id == account_id, Message.thread_id == thread_id)
    return list(session.scalars(query.order_by(Message.received_at, Message.id)))


def find_messages(
    session: Session, account_id: UUID, message_ids: Collection[str]
) -> dict[str, Message]:
    """Return the cached messages among `message_ids`, by id."""
    # One array parameter, because `IN` takes one per id and PostgreSQL allows 65,535.
    id_array = literal(list(message_ids), ARRAY(Text))
    query = select(Message).where(Message.account_id == account_id, Message.id == any_(id_array))
    return {message.id: message for message in session.scalars(query)}

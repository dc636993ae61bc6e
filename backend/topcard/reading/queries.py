from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.messages.models import Message
from topcard.messages.queries import list_thread_messages
from topcard.reading.models import CachedSummary


def list_displayed_messages(session: Session, account_id: UUID, thread_id: str) -> list[Message]:
    """Return the messages outside Trash and Spam, or all when there are none; oldest first."""
    messages = list_thread_messages(session, account_id, thread_id)
    return [message for message in messages if not message.is_discarded] or messages


def find_current_summary(session: Session, messages: Sequence[Message]) -> str | None:
    summary = session.get(CachedSummary, (messages[0].account_id, messages[0].thread_id))
    is_current = summary is not None and summary.message_ids == [each.id for each in messages]
    return summary.text if summary and is_current else None

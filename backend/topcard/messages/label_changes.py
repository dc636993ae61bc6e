"""Applying label changes to cached mail. Callers hold the account lock."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.messages.models import Message
from topcard.messages.queries import find_messages
from topcard.messages.threads import refresh_threads


def set_cached_labels(
    session: Session, new_labels: Iterable[tuple[Message, Collection[str]]]
) -> bool:
    """Give each message its labels, refresh the threads, and return whether any changed."""
    changed_thread_ids = defaultdict[UUID, set[str]](set)
    for message, labels in new_labels:
        if set(labels) != set(message.labels):
            message.labels = sorted(labels)
            changed_thread_ids[message.account_id].add(message.thread_id)
    for account_id, thread_ids in changed_thread_ids.items():
        refresh_threads(session, account_id, thread_ids)
    return bool(changed_thread_ids)


def modify_cached_labels(
    session: Session,
    account_id: UUID,
    message_ids: Collection[str],
    *,
    add: Collection[str] = (),
    remove: Collection[str] = (),
) -> None:
    """Mirror a successful `GmailClient.modify_labels` call without waiting for history."""
    messages = find_messages(session, account_id, message_ids).values()
    set_cached_labels(
        session, [(message, {*message.labels, *add} - {*remove}) for message in messages]
    )


def delete_cached_messages(
    session: Session, account_id: UUID, message_ids: Collection[str]
) -> bool:
    """Return whether any of the messages was cached."""
    messages = find_messages(session, account_id, message_ids).values()
    for message in messages:
        session.delete(message)
    if messages:
        refresh_threads(session, account_id, {message.thread_id for message in messages})
    return bool(messages)

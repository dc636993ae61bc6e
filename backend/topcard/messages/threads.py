"""Keeps a thread's row in step with its messages. Callers hold the account lock."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from topcard.messages.labels import STARRED, UNREAD
from topcard.messages.models import Message, Thread, ThreadState
from topcard.messages.queries import list_messages_by_thread
from topcard.todos.service import complete_todo, find_threads_with_todos


def set_thread_state(
    thread: Thread, state: ThreadState, snoozed_until: datetime | None = None
) -> None:
    thread.state = state
    thread.snoozed_until = snoozed_until
    thread.is_reminder_pending = snoozed_until is not None


def touch_threads(session: Session, account_id: UUID, thread_ids: Collection[str]) -> None:
    """Make the app refetch these cards, after a change outside the thread's own row."""
    session.execute(
        update(Thread)
        .where(Thread.account_id == account_id, Thread.id.in_(thread_ids))
        .values(revision=Thread.revision + 1)
    )


def refresh_thread(session: Session, account_id: UUID, thread_id: str) -> Thread | None:
    """Create, update or delete the thread's row after its messages or their labels changed."""
    return refresh_threads(session, account_id, [thread_id]).get(thread_id)


def refresh_threads(
    session: Session, account_id: UUID, thread_ids: Collection[str]
) -> dict[str, Thread]:
    """`refresh_thread` in a fixed number of queries. Return the remaining threads by id."""
    messages_by_thread = list_messages_by_thread(session, account_id, thread_ids)
    threads = {}
    for thread, todo in find_threads_with_todos(session, account_id, thread_ids).values():
        if thread.id not in messages_by_thread:
            session.delete(thread)
            continue
        projection = _project_messages(messages_by_thread[thread.id])
        _follow_mailbox_change(session, thread, projection, has_todo=todo is not None)
        _copy_projection(projection, thread)
        thread.has_skipped_inbox = thread.has_skipped_inbox and not thread.is_in_inbox
        thread.revision += 1
        threads[thread.id] = thread
    for thread_id in messages_by_thread.keys() - threads.keys():
        threads[thread_id] = _create_thread(session, messages_by_thread[thread_id])
    return threads


def _create_thread(session: Session, messages: list[Message]) -> Thread:
    first_message = messages[0]
    thread = _project_messages(messages)
    thread.account_id, thread.id = first_message.account_id, first_message.thread_id
    # Gmail gives a thread the id of its first message, and history reports every later one.
    thread.is_complete = first_message.id == thread.id and first_message.is_arrival
    thread.has_skipped_inbox = not thread.is_in_inbox
    session.add(thread)
    session.flush()
    return thread


_PROJECTED_COLUMN_NAMES = (
    "message_id",
    "sender_address",
    "received_at",
    "model_score",
    "message_count",
    "is_in_inbox",
    "is_unread",
    "is_starred",
    "is_answered",
    "is_discarded",
)


def _copy_projection(projection: Thread, thread: Thread) -> None:
    for name in _PROJECTED_COLUMN_NAMES:
        setattr(thread, name, getattr(projection, name))


def _project_messages(all_messages: list[Message]) -> Thread:
    """Return an unsaved row with the columns that derive from `all_messages`."""
    messages = [message for message in all_messages if not message.is_discarded] or all_messages
    inbox_messages = [message for message in messages if message.is_in_inbox]
    received_messages = [message for message in messages if not message.is_outgoing]
    card_message = (inbox_messages or received_messages or messages)[-1]
    return Thread(
        message_id=card_message.id,
        sender_address=card_message.sender_address,
        received_at=card_message.received_at,
        model_score=card_message.model_score,
        message_count=len(messages),
        is_in_inbox=bool(inbox_messages),
        is_unread=any(UNREAD in message.labels for message in inbox_messages or messages),
        is_starred=any(STARRED in message.labels for message in messages),
        is_answered=_is_answered(all_messages, all_messages.index(card_message)),
        is_discarded=card_message.is_discarded,
    )


def _is_answered(messages: list[Message], index: int) -> bool:
    """A later reply to a message before `index` was written without seeing the one at `index`."""
    earlier_ids = {message.rfc_message_id for message in messages[:index]}
    earlier_ids.discard(messages[index].rfc_message_id)
    return any(
        message.is_outgoing
        and not message.is_discarded
        and earlier_ids.isdisjoint(message.references[-1:])
        for message in messages[index + 1 :]
    )


def _follow_mailbox_change(
    session: Session, thread: Thread, current: Thread, *, has_todo: bool
) -> None:
    """Apply what the step from `thread` to `current` means for the triage state."""
    has_newer_message = current.is_in_inbox and (
        (current.received_at, current.message_id) > (thread.received_at, thread.message_id)
    )
    has_returned = current.is_in_inbox and (
        not thread.is_in_inbox or (current.is_unread and not thread.is_unread)
    )
    was_handled = (thread.is_in_inbox and not current.is_in_inbox) or (
        current.is_answered and not thread.is_answered
    )

    if current.is_discarded:
        if has_todo:
            complete_todo(session, thread)
        set_thread_state(thread, ThreadState.DONE)
    elif has_newer_message:
        thread.opened_at = None
        set_thread_state(thread, ThreadState.NEW)
    elif has_returned and thread.state == ThreadState.DONE:
        set_thread_state(thread, ThreadState.NEW)
    elif was_handled:
        # A Todo is the user's own commitment, so archiving or answering does not end it.
        if has_todo:
            set_thread_state(thread, ThreadState.TODO)
        elif thread.state == ThreadState.LATER:
            set_thread_state(thread, ThreadState.NEW)

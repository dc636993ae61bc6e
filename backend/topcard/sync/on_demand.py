"""Loading mail that a request needs now. The caller has authorised `account_id`."""

from collections.abc import Sequence
from uuid import UUID

from topcard.accounts.access import open_gmail
from topcard.accounts.queries import lock_account
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.errors import NotFoundError as GoogleNotFoundError
from topcard.google.errors import ResponseTooLargeError, TransientError
from topcard.google.interfaces import MessageFormat
from topcard.messages.models import Thread
from topcard.messages.queries import find_messages
from topcard.sync.fetched import FetchedMessage, parse_fetched_message
from topcard.sync.ingest import ingest_messages


def fetch_message(context: AppContext, account_id: UUID, message_id: str) -> FetchedMessage:
    """Read the whole message from Gmail, with its attachments, without caching it."""
    with open_gmail(context, account_id) as gmail:
        batch = gmail.get_messages([message_id], MessageFormat.RAW)
    if batch.failed_ids:
        raise TransientError(f"Gmail did not return message {message_id}.")
    if not batch.messages:
        raise NotFoundError(f"Message {message_id} does not exist.")
    return parse_fetched_message(batch.messages[0])


def cache_messages(
    context: AppContext, account_id: UUID, message_ids: Sequence[str], message_format: MessageFormat
) -> None:
    """Fetch those of `message_ids` that are not cached in `message_format` yet.

    An id that Gmail no longer has is skipped. When some fetches fail, the others are
    stored before `TransientError` is raised.
    """
    with context.begin_transaction() as session:
        cached = find_messages(session, account_id, message_ids)
    needs_body = message_format == MessageFormat.RAW
    uncached_ids = [
        message_id
        for message_id in message_ids
        if message_id not in cached or (needs_body and not cached[message_id].has_body)
    ]
    if not uncached_ids:
        return
    with open_gmail(context, account_id) as gmail:
        try:
            batch = gmail.get_messages(uncached_ids, message_format)
        except ResponseTooLargeError:
            for message_id in uncached_ids:
                cache_messages(context, account_id, [message_id], message_format)
            return
        messages = [parse_fetched_message(source) for source in batch.messages]
        ingest_messages(context, account_id, gmail, messages)
    if batch.failed_ids:
        raise TransientError(f"Gmail did not return {len(batch.failed_ids)} messages.")


def cache_thread_headers(context: AppContext, account_id: UUID, thread_id: str) -> None:
    """Cache every message of the thread at least as headers, unless it is complete already."""
    with context.begin_transaction() as session:
        thread = session.get(Thread, (account_id, thread_id))
    if thread is not None and thread.is_complete:
        return
    with open_gmail(context, account_id) as gmail:
        try:
            sources = gmail.get_thread(thread_id)
        except GoogleNotFoundError:
            return  # The next poll removes the deleted thread.
        messages = [parse_fetched_message(source) for source in sources]
        ingest_messages(context, account_id, gmail, messages)
    with context.begin_transaction() as session:
        lock_account(session, account_id)
        thread = session.get(Thread, (account_id, thread_id))
        if thread is not None:
            thread.is_complete = True

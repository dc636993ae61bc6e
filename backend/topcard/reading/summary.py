"""The summary of a long thread, cached until the thread's messages change."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from topcard.accounts.queries import lock_account
from topcard.analysis.language_model import ThreadMessage
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.interfaces import MessageFormat
from topcard.messages.labels import SENT
from topcard.messages.models import Message, MessageBody, Thread
from topcard.messages.queries import get_user_thread
from topcard.mime.text import clean_text
from topcard.mime.types import Address
from topcard.reading.models import CachedSummary
from topcard.reading.queries import find_current_summary, list_displayed_messages
from topcard.reading.quota import BODY_QUOTA_UNITS, require_spare_quota
from topcard.sync.on_demand import cache_messages

MIN_SUMMARIZED_MESSAGE_COUNT = 4
RECENT_BODY_COUNT = 9
"""The first message and this many of the last are read in full; the others by their snippets."""


def load_summary(
    context: AppContext, user_id: UUID, account_id: UUID, thread_id: str, *, is_prefetch: bool
) -> str:
    with context.begin_transaction() as session:
        get_user_thread(session, user_id, account_id, thread_id)
        messages = list_displayed_messages(session, account_id, thread_id)
        if len(messages) < MIN_SUMMARIZED_MESSAGE_COUNT:
            raise NotFoundError(f"Thread {thread_id} has too few messages for a summary.")
        cached_text = find_current_summary(session, messages)
    if cached_text is not None:
        return cached_text

    full_messages = [messages[0], *messages[1:][-RECENT_BODY_COUNT:]]
    if is_prefetch:
        missing_count = sum(not message.has_body for message in full_messages)
        require_spare_quota(context, account_id, missing_count * BODY_QUOTA_UNITS)
    full_ids = [message.id for message in full_messages]
    cache_messages(context, account_id, full_ids, MessageFormat.RAW)
    return _summarize_messages(context, account_id, thread_id, full_ids)


def _summarize_messages(
    context: AppContext, account_id: UUID, thread_id: str, full_ids: Sequence[str]
) -> str:
    with context.begin_transaction() as session:
        messages = list_displayed_messages(session, account_id, thread_id)
        rows = session.execute(
            select(MessageBody.message_id, MessageBody.new_text).where(
                MessageBody.account_id == account_id, MessageBody.message_id.in_(full_ids)
            )
        )
        texts = {row.message_id: row.new_text for row in rows}
    if not messages:
        raise NotFoundError(f"Thread {thread_id} does not exist.")
    # Leaving a login code's message out keeps the code from the model and from the cache.
    inputs = [
        _build_input(message, texts.get(message.id, message.snippet))
        for message in messages
        if message.login_code is None
    ]
    subject = next((each.subject for each in messages if each.login_code is None), "")
    model = context.services.language_model
    text = clean_text(model.summarize_thread(subject, inputs)) if inputs else ""
    message_ids = [message.id for message in messages]
    with context.begin_transaction() as session:
        lock_account(session, account_id)
        if session.get(Thread, (account_id, thread_id)) is not None:
            session.merge(
                CachedSummary(
                    account_id=account_id, thread_id=thread_id, message_ids=message_ids, text=text
                )
            )
    return text


def _build_input(message: Message, text: str) -> ThreadMessage:
    sender = Address(message.sender_address, message.sender_name)
    return ThreadMessage(sender, text, is_from_user=SENT in message.labels)

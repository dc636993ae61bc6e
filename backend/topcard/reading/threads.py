"""Loads a thread for the Email detail screen. Reading it changes nothing in Gmail."""

from urllib.parse import quote
from uuid import UUID

from topcard.accounts.models import Account
from topcard.accounts.queries import get_user_account
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.errors import ReauthRequiredError, TransientError
from topcard.google.interfaces import THREAD_QUOTA_UNITS, MessageFormat
from topcard.messages import models
from topcard.messages.labels import SENT, SPAM, TRASH
from topcard.messages.models import Message
from topcard.messages.queries import get_user_thread
from topcard.mime.types import Attachment
from topcard.reading.attachments import fetch_attachments
from topcard.reading.bodies import build_body, has_inline_parts
from topcard.reading.queries import find_current_summary, list_displayed_messages
from topcard.reading.quota import BODY_QUOTA_UNITS, require_spare_quota
from topcard.reading.schemas import MessageBody, Thread, ThreadMessage
from topcard.reading.summary import MIN_SUMMARIZED_MESSAGE_COUNT
from topcard.sync.on_demand import cache_messages, cache_thread_headers
from topcard.triage.cards import load_cards
from topcard.triage.schemas import Contact


def load_thread(
    context: AppContext, user_id: UUID, account_id: UUID, thread_id: str, *, is_prefetch: bool
) -> Thread:
    """Return the thread. While Gmail is unavailable, return what is cached if that has a body."""
    with context.begin_transaction() as session:
        account = get_user_account(session, user_id, account_id)
        cached_thread = session.get(models.Thread, (account_id, thread_id))
    is_complete = True
    try:
        if is_prefetch and not (cached_thread and cached_thread.is_complete):
            require_spare_quota(context, account_id, THREAD_QUOTA_UNITS)
        cache_thread_headers(context, account_id, thread_id)
    except (TransientError, ReauthRequiredError):
        if cached_thread is None:
            raise
        is_complete = False
    expanded_ids = _cache_expanded_messages(context, account, thread_id, is_prefetch=is_prefetch)

    with context.begin_transaction() as session:
        cards = load_cards(session, user_id, [(account_id, thread_id)], context.get_now())
        messages = list_displayed_messages(session, account_id, thread_id)
        if not cards or not messages:
            raise NotFoundError(f"Thread {thread_id} does not exist.")
        summary = find_current_summary(session, messages)
        stored_bodies = [
            (message, stored_body)
            for message in messages
            if message.id in expanded_ids
            and (stored_body := session.get(models.MessageBody, (account_id, message.id)))
        ]
    if not stored_bodies:
        raise NotFoundError(f"Gmail no longer has the messages of thread {thread_id}.")

    bodies = {}
    for message, stored_body in stored_bodies:
        parts = _fetch_inline_parts(context, stored_body, is_prefetch=is_prefetch)
        is_complete = is_complete and parts is not None
        bodies[message.id] = build_body(account, message, stored_body, parts or ())
    return Thread(
        card=cards[0],
        messages=[_build_message(message, bodies.get(message.id)) for message in messages],
        has_summary=len(messages) >= MIN_SUMMARIZED_MESSAGE_COUNT,
        summary=summary,
        gmail_url=_build_gmail_url(account, messages[-1]),
        has_login_code=any(message.login_code for message in messages),
        is_complete=is_complete,
    )


def _cache_expanded_messages(
    context: AppContext, account: Account, thread_id: str, *, is_prefetch: bool
) -> set[str]:
    """Cache the bodies of the card's message and the last message, and return their ids."""
    with context.begin_transaction() as session:
        thread = get_user_thread(session, account.user_id, account.id, thread_id)
        messages = list_displayed_messages(session, account.id, thread_id)
    expanded = [each for each in messages if each.id == thread.message_id or each is messages[-1]]
    missing_ids = [message.id for message in expanded if not message.has_body]
    try:
        if is_prefetch:
            require_spare_quota(context, account.id, len(missing_ids) * BODY_QUOTA_UNITS)
        cache_messages(context, account.id, missing_ids, MessageFormat.RAW)
    except (TransientError, ReauthRequiredError):
        if len(missing_ids) == len(expanded):
            raise
    return {message.id for message in expanded}


def _fetch_inline_parts(
    context: AppContext, stored_body: models.MessageBody, *, is_prefetch: bool
) -> tuple[Attachment, ...] | None:
    """Return None when the body refers to parts that Gmail cannot supply now."""
    if not has_inline_parts(stored_body):
        return ()
    try:
        if is_prefetch:
            require_spare_quota(context, stored_body.account_id, BODY_QUOTA_UNITS)
        return fetch_attachments(context, stored_body.account_id, stored_body.message_id)
    except (TransientError, ReauthRequiredError):
        return None


def _build_message(message: Message, body: MessageBody | None) -> ThreadMessage:
    return ThreadMessage(
        id=message.id,
        sender=Contact(address=message.sender_address, name=message.sender_name),
        received_at=message.received_at,
        snippet=message.snippet,
        is_from_user=SENT in message.labels,
        body=body,
    )


def _build_gmail_url(account: Account, message: Message) -> str:
    view = next((label.lower() for label in (TRASH, SPAM) if label in message.labels), "all")
    return (
        f"https://mail.google.com/mail/?authuser={quote(account.email)}#{view}/{message.thread_id}"
    )

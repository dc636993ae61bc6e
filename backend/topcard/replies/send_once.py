"""At-most-once sending. Gmail has no idempotency key, so an attempt is recorded before the call."""

from collections.abc import Callable
from datetime import datetime, timedelta
from email.parser import BytesHeaderParser
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert

from topcard.accounts.access import open_gmail
from topcard.context import AppContext
from topcard.errors import AppError, InvalidInputError
from topcard.google.errors import (
    GoogleError,
    InvalidRequestError,
    NotFoundError,
    PermissionDeniedError,
    SendOutcomeUnknownError,
)
from topcard.google.interfaces import GmailClient, MessageBatch, MessageFormat
from topcard.mime.builder import SEND_ID_HEADER, InvalidAddressError, OutgoingMessage, build_message
from topcard.replies.models import SendAttempt, SendStatus

# How long after its start an attempt may still appear in Sent. The first fits within the app's
# first retry delay; the second allows for a slow upload in another process.
CONFIRMATION_TIMEOUTS = {
    SendStatus.UNKNOWN: timedelta(seconds=45),
    SendStatus.SENDING: timedelta(minutes=5),
}
CLOCK_SKEW = timedelta(minutes=1)
SEARCH_WINDOW = timedelta(minutes=10)
MAX_INSPECTED_MESSAGE_COUNT = 25


class SendPendingError(AppError):
    """Repeating the request with the same id checks Sent again, and never sends."""

    status_code = 503
    code = "send_pending"


class SendUnconfirmedError(AppError):
    """The message may or may not have been sent. Only the user may send it again, with a new id."""

    status_code = 409
    code = "send_unconfirmed"


def send_message_once(
    context: AppContext,
    account_id: UUID,
    send_id: UUID,
    prepare_message: Callable[[GmailClient], OutgoingMessage],
    *,
    thread_id: str | None = None,
) -> str:
    """Send the message unless `send_id` was attempted before, and return its Gmail id.

    The caller has authorised `account_id`. `prepare_message` runs only for a new attempt. Raise
    `SendPendingError` or `SendUnconfirmedError` while the outcome is unknown.
    """
    attempt = _find_attempt(context, account_id, send_id)
    if attempt is not None and attempt.message_id is not None:
        return attempt.message_id
    with open_gmail(context, account_id) as gmail:
        message_id = None
        if attempt is None:
            try:
                content = build_message(prepare_message(gmail), context.get_now(), send_id.hex)
            except InvalidAddressError as error:
                raise InvalidInputError(str(error)) from None
            message_id = _attempt_send(context, gmail, account_id, send_id, content, thread_id)
        message_id = message_id or _confirm_send(context, gmail, account_id, send_id)
    _update_attempt(context, account_id, send_id, SendStatus.SENT, message_id)
    return message_id


def _attempt_send(
    context: AppContext,
    gmail: GmailClient,
    account_id: UUID,
    send_id: UUID,
    content: bytes,
    thread_id: str | None,
) -> str | None:
    """Return the Gmail id; None when the outcome is unknown or another request owns the attempt."""
    with context.begin_transaction() as session:
        inserted_id = session.scalar(
            insert(SendAttempt)
            .values(
                account_id=account_id,
                id=send_id,
                status=SendStatus.SENDING,
                started_at=context.get_now(),
            )
            .on_conflict_do_nothing()
            .returning(SendAttempt.id)
        )
    if inserted_id is None:
        return None
    try:
        return gmail.send_message(content, thread_id).id
    except SendOutcomeUnknownError:
        _update_attempt(context, account_id, send_id, SendStatus.UNKNOWN, None)
        return None
    except GoogleError:
        # Gmail refused the message, so a later try may send it.
        with context.begin_transaction() as session:
            session.execute(delete(SendAttempt).where(_match_attempt(account_id, send_id)))
        raise


def _confirm_send(context: AppContext, gmail: GmailClient, account_id: UUID, send_id: UUID) -> str:
    """Find the attempt's message in Sent by its header, since Gmail replaces `Message-ID`."""
    attempt = _find_attempt(context, account_id, send_id)
    if attempt is None:
        raise SendPendingError(f"A concurrent attempt of send {send_id} was refused.")
    if attempt.message_id is not None:
        return attempt.message_id
    try:
        batch = _fetch_sent_headers(gmail, attempt.started_at)
    except (InvalidRequestError, NotFoundError, PermissionDeniedError):
        # The app would read these as a refused send, and offer to send again without a warning.
        batch = MessageBatch(messages=[], missing_ids=[], failed_ids=[])
    for message in batch.messages:
        if BytesHeaderParser().parsebytes(message.content).get(SEND_ID_HEADER) == send_id.hex:
            return message.id
    deadline = attempt.started_at + CONFIRMATION_TIMEOUTS[attempt.status]
    if batch.failed_ids or context.get_now() < deadline:
        raise SendPendingError(f"Send {send_id} is not in Sent yet.")
    raise SendUnconfirmedError(f"Send {send_id} may or may not have been accepted by Gmail.")


def _fetch_sent_headers(gmail: GmailClient, started_at: datetime) -> MessageBatch:
    after = int((started_at - CLOCK_SKEW).timestamp())
    before = int((started_at + SEARCH_WINDOW).timestamp())
    page = gmail.list_messages(
        f"in:sent after:{after} before:{before}", page_size=MAX_INSPECTED_MESSAGE_COUNT
    )
    return gmail.get_messages([item.id for item in page.references], MessageFormat.METADATA)


def _find_attempt(context: AppContext, account_id: UUID, send_id: UUID) -> SendAttempt | None:
    with context.begin_transaction() as session:
        return session.get(SendAttempt, (account_id, send_id))


def _update_attempt(
    context: AppContext, account_id: UUID, send_id: UUID, status: SendStatus, message_id: str | None
) -> None:
    with context.begin_transaction() as session:
        session.execute(
            update(SendAttempt)
            .where(_match_attempt(account_id, send_id), SendAttempt.status != SendStatus.SENT)
            .values(status=status, message_id=message_id)
        )


def _match_attempt(account_id: UUID, send_id: UUID) -> ColumnElement[bool]:
    return (SendAttempt.account_id == account_id) & (SendAttempt.id == send_id)

"""Writing one analysed message to the cache. The caller holds the account lock."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.analysis.language_model import Analysis
from topcard.context import AppContext
from topcard.messages.models import Message, MessageBody, StoredAddress, StoredAttachment
from topcard.messages.threads import refresh_thread
from topcard.mime.text import clean_text
from topcard.mime.types import Address, ParsedMessage
from topcard.senders.history import ensure_sender, record_message, set_has_written_to
from topcard.sync.analysis import AnalyzedMessage
from topcard.sync.fetched import FetchedMessage
from topcard.sync.hooks import StoredMessage, run_ingest_hooks


def adds_information(fetched: FetchedMessage, cached: Message | None) -> bool:
    return (
        cached is None
        or (fetched.has_body and not cached.has_body)
        or (fetched.is_arrival and not cached.is_arrival)
    )


def store_message(
    context: AppContext, session: Session, account: Account, analyzed: AnalyzedMessage
) -> None:
    """A cached message keeps its labels, which history keeps more current than a fetch."""
    fetched = analyzed.fetched
    cached = session.get(Message, (account.id, fetched.source.id))
    if not adds_information(fetched, cached):
        return

    message = cached or _build_message(account, fetched)
    is_new_arrival = fetched.is_arrival and not message.is_arrival
    message.is_arrival = message.is_arrival or fetched.is_arrival
    if not message.has_body:
        _copy_content(fetched, analyzed.analysis, message)
        session.add(message)
        session.flush()
        if fetched.has_body:
            session.add(_build_body(message, fetched.parsed))

    sender = ensure_sender(session, account.id, message.sender_address)
    if analyzed.has_written_to_sender is not None:
        set_has_written_to(sender, analyzed.has_written_to_sender)
    if cached is None:
        record_message(session, message)

    thread = refresh_thread(session, account.id, message.thread_id)
    assert thread is not None, "The thread has at least this message."
    stored = StoredMessage(
        account, thread, message, fetched.parsed, analyzed.analysis, is_new_arrival
    )
    run_ingest_hooks(context, session, stored)


def _build_message(account: Account, fetched: FetchedMessage) -> Message:
    source, parsed = fetched.source, fetched.parsed
    recipient_addresses = {recipient.address for recipient in (*parsed.to, *parsed.cc)}
    return Message(
        account_id=account.id,
        id=source.id,
        thread_id=source.thread_id,
        labels=sorted(source.labels),
        received_at=source.received_at,
        has_body=False,
        is_arrival=False,
        sender_address=parsed.sender.address,
        sender_name=parsed.sender.name,
        to=_serialize_addresses(parsed.to),
        cc=_serialize_addresses(parsed.cc),
        reply_to=_serialize_addresses(parsed.reply_to),
        delivered_to=list(parsed.delivered_to),
        is_addressed_to_user=not account.own_addresses.isdisjoint(recipient_addresses),
        rfc_message_id=parsed.rfc_message_id,
        references=list(parsed.references),
    )


def _copy_content(fetched: FetchedMessage, analysis: Analysis, message: Message) -> None:
    parsed = fetched.parsed
    message.has_body = fetched.has_body
    message.subject = parsed.subject
    message.snippet = clean_text(fetched.source.snippet)
    message.attachments = [
        StoredAttachment(
            index=index,
            name=attachment.name,
            content_type=attachment.content_type,
            size_bytes=len(attachment.content),
        )
        for index, attachment in enumerate(parsed.attachments)
        if not attachment.is_inline
    ]
    unsubscribe = parsed.list_unsubscribe
    message.unsubscribe_url = unsubscribe.url if unsubscribe else None
    message.unsubscribe_mailto = unsubscribe.mailto if unsubscribe else None
    message.is_one_click_unsubscribe = unsubscribe is not None and unsubscribe.is_one_click
    message.is_authenticated = parsed.is_authenticated

    message.model_score = analysis.model_score
    message.reason = analysis.reason
    message.summary = analysis.summary
    message.preview = analysis.preview
    message.login_code = analysis.login_code
    message.proposed_due_at = analysis.due_date.due_at if analysis.due_date else None
    message.proposed_due_phrase = analysis.due_date.phrase if analysis.due_date else None


def _build_body(message: Message, parsed: ParsedMessage) -> MessageBody:
    return MessageBody(
        account_id=message.account_id,
        message_id=message.id,
        text=parsed.text,
        new_text=parsed.new_text,
        html=parsed.html,
    )


def _serialize_addresses(addresses: Iterable[Address]) -> list[StoredAddress]:
    return [StoredAddress(address=entry.address, name=entry.name) for entry in addresses]

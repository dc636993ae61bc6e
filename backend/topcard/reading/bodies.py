"""Builds a message's body for the app from the cached text and HTML."""

from collections.abc import Sequence
from uuid import UUID

from topcard.accounts.models import Account
from topcard.accounts.queries import get_account
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.interfaces import MessageFormat
from topcard.messages import models
from topcard.messages.models import Message, StoredAddress, StoredAttachment
from topcard.messages.queries import get_user_message
from topcard.mime.display.rendering import render_body
from topcard.mime.types import Attachment
from topcard.reading.attachments import build_file_name, fetch_attachments, resolve_content_type
from topcard.reading.schemas import MessageAttachment, MessageBody, Recipient
from topcard.sync.on_demand import cache_messages


def load_message_body(
    context: AppContext,
    user_id: UUID,
    account_id: UUID,
    message_id: str,
    *,
    allows_remote_images: bool,
) -> MessageBody:
    with context.begin_transaction() as session:
        get_user_message(session, user_id, account_id, message_id)
    cache_messages(context, account_id, [message_id], MessageFormat.RAW)
    with context.begin_transaction() as session:
        account = get_account(session, account_id)
        message = get_user_message(session, user_id, account_id, message_id)
        stored_body = session.get(models.MessageBody, (account_id, message_id))
    if stored_body is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    parts = (
        fetch_attachments(context, account_id, message_id) if has_inline_parts(stored_body) else ()
    )
    return build_body(
        account, message, stored_body, parts, allows_remote_images=allows_remote_images
    )


def has_inline_parts(stored_body: models.MessageBody) -> bool:
    return "cid:" in (stored_body.html or "").lower()


def build_body(
    account: Account,
    message: Message,
    stored_body: models.MessageBody,
    parts: Sequence[Attachment],
    *,
    allows_remote_images: bool = False,
) -> MessageBody:
    """`parts` supplies the inline images. One that cannot be embedded is listed as a file."""
    rendered = render_body(
        subject=message.subject,
        text=stored_body.text,
        body_html=stored_body.html,
        attachments=parts,
        allows_remote_images=allows_remote_images,
    )
    unembedded_parts = [
        StoredAttachment(
            index=index,
            name=part.name,
            content_type=part.content_type,
            size_bytes=len(part.content),
        )
        for index, part in enumerate(parts)
        if part.is_inline and part.content_id not in rendered.embedded_content_ids
    ]
    return MessageBody(
        to=_build_recipients(account, message.to),
        cc=_build_recipients(account, message.cc),
        reply_to=_build_recipients(account, message.reply_to),
        content=rendered.content,
        quoted_content=rendered.quoted_content,
        has_remote_images=rendered.has_remote_images,
        attachments=[_build_attachment(each) for each in (*message.attachments, *unembedded_parts)],
    )


def _build_recipients(account: Account, addresses: list[StoredAddress]) -> list[Recipient]:
    own_addresses = account.own_addresses
    return [Recipient(**each, is_user=each["address"] in own_addresses) for each in addresses]


def _build_attachment(stored: StoredAttachment) -> MessageAttachment:
    return MessageAttachment(
        index=stored["index"],
        name=build_file_name(stored["name"], stored["content_type"]),
        content_type=resolve_content_type(stored["name"], stored["content_type"]),
        size_bytes=stored["size_bytes"],
    )

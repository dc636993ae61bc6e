"""Assembles the email that a send action describes."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from topcard.accounts.models import Account
from topcard.accounts.queries import get_user_account
from topcard.context import AppContext
from topcard.errors import AppError
from topcard.google.errors import ReauthRequiredError
from topcard.google.interfaces import GmailClient, MessageFormat
from topcard.messages.models import Message, MessageBody
from topcard.mime.builder import OutgoingMessage
from topcard.mime.types import Address, Attachment
from topcard.preferences.service import get_time_zone
from topcard.replies.bodies import Body, build_body, build_forward_quote, build_reply_quote
from topcard.replies.schemas import SendAction, SendSource, SourceRelation
from topcard.replies.uploads import check_attachment_size, read_uploads
from topcard.sync.on_demand import cache_messages, fetch_message


class UnknownSenderAddressError(AppError):
    status_code = 422
    code = "unknown_sender_address"


class UnreadableSourceError(AppError):
    status_code = 422
    code = "unreadable_source"


@dataclass(frozen=True, slots=True)
class SourceContent:
    quote: Body | None = None
    references: tuple[str, ...] = ()
    attachments: tuple[Attachment, ...] = ()


def assemble_message(
    context: AppContext, gmail: GmailClient, account: Account, action: SendAction
) -> OutgoingMessage:
    aliases = {alias.address.lower(): alias for alias in gmail.list_aliases()}
    alias = aliases.get(action.from_address.lower())
    if alias is None:
        raise UnknownSenderAddressError("from_address is not a send-as address of the account.")
    source = _load_source_content(context, account, action.source)
    uploads = read_uploads(context, account.user_id, action.upload_ids)
    attachments = (*source.attachments, *uploads)
    check_attachment_size(sum(len(attachment.content) for attachment in attachments))
    body = build_body(action.text, alias.signature_html, source.quote)
    return OutgoingMessage(
        sender=Address(alias.address, alias.name or account.name),
        to=tuple(Address(recipient.address, recipient.name) for recipient in action.to),
        cc=tuple(Address(recipient.address, recipient.name) for recipient in action.cc),
        subject=action.subject,
        text=body.text,
        html=body.html,
        references=source.references,
        attachments=attachments,
    )


def _load_source_content(
    context: AppContext, account: Account, source: SendSource | None
) -> SourceContent:
    if source is None:
        return SourceContent()
    with context.begin_transaction() as session:
        get_user_account(session, account.user_id, source.account_id)
        time_zone = get_time_zone(session, account.user_id)
    try:
        if source.relation is SourceRelation.FORWARD:
            return _load_forwarded_content(context, source, time_zone)
        return _load_answered_content(context, source, time_zone)
    except ReauthRequiredError:
        if source.account_id == account.id:
            raise
        # The enclosing `open_gmail` would mark the sending account as `reauth_needed`.
        raise UnreadableSourceError(f"Account {source.account_id} needs a new sign-in.") from None


def _load_answered_content(
    context: AppContext, source: SendSource, time_zone: ZoneInfo
) -> SourceContent:
    """A reply to a message that has been deleted meanwhile is sent without a quote."""
    cache_messages(context, source.account_id, [source.message_id], MessageFormat.RAW)
    with context.begin_transaction() as session:
        message = session.get(Message, (source.account_id, source.message_id))
        body = session.get(MessageBody, (source.account_id, source.message_id))
    if message is None or body is None:
        return SourceContent()
    sender = Address(message.sender_address, message.sender_name)
    return SourceContent(
        quote=build_reply_quote(sender, message.received_at.astimezone(time_zone), body.text),
        references=tuple(filter(None, [*message.references, message.rfc_message_id])),
    )


def _load_forwarded_content(
    context: AppContext, source: SendSource, time_zone: ZoneInfo
) -> SourceContent:
    """Read the message from Gmail, since the cache holds no attachment content."""
    fetched = fetch_message(context, source.account_id, source.message_id)
    if not fetched.is_readable:
        raise UnreadableSourceError(f"Message {source.message_id} cannot be parsed.")
    message = fetched.parsed
    images = [item for item in message.attachments if item.is_inline]
    files = [item for item in message.attachments if not item.is_inline]
    kept_files = [
        item for index, item in enumerate(files) if index not in source.omitted_attachment_indexes
    ]
    return SourceContent(
        quote=build_forward_quote(message, fetched.source.received_at.astimezone(time_zone)),
        attachments=(*images, *kept_files),
    )

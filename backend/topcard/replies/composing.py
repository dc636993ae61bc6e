"""What the Compose screen needs before Send: the source message, a draft and its revisions."""

from uuid import UUID

from topcard.accounts.queries import get_account, get_user_account
from topcard.analysis.drafting.types import DraftContext, Revision
from topcard.context import AppContext
from topcard.google.interfaces import MessageFormat
from topcard.messages.models import Message, MessageBody
from topcard.messages.queries import get_user_message
from topcard.mime.text import clean_text
from topcard.replies.recipients import Correspondent, compute_reply_defaults
from topcard.replies.schemas import (
    ComposeSource,
    DraftingRequest,
    DraftRequest,
    MessageKey,
    ReviseRequest,
    SourceAttachment,
)
from topcard.sync.on_demand import cache_messages


def load_compose_source(context: AppContext, user_id: UUID, key: MessageKey) -> ComposeSource:
    with context.begin_transaction() as session:
        get_user_account(session, user_id, key.account_id)
    # A message that is cached as headers has no attachment list yet.
    cache_messages(context, key.account_id, [key.message_id], MessageFormat.RAW)
    with context.begin_transaction() as session:
        message = get_user_message(session, user_id, key.account_id, key.message_id)
        return ComposeSource(
            sender=Correspondent(address=message.sender_address, name=message.sender_name),
            subject=message.subject,
            summary=message.summary,
            attachments=[SourceAttachment.model_validate(item) for item in message.attachments],
            reply=compute_reply_defaults(message, get_account(session, key.account_id)),
        )


def draft_email(context: AppContext, user_id: UUID, request: DraftRequest) -> str:
    draft_context = _load_draft_context(context, user_id, request)
    transcript = clean_text(request.transcript)
    return context.services.language_model.draft_email(transcript, draft_context)


def revise_draft(context: AppContext, user_id: UUID, request: ReviseRequest) -> Revision:
    draft_context = _load_draft_context(context, user_id, request)
    text, instruction = clean_text(request.text), clean_text(request.instruction)
    return context.services.language_model.revise_draft(text, instruction, draft_context)


def _load_draft_context(
    context: AppContext, user_id: UUID, request: DraftingRequest
) -> DraftContext:
    source_text = ""
    with context.begin_transaction() as session:
        account = get_user_account(session, user_id, request.account_id)
        if request.source is not None:
            get_user_account(session, user_id, request.source.account_id)
            key = (request.source.account_id, request.source.message_id)
            message, body = session.get(Message, key), session.get(MessageBody, key)
            if message is not None:
                source_text = f"{message.subject}\n\n{body.new_text if body else message.snippet}"
    return DraftContext(account.name, tuple(request.recipient_names), source_text, request.language)

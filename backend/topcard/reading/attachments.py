"""Attachments are never stored: each use reads the message from Gmail."""

import mimetypes
import re
import unicodedata
from pathlib import PurePosixPath
from uuid import UUID

from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.messages.queries import get_user_message
from topcard.mime.types import Attachment
from topcard.sync.on_demand import fetch_message

GENERIC_CONTENT_TYPE = "application/octet-stream"
MAX_FILE_STEM_BYTES = 150
_EXTENSION = re.compile(r"\.[A-Za-z0-9]{1,10}")
_RESERVED_CHARACTERS = re.compile(r'[/\\:*?"<>|%#]')


def fetch_attachments(
    context: AppContext, account_id: UUID, message_id: str
) -> tuple[Attachment, ...]:
    """Return every attached part, inline images included. The caller has authorised the account."""
    return fetch_message(context, account_id, message_id).parsed.attachments


def load_attachment(
    context: AppContext, user_id: UUID, account_id: UUID, message_id: str, index: int
) -> Attachment:
    with context.begin_transaction() as session:
        get_user_message(session, user_id, account_id, message_id)
    attachments = fetch_attachments(context, account_id, message_id)
    if index >= len(attachments):
        raise NotFoundError(f"Message {message_id} has no attachment {index}.")
    return attachments[index]


def build_file_name(name: str, content_type: str) -> str:
    """Return `name` as one path segment, with an extension that tells the phone how to open it."""
    # Format characters include the bidirectional overrides that disguise an extension.
    name = "".join(each for each in name if not unicodedata.category(each).startswith("C"))
    path = PurePosixPath(_RESERVED_CHARACTERS.sub("_", name).strip(". "))
    if _EXTENSION.fullmatch(path.suffix):
        stem, extension = path.stem, path.suffix
    else:
        stem, extension = path.name, _guess_extension(content_type)
    stem = stem.encode()[:MAX_FILE_STEM_BYTES].decode(errors="ignore")
    return f"{stem or 'attachment'}{extension}"


def resolve_content_type(name: str, content_type: str) -> str:
    """Replace the generic type that many clients send with the one of the name's extension."""
    if content_type != GENERIC_CONTENT_TYPE:
        return content_type
    return mimetypes.guess_type(build_file_name(name, content_type))[0] or content_type


def _guess_extension(content_type: str) -> str:
    if content_type == GENERIC_CONTENT_TYPE:
        return ""
    return mimetypes.guess_extension(content_type) or ""

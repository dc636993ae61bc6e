"""Files on their way into an email. The app uploads them again for each try of a send."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from anyio import from_thread
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ColumnElement, delete, func, or_, select

from topcard.context import AppContext
from topcard.errors import AppError, NotFoundError, RateLimitError
from topcard.mime.builder import DEFAULT_CONTENT_TYPE
from topcard.mime.text import clean_text
from topcard.mime.types import Attachment
from topcard.replies.models import Upload

MAX_ATTACHMENT_BYTES = 25_000_000
"""Gmail's limit for all the files of one message."""
MAX_STORED_BYTES_PER_USER = 4 * MAX_ATTACHMENT_BYTES
UPLOAD_LIFETIME = timedelta(hours=1)
CHUNK_BYTES = 1024 * 1024
MAX_CONTENT_TYPE_LENGTH = 200


class AttachmentsTooLargeError(AppError):
    status_code = 413
    code = "attachments_too_large"


def check_attachment_size(size_bytes: int) -> None:
    if size_bytes > MAX_ATTACHMENT_BYTES:
        raise AttachmentsTooLargeError(f"Attachments exceed {MAX_ATTACHMENT_BYTES} bytes.")


async def store_upload(context: AppContext, user_id: UUID, file: UploadFile, name: str) -> UUID:
    size_bytes = file.size or 0
    check_attachment_size(size_bytes)
    upload = Upload(
        user_id=user_id,
        name=name,
        content_type=clean_text(file.content_type or DEFAULT_CONTENT_TYPE)[
            :MAX_CONTENT_TYPE_LENGTH
        ],
        size_bytes=size_bytes,
        expires_at=context.get_now() + UPLOAD_LIFETIME,
    )
    # The row comes first, so that the clean-up job also finds a partly written file.
    await run_in_threadpool(_insert_upload, context, upload)
    await aiofiles.os.makedirs(context.config.upload_directory, mode=0o700, exist_ok=True)
    async with aiofiles.open(_get_upload_path(context, upload.id), "wb") as output:
        while chunk := await file.read(CHUNK_BYTES):
            await output.write(chunk)
    return upload.id


def read_uploads(
    context: AppContext, user_id: UUID, upload_ids: Sequence[UUID]
) -> list[Attachment]:
    """Call this from a request's worker thread; the files are read on its event loop."""
    uploads = _load_uploads(context, user_id, upload_ids)
    check_attachment_size(sum(upload.size_bytes for upload in uploads))
    return [from_thread.run(_read_upload, context, upload) for upload in uploads]


def delete_uploads(context: AppContext, user_id: UUID, upload_ids: Collection[UUID]) -> None:
    _delete_matching_uploads(context, (Upload.user_id == user_id) & Upload.id.in_(upload_ids))


def delete_abandoned_uploads(context: AppContext) -> bool:
    is_abandoned = or_(Upload.expires_at <= context.get_now(), Upload.user_id.is_(None))
    _delete_matching_uploads(context, is_abandoned)
    return False


async def _read_upload(context: AppContext, upload: Upload) -> Attachment:
    async with aiofiles.open(_get_upload_path(context, upload.id), "rb") as file:
        return Attachment(upload.name, upload.content_type, await file.read())


def _insert_upload(context: AppContext, upload: Upload) -> None:
    with context.begin_transaction() as session:
        stored_bytes = session.scalar(
            select(func.sum(Upload.size_bytes)).where(Upload.user_id == upload.user_id)
        )
        if (stored_bytes or 0) + upload.size_bytes > MAX_STORED_BYTES_PER_USER:
            raise RateLimitError(f"Unsent uploads exceed {MAX_STORED_BYTES_PER_USER} bytes.")
        session.add(upload)


def _load_uploads(context: AppContext, user_id: UUID, upload_ids: Sequence[UUID]) -> list[Upload]:
    with context.begin_transaction() as session:
        query = select(Upload).where(Upload.user_id == user_id, Upload.id.in_(upload_ids))
        uploads = {upload.id: upload for upload in session.scalars(query)}
    if missing_ids := set(upload_ids) - uploads.keys():
        raise NotFoundError(f"Upload {missing_ids.pop()} does not exist.")
    return [uploads[upload_id] for upload_id in upload_ids]


def _delete_matching_uploads(context: AppContext, condition: ColumnElement[bool]) -> None:
    with context.begin_transaction() as session:
        for upload_id in session.scalars(delete(Upload).where(condition).returning(Upload.id)):
            _get_upload_path(context, upload_id).unlink(missing_ok=True)


def _get_upload_path(context: AppContext, upload_id: UUID) -> Path:
    return context.config.upload_directory / upload_id.hex

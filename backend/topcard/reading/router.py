from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.mime.limits import MAX_PART_COUNT
from topcard.reading.attachments import GENERIC_CONTENT_TYPE, build_file_name, load_attachment
from topcard.reading.bodies import load_message_body
from topcard.reading.schemas import MessageBody, Thread, ThreadSummary
from topcard.reading.summary import load_summary
from topcard.reading.threads import load_thread
from topcard.schemas import GmailId


def forbid_http_caching(response: Response) -> None:
    """The phone's HTTP cache would keep a body, and its login code, on disk."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(
    prefix="/accounts/{account_id}", tags=["reading"], dependencies=[Depends(forbid_http_caching)]
)


@router.get("/threads/{thread_id}")
def get_thread(
    context: Context,
    user_id: UserId,
    account_id: UUID,
    thread_id: GmailId,
    is_prefetch: bool = False,
) -> Thread:
    """With `is_prefetch`, spend only spare Gmail quota, and answer 503 when that is not enough."""
    return load_thread(context, user_id, account_id, thread_id, is_prefetch=is_prefetch)


@router.get("/threads/{thread_id}/summary")
def get_thread_summary(
    context: Context,
    user_id: UserId,
    account_id: UUID,
    thread_id: GmailId,
    is_prefetch: bool = False,
) -> ThreadSummary:
    text = load_summary(context, user_id, account_id, thread_id, is_prefetch=is_prefetch)
    return ThreadSummary(text=text)


@router.get("/messages/{message_id}/body")
def get_message_body(
    context: Context,
    user_id: UserId,
    account_id: UUID,
    message_id: GmailId,
    allows_remote_images: bool = False,
) -> MessageBody:
    return load_message_body(
        context, user_id, account_id, message_id, allows_remote_images=allows_remote_images
    )


@router.get(
    "/messages/{message_id}/attachments/{index}",
    response_class=Response,
    responses={200: {"content": {GENERIC_CONTENT_TYPE: {}}}},
)
def download_attachment(
    context: Context,
    user_id: UserId,
    account_id: UUID,
    message_id: GmailId,
    index: Annotated[int, Path(ge=0, lt=MAX_PART_COUNT)],
) -> Response:
    """The type is always generic, so that no browser renders the file on this origin."""
    attachment = load_attachment(context, user_id, account_id, message_id, index)
    file_name = build_file_name(attachment.name, attachment.content_type)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name)}",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(attachment.content, media_type=GENERIC_CONTENT_TYPE, headers=headers)

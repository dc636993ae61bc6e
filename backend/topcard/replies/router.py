from typing import Annotated

from fastapi import APIRouter, Form, Query, UploadFile

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.replies import address_book, composing, schemas, sending, uploads
from topcard.schemas import ShortText

router = APIRouter(tags=["replies"])


@router.get("/compose/address-book")
def get_address_book(context: Context, user_id: UserId) -> schemas.AddressBook:
    return address_book.load_address_book(context, user_id)


@router.get("/compose/source")
def get_compose_source(
    context: Context, user_id: UserId, key: Annotated[schemas.MessageKey, Query()]
) -> schemas.ComposeSource:
    return composing.load_compose_source(context, user_id, key)


@router.post("/compose/draft")
def draft_email(
    context: Context, user_id: UserId, request: schemas.DraftRequest
) -> schemas.DraftResponse:
    return schemas.DraftResponse(text=composing.draft_email(context, user_id, request))


@router.post("/compose/revise")
def revise_draft(
    context: Context, user_id: UserId, request: schemas.ReviseRequest
) -> schemas.ReviseResponse:
    return schemas.ReviseResponse.model_validate(composing.revise_draft(context, user_id, request))


@router.post("/uploads")
async def upload_attachment(
    context: Context, user_id: UserId, file: UploadFile, name: Annotated[ShortText, Form()]
) -> schemas.UploadResponse:
    """`name` is a field because React Native percent-encodes the file part's own name."""
    return schemas.UploadResponse(id=await uploads.store_upload(context, user_id, file, name))


@router.post("/actions/send", status_code=204)
def send_email(context: Context, user_id: UserId, action: schemas.SendAction) -> None:
    sending.send_email(context, user_id, action)

"""The fake mailboxes and their settings."""

from fastapi import APIRouter, HTTPException
from pydantic import BaseModel

from dev.environment import AddressedMailbox, Environment
from test.fakes.google import Mailbox
from topcard.google.endpoints import JsonObject

router = APIRouter(prefix="/mailboxes")


class MailboxRequest(BaseModel):
    address: str
    name: str
    hosted_domain: str | None = None
    aliases: list[str] = []
    signature_html: str = ""


class MailboxSummary(BaseModel):
    address: str
    name: str
    is_linked: bool
    message_count: int
    inbox_count: int


class FilterRequest(BaseModel):
    criteria: dict[str, str]
    action: dict[str, list[str]]


def summarize_mailbox(mailbox: Mailbox) -> MailboxSummary:
    return MailboxSummary(
        address=mailbox.address,
        name=mailbox.name,
        is_linked=bool(mailbox.refresh_tokens),
        message_count=len(mailbox.store.messages),
        inbox_count=len(mailbox.search_messages("in:inbox")),
    )


@router.get("")
def list_mailboxes(environment: Environment) -> list[MailboxSummary]:
    return [summarize_mailbox(mailbox) for mailbox in environment.google.mailboxes.values()]


@router.post("")
def create_mailbox(environment: Environment, request: MailboxRequest) -> MailboxSummary:
    try:
        return summarize_mailbox(environment.google.add_mailbox(**request.model_dump()))
    except ValueError as error:
        raise HTTPException(409, str(error)) from error


@router.get("/{address}/filters")
def list_filters(mailbox: AddressedMailbox) -> list[JsonObject]:
    return list(mailbox.filters.values())


@router.post("/{address}/filters", status_code=204)
def add_filters(mailbox: AddressedMailbox, filters: list[FilterRequest]) -> None:
    for request in filters:
        mailbox.add_filter(request.criteria, request.action)

"""The fake calendars."""

from datetime import datetime

from fastapi import APIRouter
from pydantic import BaseModel

from dev.environment import AddressedMailbox
from topcard.google.endpoints import JsonObject

router = APIRouter(prefix="/mailboxes/{address}/events")


class EventRequest(BaseModel):
    summary: str
    start: datetime
    end: datetime
    properties: JsonObject = {}
    """Further properties of the Event resource, such as `attendees`."""


@router.get("")
def list_events(mailbox: AddressedMailbox) -> list[JsonObject]:
    return mailbox.calendar.list_events()


@router.post("")
def add_event(mailbox: AddressedMailbox, event: EventRequest) -> JsonObject:
    return mailbox.calendar.add_event(event.summary, event.start, event.end, **event.properties)

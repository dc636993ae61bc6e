from datetime import datetime
from uuid import UUID

from topcard.schemas import Schema
from topcard.unsubscribe.schemas import UnsubscribeAttempt, UnsubscribeTarget


class SenderStatus(Schema):
    account_id: UUID
    address: str
    name: str
    muted_at: datetime | None
    blocked_at: datetime | None
    unsubscribe_attempt: UnsubscribeAttempt | None


class SenderStatusList(Schema):
    senders: list[SenderStatus]


class NoisySender(UnsubscribeTarget):
    unopened_count: int
    message_count: int
    last_received_at: datetime


class NoisySenderList(Schema):
    senders: list[NoisySender]

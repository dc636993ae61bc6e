"""Makes the fake Google fail or slow down."""

from fastapi import APIRouter
from pydantic import BaseModel, Field

from dev.environment import AddressedMailbox, Environment

router = APIRouter()


class FaultRequest(BaseModel):
    """The parameters of `Mailbox.inject_fault`."""

    method: str
    status: int = Field(default=503, ge=400, le=599)
    count: int | None = Field(default=1, ge=1)
    resource_id: str | None = None
    reason: str | None = None
    is_applied: bool = False
    drops_connection: bool = False


class Latency(BaseModel):
    seconds: float = Field(ge=0, le=60)


@router.post("/mailboxes/{address}/faults", status_code=204)
def inject_fault(mailbox: AddressedMailbox, fault: FaultRequest) -> None:
    mailbox.inject_fault(**fault.model_dump())


@router.delete("/mailboxes/{address}/faults", status_code=204)
def clear_faults(mailbox: AddressedMailbox) -> None:
    mailbox.clear_faults()


@router.post("/mailboxes/{address}/revoke-tokens", status_code=204)
def revoke_tokens(environment: Environment, mailbox: AddressedMailbox) -> None:
    mailbox.revoke_tokens()
    environment.sync_accounts()


@router.put("/latency", status_code=204)
def set_latency(environment: Environment, latency: Latency) -> None:
    environment.google.latency_seconds = latency.seconds

"""Controls and inspects the stand-in for the senders' one-click endpoints."""

from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import BaseModel, Field

from dev.environment import Environment
from test.fakes.unsubscribe import FakeEndpoint, FakeUnsubscribeNetwork

router = APIRouter(prefix="/unsubscribe-endpoints")


class EndpointSettings(BaseModel):
    status_code: int = Field(default=200, ge=200, le=599)


class ReceivedRequest(BaseModel):
    path: str
    body: str


def get_network(environment: Environment) -> FakeUnsubscribeNetwork:
    network = environment.context.services.unsubscribe_network
    assert isinstance(network, FakeUnsubscribeNetwork)
    return network


Network = Annotated[FakeUnsubscribeNetwork, Depends(get_network)]


@router.put("/{host}", status_code=204)
def replace_endpoint(network: Network, host: str, settings: EndpointSettings) -> None:
    """Also forgets the host's requests."""
    network.endpoints[host] = FakeEndpoint(status_code=settings.status_code)


@router.get("/{host}/requests")
def list_requests(network: Network, host: str) -> list[ReceivedRequest]:
    return [
        ReceivedRequest(path=request.url.raw_path.decode(), body=request.content.decode())
        for request in network.endpoints[host].requests
    ]

"""Every sender's DNS and unsubscribe endpoint, in memory. It opens no socket."""

from collections import defaultdict
from dataclasses import dataclass, field
from ipaddress import ip_address

import httpx

from topcard.unsubscribe.network import IpAddress

# The address guard rejects the documentation ranges, so this has to be a public address.
PUBLIC_ADDRESS = "93.184.215.14"


@dataclass
class FakeEndpoint:
    addresses: list[str] = field(default_factory=lambda: [PUBLIC_ADDRESS])
    unreachable_addresses: list[str] = field(default_factory=list)
    status_code: int = 200
    response_headers: dict[str, str] = field(default_factory=dict)
    requests: list[httpx.Request] = field(default_factory=list)


class FakeUnsubscribeNetwork:
    def __init__(self) -> None:
        self.endpoints: defaultdict[str, FakeEndpoint] = defaultdict(FakeEndpoint)
        """By host. A new host has a public address and accepts every request."""

    async def resolve_host(self, host: str) -> list[IpAddress]:
        if not self.endpoints[host].addresses:
            raise OSError(f"{host} has no address")
        return [ip_address(address) for address in self.endpoints[host].addresses]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.MockTransport(self._handle_request)

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        endpoint = self.endpoints[request.headers["Host"]]
        if request.url.host in endpoint.unreachable_addresses:
            raise httpx.ConnectError(f"{request.url.host} refused the connection")
        endpoint.requests.append(request)
        return httpx.Response(endpoint.status_code, headers=endpoint.response_headers)

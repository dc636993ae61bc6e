"""The server's only route to addresses that a sender chose."""

import asyncio
import socket
from ipaddress import IPv4Address, IPv6Address, ip_address
from typing import Protocol

import httpx

IpAddress = IPv4Address | IPv6Address


class UnsubscribeNetwork(Protocol):
    async def resolve_host(self, host: str) -> list[IpAddress]:
        """Return every address of `host`, or raise `OSError`."""

    def create_transport(self) -> httpx.AsyncBaseTransport:
        """Return a transport for one request, which the caller closes."""


class SystemUnsubscribeNetwork:
    def __init__(self) -> None:
        self._ssl_context = httpx.create_ssl_context(trust_env=False)

    async def resolve_host(self, host: str) -> list[IpAddress]:
        records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
        return [ip_address(socket_address[0]) for *_, socket_address in records]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        # Pools are keyed by IP address, so a shared one could reuse a connection whose
        # certificate was verified for another host.
        return httpx.AsyncHTTPTransport(verify=self._ssl_context)

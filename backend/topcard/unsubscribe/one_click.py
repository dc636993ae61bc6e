"""The one-click POST of RFC 8058, to a URL that an untrusted sender chose."""

import asyncio
from contextlib import suppress

import httpx

from topcard.unsubscribe.addresses import is_public_address
from topcard.unsubscribe.models import UnsubscribeOutcome
from topcard.unsubscribe.network import IpAddress, UnsubscribeNetwork

# Covers resolution and every connection, and ends before the app's 15 s request timeout.
TOTAL_TIMEOUT_SECONDS = 10.0
CONNECT_TIMEOUT_SECONDS = 3.0


async def post_one_click(
    network: UnsubscribeNetwork, url: httpx.URL, timeout_seconds: float = TOTAL_TIMEOUT_SECONDS
) -> UnsubscribeOutcome:
    """`url` comes from `parse_one_click_url`.

    This is a coroutine because only cancellation bounds the total time: a socket timeout
    restarts with each byte of a slow response.
    """
    try:
        async with asyncio.timeout(timeout_seconds):
            addresses = await network.resolve_host(url.raw_host.decode())
            if not all(is_public_address(address) for address in addresses):
                return UnsubscribeOutcome.REFUSED
            for address in addresses:
                # Nothing has been sent after these errors, so the next address is safe to try.
                with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                    return _classify_status(await _send_request(network, url, address))
    except (TimeoutError, OSError, httpx.TransportError):
        return UnsubscribeOutcome.UNREACHABLE
    return UnsubscribeOutcome.UNREACHABLE


async def _send_request(network: UnsubscribeNetwork, url: httpx.URL, address: IpAddress) -> int:
    """Connect to `address` without resolving again, and return the status code."""
    host = url.raw_host.decode().rstrip(".")
    request = httpx.Request(
        "POST",
        url.copy_with(host=str(address)),
        headers={"Host": host, "User-Agent": "Topcard"},
        data={"List-Unsubscribe": "One-Click"},
        extensions={"sni_hostname": host, "timeout": {"connect": CONNECT_TIMEOUT_SECONDS}},
    )
    # Redirects, cookies, environment proxies and URL logging all belong to `httpx.AsyncClient`,
    # so a bare transport has none of them. The response body is never read.
    async with network.create_transport() as transport:
        response = await transport.handle_async_request(request)
        await response.aclose()
    return response.status_code


def _classify_status(status_code: int) -> UnsubscribeOutcome:
    if httpx.codes.is_success(status_code):
        return UnsubscribeOutcome.ACCEPTED
    if httpx.codes.is_server_error(status_code) or status_code == httpx.codes.TOO_MANY_REQUESTS:
        return UnsubscribeOutcome.UNREACHABLE
    return UnsubscribeOutcome.REFUSED

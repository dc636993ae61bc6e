"""Which URLs and IP addresses from a `List-Unsubscribe` header are acceptable."""

import re
from ipaddress import IPv6Address, ip_network

import httpx

from topcard.unsubscribe.network import IpAddress

MAX_URI_LENGTH = 4096

# The last label starts with a letter, which excludes every spelling of an IP address.
_DOMAIN_NAME = re.compile(rb"(?:[a-z0-9_-]{1,63}\.){1,10}[a-z][a-z0-9-]{1,62}\.?")
# Excludes the IPv4-mapped, IPv4-compatible and NAT64 ranges, which embed an IPv4 address.
_IPV6_GLOBAL_UNICAST = ip_network("2000::/3")
# `is_global` accepts these in at least one supported Python version.
_SPECIAL_PURPOSE_NETWORKS = [
    ip_network(prefix) for prefix in ("192.0.0.0/24", "192.88.99.0/24", "2002::/16", "3fff::/20")
]


def parse_web_url(text: str | None) -> httpx.URL | None:
    """Return `text` as an HTTP or HTTPS URL with a domain name and no userinfo, or None."""
    if text is None or len(text) > MAX_URI_LENGTH:
        return None
    try:
        url = httpx.URL(text)
    except (httpx.InvalidURL, UnicodeError):
        return None
    if url.scheme not in ("http", "https") or url.userinfo:
        return None
    return url if _DOMAIN_NAME.fullmatch(url.raw_host) else None


def parse_one_click_url(text: str | None) -> httpx.URL | None:
    """Like `parse_web_url`, for HTTPS on port 443 only."""
    url = parse_web_url(text)
    return url if url and url.scheme == "https" and url.port in (None, 443) else None


def is_public_address(address: IpAddress) -> bool:
    if isinstance(address, IPv6Address) and address not in _IPV6_GLOBAL_UNICAST:
        return False
    if any(address in network for network in _SPECIAL_PURPOSE_NETWORKS):
        return False
    return address.is_global and not address.is_multicast

"""Reads Google's verdict on who sent a message (RFC 8601)."""

import re
from email.message import Message

_GOOGLE_SERVER_ID = "mx.google.com"
# Comments and quoted strings repeat text that the sender chose.
_COMMENT_OR_STRING = re.compile(r'"(?:[^"\\]|\\.){0,998}+"|\((?:"[^"]{0,998}+"|[^()]){0,998}+\)')
_SIGNER_PROPERTY = re.compile(r"\bheader\.[id]=(\S+)")
_DOMAIN_PROPERTY = re.compile(r"\b(?:header\.(?:from|i|d)|smtp\.mailfrom)=(\S+)")
_DKIM_TAG = re.compile(r"(?:^|;)([dh])=([^;]*)")


def is_authenticated(message: Message, sender_address: str) -> bool:
    """Return True when DMARC, DKIM or SPF passed for a domain aligned with the sender's."""
    sender_domain = sender_address.rpartition("@")[2]
    results = _read_results(message)
    if any(result.startswith("dmarc=fail") for result in results):
        return False
    return any(
        _are_aligned(sender_domain, identity.rpartition("@")[2])
        for result in results
        if result.startswith(("dmarc=pass", "dkim=pass", "spf=pass"))
        for identity in _DOMAIN_PROPERTY.findall(result)
    )


def are_headers_signed(message: Message, header_names: set[str]) -> bool:
    """Return True when a DKIM signature that Google verified covers all of `header_names`."""
    verified_domains = {
        identity.rpartition("@")[2]
        for result in _read_results(message)
        if result.startswith("dkim=pass")
        for identity in _SIGNER_PROPERTY.findall(result)
    }
    for signature in message.get_all("dkim-signature", []):
        tags = dict(_DKIM_TAG.findall("".join(signature.lower().split())))
        is_verified = any(_are_aligned(tags.get("d", ""), domain) for domain in verified_domains)
        if is_verified and header_names <= set(tags.get("h", "").split(":")):
            return True
    return False


def _read_results(message: Message) -> list[str]:
    # Google prepends its header, so any lower one may be the sender's forgery.
    header = _COMMENT_OR_STRING.sub("", message.get("authentication-results", "").lower())
    server_id, *results = (each.strip() for each in header.split(";"))
    return results if server_id == _GOOGLE_SERVER_ID else []


def _are_aligned(first_domain: str, second_domain: str) -> bool:
    parent, child = sorted((first_domain, second_domain), key=len)
    return "." in parent and (child == parent or child.endswith(f".{parent}"))

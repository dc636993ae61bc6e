"""Turning a message's stored `List-Unsubscribe` URIs into options that are safe to offer."""

import unicodedata
from urllib.parse import unquote

from topcard.accounts.models import Account
from topcard.messages.models import Message
from topcard.mime.builder import InvalidAddressError, normalize_address
from topcard.mime.text import clean_text
from topcard.replies.recipients import compute_reply_defaults
from topcard.unsubscribe.addresses import MAX_URI_LENGTH, parse_one_click_url, parse_web_url
from topcard.unsubscribe.schemas import UnsubscribeEmail, UnsubscribeOptions, UnsubscribePage

# List software reads this as a command, so it is not translated.
DEFAULT_EMAIL_TEXT = "unsubscribe"


def build_unsubscribe_options(message: Message, account: Account) -> UnsubscribeOptions | None:
    url = parse_web_url(message.unsubscribe_url)
    email = None
    if message.unsubscribe_mailto is not None:
        from_address = compute_reply_defaults(message, account).from_address
        email = parse_mailto(message.unsubscribe_mailto, from_address)
    if url is None and email is None:
        return None
    return UnsubscribeOptions(
        message_id=message.id,
        has_one_click=(
            message.is_one_click_unsubscribe
            and parse_one_click_url(message.unsubscribe_url) is not None
        ),
        email=email,
        # The ASCII form shows a look-alike domain for what it is.
        page=UnsubscribePage(url=str(url), host=url.raw_host.decode()) if url else None,
    )


def parse_mailto(uri: str, from_address: str) -> UnsubscribeEmail | None:
    """Read one recipient, `subject` and `body` (RFC 6068), and drop every other field.

    Return None for several recipients or a control character in the subject.
    """
    if len(uri) > MAX_URI_LENGTH:
        return None
    recipient, _, query = uri.removeprefix("mailto:").partition("?")
    # `parse_qsl` would read `+` as a space, which it is not in a mailto URI.
    pairs = (field.partition("=") for field in query.split("&"))
    fields = {name.lower(): unquote(value) for name, _, value in pairs}
    subject = fields.get("subject", "")
    if any(unicodedata.category(character) == "Cc" for character in subject):
        return None
    try:
        to_address = normalize_address(unquote(recipient))
    except InvalidAddressError:
        return None
    return UnsubscribeEmail(
        from_address=from_address,
        to_address=to_address,
        subject=clean_text(subject).strip() or DEFAULT_EMAIL_TEXT,
        body=clean_text(fields.get("body", "")).strip() or DEFAULT_EMAIL_TEXT,
    )

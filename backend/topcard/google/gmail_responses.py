"""Converts Gmail's JSON resources to the types of `interfaces`."""

import base64
import html
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta

from topcard.google.endpoints import JsonObject
from topcard.google.interfaces import (
    ChangeKind,
    GmailMessage,
    HistoryChange,
    MessageFormat,
    MessageReference,
    SendAsAlias,
)

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
CHANGE_KINDS = {
    "messagesAdded": ChangeKind.MESSAGE_ADDED,
    "labelsAdded": ChangeKind.LABELS_ADDED,
    "labelsRemoved": ChangeKind.LABELS_REMOVED,
    "messagesDeleted": ChangeKind.MESSAGE_DELETED,
}


def parse_reference(resource: JsonObject) -> MessageReference:
    return MessageReference(id=resource["id"], thread_id=resource["threadId"])


def parse_message(resource: JsonObject, message_format: MessageFormat) -> GmailMessage:
    if message_format is MessageFormat.RAW:
        # Padding is optional in base64url, and the decoder ignores any excess.
        content = base64.urlsafe_b64decode(resource.get("raw", "") + "==")
    else:
        content = _build_header_block(resource.get("payload", {}).get("headers", []))
    return GmailMessage(
        id=resource["id"],
        thread_id=resource["threadId"],
        labels=frozenset(resource.get("labelIds", ())),
        received_at=EPOCH + timedelta(milliseconds=int(resource["internalDate"])),
        snippet=html.unescape(resource.get("snippet", "")),
        format=message_format,
        content=content,
    )


def _build_header_block(headers: list[JsonObject]) -> bytes:
    # Gmail decodes encoded words, so a value can hold a line break that would forge a header.
    lines = [
        f"{header['name']}: {' '.join(header.get('value', '').splitlines())}\r\n"
        for header in headers
    ]
    return "".join([*lines, "\r\n"]).encode(errors="replace")


def parse_history_record(record: JsonObject) -> Iterator[HistoryChange]:
    for field_name, kind in CHANGE_KINDS.items():
        for change in record.get(field_name, ()):
            message = change["message"]
            if kind is ChangeKind.MESSAGE_ADDED:
                # The reference guarantees only `id` and `threadId` for a history's message.
                labels = message.get("labelIds", ["INBOX"])
            else:
                labels = change.get("labelIds", ())
            yield HistoryChange(
                kind=kind,
                message_id=message["id"],
                thread_id=message["threadId"],
                labels=frozenset(labels),
            )


def parse_alias(resource: JsonObject) -> SendAsAlias:
    return SendAsAlias(
        address=resource["sendAsEmail"],
        name=resource.get("displayName", ""),
        signature_html=resource.get("signature", ""),
        is_default=resource.get("isDefault", False),
    )

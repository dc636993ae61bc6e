"""Who a reply comes from and goes to. Each card carries this, so that replying works offline."""

from collections.abc import Collection, Iterable

from topcard.accounts.models import Account
from topcard.messages.labels import SENT
from topcard.messages.models import Message, StoredAddress
from topcard.schemas import Schema


class Correspondent(Schema):
    address: str
    name: str


class ReplyDefaults(Schema):
    from_address: str
    to: list[Correspondent]
    others: list[Correspondent]
    """The recipients that Reply all adds, in Cc."""


def compute_reply_defaults(message: Message, account: Account) -> ReplyDefaults:
    own_addresses = account.own_addresses
    sender = StoredAddress(address=message.sender_address, name=message.sender_name)
    # The label is required because anyone can put the user's address in From.
    is_own_message = message.sender_address in own_addresses and SENT in message.labels
    primary_recipients = message.to if is_own_message else message.reply_to or [sender]
    to = _list_contacts(primary_recipients, own_addresses) or _list_contacts([sender], ())
    excluded_addresses = own_addresses | {contact.address for contact in to}

    addressed = [entry["address"] for entry in [*message.to, *message.cc]]
    candidates = [message.sender_address] if is_own_message else addressed + message.delivered_to
    return ReplyDefaults(
        from_address=next((item for item in candidates if item in own_addresses), account.email),
        to=to,
        others=_list_contacts([*message.to, *message.cc], excluded_addresses),
    )


def _list_contacts(
    entries: Iterable[StoredAddress], excluded_addresses: Collection[str]
) -> list[Correspondent]:
    contacts: dict[str, Correspondent] = {}
    for entry in entries:
        if entry["address"] and entry["address"] not in excluded_addresses:
            contacts.setdefault(entry["address"], Correspondent(**entry))
    return list(contacts.values())

"""The addresses that the user can send from, and those that they usually write to."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.accounts.models import Account
from topcard.accounts.queries import get_account, list_accounts
from topcard.analysis.types import RankReason
from topcard.context import AppContext
from topcard.google.errors import GoogleError
from topcard.messages.models import Message
from topcard.mime.text import convert_html_to_text
from topcard.replies.recipients import Correspondent
from topcard.replies.schemas import AddressBook, Identity
from topcard.senders.models import Sender

MAX_CONTACT_COUNT = 1000
PERSONAL_MAIL_REASONS = (
    RankReason.ASKS_YOU,
    RankReason.SENT_TO_YOU,
    RankReason.COPIED,
    RankReason.GROUP_MESSAGE,
)


def load_address_book(context: AppContext, user_id: UUID) -> AddressBook:
    with context.begin_transaction() as session:
        accounts = list_accounts(session, user_id)
        contacts = _list_contacts(session, user_id)
    identities = [item for account in accounts for item in _refresh_identities(context, account)]
    return AddressBook(identities=identities, contacts=contacts)


def _list_contacts(session: Session, user_id: UUID) -> list[Correspondent]:
    has_sent_personal_mail = exists().where(
        Message.account_id == Sender.account_id,
        Message.sender_address == Sender.address,
        Message.reason.in_(PERSONAL_MAIL_REASONS),
        Sender.address != Account.email,
    )
    rows = session.execute(
        select(Sender.address, func.max(Sender.name).label("name"))
        .join(Account, Account.id == Sender.account_id)
        .where(Account.user_id == user_id, Sender.blocked_at.is_(None))
        .where(Sender.has_written_to.is_(True) | has_sent_personal_mail)
        .group_by(Sender.address)
        .order_by(func.sum(Sender.sent_count).desc(), Sender.address)
        .limit(MAX_CONTACT_COUNT)
    )
    return [Correspondent(address=address, name=name) for address, name in rows]


def _refresh_identities(context: AppContext, account: Account) -> list[Identity]:
    """Return the account's addresses, the default first; the stored ones if Gmail fails."""
    try:
        with open_gmail(context, account.id) as gmail:
            aliases = sorted(gmail.list_aliases(), key=lambda alias: not alias.is_default)
    except GoogleError:
        signatures = dict.fromkeys([account.email, *account.alias_addresses], "")
    else:
        signatures = {
            alias.address.lower(): convert_html_to_text(alias.signature_html) for alias in aliases
        }
        with context.begin_transaction() as session:
            get_account(session, account.id).alias_addresses = list(signatures)
    return [
        Identity(account_id=account.id, address=address, signature=signature)
        for address, signature in signatures.items()
    ]

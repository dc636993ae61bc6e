from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.messages.queries import is_any_of
from topcard.senders.models import Sender


def find_senders(
    session: Session, account_id: UUID, addresses: Collection[str]
) -> dict[str, Sender]:
    """Return the known senders among `addresses`. Every cached message has a known sender."""
    query = select(Sender).where(
        Sender.account_id == account_id, is_any_of(Sender.address, addresses)
    )
    return {sender.address: sender for sender in session.scalars(query)}

"""The senders that the user has muted, blocked or tried to unsubscribe from."""

from uuid import UUID

from sqlalchemy import func, select

from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.senders.models import Sender
from topcard.senders.schemas import SenderStatus
from topcard.unsubscribe.models import Unsubscription
from topcard.unsubscribe.schemas import UnsubscribeAttempt

# The app stores the list as one value, which Android cannot read above about 2 MB.
MAX_STATUS_COUNT = 5000


def list_sender_statuses(context: AppContext, user_id: UUID) -> list[SenderStatus]:
    """Return the most recently changed first."""
    # PostgreSQL's `greatest` ignores nulls.
    changed_at = func.greatest(Sender.muted_at, Sender.blocked_at, Unsubscription.attempted_at)
    with context.begin_transaction() as session:
        rows = session.execute(
            select(Sender, Unsubscription)
            .join(Account, Account.id == Sender.account_id)
            .outerjoin(
                Unsubscription,
                (Unsubscription.account_id == Sender.account_id)
                & (Unsubscription.address == Sender.address),
            )
            .where(Account.user_id == user_id, changed_at.is_not(None))
            .order_by(changed_at.desc(), Sender.address)
            .limit(MAX_STATUS_COUNT)
        ).all()
    return [
        SenderStatus(
            account_id=sender.account_id,
            address=sender.address,
            name=sender.name,
            muted_at=sender.muted_at,
            blocked_at=sender.blocked_at,
            unsubscribe_attempt=UnsubscribeAttempt.model_validate(attempt) if attempt else None,
        )
        for sender, attempt in rows
    ]

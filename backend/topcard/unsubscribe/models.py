from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import AccountForeignKey, Base


class UnsubscribeMethod(StrEnum):
    ONE_CLICK = "one_click"
    EMAIL = "email"


class UnsubscribeOutcome(StrEnum):
    ACCEPTED = "accepted"
    """The endpoint answered 2xx, or Gmail sent the email."""
    REFUSED = "refused"
    """The endpoint or Gmail rejected the request, or the endpoint's address is not public."""
    UNREACHABLE = "unreachable"
    UNCONFIRMED = "unconfirmed"
    """Gmail may or may not have sent the email."""


class Unsubscription(Base):
    """The latest attempt to unsubscribe from a sender."""

    __tablename__ = "unsubscriptions"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    method: Mapped[UnsubscribeMethod]
    outcome: Mapped[UnsubscribeOutcome]
    attempted_at: Mapped[datetime]

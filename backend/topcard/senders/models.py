from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import AccountForeignKey, Base


class Sender(Base):
    """An address that the account has received mail from or sent mail to."""

    __tablename__ = "senders"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(default="")

    score: Mapped[float]
    action_count: Mapped[int] = mapped_column(default=0)
    muted_at: Mapped[datetime | None]
    score_before_mute: Mapped[float | None]
    blocked_at: Mapped[datetime | None]
    filter_id: Mapped[str | None]

    has_written_to: Mapped[bool | None]
    """Whether the user has ever sent mail to the address; None until that is known."""
    is_unsubscribe_recipient: Mapped[bool] = mapped_column(default=False)
    """True once an unsubscribe email was due here. Only replies then count as writing to it."""
    received_count: Mapped[int] = mapped_column(default=0)
    sent_count: Mapped[int] = mapped_column(default=0)


IS_SENDER_SILENCED = Sender.muted_at.is_not(None) | Sender.blocked_at.is_not(None)

from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base
from topcard.messages.models import build_thread_foreign_key


class CachedSummary(Base):
    __tablename__ = "thread_summaries"
    __table_args__ = (build_thread_foreign_key(),)

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    thread_id: Mapped[str] = mapped_column(primary_key=True)
    message_ids: Mapped[list[str]]
    """The summary is current while the thread has exactly these messages."""
    text: Mapped[str]

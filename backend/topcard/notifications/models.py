from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey
from topcard.notifications.schemas import NotificationKind, PushPayload


class Notification(Base):
    """Written with the change that causes it, and pushed by a job once that has committed."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "account_id", "thread_id"),
        Index(None, "next_try_at", postgresql_where=text("next_try_at NOTNULL")),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    thread_id: Mapped[str | None]

    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    login_code: Mapped[str | None]
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    next_try_at: Mapped[datetime | None]
    """None once the push has succeeded or has been dropped."""
    try_count: Mapped[int] = mapped_column(default=0)
    is_sent: Mapped[bool] = mapped_column(default=False)

    def build_payload(self) -> PushPayload:
        login_code = self.login_code and {"code": self.login_code, "expires_at": self.expires_at}
        fields = {name: getattr(self, name) for name in PushPayload.model_fields}
        return PushPayload.model_validate(fields | {"login_code": login_code})

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None]


class SignInAttempt(Base):
    """One visit to Google's consent page, redeemable once."""

    __tablename__ = "sign_in_attempts"

    state: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    nonce: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    """Set when the attempt links an account to a signed-in user."""
    expires_at: Mapped[datetime]

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey
from topcard.google.interfaces import CALENDAR_SCOPE, GMAIL_SETTINGS_SCOPE


class AccountStatus(StrEnum):
    ACTIVE = "active"
    REAUTH_NEEDED = "reauth_needed"


class AccountColor(StrEnum):
    """The app's theme gives each name a light and a dark value."""

    VIOLET = "violet"
    CYAN = "cyan"
    ROSE = "rose"
    GREEN = "green"
    AMBER = "amber"
    SLATE = "slate"


class Credential(Base):
    __tablename__ = "credentials"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    encrypted_refresh_token: Mapped[bytes]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    name: Mapped[str]
    picture_url: Mapped[str | None]
    alias_addresses: Mapped[list[str]] = mapped_column(default=list)
    label: Mapped[str]
    color: Mapped[AccountColor]
    credential_id: Mapped[UUID] = mapped_column(ForeignKey("credentials.id"), index=True)
    scopes: Mapped[list[str]]
    status: Mapped[AccountStatus]
    added_at: Mapped[datetime]

    @property
    def own_addresses(self) -> frozenset[str]:
        return frozenset([self.email, *self.alias_addresses])

    @property
    def has_calendar_scope(self) -> bool:
        return CALENDAR_SCOPE in self.scopes

    @property
    def has_filter_scope(self) -> bool:
        return GMAIL_SETTINGS_SCOPE in self.scopes

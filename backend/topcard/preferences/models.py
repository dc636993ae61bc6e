from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base, UserForeignKey


class DoneAction(StrEnum):
    ARCHIVE = "archive"
    MARK_READ = "mark_read"


class NotifyLevel(StrEnum):
    TOP = "top"
    IMPORTANT = "important"
    CODES_ONLY = "codes_only"
    OFF = "off"


class Preferences(Base):
    __tablename__ = "preferences"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    done_action: Mapped[DoneAction] = mapped_column(default=DoneAction.ARCHIVE)
    notify_level: Mapped[NotifyLevel] = mapped_column(default=NotifyLevel.IMPORTANT)
    auto_calendar: Mapped[bool] = mapped_column(default=False)
    time_zone: Mapped[str]
    is_onboarded: Mapped[bool] = mapped_column(default=False)

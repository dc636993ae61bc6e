from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from topcard.database import Base
from topcard.messages.models import Thread, build_thread_foreign_key


class TodoStatus(StrEnum):
    OPEN = "open"
    DUE = "due"
    DONE = "done"


class Todo(Base):
    __tablename__ = "todos"
    __table_args__ = (
        build_thread_foreign_key(),
        UniqueConstraint("account_id", "thread_id"),
        Index(None, "due_at", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID]
    thread_id: Mapped[str]
    due_at: Mapped[datetime]
    source_text: Mapped[str | None]
    status: Mapped[TodoStatus]


THREAD_TODO_JOIN = (
    (Todo.account_id == Thread.account_id)
    & (Todo.thread_id == Thread.id)
    & (Todo.status != TodoStatus.DONE)
)
"""Joins a thread to its open or due Todo."""

"""A thread's Todo. A thread has at most one, which a new due date replaces."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.messages.models import Thread
from topcard.todos.models import Todo, TodoStatus


def find_open_todo(session: Session, thread: Thread) -> Todo | None:
    """Return the thread's Todo while it is open or due."""
    todo = _find_todo(session, thread)
    return todo if todo is not None and todo.status != TodoStatus.DONE else None


def list_open_todo_thread_ids(session: Session, account_id: UUID) -> set[str]:
    query = select(Todo.thread_id).where(Todo.account_id == account_id)
    return set(session.scalars(query.where(Todo.status != TodoStatus.DONE)))


def save_todo(
    session: Session,
    thread: Thread,
    due_at: datetime,
    source_text: str | None,
    status: TodoStatus = TodoStatus.OPEN,
) -> None:
    todo = _find_todo(session, thread) or Todo(account_id=thread.account_id, thread_id=thread.id)
    todo.due_at = due_at
    todo.source_text = source_text
    todo.status = status
    session.add(todo)


def complete_todo(session: Session, thread: Thread) -> None:
    todo = _find_todo(session, thread)
    if todo is not None:
        todo.status = TodoStatus.DONE


def _find_todo(session: Session, thread: Thread) -> Todo | None:
    return session.scalar(
        select(Todo).where(Todo.account_id == thread.account_id, Todo.thread_id == thread.id)
    )

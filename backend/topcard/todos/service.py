"""A thread's Todo. A thread has at most one, which a new due date replaces."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from topcard.messages.models import Thread
from topcard.messages.queries import ANY_THREAD_ID
from topcard.todos.models import THREAD_TODO_JOIN, Todo, TodoStatus

# Built once, because each action runs it several times.
_THREADS_WITH_TODOS_QUERY = (
    select(Thread, Todo)
    .outerjoin(Todo, THREAD_TODO_JOIN)
    .where(Thread.account_id == bindparam("account_id"), Thread.id == ANY_THREAD_ID)
)


def find_open_todo(session: Session, thread: Thread) -> Todo | None:
    """Return the thread's Todo while it is open or due."""
    todo = _find_todo(session, thread)
    return todo if todo is not None and todo.status != TodoStatus.DONE else None


def find_threads_with_todos(
    session: Session, account_id: UUID, thread_ids: Collection[str]
) -> dict[str, tuple[Thread, Todo | None]]:
    """Return each existing thread and its open or due Todo, by thread id."""
    parameters = {"account_id": account_id, "thread_ids": list(thread_ids)}
    rows = session.execute(_THREADS_WITH_TODOS_QUERY, parameters)
    return {thread.id: (thread, todo) for thread, todo in rows}


def save_todo(session: Session, thread: Thread, due_at: datetime, source_text: str | None) -> None:
    todo = _find_todo(session, thread) or Todo(account_id=thread.account_id, thread_id=thread.id)
    todo.due_at = due_at
    todo.source_text = source_text
    todo.status = TodoStatus.OPEN
    session.add(todo)


def restore_todo(session: Session, thread: Thread, due_at: datetime, status: TodoStatus) -> None:
    todo = _find_todo(session, thread)
    if todo is not None:
        todo.due_at, todo.status = due_at, status


def complete_todo(session: Session, thread: Thread) -> None:
    todo = _find_todo(session, thread)
    if todo is not None:
        todo.status = TodoStatus.DONE


def _find_todo(session: Session, thread: Thread) -> Todo | None:
    return session.scalar(
        select(Todo).where(Todo.account_id == thread.account_id, Todo.thread_id == thread.id)
    )

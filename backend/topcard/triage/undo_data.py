"""What a triage action records so that it can be undone. Stored in `ActionRecord.data`."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from topcard.analysis.scoring import Priority
from topcard.messages.models import ThreadState
from topcard.todos.models import TodoStatus


class LabelChange(BaseModel):
    """Lists only the messages that the change alters, so that its inverse is exact."""

    account_id: UUID
    label: str
    is_added: bool
    message_ids: list[str]


class TodoSnapshot(BaseModel):
    """Omits `source_text`, which is mail content and could outlast a login code's purge."""

    due_at: datetime
    status: TodoStatus


class ThreadSnapshot(BaseModel):
    account_id: UUID
    thread_id: str
    message_id: str
    state: ThreadState
    snoozed_until: datetime | None
    priority_override: Priority | None
    todo: TodoSnapshot | None

    @property
    def key(self) -> tuple[UUID, str]:
        return self.account_id, self.thread_id


class SenderChange(BaseModel):
    account_id: UUID
    address: str
    score_change: float = 0.0
    is_muted_by_action: bool = False


class UndoData(BaseModel):
    label_changes: list[LabelChange] = []
    threads_before: list[ThreadSnapshot] = []
    threads_after: list[ThreadSnapshot] = []
    """Empty until the action is applied. Undo leaves alone what has changed since."""
    sender_changes: list[SenderChange] = []

    @property
    def account_ids(self) -> set[UUID]:
        return {entry.account_id for entry in self.threads_before} | {
            entry.account_id for entry in self.label_changes
        }

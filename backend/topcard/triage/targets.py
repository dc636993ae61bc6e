"""The cards that an action applies to, loaded in a fixed number of queries for each account."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.messages.models import Message, Thread
from topcard.messages.queries import is_any_of, list_messages_by_thread
from topcard.sync.on_demand import cache_thread_headers
from topcard.todos.models import Todo
from topcard.todos.service import find_threads_with_todos
from topcard.triage.action_schemas import CardReference
from topcard.triage.window import get_window_start


@dataclass(frozen=True)
class Target:
    """A card as the user saw it."""

    thread: Thread
    todo: Todo | None
    """The Todo that was open or due before the action."""
    thread_messages: list[Message]
    """Oldest first."""
    message: Message
    """The displayed message."""

    @property
    def seen_messages(self) -> list[Message]:
        return self.thread_messages[: self.thread_messages.index(self.message) + 1]

    @property
    def is_current(self) -> bool:
        """False when a newer message has replaced the displayed one on the card."""
        card_key = (self.thread.received_at, self.thread.message_id)
        return card_key <= (self.message.received_at, self.message.id)


class _AccountEntry(Protocol):
    @property
    def account_id(self) -> UUID: ...


Entry = TypeVar("Entry", bound=_AccountEntry)


def group_by_account(entries: Iterable[Entry]) -> dict[UUID, list[Entry]]:
    entries_by_account: dict[UUID, list[Entry]] = {}
    for entry in entries:
        entries_by_account.setdefault(entry.account_id, []).append(entry)
    return entries_by_account


def load_targets(session: Session, cards: Sequence[CardReference]) -> list[Target]:
    """A card whose mail has been deleted meanwhile is skipped, since nothing is left to do."""
    targets = []
    for account_id, account_cards in group_by_account(cards).items():
        displayed_ids = {card.thread_id: card.message_id for card in account_cards}
        messages_by_thread = list_messages_by_thread(session, account_id, displayed_ids)
        for thread, todo in find_threads_with_todos(session, account_id, displayed_ids).values():
            messages = messages_by_thread[thread.id]
            targets += [
                Target(thread, todo, messages, message)
                for message in messages
                if message.id == displayed_ids[thread.id]
            ]
    return targets


def cache_earlier_messages(
    context: AppContext, user_id: UUID, cards: Sequence[CardReference]
) -> None:
    """A thread stays in the inbox while any message is there, cached or not."""
    conditions = [Account.user_id == user_id, ~Thread.is_complete]
    # Reading every thread of a Bundle would exceed the quota. The sync has cached all inbox
    # messages of a thread that began within the Stack's window.
    if len(cards) > 1:
        conditions.append(
            ~exists().where(
                Message.account_id == Thread.account_id,
                Message.id == Thread.id,
                Message.received_at >= get_window_start(context.get_now()),
            )
        )
    # Gmail gives a thread the id of its first message, which nothing precedes.
    reply_cards = [card for card in cards if card.message_id != card.thread_id]
    for account_id, account_cards in group_by_account(reply_cards).items():
        is_requested = is_any_of(Thread.id, [card.thread_id for card in account_cards])
        query = select(Thread.id).join(Account).where(Account.id == account_id, is_requested)
        with context.begin_transaction() as session:
            incomplete_ids = session.scalars(query.where(*conditions)).all()
        for thread_id in incomplete_ids:
            cache_thread_headers(context, account_id, thread_id)

"""Loads retrieved messages with their text and plans."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from topcard.analysis.answering.types import Source
from topcard.analysis.plans import ExtractedPlan
from topcard.messages.models import Message, MessageBody
from topcard.mime.types import Address
from topcard.plans.models import Plan, PlanSource
from topcard.plans.timing import find_upcoming_start
from topcard.search.hits import MessageKey, select_keys
from topcard.search.indexing import MAX_BODY_LENGTH


@dataclass(frozen=True, slots=True)
class LoadedMessage:
    message: Message
    text: str
    """The start of the body, or the snippet while the message has no body."""

    @property
    def key(self) -> MessageKey:
        return MessageKey(self.message.account_id, self.message.id)


def load_messages(session: Session, keys: Sequence[MessageKey]) -> list[LoadedMessage]:
    """Keep the order of `keys`, which the caller has authorised. Skip Trash and Spam."""
    key_table = select_keys(keys)
    rows = session.execute(
        select(
            Message, func.coalesce(func.left(MessageBody.text, MAX_BODY_LENGTH), Message.snippet)
        )
        .select_from(key_table)
        .join(
            Message,
            (Message.account_id == key_table.c.account_id) & (Message.id == key_table.c.message_id),
        )
        .outerjoin(MessageBody)
    )
    loaded = (LoadedMessage(message, text) for message, text in rows if not message.is_discarded)
    loaded_by_key = {entry.key: entry for entry in loaded}
    return [loaded_by_key[key] for key in dict.fromkeys(keys) if key in loaded_by_key]


def load_sources(
    session: Session, keys: Sequence[MessageKey], now: datetime
) -> list[tuple[LoadedMessage, Source]]:
    """Also return any other message that states or changes one of the messages' plans."""
    key_table = select_keys(keys)
    retrieved = aliased(PlanSource)
    plan_ids = select(retrieved.plan_id).join(
        key_table,
        (retrieved.account_id == key_table.c.account_id)
        & (retrieved.message_id == key_table.c.message_id),
    )
    plans: defaultdict[MessageKey, list[ExtractedPlan]] = defaultdict(list)
    for message_id, plan in session.execute(
        select(PlanSource.message_id, Plan)
        .join(Plan)
        .where(Plan.id.in_(plan_ids))
        .order_by(Plan.starts_at)
    ):
        plans[MessageKey(plan.account_id, message_id)].append(_convert_plan(plan, now))
    return [
        (loaded, _build_source(loaded, plans[loaded.key]))
        for loaded in load_messages(session, [*keys, *plans])
    ]


def _build_source(loaded: LoadedMessage, plans: list[ExtractedPlan]) -> Source:
    message = loaded.message
    return Source(
        sender=Address(message.sender_address, message.sender_name),
        subject=message.subject,
        text=loaded.text,
        received_at=message.received_at,
        plans=tuple(plans),
    )


def _convert_plan(plan: Plan, now: datetime) -> ExtractedPlan:
    """A series is reduced to its next occurrence."""
    start = find_upcoming_start(plan, now) or plan.local_start
    return ExtractedPlan(
        category=plan.category,
        title=plan.title,
        start=start,
        end=plan.local_end and plan.local_end + (start - plan.local_start),
        location=plan.location,
        is_all_day=plan.is_all_day,
        reference=plan.reference,
        flight_number=plan.flight_number,
        start_city=plan.start_city,
        end_city=plan.end_city,
        is_cancelled=plan.is_cancelled,
    )

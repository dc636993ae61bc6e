"""What the user has done: the day's counts and the Recent list."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session, defer

from topcard.actions.models import ActionRecord, ActionStatus
from topcard.context import AppContext
from topcard.triage.cards import load_cards
from topcard.triage.operations import UNDOABLE_KINDS
from topcard.triage.schemas import DayCounts, RecentAction

RECENT_ACTION_COUNT = 50
RECENT_ACTION_AGE = timedelta(days=7)
_LISTED_KINDS = ("done", "clear_bundle", "later", "todo", "mute", "trash", "send")


def count_day_actions(
    session: Session, user_id: UUID, time_zone: ZoneInfo, now: datetime
) -> DayCounts:
    day_start = datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)
    rows = session.execute(
        select(ActionRecord.kind, func.sum(ActionRecord.card_count))
        .where(
            ActionRecord.user_id == user_id,
            ActionRecord.status == ActionStatus.APPLIED,
            ActionRecord.created_at >= day_start,
        )
        .group_by(ActionRecord.kind)
    )
    counts: dict[str, int] = {row[0]: row[1] for row in rows}
    return DayCounts(
        done_count=counts.get("done", 0) + counts.get("clear_bundle", 0),
        replied_count=counts.get("send", 0),
        later_count=counts.get("later", 0),
    )


def list_recent_actions(context: AppContext, user_id: UUID) -> list[RecentAction]:
    now = context.get_now()
    with context.begin_transaction() as session:
        records = session.scalars(
            select(ActionRecord)
            .options(defer(ActionRecord.data))
            .where(
                ActionRecord.user_id == user_id,
                ActionRecord.status == ActionStatus.APPLIED,
                ActionRecord.kind.in_(_LISTED_KINDS),
                ActionRecord.card_count > 0,
                ActionRecord.created_at >= now - RECENT_ACTION_AGE,
            )
            .order_by(ActionRecord.created_at.desc())
            .limit(RECENT_ACTION_COUNT)
        ).all()
        keys = [
            (record.account_id, record.thread_id)
            for record in records
            if record.account_id and record.thread_id
        ]
        cards = load_cards(session, user_id, keys, now)
    cards_by_key = {(card.account_id, card.thread_id): card for card in cards}
    return [
        RecentAction(
            id=record.id,
            kind=record.kind,
            created_at=record.created_at,
            card=(
                cards_by_key.get((record.account_id, record.thread_id))
                if record.account_id and record.thread_id
                else None
            ),
            card_count=record.card_count,
            can_undo=record.kind in UNDOABLE_KINDS,
        )
        for record in records
    ]

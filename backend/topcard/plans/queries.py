"""Reading plans for the app, and telling it that they changed."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.accounts.queries import lock_account
from topcard.analysis.plans.recurrence import get_frequency, get_interval
from topcard.errors import NotFoundError
from topcard.events.publish import EventType, publish_event
from topcard.messages.models import Thread
from topcard.messages.threads import touch_threads
from topcard.plans.models import MalformedInvite, Plan, PlanSource, PlanStatus
from topcard.plans.schemas import PlanInvite, PlanRecurrence, PlanSuggestion, PlanTime
from topcard.plans.timing import find_upcoming_start

MAX_LISTED_PLAN_COUNT = 200
MAX_CARD_PLAN_COUNT = 10


@dataclass(frozen=True, slots=True)
class ThreadPlans:
    plans: list[PlanSuggestion]
    has_malformed_invite: bool


def get_user_plan(session: Session, user_id: UUID, plan_id: UUID) -> tuple[Account, Plan]:
    row = session.execute(
        select(Account, Plan).join(Plan).where(Plan.id == plan_id, Account.user_id == user_id)
    ).first()
    if row is None:
        raise NotFoundError(f"Plan {plan_id} does not exist.")
    return row[0], row[1]


def lock_plan(session: Session, plan: Plan) -> tuple[Account, Plan]:
    """Return the current rows of `plan`, which an earlier transaction loaded."""
    account = lock_account(session, plan.account_id)
    current = session.get(Plan, plan.id, populate_existing=True)
    if current is None:
        raise NotFoundError(f"Plan {plan.id} does not exist.")
    return account, current


def publish_plan_change(session: Session, account: Account, plan: Plan) -> None:
    thread_ids = session.scalars(select(PlanSource.thread_id).where(PlanSource.plan_id == plan.id))
    touch_threads(session, account.id, set(thread_ids))
    publish_event(session, account.user_id, EventType.PLANS_CHANGED)
    publish_event(session, account.user_id, EventType.MAIL_CHANGED)


def schedule_user_plans(session: Session, user_id: UUID, now: datetime) -> None:
    """Make the job reconsider the user's upcoming plans, after automatic adding was enabled."""
    account_ids = select(Account.id).where(Account.user_id == user_id)
    session.execute(
        update(Plan)
        .where(Plan.account_id.in_(account_ids), Plan.expires_at > now)
        .values(sync_due_at=now)
    )


def list_upcoming_plans(session: Session, user_id: UUID, now: datetime) -> list[PlanSuggestion]:
    """Return the added plans, and the open suggestions whose mail is not in Trash or Spam."""
    is_suggested = (Plan.status == PlanStatus.PENDING) & ~Plan.is_cancelled & ~Thread.is_discarded
    plans = session.scalars(
        select(Plan)
        .join(Account)
        .outerjoin(Thread, (Thread.account_id == Plan.account_id) & (Thread.id == Plan.thread_id))
        .where(
            Account.user_id == user_id,
            Plan.expires_at > now,
            (Plan.status == PlanStatus.ADDED) | is_suggested,
        )
        .order_by(Plan.starts_at, Plan.id)
        .limit(MAX_LISTED_PLAN_COUNT)
    )
    suggestions = [build_suggestion(plan, now) for plan in plans if find_upcoming_start(plan, now)]
    return sorted(suggestions, key=lambda suggestion: suggestion.start.at)


def load_thread_plans(
    session: Session, threads: Sequence[Thread], now: datetime
) -> dict[Thread, ThreadPlans]:
    account_ids = {thread.account_id for thread in threads}
    source_rows = session.execute(
        select(Plan, PlanSource.thread_id)
        .join(PlanSource)
        .where(
            PlanSource.account_id.in_(account_ids),
            PlanSource.thread_id.in_([thread.id for thread in threads]),
        )
        .distinct()
        .order_by(Plan.starts_at, Plan.id)
    )
    plans_by_key: defaultdict[tuple[UUID, str], list[Plan]] = defaultdict(list)
    for plan, thread_id in source_rows:
        plans_by_key[plan.account_id, thread_id].append(plan)
    malformed_invites = session.scalars(
        select(MalformedInvite).where(
            MalformedInvite.account_id.in_(account_ids),
            MalformedInvite.message_id.in_([thread.message_id for thread in threads]),
        )
    )
    malformed_keys = {(invite.account_id, invite.message_id) for invite in malformed_invites}
    return {
        thread: ThreadPlans(
            plans=[
                build_suggestion(plan, now)
                for plan in plans_by_key[thread.account_id, thread.id][-MAX_CARD_PLAN_COUNT:]
            ],
            has_malformed_invite=(thread.account_id, thread.message_id) in malformed_keys,
        )
        for thread in threads
    }


def build_suggestion(plan: Plan, now: datetime) -> PlanSuggestion:
    start = (find_upcoming_start(plan, now) or plan.starts_at).astimezone(UTC)
    end = plan.ends_at and plan.ends_at + (start - plan.starts_at)
    frequency = get_frequency(plan.recurrence)
    organizer = plan.organizer_name or plan.organizer_address or ""
    is_added = plan.status == PlanStatus.ADDED
    is_behind = plan.synced_version < plan.version or plan.has_kept_event
    return PlanSuggestion(
        id=plan.id,
        account_id=plan.account_id,
        thread_id=plan.thread_id,
        version=plan.version,
        status=plan.status,
        kind=plan.category.kind,
        category=plan.category,
        title=plan.title,
        start=PlanTime(at=start, time_zone=plan.start_time_zone, city=plan.start_city),
        end=PlanTime(at=end, time_zone=plan.end_time_zone, city=plan.end_city) if end else None,
        is_all_day=plan.is_all_day,
        recurrence=(
            PlanRecurrence(frequency=frequency, interval=get_interval(plan.recurrence))
            if frequency
            else None
        ),
        location=plan.location,
        party_size=plan.party_size,
        invite=PlanInvite(organizer=organizer, response=plan.response) if plan.is_invite else None,
        is_cancelled=plan.is_cancelled,
        previous_start_at=plan.previous_starts_at,
        previous_location=plan.previous_location,
        is_calendar_outdated=is_added and plan.owns_event and is_behind,
        has_kept_event=is_added and plan.has_kept_event,
    )

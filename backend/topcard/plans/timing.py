"""How long a plan lasts, and which of its occurrences comes next."""

from datetime import datetime, timedelta

from topcard.analysis.plans import PlanCategory
from topcard.analysis.plans.recurrence import find_next_start
from topcard.plans.models import Plan

DEFAULT_DURATION = timedelta(hours=1)
DEFAULT_DURATIONS = dict.fromkeys(
    (PlanCategory.FLIGHT, PlanCategory.RESTAURANT, PlanCategory.TICKET), timedelta(hours=2)
)
SERIES_LIFETIME = timedelta(days=366)
"""How long after its newest message a recurring plan stays current."""


def compute_duration(plan: Plan) -> timedelta:
    if plan.ends_at is None:
        return DEFAULT_DURATIONS.get(plan.category, DEFAULT_DURATION)
    return plan.ends_at - plan.starts_at


def compute_expiry(plan: Plan) -> datetime:
    end = plan.starts_at + compute_duration(plan)
    return max(end, plan.stated_at) + SERIES_LIFETIME if plan.recurrence else end


def find_upcoming_start(plan: Plan, now: datetime) -> datetime | None:
    """Return the local start of the first occurrence that has not ended, if any."""
    return find_next_start(plan.local_start, plan.recurrence, after=now - compute_duration(plan))

"""Chooses the most reliable source of plans in an email."""

from collections import Counter
from dataclasses import replace

from topcard.analysis.plans.calendar_parts import read_calendar_parts
from topcard.analysis.plans.reservations import read_reservations
from topcard.analysis.plans.types import MAX_PLANS_PER_MESSAGE, ExtractedPlan, normalize_field
from topcard.analysis.types import AnalysisInput


def extract_plans(analysis_input: AnalysisInput) -> tuple[ExtractedPlan, ...]:
    """Return the email's invites, or else its other plans that had not ended on receipt."""
    message, user_zone = analysis_input.message, analysis_input.time_zone
    calendar_plans = read_calendar_parts(message.calendar_parts, user_zone).plans
    plans = [plan for plan in calendar_plans if plan.is_invite]
    if not plans:
        candidates = read_reservations(message.html or "", user_zone) or calendar_plans
        plans = [plan for plan in candidates if not _has_ended(plan, analysis_input)]
    titled_plans = [
        replace(plan, title=normalize_field(plan.title or message.subject)) for plan in plans
    ]
    return _assign_unique_legs(titled_plans)[:MAX_PLANS_PER_MESSAGE]


def _has_ended(plan: ExtractedPlan, analysis_input: AnalysisInput) -> bool:
    is_recurring = plan.calendar_entry is not None and bool(plan.calendar_entry.recurrence)
    return not is_recurring and (plan.end or plan.start) < analysis_input.received_at


def _assign_unique_legs(plans: list[ExtractedPlan]) -> tuple[ExtractedPlan, ...]:
    """Merge one booking's per-passenger copies, and number the plans that share a `leg`."""
    unique_plans = {(plan.title, plan.start, plan.calendar_entry): plan for plan in plans}
    counts: Counter[tuple[str | None, str]] = Counter()
    numbered_plans = []
    for plan in sorted(unique_plans.values(), key=lambda plan: plan.start):
        index = counts[plan.reference, plan.leg]
        counts[plan.reference, plan.leg] += 1
        numbered_plans.append(replace(plan, leg=f"{plan.leg}#{index}") if index else plan)
    return tuple(numbered_plans)

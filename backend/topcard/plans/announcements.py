"""Tells the user what automatic adding did after a plan changed."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.notifications.schemas import NotificationContent, NotificationKind, PlansTarget
from topcard.notifications.service import send_notification
from topcard.plans.models import Plan
from topcard.preferences.service import get_time_zone


def announce_change(session: Session, account: Account, plan: Plan, now: datetime) -> None:
    heading = "Cancelled" if plan.is_cancelled else "Changed"
    content = NotificationContent(
        id=f"plan:{plan.id}:{plan.version}",
        kind=NotificationKind.PLAN,
        title=f"{heading}: {plan.title}",
        body=_describe_change(plan, get_time_zone(session, account.user_id)),
        target=PlansTarget(),
    )
    send_notification(session, account.user_id, content, now, account_id=account.id)


def _describe_change(plan: Plan, user_zone: ZoneInfo) -> str:
    start = _format_time(plan, plan.starts_at, user_zone)
    if plan.is_cancelled:
        note = " The event is still in your calendar." if plan.calendar_event_id else ""
        return f"It was planned for {start}.{note}"
    sentences = []
    if plan.previous_starts_at is not None:
        previous_start = _format_time(plan, plan.previous_starts_at, user_zone)
        sentences.append(f"Now {start}, instead of {previous_start}.")
    if plan.previous_location is not None and plan.location is not None:
        sentences.append(f"Now at {plan.location}.")
    sentences.append(
        "The event in your calendar was left as it is."
        if plan.has_kept_event
        else "Your calendar is up to date."
    )
    return " ".join(sentences)


def _format_time(plan: Plan, moment: datetime, user_zone: ZoneInfo) -> str:
    """A booking is in the time of its place, and a meeting in the user's."""
    is_local = plan.is_all_day or plan.start_city is not None
    local = moment.astimezone(ZoneInfo(plan.start_time_zone) if is_local else user_zone)
    day = f"{local:%a} {local.day} {local:%b}"
    if plan.is_all_day:
        return day
    is_other_zone = local.utcoffset() != moment.astimezone(user_zone).utcoffset()
    return f"{day}, {local:%H:%M}" + (f" {plan.start_city} time" if is_other_zone else "")

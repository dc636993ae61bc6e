"""Applies a newer statement of a plan to its stored row."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from topcard.google.calendar_interfaces import InviteResponse
from topcard.plans.models import Plan, PlanStatus, StoredAmendment
from topcard.plans.timing import compute_expiry

_SOURCE_COLUMN_NAMES = ("thread_id", "sender_address", "is_authenticated", "stated_at", "sequence")
_TIME_COLUMN_NAMES = ("starts_at", "ends_at", "start_time_zone", "end_time_zone", "is_all_day")
_DETAIL_COLUMN_NAMES = (
    *("title", "location", "category", "leg", "flight_number", "start_city", "end_city"),
    *("party_size", "recurrence", "is_structured"),
)
_VERSIONED_COLUMN_NAMES = (
    *("title", "location", "starts_at", "ends_at", "is_all_day", "recurrence", "is_cancelled"),
)


def is_superseded(stated: Plan, stored: Plan) -> bool:
    # Unverified mail must not be able to block the real sender with a high sequence number.
    if not stored.is_authenticated:
        return False
    stated_sequence = stated.sequence if stated.uid else stored.sequence
    return (stated_sequence, stated.stated_at) < (stored.sequence, stored.stated_at)


def apply_statement(stored: Plan, stated: Plan, user_zone: ZoneInfo) -> bool:
    """Update `stored` from `stated`, and return whether that made a new version."""
    before = _take_snapshot(stored)
    if stated.is_structured:
        _copy_columns(stated, stored, _TIME_COLUMN_NAMES + _DETAIL_COLUMN_NAMES)
        stored.is_cancelled = stated.is_cancelled
    else:
        _apply_prose(stored, stated, user_zone)
    stored.reference = stored.reference or stated.reference
    _copy_columns(stated, stored, _SOURCE_COLUMN_NAMES)
    is_new_version = _finish_version(stored, before)
    stored.is_certain = stated.is_certain or (stored.is_certain and not is_new_version)
    return is_new_version


def apply_amendment(stored: Plan, amendment: StoredAmendment) -> bool:
    """Update `stored` from `amendment`, and return whether that made a new version."""
    before = _take_snapshot(stored)
    if amendment.is_cancelled:
        stored.is_cancelled = True
    elif amendment.new_time is not None and not stored.is_all_day:
        start = stored.local_start
        day = amendment.new_date or start.date()
        _move_start(stored, datetime.combine(day, amendment.new_time, start.tzinfo))
    stored.thread_id, stored.stated_at = amendment.thread_id, amendment.stated_at
    was_confirmed = stored.is_certain or stored.status == PlanStatus.ADDED
    stored.is_certain = was_confirmed and amendment.is_certain
    return _finish_version(stored, before)


def _apply_prose(stored: Plan, stated: Plan, user_zone: ZoneInfo) -> None:
    """Prose often repeats a plan with fewer details, so only what it states is taken."""
    previous_start = stored.starts_at
    start = stated.local_start
    if stated.start_city is None and stated.start_time_zone == user_zone.key:
        start = start.replace(tzinfo=ZoneInfo(stored.start_time_zone))
    has_same_day = start.date() == stored.local_start.date()
    omits_known_time = stated.is_all_day and not stored.is_all_day and has_same_day
    has_both_ends = stated.ends_at is not None and start == stated.starts_at
    if not (stated.is_all_day or stored.is_all_day or has_both_ends):
        _move_start(stored, start)
    elif not omits_known_time:
        _copy_columns(stated, stored, _TIME_COLUMN_NAMES)
    is_new_location = stated.location and stated.location not in (stored.location or "")
    if is_new_location and not stored.is_structured:
        stored.title, stored.location = stated.title, stated.location
    if stated.flight_number not in (None, stored.flight_number) and stated.end_city:
        stored.title, stored.flight_number = stated.title, stated.flight_number
    has_moved = stored.starts_at != previous_start
    stored.is_cancelled = stated.is_cancelled or (stored.is_cancelled and not has_moved)


def _move_start(plan: Plan, start: datetime) -> None:
    """Keep the duration."""
    if plan.ends_at is not None:
        plan.ends_at += start.astimezone(UTC) - plan.starts_at
    plan.starts_at = start.astimezone(UTC)


def _copy_columns(source: Plan, target: Plan, names: tuple[str, ...]) -> None:
    """A cancellation may omit details, which the target then keeps."""
    for name in names:
        value = getattr(source, name)
        if value or not (source.is_cancelled and name in _DETAIL_COLUMN_NAMES):
            setattr(target, name, value)


def _take_snapshot(plan: Plan) -> Plan:
    return Plan(**{name: getattr(plan, name) for name in _VERSIONED_COLUMN_NAMES})


def _finish_version(plan: Plan, before: Plan) -> bool:
    plan.expires_at = compute_expiry(plan)
    if all(getattr(plan, name) == getattr(before, name) for name in _VERSIONED_COLUMN_NAMES):
        return False
    has_moved = plan.starts_at != before.starts_at
    plan.version += 1
    plan.previous_starts_at = before.starts_at if has_moved else None
    plan.previous_location = before.location if plan.location != before.location else None
    if has_moved and plan.is_invite:
        plan.response = InviteResponse.NEEDS_ACTION
        if plan.status == PlanStatus.DISMISSED:
            plan.status = PlanStatus.PENDING
    return True

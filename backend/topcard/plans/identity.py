"""Decides which stored plan a message is about, and whether its sender may change it."""

from collections.abc import Sequence
from datetime import timedelta

from topcard.analysis.plans.types import JOURNEY_CATEGORIES, PlanCategory
from topcard.plans.models import Plan, StoredAmendment

# Anyone can get an authenticated address at these domains.
PUBLIC_MAIL_PROVIDERS = frozenset(
    {
        *("aol", "fastmail", "gmail", "gmx", "googlemail", "hotmail", "icloud", "live", "mac"),
        *("me", "msn", "outlook", "proton", "protonmail", "qq", "web", "yahoo", "yandex", "zoho"),
    }
)
MAX_JOURNEY_SHIFT = timedelta(hours=12)
"""A journey without a stated route is another leg when it starts further away than this."""


def is_same_sender(plan: Plan, sender_address: str) -> bool:
    """A booking belongs to its sender's domain; any other plan to the address itself."""
    if sender_address in (plan.sender_address, plan.organizer_address):
        return True
    if plan.reference is None:
        return False
    parent, child = sorted(
        (address.rpartition("@")[2] for address in (plan.sender_address, sender_address)), key=len
    )
    is_public = parent.partition(".")[0] in PUBLIC_MAIL_PROVIDERS
    return "." in parent and not is_public and f".{child}".endswith(f".{parent}")


def match_plans(stated_plans: Sequence[Plan], stored_plans: Sequence[Plan]) -> dict[Plan, Plan]:
    """Map each stated plan to the stored plan that it may update, nearest starts first."""
    pairs = [
        (stated, stored)
        for stated in stated_plans
        for stored in stored_plans
        if stated.is_authenticated
        and is_same_sender(stored, stated.sender_address)
        and _has_same_identity(stated, stored)
    ]
    matches: dict[Plan, Plan] = {}
    for stated, stored in sorted(
        pairs, key=lambda pair: abs(pair[0].starts_at - pair[1].starts_at)
    ):
        if stated not in matches and stored not in matches.values():
            matches[stated] = stored
    return matches


def is_duplicate(stated: Plan, stored: Plan) -> bool:
    """Return True when `stated`, from a sender who cannot update `stored`, only repeats it."""
    if stated.is_authenticated and not stored.is_authenticated:
        return False
    if stated.is_invite and stated.uid != stored.uid:
        return False
    is_related = stated.thread_id == stored.thread_id or stated.title == stored.title
    return stated.starts_at == stored.starts_at and (is_related or shares_reference(stated, stored))


def shares_reference(first: Plan, second: Plan) -> bool:
    return bool(
        (first.uid and first.uid == second.uid)
        or (first.reference and first.reference == second.reference)
    )


def find_amended_plans(amendment: StoredAmendment, plans: Sequence[Plan]) -> list[Plan]:
    """Only a cancellation with a reference can apply to several plans."""
    candidates = [
        plan
        for plan in plans
        if not plan.is_invite
        and plan.stated_at <= amendment.stated_at < plan.expires_at
        and is_same_sender(plan, amendment.sender_address)
        and amendment.flight_number in (None, plan.flight_number)
        and (
            plan.reference == amendment.reference
            if amendment.reference
            else plan.thread_id == amendment.thread_id
        )
    ]
    is_whole_booking = amendment.is_cancelled and amendment.reference is not None
    return candidates if is_whole_booking or len(candidates) == 1 else []


def _has_same_identity(stated: Plan, stored: Plan) -> bool:
    if stated.is_invite or stored.is_invite or (stated.uid and stated.uid == stored.uid):
        return (stated.uid, stated.original_starts_at, stated.organizer_address) == (
            stored.uid,
            stored.original_starts_at,
            stored.organizer_address,
        )
    if stated.reference and stored.reference:
        return stated.reference == stored.reference and _is_same_leg(stated, stored)
    if stated.starts_at == stored.starts_at and stated.category == stored.category:
        return True
    is_in_same_thread = stated.thread_id == stored.thread_id and not (stated.uid and stored.uid)
    return is_in_same_thread and (stated.category, stated.leg) == (stored.category, stored.leg)


def _is_same_leg(stated: Plan, stored: Plan) -> bool:
    if stated.category != stored.category:
        return PlanCategory.OTHER in (stated.category, stored.category)
    if stated.category not in JOURNEY_CATEGORIES:
        return True
    if stated.flight_number and stated.flight_number == stored.flight_number:
        return stated.start_city in (None, stored.start_city) or stored.start_city is None
    if stated.title == stored.title or (stated.leg == stored.leg and "-" in stated.leg):
        return True
    cities = (stated.start_city, stated.end_city)
    if all(cities) and cities == (stored.start_city, stored.end_city):
        return True
    has_route = all("-" in plan.leg for plan in (stated, stored))
    return not has_route and abs(stated.starts_at - stored.starts_at) <= MAX_JOURNEY_SHIFT

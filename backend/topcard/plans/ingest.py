"""Stores the plans, changes and cancellations of one message. The account lock is held."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import UTC, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.analysis.plans import ExtractedPlan
from topcard.analysis.plans.calendar_parts import read_calendar_parts
from topcard.analysis.plans.prose.amendments import find_amendment
from topcard.analysis.plans.types import CalendarEntry
from topcard.analysis.types import AnalysisInput
from topcard.messages.labels import PROMOTIONS, SPAM
from topcard.messages.models import Message
from topcard.mime.types import ParsedMessage
from topcard.plans import identity
from topcard.plans.models import MalformedInvite, Plan, PlanSource, PlanStatus, StoredAmendment
from topcard.plans.queries import publish_plan_change
from topcard.plans.timing import compute_expiry
from topcard.plans.versions import apply_amendment, apply_statement, is_superseded
from topcard.preferences.service import get_time_zone


def store_plans(
    session: Session,
    account: Account,
    message: Message,
    parsed: ParsedMessage,
    extracted_plans: Sequence[ExtractedPlan],
    now: datetime,
) -> None:
    """Safe to repeat for the same message."""
    if not message.has_body or message.is_outgoing or SPAM in message.labels:
        return
    user_zone = get_time_zone(session, account.user_id)
    if not extracted_plans and read_calendar_parts(parsed.calendar_parts, user_zone).is_malformed:
        session.merge(MalformedInvite(account_id=account.id, message_id=message.id))
    stated_plans = [_build_plan(account, message, parsed, plan) for plan in extracted_plans]
    is_structured = any(plan.is_structured for plan in stated_plans)
    amendment = None if is_structured else _build_amendment(message, parsed, user_zone)
    # Prose could copy a login code into a title or a reference, out of the purge's reach.
    if (not stated_plans and amendment is None) or (message.login_code and not is_structured):
        return

    stored_plans = session.scalars(
        select(Plan).where(Plan.account_id == account.id, Plan.expires_at > message.received_at)
    ).all()
    matches = identity.match_plans(stated_plans, stored_plans)
    changed_plans = [
        stored
        for stated, stored in matches.items()
        if not is_superseded(stated, stored) and apply_statement(stored, stated, user_zone)
    ]
    stated_by_message = list(matches.values())
    if amendment is not None and not matches:
        session.merge(amendment)
        stated_by_message = identity.find_amended_plans(amendment, stored_plans)
        changed_plans = [plan for plan in stated_by_message if apply_amendment(plan, amendment)]
    if matches or not stated_by_message:
        unmatched_plans = [plan for plan in stated_plans if plan not in matches]
        stated_by_message += _insert_plans(session, unmatched_plans, stored_plans)

    for plan in changed_plans:
        plan.is_announcement_pending = message.is_arrival and plan.status == PlanStatus.ADDED
    for plan in stated_by_message:
        plan.sync_due_at = now
        _link_source(session, plan, message.id, message.thread_id)
        publish_plan_change(session, account, plan)


def _insert_plans(
    session: Session, stated_plans: Sequence[Plan], stored_plans: Sequence[Plan]
) -> list[Plan]:
    new_plans = []
    for stated in stated_plans:
        if any(identity.is_duplicate(stated, stored) for stored in stored_plans):
            continue
        is_quoting_other_sender = any(
            identity.shares_reference(stated, stored)
            and stored.is_authenticated
            and not identity.is_same_sender(stored, stated.sender_address)
            for stored in stored_plans
        )
        stated.is_certain = stated.is_certain and not is_quoting_other_sender
        # An occurrence of an imported series is part of that private copy.
        stated.owns_event = stated.is_invite and any(
            stored.owns_event and stored.uid == stated.uid for stored in stored_plans
        )
        new_plans.append(stated)
    session.add_all(new_plans)
    session.flush()
    if new_plans:
        _apply_later_amendments(session, new_plans)
    return new_plans


def _apply_later_amendments(session: Session, new_plans: Sequence[Plan]) -> None:
    amendments = session.scalars(
        select(StoredAmendment)
        .where(
            StoredAmendment.account_id == new_plans[0].account_id,
            StoredAmendment.stated_at > new_plans[0].stated_at,
        )
        .order_by(StoredAmendment.stated_at)
    ).all()
    for amendment in amendments:
        for plan in identity.find_amended_plans(amendment, new_plans):
            apply_amendment(plan, amendment)
            _link_source(session, plan, amendment.message_id, amendment.thread_id)


def _link_source(session: Session, plan: Plan, message_id: str, thread_id: str) -> None:
    session.merge(
        PlanSource(
            account_id=plan.account_id, message_id=message_id, plan_id=plan.id, thread_id=thread_id
        )
    )


def _get_statement_time(message: Message, parsed: ParsedMessage) -> datetime:
    """Delayed mail keeps its `Date`, whereas a future `Date` must not outrank later mail."""
    return min(parsed.sent_at or message.received_at, message.received_at)


def _build_amendment(
    message: Message, parsed: ParsedMessage, user_zone: ZoneInfo
) -> StoredAmendment | None:
    if not message.is_authenticated or PROMOTIONS in message.labels:
        return None
    amendment = find_amendment(AnalysisInput(parsed, message.received_at, user_zone))
    if amendment is None:
        return None
    return StoredAmendment(
        account_id=message.account_id,
        message_id=message.id,
        thread_id=message.thread_id,
        sender_address=message.sender_address,
        stated_at=_get_statement_time(message, parsed),
        **asdict(amendment),
    )


def _build_plan(
    account: Account, message: Message, parsed: ParsedMessage, extracted: ExtractedPlan
) -> Plan:
    """Return an unsaved row."""
    entry = extracted.calendar_entry or CalendarEntry(uid="")
    is_trusted = message.is_authenticated and PROMOTIONS not in message.labels
    own_addresses = (
        address for address in entry.attendee_addresses if address in account.own_addresses
    )
    plan = Plan(
        id=uuid4(),
        account_id=account.id,
        thread_id=message.thread_id,
        sender_address=message.sender_address,
        is_authenticated=message.is_authenticated,
        stated_at=_get_statement_time(message, parsed),
        is_certain=extracted.is_certain and is_trusted,
        is_structured=extracted.is_structured,
        category=extracted.category,
        reference=extracted.reference,
        leg=extracted.leg,
        flight_number=extracted.flight_number,
        title=extracted.title,
        starts_at=extracted.start.astimezone(UTC),
        ends_at=extracted.end and extracted.end.astimezone(UTC),
        start_time_zone=_get_zone_name(extracted.start),
        end_time_zone=_get_zone_name(extracted.end or extracted.start),
        start_city=extracted.start_city,
        end_city=extracted.end_city,
        is_all_day=extracted.is_all_day,
        location=extracted.location,
        party_size=extracted.party_size,
        is_cancelled=extracted.is_cancelled,
        uid=entry.uid or None,
        sequence=entry.sequence,
        original_starts_at=entry.recurrence_id and entry.recurrence_id.astimezone(UTC),
        recurrence=list(entry.recurrence),
        organizer_address=entry.organizer.address if entry.organizer else None,
        organizer_name=entry.organizer.name if entry.organizer else None,
        attendee_address=next(own_addresses, account.email) if entry.is_invite else None,
    )
    plan.expires_at = compute_expiry(plan)
    return plan


def _get_zone_name(moment: datetime) -> str:
    """A language model may give only an offset."""
    return moment.tzinfo.key if isinstance(moment.tzinfo, ZoneInfo) else "UTC"

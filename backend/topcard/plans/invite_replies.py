"""Emails the organiser an iCalendar REPLY (RFC 5546), for an invite that Google does not track."""

from datetime import datetime

from icalendar import Calendar, Event

from topcard.accounts.models import Account
from topcard.context import AppContext
from topcard.google.calendar_interfaces import InviteResponse
from topcard.mime.builder import OutgoingMessage
from topcard.mime.types import Address
from topcard.plans.events import get_original_start
from topcard.plans.models import Plan
from topcard.plans.schemas import RsvpAction
from topcard.replies.send_once import send_message_once

_SUBJECT_PREFIXES = {
    InviteResponse.ACCEPTED: "Accepted",
    InviteResponse.TENTATIVE: "Tentatively accepted",
    InviteResponse.DECLINED: "Declined",
}


def send_invite_reply(
    context: AppContext, account: Account, plan: Plan, action: RsvpAction
) -> None:
    prefix = _SUBJECT_PREFIXES[action.response]
    sender = Address(plan.attendee_address or account.email, account.name)
    message = OutgoingMessage(
        sender=sender,
        to=(Address(plan.organizer_address or "", plan.organizer_name or ""),),
        subject=f"{prefix}: {plan.title}",
        text=f"{sender.name or sender.address} has {prefix.lower()} this invitation.",
        calendar_reply=_build_calendar_reply(plan, sender, action.response, context.get_now()),
    )
    send_message_once(context, account.id, action.id, lambda _gmail: message)


def _build_calendar_reply(
    plan: Plan, attendee: Address, response: InviteResponse, now: datetime
) -> str:
    event = Event()
    event.add("UID", plan.uid)
    event.add("SEQUENCE", plan.sequence)
    event.add("DTSTAMP", now)
    event.add("SUMMARY", plan.title)
    # UTC times need no VTIMEZONE.
    event.add("DTSTART", plan.local_start.date() if plan.is_all_day else plan.starts_at)
    if plan.original_starts_at is not None:
        original_start = get_original_start(plan) if plan.is_all_day else plan.original_starts_at
        event.add("RECURRENCE-ID", original_start)
    event.add("ORGANIZER", f"mailto:{plan.organizer_address}")
    parameters = {"CN": attendee.name, "PARTSTAT": response.upper()}
    event.add("ATTENDEE", f"mailto:{attendee.address}", parameters)
    calendar = Calendar()
    calendar.add("PRODID", "-//Topcard//Topcard//EN")
    calendar.add("VERSION", "2.0")
    calendar.add("METHOD", "REPLY")
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")

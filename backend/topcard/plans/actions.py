"""The queued actions on a plan. Each applies at most once for its id."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from topcard.accounts.models import Account
from topcard.actions.log import lock_action
from topcard.actions.models import ActionStatus
from topcard.context import AppContext
from topcard.errors import InvalidInputError
from topcard.google.calendar_interfaces import Attendee, CalendarEvent
from topcard.plans import calendar_sync
from topcard.plans.errors import PlanCancelledError
from topcard.plans.invite_replies import send_invite_reply
from topcard.plans.models import Plan, PlanStatus
from topcard.plans.queries import build_suggestion, get_user_plan, lock_plan, publish_plan_change
from topcard.plans.schemas import DismissPlanAction, PlanAction, PlanSuggestion, RsvpAction


def add_plan(context: AppContext, user_id: UUID, action: PlanAction) -> None:
    """Put the plan on the calendar, or apply its newest version to the event."""
    started = _start_action(context, user_id, action, "add_plan")
    if started is None:
        return
    account, plan = started
    _require_active(plan)
    with calendar_sync.open_calendar(context, account) as calendar:
        link = calendar_sync.sync_event(context, calendar, plan, is_user_request=True)
    with _finish_action(context, plan, action, "add_plan") as current:
        if current is not None and link is not None:
            calendar_sync.record_link(current, link, plan.version)


def set_plan_dismissed(context: AppContext, user_id: UUID, action: DismissPlanAction) -> None:
    """Hide or show the plan. Its event, if any, stays on the calendar."""
    started = _start_action(context, user_id, action, "dismiss_plan")
    if started is None:
        return
    with _finish_action(context, started[1], action, "dismiss_plan") as current:
        if current is not None:
            shown_status = PlanStatus.ADDED if current.calendar_event_id else PlanStatus.PENDING
            current.status = PlanStatus.DISMISSED if action.is_dismissed else shown_status


def respond_to_invite(context: AppContext, user_id: UUID, action: RsvpAction) -> None:
    started = _start_action(context, user_id, action, "rsvp")
    if started is None:
        return
    account, plan = started
    if not plan.is_invite:
        raise InvalidInputError(f"Plan {plan.id} is not an invite.")
    _require_active(plan)
    with calendar_sync.open_calendar(context, account) as calendar:
        event = calendar_sync.find_invite_event(calendar, plan)
        is_sent_by_google = False
        if isinstance(event, CalendarEvent):
            link = calendar_sync.link_event(calendar, plan, event, overwrites_edits=False)
            if event.own_attendee is not None:
                is_sent_by_google = not plan.owns_event
                attendee = Attendee(event.own_attendee.address, action.response)
                calendar.set_response(event.id, attendee, sends_updates=is_sent_by_google)
        else:
            link = calendar_sync.import_invite(context, calendar, plan, action.response)
    if not is_sent_by_google:
        send_invite_reply(context, account, plan, action)
    with _finish_action(context, plan, action, "rsvp") as current:
        if current is not None:
            calendar_sync.record_link(current, link, plan.version)
            calendar_sync.record_response(current, action.response)


def get_suggestion(context: AppContext, user_id: UUID, plan_id: UUID) -> PlanSuggestion:
    with context.begin_transaction() as session:
        return build_suggestion(get_user_plan(session, user_id, plan_id)[1], context.get_now())


def _require_active(plan: Plan) -> None:
    if plan.is_cancelled:
        raise PlanCancelledError(f"Plan {plan.id} was cancelled.")


def _start_action(
    context: AppContext, user_id: UUID, action: PlanAction, kind: str
) -> tuple[Account, Plan] | None:
    """Return None when the action has been applied before."""
    with context.begin_transaction() as session:
        account, plan = get_user_plan(session, user_id, action.plan_id)
        record = lock_action(
            session, user_id, action.id, kind, context.get_now(), account_id=account.id
        )
        return (account, plan) if record.status == ActionStatus.STARTED else None


@contextmanager
def _finish_action(
    context: AppContext, plan: Plan, action: PlanAction, kind: str
) -> Iterator[Plan | None]:
    """Yield the locked plan to change; None when a concurrent request has finished first."""
    with context.begin_transaction() as session:
        account, current = lock_plan(session, plan)
        record = lock_action(session, account.user_id, action.id, kind, context.get_now())
        yield current if record.status == ActionStatus.STARTED else None
        record.status = ActionStatus.APPLIED
        publish_plan_change(session, account, current)

from uuid import UUID

from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.plans import actions
from topcard.plans.calendar_check import check_calendar
from topcard.plans.queries import list_upcoming_plans
from topcard.plans.schemas import (
    CalendarCheck,
    DismissPlanAction,
    PlanAction,
    PlanList,
    PlanSuggestion,
    RsvpAction,
)

router = APIRouter(tags=["plans"])


@router.get("/plans")
def list_plans(context: Context, user_id: UserId) -> PlanList:
    with context.begin_transaction() as session:
        return PlanList(plans=list_upcoming_plans(session, user_id, context.get_now()))


@router.get("/plans/{plan_id}/calendar")
def get_calendar_check(context: Context, user_id: UserId, plan_id: UUID) -> CalendarCheck:
    return check_calendar(context, user_id, plan_id)


@router.post("/actions/add_plan")
def add_plan(context: Context, user_id: UserId, action: PlanAction) -> PlanSuggestion:
    actions.add_plan(context, user_id, action)
    return actions.get_suggestion(context, user_id, action.plan_id)


@router.post("/actions/dismiss_plan")
def dismiss_plan(context: Context, user_id: UserId, action: DismissPlanAction) -> PlanSuggestion:
    actions.set_plan_dismissed(context, user_id, action)
    return actions.get_suggestion(context, user_id, action.plan_id)


@router.post("/actions/rsvp")
def respond_to_invite(context: Context, user_id: UserId, action: RsvpAction) -> PlanSuggestion:
    actions.respond_to_invite(context, user_id, action)
    return actions.get_suggestion(context, user_id, action.plan_id)

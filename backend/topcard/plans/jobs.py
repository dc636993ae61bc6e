"""Automatic adding, and the removal of plans that are long over."""

import logging
from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.accounts.queries import get_account
from topcard.context import AppContext
from topcard.errors import AppError, NotFoundError
from topcard.google.errors import GoogleError, ReauthRequiredError, TransientError
from topcard.leases import claim_due_row, release_lease
from topcard.messages.models import Thread
from topcard.plans import calendar_sync
from topcard.plans.announcements import announce_change
from topcard.plans.errors import CalendarScopeMissingError
from topcard.plans.models import Plan, PlanStatus
from topcard.plans.queries import lock_plan, publish_plan_change
from topcard.preferences.service import get_preferences

ACCESS_RETRY_DELAY = timedelta(minutes=5)
MIN_RETRY_DELAY = timedelta(seconds=30)
EXPIRED_PLAN_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


def sync_next_plan(context: AppContext) -> bool:
    plan = claim_due_row(context, Plan, Plan.sync_due_at)
    if plan is None:
        return False
    # The account may be removed at any point.
    with suppress(NotFoundError):
        _sync_plan(context, plan)
    return True


def delete_expired_plans(context: AppContext) -> bool:
    with context.begin_transaction() as session:
        cutoff = context.get_now() - EXPIRED_PLAN_RETENTION
        session.execute(delete(Plan).where(Plan.expires_at < cutoff))
    return False


def _sync_plan(context: AppContext, plan: Plan) -> None:
    now = context.get_now()
    with context.begin_transaction() as session:
        account = get_account(session, plan.account_id)
        needs_sync = _needs_automatic_sync(session, account, plan, now)
    if not needs_sync:
        release_lease(context, plan, Plan.sync_due_at, None)
        return
    try:
        with calendar_sync.open_calendar(context, account) as calendar:
            link = calendar_sync.sync_event(context, calendar, plan, is_user_request=False)
    except TransientError as error:
        delay = max(MIN_RETRY_DELAY, timedelta(seconds=error.retry_after_seconds))
        release_lease(context, plan, Plan.sync_due_at, now + delay)
    except (ReauthRequiredError, CalendarScopeMissingError):
        release_lease(context, plan, Plan.sync_due_at, now + ACCESS_RETRY_DELAY)
    except (GoogleError, AppError) as error:
        logger.warning("Plan %s stays manual after %s.", plan.id, type(error).__name__)
        release_lease(context, plan, Plan.sync_due_at, None)
    else:
        _record_sync(context, plan, link)


def _needs_automatic_sync(session: Session, account: Account, plan: Plan, now: datetime) -> bool:
    if not get_preferences(session, account.user_id).auto_calendar or plan.expires_at <= now:
        return False
    if plan.status == PlanStatus.ADDED:
        return plan.synced_version < plan.version and (plan.is_certain or plan.is_cancelled)
    thread = session.get(Thread, (plan.account_id, plan.thread_id))
    return (
        plan.status == PlanStatus.PENDING
        and plan.is_certain
        and not plan.is_cancelled
        and thread is not None
        and not thread.is_discarded
    )


def _record_sync(context: AppContext, plan: Plan, link: calendar_sync.EventLink | None) -> None:
    with context.begin_transaction() as session:
        account, current = lock_plan(session, plan)
        if link is not None:
            calendar_sync.record_link(current, link, plan.version)
        elif not current.is_cancelled:
            # Deleting the event is how the user declines a plan in their calendar.
            current.status, current.calendar_event_id = PlanStatus.DISMISSED, None
        else:
            current.calendar_event_id, current.synced_version = None, plan.version
        if current.version == plan.version:
            current.sync_due_at = None
            if current.is_announcement_pending and current.status == PlanStatus.ADDED:
                announce_change(session, account, current, context.get_now())
            current.is_announcement_pending = False
        publish_plan_change(session, account, current)

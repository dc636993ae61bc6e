"""Every route of the API."""

from fastapi import APIRouter

from topcard import health
from topcard.accounts import router as accounts
from topcard.auth import router as auth
from topcard.backlog import router as backlog
from topcard.errors import ErrorResponse
from topcard.events import router as events
from topcard.notifications import router as notifications
from topcard.plans import router as plans
from topcard.preferences import router as preferences
from topcard.reading import router as reading
from topcard.replies import router as replies
from topcard.search import router as search
from topcard.senders import router as senders
from topcard.sync import router as sync
from topcard.triage import action_router as triage_actions
from topcard.triage import router as triage
from topcard.unsubscribe import router as unsubscribe

router = APIRouter(responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}})

router.include_router(accounts.router)
router.include_router(auth.router)
router.include_router(backlog.router)
router.include_router(events.router)
router.include_router(health.router)
router.include_router(notifications.router)
router.include_router(plans.router)
router.include_router(preferences.router)
router.include_router(reading.router)
router.include_router(replies.router)
router.include_router(search.router)
router.include_router(senders.router)
router.include_router(sync.router)
router.include_router(triage.router)
router.include_router(triage_actions.router)
router.include_router(unsubscribe.router)

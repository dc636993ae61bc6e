"""The demo-control routes. They need no session, so they exist only in development."""

from fastapi import APIRouter

from dev.routers import calendar, clock, faults, mailboxes, messages, reset, sign_in, unsubscribe

router = APIRouter(prefix="/dev", tags=["dev"])
router.include_router(calendar.router)
router.include_router(clock.router)
router.include_router(faults.router)
router.include_router(mailboxes.router)
router.include_router(messages.router)
router.include_router(reset.router)
router.include_router(sign_in.router)
router.include_router(unsubscribe.router)

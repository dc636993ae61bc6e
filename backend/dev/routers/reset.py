"""Returns the database, the fake Google and the clock to a fresh install."""

from datetime import UTC, datetime, timedelta

from fastapi import APIRouter, HTTPException
from pydantic import AwareDatetime, BaseModel

from dev.database import DEVELOPMENT_DATABASE_NAME
from dev.demo_mailboxes import add_demo_mailboxes
from dev.environment import Environment
from test.fakes.google.mailbox import STATE_LOCK
from test.support.database import delete_all_rows

router = APIRouter()


class ResetRequest(BaseModel):
    demo_mailboxes: bool = True
    now: AwareDatetime | None = None
    """Defaults to the system time."""


@router.post("/reset", status_code=204)
def reset_environment(environment: Environment, request: ResetRequest) -> None:
    if not environment.is_database_disposable:
        raise HTTPException(409, f"Only the database {DEVELOPMENT_DATABASE_NAME} can be reset.")
    google = environment.google
    with environment.pause_jobs():
        delete_all_rows(environment.context.engine)
        environment.clock.offset = request.now - datetime.now(UTC) if request.now else timedelta()
        google.latency_seconds = 0
        with STATE_LOCK:
            google.mailboxes.clear()
            if request.demo_mailboxes:
                add_demo_mailboxes(google)

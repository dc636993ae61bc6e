"""Time and the background jobs."""

from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import BaseModel, Field

from dev.environment import Environment

MAX_ADVANCE_SECONDS = 366 * 86_400

router = APIRouter()


class ClockState(BaseModel):
    offset_seconds: float
    now: datetime


class ClockAdvance(BaseModel):
    seconds: float = Field(ge=0, le=MAX_ADVANCE_SECONDS)


@router.get("/clock")
def get_clock(environment: Environment) -> ClockState:
    clock = environment.clock
    return ClockState(offset_seconds=clock.offset.total_seconds(), now=clock.get_now())


@router.post("/clock/advance")
def advance_clock(environment: Environment, advance: ClockAdvance) -> ClockState:
    """Respond after the jobs that became due have run."""
    with environment.pause_jobs():
        environment.clock.advance_time(timedelta(seconds=advance.seconds))
    environment.sync_accounts()
    return get_clock(environment)


@router.post("/sync", status_code=204)
def sync_accounts(environment: Environment) -> None:
    environment.sync_accounts()

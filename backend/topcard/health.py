"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from topcard.context import Context
from topcard.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/ready")
def get_readiness(context: Context) -> Health:
    """Answer 503 while the database is unreachable."""
    with context.begin_transaction() as session:
        session.execute(select(1))
    return Health(status="ok")

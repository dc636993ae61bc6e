"""Claiming due rows, so that any number of processes can run the same jobs."""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, inspect, select, update
from sqlalchemy.orm import InstrumentedAttribute

from topcard.context import AppContext
from topcard.database import Base

LEASE_DURATION = timedelta(minutes=2)

Row = TypeVar("Row", bound=Base)


def claim_due_row(
    context: AppContext,
    model: type[Row],
    due_column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    *conditions: ColumnElement[bool],
) -> Row | None:
    """Return the most overdue row, after moving its `due_column` to the end of a lease.

    The caller reschedules or clears `due_column` when it finishes, as `release_lease` does.
    If its process dies first, the row becomes due again after `LEASE_DURATION`.
    """
    now = context.get_now()
    with context.begin_transaction() as session:
        row = session.scalar(
            select(model)
            .where(due_column <= now, *conditions)
            .order_by(due_column)
            .limit(1)
            .with_for_update(skip_locked=True, key_share=True, of=model)
        )
        if row is not None:
            setattr(row, due_column.key, now + LEASE_DURATION)
        return row


def release_lease(
    context: AppContext,
    row: Base,
    due_column: InstrumentedAttribute[datetime | None],
    due_at: datetime | None,
) -> None:
    """Set the claimed row's `due_column` to `due_at`, unless it was rescheduled since the claim."""
    model = type(row)
    key_conditions = [column == getattr(row, column.name) for column in inspect(model).primary_key]
    lease_end = getattr(row, due_column.key)
    with context.begin_transaction() as session:
        session.execute(
            update(model)
            .where(*key_conditions, due_column == lease_end)
            .values({due_column: due_at})
        )

from datetime import timedelta

from sqlalchemy import delete

from topcard.actions.models import ActionRecord
from topcard.context import AppContext
from topcard.triage.operations import UNDOABLE_KINDS

ACTION_RETENTION = timedelta(days=180)
"""Twice the idle timeout of a session, so that a phone's delayed retry still finds its id."""


def delete_old_actions(context: AppContext) -> bool:
    """Other kinds are few and are kept, because a repeated send could not be undone."""
    with context.begin_transaction() as session:
        session.execute(
            delete(ActionRecord).where(
                ActionRecord.created_at < context.get_now() - ACTION_RETENTION,
                ActionRecord.kind.in_(UNDOABLE_KINDS),
            )
        )
    return False

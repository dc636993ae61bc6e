"""At-most-once execution of queued actions.

An action without a call to Google is one transaction: `lock_action`, return unless the
status is `STARTED`, apply, set `APPLIED`. An action with a repeatable call does the check
in one transaction, makes the call, and then does all four steps in a second one.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from topcard.actions.models import ActionRecord, ActionStatus


def lock_action(
    session: Session,
    user_id: UUID,
    action_id: UUID,
    kind: str,
    now: datetime,
    *,
    account_id: UUID | None = None,
    thread_id: str | None = None,
) -> ActionRecord:
    """Return the action's record, locked until commit; a new id is recorded as `STARTED`.

    A caller that needs account locks takes them first.
    """
    statement = insert(ActionRecord).values(
        user_id=user_id,
        id=action_id,
        kind=kind,
        status=ActionStatus.STARTED,
        created_at=now,
        account_id=account_id,
        thread_id=thread_id,
    )
    # The update changes nothing; it locks and returns a row that exists already.
    statement = statement.on_conflict_do_update(
        index_elements=[ActionRecord.user_id, ActionRecord.id], set_={"id": statement.excluded.id}
    )
    return session.scalars(statement.returning(ActionRecord)).one()

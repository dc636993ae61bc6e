from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from topcard.actions.models import ActionRecord
from topcard.triage.jobs import ACTION_RETENTION, delete_old_actions


def test_only_actions_older_than_the_retention_are_deleted(user, clock, context):
    card = user.get_card(user.receive_email())
    user.apply_action("open", card)
    clock.advance_time(timedelta(days=1))
    newer_id = user.apply_action("done", card)
    clock.advance_time(ACTION_RETENTION)

    delete_old_actions(context)

    with context.begin_transaction() as session:
        assert session.scalars(select(ActionRecord.id)).all() == [UUID(newer_id)]

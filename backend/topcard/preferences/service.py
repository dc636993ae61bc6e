from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.events.publish import EventType, publish_event
from topcard.plans.queries import schedule_user_plans
from topcard.preferences.models import Preferences
from topcard.preferences.schemas import PreferencesUpdate


def get_preferences(session: Session, user_id: UUID) -> Preferences:
    preferences = session.get(Preferences, user_id)
    if preferences is None:
        raise NotFoundError(f"User {user_id} does not exist.")
    return preferences


def get_time_zone(session: Session, user_id: UUID) -> ZoneInfo:
    return ZoneInfo(get_preferences(session, user_id).time_zone)


def update_preferences(
    context: AppContext, user_id: UUID, update: PreferencesUpdate
) -> Preferences:
    with context.begin_transaction() as session:
        preferences = get_preferences(session, user_id)
        for name, value in update.model_dump(exclude_none=True).items():
            setattr(preferences, name, value)
        publish_event(session, user_id, EventType.ACCOUNT_CHANGED)
        if update.done_action is not None:
            # The Done action decides whether read mail is in the Stack.
            publish_event(session, user_id, EventType.MAIL_CHANGED)
        if update.auto_calendar:
            schedule_user_plans(session, user_id, context.get_now())
        return preferences

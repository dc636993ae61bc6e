from topcard.preferences.models import DoneAction, NotifyLevel
from topcard.schemas import Schema, TimeZoneName


class Preferences(Schema):
    done_action: DoneAction
    notify_level: NotifyLevel
    auto_calendar: bool
    time_zone: str
    is_onboarded: bool


class PreferencesUpdate(Schema):
    done_action: DoneAction | None = None
    notify_level: NotifyLevel | None = None
    auto_calendar: bool | None = None
    time_zone: TimeZoneName | None = None
    is_onboarded: bool | None = None

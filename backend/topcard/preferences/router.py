from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.preferences.schemas import Preferences, PreferencesUpdate
from topcard.preferences.service import update_preferences

router = APIRouter(tags=["preferences"])


@router.patch("/preferences")
def patch_preferences(context: Context, user_id: UserId, update: PreferencesUpdate) -> Preferences:
    return Preferences.model_validate(update_preferences(context, user_id, update))

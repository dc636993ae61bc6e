"""Signing in, which creates the user on a Google account's first visit."""

from topcard.accounts.linking import find_grant_owner, save_account
from topcard.auth.attempts import redeem_attempt
from topcard.auth.models import User
from topcard.auth.schemas import AuthorizationResult
from topcard.auth.sessions import issue_session_token
from topcard.context import AppContext
from topcard.preferences.models import Preferences


def sign_in_user(context: AppContext, result: AuthorizationResult) -> str:
    """Return a session token. Any linked account signs in as the user who linked it."""
    grant = redeem_attempt(context, result, user_id=None)
    with context.begin_transaction() as session:
        user_id = find_grant_owner(session, grant)
        if user_id is None:
            user = User(created_at=context.get_now())
            session.add(user)
            session.flush()
            user_id = user.id
        session.merge(Preferences(user_id=user_id, time_zone=result.time_zone))
        save_account(context, session, user_id, grant)
        return issue_session_token(context, session, user_id)

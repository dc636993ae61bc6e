from sqlalchemy import delete

from topcard.auth.models import SignInAttempt, UserSession
from topcard.context import AppContext


def delete_expired_sign_ins(context: AppContext) -> bool:
    now = context.get_now()
    with context.begin_transaction() as session:
        session.execute(delete(SignInAttempt).where(SignInAttempt.expires_at <= now))
        session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    return False

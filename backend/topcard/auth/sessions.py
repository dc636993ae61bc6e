"""Session tokens: signed JWTs that name a revocable database row."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from topcard.auth.models import UserSession
from topcard.context import AppContext
from topcard.errors import InvalidSessionError
from topcard.events.publish import EventType, publish_event

SESSION_IDLE_TIMEOUT = timedelta(days=90)
_RENEWAL_INTERVAL = timedelta(days=1)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


def issue_session_token(context: AppContext, session: Session, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id, expires_at=context.get_now() + SESSION_IDLE_TIMEOUT)
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, _load_signing_key(context), _ALGORITHM)


def authenticate_token(context: AppContext, token: str) -> Identity:
    """Return the token's identity and renew its session, or raise `InvalidSessionError`."""
    try:
        claims = jwt.decode(token, _load_signing_key(context), [_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError("The session token is invalid.") from error

    now = context.get_now()
    with context.begin_transaction() as session:
        user_session = session.get(UserSession, UUID(claims["sid"]))
        if user_session is None or user_session.expires_at <= now:
            raise InvalidSessionError("The session has expired or was revoked.")
        if user_session.expires_at < now + SESSION_IDLE_TIMEOUT - _RENEWAL_INTERVAL:
            user_session.expires_at = now + SESSION_IDLE_TIMEOUT
        return Identity(user_session.user_id, user_session.id)


def revoke_session(context: AppContext, identity: Identity) -> None:
    with context.begin_transaction() as session:
        session.execute(delete(UserSession).where(UserSession.id == identity.session_id))
        publish_event(session, identity.user_id, EventType.SESSION_REVOKED)


def _load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.config.session_secret.get_secret_value(), _ALGORITHM)

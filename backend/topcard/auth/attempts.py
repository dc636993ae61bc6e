"""The OAuth round trip: starting an attempt, and redeeming its code for a grant."""

import base64
import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from topcard.auth.models import SignInAttempt
from topcard.auth.schemas import AuthorizationResult, SignInAttemptRequest
from topcard.context import AppContext
from topcard.errors import AppError
from topcard.google.errors import InvalidRequestError
from topcard.google.interfaces import GMAIL_MODIFY_SCOPE, Grant

ATTEMPT_LIFETIME = timedelta(minutes=15)


class InvalidAttemptError(AppError):
    code = "invalid_attempt"


class MailScopeMissingError(AppError):
    status_code = 403
    code = "mail_scope_missing"


def start_attempt(context: AppContext, request: SignInAttemptRequest, user_id: UUID | None) -> str:
    """Return the URL of Google's consent page."""
    nonce = secrets.token_urlsafe()
    with context.begin_transaction() as session:
        inserted_state = session.scalar(
            insert(SignInAttempt)
            .values(
                state=request.state,
                code_challenge=request.code_challenge,
                nonce=nonce,
                user_id=user_id,
                expires_at=context.get_now() + ATTEMPT_LIFETIME,
            )
            .on_conflict_do_nothing()
            .returning(SignInAttempt.state)
        )
    if inserted_state is None:
        raise InvalidAttemptError("state is already in use.")
    return context.services.google.build_authorization_url(
        state=request.state,
        code_challenge=request.code_challenge,
        nonce=nonce,
        login_hint=request.login_hint,
    )


def redeem_attempt(context: AppContext, result: AuthorizationResult, user_id: UUID | None) -> Grant:
    """Exchange the code. `user_id` must be the one that started the attempt."""
    with context.begin_transaction() as session:
        attempt = session.scalar(
            delete(SignInAttempt)
            .where(
                SignInAttempt.state == result.state,
                SignInAttempt.code_challenge == compute_code_challenge(result.code_verifier),
                SignInAttempt.user_id.is_not_distinct_from(user_id),
                SignInAttempt.expires_at > context.get_now(),
            )
            .returning(SignInAttempt)
        )
    if attempt is None:
        raise InvalidAttemptError("No open attempt matches state and code_verifier.")
    try:
        grant = context.services.google.exchange_code(
            code=result.code, code_verifier=result.code_verifier, nonce=attempt.nonce
        )
    except InvalidRequestError as error:
        raise InvalidAttemptError("Google rejected code.") from error
    if GMAIL_MODIFY_SCOPE not in grant.scopes:
        raise MailScopeMissingError("The grant lacks the gmail.modify scope.")
    return grant


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).rstrip(b"=").decode()

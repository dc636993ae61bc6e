from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query
from fastapi.responses import RedirectResponse

from topcard.auth.attempts import start_attempt
from topcard.auth.dependencies import CurrentIdentity, OptionalIdentity, limit_sign_in_rate
from topcard.auth.schemas import (
    AuthorizationResult,
    OAuthState,
    SessionResponse,
    SignInAttemptRequest,
    SignInAttemptResponse,
)
from topcard.auth.service import sign_in_user
from topcard.auth.sessions import revoke_session
from topcard.context import Context

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_sign_in_rate)])


@router.post("/attempts")
def create_attempt(
    context: Context, identity: OptionalIdentity, request: SignInAttemptRequest
) -> SignInAttemptResponse:
    """Start a sign-in or, with a session, the linking of another account."""
    user_id = identity.user_id if identity else None
    return SignInAttemptResponse(authorization_url=start_attempt(context, request, user_id))


@router.get("/callback", status_code=303, response_class=RedirectResponse)
async def redirect_to_app(
    context: Context,
    state: OAuthState,
    code: Annotated[str | None, Query(max_length=2048)] = None,
    error: Annotated[str, Query(max_length=256)] = "access_denied",
) -> RedirectResponse:
    """Relay Google's answer to the app's fixed deep link."""
    outcome = {"code": code} if code else {"error": error}
    url = f"{context.config.app_redirect_url}?{urlencode({**outcome, 'state': state})}"
    return RedirectResponse(url, 303, headers={"Cache-Control": "no-store"})


@router.post("/session")
def create_session(context: Context, result: AuthorizationResult) -> SessionResponse:
    return SessionResponse(token=sign_in_user(context, result))


@router.delete("/session", status_code=204)
def delete_session(context: Context, identity: CurrentIdentity) -> None:
    revoke_session(context, identity)

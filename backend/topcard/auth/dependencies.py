"""FastAPI dependencies that authenticate and rate-limit a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from topcard.auth.sessions import Identity, authenticate_token
from topcard.context import Context
from topcard.errors import InvalidSessionError
from topcard.limits.rate import get_rate_limiter

_BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def find_identity(
    request: Request, context: Context, credentials: _BearerCredentials
) -> Identity | None:
    if credentials is None:
        return None
    identity = authenticate_token(context, credentials.credentials)
    get_rate_limiter(request).count_request(
        str(identity.user_id), context.config.user_requests_per_minute, context.get_now()
    )
    return identity


OptionalIdentity = Annotated[Identity | None, Depends(find_identity)]


async def require_identity(identity: OptionalIdentity) -> Identity:
    if identity is None:
        raise InvalidSessionError("The request has no Bearer token.")
    return identity


CurrentIdentity = Annotated[Identity, Depends(require_identity)]


async def get_user_id(identity: CurrentIdentity) -> UUID:
    return identity.user_id


UserId = Annotated[UUID, Depends(get_user_id)]


async def limit_sign_in_rate(request: Request, context: Context) -> None:
    client_address = request.client.host if request.client else ""
    get_rate_limiter(request).count_request(
        client_address, context.config.sign_in_requests_per_minute, context.get_now()
    )

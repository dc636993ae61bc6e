from typing import Annotated

from pydantic import Field

from topcard.schemas import NO_NUL_PATTERN, Schema, ShortText, TimeZoneName

OAuthState = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{8,128}$")]
PkceValue = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class SignInAttemptRequest(Schema):
    state: OAuthState
    code_challenge: PkceValue
    login_hint: ShortText | None = None


class SignInAttemptResponse(Schema):
    authorization_url: str


class AuthorizationResult(Schema):
    code: str = Field(min_length=1, max_length=2048, pattern=NO_NUL_PATTERN)
    state: OAuthState
    code_verifier: PkceValue
    time_zone: TimeZoneName


class SessionResponse(Schema):
    token: str

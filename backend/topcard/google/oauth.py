"""The authorization-code flow with PKCE, for a Web OAuth client."""

import hmac
from dataclasses import dataclass, field
from urllib.parse import urlencode

import requests
from google.auth.exceptions import GoogleAuthError, TransportError
from google.oauth2 import id_token
from google_auth_oauthlib.flow import Flow
from oauthlib.oauth2 import OAuth2Error

from topcard.google.endpoints import GoogleEndpoints, JsonObject
from topcard.google.errors import InvalidRequestError, TransientError
from topcard.google.interfaces import (
    CALENDAR_SCOPE,
    GMAIL_MODIFY_SCOPE,
    GMAIL_SETTINGS_SCOPE,
    Grant,
)
from topcard.google.transport import OAuthRequest

SCOPES = ["openid", "email", "profile", GMAIL_MODIFY_SCOPE, GMAIL_SETTINGS_SCOPE, CALENDAR_SCOPE]
ISSUERS = ("https://accounts.google.com", "accounts.google.com")
EXCHANGE_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True, slots=True)
class OAuthClient:
    client_id: str
    client_secret: str = field(repr=False)
    redirect_uri: str
    endpoints: GoogleEndpoints
    send_request: OAuthRequest

    def build_authorization_url(
        self, *, state: str, code_challenge: str, nonce: str, login_hint: str | None
    ) -> str:
        url, _state = self._create_flow(SCOPES).authorization_url(
            access_type="offline",
            # Without `consent`, a repeated sign-in returns no refresh token.
            prompt="consent select_account",
            state=state,
            code_challenge=code_challenge,
            code_challenge_method="S256",
            nonce=nonce,
            login_hint=login_hint,
        )
        return str(url)

    def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> tuple[Grant, str]:
        """Return the grant and its first access token."""
        # With scopes set, oauthlib raises when the user grants only some of them.
        flow = self._create_flow(scopes=None)
        flow.oauth2session.register_compliance_hook("access_token_response", _reject_outage)
        try:
            with flow.oauth2session:
                token = flow.fetch_token(
                    code=code, code_verifier=code_verifier, timeout=EXCHANGE_TIMEOUT_SECONDS
                )
        except OAuth2Error as error:
            raise InvalidRequestError(f"Google rejected the code: {error.error}") from None
        except requests.RequestException as error:
            raise TransientError(f"Code exchange failed: {type(error).__name__}") from None
        claims = self._verify_id_token(token.get("id_token", ""), nonce)
        picture_url = claims.get("picture", "")
        grant = Grant(
            subject=claims["sub"],
            email=claims["email"],
            name=claims.get("name", ""),
            picture_url=picture_url if picture_url.startswith("https://") else None,
            hosted_domain=claims.get("hd"),
            scopes=frozenset(token.get("scope", ())),
            refresh_token=token.get("refresh_token"),
        )
        return grant, token["access_token"]

    def revoke_grant(self, refresh_token: str) -> None:
        # Status 400 means that the token is already revoked or expired.
        self.send_request(
            self.endpoints.revocation_url,
            "POST",
            urlencode({"token": refresh_token}),
            {"content-type": "application/x-www-form-urlencoded"},
        )

    def _create_flow(self, scopes: list[str] | None) -> Flow:
        client_config = {
            "client_id": self.client_id,
            "client_secret": self.client_secret,
            "auth_uri": self.endpoints.authorization_url,
            "token_uri": self.endpoints.token_url,
        }
        return Flow.from_client_config(
            {"web": client_config},
            scopes,
            redirect_uri=self.redirect_uri,
            autogenerate_code_verifier=False,
        )

    def _verify_id_token(self, encoded_token: str, nonce: str) -> JsonObject:
        try:
            claims = id_token.verify_token(
                encoded_token,
                self.send_request,
                audience=self.client_id,
                certs_url=self.endpoints.certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError:
            raise TransientError("Cannot fetch Google's signing certificates") from None
        except (GoogleAuthError, ValueError) as error:
            raise InvalidRequestError(f"Invalid ID token: {type(error).__name__}") from None
        if claims.get("iss") not in ISSUERS:
            raise InvalidRequestError("Invalid ID token: unexpected iss")
        if not hmac.compare_digest(str(claims.get("nonce")).encode(), nonce.encode()):
            raise InvalidRequestError("Invalid ID token: unexpected nonce")
        if not claims.get("email_verified"):
            raise InvalidRequestError("Invalid ID token: email_verified is not true")
        return dict(claims)


def _reject_outage(response: requests.Response) -> requests.Response:
    """Keep oauthlib from reporting a server error as a missing token."""
    if response.status_code == 429 or response.status_code >= 500:
        raise TransientError(f"Code exchange returned status {response.status_code}")
    return response

"""Google's OAuth endpoints: consent, code exchange with PKCE, refresh and revocation."""

import base64
import functools
import hashlib
import secrets
import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from test.fakes.google.gateway import find_mailbox, run_call
from test.fakes.google.mailbox import Mailbox
from test.fakes.google.traffic import Call
from test.fakes.google.wire import Request, Response, build_json_response
from topcard.google.endpoints import JsonObject

CLIENT_ID = "topcard.apps.fake-google.test"
CLIENT_SECRET = "fake-client-secret"
KEY_ID = "fake-key"
TOKEN_LIFETIME = timedelta(hours=1)
# Consent cannot withhold these, and Google reports two of them under their long names.
IDENTITY_SCOPES = {
    "openid": "openid",
    "email": "https://www.googleapis.com/auth/userinfo.email",
    "profile": "https://www.googleapis.com/auth/userinfo.profile",
}


@functools.cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@dataclass(frozen=True, slots=True)
class Authorization:
    request: Request
    scopes: frozenset[str]


class OAuthServer:
    def __init__(self, mailboxes: Mapping[str, Mailbox]) -> None:
        self.id_token_overrides: JsonObject = {}
        """Claims that replace the correct ones, to test ID-token validation."""
        self._mailboxes = mailboxes
        self._authorizations: dict[str, Authorization] = {}

    def grant_consent(self, request: Request, address: str, scopes: Collection[str] | None) -> str:
        """Return the redirect URL. `scopes=None` grants every requested scope."""
        granted_scopes = frozenset(
            IDENTITY_SCOPES.get(scope, scope)
            for scope in request.get_parameter("scope").split()
            if scopes is None or scope in scopes or scope in IDENTITY_SCOPES
        )
        code = _create_token(self._mailboxes[address])
        self._authorizations[code] = Authorization(request, granted_scopes)
        return _build_redirect_url(request, code=code, scope=" ".join(sorted(granted_scopes)))

    def refuse_consent(self, request: Request) -> str:
        return _build_redirect_url(request, error="access_denied")

    def handle_token_request(self, request: Request) -> Response:
        form = {name: values[0] for name, values in request.read_form().items()}
        if _read_client_credentials(request, form) != f"{CLIENT_ID}:{CLIENT_SECRET}":
            return _build_error_response("invalid_client", 401)
        mailbox = find_mailbox(self._mailboxes, form.get("code") or form.get("refresh_token", ""))
        if mailbox is None:
            return _build_error_response("invalid_grant")
        build_response = self._refresh_token if "refresh_token" in form else self._exchange_code
        call = Call("oauth.token", {"grant_type": form.get("grant_type")})
        return run_call(mailbox, call, lambda: build_response(mailbox, form))

    def handle_revocation_request(self, request: Request) -> Response:
        token = request.read_form().get("token", [""])[0]
        mailbox = find_mailbox(self._mailboxes, token)
        if mailbox is None or token not in mailbox.refresh_tokens:
            return _build_error_response("invalid_token")

        def build_response() -> Response:
            mailbox.revoke_tokens()
            return build_json_response({})

        return run_call(mailbox, Call("oauth.revoke", {}), build_response)

    def handle_certificates_request(self, _request: Request) -> Response:
        public_key = get_signing_key().public_key()
        pem = public_key.public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return build_json_response({KEY_ID: pem.decode()})

    def _exchange_code(self, mailbox: Mailbox, form: dict[str, str]) -> Response:
        authorization = self._authorizations.pop(form["code"], None)
        if authorization is None:
            return _build_error_response("invalid_grant")
        get_parameter = authorization.request.get_parameter
        digest = hashlib.sha256(form.get("code_verifier", "").encode()).digest()
        if base64.urlsafe_b64encode(digest).decode().rstrip("=") != get_parameter("code_challenge"):
            return _build_error_response("invalid_grant")
        if form.get("redirect_uri") != get_parameter("redirect_uri"):
            return _build_error_response("redirect_uri_mismatch")
        body = _issue_access_token(mailbox, authorization.scopes)
        body["id_token"] = self._sign_id_token(mailbox, get_parameter("nonce"))
        is_new_grant = "consent" in get_parameter("prompt") or not mailbox.refresh_tokens
        if get_parameter("access_type") == "offline" and is_new_grant:
            body["refresh_token"] = issue_refresh_token(mailbox, authorization.scopes)
        return build_json_response(body)

    def _refresh_token(self, mailbox: Mailbox, form: dict[str, str]) -> Response:
        scopes = mailbox.refresh_tokens.get(form["refresh_token"])
        if scopes is None:
            return _build_error_response("invalid_grant")
        return build_json_response(_issue_access_token(mailbox, scopes))

    def _sign_id_token(self, mailbox: Mailbox, nonce: str) -> str:
        # google-auth checks `iat` and `exp` against the system clock, not the injected one.
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": mailbox.subject,
            "email": mailbox.address,
            "email_verified": True,
            "name": mailbox.name,
            "nonce": nonce,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME.seconds,
        }
        if mailbox.hosted_domain:
            claims["hd"] = mailbox.hosted_domain
        claims |= self.id_token_overrides
        key = jwt.Key.load(get_signing_key(), "RS256")
        return jwt.encode(claims, key, "RS256", headers={"kid": KEY_ID})


def issue_refresh_token(mailbox: Mailbox, scopes: Collection[str]) -> str:
    token = _create_token(mailbox)
    mailbox.refresh_tokens[token] = frozenset(scopes)
    return token


def _issue_access_token(mailbox: Mailbox, scopes: frozenset[str]) -> JsonObject:
    token = _create_token(mailbox)
    mailbox.access_tokens[token] = (scopes, mailbox.clock.get_now() + TOKEN_LIFETIME)
    return {
        "access_token": token,
        "token_type": "Bearer",
        "expires_in": TOKEN_LIFETIME.seconds,
        "scope": " ".join(sorted(scopes)),
    }


def _create_token(mailbox: Mailbox) -> str:
    return f"{mailbox.address}:{secrets.token_urlsafe(16)}"


def _read_client_credentials(request: Request, form: dict[str, str]) -> str:
    if encoded := request.headers.get("authorization", "").removeprefix("Basic "):
        return base64.b64decode(encoded).decode()
    return f"{form.get('client_id')}:{form.get('client_secret')}"


def _build_redirect_url(request: Request, **parameters: str) -> str:
    query = urlencode({"state": request.get_parameter("state"), **parameters})
    return f"{request.get_parameter('redirect_uri')}?{query}"


def _build_error_response(error_code: str, status: int = 400) -> Response:
    return build_json_response({"error": error_code}, status)

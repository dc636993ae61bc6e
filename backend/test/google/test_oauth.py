import base64
import hashlib
from urllib.parse import parse_qsl, urlsplit

import httpx
import pytest

from topcard.google.errors import InvalidRequestError, ReauthRequiredError, TransientError
from topcard.google.interfaces import CALENDAR_SCOPE, GMAIL_MODIFY_SCOPE, GMAIL_SETTINGS_SCOPE

VERIFIER = "v" * 64
CHALLENGE = base64.urlsafe_b64encode(hashlib.sha256(VERIFIER.encode()).digest()).decode()[:-1]


def read_query(url):
    return dict(parse_qsl(urlsplit(url).query))


@pytest.fixture
def authorization_url(provider):
    return provider.build_authorization_url(
        state="state-1", code_challenge=CHALLENGE, nonce="nonce-1", login_hint=None
    )


@pytest.fixture
def code(google, mailbox, authorization_url):
    return read_query(google.grant_access(authorization_url, mailbox.address))["code"]


def exchange_code(provider, code, code_verifier=VERIFIER):
    return provider.exchange_code(code=code, code_verifier=code_verifier, nonce="nonce-1")


def test_authorization_url_requests_offline_access_with_pkce(authorization_url):
    expected = {
        "access_type": "offline",
        "prompt": "consent select_account",
        "code_challenge": CHALLENGE,
        "code_challenge_method": "S256",
        "state": "state-1",
        "nonce": "nonce-1",
    }

    assert expected.items() <= read_query(authorization_url).items()


def test_grant_identifies_the_account(google, provider, authorization_url):
    mailbox = google.add_mailbox("sam@work.example", "Sam Reyes", hosted_domain="work.example")
    code = read_query(google.grant_access(authorization_url, mailbox.address))["code"]

    grant = exchange_code(provider, code)

    assert (grant.subject, grant.email, grant.name, grant.hosted_domain) == (
        mailbox.subject,
        "sam@work.example",
        "Sam Reyes",
        "work.example",
    )


def test_partial_consent_reports_only_granted_scopes(google, provider, mailbox, authorization_url):
    redirect_url = google.grant_access(authorization_url, mailbox.address, [GMAIL_MODIFY_SCOPE])

    grant = exchange_code(provider, read_query(redirect_url)["code"])

    assert grant.scopes & {GMAIL_MODIFY_SCOPE, GMAIL_SETTINGS_SCOPE, CALENDAR_SCOPE} == {
        GMAIL_MODIFY_SCOPE
    }


def test_first_call_after_sign_in_needs_no_refresh(provider, mailbox, code):
    grant = exchange_code(provider, code)

    provider.get_gmail_client(grant.refresh_token).get_history_id()

    assert len(mailbox.get_calls("oauth.token")) == 1


def test_wrong_verifier_is_rejected(provider, code):
    with pytest.raises(InvalidRequestError):
        exchange_code(provider, code, code_verifier="w" * 64)


def test_code_is_redeemable_once(provider, code):
    exchange_code(provider, code)

    with pytest.raises(InvalidRequestError):
        exchange_code(provider, code)


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another-client"},
        {"nonce": "nonce-2"},
        {"exp": 1},
        {"email_verified": False},
    ],
)
def test_invalid_id_token_is_rejected(google, provider, code, claims):
    google.oauth.id_token_overrides = claims

    with pytest.raises(InvalidRequestError, match="Invalid ID token"):
        exchange_code(provider, code)


@pytest.mark.parametrize("fault", [{"status": 503}, {"drops_connection": True}])
def test_outage_during_the_exchange_is_transient(provider, mailbox, code, fault):
    mailbox.inject_fault("oauth.token", **fault)

    with pytest.raises(TransientError):
        exchange_code(provider, code)


def test_revoked_grant_requires_a_new_sign_in(provider, code):
    refresh_token = exchange_code(provider, code).refresh_token

    provider.revoke_grant(refresh_token)

    with pytest.raises(ReauthRequiredError):
        provider.get_gmail_client(refresh_token).get_history_id()


def test_revoking_twice_succeeds(provider, mailbox, code):
    refresh_token = exchange_code(provider, code).refresh_token

    provider.revoke_grant(refresh_token)
    provider.revoke_grant(refresh_token)

    assert not mailbox.refresh_tokens


def test_cancel_on_the_consent_page_redirects_with_access_denied(mailbox, authorization_url):
    form = {"decision": "cancel", "address": mailbox.address}

    response = httpx.post(authorization_url, data=form)

    assert read_query(response.headers["location"]) == {
        "error": "access_denied",
        "state": "state-1",
    }

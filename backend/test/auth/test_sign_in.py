from datetime import timedelta

from sqlalchemy import select

from topcard.accounts.models import Credential
from topcard.google.interfaces import CALENDAR_SCOPE, GMAIL_MODIFY_SCOPE

IDENTITY_SCOPES = ["openid", "email"]


def get_error(response):
    return response.status_code, response.json()["code"]


def test_first_sign_in_creates_the_user_and_the_account(server, mailbox):
    profile = server.sign_in(mailbox.address, time_zone="Europe/Lisbon").get_json("/me")

    assert [account["email"] for account in profile["accounts"]] == [mailbox.address]
    assert profile["preferences"]["time_zone"] == "Europe/Lisbon"


def test_second_sign_in_keeps_the_user_and_their_preferences(server, user):
    user.update_preferences(done_action="mark_read")

    profile = server.sign_in(user.mailbox.address).get_json("/me")

    assert (profile["user_id"], profile["preferences"]["done_action"]) == (user.id, "mark_read")


def test_refresh_token_is_encrypted_at_rest(user):
    [refresh_token] = user.mailbox.refresh_tokens

    with user.context.begin_transaction() as session:
        stored_value = session.scalars(select(Credential.encrypted_refresh_token)).one()

    assert refresh_token.encode() not in stored_value


def test_consent_without_the_mail_scope_is_refused(server, mailbox):
    body = server.grant_access(mailbox.address, scopes=[*IDENTITY_SCOPES, CALENDAR_SCOPE])

    assert get_error(server.client.post("/auth/session", json=body)) == (403, "mail_scope_missing")


def test_consent_without_the_calendar_scope_still_signs_in(server, mailbox):
    user = server.sign_in(mailbox.address, scopes=[*IDENTITY_SCOPES, GMAIL_MODIFY_SCOPE])

    assert not user.get_json("/me")["accounts"][0]["has_calendar_scope"]


def test_wrong_code_verifier_is_refused(server, mailbox):
    body = {**server.grant_access(mailbox.address), "code_verifier": "x" * 43}

    assert get_error(server.client.post("/auth/session", json=body)) == (400, "invalid_attempt")


def test_attempt_is_redeemable_once(server, mailbox):
    body = server.grant_access(mailbox.address)
    server.client.post("/auth/session", json=body)

    assert get_error(server.client.post("/auth/session", json=body)) == (400, "invalid_attempt")


def test_expired_attempt_is_refused(server, mailbox, clock):
    body = server.grant_access(mailbox.address)
    clock.advance_time(timedelta(minutes=16))

    assert get_error(server.client.post("/auth/session", json=body)) == (400, "invalid_attempt")


def test_linking_attempt_cannot_be_redeemed_by_another_user(server, google, user, other_user):
    body = server.grant_access(google.add_mailbox("c@example.com").address, headers=user.headers)

    assert get_error(other_user.request("POST", "/accounts", json=body)) == (400, "invalid_attempt")


def test_unknown_time_zone_is_refused(server, mailbox):
    body = server.grant_access(mailbox.address, time_zone="Mars/Olympus")

    assert get_error(server.client.post("/auth/session", json=body)) == (422, "invalid_request")


def test_callback_relays_a_refusal_to_the_fixed_deep_link(server):
    response = server.client.get(
        "/auth/callback?state=abcdefgh&error=access_denied&redirect_uri=https://other.example",
        follow_redirects=False,
    )

    assert response.headers["Location"] == "topcard://auth?error=access_denied&state=abcdefgh"


def test_sign_out_revokes_the_token(user):
    user.request("DELETE", "/auth/session")

    assert get_error(user.request("GET", "/me")) == (401, "invalid_session")


def test_sign_out_leaves_other_devices_signed_in(server, user):
    server.sign_in(user.mailbox.address).request("DELETE", "/auth/session")

    assert user.request("GET", "/me").status_code == 200


def test_idle_session_expires(user, clock):
    clock.advance_time(timedelta(days=91))

    assert get_error(user.request("GET", "/me")) == (401, "invalid_session")


def test_session_in_use_is_renewed(user, clock):
    clock.advance_time(timedelta(days=60))
    user.get_json("/me")
    clock.advance_time(timedelta(days=60))

    assert user.request("GET", "/me").status_code == 200

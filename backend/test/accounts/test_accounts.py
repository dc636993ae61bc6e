import pytest
from sqlalchemy import func, select

from test.factories.mail import build_email
from topcard.tables import load_metadata


@pytest.fixture
def work_mailbox(google):
    return google.add_mailbox("alex@work.example", "Alex Rivera", hosted_domain="work.example")


@pytest.fixture
def work_account_id(server, user, work_mailbox):
    account_id = server.link_account(user, work_mailbox.address)
    server.run_jobs()
    return account_id


def get_account_values(user, name):
    return [account[name] for account in user.get_json("/me")["accounts"]]


def count_rows_by_table(context):
    with context.begin_transaction() as session:
        return {
            table.name: session.scalar(select(func.count()).select_from(table))
            for table in load_metadata().sorted_tables
        }


@pytest.mark.usefixtures("work_account_id")
def test_linked_accounts_have_their_own_label_and_color(user):
    assert get_account_values(user, "label") == ["Personal", "Work"]
    assert get_account_values(user, "color") == ["violet", "cyan"]


def test_account_of_another_user_cannot_be_linked(server, user, other_user):
    body = server.grant_access(other_user.mailbox.address, headers=user.headers)

    assert user.request("POST", "/accounts", json=body).json()["code"] == "account_in_use"


def test_account_can_be_renamed(user):
    user.request("PATCH", f"/accounts/{user.account_id}", json={"label": " Home "})

    assert get_account_values(user, "label") == ["Home"]


@pytest.mark.usefixtures("work_account_id")
def test_revoked_account_needs_a_sign_in_while_the_other_keeps_working(user, work_mailbox):
    work_mailbox.revoke_tokens()

    user.receive_email(subject="Still syncing")

    assert get_account_values(user, "status") == ["active", "reauth_needed"]
    assert user.get_stack_subjects() == ["Still syncing"]


def test_expired_access_token_is_refreshed(user):
    user.mailbox.expire_access_tokens()

    user.receive_email()

    assert len(user.get_stack_cards()) == 1


@pytest.mark.parametrize("status", [429, 503])
def test_quota_error_or_outage_keeps_the_account_active(user, status):
    user.mailbox.inject_fault("*", status, count=None)

    user.sync_mail()

    assert get_account_values(user, "status") == ["active"]


def test_action_on_a_revoked_account_is_told_to_wait(user):
    card = user.get_card(user.receive_email())
    user.mailbox.revoke_tokens()

    response = user.post_action("done", card)

    assert (response.status_code, response.json()["code"]) == (409, "reauth_needed")


def test_reconnecting_imports_the_mail_that_arrived_meanwhile(server, user):
    user.mailbox.revoke_tokens()
    user.receive_email(subject="While away")

    server.link_account(user, user.mailbox.address)
    server.run_jobs()

    assert user.get_stack_subjects() == ["While away"]


def test_removing_an_account_revokes_its_grant(user, work_mailbox, work_account_id):
    user.request("DELETE", f"/accounts/{work_account_id}")

    assert work_mailbox.refresh_tokens == {}


def test_removing_an_account_leaves_none_of_its_rows(server, user, work_mailbox):
    row_counts = count_rows_by_table(user.context)
    account_id = server.link_account(user, work_mailbox.address)
    server.run_jobs()
    message = work_mailbox.deliver_message(
        build_email(text="Dinner on Friday at 7 pm at Osteria Verde?")
    )
    user.sync_mail()
    user.apply_action("todo", user.get_card(message, account_id), due_at="2027-01-12T09:00:00Z")

    user.request("DELETE", f"/accounts/{account_id}")

    assert count_rows_by_table(user.context) == row_counts


@pytest.mark.usefixtures("work_account_id")
def test_deleting_the_user_leaves_no_rows(user):
    user.apply_action("done", user.get_card(user.receive_email()))

    user.request("DELETE", "/me")

    assert set(count_rows_by_table(user.context).values()) == {0}


@pytest.mark.parametrize(
    ("claims", "expected_url"),
    [
        ({"picture": "https://pictures.example/alex"}, "https://pictures.example/alex"),
        ({"picture": "http://pictures.example/alex"}, None),
        ({}, None),
    ],
)
def test_account_has_its_https_picture(server, google, mailbox, claims, expected_url):
    google.oauth.id_token_overrides = claims

    user = server.sign_in(mailbox.address)

    assert get_account_values(user, "picture_url") == [expected_url]

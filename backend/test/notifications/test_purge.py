import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, select

from test.factories.mail import build_email
from test.support.notifications import (
    CODE_EMAIL,
    LOGIN_CODE,
    get_notifications,
    receive_code_email,
)
from topcard.google.interfaces import MessageFormat
from topcard.sync.on_demand import cache_messages
from topcard.tables import load_metadata

CODE_LIFETIME = timedelta(minutes=10)
CODE_PATTERN = re.compile(rf"(?<![\da-f]){r'(?:<[^>]*>|&nbsp;|[ -])*'.join(LOGIN_CODE)}(?![\da-f])")
SPLIT_CODE_HTML = (
    "<p>Your verification code:</p><table><tr><td>482</td><td>913</td></tr></table>"
    '<p>Or 482&nbsp;913, or <a href="https://acme.example/verify?code=482913">tap here</a></p>'
)


def find_columns_with_code(context):
    with context.begin_transaction() as session:
        return {
            str(column)
            for table in load_metadata().sorted_tables
            for column in table.columns
            for value in session.scalars(select(cast(column, Text)))
            if CODE_PATTERN.search(value or "")
        }


def advance_and_run_jobs(server, duration):
    server.google.clock.advance_time(duration)
    server.run_jobs()


def test_code_is_kept_until_it_expires(user, server, context):
    receive_code_email(user, html=SPLIT_CODE_HTML)

    advance_and_run_jobs(server, CODE_LIFETIME - timedelta(seconds=1))

    assert find_columns_with_code(context) >= {
        "messages.subject",
        "messages.snippet",
        "messages.summary",
        "message_bodies.html",
        "notifications.body",
    }


def test_no_column_holds_the_code_after_the_purge(user, server, context):
    receive_code_email(user, html=SPLIT_CODE_HTML)

    advance_and_run_jobs(server, CODE_LIFETIME)

    assert find_columns_with_code(context) == set()


def test_purge_covers_a_todo_and_its_reminder(user, server, context, clock):
    card = user.get_card(receive_code_email(user))
    due_at = clock.get_now() + timedelta(minutes=1)
    user.apply_action("todo", card, due_at=due_at.isoformat(), source_text=f"use {LOGIN_CODE}")
    advance_and_run_jobs(server, timedelta(minutes=1))

    advance_and_run_jobs(server, CODE_LIFETIME)

    assert len(get_notifications(user, "todo")) == 1
    assert find_columns_with_code(context) == set()


def test_purge_covers_a_quote_in_the_same_thread(user, server, context):
    message = receive_code_email(user)
    user.receive_email(subject="Re:", text="Is 482-913 right?", thread_id=message.thread_id)

    advance_and_run_jobs(server, CODE_LIFETIME)

    assert find_columns_with_code(context) == set()


def test_purge_covers_a_message_deleted_in_gmail(user, server, context):
    user.mailbox.delete_message(receive_code_email(user).id)
    user.sync_mail()

    advance_and_run_jobs(server, CODE_LIFETIME)

    assert find_columns_with_code(context) == set()


def test_code_that_is_expired_when_first_fetched_is_never_stored(user, context, clock):
    message = user.mailbox.deliver_message(
        build_email(**CODE_EMAIL), received_at=clock.get_now() - timedelta(days=30)
    )

    cache_messages(context, UUID(user.account_id), [message.id], MessageFormat.METADATA)

    assert find_columns_with_code(context) == set()


def test_fetching_the_body_after_the_purge_does_not_restore_the_code(user, context, clock):
    message = user.mailbox.deliver_message(
        build_email(**CODE_EMAIL, html=SPLIT_CODE_HTML),
        received_at=clock.get_now() - timedelta(days=30),
    )
    cache_messages(context, UUID(user.account_id), [message.id], MessageFormat.METADATA)

    cache_messages(context, UUID(user.account_id), [message.id], MessageFormat.RAW)

    assert find_columns_with_code(context) == set()


def test_purged_card_is_masked_and_gets_a_new_version(user, server):
    message = receive_code_email(user)
    live_card = user.get_card(message)

    advance_and_run_jobs(server, CODE_LIFETIME)

    card = user.get_card(message)
    assert (card["subject"], card["login_code"]) == ("•••••• is your sign-in code", None)
    assert card["version"] != live_card["version"]


def test_card_has_no_expired_code_before_the_purge_job_runs(user, clock):
    message = receive_code_email(user)

    clock.advance_time(CODE_LIFETIME)

    assert not CODE_PATTERN.search(str(user.get_card(message)))


def test_purged_card_leaves_the_top_of_the_stack(user, server):
    message = receive_code_email(user)

    advance_and_run_jobs(server, CODE_LIFETIME)

    assert user.get_card(message)["priority"] in ("normal", "low")


def test_purge_keeps_a_newer_code(user, server):
    first = receive_code_email(user)
    advance_and_run_jobs(server, timedelta(minutes=5))
    receive_code_email(user, subject="", text="Your OTP is 771204", thread_id=first.thread_id)

    advance_and_run_jobs(server, timedelta(minutes=5))

    assert [entry["login_code"]["code"] for entry in get_notifications(user)] == ["771204"]

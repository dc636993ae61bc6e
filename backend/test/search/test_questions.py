from datetime import timedelta

import pytest
from sqlalchemy import text

from test.factories.mail import build_authentication_headers, build_email
from test.support.notifications import LOGIN_CODE, get_notifications, receive_code_email
from test.support.search import archive_old_email, ask_question, find_matches
from test.support.server import start_server

QUESTION = "How much is the rent?"
RENT_EMAIL = {"subject": "Lease", "text": "The rent is $2,450 a month."}


def set_follow_up(user, question, is_enabled=True):
    path = f"/search/queries/{question['id']}/follow-up"
    return user.request("PUT", path, json={"is_enabled": is_enabled})


def get_question(user, question):
    return user.get_json(f"/search/queries/{question['id']}")


def read_search_tables(context):
    with context.begin_transaction() as session:
        return " ".join(
            row
            for table in ("search_documents", "search_queries", "notifications")
            for row in session.scalars(text(f"SELECT entry::text FROM {table} entry"))
        )


@pytest.fixture
def advance_minutes(server, clock):
    def advance_minutes(minutes):
        clock.advance_time(timedelta(minutes=minutes))
        server.run_jobs()

    return advance_minutes


def test_answer_cites_its_message(user):
    message = user.receive_email(**RENT_EMAIL)

    question = ask_question(user, QUESTION)

    assert question["answer"] == {"headline": "$2,450", "time": None, "text": RENT_EMAIL["text"]}
    assert [citation["message_id"] for citation in question["citations"]] == [message.id]


def test_keywords_get_no_answer(user):
    user.receive_email(**RENT_EMAIL)

    assert ask_question(user, "rent") is None


def test_answer_follows_a_later_change_of_the_plan(user, clock):
    fields = {
        "sender": "Beacon Dental <desk@example.com>",
        "headers": build_authentication_headers(),
    }
    user.receive_email(
        **fields,
        text="Your cleaning is confirmed for January 19 at 11:30 AM. Confirmation number: BD20417.",
    )
    clock.advance_time(timedelta(hours=1))
    change = user.receive_email(
        **fields, text="Your appointment BD20417 has been rescheduled to January 21 at 2:00 PM."
    )

    question = ask_question(user, "When is the dentist?")

    assert question["answer"]["time"]["at"] == "2027-01-21T14:00:00Z"
    assert question["citations"][0]["message_id"] == change.id


def test_follow_up_notifies_of_a_new_citation(user, advance_minutes):
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)
    user.receive_email(**RENT_EMAIL)

    advance_minutes(10)

    [notification] = get_notifications(user, "search")
    assert notification["target"] == {"type": "search", "query_id": question["id"]}
    assert get_question(user, question)["answer"]["headline"] == "$2,450"


def test_follow_up_is_silent_without_a_new_citation(user, advance_minutes):
    user.receive_email(**RENT_EMAIL)
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)

    advance_minutes(10)

    assert get_notifications(user, "search") == []
    assert get_question(user, question)["follow_up_status"] == "unchanged"


def test_follow_up_waits_ten_minutes(user, advance_minutes):
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)

    advance_minutes(9)

    assert get_question(user, question)["follow_up_status"] == "scheduled"


def test_follow_up_runs_only_once(user, advance_minutes):
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)
    advance_minutes(10)
    user.receive_email(**RENT_EMAIL)

    set_follow_up(user, question)
    advance_minutes(10)

    assert get_notifications(user, "search") == []


def test_follow_up_can_be_switched_off(user, advance_minutes):
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)
    user.receive_email(**RENT_EMAIL)

    set_follow_up(user, question, is_enabled=False)
    advance_minutes(10)

    assert get_notifications(user, "search") == []


def test_follow_up_survives_a_restart(user, config, services, google, clock):
    set_follow_up(user, ask_question(user, QUESTION))
    user.receive_email(**RENT_EMAIL)
    clock.advance_time(timedelta(minutes=30))

    with start_server(config, services, google) as restarted_server:
        restarted_server.run_jobs()

    assert len(get_notifications(user, "search")) == 1


def test_follow_up_reads_more_mail_than_the_first_pass(server, mailbox, advance_minutes):
    archive_old_email(mailbox, age_days=300, **RENT_EMAIL)
    for _ in range(10):
        archive_old_email(mailbox, text="Thanks for paying the rent.")
    user = server.sign_in(mailbox.address)
    server.run_jobs()
    question = ask_question(user, QUESTION)
    set_follow_up(user, question)

    advance_minutes(10)

    assert question["answer"] is None
    assert get_question(user, question)["answer"]["headline"] == "$2,450"


def test_question_of_another_user_is_not_found(user, other_user):
    question = ask_question(user, QUESTION)

    assert other_user.request("GET", f"/search/queries/{question['id']}").status_code == 404
    assert set_follow_up(other_user, question).status_code == 404


def test_answer_is_withheld_once_its_message_is_deleted(user):
    message = user.receive_email(**RENT_EMAIL)
    question = ask_question(user, QUESTION)

    user.mailbox.delete_message(message.id)
    user.sync_mail()

    assert get_question(user, question)["answer"] is None


def test_question_is_deleted_after_a_week(user, context, advance_minutes):
    ask_question(user, QUESTION)

    advance_minutes(7 * 24 * 60)

    assert QUESTION not in read_search_tables(context)


def test_live_login_code_can_be_asked_for(user):
    receive_code_email(user)

    assert ask_question(user, "What is my Acme code?")["answer"]["headline"] == LOGIN_CODE


def test_purge_leaves_no_login_code_in_the_index_or_an_answer(user, context, advance_minutes):
    receive_code_email(user)
    ask_question(user, "What is my Acme code?")

    advance_minutes(10)

    assert find_matches(user, LOGIN_CODE) == []
    assert LOGIN_CODE not in read_search_tables(context)


def test_removed_account_leaves_no_text_behind(server, user, google, context, advance_minutes):
    mailbox = google.add_mailbox("alex@home.example")
    account_id = server.link_account(user, mailbox.address)
    set_follow_up(user, ask_question(user, QUESTION))
    mailbox.deliver_message(build_email(**RENT_EMAIL))
    advance_minutes(10)
    assert "$2,450" in read_search_tables(context)

    user.request("DELETE", f"/accounts/{account_id}").raise_for_status()

    assert "$2,450" not in read_search_tables(context)

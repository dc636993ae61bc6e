import threading
from dataclasses import replace
from zoneinfo import ZoneInfo

import pytest

from test.factories.mail import DEFAULT_DATE
from test.support.search import (
    archive_old_email,
    ask_question,
    find_matches,
    list_subjects,
    run_search,
)
from topcard.search import questions
from topcard.search.gmail_queries import build_gmail_queries
from topcard.search.gmail_search import FIRST_PASS
from topcard.search.parsing import parse_query


@pytest.fixture
def second_mailbox(google):
    return google.add_mailbox("alex@home.example")


@pytest.fixture
def second_account_id(server, user, second_mailbox):
    account_id = server.link_account(user, second_mailbox.address)
    server.run_jobs()
    return account_id


def build_strict_query(text):
    query = parse_query(text, DEFAULT_DATE, ZoneInfo("UTC"))
    return build_gmail_queries(query, is_wide=False)[0].removeprefix("-in:drafts -in:chats ")


def test_indexed_search_never_calls_gmail(user):
    spent_units = user.mailbox.spent_quota_units

    find_matches(user, "zanzibar")

    assert user.mailbox.spent_quota_units == spent_units


def test_merges_uncached_mail_of_every_account(user, second_mailbox, second_account_id):
    user.receive_email(subject="Cached zanzibar")
    archive_old_email(user.mailbox, subject="First", text=f"{'Padding. ' * 50}Zanzibar")
    archive_old_email(second_mailbox, subject="Second", text=f"{'Padding. ' * 50}Zanzibar")

    subjects = list_subjects(run_search(user, "zanzibar")["matches"])

    assert subjects[0] == "Cached zanzibar"
    assert sorted(subjects[1:]) == ["First", "Second"]


def test_answers_from_mail_that_was_never_cached(user):
    archive_old_email(user.mailbox, text="Your parking space is number 14.")

    assert ask_question(user, "What is my parking space number?")["answer"]["headline"] == "14"


def test_answers_from_the_body_of_mail_cached_as_headers(user):
    user.receive_email(
        labels={"INBOX", "CATEGORY_PROMOTIONS"},
        subject="Fern sale",
        text=f"{'Green leaves for all. ' * 11}Every fern costs $12.",
    )

    assert ask_question(user, "How much is a fern?")["answer"]["headline"] == "$12"


def test_spends_a_bounded_quota(user):
    for _ in range(20):
        archive_old_email(user.mailbox, text="Zanzibar is warm.")

    run_search(user, "How warm is Zanzibar?")

    assert len(user.mailbox.get_calls("messages.get")) == 6


def test_failing_account_gives_a_note_beside_other_results(user, second_mailbox, second_account_id):
    archive_old_email(user.mailbox, subject="Zanzibar")
    second_mailbox.inject_fault("messages.list", count=None)

    result = run_search(user, "zanzibar")

    assert list_subjects(result["matches"]) == ["Zanzibar"]
    assert result["account_notes"] == [{"account_id": second_account_id, "problem": "failed"}]


def test_revoked_account_asks_to_reconnect(user, second_mailbox, second_account_id):
    second_mailbox.revoke_tokens()

    assert [note["problem"] for note in run_search(user, "x")["account_notes"]] == ["reauth_needed"]


def test_slow_account_gives_a_note_beside_cached_results(user, google, monkeypatch):
    user.receive_email(subject="Zanzibar")
    release_event = threading.Event()
    handle_request = google.handle_request
    monkeypatch.setattr(questions, "FIRST_PASS", replace(FIRST_PASS, timeout_seconds=0))
    monkeypatch.setattr(
        google, "handle_request", lambda request: release_event.wait() and handle_request(request)
    )

    result = run_search(user, "zanzibar")
    release_event.set()

    assert list_subjects(result["matches"]) == ["Zanzibar"]
    assert result["account_notes"] == [{"account_id": user.account_id, "problem": "slow"}]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("in:trash -budget", '"in:trash" "-budget"'),
        ("x) {y", '"x " " y"'),
        ('from:"a\\" is:starred', 'from:"a " "is:starred"'),
        ("subject:rent has:attachment", 'subject:"rent" has:attachment'),
        ("rent yesterday", '"rent" after:1799539200 before:1799625600'),
        ("When is the Lisbon concert?", '"lisbon" ("concert" OR "concerts")'),
    ],
)
def test_user_text_reaches_gmail_only_inside_quotes(text, expected):
    assert build_strict_query(text) == expected

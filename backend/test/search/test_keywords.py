from datetime import UTC, datetime, timedelta

import pytest

from test.factories.mail import build_attachment
from test.support.search import find_matches, find_subjects
from topcard.search import corpus


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("The quarterly forecast is ready.", "forec"),
        ("She is running late.", "runni"),
        ("Both invoices were paid.", "invoice"),
        ("One invoice was paid.", "invoices"),
        ("Meet at the Café Zürich.", "cafe zurich"),
        ("Meet at the Cafe Zurich.", "CAFÉ ZÜRICH"),
        ("Die Straße in Łódź", "strasse lodz"),
        ("Write to billing.team@vendor.example today.", "billing.team@vendor.example"),
        ("Write to billing.team@vendor.example today.", "vendor"),
        ("明日は東京で会議があります。", "東京"),
        ("请在周五之前提交预算报告。", "预算报告"),
        ("ﾌﾟﾛｼﾞｪｸﾄの件", "プロジェクト"),
        ("Встреча в МОСКВЕ", "москве"),
        ("It was O’Brien's idea.", "o'brien"),
    ],
)
def test_finds_text_however_it_is_spelled(user, text, query):
    user.receive_email(subject="Expected", text=text)
    user.receive_email(subject="Other", text="Nothing here. 京都の報告")

    assert find_subjects(user, query) == ["Expected"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("priya", {"Budget", "Lunch"}),
        ("from:priya", {"Budget"}),
        ("From: priya@work.example", {"Budget"}),
        ('from:"priya nair"', {"Budget"}),
        ("to:finance", {"Budget"}),
        ("subject:budget", {"Budget"}),
        ("has:attachment", {"Budget"}),
        ("forecast.xlsx", {"Budget"}),
        ("attachment", set()),
        ('"travel budget"', {"Lunch"}),
        ("“budget travel”", set()),
        ("from:priya lunch", set()),
        ("emails from priya about lunch", {"Lunch"}),
    ],
)
def test_applies_operators_and_phrases(user, query, expected):
    user.receive_email(
        sender="Priya Nair <priya@work.example>",
        cc="finance@work.example",
        subject="Budget",
        text="The budget covers all travel.",
        attachments=[build_attachment("forecast.xlsx")],
    )
    user.receive_email(subject="Lunch", text="Priya mentioned the travel budget.")

    assert set(find_subjects(user, query)) == expected


def test_time_phrase_uses_the_time_zone_of_the_user(user):
    user.update_preferences(time_zone="America/New_York")
    user.receive_email(subject="Sunday night", received_at=datetime(2027, 1, 11, 3, tzinfo=UTC))
    user.receive_email(subject="Monday morning", received_at=datetime(2027, 1, 11, 8, tzinfo=UTC))

    assert find_subjects(user, "project yesterday") == ["Sunday night"]


def test_rare_term_in_the_subject_outranks_a_common_one(user):
    for _ in range(4):
        user.receive_email(subject="Filler", text="Another report.")
    user.receive_email(subject="Zanzibar", text="The report is attached.")
    user.receive_email(subject="Report", text="It covers Zanzibar.")

    assert find_subjects(user, "zanzibar report") == ["Zanzibar", "Report"]


def test_rare_term_outranks_common_ones_in_a_question(user):
    user.receive_email(subject="Rare", text="Zanzibar was lovely.")
    for _ in range(4):
        user.receive_email(subject="Common", text="The team report is late.")

    assert find_subjects(user, "Where is the zanzibar team report?")[0] == "Rare"


def test_newer_of_two_equal_matches_is_first(user, clock):
    user.receive_email(subject="Newer", received_at=clock.get_now() - timedelta(days=1))
    user.receive_email(subject="Older", received_at=clock.get_now() - timedelta(days=9))

    assert find_subjects(user, "schedule") == ["Newer", "Older"]


@pytest.mark.parametrize("query", ["zanzibar", "Where is Zanzibar?"])
def test_finds_mail_older_than_the_sample(user, clock, monkeypatch, query):
    monkeypatch.setattr(corpus, "SAMPLE_SIZE", 2)
    user.receive_email(subject="Zanzibar", received_at=clock.get_now() - timedelta(days=5))
    for _ in range(3):
        user.receive_email()

    assert find_subjects(user, query) == ["Zanzibar"]


def test_thread_appears_once_with_the_matching_message(user):
    first = user.receive_email(text="The zanzibar offer.")
    user.receive_email(text="Thanks.", thread_id=first.thread_id)

    assert [match["message_id"] for match in find_matches(user, "zanzibar")] == [first.id]


@pytest.mark.parametrize("label", ["TRASH", "SPAM"])
def test_omits_discarded_mail(user, label):
    message = user.receive_email(subject="Zanzibar")
    user.mailbox.modify_labels(message.id, add=[label], remove=["INBOX"])
    user.sync_mail()

    assert find_matches(user, "zanzibar") == []


def test_snippet_starts_near_the_match_and_highlights_its_spelling(user):
    user.receive_email(text=f"{'Some words come first. ' * 20}Meet at the Café tomorrow.")

    [match] = find_matches(user, "cafe")

    assert match["snippet"].startswith("…")
    assert "Café" in match["snippet"][:30]
    assert match["highlights"] == ["Café"]


def test_very_long_body_is_indexed(user):
    text = " ".join(f"word{index} same" for index in range(40_000))
    user.receive_email(subject="Long", text=f"zanzibar {'x' * 5_000} {text}")

    assert find_subjects(user, "zanzibar same") == ["Long"]

from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.analysis import LIST_HEADERS, build_input
from test.factories.mail import build_attachment
from test.factories.plans import (
    build_calendar,
    build_calendar_attachment,
    build_flight_reservation,
    build_markup,
)
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.language_model import MAX_PREVIEW_LENGTH, MAX_SUMMARY_LENGTH
from topcard.mime.types import Address, ParsedMessage

MODEL = BuiltinModel()


def analyze_email(text=None, **fields):
    return MODEL.analyze_message(build_input(text, **fields))


def get_summary(text=None, **fields):
    return analyze_email(text, **fields).summary


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Could you approve the budget by Friday?",
            "Maya asks you to approve the budget by Friday.",
        ),
        ("Please send me the signed lease.", "Maya asks you to send the signed lease."),
        ("Can you make the Friday rehearsal?", "Maya asks if you can make the Friday rehearsal."),
        ("Are you free for lunch on Tuesday?", "Maya asks if you are free for lunch on Tuesday."),
        ("Let me know which venue you prefer.", "Maya asks which venue you prefer."),
        ("Don’t forget to renew the permit.", "Maya reminds you to renew the permit."),
        ("Send me the hiring plan by Friday.", "Maya asks you to send the hiring plan by Friday."),
        (
            "PLEASE SIGN THE LEASE BY 22ND JANUARY.",
            "Maya asks you to sign the lease by 22nd January.",
        ),
        ("hi alex could you order the banners", "Maya asks you to order the banners."),
        ("Alex, could you order the banners?", "Maya asks you to order the banners."),
    ],
)
def test_request_is_reported_with_sender_name(text, expected):
    assert get_summary(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Could you pick up my parcel from the front desk?",
        "Please do not share the figures with the agency.",
        "Please find attached the minutes of the board meeting.",
        "Can you believe the price of the new season tickets?",
        "Can you chair the meeting, or should Lee take over?",
    ],
)
def test_sentence_stays_verbatim_where_rewriting_would_distort(text):
    assert get_summary(text) == text


def test_request_to_another_recipient_is_not_reported_as_to_user():
    text = "Could you book the large room for the workshop?"
    assert get_summary(text, to="lee@example.com", cc="alex@example.com") == text


def test_request_is_preferred_to_earlier_statement():
    text = "The agency came back with new prices last week. Could you compare the two quotes?"
    assert get_summary(text) == "Maya asks you to compare the two quotes."


def test_deadline_in_following_sentence_is_added():
    text = "Could you check the contract? I need it by Friday."
    assert get_summary(text) == "Maya asks you to check the contract (by Friday)."


def test_pronoun_is_resolved_from_delivered_item():
    text = "I've attached the revised budget. Could you approve it by Thursday?"
    assert get_summary(text) == "Maya asks you to approve the revised budget by Thursday."


def test_unresolved_pronoun_gets_subject():
    summary = get_summary("Could you sign it today?", subject="Re: Lease renewal")
    assert summary == "Lease renewal: Maya asks you to sign it today."


def test_one_word_answer_is_not_taken_for_greeting():
    assert get_summary("Approved\n\nMaya", subject="Re: Travel") == "Travel: Approved."


def test_brief_sentence_is_joined_to_next():
    text = "The permit came through. We start digging in March."
    assert get_summary(text) == "The permit came through; we start digging in March."


def test_list_follows_its_introduction():
    text = "I still need the following:\n\n- Bank statement\n- Mileage log"
    assert get_summary(text) == "I still need the following: Bank statement, Mileage log."


def test_context_skips_sentence_that_starts_with_pronoun():
    text = "Dad had a fall at home. He is fine now. Call me when you get this."
    assert get_summary(text) == "Dad had a fall at home; call me when you get this."


def test_outcome_is_preferred_to_preamble():
    outcome = "Unfortunately, we have decided to close the position."
    assert get_summary(f"We know how much time goes into applying. {outcome}") == outcome


def test_unpunctuated_question_gets_question_mark():
    text = "should we put in an offer on the flat near the station"
    assert get_summary(text) == "Should we put in an offer on the flat near the station?"


def test_sales_pitch_summary_gives_offer_instead_of_request():
    offer = "We help companies like yours hire engineers faster."
    assert get_summary(f"{offer} Would you be open to a quick call on Thursday?") == offer


def test_notification_of_labels_falls_back_to_subject():
    fields = {"subject": "Run failed on main", "sender": "CI <no-reply@ci.example>"}
    assert get_summary("Repository: acme/api\nWorkflow: Tests", **fields) == "Run failed on main."


CONTENT = "The warehouse will move to the north site in spring."


@pytest.mark.parametrize(
    "text",
    [
        f"Hi Alex,\n\nI hope you are well.\n\n{CONTENT}\n\nBest regards,\nMaya Chen\nDirector",
        f"Dear Alex, {CONTENT}",
        f"{CONTENT}\n\nOn 4 Jan 2027, Alex <alex@example.com> wrote:\n> Could you send the plan?",
        f"{CONTENT}\n\nPlease let me know if you have any questions.",
        f"View this email in your browser\n\u200c \u200c \u034f\n\n{CONTENT}",
        f"{CONTENT}\n\nIf you are not the intended recipient, please delete this message.",
        f"https://example.com/banner.png\n\n{CONTENT} <https://example.com/a?b=c>",
        "The warehouse will move to\nthe north site in spring.",
    ],
    ids=["greeting", "inline", "quote", "courtesy", "preheader", "footer", "links", "wrapping"],
)
def test_boilerplate_is_left_out(text):
    assert get_summary(text) == CONTENT


def test_abbreviations_do_not_end_sentence():
    text = "Dr. Okafor moved the talk to 4 p.m. Friday in the St. Louis office."
    assert get_summary(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("山田様\n\nお世話になっております。資料をご確認ください。", "資料をご確認ください。"),
        ("Привет, Алекс!\n\nПожалуйста, пришли договор.", "Пожалуйста, пришли договор."),
    ],
)
def test_request_in_other_script_is_selected(text, expected):
    assert get_summary(text, subject="") == expected


def test_newsletter_summary_ignores_call_to_action():
    text = "The city has approved the new tram line to the airport. Please share this issue!"
    summary = get_summary(text, headers=LIST_HEADERS)
    assert summary == "The city has approved the new tram line to the airport."


def test_receipt_summary_gives_total():
    text = "Thanks for riding\n\nFare $15.00\nTotal $18.40"
    summary = get_summary(text, subject="Your ride", sender="Cabs <no-reply@cabs.example>")
    assert summary == "Your ride: Total $18.40."


def test_login_code_is_described():
    summary = get_summary("Your verification code is 048291.", sender="Acme <no-reply@a.example>")
    assert summary == "Your code from Acme is 048291."


@pytest.mark.parametrize(
    ("method", "expected"),
    [
        ("REQUEST", "Maya invites you to Design review on Wed, Jan 13 at 2:00 PM."),
        ("CANCEL", "Design review on Wed, Jan 13 at 2:00 PM is cancelled."),
    ],
)
def test_invite_is_described_in_user_time_zone(method, expected):
    invite = build_calendar_attachment(build_calendar(method=method))
    assert get_summary("", attachments=[invite]) == expected


def test_flight_is_described_in_departure_time():
    html = build_markup(build_flight_reservation())
    summary = get_summary(html=html, sender="Northwind <no-reply@air.example>")
    assert summary == "Your flight NW 482 Boston → Lisbon leaves on Fri, Jan 22 at 6:05 PM."


def test_empty_body_names_attachment():
    assert get_summary("", attachments=[build_attachment()]) == "Maya sent report.pdf."


def test_empty_body_falls_back_to_subject():
    assert get_summary("", subject="Re: Lunch is here") == "Lunch is here."


def test_forward_without_comment_names_subject():
    assert get_summary("FYI", subject="Fwd: Office move") == "Maya forwarded “Office move”."


def test_cut_snippet_ends_at_whole_word():
    snippet = "The committee " + "really " * 19 + "wants a decis"
    assert get_summary(snippet, has_body=False).endswith("wants a…")


def test_long_sentence_is_cut_at_clause():
    clause = "The supplier confirmed " + "very " * 20 + "late delivery"
    assert get_summary(f"{clause}, which delays the opening of both new stores.") == f"{clause}…"


def test_organisation_keeps_its_whole_name():
    summary = get_summary("Please return the key.", sender="Elm Homes <office@elmhomes.example>")
    assert summary == "Elm Homes asks you to return the key."


def test_preview_holds_rest_of_body():
    text = "Hi Alex,\n\nCould you order the banners? The fair opens in May.\n\nThanks,\nMaya"
    assert analyze_email(text).preview == "The fair opens in May."


FRAGMENTS = ["Hi", "Re:", "Could you ", "it", " by Friday", ".", "?", "\n", " ", "http://a", "- "]
TEXTS = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=20), max_size=40).map("".join)


@settings(derandomize=True, deadline=None)
@given(subject=TEXTS, text=TEXTS, name=TEXTS, has_body=st.booleans())
def test_any_text_gives_bounded_result(subject, text, name, has_body):
    message = ParsedMessage(
        Address("a@b.example", name),
        subject,
        to=(Address("alex@example.com"),),
        text=text,
        new_text=text,
    )
    analysis = MODEL.analyze_message(replace(build_input(has_body=has_body), message=message))
    assert len(analysis.summary) <= MAX_SUMMARY_LENGTH
    assert len(analysis.preview) <= MAX_PREVIEW_LENGTH
    assert 0 <= analysis.model_score <= 1

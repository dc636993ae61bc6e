import pytest

from topcard.mime.quotes import extract_new_text, split_quoted_text

OUTLOOK_HEADERS = "From: Ana Ruiz\nSent: Monday, January 11, 2027 9:00\nTo: Alex\nSubject: Lunch"
FORWARD = "---------- Forwarded message ---------\nFrom: Ana <ana@example.com>\nSubject: Lunch\n\n"


@pytest.mark.parametrize(
    "history",
    [
        "On Mon, Jan 11, 2027 at 9:00 AM Ana <ana@example.com> wrote:\n\n> Lunch?",
        "On Mon, Jan 11, 2027 at 9:00 AM Ana Ruiz <\nana@example.com> wrote:\n\n> Lunch?",
        "On Mon, Jan 11, 2027 at 9:00 AM Ana Ruiz\n<ana@example.com> wrote:\n\n> Lunch?",
        "> On 11 Jan 2027, at 09:00, Ana <ana@example.com> wrote:\n>\n> Lunch?",
        "On Monday, 11 January 2027, 09:00, Ana wrote:\n\nLunch?",
        "Am 11.01.2027 um 09:00 schrieb Ana Ruiz:\n> Lunch?",
        "Le lun. 11 janv. 2027 à 09:00, Ana a écrit :\n> Lunch?",
        "2027年1月11日(月) 9:00 Ana <ana@example.com>:\n> Lunch?",
        "Ana wrote:\n> Lunch?",
        f"-----Original Message-----\n{OUTLOOK_HEADERS}\n\nLunch?",
        f"________________________________\n{OUTLOOK_HEADERS}\n\nLunch?",
        "Von: Ana\nGesendet: Montag\nAn: Alex\nBetreff: Lunch\n\nLunch?",
    ],
)
def test_history_is_split_from_the_reply(history):
    assert split_quoted_text(f"Yes, at noon.\n\n{history}") == ("Yes, at noon.", history)


@pytest.mark.parametrize("signature", ["-- \nAlex Rivera\nHarbor", "Sent from my iPhone"])
def test_signature_is_not_new_text(signature):
    assert extract_new_text(f"Yes, at noon.\n\n{signature}\n\n> Lunch?") == "Yes, at noon."


def test_answers_between_quotes_are_new_text():
    text = "On 11 Jan 2027, Ana wrote:\n> Lunch?\nYes.\n> Where?\nDowntown."
    assert extract_new_text(text) == "Yes.\nDowntown."


def test_answers_between_quotes_are_not_collapsed():
    text = "Hi,\n\nOn 11 Jan 2027, Ana wrote:\n> Lunch?\nYes."
    assert split_quoted_text(text) == (text, "")


def test_forward_without_a_note_keeps_its_content():
    assert extract_new_text(f"{FORWARD}Lunch at noon?") == "Lunch at noon?"


def test_forward_with_a_note_gives_the_note():
    assert extract_new_text(f"Can you go?\n\n{FORWARD}Lunch at noon?") == "Can you go?"


def test_forwarded_content_is_not_collapsed():
    text = f"Can you go?\n\n{OUTLOOK_HEADERS}\n\nLunch at noon?"
    assert split_quoted_text(text, "FW: Lunch") == (text, "")


@pytest.mark.parametrize(
    "text",
    [
        "Your trip\nFrom: Lisbon\nTo: Porto\nDate: 22 January\nSeat 14A",
        "Here is what I wrote:\n\nThe plan is fine.",
        "The agenda for 11 January 2027 at 9:00:\n\nBudget",
    ],
)
def test_ordinary_text_is_not_taken_for_history(text):
    assert extract_new_text(text) == text

import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from topcard.analysis.drafting.dictation import draft_email
from topcard.analysis.drafting.letter import parse_letter
from topcard.analysis.drafting.types import DraftContext

CONTEXT = DraftContext("Sam Reyes", ("Priya Nair",), "I talked to Marcus about Lisbon.")
SPOKEN_WORDS = (
    "tell ask her him if she can to and that also um no wait i mean monday 3 pm comma period new "
    "line thanks sam priya hi the is works scratch not what say please it's you know but"
)


def draft_body(transcript):
    body = parse_letter(draft_email(transcript, CONTEXT), CONTEXT.author_name).body
    return body.replace("\n\n", " ")


def test_draft_has_greeting_paragraphs_and_sign_off():
    draft = draft_email("tell her thursday works and um ask if she can bring the slides", CONTEXT)

    assert draft == "Hi Priya,\n\nThursday works.\n\nCan you bring the slides?\n\nThanks,\nSam"


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("sounds good i'll send it tomorrow", "Sounds good. I'll send it tomorrow."),
        ("yes that works for me see you then", "Yes, that works for me. See you then."),
        ("if you need anything else let me know", "If you need anything else, let me know."),
        ("can we push to 4 i have a call at 2", "Can we push to 4? I have a call at 2."),
        ("thanks for the notes you sent", "Thanks for the notes you sent."),
        ("i think we should wait", "I think we should wait."),
        ("i approve it also can we move it to march", "I approve it. Can we move it to March?"),
        ("does friday work if not monday is fine", "Does Friday work? If not, Monday is fine."),
    ],
)
def test_unpunctuated_speech_becomes_sentences(transcript, expected):
    assert draft_body(transcript) == expected


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("tell her i got her note and i'll call her", "I got your note, and I'll call you."),
        ("let him know that he is on the list", "You are on the list."),
        ("tell priya i think she's right", "I think you're right."),
        ("say thanks for the invite", "Thanks for the invite."),
        ("thank him for his patience", "Thank you for your patience."),
        ("remind him to bring his laptop", "Please remember to bring your laptop."),
        ("okay tell him not to worry", "Please don't worry."),
        ("tell them i have the files and will read them", "I have the files and will read them."),
    ],
)
def test_directive_is_written_to_the_recipient(transcript, expected):
    assert draft_body(transcript) == expected


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("ask when she needs the final version", "When do you need the final version?"),
        ("ask whether the room is free", "Is the room free?"),
        ("ask if she got my email", "Did you get my email?"),
        ("ask if he has time", "Do you have time?"),
        ("ask her to send the contract", "Could you send the contract?"),
        ("ask her what it costs and if there's a fee", "What does it cost? Is there a fee?"),
    ],
)
def test_indirect_question_becomes_direct(transcript, expected):
    assert draft_body(transcript) == expected


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("tell him marcus said he is away", "Marcus said he is away."),
        ("ask marcus if he can cover", "Ask Marcus if he can cover."),
        ("marcus is out can you tell him later", "Marcus is out. Can you tell him later?"),
    ],
)
def test_pronoun_for_a_third_party_is_kept(transcript, expected):
    assert draft_body(transcript) == expected


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("uh i i can come on tuesday no wait wednesday", "I can come on Wednesday."),
        ("let's meet at 3 sorry 4 pm", "Let's meet at 4 pm."),
        ("i'll take the 9 am slot actually make that 10 am", "I'll take the 10 am slot."),
        ("send the report i mean the slides", "Send the slides."),
        ("i can't come scratch that i will be there", "I will be there."),
    ],
)
def test_self_correction_replaces_what_was_said(transcript, expected):
    assert draft_body(transcript) == expected


@pytest.mark.parametrize(
    "transcript",
    [
        "i am away on monday no tuesday is also bad",
        "sorry i meant to reply sooner",
        "please check whether she signed the form",
        "plus one from me",
        "like i said we need more time",
    ],
)
def test_words_that_only_resemble_a_correction_or_filler_are_kept(transcript):
    assert re.findall(r"\w+", draft_body(transcript).lower()) == transcript.split()


def test_spoken_punctuation_becomes_marks():
    assert draft_body("great comma it is done exclamation mark") == "Great, it is done!"


def test_name_of_a_mark_stays_a_word_when_it_is_a_noun():
    assert draft_body("the trial period ends soon") == "The trial period ends soon."


def test_names_from_the_answered_email_are_capitalized():
    assert draft_body("i may see marcus in lisbon in may") == "I may see Marcus in Lisbon in May."


def test_spoken_greeting_and_sign_off_are_not_repeated():
    draft = draft_email("hey priya the file is ready cheers sam", CONTEXT)

    assert draft == "Hey Priya,\n\nThe file is ready.\n\nCheers,\nSam"


def test_recipient_without_a_name_gets_a_plain_greeting():
    assert draft_email("it is done", DraftContext("Sam", ("",))).startswith("Hello,\n")


def test_other_languages_are_left_as_spoken():
    assert draft_email("er kommt um acht", DraftContext(language="de-DE")) == "Er kommt um acht"


@settings(derandomize=True, max_examples=400, deadline=None)
@given(st.lists(st.sampled_from(SPOKEN_WORDS.split()) | st.text(max_size=3), max_size=14))
def test_draft_contains_no_digit_that_was_not_spoken(words):
    transcript = " ".join(words)

    digits = {character for character in draft_email(transcript, CONTEXT) if character.isdigit()}

    assert digits <= set(transcript)

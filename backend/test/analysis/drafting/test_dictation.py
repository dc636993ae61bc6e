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
CONNECTING_PHRASES = (
    "tell her,tell them that,ask if she has,ask him to,ask when,remind her,thank her for,say,um,"
    "and,but,so,also,oh and,you know,the the,i think,we need,it is,can you,if,please,not,never,"
    "tell her not to,she is,they,comma,new paragraph,thanks,send me,a,to,you can delete that"
)
CONTENT_WORDS = ["budget", "friday", "$250", "marcus", "kitchen", "10:30", "paint", "urgent"]
GRAMMAR_WORDS = "could let just reminder remember are have your do does"
IGNORED_WORDS = set(re.findall(r"\w+", f"{CONNECTING_PHRASES} {GRAMMAR_WORDS}")) - {"not", "never"}


def list_content_words(text):
    words = [word.strip(",.?") for word in text.lower().replace("don't", "not").split()]
    return [word for word in words if word not in IGNORED_WORDS]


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
        ("i'm free all day pick a time", "I'm free all day. Pick a time."),
        ("i hope the kids bring their own", "I hope the kids bring their own."),
        ("it lands at 6 am take a taxi", "It lands at 6 am. Take a taxi."),
        ("can marcus send the file", "Can Marcus send the file?"),
        ("when does it get in i can wait", "When does it get in? I can wait."),
        ("first we test it second we ship", "First we test it. Second we ship."),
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
        ("tell her marcus will call her", "Marcus will call you."),
        ("tell her i'm in lisbon and she can visit", "I'm in Lisbon, and you can visit."),
        ("tell her my dad is fine and she can rest", "My dad is fine, and you can rest."),
        ("thank her and say i agree", "Thank you. I agree."),
        ("thank her for the figs they were ripe", "Thank you for the figs. They were ripe."),
        ("decline and say i'm away", "I'm afraid I have to decline. I'm away."),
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
        ("ask what the fee is and who i pay", "What is the fee? Who do I pay?"),
        ("ask if he'd seen it", "Had you seen it?"),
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
        ("tell her I spoke to Anna she agrees", "I spoke to Anna. She agrees."),
        ("say i met the plumber he can come", "I met the plumber. He can come."),
        ("tell them i got the chairs they are broken", "I got the chairs. They are broken."),
        ("Tom is late. Tell him to hurry.", "Tom is late. Tell him to hurry."),
        ("tell her to call Anna and ask her why", "Please call Anna and ask her why."),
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
        ("it takes 2 weeks no 3 weeks", "It takes 3 weeks."),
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
        "it is an old draft you can delete that",
        "you can scratch that idea",
        "the bolt is 5 mm wide",
        "i hope you know i tried",
        "we check in in bora bora",
        "i need two actually three would be better",
        "we launch our exciting new line in march",
        "please pass on our thanks",
        "so many people came",
    ],
)
def test_words_that_only_resemble_a_correction_or_filler_are_kept(transcript):
    assert re.findall(r"\w+", draft_body(transcript).lower()) == transcript.split()


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("i'm in on monday tuesday and friday", "I'm in on Monday, Tuesday and Friday."),
        ("we need a desk two chairs and a lamp", "We need a desk, two chairs and a lamp."),
        ("send the client the quote and the plan", "Send the client the quote and the plan."),
    ],
)
def test_commas_separate_only_list_items(transcript, expected):
    assert draft_body(transcript) == expected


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


def test_other_language_from_an_english_recogniser_is_left_as_spoken():
    transcript = "Ich komme um 5 Uhr, er kommt um 6 Uhr."

    assert draft_email(transcript, CONTEXT) == transcript


@settings(derandomize=True, max_examples=400, deadline=None)
@given(
    st.lists(
        st.sampled_from(CONNECTING_PHRASES.split(",")), min_size=1, max_size=len(CONTENT_WORDS)
    )
)
def test_content_words_and_negations_are_neither_lost_nor_invented(phrases):
    transcript = " ".join(
        f"{phrase} {word}" for phrase, word in zip(phrases, CONTENT_WORDS, strict=False)
    )

    assert list_content_words(draft_body(transcript)) == list_content_words(transcript)


@settings(derandomize=True, max_examples=400, deadline=None)
@given(st.lists(st.sampled_from(SPOKEN_WORDS.split()) | st.text(max_size=3), max_size=14))
def test_draft_contains_no_digit_that_was_not_spoken(words):
    transcript = " ".join(words)

    digits = {character for character in draft_email(transcript, CONTEXT) if character.isdigit()}

    assert digits <= set(transcript)

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from topcard.analysis.drafting.revision import revise_draft
from topcard.analysis.drafting.types import DraftContext, Revision, RevisionStatus

CONTEXT = DraftContext("Sam Reyes", ("Priya Nair",))
INSTRUCTION_WORDS = "make it shorter change to remove the add that not and last sentence time 4 , ("


def build_draft(body):
    return f"Hi Priya,\n\n{body}\n\nThanks,\nSam"


DRAFT = build_draft("Thursday at 3 works, and I'll book a room.\n\nCan you bring the slides?")


def get_revised_text(instruction, draft=DRAFT):
    return revise_draft(draft, instruction, CONTEXT).text


def test_shorter_drops_padding_and_keeps_the_facts():
    draft = build_draft("Hope you're well. I just wanted to say that I am really busy on Monday.")

    assert get_revised_text("make it shorter", draft) == build_draft("I'm busy on Monday.")


def test_shorter_drops_the_closing_of_a_concise_draft():
    assert (
        get_revised_text("shorter please", build_draft("Monday works."))
        == "Hi Priya,\n\nMonday works.\n\nSam"
    )


def test_shortest_draft_reports_nothing_to_change():
    assert revise_draft("Yes.", "shorter", CONTEXT).status is RevisionStatus.NOTHING_TO_CHANGE


def test_formal_changes_frame_contractions_and_requests():
    assert get_revised_text("can you make it a bit more formal") == (
        "Dear Priya,\n\nThursday at 3 works, and I will book a room.\n\n"
        "Could you please bring the slides?\n\nKind regards,\nSam Reyes"
    )


def test_friendlier_adds_warmth():
    assert get_revised_text(
        "friendlier", "Dear Priya,\n\nI will be there.\n\nKind regards,\nSam Reyes"
    ) == ("Hi Priya,\n\nHope you're doing well! I'll be there.\n\nThanks so much,\nSam")


@pytest.mark.parametrize(
    ("instruction", "addition"),
    [
        ("add that i'm not free on friday", "I'm not free on Friday."),
        ("also ask if she needs a projector", "Do you need a projector?"),
        ("say i'm not driving", "I'm not driving."),
        ("add a thank you for the notes", "Thank you for the notes."),
    ],
)
def test_addition_goes_before_the_sign_off(instruction, addition):
    assert get_revised_text(instruction, build_draft("Yes.")) == build_draft(f"Yes.\n\n{addition}")


def test_addition_can_go_first():
    revised = get_revised_text("add sorry for the delay at the beginning", build_draft("Yes."))

    assert revised == build_draft("Sorry for the delay.\n\nYes.")


@pytest.mark.parametrize(
    ("instruction", "expected_body"),
    [
        ("remove the part about the slides", "Thursday at 3 works, and I'll book a room."),
        ("drop the slides part", "Thursday at 3 works, and I'll book a room."),
        ("delete the last sentence", "Thursday at 3 works, and I'll book a room."),
        ("don't mention booking a room", "Thursday at 3 works.\n\nCan you bring the slides?"),
        ("take out at 3", "Thursday works, and I'll book a room.\n\nCan you bring the slides?"),
    ],
)
def test_removal_takes_only_the_named_part(instruction, expected_body):
    assert get_revised_text(instruction) == build_draft(expected_body)


@pytest.mark.parametrize(
    ("instruction", "old", "new"),
    [
        ("change thursday to friday", "Thursday", "Friday"),
        ("Replace the slides with the prototype.", "the slides", "the prototype"),
        ("say friday instead of thursday", "Thursday", "Friday"),
        ("friday not thursday", "Thursday", "Friday"),
        ("change the time to 4 pm", "3", "4 pm"),
        ("actually make it monday", "Thursday", "Monday"),
        ("no not thursday monday", "Thursday", "Monday"),
        ("sign it sammy", "Sam", "Sammy"),
        ("change book a room to talk to tom", "book a room", "talk to tom"),
    ],
)
def test_replacement_changes_only_the_named_text(instruction, old, new):
    assert get_revised_text(instruction) == DRAFT.replace(old, new)


def test_time_is_told_apart_from_other_numbers():
    assert (
        get_revised_text("change the time to 3 pm", "See you at 2 in room 4.")
        == "See you at 3 pm in room 4."
    )


@pytest.mark.parametrize(
    ("instruction", "old", "new"),
    [
        ("change the deposit to $300", "$3.50", "$300"),
        ("the deposit should be $9", "$3.50", "$9"),
        ("make it 200", "$3.50", "$200"),
        ("change the time to 5", "3 pm", "5 pm"),
        ("change 3 to 4", "3 pm", "4 pm"),
        ("change the visit to friday", "Monday", "Friday"),
    ],
)
def test_new_value_replaces_the_value_of_its_kind(instruction, old, new):
    draft = "The visit is on Monday at 3 pm. The deposit is $3.50."

    assert get_revised_text(instruction, draft) == draft.replace(old, new)


@pytest.mark.parametrize(
    ("instruction", "draft", "expected"),
    [
        ("remove tom", "I agree. Tom will join us.", "I agree."),
        ("remove tom", "I'll come with Tom.", "I'll come."),
        ("remove the plan", "Send the quote and the plan.", "Send the quote."),
        ("remove the quote", "Send the quote and the plan.", "Send the plan."),
    ],
)
def test_removal_leaves_whole_sentences(instruction, draft, expected):
    assert get_revised_text(instruction, draft) == expected


def test_formal_keeps_the_literal_sense_of_an_idiom():
    assert "I cannot make it cheaper." in get_revised_text(
        "more formal", "I can't make it cheaper."
    )


def test_thanks_can_be_the_text_to_remove():
    assert get_revised_text("drop the thanks", "Thanks for the update. I agree.") == "I agree."


def test_two_instructions_are_applied_in_order():
    revised = get_revised_text("change thursday to friday and remove the question")

    assert revised == build_draft("Friday at 3 works, and I'll book a room.")


@pytest.mark.parametrize(
    "instruction", ["translate it into french", "add a joke", "don't make it shorter", "send it"]
)
def test_unsupported_instruction_leaves_the_draft(instruction):
    assert revise_draft(DRAFT, instruction, CONTEXT) == Revision(
        RevisionStatus.NOT_UNDERSTOOD, DRAFT
    )


@pytest.mark.parametrize(
    "instruction",
    ["change monday to friday", "change , to 4", "make it shorter and remove the part about lunch"],
)
def test_absent_text_leaves_the_draft(instruction):
    assert revise_draft(DRAFT, instruction, CONTEXT) == Revision(
        RevisionStatus.TEXT_NOT_FOUND, DRAFT
    )


def test_change_that_outgrows_the_length_limit_is_declined():
    revision = revise_draft("go " * 5000, "change go to proceed", CONTEXT)

    assert revision.status is RevisionStatus.NOT_UNDERSTOOD


@settings(derandomize=True, max_examples=400, deadline=None)
@given(st.lists(st.sampled_from(INSTRUCTION_WORDS.split()), max_size=7))
def test_draft_changes_exactly_when_the_status_is_revised(words):
    revision = revise_draft(DRAFT, " ".join(words), CONTEXT)

    assert (revision.text != DRAFT) == (revision.status is RevisionStatus.REVISED)

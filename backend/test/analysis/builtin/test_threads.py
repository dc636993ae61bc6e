from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.language_model import MAX_THREAD_SUMMARY_LENGTH, ThreadMessage
from topcard.mime.types import Address

MAYA = Address("maya@example.com", "Maya Chen")
LEE = Address("lee@example.com", "Park, Lee")
USER = Address("alex@example.com", "Alex Rivera")
THREAD = [
    ThreadMessage(MAYA, "Hi all,\n\nThe offsite needs a venue for forty people in May.\n\nMaya"),
    ThreadMessage(USER, "We decided on the lake house because it is near the station.", True),
    ThreadMessage(MAYA, "The lake house has a large terrace and a very decent kitchen."),
    ThreadMessage(LEE, "Could someone pay the deposit for the house before Friday?"),
]


def summarize_thread(messages):
    return BuiltinModel().summarize_thread("Re: Offsite", messages)


def test_summary_quotes_opening_decision_and_open_question():
    assert summarize_thread(THREAD) == (
        "Maya began: “The offsite needs a venue for forty people in May.” "
        "You said: “We decided on the lake house because it is near the station.” "
        "Lee last asked: “Could someone pay the deposit for the house before Friday?”"
    )


def test_closing_thanks_does_not_change_summary():
    assert summarize_thread([*THREAD, ThreadMessage(MAYA, "Thanks!")]) == summarize_thread(THREAD)


def test_thread_without_text_falls_back_to_subject():
    assert summarize_thread([ThreadMessage(MAYA, "")] * 4) == "Offsite."


def test_long_thread_gives_bounded_summary():
    messages = [ThreadMessage(Address("", "M" * 200), "word " * 2_000)] * 150
    assert len(summarize_thread(messages)) <= MAX_THREAD_SUMMARY_LENGTH

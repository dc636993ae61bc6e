"""Reads a cancellation or a new time that refers to an earlier plan."""

from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.flights import find_flight_numbers
from topcard.analysis.plans.prose.proposed_times import implies_evening, list_proposed_times
from topcard.analysis.plans.prose.wording import CHANGE
from topcard.analysis.plans.types import PlanAmendment
from topcard.analysis.time_expressions import DayKind
from topcard.analysis.types import AnalysisInput

_CHANGE_FRAGMENTS = (
    *("move", "moving", "schedul", "booked", "push", "postpon", "delay", "change", "forward"),
    *("instead", "make it", "new ", "now "),
)


def find_amendment(analysis_input: AnalysisInput) -> PlanAmendment | None:
    """Return what the email changes, if it has a booking reference or replies in a thread."""
    document = Document(analysis_input)
    is_follow_up = document.is_reply or bool(analysis_input.message.references)
    if not is_follow_up and not document.contains_any("booking", "reserv", "confirm", "ref"):
        return None
    if not document.contains_any("cancel", "called off", *_CHANGE_FRAGMENTS):
        return None
    if not is_follow_up and document.reference is None:
        return None
    flight_numbers = find_flight_numbers(document)
    flight_number = flight_numbers[0] if len(flight_numbers) == 1 else None
    if document.is_cancellation:
        return PlanAmendment(document.reference, flight_number, is_cancelled=True)
    if not CHANGE.search(document.text):
        return None
    for expression in list_proposed_times(document):
        sentence_start, sentence_end = document.find_sentence_span(expression.start, expression.end)
        sentence = document.text[sentence_start:sentence_end]
        if expression.clock_time is None or not CHANGE.search(sentence):
            continue
        new_time = expression.clock_time
        if implies_evening(document, expression, document.lower_text):
            new_time = new_time.replace(hour=new_time.hour + 12)
        return PlanAmendment(
            document.reference,
            flight_number,
            new_date=None if expression.day_kind is DayKind.PERIOD else expression.day,
            new_time=new_time,
            is_certain="?" not in sentence,
        )
    return None

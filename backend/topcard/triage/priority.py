"""A card's priority and reason: the analyzer's view, adjusted by the user's actions."""

from topcard.analysis.scoring import Priority, compute_priority, get_initial_sender_score
from topcard.analysis.types import RankReason
from topcard.messages.models import Message, Thread
from topcard.senders.models import Sender


def resolve_priority(
    model_score: float, sender_score: float, override: Priority | None
) -> Priority:
    return override or compute_priority(model_score, sender_score)


def resolve_reason(thread: Thread, message: Message, sender: Sender) -> RankReason:
    """Name the user's own actions as the reason only when they changed the priority."""
    if thread.priority_override is not None:
        return RankReason.OVERRIDE
    initial_score = get_initial_sender_score(bool(sender.has_written_to))
    learned_priority = compute_priority(thread.model_score, sender.score)
    if learned_priority == compute_priority(thread.model_score, initial_score):
        return message.reason
    return RankReason.OFTEN_OPENED if sender.score > initial_score else RankReason.OFTEN_SKIPPED

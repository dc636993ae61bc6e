"""How the user's actions move a sender's score. Callers hold the account lock."""

from datetime import datetime

from topcard.analysis.scoring import Priority
from topcard.senders.models import Sender

DONE_AFTER_OPENING_STEP = 0.05
DONE_WITHOUT_OPENING_STEP = -0.05
TODO_STEP = 0.05
REPLY_STEP = 0.1
OVERRIDE_STEPS = {Priority.HIGH: 0.2, Priority.LOW: -0.2}


def adjust_score(sender: Sender, step: float) -> float:
    """Add `step` within 0 to 1 and return the real change, whose negative undoes it.

    A muted sender stays at 0; the step goes to the score that unmuting restores.
    """
    previous_score = sender.score if sender.score_before_mute is None else sender.score_before_mute
    score = round(min(1.0, max(0.0, previous_score + step)), 4)
    if sender.score_before_mute is None:
        sender.score = score
    else:
        sender.score_before_mute = score
    sender.action_count += 1
    return score - previous_score


def mute_sender(sender: Sender, now: datetime) -> None:
    if sender.muted_at is None:
        sender.muted_at = now
        sender.score_before_mute = sender.score
        sender.score = 0.0
        sender.action_count += 1


def unmute_sender(sender: Sender) -> None:
    if sender.score_before_mute is not None:
        sender.score = sender.score_before_mute
    sender.muted_at = None
    sender.score_before_mute = None

"""Combines a message's model score with its sender's score into a priority."""

from enum import StrEnum


class Priority(StrEnum):
    HIGH = "high"
    IMPORTANT = "important"
    NORMAL = "normal"
    LOW = "low"


MODEL_SCORE_WEIGHT = 0.6
SENDER_SCORE_WEIGHT = 0.4
SCORE_DECIMAL_COUNT = 4

MINIMUM_FINAL_SCORES = {Priority.HIGH: 0.75, Priority.IMPORTANT: 0.55, Priority.NORMAL: 0.3}

CLASS_MODEL_SCORES = {
    Priority.HIGH: 1.0,
    Priority.IMPORTANT: 0.75,
    Priority.NORMAL: 0.4,
    Priority.LOW: 0.1,
}
"""The model score of a message for which a model returns only a class."""

CORRESPONDENT_MINIMUM_MODEL_SCORE = 0.5
"""Keeps a correspondent's personal mail out of the Bundle even at a sender score of 0."""

INITIAL_SENDER_SCORE = 0.5
INITIAL_CORRESPONDENT_SCORE = 0.6


def get_initial_sender_score(has_written_to_sender: bool) -> float:
    return INITIAL_CORRESPONDENT_SCORE if has_written_to_sender else INITIAL_SENDER_SCORE


def compute_final_score(model_score: float, sender_score: float) -> float:
    """Return the weighted score, rounded so that float error cannot cross a threshold."""
    score = MODEL_SCORE_WEIGHT * model_score + SENDER_SCORE_WEIGHT * sender_score
    return round(score, SCORE_DECIMAL_COUNT)


def compute_priority(model_score: float, sender_score: float) -> Priority:
    final_score = compute_final_score(model_score, sender_score)
    for priority, minimum_score in MINIMUM_FINAL_SCORES.items():
        if final_score >= minimum_score:
            return priority
    return Priority.LOW

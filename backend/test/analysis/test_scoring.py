import pytest

from topcard.analysis.scoring import (
    CORRESPONDENT_MINIMUM_MODEL_SCORE,
    Priority,
    compute_final_score,
    compute_priority,
    get_initial_sender_score,
)


def test_final_score_weights_model_and_sender():
    assert compute_final_score(model_score=0.75, sender_score=0.5) == 0.65


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        (0.75, Priority.HIGH),
        (0.7499, Priority.IMPORTANT),
        (0.55, Priority.IMPORTANT),
        (0.5499, Priority.NORMAL),
        (0.3, Priority.NORMAL),
        (0.2999, Priority.LOW),
    ],
)
def test_priority_starts_at_its_threshold(score, expected):
    assert compute_priority(score, score) is expected


def test_correspondent_stays_out_of_bundle_at_lowest_sender_score():
    assert compute_priority(CORRESPONDENT_MINIMUM_MODEL_SCORE, 0) is Priority.NORMAL


@pytest.mark.parametrize(("has_written", "expected"), [(False, 0.5), (True, 0.6)])
def test_initial_sender_score_depends_on_correspondence(has_written, expected):
    assert get_initial_sender_score(has_written) == expected

import math

import pytest

from evaluation.regression import compute_f1, compute_roc_auc, fit_weights


def test_roc_auc_counts_tie_as_half():
    assert compute_roc_auc([0.9, 0.5, 0.5, 0.1], [True, True, False, False]) == 0.875


def test_f1_is_harmonic_mean_of_precision_and_recall():
    assert compute_f1([True, True, True, False], [True, False, False, False]) == 0.5


def test_unpenalised_fit_recovers_log_odds_ratio():
    with_cue = [({"cue": 1.0}, label) for label in (True, True, True, False)]
    without_cue = [({}, label) for label in (True, False)]

    weights = fit_weights(with_cue + without_cue, l2_penalty=0)

    assert weights["cue"] == pytest.approx(math.log(3), abs=0.01)

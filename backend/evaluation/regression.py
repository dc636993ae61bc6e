"""Logistic regression fitting and classification metrics, for small feature tables."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Sequence

from topcard.analysis.builtin.linear_model import INTERCEPT, Features, compute_sigmoid

EPOCH_COUNT = 60
WEIGHT_DECIMAL_COUNT = 2

Example = tuple[Features, bool]


def fit_weights(examples: Sequence[Example], l2_penalty: float) -> dict[str, float]:
    """Minimise the L2-regularised log loss by coordinate descent with Newton steps."""
    columns: defaultdict[str, list[tuple[int, float]]] = defaultdict(list)
    for index, (features, _) in enumerate(examples):
        for name, value in {**features, INTERCEPT: 1.0}.items():
            if value:
                columns[name].append((index, value))

    weights = dict.fromkeys(sorted(columns), 0.0)
    log_odds = [0.0] * len(examples)
    for _ in range(EPOCH_COUNT):
        for name, weight in weights.items():
            penalty = 0.0 if name == INTERCEPT else l2_penalty
            gradient, curvature = penalty * weight, penalty
            for index, value in columns[name]:
                probability = compute_sigmoid(log_odds[index])
                gradient += (probability - examples[index][1]) * value
                curvature += probability * (1 - probability) * value**2
            step = -gradient / curvature
            weights[name] += step
            for index, value in columns[name]:
                log_odds[index] += step * value
    return {name: round(weight, WEIGHT_DECIMAL_COUNT) for name, weight in weights.items()}


def compute_roc_auc(scores: Sequence[float], labels: Sequence[bool]) -> float:
    """Return the probability that a positive outscores a negative; a tie counts as half."""
    positives = [score for score, label in zip(scores, labels, strict=True) if label]
    negatives = sorted(score for score, label in zip(scores, labels, strict=True) if not label)
    win_count = sum(
        (bisect_left(negatives, score) + bisect_right(negatives, score)) / 2 for score in positives
    )
    return win_count / (len(positives) * len(negatives))


def compute_f1(predictions: Sequence[bool], labels: Sequence[bool]) -> float:
    true_positive_count = sum(
        prediction and label for prediction, label in zip(predictions, labels, strict=True)
    )
    return 2 * true_positive_count / (sum(predictions) + sum(labels))

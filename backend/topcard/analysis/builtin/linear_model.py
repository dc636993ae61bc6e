"""Logistic regression inference over named features."""

import json
import math
from collections.abc import Mapping
from pathlib import Path

Features = Mapping[str, float]
Weights = Mapping[str, float]

INTERCEPT = "intercept"
WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def load_weights(name: str) -> Weights:
    """Read a table that `python -m evaluation.fit_weights` wrote."""
    weights: Weights = json.loads((WEIGHTS_DIRECTORY / f"{name}.json").read_text())
    return weights


def compute_log_odds(features: Features, weights: Weights) -> float:
    return weights[INTERCEPT] + sum(
        weights.get(name, 0.0) * value for name, value in features.items()
    )


def compute_sigmoid(log_odds: float) -> float:
    return 1 / (1 + math.exp(-log_odds))

"""Request detection on the Parakweet sentences."""

import json
from pathlib import Path

from evaluation.figures import Figure
from evaluation.regression import compute_f1, fit_weights
from topcard.analysis.builtin.request_cues import extract_request_features
from topcard.analysis.builtin.requests import REQUEST_THRESHOLD, compute_request_probability

L2_PENALTY = 0.5
BASELINE_F1 = 0.75
TARGET_F1 = 0.76


def measure_figures(data_directory: Path) -> list[Figure]:
    rows = _read_split(data_directory, "test")
    predictions = [compute_request_probability(text) >= REQUEST_THRESHOLD for text, _ in rows]
    f1 = compute_f1(predictions, [label for _, label in rows])
    name = "Request detection, Parakweet test split: F1"
    return [Figure(name, f1, "", BASELINE_F1, TARGET_F1, f1 >= TARGET_F1)]


def fit_request_weights(data_directory: Path) -> dict[str, float]:
    rows = _read_split(data_directory, "train")
    examples = [(extract_request_features(text), label) for text, label in rows]
    return fit_weights(examples, L2_PENALTY)


def _read_split(data_directory: Path, split: str) -> list[tuple[str, bool]]:
    with (data_directory / "importance" / "parakweet_intent.jsonl").open("rb") as file:
        rows = [json.loads(line) for line in file]
    return [(row["text"], row["has_intent"]) for row in rows if row["split"] == split]

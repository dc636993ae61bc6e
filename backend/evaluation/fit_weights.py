"""Refit one of the built-in analyzer's weight tables."""

import argparse
import json
from pathlib import Path

from evaluation.enron import replay_mailbox
from evaluation.ranking import fit_reply_weights
from evaluation.request_detection import fit_request_weights
from topcard.analysis.builtin.linear_model import WEIGHTS_DIRECTORY

TRAINING_MAILBOX = "presto-k"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("table", choices=["requests", "replies"])
    parser.add_argument("--data", required=True, type=Path, metavar="DIRECTORY")
    arguments = parser.parse_args()
    if arguments.table == "requests":
        weights = fit_request_weights(arguments.data)
    else:
        weights = fit_reply_weights(replay_mailbox(arguments.data, TRAINING_MAILBOX))
    path = WEIGHTS_DIRECTORY / f"{arguments.table}.json"
    path.write_text(json.dumps(weights, indent=2) + "\n")


if __name__ == "__main__":
    main()

"""Parser accuracy on the MIME set, and robustness and throughput on the SpamAssassin corpus."""

import gzip
import json
import logging
import time
import unicodedata
from datetime import UTC, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from evaluation.figures import Figure
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.types import AnalysisInput
from topcard.mime.parser import parse_message

BASELINE_MATCH_COUNT = 101
TARGET_MATCH_COUNT = 110
TARGET_MESSAGES_PER_SECOND = 100
FALLBACK_RECEIVED_AT = datetime(2002, 9, 1, tzinfo=UTC)

logger = logging.getLogger(__name__)


class ExpectedMessage(BaseModel):
    """One row of `expected.jsonl`. A None field is not compared."""

    file: str
    subject: str | None
    from_address: str | None
    text_contains: list[str] | None
    attachment_names: list[str] | None


def measure_figures(data_directory: Path) -> list[Figure]:
    expected_path = data_directory / "mime" / "expected.jsonl"
    corpus_path = data_directory / "importance" / "spamassassin_ham.jsonl.gz"
    return [
        *(_measure_accuracy(expected_path) if expected_path.exists() else []),
        *(_measure_corpus(corpus_path) if corpus_path.exists() else []),
    ]


def _measure_accuracy(expected_path: Path) -> list[Figure]:
    rows = map(ExpectedMessage.model_validate_json, expected_path.read_bytes().splitlines())
    results = [_is_match(row, (expected_path.parent / row.file).read_bytes()) for row in rows]
    return [
        Figure(
            name="MIME: subject, sender, text and attachment names all correct",
            value=sum(results),
            unit=f"of {len(results)}",
            baseline=BASELINE_MATCH_COUNT,
            target=TARGET_MATCH_COUNT,
            meets_target=sum(results) >= TARGET_MATCH_COUNT,
        )
    ]


def _is_match(expected: ExpectedMessage, content: bytes) -> bool:
    message = parse_message(content)
    names = sorted(map(_normalize_text, message.attachment_names))
    text = _normalize_text(message.text)
    return all(
        (
            expected.subject is None
            or _normalize_text(expected.subject) == _normalize_text(message.subject),
            expected.from_address is None
            or expected.from_address.lower() == message.sender.address,
            expected.attachment_names is None
            or sorted(map(_normalize_text, expected.attachment_names)) == names,
            all(_normalize_text(each) in text for each in expected.text_contains or []),
        )
    )


def _measure_corpus(corpus_path: Path) -> list[Figure]:
    with gzip.open(corpus_path) as lines:
        contents = [row["raw"].encode(row["raw_encoding"]) for row in map(json.loads, lines)]
    model = BuiltinModel()
    started_at = time.process_time()
    success_count = sum(_try_analysis(model, content) for content in contents)
    messages_per_second = len(contents) / (time.process_time() - started_at)
    return [
        Figure(
            name="SpamAssassin: parsed and analysed without an error",
            value=success_count,
            unit=f"of {len(contents)}",
            target=len(contents),
            meets_target=success_count == len(contents),
        ),
        Figure(
            name="SpamAssassin: parsing and built-in analysis",
            value=round(messages_per_second),
            unit="messages per CPU second",
            target=TARGET_MESSAGES_PER_SECOND,
            meets_target=messages_per_second >= TARGET_MESSAGES_PER_SECOND,
        ),
    ]


def _try_analysis(model: BuiltinModel, content: bytes) -> bool:
    try:
        message = parse_message(content)
        received_at = message.sent_at or FALLBACK_RECEIVED_AT
        model.analyze_message(AnalysisInput(message, received_at, ZoneInfo("UTC")))
    except Exception:  # Any exception is the failure that this figure counts.
        logger.exception("A corpus message failed")
        return False
    return True


def _normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())

"""Run the parser and the built-in analyzer on .eml files, printing one JSON line for each."""

import argparse
import json
import sys
from collections.abc import Sequence
from pathlib import Path
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.plans import ExtractedPlan
from topcard.analysis.scoring import compute_priority, get_initial_sender_score
from topcard.analysis.types import AnalysisInput
from topcard.clock import SystemClock
from topcard.mime.limits import UnreadableMessageError
from topcard.mime.parser import parse_message
from topcard.mime.types import ParsedMessage


def main(argv: Sequence[str] | None = None) -> int:
    """Return the exit status: 1 when a file was unreadable, after processing the others."""
    parser = argparse.ArgumentParser(prog="npm run -s analyze --", description=__doc__)
    parser.add_argument(
        "--timezone",
        type=parse_time_zone,
        default="UTC",
        metavar="ZONE",
        help="the reader's IANA time zone (default: UTC)",
    )
    parser.add_argument("files", nargs="+", type=Path, metavar="FILE.eml")
    arguments = parser.parse_args(argv)

    model = BuiltinModel()
    exit_status = 0
    for path in arguments.files:
        try:
            message = parse_message(path.read_bytes())
        except (OSError, UnreadableMessageError) as error:
            print(f"Cannot read {path}: {error}", file=sys.stderr)
            exit_status = 1
            continue
        print(json.dumps(build_report(model, message, arguments.timezone), ensure_ascii=False))
    return exit_status


def parse_time_zone(name: str) -> ZoneInfo:
    try:
        return ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise argparse.ArgumentTypeError(
            f"{name!r} is not an IANA time zone, such as Europe/London"
        ) from error


def build_report(
    model: BuiltinModel, message: ParsedMessage, time_zone: ZoneInfo
) -> dict[str, object]:
    # Without an account, the reader is the address of delivery, or else the first recipient.
    recipients = (*message.to, *message.cc)
    delivered = [each for each in recipients if each.address in message.delivered_to]
    readers = (delivered or recipients)[:1]
    analysis = model.analyze_message(
        AnalysisInput(
            message=message,
            received_at=message.sent_at or SystemClock().get_now(),
            time_zone=time_zone,
            user_addresses=frozenset(reader.address for reader in readers),
            user_name=readers[0].name if readers else "",
        )
    )
    sender_score = get_initial_sender_score(has_written_to_sender=False)
    due_date = analysis.due_date
    return {
        "subject": message.subject,
        "sender_address": message.sender.address,
        "body_text": message.text,
        "attachment_names": [attachment.name for attachment in message.attachments],
        "summary": analysis.summary,
        "priority": compute_priority(analysis.model_score, sender_score),
        "login_code": analysis.login_code,
        "due_date": due_date.due_at.astimezone(time_zone).date().isoformat() if due_date else None,
        "unsubscribe_url": message.list_unsubscribe.url if message.list_unsubscribe else None,
        "plans": [_serialize_plan(plan) for plan in analysis.plans],
    }


def _serialize_plan(plan: ExtractedPlan) -> dict[str, object]:
    return {
        "kind": plan.kind,
        "title": plan.title,
        "start": plan.start.isoformat(),
        "end": plan.end.isoformat() if plan.end else None,
        "location": plan.location,
    }


if __name__ == "__main__":
    sys.exit(main())

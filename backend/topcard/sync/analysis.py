"""Running the language model on fetched messages, with the history that it needs."""

import logging
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import UUID

from topcard.accounts.queries import get_account
from topcard.analysis.language_model import Analysis
from topcard.analysis.scoring import CLASS_MODEL_SCORES, Priority
from topcard.analysis.types import AnalysisInput, Correspondence, RankReason
from topcard.context import AppContext
from topcard.google.interfaces import GmailClient
from topcard.messages.labels import BULK_LABELS, SENT
from topcard.messages.models import Message
from topcard.messages.queries import list_messages_by_thread
from topcard.mime.text import clean_text
from topcard.preferences.service import get_time_zone
from topcard.senders.models import Sender
from topcard.senders.queries import find_senders
from topcard.sync.fetched import FetchedMessage

MAX_PARALLEL_MODEL_CALLS = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AnalyzedMessage:
    fetched: FetchedMessage
    analysis: Analysis
    has_written_to_sender: bool | None
    """None when Gmail was not asked, because the sender is a machine."""


def analyze_messages(
    context: AppContext, account_id: UUID, gmail: GmailClient, messages: Sequence[FetchedMessage]
) -> list[AnalyzedMessage]:
    with context.begin_transaction() as session:
        account = get_account(session, account_id)
        time_zone = get_time_zone(session, account.user_id)
        addresses = {fetched.parsed.sender.address for fetched in messages}
        senders = find_senders(session, account_id, addresses)
        thread_ids = {fetched.source.thread_id for fetched in messages}
        messages_by_thread = list_messages_by_thread(session, account_id, thread_ids)
    written_by_address = _resolve_written_addresses(gmail, senders, messages)

    def analyze_message(fetched: FetchedMessage) -> AnalyzedMessage:
        address = fetched.parsed.sender.address
        has_written = written_by_address.get(address)
        thread_messages = messages_by_thread.get(fetched.source.thread_id, ())
        analysis_input = AnalysisInput(
            message=fetched.parsed,
            received_at=fetched.source.received_at,
            time_zone=time_zone,
            user_addresses=account.own_addresses,
            user_name=account.name,
            labels=fetched.source.labels,
            correspondence=_build_correspondence(
                fetched, senders.get(address), bool(has_written), thread_messages
            ),
            has_body=fetched.has_body,
        )
        return AnalyzedMessage(fetched, _run_model(context, fetched, analysis_input), has_written)

    with ThreadPoolExecutor(MAX_PARALLEL_MODEL_CALLS) as executor:
        return list(executor.map(analyze_message, messages))


def build_unreadable_analysis(fetched: FetchedMessage) -> Analysis:
    return Analysis(
        model_score=CLASS_MODEL_SCORES[Priority.NORMAL],
        reason=RankReason.UNREADABLE,
        summary=clean_text(fetched.source.snippet),
        preview="",
        login_code=None,
        due_date=None,
        plans=(),
    )


def _run_model(
    context: AppContext, fetched: FetchedMessage, analysis_input: AnalysisInput
) -> Analysis:
    if fetched.is_readable:
        try:
            return context.services.language_model.analyze_message(analysis_input)
        except Exception:  # Mail is arbitrary input, and one message must never stop a sync.
            logger.exception("Message %s could not be analysed.", fetched.source.id)
    return build_unreadable_analysis(fetched)


def _resolve_written_addresses(
    gmail: GmailClient, senders: dict[str, Sender], messages: Sequence[FetchedMessage]
) -> dict[str, bool]:
    """Ask Gmail, once for each person, whether the user has ever written to them."""
    written_by_address = {
        address: sender.has_written_to
        for address, sender in senders.items()
        if sender.has_written_to is not None
    }
    unknown_addresses = {
        fetched.parsed.sender.address
        for fetched in messages
        if not fetched.parsed.is_automated
        and fetched.source.labels.isdisjoint({SENT, *BULK_LABELS})
    } - {"", *written_by_address}
    written_addresses = gmail.find_written_addresses(unknown_addresses) if unknown_addresses else ()
    return written_by_address | {
        address: address in written_addresses for address in unknown_addresses
    }


def _build_correspondence(
    fetched: FetchedMessage,
    sender: Sender | None,
    has_written_to_sender: bool,
    thread_messages: Sequence[Message],
) -> Correspondence:
    earlier_messages = [
        message
        for message in thread_messages
        if (message.received_at, message.id) < (fetched.source.received_at, fetched.source.id)
    ]
    return Correspondence(
        has_written_to_sender=has_written_to_sender,
        received_count=sender.received_count if sender else 0,
        sent_count=sender.sent_count if sender else 0,
        has_written_in_thread=any(message.is_outgoing for message in earlier_messages),
    )

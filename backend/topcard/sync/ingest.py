"""The one path by which mail enters the cache: analyse, store, tell the app."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby
from uuid import UUID

from psycopg.errors import ProgramLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.accounts.queries import lock_account
from topcard.analysis.login_codes import find_login_code
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.interfaces import GmailClient
from topcard.messages.labels import NON_MAIL_LABELS, SENT
from topcard.messages.queries import find_messages
from topcard.mime.types import Address, ParsedMessage
from topcard.sync.analysis import AnalyzedMessage, analyze_messages, build_unreadable_analysis
from topcard.sync.fetched import FetchedMessage
from topcard.sync.storage import adds_information, store_message

# Bounds how long a swipe or a login code waits for the account lock during a sync.
MESSAGES_PER_TRANSACTION = 5

logger = logging.getLogger(__name__)


def ingest_messages(
    context: AppContext, account_id: UUID, gmail: GmailClient, messages: Sequence[FetchedMessage]
) -> None:
    """Safe to repeat, and to run at the same time for the same messages."""
    with context.begin_transaction() as session:
        cached = find_messages(session, account_id, [fetched.source.id for fetched in messages])
    staged_messages = sorted(
        (
            (_get_stage_index(fetched), fetched)
            for fetched in messages
            if adds_information(fetched, cached.get(fetched.source.id))
            and NON_MAIL_LABELS.isdisjoint(fetched.source.labels)
        ),
        key=lambda entry: (entry[0], entry[1].source.received_at),
    )
    for _, entries in groupby(staged_messages, key=lambda entry: entry[0]):
        stage = [fetched for _, fetched in entries]
        analyzed_messages = analyze_messages(context, account_id, gmail, stage)
        for start in range(0, len(analyzed_messages), MESSAGES_PER_TRANSACTION):
            with context.begin_transaction() as session:
                account = lock_account(session, account_id)
                for analyzed in analyzed_messages[start : start + MESSAGES_PER_TRANSACTION]:
                    _store_or_degrade(context, session, account, analyzed)
                publish_event(session, account.user_id, EventType.MAIL_CHANGED)


def _get_stage_index(fetched: FetchedMessage) -> int:
    """Each stage commits alone, in this order.

    A login code never waits for a model, and sent mail informs the ranking of received mail.
    """
    if fetched.is_arrival and find_login_code(fetched.parsed.subject, fetched.parsed.new_text):
        return 0
    return 1 if SENT in fetched.source.labels else 2


def _store_or_degrade(
    context: AppContext, session: Session, account: Account, analyzed: AnalyzedMessage
) -> None:
    try:
        with session.begin_nested():
            store_message(context, session, account, analyzed)
    except Exception as error:  # One message must never stop a sync.
        # A deadlock or an outage is not the message's fault, so its fetch is repeated instead.
        if isinstance(error, OperationalError) and not isinstance(error.orig, ProgramLimitExceeded):
            raise
        logger.exception("Message %s could not be stored.", analyzed.fetched.source.id)
        fetched = replace(analyzed.fetched, parsed=ParsedMessage(sender=Address("")))
        degraded = AnalyzedMessage(fetched, build_unreadable_analysis(fetched), None)
        store_message(context, session, account, degraded)

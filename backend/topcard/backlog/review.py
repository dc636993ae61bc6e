"""Reading and ranking the candidates a page at a time, and recording the user's decisions."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.accounts.models import Account, AccountStatus
from topcard.analysis.scoring import Priority
from topcard.analysis.types import RankReason
from topcard.backlog.errors import CountOutdatedError
from topcard.backlog.models import (
    BacklogRun,
    Category,
    KeptThread,
    ReviewDecision,
    RunPhase,
    RunThread,
    Signal,
)
from topcard.backlog.queries import build_category_column, lock_user_run
from topcard.backlog.schemas import BacklogDecisionRequest
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.errors import GoogleError
from topcard.google.interfaces import MESSAGE_QUOTA_UNITS, MessageFormat
from topcard.messages.models import Thread
from topcard.sync.on_demand import cache_messages
from topcard.triage.cards import load_cards
from topcard.triage.schemas import Card

CANDIDATES_PER_PAGE = 10
STARRED_THREADS_PER_PAGE = 3

_LOW_IMPORTANCE_REASONS = frozenset(
    {
        RankReason.COPIED,
        RankReason.GROUP_MESSAGE,
        RankReason.RECEIPT,
        RankReason.AUTOMATED,
        RankReason.MAILING_LIST,
        RankReason.PROMOTION,
        RankReason.SOCIAL,
        RankReason.OFTEN_SKIPPED,
    }
)


def read_review_page(context: AppContext, user_id: UUID, run_id: UUID, page_index: int) -> None:
    """Does nothing unless `page_index` is the next page, so a repeated request is harmless."""
    with context.begin_transaction() as session:
        run = _lock_count(session, user_id, run_id)
        if run.review_page_count != page_index:
            return
        candidates = list_next_candidates(session, run)

    read_candidates = _cache_candidates(context, candidates)

    with context.begin_transaction() as session:
        run = _lock_count(session, user_id, run_id)
        if run.review_page_count == page_index:
            _store_page(context, session, run, read_candidates)


def record_decision(
    context: AppContext, user_id: UUID, run_id: UUID, request: BacklogDecisionRequest
) -> None:
    with context.begin_transaction() as session:
        _lock_count(session, user_id, run_id)
        thread = session.get(RunThread, (run_id, request.account_id, request.thread_id))
        if thread is None or thread.reason is None or thread.exclusion is not None:
            raise NotFoundError(f"Thread {request.thread_id} takes no decision in this review.")
        thread.decision = request.decision
        key = {"account_id": thread.account_id, "thread_id": thread.thread_id}
        if request.decision == ReviewDecision.KEEP:
            session.merge(KeptThread(**key))
        else:
            session.execute(delete(KeptThread).filter_by(**key))


def list_next_candidates(session: Session, run: BacklogRun) -> list[RunThread]:
    """Starred threads have their own limit, so they never displace mail that may be cleared."""
    query = (
        select(RunThread)
        .join(Account, Account.id == RunThread.account_id)
        .where(
            RunThread.run_id == run.id,
            RunThread.review_index.is_(None),
            Account.status == AccountStatus.ACTIVE,
        )
        .order_by(RunThread.signals.desc(), RunThread.listing_index, Account.added_at)
    )
    is_candidate = (RunThread.signals > 0) & (
        build_category_column(run.done_action) == Category.REST.value
    )
    is_starred = RunThread.exclusion == Category.STARRED
    return [
        *session.scalars(query.where(is_candidate).limit(CANDIDATES_PER_PAGE)),
        *session.scalars(query.where(is_starred).limit(STARRED_THREADS_PER_PAGE)),
    ]


def _lock_count(session: Session, user_id: UUID, run_id: UUID) -> BacklogRun:
    run = lock_user_run(session, user_id, run_id)
    if run.phase != RunPhase.COUNT:
        raise CountOutdatedError(f"Backlog run {run_id} is already confirmed.")
    return run


def _cache_candidates(context: AppContext, candidates: Sequence[RunThread]) -> list[RunThread]:
    """Return the candidates of the accounts that answered. Raise only when none did."""
    message_ids_by_account: dict[UUID, list[str]] = {}
    for candidate in candidates:
        message_ids_by_account.setdefault(candidate.account_id, []).append(candidate.message_ids[0])
    with ThreadPoolExecutor() as executor:
        futures = {
            account_id: executor.submit(_cache_account_messages, context, account_id, message_ids)
            for account_id, message_ids in message_ids_by_account.items()
        }
    errors: dict[UUID, GoogleError] = {}
    for account_id, future in futures.items():
        try:
            future.result()
        except GoogleError as error:
            errors[account_id] = error
            if len(errors) == len(futures):
                raise
    return [candidate for candidate in candidates if candidate.account_id not in errors]


def _cache_account_messages(context: AppContext, account_id: UUID, message_ids: list[str]) -> None:
    """A body ranks better, but headers still fit in the quota while a first sync is running."""
    with open_gmail(context, account_id) as gmail:
        spare_units = gmail.get_spare_quota_units()
    can_read_bodies = spare_units >= len(message_ids) * MESSAGE_QUOTA_UNITS[MessageFormat.RAW]
    message_format = MessageFormat.RAW if can_read_bodies else MessageFormat.METADATA
    cache_messages(context, account_id, message_ids, message_format)


def _store_page(
    context: AppContext, session: Session, run: BacklogRun, candidates: Sequence[RunThread]
) -> None:
    candidates_by_key = {(entry.account_id, entry.thread_id): entry for entry in candidates}
    cards = load_cards(session, run.user_id, list(candidates_by_key), context.get_now())
    cards.sort(key=lambda card: _compute_sort_key(session, card))
    cards_by_key = {(card.account_id, card.thread_id): card for card in cards}
    first_index = run.review_page_count * (CANDIDATES_PER_PAGE + STARRED_THREADS_PER_PAGE)
    # A thread without a card has been deleted in Gmail. It is marked as read, and not shown.
    for index, key in enumerate({**cards_by_key, **candidates_by_key}, first_index):
        card = cards_by_key.get(key)
        reason = _choose_reason(candidates_by_key[key], card) if card else None
        session.execute(
            update(RunThread)
            .filter_by(run_id=run.id, account_id=key[0], thread_id=key[1])
            .values(review_index=index, reason=reason)
        )
    run.review_page_count += 1


def _compute_sort_key(session: Session, card: Card) -> tuple[int, float]:
    thread = session.get_one(Thread, (card.account_id, card.thread_id))
    return list(Priority).index(card.priority), -thread.model_score


def _choose_reason(candidate: RunThread, card: Card) -> RankReason | None:
    """Return None for a candidate that proved to be unimportant once it was read."""
    if candidate.exclusion == Category.STARRED:
        return RankReason.STARRED
    if card.reason in _LOW_IMPORTANCE_REASONS and card.has_written_to_sender:
        return RankReason.CORRESPONDENT
    if card.reason in _LOW_IMPORTANCE_REASONS and candidate.signals & Signal.IMPORTANT:
        return RankReason.GMAIL_IMPORTANT
    if card.priority == Priority.LOW and candidate.signals == Signal.PRIMARY:
        return None
    return card.reason

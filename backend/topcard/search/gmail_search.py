"""Searches every account in Gmail and caches what it finds, within a time and quota bound."""

from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from dataclasses import dataclass, replace
from itertools import chain, zip_longest
from uuid import UUID

from topcard.accounts.access import open_gmail
from topcard.analysis.builtin.model import BuiltinModel
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.errors import GoogleError, ReauthRequiredError
from topcard.google.interfaces import MESSAGE_QUOTA_UNITS, MessageFormat
from topcard.messages.queries import find_messages
from topcard.search.gmail_queries import build_gmail_queries
from topcard.search.hits import MessageKey
from topcard.search.parsing import ParsedQuery
from topcard.search.schemas import AccountNote, AccountProblem
from topcard.sync.on_demand import cache_messages

LISTED_MESSAGE_COUNT = 50
MIN_FETCH_QUOTA_UNITS = 180
"""What a search may take from the reserve for the user's actions when no quota is spare."""


@dataclass(frozen=True, slots=True)
class Effort:
    is_wide: bool
    timeout_seconds: float
    fetch_quota_units: int
    """For each account."""
    source_count: int
    """The number of messages that the answerer reads."""


# The timeout and a model call together stay below the app's 15 s request timeout.
FIRST_PASS = Effort(is_wide=False, timeout_seconds=4, fetch_quota_units=360, source_count=8)
FOLLOW_UP = Effort(is_wide=True, timeout_seconds=60, fetch_quota_units=1_800, source_count=30)


@dataclass(frozen=True, slots=True)
class GmailFindings:
    keys: list[MessageKey]
    """The accounts' matches, interleaved. Some may not be cached."""
    notes: list[AccountNote]


def search_gmail(
    context: AppContext,
    account_ids: Sequence[UUID],
    query: ParsedQuery,
    indexed_keys: Sequence[MessageKey],
    effort: Effort,
) -> GmailFindings:
    """For a question, also fetch the bodies of those `indexed_keys` that have only headers."""
    # A model call for each fetched message would exceed the timeout.
    context = replace(context, services=replace(context.services, language_model=BuiltinModel()))
    executor = ThreadPoolExecutor(max(1, len(account_ids)))
    futures = {
        account_id: executor.submit(
            _search_account,
            context,
            account_id,
            query,
            [key.message_id for key in indexed_keys if key.account_id == account_id],
            effort,
        )
        for account_id in account_ids
    }
    # A slow account goes on filling the cache, which the next search then finds.
    executor.shutdown(wait=False)
    wait(futures.values(), effort.timeout_seconds)

    key_lists = []
    notes = []
    for account_id, future in futures.items():
        if problem := _find_problem(future):
            notes.append(AccountNote(account_id=account_id, problem=problem))
        else:
            key_lists.append([MessageKey(account_id, each) for each in future.result()])
    return GmailFindings([key for key in chain(*zip_longest(*key_lists)) if key], notes)


def _find_problem(future: Future[list[str]]) -> AccountProblem | None:
    if not future.done():
        return AccountProblem.SLOW
    error = future.exception()
    if isinstance(error, ReauthRequiredError):
        return AccountProblem.REAUTH_NEEDED
    return AccountProblem.FAILED if isinstance(error, GoogleError | NotFoundError) else None


def _search_account(
    context: AppContext,
    account_id: UUID,
    query: ParsedQuery,
    indexed_ids: list[str],
    effort: Effort,
) -> list[str]:
    listed_ids: list[str] = []
    with open_gmail(context, account_id) as gmail:
        for gmail_query in build_gmail_queries(query, is_wide=effort.is_wide):
            page = gmail.list_messages(gmail_query, page_size=LISTED_MESSAGE_COUNT)
            listed_ids += [reference.id for reference in page.references]
            if listed_ids and not effort.is_wide:
                break
        affordable_units = max(gmail.get_spare_quota_units(), MIN_FETCH_QUOTA_UNITS)

    needs_body = query.question is not None
    message_format = MessageFormat.RAW if needs_body else MessageFormat.METADATA
    pairs = zip_longest(listed_ids, indexed_ids if needs_body else [])
    candidate_ids = list(dict.fromkeys(filter(None, chain(*pairs))))
    with context.begin_transaction() as session:
        cached = find_messages(session, account_id, candidate_ids)
    missing_ids = [
        message_id
        for message_id in candidate_ids
        if message_id not in cached or (needs_body and not cached[message_id].has_body)
    ]
    quota_units = min(effort.fetch_quota_units, affordable_units)
    fetch_count = quota_units // MESSAGE_QUOTA_UNITS[message_format]
    cache_messages(context, account_id, missing_ids[:fetch_count], message_format)
    return listed_ids

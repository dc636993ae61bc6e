"""The two stages of a search: the index alone, then the index with Gmail and an answer."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import list_accounts
from topcard.analysis.answering.types import Answer, AnswerInput
from topcard.context import AppContext
from topcard.preferences.service import get_time_zone
from topcard.search.gmail_search import Effort, GmailFindings, search_gmail
from topcard.search.hits import MessageKey
from topcard.search.loading import LoadedMessage, load_messages, load_sources
from topcard.search.matches import build_matches
from topcard.search.parsing import ParsedQuery, parse_query
from topcard.search.retrieval import Retrieval, retrieve_messages
from topcard.search.schemas import AccountNote, SearchMatches

MAX_LOADED_COUNT = 50


@dataclass(frozen=True, slots=True)
class Findings:
    query: ParsedQuery
    keys: list[MessageKey]
    """Best first."""
    account_notes: list[AccountNote]
    sources: list[LoadedMessage]
    """What the answerer read; `answer.source_indexes` refer to it."""
    answer: Answer | None

    @property
    def cited_keys(self) -> list[MessageKey]:
        indexes = self.answer.source_indexes if self.answer else ()
        return [self.sources[index].key for index in indexes]


def parse_user_query(
    context: AppContext, session: Session, user_id: UUID, text: str
) -> ParsedQuery:
    return parse_query(text, context.get_now(), get_time_zone(session, user_id))


def search_index(context: AppContext, user_id: UUID, text: str) -> SearchMatches:
    now = context.get_now()
    with context.begin_transaction() as session:
        query = parse_user_query(context, session, user_id, text)
        keys = retrieve_messages(session, user_id, query, now).hits
        messages = load_messages(session, keys[:MAX_LOADED_COUNT])
        matches = build_matches(session, user_id, query, messages, now)
    return SearchMatches(is_question=query.question is not None, matches=matches)


def search_everywhere(context: AppContext, user_id: UUID, text: str, effort: Effort) -> Findings:
    now = context.get_now()
    with context.begin_transaction() as session:
        query = parse_user_query(context, session, user_id, text)
        if query.is_empty:
            return Findings(query, [], [], [], None)
        account_ids = [account.id for account in list_accounts(session, user_id)]
        indexed_keys = retrieve_messages(session, user_id, query, now).hits
    gmail = search_gmail(context, account_ids, query, indexed_keys[: effort.source_count], effort)
    with context.begin_transaction() as session:
        retrieval = retrieve_messages(session, user_id, query, now)
    keys = _merge_keys(retrieval, gmail)
    sources, answer = find_answer(context, user_id, query, retrieval, effort.source_count)
    return Findings(query, keys, gmail.notes, sources, answer)


def find_answer(
    context: AppContext, user_id: UUID, query: ParsedQuery, retrieval: Retrieval, source_count: int
) -> tuple[list[LoadedMessage], Answer | None]:
    if query.question is None or not query.question.terms:
        return [], None
    now = context.get_now()
    with context.begin_transaction() as session:
        time_zone = get_time_zone(session, user_id)
        pairs = load_sources(session, retrieval.hits[:source_count], now)
    sources = [source for _, source in pairs]
    answer_input = AnswerInput(query.question, sources, retrieval.term_weights, now, time_zone)
    answer = context.services.language_model.answer_question(answer_input)
    return [loaded for loaded, _ in pairs], answer


def _merge_keys(retrieval: Retrieval, gmail: GmailFindings) -> list[MessageKey]:
    """Gmail also matches attachments and the bodies that are not cached."""
    return list(dict.fromkeys([*retrieval.hits[:MAX_LOADED_COUNT], *gmail.keys[:MAX_LOADED_COUNT]]))

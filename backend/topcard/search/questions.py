"""Stored questions: asking one, reading it again, and "Keep looking"."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.analysis.login_codes import redact_login_code
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.mime.text import clean_text
from topcard.search.gmail_search import FIRST_PASS
from topcard.search.hits import MessageKey
from topcard.search.loading import load_messages
from topcard.search.matches import build_matches
from topcard.search.models import FollowUpStatus, SearchQuery, StoredCitation
from topcard.search.schemas import AskedQuestion, SearchAnswer, SearchResult
from topcard.search.service import Findings, parse_user_query, search_everywhere

FOLLOW_UP_DELAY = timedelta(minutes=10)


def run_search(context: AppContext, user_id: UUID, text: str) -> SearchResult:
    """A question is stored with its answer, so that "Keep looking" can refer to it."""
    findings = search_everywhere(context, user_id, text, FIRST_PASS)
    now = context.get_now()
    with context.begin_transaction() as session:
        question = None
        if findings.query.question is not None:
            row = SearchQuery(user_id=user_id, text=clean_text(text), created_at=now)
            store_answer(session, row, findings)
            session.add(row)
            session.flush()
            question = build_asked_question(context, session, row)
            if question.answer and findings.answer:
                # Only the stored copy has its login codes masked.
                question.answer = SearchAnswer.model_validate(findings.answer)
        messages = load_messages(session, findings.keys)
        matches = build_matches(session, user_id, findings.query, messages, now)
    return SearchResult(matches=matches, question=question, account_notes=findings.account_notes)


def get_question(context: AppContext, user_id: UUID, query_id: UUID) -> AskedQuestion:
    with context.begin_transaction() as session:
        return build_asked_question(context, session, _get_user_query(session, user_id, query_id))


def set_follow_up(
    context: AppContext, user_id: UUID, query_id: UUID, *, is_enabled: bool
) -> AskedQuestion:
    """Enabling again keeps the time, and a follow-up that has run is not repeated."""
    with context.begin_transaction() as session:
        row = _get_user_query(session, user_id, query_id)
        if is_enabled and row.follow_up_status == FollowUpStatus.OFF:
            row.follow_up_status = FollowUpStatus.SCHEDULED
            row.follow_up_at = context.get_now() + FOLLOW_UP_DELAY
        elif not is_enabled and row.follow_up_status == FollowUpStatus.SCHEDULED:
            row.follow_up_status = FollowUpStatus.OFF
            row.follow_up_at = None
        return build_asked_question(context, session, row)


def store_answer(session: Session, row: SearchQuery, findings: Findings) -> bool:
    """Return False, storing nothing, without an answer or if a source's account is gone."""
    messages = [source.message for source in findings.sources]
    codes = {message.login_code for message in messages if message.login_code}
    row.text = _mask_codes(row.text, codes)
    account_ids = {message.account_id for message in messages}
    # The lock makes a concurrent removal wait, and then find this answer and erase it.
    existing_ids = session.scalars(
        select(Account.id)
        .where(Account.id.in_(account_ids))
        .with_for_update(read=True, key_share=True)
    ).all()
    answer = findings.answer
    if answer is None or len(existing_ids) < len(account_ids):
        return False
    headline = answer.headline and _mask_codes(answer.headline, codes)
    masked = replace(answer, headline=headline, text=_mask_codes(answer.text, codes))
    row.answer = SearchAnswer.model_validate(masked).model_dump(mode="json")
    row.citations = [
        StoredCitation(account_id=str(key.account_id), message_id=key.message_id)
        for key in findings.cited_keys
    ]
    row.source_account_ids = sorted(map(str, account_ids))
    return True


def list_cited_keys(row: SearchQuery) -> list[MessageKey]:
    return [MessageKey(UUID(each["account_id"]), each["message_id"]) for each in row.citations]


def build_asked_question(context: AppContext, session: Session, row: SearchQuery) -> AskedQuestion:
    """An answer whose cited messages have all been deleted is withheld."""
    query = parse_user_query(context, session, row.user_id, row.text)
    messages = load_messages(session, list_cited_keys(row))
    citations = build_matches(session, row.user_id, query, messages, context.get_now())
    return AskedQuestion(
        id=row.id,
        text=row.text,
        answer=SearchAnswer.model_validate(row.answer) if citations else None,
        citations=citations,
        follow_up_status=row.follow_up_status,
        follow_up_at=row.follow_up_at,
    )


def _get_user_query(session: Session, user_id: UUID, query_id: UUID) -> SearchQuery:
    row = session.get(SearchQuery, query_id, with_for_update=True)
    if row is None or row.user_id != user_id:
        raise NotFoundError(f"Search query {query_id} does not exist.")
    return row


def _mask_codes(text: str, codes: set[str]) -> str:
    for code in codes:
        text = redact_login_code(text, code)
    return text

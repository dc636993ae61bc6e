"""Running "Keep looking", and deleting old questions."""

from datetime import timedelta

from sqlalchemy import delete

from topcard.analysis.builtin.phrasing import shorten_text
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.leases import claim_due_row
from topcard.notifications.schemas import NotificationContent, NotificationKind, SearchTarget
from topcard.notifications.service import send_notification
from topcard.notifications.wording import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from topcard.search.erasure import format_notification_id
from topcard.search.gmail_search import FOLLOW_UP
from topcard.search.models import FollowUpStatus, SearchQuery
from topcard.search.questions import list_cited_keys, store_answer
from topcard.search.schemas import SearchAnswer
from topcard.search.service import search_everywhere

QUESTION_LIFETIME = timedelta(days=7)


def run_next_follow_up(context: AppContext) -> bool:
    claimed = claim_due_row(context, SearchQuery, SearchQuery.follow_up_at)
    if claimed is None:
        return False
    findings = search_everywhere(context, claimed.user_id, claimed.text, FOLLOW_UP)
    with context.begin_transaction() as session:
        row = session.get(SearchQuery, claimed.id, with_for_update=True)
        if row is None or row.follow_up_at != claimed.follow_up_at:
            return True  # The user switched it off, or another process took over the lease.
        has_new_citation = not set(findings.cited_keys) <= set(list_cited_keys(row))
        is_updated = has_new_citation and store_answer(session, row, findings)
        row.follow_up_status = FollowUpStatus.UPDATED if is_updated else FollowUpStatus.UNCHANGED
        row.follow_up_at = None
        if is_updated:
            send_notification(session, row.user_id, _build_notification(row), context.get_now())
        publish_event(session, row.user_id, EventType.SEARCH_CHANGED)
    return True


def delete_old_questions(context: AppContext) -> bool:
    is_old = SearchQuery.created_at <= context.get_now() - QUESTION_LIFETIME
    with context.begin_transaction() as session:
        session.execute(delete(SearchQuery).where(is_old, SearchQuery.follow_up_at.is_(None)))
    return False


def _build_notification(row: SearchQuery) -> NotificationContent:
    answer = SearchAnswer.model_validate(row.answer)
    body = f"{answer.headline} · {answer.text}" if answer.headline else answer.text
    return NotificationContent(
        id=format_notification_id(row.id),
        kind=NotificationKind.SEARCH,
        title=shorten_text(f"New answer: {row.text}", MAX_TITLE_LENGTH),
        body=shorten_text(body, MAX_BODY_LENGTH),
        target=SearchTarget(query_id=row.id),
    )

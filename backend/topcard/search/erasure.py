"""Removing an account's text from stored answers."""

from uuid import UUID

from sqlalchemy import any_, delete, literal, update
from sqlalchemy.orm import Session

from topcard.notifications.models import Notification
from topcard.search.models import SearchQuery


def format_notification_id(query_id: UUID) -> str:
    return f"search:{query_id}"


def erase_account_answers(session: Session, user_id: UUID, account_id: UUID) -> None:
    """Call after deleting the account. A scheduled follow-up still runs on the other accounts."""
    query_ids = session.scalars(
        update(SearchQuery)
        .where(
            SearchQuery.user_id == user_id,
            literal(str(account_id)) == any_(SearchQuery.source_account_ids),
        )
        .values(answer=None, citations=[], source_account_ids=[])
        .returning(SearchQuery.id)
    )
    notification_ids = [format_notification_id(query_id) for query_id in query_ids]
    session.execute(
        delete(Notification).where(
            Notification.user_id == user_id, Notification.id.in_(notification_ids)
        )
    )

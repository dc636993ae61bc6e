"""Extending the cache backwards in time, as the List pages past what is cached."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from topcard.accounts.access import open_gmail
from topcard.context import AppContext
from topcard.google.errors import TransientError
from topcard.google.interfaces import MESSAGE_QUOTA_UNITS, MessageFormat
from topcard.messages.queries import find_messages
from topcard.sync.models import SyncState
from topcard.sync.on_demand import cache_messages

EXTENSION_MESSAGE_COUNT = 30
QUOTA_RETRY_SECONDS = 10
_EXTENSION_QUOTA_UNITS = EXTENSION_MESSAGE_COUNT * MESSAGE_QUOTA_UNITS[MessageFormat.METADATA]


def extend_inbox_horizon(context: AppContext, account_id: UUID, horizon: datetime) -> None:
    """Cache the headers of the next inbox messages before `horizon`, and move it past them."""
    # `before:` has a resolution of one second, so the horizon's own second is listed again.
    with open_gmail(context, account_id) as gmail:
        # Fast scrolling must not spend the reserve that new arrivals need.
        if gmail.get_spare_quota_units() < _EXTENSION_QUOTA_UNITS:
            raise TransientError("No spare Gmail quota for older mail", QUOTA_RETRY_SECONDS)
        page = gmail.list_messages(f"in:inbox before:{int(horizon.timestamp()) + 1}")
    listed_ids = [reference.id for reference in page.references]
    with context.begin_transaction() as session:
        cached = find_messages(session, account_id, listed_ids)
    uncached_ids = [message_id for message_id in listed_ids if message_id not in cached]
    cache_messages(
        context, account_id, uncached_ids[:EXTENSION_MESSAGE_COUNT], MessageFormat.METADATA
    )

    remaining_ids = uncached_ids[EXTENSION_MESSAGE_COUNT:]
    covered_ids = listed_ids[: listed_ids.index(remaining_ids[0])] if remaining_ids else listed_ids
    with context.begin_transaction() as session:
        covered_messages = find_messages(session, account_id, covered_ids).values()
        new_horizon = None
        if remaining_ids or page.next_page_token:
            new_horizon = min([horizon, *(message.received_at for message in covered_messages)])
        session.execute(
            update(SyncState)
            .where(SyncState.account_id == account_id, SyncState.inbox_horizon == horizon)
            .values(inbox_horizon=new_horizon)
        )

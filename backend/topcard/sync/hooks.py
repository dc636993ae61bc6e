"""What the other domains do with a message, in the transaction that stores it."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.analysis.language_model import Analysis
from topcard.context import AppContext
from topcard.messages.models import Message, Thread
from topcard.mime.types import ParsedMessage
from topcard.notifications.arrivals import notify_of_arrival
from topcard.notifications.purge import purge_code_if_expired
from topcard.plans.ingest import store_plans
from topcard.search.indexing import index_message


@dataclass(frozen=True)
class StoredMessage:
    """A message is stored once as headers, once with its body, or once in each form."""

    account: Account
    thread: Thread
    message: Message
    parsed: ParsedMessage
    analysis: Analysis
    is_new_arrival: bool
    """True at most once for a message, and never for mail that predates a sync."""


def run_ingest_hooks(context: AppContext, session: Session, stored: StoredMessage) -> None:
    """The caller holds the account lock, so a hook must not call Google or a model."""
    now = context.get_now()
    store_plans(session, stored.account, stored.message, stored.parsed, stored.analysis.plans, now)
    index_message(session, stored.account.user_id, stored.message, stored.analysis.plans)
    if stored.is_new_arrival:
        notify_of_arrival(session, stored.account.user_id, stored.thread, stored.message, now)
    # Last, so that it also covers the text that earlier hooks have copied.
    purge_code_if_expired(session, stored.account, stored.message, now)

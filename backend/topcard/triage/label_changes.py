"""Applying an action's recorded label changes to Gmail and to the cache."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.context import AppContext
from topcard.messages.label_changes import modify_cached_labels
from topcard.triage.undo_data import LabelChange


def send_label_changes(context: AppContext, changes: Sequence[LabelChange]) -> None:
    for change in changes:
        with open_gmail(context, change.account_id) as gmail:
            gmail.modify_labels(change.message_ids, **_get_label_arguments(change))


def cache_label_changes(session: Session, changes: Sequence[LabelChange]) -> None:
    for change in changes:
        modify_cached_labels(
            session, change.account_id, change.message_ids, **_get_label_arguments(change)
        )


def _get_label_arguments(change: LabelChange) -> dict[str, list[str]]:
    return {"add" if change.is_added else "remove": [change.label]}

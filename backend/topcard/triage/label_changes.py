"""Applying an action's recorded label changes to Gmail and to the cache."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from topcard.accounts.access import open_gmail
from topcard.context import AppContext
from topcard.google.errors import GoogleError
from topcard.messages.label_changes import modify_cached_labels
from topcard.messages.labels import INBOX, TRASH
from topcard.messages.queries import find_messages
from topcard.sync.fetch_queue import mark_fetches_stale
from topcard.triage.targets import group_by_account
from topcard.triage.undo_data import LabelChange


def send_label_changes(context: AppContext, changes: Sequence[LabelChange]) -> None:
    """Try every account before raising, so that one failing account delays no other."""
    errors = []
    for account_id, account_changes in group_by_account(changes).items():
        try:
            with open_gmail(context, account_id) as gmail:
                for change in account_changes:
                    gmail.modify_labels(change.message_ids, **_get_label_arguments(change))
        except GoogleError as error:
            errors.append(error)
    if errors:
        raise errors[0]


def cache_label_changes(session: Session, changes: Sequence[LabelChange]) -> None:
    for change in changes:
        mark_fetches_stale(session, change.account_id, change.message_ids)
        modify_cached_labels(
            session, change.account_id, change.message_ids, **_get_label_arguments(change)
        )


def invert_label_changes(session: Session, changes: Sequence[LabelChange]) -> list[LabelChange]:
    is_trash_action = any(change.label == TRASH for change in changes)
    inverse_changes = []
    for change in changes:
        messages = find_messages(session, change.account_id, change.message_ids).values()
        # Mail that the user has discarded since the action must not return to the inbox.
        skips_discarded = change.label == INBOX and not is_trash_action
        message_ids = [
            message.id for message in messages if not (skips_discarded and message.is_discarded)
        ]
        if message_ids:
            inverse_changes.append(
                change.model_copy(
                    update={"is_added": not change.is_added, "message_ids": message_ids}
                )
            )
    return inverse_changes


def _get_label_arguments(change: LabelChange) -> dict[str, list[str]]:
    return {"add" if change.is_added else "remove": [change.label]}

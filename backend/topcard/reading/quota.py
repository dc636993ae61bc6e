"""Keeps a prefetch from spending the Gmail quota that sync and the user's actions need."""

from uuid import UUID

from topcard.accounts.access import open_gmail
from topcard.context import AppContext
from topcard.google.errors import TransientError
from topcard.google.interfaces import MESSAGE_QUOTA_UNITS, MessageFormat

BODY_QUOTA_UNITS = MESSAGE_QUOTA_UNITS[MessageFormat.RAW]


def require_spare_quota(context: AppContext, account_id: UUID, required_units: int) -> None:
    if required_units == 0:
        return
    with open_gmail(context, account_id) as gmail:
        if gmail.get_spare_quota_units() < required_units:
            raise TransientError(f"A prefetch needs {required_units} spare quota units.")

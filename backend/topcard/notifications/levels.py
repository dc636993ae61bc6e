"""What each notification level lets through."""

from topcard.analysis.scoring import Priority
from topcard.notifications.schemas import NotificationKind
from topcard.preferences.models import NotifyLevel

KINDS_BY_LEVEL = {
    NotifyLevel.TOP: frozenset(NotificationKind),
    NotifyLevel.IMPORTANT: frozenset(NotificationKind),
    # A Todo's reminder and a search's follow-up are each requested by the user.
    NotifyLevel.CODES_ONLY: frozenset(
        {NotificationKind.LOGIN_CODE, NotificationKind.TODO, NotificationKind.SEARCH}
    ),
    NotifyLevel.OFF: frozenset[NotificationKind](),
}

MAIL_PRIORITIES_BY_LEVEL = {
    NotifyLevel.TOP: frozenset({Priority.HIGH}),
    NotifyLevel.IMPORTANT: frozenset({Priority.HIGH, Priority.IMPORTANT}),
    NotifyLevel.CODES_ONLY: frozenset[Priority](),
    NotifyLevel.OFF: frozenset[Priority](),
}

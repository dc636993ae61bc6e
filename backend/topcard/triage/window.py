"""The age that divides the Stack's mail from the Backlog cleaner's."""

from datetime import datetime, timedelta

STACK_WINDOW = timedelta(days=14)


def get_window_start(now: datetime) -> datetime:
    return now - STACK_WINDOW

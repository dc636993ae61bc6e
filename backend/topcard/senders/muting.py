"""Muting and unmuting by address. Muting from a card is a triage operation."""

from uuid import UUID

from topcard.context import AppContext
from topcard.senders.execution import apply_sender_change
from topcard.senders.learning import mute_sender, unmute_sender
from topcard.triage.action_schemas import SenderAction


def apply_mute_action(context: AppContext, user_id: UUID, action: SenderAction) -> None:
    now = context.get_now()
    apply_sender_change(
        context, user_id, action, "mute_sender", lambda _, sender: mute_sender(sender, now)
    )


def apply_unmute_action(context: AppContext, user_id: UUID, action: SenderAction) -> None:
    apply_sender_change(context, user_id, action, "unmute", lambda _, sender: unmute_sender(sender))

"""The record of who the user corresponds with. Callers that write hold the account lock."""

from uuid import UUID

from sqlalchemy.orm import Session

from topcard.analysis.scoring import get_initial_sender_score
from topcard.messages.models import Message
from topcard.senders.models import Sender

# A mass mailing says little about its recipients, and would add a row for each of them.
MAX_COUNTED_RECIPIENTS = 50


def ensure_sender(session: Session, account_id: UUID, address: str) -> Sender:
    sender = session.get(Sender, (account_id, address))
    if sender is None:
        sender = Sender(
            account_id=account_id,
            address=address,
            score=get_initial_sender_score(has_written_to_sender=False),
        )
        session.add(sender)
        session.flush()
    return sender


def set_has_written_to(sender: Sender, has_written_to: bool) -> None:
    sender.has_written_to = sender.has_written_to or has_written_to
    if sender.action_count == 0:
        sender.score = get_initial_sender_score(has_written_to_sender=sender.has_written_to)


def mark_unsubscribe_recipient(session: Session, account_id: UUID, address: str) -> None:
    """Call this before the email is sent, since a poll can cache it at any time afterwards."""
    recipient = ensure_sender(session, account_id, address.lower())
    recipient.is_unsubscribe_recipient = True
    # While this is None, sync searches Sent for the address, and would find that email.
    recipient.has_written_to = bool(recipient.has_written_to)


def record_message(session: Session, message: Message) -> None:
    """Count a newly cached message for its sender or, if outgoing, for its recipients."""
    sender = ensure_sender(session, message.account_id, message.sender_address)
    sender.name = message.sender_name or sender.name
    if not message.is_outgoing:
        sender.received_count += 1
        return
    names = {entry["address"]: entry["name"] for entry in [*message.to, *message.cc]}
    for address, name in list(names.items())[:MAX_COUNTED_RECIPIENTS]:
        recipient = ensure_sender(session, message.account_id, address)
        if recipient.is_unsubscribe_recipient and not message.references:
            continue
        recipient.name = recipient.name or name
        recipient.sent_count += 1
        set_has_written_to(recipient, True)

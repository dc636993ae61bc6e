"""Writing a message to the full-text index."""

import re
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from topcard.analysis.answering.evidence import list_plan_words
from topcard.analysis.answering.words import split_words
from topcard.analysis.plans import ExtractedPlan
from topcard.messages.models import Message, MessageBody
from topcard.search.lexemes import ATTACHMENT_PROPERTY, MAX_POSITION, Field, Lexicon
from topcard.search.models import SearchDocument

MAX_BODY_LENGTH = 30_000
MAX_HEADER_LENGTH = 2_000

_URL_PATTERN = re.compile(r"<?https?://([^/\s>]*)\S*")


def shorten_links(text: str) -> str:
    """Reduce each URL to its host, because its path is mostly tracking tokens."""
    return _URL_PATTERN.sub(r"\1", text)


def index_message(
    session: Session, user_id: UUID, message: Message, plans: Iterable[ExtractedPlan] = ()
) -> None:
    """Replace the message's entry with its stored text, which a purge may have changed."""
    body = session.get(MessageBody, (message.account_id, message.id)) if message.has_body else None
    text = body.text if body else message.snippet
    statement = insert(SearchDocument)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[SearchDocument.account_id, SearchDocument.message_id],
            set_={name: statement.excluded[name] for name in ("lexemes", "word_count")},
        ),
        build_document(user_id, message, text, plans),
    )


def build_document(
    user_id: UUID, message: Message, text: str, plans: Iterable[ExtractedPlan] = ()
) -> dict[str, object]:
    """Return the column values of a `SearchDocument`."""
    recipients = (f"{each['name']} {each['address']}" for each in (*message.to, *message.cc))
    headers = [
        (Field.SUBJECT, message.subject),
        (Field.SENDER, f"{message.sender_name} {message.sender_address}"),
        (Field.RECIPIENT, " ".join(recipients)),
        (Field.PROPERTY, ATTACHMENT_PROPERTY if message.attachments else ""),
        (None, " ".join(attachment["name"] for attachment in message.attachments)),
        (None, " ".join(map(list_plan_words, plans))),
    ]
    sections = [(field, split_words(value[:MAX_HEADER_LENGTH])) for field, value in headers]
    body_words = split_words(shorten_links(text[:MAX_BODY_LENGTH]))[:MAX_POSITION]
    return {
        "account_id": message.account_id,
        "message_id": message.id,
        "user_id": user_id,
        "received_at": message.received_at,
        "word_count": len(body_words),
        "lexemes": Lexicon(user_id).format_vector([*sections, (None, body_words)]),
    }

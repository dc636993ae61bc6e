from uuid import UUID

from topcard.schemas import Schema


class ActionRequest(Schema):
    """The body of `POST /actions/<kind>`. The server applies each `id` at most once."""

    id: UUID

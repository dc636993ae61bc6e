"""A signed-in user, who calls the API as the app does."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import uuid4

from httpx import Client, Response

from test.factories.mail import build_email
from test.fakes.google.mailbox import NEW_MAIL_LABELS, Mailbox
from test.fakes.google.message import StoredMessage
from topcard.context import AppContext
from topcard.jobs import run_due_jobs

# Tests read JSON responses and pass request options without declaring their shapes.
Json = Any


def build_card_reference(card: Json) -> dict[str, str]:
    return {name: card[name] for name in ("account_id", "thread_id", "message_id")}


@dataclass
class SignedInUser:
    client: Client
    context: AppContext
    mailbox: Mailbox
    """The mailbox that the user signed in with."""
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    @cached_property
    def id(self) -> str:
        return str(self.get_json("/me")["user_id"])

    @cached_property
    def account_id(self) -> str:
        accounts = self.get_json("/me")["accounts"]
        return str(next(a["id"] for a in accounts if a["email"] == self.mailbox.address))

    def request(self, method: str, path: str, **options: Json) -> Response:
        return self.client.request(method, path, headers=self.headers, **options)

    def get_json(self, path: str, **parameters: Json) -> Json:
        return self.request("GET", path, params=parameters).raise_for_status().json()

    def update_preferences(self, **values: Json) -> None:
        self.request("PATCH", "/preferences", json=values).raise_for_status()

    def sync_mail(self) -> None:
        """Poll the user's accounts now, and run every job that is due."""
        self.request("POST", "/sync").raise_for_status()
        run_due_jobs(self.context)

    def receive_email(
        self,
        *,
        labels: Collection[str] = NEW_MAIL_LABELS,
        received_at: datetime | None = None,
        thread_id: str | None = None,
        **fields: Json,
    ) -> StoredMessage:
        """Deliver `build_email(**fields)` to the mailbox, and sync."""
        content = build_email(**{"to": self.mailbox.address, **fields})
        message = self.mailbox.deliver_message(content, labels, received_at, thread_id)
        self.sync_mail()
        return message

    def get_card(self, message: StoredMessage, account_id: str | None = None) -> Json:
        """Return the card of the message's thread, whether or not it is in the Stack."""
        thread = {"account_id": account_id or self.account_id, "thread_id": message.thread_id}
        return self._look_up_cards([thread])[0]

    def get_stack_cards(self) -> list[Json]:
        """Return the working set, Later and Todo cards included, newest first."""
        entries = self.get_json("/stack")["entries"]
        cards = [
            card
            for start in range(0, len(entries), 100)
            for card in self._look_up_cards(entries[start : start + 100])
        ]
        return sorted(cards, key=lambda card: (card["received_at"], card["message_id"]))[::-1]

    def get_stack_subjects(self) -> list[str]:
        return [card["subject"] for card in self.get_stack_cards()]

    def post_action(self, kind: str, card: Json = None, **fields: Json) -> Response:
        """Post an action with a new id, unless `fields` has one."""
        body = {"id": str(uuid4()), **fields}
        if card is not None:
            body["card"] = build_card_reference(card)
        return self.request("POST", f"/actions/{kind}", json=body)

    def apply_action(self, kind: str, card: Json = None, **fields: Json) -> str:
        """Post an action that must succeed, and return its id."""
        action_id = fields.pop("id", str(uuid4()))
        self.post_action(kind, card, id=action_id, **fields).raise_for_status()
        return str(action_id)

    def _look_up_cards(self, threads: list[Json]) -> list[Json]:
        response = self.request("POST", "/cards/lookup", json={"threads": threads})
        return list(response.raise_for_status().json()["cards"])

"""A mailbox's messages, indexed by label and thread, and the history of their changes."""

import bisect
from collections import defaultdict
from collections.abc import Collection, Iterator
from datetime import datetime

from test.fakes.google.message import StoredMessage, read_threading_ids
from test.fakes.google.search import Query
from topcard.google.endpoints import JsonObject

# Every mailbox counts from the same ids, because Gmail's are unique only within a mailbox.
FIRST_MESSAGE_ID = 0x19A0000000000000
FIRST_HISTORY_ID = 1000
ALL_MAIL = ""

SortKey = tuple[int, str]


class MessageStore:
    def __init__(self) -> None:
        self.messages: dict[str, StoredMessage] = {}
        self.threads: defaultdict[str, list[StoredMessage]] = defaultdict(list)
        self.history_id = FIRST_HISTORY_ID
        self.oldest_history_id = FIRST_HISTORY_ID
        self.history: list[JsonObject] = []
        """Record `index` has the id `oldest_history_id + index + 1`."""
        self._keys_by_label: defaultdict[str, list[SortKey]] = defaultdict(list)
        self._thread_ids_by_header_id: dict[bytes, str] = {}

    def find_referenced_thread(self, content: bytes) -> str | None:
        thread_ids = map(self._thread_ids_by_header_id.get, read_threading_ids(content)[1])
        return next(filter(None, thread_ids), None)

    def add_message(
        self, content: bytes, labels: frozenset[str], received_at: datetime, thread_id: str | None
    ) -> StoredMessage:
        """With no `thread_id`, the message starts a thread."""
        message_id = f"{FIRST_MESSAGE_ID + self.history_id:x}"
        message = StoredMessage(
            message_id, thread_id or message_id, content, received_at, labels, self.history_id
        )
        self.messages[message_id] = message
        self.threads[message.thread_id].append(message)
        for header_id in read_threading_ids(content)[0]:
            self._thread_ids_by_header_id[header_id] = message.thread_id
        self._index_labels(message, {ALL_MAIL, *labels})
        self._record_change("messagesAdded", message)
        return message

    def modify_labels(
        self, message: StoredMessage, add: Collection[str], remove: Collection[str]
    ) -> None:
        if "TRASH" in add or "SPAM" in add:
            remove = {*remove, "INBOX"}
        if added_labels := frozenset(add) - message.labels:
            message.labels |= added_labels
            self._index_labels(message, added_labels)
            self._record_change("labelsAdded", message, added_labels)
        if removed_labels := message.labels & frozenset(remove):
            message.labels -= removed_labels
            self._unindex_labels(message, removed_labels)
            self._record_change("labelsRemoved", message, removed_labels)

    def delete_message(self, message: StoredMessage) -> None:
        del self.messages[message.id]
        self.threads[message.thread_id].remove(message)
        self._unindex_labels(message, {ALL_MAIL, *message.labels})
        self._record_change("messagesDeleted", message)

    def expire_history(self) -> None:
        self.history_id += 1
        self.oldest_history_id = self.history_id
        self.history.clear()

    def search_messages(
        self, query: Query, before_key: SortKey | None = None
    ) -> Iterator[StoredMessage]:
        """Yield the matches older than `before_key`, newest first."""
        keys = min(
            (self._keys_by_label[label] for label in (ALL_MAIL, *query.required_labels)), key=len
        )
        end = len(keys) if before_key is None else bisect.bisect_left(keys, before_key)
        for index in reversed(range(end)):
            message = self.messages[keys[index][1]]
            if query.matches(message):
                yield message

    def _index_labels(self, message: StoredMessage, labels: Collection[str]) -> None:
        for label in labels:
            bisect.insort(self._keys_by_label[label], message.sort_key)

    def _unindex_labels(self, message: StoredMessage, labels: Collection[str]) -> None:
        for label in labels:
            keys = self._keys_by_label[label]
            del keys[bisect.bisect_left(keys, message.sort_key)]

    def _record_change(
        self, kind: str, message: StoredMessage, changed_labels: Collection[str] = ()
    ) -> None:
        self.history_id += 1
        message.history_id = self.history_id
        reference = {"id": message.id, "threadId": message.thread_id}
        change: JsonObject = {"message": {**reference, "labelIds": sorted(message.labels)}}
        if changed_labels:
            change["labelIds"] = sorted(changed_labels)
        self.history.append({"id": str(self.history_id), "messages": [reference], kind: [change]})

"""The `GmailClient` implementation."""

import re
from collections.abc import Collection, Sequence
from contextlib import suppress

from topcard.google import errors, gmail_responses
from topcard.google.endpoints import ApiRequest, GoogleEndpoints, JsonObject, build_api_service
from topcard.google.executor import ApiExecutor
from topcard.google.interfaces import (
    MESSAGE_QUOTA_UNITS,
    THREAD_QUOTA_UNITS,
    GmailMessage,
    History,
    HistoryChange,
    MessageBatch,
    MessageFormat,
    MessagePage,
    MessageReference,
    SendAsAlias,
)
from topcard.google.quota import ACTION_RESERVED_UNITS
from topcard.google.upload import build_send_request

SETTINGS_READ_UNITS = 1
HISTORY_LIST_UNITS = 2
MESSAGE_LIST_UNITS = 5
MODIFY_UNITS = 5
FILTER_WRITE_UNITS = 5
BATCH_MODIFY_UNITS = 50
SEND_UNITS = 100

MAX_PAGE_SIZE = 500
MAX_BATCH_MODIFY_IDS = 1000
MAX_FILTER_COUNT = 1000

# Gmail reads a search term or filter criterion as a query, so an address must hold no operator.
PLAIN_ADDRESS_PATTERN = re.compile(r"\w[\w.+=%'&#/~-]{0,127}@[\w-]{1,63}(\.[\w-]{1,63}){1,8}")


class GmailResources:
    """Request builders, shared by every account."""

    def __init__(self, endpoints: GoogleEndpoints) -> None:
        self.service = build_api_service("gmail", "v1", endpoints)
        self.users = self.service.users()
        self.history = self.users.history()
        self.messages = self.users.messages()
        self.threads = self.users.threads()
        settings = self.users.settings()
        self.filters = settings.filters()
        self.aliases = settings.sendAs()


class GmailApiClient:
    def __init__(self, resources: GmailResources, executor: ApiExecutor) -> None:
        self._api = resources
        self._executor = executor

    def get_spare_quota_units(self) -> int:
        return self._executor.budget.get_spare_units()

    def get_history_id(self) -> str:
        request = self._api.users.getProfile(userId="me")
        return str(self._executor.execute_request(request, SETTINGS_READ_UNITS)["historyId"])

    def list_history(self, start_history_id: str) -> History:
        changes: list[HistoryChange] = []
        page_token = None
        while True:
            request = self._api.history.list(
                userId="me",
                startHistoryId=start_history_id,
                maxResults=MAX_PAGE_SIZE,
                pageToken=page_token,
            )
            try:
                page = self._executor.execute_request(request, HISTORY_LIST_UNITS)
            except errors.NotFoundError:
                message = f"start_history_id {start_history_id} has expired"
                raise errors.HistoryExpiredError(message) from None
            for record in page.get("history", ()):
                changes.extend(gmail_responses.parse_history_record(record))
            page_token = page.get("nextPageToken")
            if not page_token:
                return History(changes, page["historyId"])

    def list_messages(
        self, query: str, *, page_size: int = MAX_PAGE_SIZE, page_token: str | None = None
    ) -> MessagePage:
        request = self._api.messages.list(
            userId="me", q=query, maxResults=min(page_size, MAX_PAGE_SIZE), pageToken=page_token
        )
        page = self._executor.execute_request(request, MESSAGE_LIST_UNITS)
        references = [gmail_responses.parse_reference(item) for item in page.get("messages", ())]
        return MessagePage(references, page.get("nextPageToken") or None)

    def list_all_messages(self, query: str) -> list[MessageReference]:
        page = self.list_messages(query)
        references = page.references
        while page.next_page_token:
            page = self.list_messages(query, page_token=page.next_page_token)
            references.extend(page.references)
        return references

    def find_written_addresses(self, addresses: Collection[str]) -> set[str]:
        def build_request(address: str) -> ApiRequest:
            return self._api.messages.list(userId="me", q=f"in:sent to:{address}", maxResults=1)

        searchable_addresses = list(filter(PLAIN_ADDRESS_PATTERN.fullmatch, addresses))
        result = self._executor.execute_batch(
            self._api.service, searchable_addresses, build_request, MESSAGE_LIST_UNITS
        )
        for error in result.errors.values():
            if isinstance(error, errors.TransientError):
                raise error
        return {address for address, page in result.responses.items() if page.get("messages")}

    def get_messages(
        self, message_ids: Sequence[str], message_format: MessageFormat
    ) -> MessageBatch:
        def build_request(message_id: str) -> ApiRequest:
            return self._api.messages.get(userId="me", id=message_id, format=message_format.value)

        result = self._executor.execute_batch(
            self._api.service,
            message_ids,
            build_request,
            MESSAGE_QUOTA_UNITS[message_format],
            ACTION_RESERVED_UNITS,
        )
        batch = MessageBatch(messages=[], missing_ids=[], failed_ids=[])
        for message_id in dict.fromkeys(message_ids):
            if resource := result.responses.pop(message_id, None):
                batch.messages.append(gmail_responses.parse_message(resource, message_format))
            elif isinstance(result.errors.get(message_id), errors.NotFoundError):
                batch.missing_ids.append(message_id)
            else:
                batch.failed_ids.append(message_id)
        return batch

    def get_thread(self, thread_id: str) -> list[GmailMessage]:
        request = self._api.threads.get(userId="me", id=thread_id, format="metadata")
        thread = self._executor.execute_request(request, THREAD_QUOTA_UNITS)
        messages = [
            gmail_responses.parse_message(resource, MessageFormat.METADATA)
            for resource in thread.get("messages", ())
        ]
        return sorted(messages, key=lambda message: message.received_at)

    def modify_labels(
        self, message_ids: Sequence[str], *, add: Collection[str] = (), remove: Collection[str] = ()
    ) -> None:
        if not add and not remove:
            return
        change = {"addLabelIds": sorted(add), "removeLabelIds": sorted(remove)}
        for start in range(0, len(message_ids), MAX_BATCH_MODIFY_IDS):
            chunk_ids = list(message_ids[start : start + MAX_BATCH_MODIFY_IDS])
            if len(chunk_ids) * MODIFY_UNITS < BATCH_MODIFY_UNITS:
                self._modify_each_message(chunk_ids, change)
                continue
            request = self._api.messages.batchModify(userId="me", body={"ids": chunk_ids, **change})
            try:
                self._executor.execute_request(request, BATCH_MODIFY_UNITS)
            except errors.NotFoundError:
                # Google does not document whether one deleted id fails the whole call.
                self._modify_each_message(chunk_ids, change)

    def _modify_each_message(self, message_ids: list[str], change: JsonObject) -> None:
        def build_request(message_id: str) -> ApiRequest:
            return self._api.messages.modify(userId="me", id=message_id, body=change)

        if len(message_ids) == 1:
            with suppress(errors.NotFoundError):
                self._executor.execute_request(build_request(message_ids[0]), MODIFY_UNITS)
            return
        result = self._executor.execute_batch(
            self._api.service, message_ids, build_request, MODIFY_UNITS
        )
        for error in result.errors.values():
            if not isinstance(error, errors.NotFoundError):
                raise error

    def send_message(self, content: bytes, thread_id: str | None) -> MessageReference:
        request = build_send_request(self._api.messages, content, thread_id)
        try:
            resource = self._executor.execute_request(request, SEND_UNITS)
        except errors.UnconfirmedRequestError as error:
            raise errors.SendOutcomeUnknownError(str(error)) from None
        return gmail_responses.parse_reference(resource)

    def list_aliases(self) -> list[SendAsAlias]:
        request = self._api.aliases.list(userId="me")
        response = self._executor.execute_request(request, SETTINGS_READ_UNITS)
        # The primary address and Workspace aliases need no verification and have no status.
        return [
            gmail_responses.parse_alias(resource)
            for resource in response.get("sendAs", ())
            if resource.get("verificationStatus") != "pending"
        ]

    def create_trash_filter(self, sender_address: str) -> str:
        if not PLAIN_ADDRESS_PATTERN.fullmatch(sender_address):
            raise errors.InvalidRequestError("sender_address is not one plain email address")
        body = {"criteria": {"from": sender_address}, "action": {"addLabelIds": ["TRASH"]}}
        request = self._api.filters.create(userId="me", body=body)
        try:
            return str(self._executor.execute_request(request, FILTER_WRITE_UNITS)["id"])
        except errors.InvalidRequestError as error:
            # The responses for a duplicate and for the limit are undocumented; the list is not.
            filters = self._list_filters()
            for existing_filter in filters:
                if _is_trash_filter(existing_filter, sender_address):
                    return str(existing_filter["id"])
            if len(filters) >= MAX_FILTER_COUNT:
                raise errors.FilterLimitError(f"The account has {len(filters)} filters") from error
            raise

    def _list_filters(self) -> list[JsonObject]:
        request = self._api.filters.list(userId="me")
        return list(self._executor.execute_request(request, SETTINGS_READ_UNITS).get("filter", ()))

    def delete_filter(self, filter_id: str) -> None:
        request = self._api.filters.delete(userId="me", id=filter_id)
        try:
            self._executor.execute_request(request, FILTER_WRITE_UNITS)
        except errors.NotFoundError:
            return


def _is_trash_filter(resource: JsonObject, sender_address: str) -> bool:
    criteria = resource.get("criteria", {})
    return (
        criteria.keys() == {"from"}
        and criteria["from"].lower() == sender_address.lower()
        and "TRASH" in resource.get("action", {}).get("addLabelIds", ())
    )

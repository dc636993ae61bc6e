"""The fake Gmail API: its profile and settings methods, its handlers and their quota costs."""

from test.fakes.google import gmail_messages
from test.fakes.google.routing import Api, ApiCall
from test.fakes.google.wire import ApiError, Request
from topcard.google.endpoints import JsonObject

MAX_FILTER_COUNT = 1000

# Google's published costs, kept apart from the client's so that a test can compare the two.
QUOTA_UNITS = {
    "users.getProfile": 1,
    "sendAs.list": 1,
    "filters.list": 1,
    "history.list": 2,
    "messages.list": 5,
    "messages.modify": 5,
    "filters.create": 5,
    "filters.delete": 5,
    "messages.get": 20,
    "threads.get": 40,
    "messages.batchModify": 50,
    "messages.send": 100,
}
BODY_READ_MULTIPLIER = 3


def get_quota_units(method: str, request: Request) -> int:
    is_read = method in ("messages.get", "threads.get")
    has_body = is_read and request.get_parameter("format", "full") in ("full", "raw")
    return QUOTA_UNITS[method] * (BODY_READ_MULTIPLIER if has_body else 1)


def get_profile(call: ApiCall) -> JsonObject:
    store = call.mailbox.store
    return {
        "emailAddress": call.mailbox.address,
        "messagesTotal": len(store.messages),
        "threadsTotal": len(store.threads),
        "historyId": str(store.history_id),
    }


def list_aliases(call: ApiCall) -> JsonObject:
    mailbox = call.mailbox
    identity = {"displayName": mailbox.name, "signature": mailbox.signature_html}
    primary = {"sendAsEmail": mailbox.address, "isPrimary": True, "isDefault": True}
    aliases: list[JsonObject] = [
        {"sendAsEmail": address, "verificationStatus": "accepted"} for address in mailbox.aliases
    ]
    return {"sendAs": [{**identity, **alias} for alias in (primary, *aliases)]}


def list_filters(call: ApiCall) -> JsonObject | None:
    return {"filter": list(call.mailbox.filters.values())} if call.mailbox.filters else None


def create_filter(call: ApiCall) -> JsonObject:
    body = call.request.read_json()
    filters = call.mailbox.filters.values()
    if any({**body, "id": resource["id"]} == resource for resource in filters):
        raise ApiError(400, "Filter already exists", "failedPrecondition")
    if len(filters) >= MAX_FILTER_COUNT:
        raise ApiError(400, "Too many filters", "failedPrecondition")
    return call.mailbox.add_filter(body["criteria"], body["action"])


def delete_filter(call: ApiCall) -> None:
    if call.mailbox.filters.pop(call.path_parameters["id"], None) is None:
        raise ApiError(404, gmail_messages.NOT_FOUND_MESSAGE)


GMAIL_API = Api(
    "gmail",
    "v1",
    {
        "users.getProfile": get_profile,
        "history.list": gmail_messages.list_history,
        "messages.list": gmail_messages.list_messages,
        "messages.get": gmail_messages.get_message,
        "messages.modify": gmail_messages.modify_message,
        "messages.batchModify": gmail_messages.modify_messages,
        "messages.send": gmail_messages.send_message,
        "threads.get": gmail_messages.get_thread,
        "sendAs.list": list_aliases,
        "filters.list": list_filters,
        "filters.create": create_filter,
        "filters.delete": delete_filter,
    },
    get_quota_units,
)

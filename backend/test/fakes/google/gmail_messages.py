"""Gmail's message, thread and history methods."""

import base64
import html
import itertools
import json
import re
import uuid

from test.fakes.google.message import StoredMessage, split_content
from test.fakes.google.routing import ApiCall
from test.fakes.google.search import mentions_spam_or_trash, parse_query
from test.fakes.google.wire import ApiError, Request, split_multipart
from topcard.google.endpoints import JsonObject

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500
MAX_BATCH_MODIFY_IDS = 1000
NOT_FOUND_MESSAGE = "Requested entity was not found."
MODIFIABLE_LABEL_PATTERN = re.compile(
    r"INBOX|UNREAD|STARRED|IMPORTANT|SPAM|TRASH|CATEGORY_[A-Z]+|Label_\d+"
)
MESSAGE_ID_HEADER_PATTERN = re.compile(
    rb"^message-id:.*\n(?:[ \t].*\n)*", re.IGNORECASE | re.MULTILINE
)
SUBJECT_PREFIX_PATTERN = re.compile(r"^(\s*(re|fwd?):)*\s*", re.IGNORECASE)


def list_messages(call: ApiCall) -> JsonObject:
    request = call.request
    labels = " ".join(f"label:{label}" for label in request.query.get("labelIds", ()))
    text = f"{labels} {request.get_parameter('q')}"
    if request.get_parameter("includeSpamTrash") != "true" and not mentions_spam_or_trash(text):
        text = f"-in:spam -in:trash {text}"
    timestamp, _, message_id = request.get_parameter("pageToken").partition(":")
    matches = call.mailbox.store.search_messages(
        parse_query(text, call.mailbox.clock.get_now()),
        before_key=(int(timestamp), message_id) if timestamp else None,
    )
    page = list(itertools.islice(matches, _read_page_size(request)))
    response: JsonObject = {"resultSizeEstimate": len(page)}
    if page:
        response["messages"] = [{"id": item.id, "threadId": item.thread_id} for item in page]
    if next(matches, None):
        response["nextPageToken"] = "{}:{}".format(*page[-1].sort_key)
        response["resultSizeEstimate"] += 1
    return response


def get_message(call: ApiCall) -> JsonObject:
    return _format_message(_require_message(call), call.request)


def get_thread(call: ApiCall) -> JsonObject:
    messages = call.mailbox.store.threads.get(call.path_parameters["id"])
    if not messages:
        raise ApiError(404, NOT_FOUND_MESSAGE)
    return {
        "id": messages[0].thread_id,
        "historyId": str(max(message.history_id for message in messages)),
        "messages": [
            _format_message(message, call.request)
            for message in sorted(messages, key=lambda message: message.sort_key)
        ],
    }


def modify_message(call: ApiCall) -> JsonObject:
    message = _require_message(call)
    call.mailbox.store.modify_labels(message, *_read_label_change(call.request))
    return _format_reference(message)


def modify_messages(call: ApiCall) -> None:
    message_ids = call.request.read_json().get("ids", [])
    if not 0 < len(message_ids) <= MAX_BATCH_MODIFY_IDS:
        raise ApiError(400, f"ids must hold 1 to {MAX_BATCH_MODIFY_IDS} values.")
    add, remove = _read_label_change(call.request)
    for message in filter(None, map(call.mailbox.store.messages.get, message_ids)):
        call.mailbox.store.modify_labels(message, add, remove)


def send_message(call: ApiCall) -> JsonObject:
    mailbox = call.mailbox
    metadata, content = _read_upload(call.request)
    header_block, body = split_content(content)
    header_block = MESSAGE_ID_HEADER_PATTERN.sub(b"", header_block + b"\r\n")
    message_id_header = f"Message-ID: <{uuid.uuid4().hex}@mail.gmail.com>\r\n".encode()
    content = header_block + message_id_header + b"\r\n" + body
    now = mailbox.clock.get_now()
    draft = StoredMessage("", "", content, now, frozenset(), 0)
    if not any("@" in draft.get_header(name) for name in ("to", "cc", "bcc")):
        raise ApiError(400, "Recipient address required")
    thread_id = metadata.get("threadId")
    if thread_id and not mailbox.store.threads.get(thread_id):
        raise ApiError(404, NOT_FOUND_MESSAGE)
    # Gmail honours `threadId` only with matching reference headers and a matching subject.
    is_threaded = (
        thread_id is not None
        and mailbox.store.find_referenced_thread(content) == thread_id
        and _get_base_subject(draft) in map(_get_base_subject, mailbox.store.threads[thread_id])
    )
    message = mailbox.store.add_message(
        content, frozenset({"SENT"}), now, thread_id if is_threaded else None
    )
    mailbox.sent_messages.append(message)
    return _format_reference(message)


def list_history(call: ApiCall) -> JsonObject:
    store = call.mailbox.store
    page_token = call.request.get_parameter("pageToken")
    start_id = int(page_token or call.request.get_parameter("startHistoryId"))
    if not store.oldest_history_id <= start_id <= store.history_id:
        raise ApiError(404, NOT_FOUND_MESSAGE)
    page_size = min(_read_page_size(call.request), call.mailbox.history_page_size)
    if page_size == 0 and page_token:
        page_size = _read_page_size(call.request)
    start_index = start_id - store.oldest_history_id
    records = store.history[start_index : start_index + page_size]
    response: JsonObject = {"historyId": str(store.history_id)}
    if records:
        has_labels = call.mailbox.has_labels_in_history
        response["history"] = records if has_labels else list(map(_omit_message_labels, records))
    if start_id + len(records) < store.history_id:
        response["nextPageToken"] = str(start_id + len(records))
    return response


def _omit_message_labels(record: JsonObject) -> JsonObject:
    [kind] = record.keys() - {"id", "messages"}
    return record | {kind: [record[kind][0] | {"message": record["messages"][0]}]}


def _require_message(call: ApiCall) -> StoredMessage:
    message = call.mailbox.store.messages.get(call.path_parameters["id"])
    if message is None:
        raise ApiError(404, NOT_FOUND_MESSAGE)
    return message


def _read_page_size(request: Request) -> int:
    return min(int(request.get_parameter("maxResults") or DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE)


def _read_label_change(request: Request) -> tuple[list[str], list[str]]:
    body = request.read_json()
    add, remove = body.get("addLabelIds", []), body.get("removeLabelIds", [])
    if not add and not remove:
        raise ApiError(400, "No label add or removes specified")
    if set(add) & set(remove):
        raise ApiError(400, "Cannot both add and remove the same label")
    for label in itertools.filterfalse(MODIFIABLE_LABEL_PATTERN.fullmatch, add + remove):
        raise ApiError(400, f"Invalid label: {label}")
    return add, remove


def _read_upload(request: Request) -> tuple[JsonObject, bytes]:
    """Return the message resource and the RFC 5322 content."""
    if request.get_parameter("uploadType") != "multipart":
        raise ApiError(501, "The fake models only uploadType=multipart")
    (_, metadata), (_, content) = split_multipart(request)
    return json.loads(metadata), content


def _get_base_subject(message: StoredMessage) -> str:
    return " ".join(SUBJECT_PREFIX_PATTERN.sub("", message.subject).split())


def _format_reference(message: StoredMessage) -> JsonObject:
    resource: JsonObject = {"id": message.id, "threadId": message.thread_id}
    if message.labels:
        resource["labelIds"] = sorted(message.labels)
    return resource


def _format_message(message: StoredMessage, request: Request) -> JsonObject:
    resource = _format_reference(message) | {
        "snippet": html.escape(message.snippet),
        "historyId": str(message.history_id),
        "internalDate": str(message.sort_key[0]),
        "sizeEstimate": len(message.content),
    }
    match request.get_parameter("format", "full"):
        case "raw":
            resource["raw"] = base64.urlsafe_b64encode(message.content).decode()
        case "metadata":
            headers = [{"name": name, "value": value} for name, value in message.headers]
            resource["payload"] = {"headers": headers}
        case "full":
            raise ApiError(501, "The fake does not model format=full")
    return resource

"""Validates the fake's responses against the discovery document in google-api-python-client."""

import json
from datetime import timedelta

import pytest

from test.factories.mail import DEFAULT_DATE, build_email
from test.fakes.google.calendar_api import CALENDAR_API
from test.fakes.google.gmail import GMAIL_API
from test.fakes.google.routing import build_routes
from topcard.google.calendar_interfaces import Attendee, EventContent, InviteCopy, InviteResponse
from topcard.google.endpoints import load_discovery_document
from topcard.google.interfaces import MessageFormat

JSON_TYPES = {"object": dict, "array": list, "string": str, "integer": int, "boolean": bool}


def find_violations(value, schema, schemas, path="$"):
    schema = schemas.get(schema.get("$ref"), schema)
    if not isinstance(value, JSON_TYPES[schema["type"]]):
        yield f"{path} is not of type {schema['type']}"
    elif isinstance(value, dict):
        for name, item in value.items():
            if item_schema := schema.get("properties", {}).get(name):
                yield from find_violations(item, item_schema, schemas, f"{path}.{name}")
            else:
                yield f"{path}.{name} is not in the schema"
    elif isinstance(value, list):
        for item in value:
            yield from find_violations(item, schema["items"], schemas, f"{path}[]")
    elif value not in schema.get("enum", [value]):
        yield f"{path} is not in the enum"
    elif schema.get("format") in ("int64", "uint64") and not value.isdigit():
        yield f"{path} is not a decimal integer"


@pytest.fixture
def responses(monkeypatch):
    """(method, body) of every response that a handler returns."""
    recorded = []

    def wrap_handler(method, handler):
        def record_response(call):
            body = handler(call)
            recorded.append((method, json.loads(json.dumps(body))))
            return body

        return record_response

    for api in (GMAIL_API, CALENDAR_API):
        for method, handler in list(api.handlers.items()):
            monkeypatch.setitem(api.handlers, method, wrap_handler(method, handler))
    return recorded


def call_every_method(gmail, mailbox, message_ids):
    mailbox.aliases = ("team@example.com",)
    history_id = gmail.get_history_id()
    gmail.list_messages("in:inbox", page_size=2)
    for message_format in MessageFormat:
        gmail.get_messages(message_ids[:1], message_format)
    gmail.get_thread(message_ids[0])
    gmail.modify_labels(message_ids, remove=["INBOX"])
    gmail.modify_labels(message_ids[:1], add=["STARRED"])
    gmail.send_message(build_email(), None)
    mailbox.delete_message(message_ids[1])
    gmail.list_history(history_id)
    gmail.list_aliases()
    gmail.create_trash_filter("maya@example.com")
    gmail.delete_filter(gmail.create_trash_filter("maya@example.com"))


def test_every_gmail_response_matches_its_schema(gmail, mailbox, deliver_messages, responses):
    schemas = load_discovery_document("gmail", "v1")["schemas"]
    descriptions = {route.method: route.description for route in build_routes(GMAIL_API)}

    call_every_method(gmail, mailbox, deliver_messages(10))

    assert {method for method, _ in responses} == GMAIL_API.handlers.keys()
    for method, body in responses:
        if schema := descriptions[method].get("response"):
            assert list(find_violations(body, schema, schemas, method)) == []
        else:
            assert body is None


def call_every_calendar_method(calendar, mailbox):
    end = DEFAULT_DATE + timedelta(hours=1)
    series = EventContent("Review", DEFAULT_DATE, end, "Room 4B", "", ("RRULE:FREQ=DAILY",))
    attendee = Attendee(mailbox.address, InviteResponse.ACCEPTED)
    invite = InviteCopy("uid", 0, None, "maya@example.com", "Maya", attendee, series)
    calendar.import_invite(invite)
    occurrence = calendar.find_event_by_uid("uid", DEFAULT_DATE)
    calendar.set_response(occurrence.id, attendee, sends_updates=True)
    calendar.insert_event("abcde", series)
    mailbox.calendar.delete_event("abcde")
    calendar.find_event("abcde")


def test_every_calendar_response_matches_its_schema(google, provider, mailbox, responses):
    schemas = load_discovery_document("calendar", "v3")["schemas"]
    descriptions = {route.method: route.description for route in build_routes(CALENDAR_API)}
    calendar = provider.get_calendar_client(google.issue_refresh_token(mailbox.address))

    call_every_calendar_method(calendar, mailbox)

    assert {method for method, _ in responses} == CALENDAR_API.handlers.keys()
    for method, body in responses:
        assert list(find_violations(body, descriptions[method]["response"], schemas, method)) == []


def test_validator_reports_an_unknown_field_and_a_wrong_type():
    schemas = load_discovery_document("gmail", "v1")["schemas"]

    violations = find_violations({"historyId": 1, "unknown": ""}, {"$ref": "Profile"}, schemas)

    assert len(list(violations)) == 2

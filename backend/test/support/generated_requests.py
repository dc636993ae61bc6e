"""Requests generated from the OpenAPI document, so that a new route is tested unasked."""

from collections.abc import Mapping
from dataclasses import dataclass
from urllib.parse import quote

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from test.support.user import Json
from topcard.app import create_api

_DOCUMENT = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self) -> str:
        return f"{self.method} {self.path}"

    def generate_inputs(self) -> st.SearchStrategy[Json]:
        """Generate `{path, query, body}` objects that match the operation's schemas."""
        description = _DOCUMENT["paths"][self.path][self.method.lower()]
        parts: dict[str, Json] = {
            location: _build_parameter_schema(description.get("parameters", []), location)
            for location in ("path", "query")
        }
        content = description.get("requestBody", {}).get("content", {})
        parts["body"] = content.get("application/json", {}).get("schema", {"type": "null"})
        schema = {
            **_build_object_schema(parts),
            "components": _close_objects(_DOCUMENT["components"]),
        }
        return from_schema(schema, custom_formats={"uuid": st.uuids().map(str)})

    def build_request(self, inputs: Json) -> dict[str, Json]:
        """Return the arguments of `SignedInUser.request`."""
        segments = {name: quote(str(value), safe="") for name, value in inputs["path"].items()}
        return {
            "method": self.method,
            "path": self.path.format(**segments),
            "params": {name: value for name, value in inputs["query"].items() if value is not None},
            "json": inputs["body"],
            "follow_redirects": False,
        }


def list_operations() -> list[Operation]:
    return [
        Operation(method.upper(), path)
        for path, methods in _DOCUMENT["paths"].items()
        for method in methods
    ]


def insert_ids(value: Json, ids: Mapping[str, str]) -> Json:
    """Give every field that `ids` names, at any depth, the id of something that exists."""
    if isinstance(value, dict):
        return {name: ids.get(name) or insert_ids(entry, ids) for name, entry in value.items()}
    return [insert_ids(entry, ids) for entry in value] if isinstance(value, list) else value


def _build_parameter_schema(parameters: list[Json], location: str) -> Json:
    return _build_object_schema(
        {entry["name"]: entry["schema"] for entry in parameters if entry["in"] == location}
    )


def _build_object_schema(properties: dict[str, Json]) -> Json:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def _close_objects(components: Json) -> Json:
    """The server ignores unknown fields, so generating them would only cost time."""
    schemas = components["schemas"].items()
    return {
        "schemas": {name: {**schema, "additionalProperties": False} for name, schema in schemas}
    }

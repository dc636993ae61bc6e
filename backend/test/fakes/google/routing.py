"""Routes API requests by the paths, parameters and scopes of Google's discovery documents."""

import functools
import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from urllib.parse import unquote

from test.fakes.google.mailbox import Mailbox
from test.fakes.google.wire import ApiError, Request
from topcard.google.endpoints import JsonObject, load_discovery_document

COMMON_PARAMETERS = frozenset({"alt", "fields", "prettyPrint", "uploadType"})


@dataclass(frozen=True, slots=True)
class ApiCall:
    mailbox: Mailbox
    request: Request
    path_parameters: dict[str, str]


Handler = Callable[[ApiCall], JsonObject | None]
"""Returns the response body or None for status 204, and raises `ApiError` to fail."""


@dataclass(frozen=True, slots=True, eq=False)
class Api:
    name: str
    version: str
    handlers: Mapping[str, Handler]
    """By the last two segments of the discovery method id, such as `messages.get`."""
    get_quota_units: Callable[[str, Request], int] = lambda _method, _request: 0


@dataclass(frozen=True, slots=True)
class Route:
    api: Api
    method: str
    description: JsonObject
    """The method's entry in the discovery document."""
    path_pattern: re.Pattern[str]

    def validate_request(self, request: Request, scopes: frozenset[str]) -> None:
        if scopes.isdisjoint(self.description["scopes"]):
            message = "Request had insufficient authentication scopes."
            raise ApiError(403, message, "insufficientPermissions")
        parameters = self.description.get("parameters", {})
        if unknown_names := request.query.keys() - parameters.keys() - COMMON_PARAMETERS:
            raise ApiError(400, f"Unknown parameters: {sorted(unknown_names)}")


@functools.cache
def build_routes(api: Api) -> list[Route]:
    document = load_discovery_document(api.name, api.version)
    routes = []
    for description in _iterate_methods(document):
        method = ".".join(description["id"].split(".")[-2:])
        if method in api.handlers:
            path = re.sub(r"\{(\w+)\}", r"(?P<\1>[^/]+)", description["path"])
            pattern = re.compile(f"(?:/upload)?/{document['servicePath']}{path}")
            routes.append(Route(api, method, description, pattern))
    return routes


def _iterate_methods(resource: JsonObject) -> Iterator[JsonObject]:
    yield from resource.get("methods", {}).values()
    for child in resource.get("resources", {}).values():
        yield from _iterate_methods(child)


def match_route(routes: list[Route], request: Request) -> tuple[Route, dict[str, str]]:
    """Return the route and its path parameters."""
    for route in routes:
        if route.description["httpMethod"] == request.method and (
            match := route.path_pattern.fullmatch(request.path)
        ):
            return route, {name: unquote(value) for name, value in match.groupdict().items()}
    raise ApiError(501, f"The fake does not model {request.method} {request.path}")

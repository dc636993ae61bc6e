"""Where Google is, and the API resources built from its discovery documents."""

import json
from dataclasses import dataclass
from typing import Any, TypeAlias

import httplib2
from googleapiclient import discovery, discovery_cache

# google-api-python-client generates resources and requests at run time, so they have no types.
ApiResource: TypeAlias = Any
ApiRequest: TypeAlias = Any
# A decoded request or response body; its schema is in the API's discovery document.
JsonObject: TypeAlias = dict[str, Any]


@dataclass(frozen=True, slots=True)
class GoogleEndpoints:
    authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    revocation_url: str = "https://oauth2.googleapis.com/revoke"
    certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
    api_root_url: str | None = None
    """Replaces every discovery document's `rootUrl` when set."""


GOOGLE_ENDPOINTS = GoogleEndpoints()


def load_discovery_document(name: str, version: str) -> JsonObject:
    document: JsonObject = json.loads(discovery_cache.get_static_doc(name, version))
    return document


def build_api_service(name: str, version: str, endpoints: GoogleEndpoints) -> ApiResource:
    """Build a service that only creates requests; `ApiExecutor` sends them for an account.

    A service and its sub-resources cost megabytes and milliseconds, so all accounts share them.
    """
    document = load_discovery_document(name, version)
    # `client_options.api_endpoint` would not redirect batch and upload requests.
    if endpoints.api_root_url is not None:
        document["rootUrl"] = endpoints.api_root_url
    return discovery.build_from_document(document, http=httplib2.Http())

"""Prints the OpenAPI document, from which the app's API types are generated."""

import json

from topcard.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))

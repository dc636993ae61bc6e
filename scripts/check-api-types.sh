#!/usr/bin/env bash
# Fails when backend/openapi.json or lib/api/schema.d.ts is older than the server's routes.
set -euo pipefail
cd "$(dirname "$0")/../backend"

if ! .venv/bin/python -m topcard.openapi | cmp --silent - openapi.json ||
  ! npx openapi-typescript openapi.json --output ../lib/api/schema.d.ts --check >/dev/null; then
  echo 'The generated API files are out of date. Run: npm run generate:api' >&2
  exit 1
fi

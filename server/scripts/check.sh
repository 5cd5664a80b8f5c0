#!/usr/bin/env bash
set -euo pipefail
cd "$(dirname "$0")/.."

poetry check --lock
poetry run ruff check .
poetry run ruff format --check .
poetry run mypy
poetry run python scripts/check_migrations.py
poetry run python scripts/export_openapi.py --check

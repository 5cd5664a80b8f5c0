"""Write openapi.json, or with --check exit non-zero if it is stale."""

import argparse
import json
import secrets
import sys
from pathlib import Path

from nineup_server.app import create_app
from nineup_server.settings import Settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    # The application is never started, so it opens no connection.
    settings = Settings(database_url="postgresql://", client_hash_secret=secrets.token_hex())
    return json.dumps(create_app(settings).openapi(), indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    document = render_openapi_document()
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit("server/openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()

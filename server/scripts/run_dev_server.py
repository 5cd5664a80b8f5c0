"""Create and migrate the development database, then start the server with development defaults."""

import argparse
import os
import sys

try:
    import psycopg

    from devtools.databases import create_database_if_missing, run_alembic
    from nineup_server.main import load_settings, run_server
except ModuleNotFoundError:
    sys.exit("Share server not started: its packages are missing. Run `npm run install:server`.")

DEVELOPMENT_DEFAULTS = {
    "DATABASE_URL": "postgresql:///nineup",
    "CLIENT_HASH_SECRET": "development-only-client-hash-secret",
    # Every interface, so that a phone on the same network can connect.
    "API_HOST": "0.0.0.0",
    # The browser preview, on any loopback port.
    "CORS_ORIGIN_REGEX": r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--localhost", action="store_true", help="listen on loopback only")
    if parser.parse_args().localhost:
        os.environ["API_HOST"] = "127.0.0.1"
    for name, default in DEVELOPMENT_DEFAULTS.items():
        os.environ[name] = os.environ.get(name) or default

    database_url = load_settings().database_url
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        sys.exit(
            "Share server not started: start PostgreSQL, or set DATABASE_URL to a role that can create databases "
            f"({str(error).splitlines()[0]})."
        )
    run_alembic(database_url, "upgrade", "head")
    run_server()


if __name__ == "__main__":
    main()

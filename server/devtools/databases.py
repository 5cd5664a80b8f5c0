import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit

import psycopg
from psycopg import sql

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_TEST_DATABASE_URL = "postgresql:///postgres"


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, database_name: str) -> str:
    # urlunsplit would drop the empty host from postgresql:///name.
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the PostgreSQL server that TEST_DATABASE_URL names."""
    server_url = os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL)
    database_url = replace_database_name(server_url, f"nineup_test_{secrets.token_hex(4)}")
    create_database_if_missing(database_url)
    try:
        run_alembic(database_url, "upgrade", "head")
        yield database_url
    finally:
        drop_database(database_url)

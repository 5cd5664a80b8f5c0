from contextlib import ExitStack

import httpx2
import psycopg
import pytest
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi.testclient import TestClient

from devtools.databases import create_temporary_database
from devtools.processes import CLIENT_HASH_SECRET, WAIT_TIMEOUT_SECONDS, start_share_server
from nineup_server.app import create_app
from nineup_server.settings import Settings


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def connection(database_url):
    """A direct connection to the test database, whose tables start empty."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DELETE FROM shares; DELETE FROM lookups; DELETE FROM exports")
        yield connection


@pytest.fixture
def exit_stack(connection):
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(database_url, exit_stack, monkeypatch):
    """Start an in-process application. Its purge is not scheduled, so that it cannot race with the test."""
    monkeypatch.setattr("nineup_server.app.create_purge_scheduler", lambda _: AsyncIOScheduler())
    defaults = {
        "database_url": database_url,
        "database_timeout_seconds": WAIT_TIMEOUT_SECONDS,
        "client_hash_secret": CLIENT_HASH_SECRET,
    }

    def create(host="192.0.2.1", **overrides):
        app = create_app(Settings(**{**defaults, **overrides}))
        return exit_stack.enter_context(TestClient(app, client=(host, 50_000)))

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def start_server(database_url, exit_stack, log_path):
    """Start the production command in a subprocess, and return it with an HTTP client."""
    log_file = exit_stack.enter_context(log_path.open("wb"))
    defaults = {"DATABASE_URL": database_url, "DATABASE_TIMEOUT_SECONDS": str(WAIT_TIMEOUT_SECONDS)}

    def start(**environment):
        server = exit_stack.enter_context(start_share_server({**defaults, **environment}, log_file))
        # Without keep-alive, each request may reach a different worker.
        limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
        http_client = httpx2.Client(base_url=server.url, limits=limits, timeout=WAIT_TIMEOUT_SECONDS)
        return server, exit_stack.enter_context(http_client)

    return start

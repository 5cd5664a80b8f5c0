import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from nineup_server.errors import DatabaseUnavailableError
from nineup_server.settings import DatabaseSettings

logger = logging.getLogger(__name__)

# OSError includes TimeoutError and socket errors.
DATABASE_ERRORS = (OSError, DBAPIError, asyncpg.PostgresError, asyncpg.InterfaceError)


def create_engine(settings: DatabaseSettings, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq options such as sslmode work.
            "dsn": settings.database_url,
            # Day arithmetic follows the session's time zone, and only in UTC is every day 24 hours.
            "server_settings": {"timezone": "UTC"},
        },
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=None,
        hide_parameters=True,
    )


def reject_closed_connection(connection: DBAPIConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without the round trip of pool_pre_ping."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    """A connection pool that reports every failure and timeout as DatabaseUnavailableError."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_engine(settings, isolation_level="AUTOCOMMIT")
        self._transactional_engine = self._engine.execution_options(isolation_level="READ COMMITTED")
        event.listen(self._engine.sync_engine, "checkout", reject_closed_connection)

    def connect(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Provide a connection on which each statement commits by itself."""
        return self._translate_errors(self._engine.connect())

    def begin(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Provide a connection in a READ COMMITTED transaction."""
        return self._translate_errors(self._transactional_engine.begin())

    async def close(self) -> None:
        await self._engine.dispose()

    @asynccontextmanager
    async def _translate_errors(
        self, context: AbstractAsyncContextManager[AsyncConnection]
    ) -> AsyncIterator[AsyncConnection]:
        try:
            async with asyncio.timeout(self._timeout_seconds), context as connection:
                yield connection
        except DATABASE_ERRORS as error:
            # The message is omitted because PostgreSQL and asyncpg quote row values and parameters in it.
            cause = error.orig if isinstance(error, DBAPIError) else error
            logger.error("Database error: %s, SQLSTATE %s", type(cause).__name__, getattr(cause, "sqlstate", None))
            raise DatabaseUnavailableError from None

"""Sliding-window rate limits. The state is in PostgreSQL, so it is shared by workers and survives restarts."""

import math
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import BigInteger, Table, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from nineup_server.database import Database
from nineup_server.errors import RateLimitExceededError
from nineup_server.settings import Settings
from nineup_server.tables import exports, lookups

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

# Matches the row that makes another request for :code by :client_key free.
IS_RECORDED_LOOKUP = (
    (lookups.c.client_key == bindparam("client_key"))
    & (lookups.c.code == bindparam("code"))
    & (lookups.c.created_at > func.now() - DAY)
)


async def lock_client(connection: AsyncConnection, client_key: bytes) -> None:
    """Serialize the client's transactions, so that concurrent requests cannot all pass on the same count."""
    lock_id = int.from_bytes(client_key[:8], signed=True)
    await connection.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))


async def check_limits(
    connection: AsyncConnection, table: Table, client_key: bytes, limit_by_window: Mapping[timedelta, int]
) -> None:
    """Raise RateLimitExceededError if the client's rows in table fill any window."""
    # A window has room again once its limit-th newest row has left it.
    reset_times = [
        select(table.c.created_at + window)
        .where(table.c.client_key == client_key)
        .order_by(table.c.created_at.desc())
        .offset(limit - 1)
        .limit(1)
        .scalar_subquery()
        for window, limit in limit_by_window.items()
    ]
    delay: timedelta | None = await connection.scalar(select(func.greatest(*reset_times) - func.statement_timestamp()))
    if delay is not None and delay > timedelta(0):
        raise RateLimitExceededError(math.ceil(delay.total_seconds()))


async def record_lookup(database: Database, settings: Settings, client_key: bytes, code: str) -> None:
    """Count code against the client's lookup limits, unless it is already counted."""
    async with database.begin() as connection:
        await lock_client(connection, client_key)
        parameters = {"client_key": client_key, "code": code}
        if await connection.scalar(select(lookups.c.code).where(IS_RECORDED_LOOKUP), parameters):
            return
        limit_by_window = {HOUR: settings.lookups_per_hour, DAY: settings.lookups_per_day}
        await check_limits(connection, lookups, client_key, limit_by_window)
        # The conflicting row, if any, is over a day old and not yet purged.
        await connection.execute(
            insert(lookups)
            .values(client_key=client_key, code=code, created_at=func.now())
            .on_conflict_do_update(constraint=lookups.primary_key, set_={"created_at": func.now()})
        )


async def record_export(database: Database, settings: Settings, client_key: bytes) -> None:
    async with database.begin() as connection:
        await lock_client(connection, client_key)
        await check_limits(connection, exports, client_key, {DAY: settings.exports_per_day})
        await connection.execute(insert(exports).values(client_key=client_key, created_at=func.now()))

"""Sliding-window rate limits. The state is in PostgreSQL, so it is shared by workers and survives restarts."""

import math
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import BigInteger, Executable, Select, Table, bindparam, func, select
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

# Statements are built once, because building them per request would lengthen the time that the client lock is held.
LOCK_CLIENT = select(func.pg_advisory_xact_lock(bindparam("lock_id", type_=BigInteger)))
SELECT_RECORDED_LOOKUP = select(lookups.c.code).where(IS_RECORDED_LOOKUP)
# The conflicting row, if any, is over a day old and not yet purged.
UPSERT_LOOKUP = (
    insert(lookups)
    .values(created_at=func.now())
    .on_conflict_do_update(constraint=lookups.primary_key, set_={"created_at": func.now()})
)


def build_delay_query(table: Table, limit_by_window: Mapping[timedelta, int]) -> Select[timedelta]:
    """Build the query for the time until the rows of :client_key in table leave room in every window."""
    # A window has room again once its limit-th newest row has left it.
    reset_times = [
        select(table.c.created_at + window)
        .where(table.c.client_key == bindparam("client_key"))
        .order_by(table.c.created_at.desc())
        .offset(limit - 1)
        .limit(1)
        .scalar_subquery()
        for window, limit in limit_by_window.items()
    ]
    delay = func.greatest(*reset_times) - func.statement_timestamp()
    return select(func.coalesce(delay, timedelta(0)).label("delay"))


def build_record_export_statement(exports_per_day: int) -> Executable:
    """Build the delay query for exports. If the delay is not positive, it also inserts the row for :client_key.

    Doing both in one statement saves a round trip while the client lock is held.
    """
    limit = build_delay_query(exports, {DAY: exports_per_day}).cte()
    row = select(bindparam("client_key", type_=exports.c.client_key.type), func.now()).where(
        limit.c.delay <= timedelta(0)
    )
    return select(limit.c.delay).add_cte(insert(exports).from_select(["client_key", "created_at"], row).cte())


async def lock_client(connection: AsyncConnection, client_key: bytes) -> None:
    """Serialize the client's transactions, so that concurrent requests cannot all pass on the same count."""
    await connection.execute(LOCK_CLIENT, {"lock_id": int.from_bytes(client_key[:8], signed=True)})


async def check_limits(connection: AsyncConnection, delay_query: Executable, client_key: bytes) -> None:
    """Raise RateLimitExceededError if delay_query returns a positive delay for client_key."""
    delay: timedelta = (await connection.execute(delay_query, {"client_key": client_key})).scalar_one()
    if delay > timedelta(0):
        raise RateLimitExceededError(math.ceil(delay.total_seconds()))


class RateLimiter:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._lookup_delay_query = build_delay_query(
            lookups, {HOUR: settings.lookups_per_hour, DAY: settings.lookups_per_day}
        )
        self._record_export_statement = build_record_export_statement(settings.exports_per_day)

    async def record_lookup(self, client_key: bytes, code: str) -> None:
        """Count code against the client's lookup limits, unless it is already counted."""
        async with self._database.begin() as connection:
            await lock_client(connection, client_key)
            parameters = {"client_key": client_key, "code": code}
            if await connection.scalar(SELECT_RECORDED_LOOKUP, parameters):
                return
            await check_limits(connection, self._lookup_delay_query, client_key)
            await connection.execute(UPSERT_LOOKUP, parameters)

    async def record_export(self, client_key: bytes) -> None:
        async with self._database.begin() as connection:
            await lock_client(connection, client_key)
            await check_limits(connection, self._record_export_statement, client_key)

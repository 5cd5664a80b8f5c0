"""The recurring deletion of expired rows. Every worker runs it, which is harmless because it is idempotent."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func

from nineup_server.database import Database
from nineup_server.errors import DatabaseUnavailableError
from nineup_server.services.rate_limits import DAY
from nineup_server.services.shares import IS_LIVE_SHARE
from nineup_server.tables import exports, lookups, shares

PURGE_INTERVAL = timedelta(minutes=1)
# A client key is kept a day at most, so a row goes in the last run before it turns a day old.
CLIENT_KEY_RETENTION = DAY - PURGE_INTERVAL


async def purge_expired_rows(database: Database) -> None:
    # Database has logged the failure, and the next run retries.
    with suppress(DatabaseUnavailableError):
        async with database.connect() as connection:
            for table in (lookups, exports):
                await connection.execute(delete(table).where(table.c.created_at <= func.now() - CLIENT_KEY_RETENTION))
            await connection.execute(delete(shares).where(~IS_LIVE_SHARE))


def create_purge_scheduler(database: Database) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_rows,
        "interval",
        args=[database],
        seconds=PURGE_INTERVAL.total_seconds(),
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    return scheduler

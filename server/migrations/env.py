import asyncio

from alembic import context
from sqlalchemy import Connection

from nineup_server.database import create_engine
from nineup_server.settings import DatabaseSettings
from nineup_server.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(DatabaseSettings(), isolation_level="READ COMMITTED")
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())

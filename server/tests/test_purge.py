import asyncio

import pytest

from devtools.processes import wait_until
from nineup_server.database import Database
from nineup_server.services.purge import purge_expired_rows
from nineup_server.settings import DatabaseSettings
from tests.helpers import advance_time, count_rows, create_share


async def run_purge(database_url):
    database = Database(DatabaseSettings(database_url=database_url))
    await purge_expired_rows(database)
    await database.close()


def test_purge_deletes_only_expired_shares(client, connection, database_url):
    create_share(client)
    advance_time(connection, days=7)
    live_code = create_share(client)

    asyncio.run(run_purge(database_url))

    assert connection.execute("SELECT code FROM shares").fetchall() == [(live_code,)]


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(23 * 60 + 55, 1), (23 * 60 + 59, 0)])
def test_purge_deletes_client_keys_before_they_are_a_day_old(
    client, connection, database_url, age_minutes, expected_row_count
):
    client.get(f"/shares/{create_share(client)}")
    advance_time(connection, minutes=age_minutes)

    asyncio.run(run_purge(database_url))

    assert count_rows(connection, "lookups") == count_rows(connection, "exports") == expected_row_count


def test_server_purges_when_it_starts(client, connection, start_server):
    create_share(client)
    advance_time(connection, days=7)

    start_server()

    wait_until(lambda: count_rows(connection, "shares") == 0)
    assert count_rows(connection, "exports") == 0

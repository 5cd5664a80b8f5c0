import pytest
from psycopg import sql

from devtools.databases import connect_to_maintenance_database, get_database_name
from devtools.processes import LOOPBACK_HOST, find_free_port
from tests.helpers import REVOKE_HEADERS, build_payload, create_share, post_share, stub_generated_codes


def terminate_server_connections(connection):
    connection.execute(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )


@pytest.fixture
def set_connections_allowed(database_url):
    def set_allowed(is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(statement.format(sql.Identifier(get_database_name(database_url)), is_allowed))

    yield set_allowed
    set_allowed(True)


def test_health_is_ok_with_a_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_every_endpoint_is_unavailable_without_a_database(create_client):
    client = create_client(database_url=f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/nineup")

    responses = [
        client.get("/health"),
        post_share(client),
        client.get("/shares/0001"),
        client.delete("/shares/0001", headers=REVOKE_HEADERS),
    ]

    assert [response.status_code for response in responses] == [503] * 4


def test_server_recovers_after_an_outage(client, connection, set_connections_allowed):
    code = create_share(client)
    set_connections_allowed(False)
    terminate_server_connections(connection)
    outage_status = client.get(f"/shares/{code}").status_code

    set_connections_allowed(True)

    assert (outage_status, client.get(f"/shares/{code}").status_code) == (503, 200)


def test_closed_pooled_connection_fails_no_request(client, connection):
    code = create_share(client)

    terminate_server_connections(connection)

    assert client.get(f"/shares/{code}").status_code == 200


def test_blocked_query_times_out(create_client, connection):
    client = create_client(database_timeout_seconds=0.5)

    with connection.transaction():
        connection.execute("LOCK TABLE shares")
        response = client.get("/shares/0001")

    assert response.status_code == 503


def test_database_error_is_logged_without_row_values(client, connection, exit_stack, monkeypatch, caplog):
    # PostgreSQL quotes the whole row in a check violation.
    connection.execute("ALTER TABLE shares ADD CONSTRAINT always_false CHECK (false)")
    exit_stack.callback(connection.execute, "ALTER TABLE shares DROP CONSTRAINT always_false")
    stub_generated_codes(monkeypatch, ["4821"])

    post_share(client, build_payload("Hawks"))

    assert caplog.messages == ["Database error: CheckViolationError, SQLSTATE 23514"]

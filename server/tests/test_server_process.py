"""Behaviour that depends on how the nineup-server command configures uvicorn."""

import os
import subprocess
from contextlib import closing
from http.client import HTTPConnection

import pytest

from devtools.processes import SERVER_EXECUTABLE, WAIT_TIMEOUT_SECONDS
from nineup_server.services.payloads import MAX_BODY_BYTES
from tests.helpers import JSON_HEADERS, REVOKE_HEADERS, build_payload, create_share

UNCLOSED_CHUNK = b"%x\r\n%b" % (2 * MAX_BODY_BYTES, b"x" * (MAX_BODY_BYTES + 1))


def request_through_proxy(client, forwarded_for_values):
    return [
        client.get(f"/shares/{index:04d}", headers={"X-Forwarded-For": value}).status_code
        for index, value in enumerate(forwarded_for_values)
    ]


def run_command(**environment):
    return subprocess.run(
        [SERVER_EXECUTABLE], env=os.environ | environment, capture_output=True, text=True, timeout=WAIT_TIMEOUT_SECONDS
    )


@pytest.mark.parametrize("trusted_proxies", ["", "198.51.100.1"])
def test_forwarded_for_is_ignored_from_an_untrusted_peer(start_server, trusted_proxies):
    _, client = start_server(LOOKUPS_PER_HOUR="1", TRUSTED_PROXIES=trusted_proxies)

    assert request_through_proxy(client, ["192.0.2.1", "192.0.2.2"]) == [404, 429]


def test_client_is_the_address_that_a_trusted_proxy_appended(start_server):
    _, client = start_server(LOOKUPS_PER_HOUR="1", TRUSTED_PROXIES="198.51.100.0/24, 127.0.0.1")

    assert request_through_proxy(client, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]) == [404, 404, 429]


@pytest.mark.parametrize(
    ("headers", "partial_body"),
    [({"Content-Length": str(MAX_BODY_BYTES + 1)}, b""), ({"Transfer-Encoding": "chunked"}, UNCLOSED_CHUNK)],
    ids=["content length", "chunked"],
)
def test_oversized_body_is_refused_before_it_ends(start_server, headers, partial_body):
    _, client = start_server()

    with closing(HTTPConnection(client.base_url.host, client.base_url.port, WAIT_TIMEOUT_SECONDS)) as connection:
        connection.request("POST", "/shares", partial_body, JSON_HEADERS | headers)

        assert connection.getresponse().status == 413


def test_log_holds_no_code_payload_token_or_address(start_server, log_path):
    server, client = start_server(TRUSTED_PROXIES="127.0.0.1")
    client.headers["X-Forwarded-For"] = "192.0.2.1"
    code = create_share(client, build_payload("Hawks"), REVOKE_HEADERS)
    client.get(f"/shares/{code}")
    client.get(f"/shares/{code}/unknown", headers={"Connection": "Upgrade", "Upgrade": "websocket"})
    client.delete(f"/shares/{code}", headers=REVOKE_HEADERS)
    server.kill()

    log_text = log_path.read_text()

    assert "GET /shares/{code} 200" in log_text
    for private_text in [f"/shares/{code}", "Hawks", REVOKE_HEADERS["X-Revoke-Token"], "192.0.2.1"]:
        assert private_text not in log_text


def test_command_has_no_default_database_or_secret():
    result = run_command()

    assert result.returncode == 1
    assert "DATABASE_URL: Field required; CLIENT_HASH_SECRET: Field required" in result.stderr


def test_invalid_settings_are_named_without_their_values():
    result = run_command(DATABASE_URL="mysql://user:password@localhost/db", CLIENT_HASH_SECRET="short-password")

    assert "DATABASE_URL" in result.stderr
    assert "CLIENT_HASH_SECRET" in result.stderr
    assert "password" not in result.stderr

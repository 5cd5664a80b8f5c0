import json
from datetime import timedelta

from psycopg import sql

from nineup_server.services import shares

JSON_HEADERS = {"Content-Type": "application/json"}
REVOKE_HEADERS = {"X-Revoke-Token": "5d0c8f4e-6f0b-4c59-9a53-0f6d3f1f7b21"}
UNLIMITED_ENVIRONMENT = {"LOOKUPS_PER_HOUR": "1000000", "LOOKUPS_PER_DAY": "1000000", "EXPORTS_PER_DAY": "1000000"}


def build_payload(team_name="Hawks"):
    return {"teams": [{"name": team_name}], "players": [], "tags": [], "lineups": []}


def build_sized_payload(byte_count, character="x"):
    """Build a payload of at most byte_count bytes as compact UTF-8 JSON; exactly that many if character is ASCII."""
    envelope_byte_count = len(json.dumps(build_payload(""), separators=(",", ":")))
    return build_payload(character * ((byte_count - envelope_byte_count) // len(character.encode())))


def build_raw_body(team_name_json):
    """Build a request body around JSON text that a serializer would not produce."""
    payload_json = f'{{"teams":[{{"name":{team_name_json}}}],"players":[],"tags":[],"lineups":[]}}'
    return f'{{"schemaVersion":1,"payload":{payload_json}}}'


def post_body(client, content):
    return client.post("/shares", content=content, headers=JSON_HEADERS)


def post_share(client, payload=None, headers=None):
    return client.post("/shares", json={"schemaVersion": 1, "payload": payload or build_payload()}, headers=headers)


def create_share(client, payload=None, headers=None):
    response = post_share(client, payload, headers)
    assert response.status_code == 201
    return response.json()["code"]


def request_codes(client, code_numbers):
    return [client.get(f"/shares/{number:04d}").status_code for number in code_numbers]


def stub_generated_codes(monkeypatch, codes):
    monkeypatch.setattr(shares, "generate_code", iter(codes).__next__)


def advance_time(connection, **duration):
    """Move every stored timestamp into the past, since the server reads the time from PostgreSQL."""
    interval = timedelta(**duration)
    connection.execute("UPDATE shares SET created_at = created_at - %s, expires_at = expires_at - %s", [interval] * 2)
    connection.execute("UPDATE lookups SET created_at = created_at - %s", [interval])
    connection.execute("UPDATE exports SET created_at = created_at - %s", [interval])


def count_rows(connection, table_name):
    return connection.execute(sql.SQL("SELECT count(*) FROM {}").format(sql.Identifier(table_name))).fetchone()[0]

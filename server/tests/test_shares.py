import re
from datetime import UTC, datetime, timedelta

import pytest

from tests.helpers import (
    REVOKE_HEADERS,
    advance_time,
    build_payload,
    count_rows,
    create_share,
    post_share,
    stub_generated_codes,
)


def test_export_returns_a_four_digit_code(client):
    response = post_share(client)

    assert response.status_code == 201
    assert response.json().keys() == {"code", "expiresAt"}
    assert re.fullmatch(r"[0-9]{4}", response.json()["code"])


def test_share_expires_in_seven_days(client):
    expires_at = datetime.fromisoformat(post_share(client).json()["expiresAt"])

    assert abs(expires_at - datetime.now(UTC) - timedelta(days=7)) < timedelta(minutes=1)


def test_lookup_returns_what_was_exported(client):
    created = client.post("/shares", json={"schemaVersion": 7, "payload": build_payload()}).json()

    response = client.get(f"/shares/{created['code']}")

    assert response.json() == {"schemaVersion": 7, "payload": build_payload(), "expiresAt": created["expiresAt"]}


def test_unknown_code_is_not_found(client):
    assert client.get("/shares/1234").status_code == 404


@pytest.mark.parametrize("code", ["123", "12345", "abcd", "\uff11\uff12\uff13\uff14", "1234%0A", "12%004"])
def test_malformed_code_is_not_found(client, code):
    assert client.get(f"/shares/{code}").status_code == 404


def test_share_is_live_until_its_expiry(client, connection):
    code = create_share(client)

    advance_time(connection, days=7, minutes=-1)

    assert client.get(f"/shares/{code}").status_code == 200


def test_expired_share_is_not_found_before_the_purge(client, connection):
    code = create_share(client)

    advance_time(connection, days=7)

    assert client.get(f"/shares/{code}").status_code == 404
    assert count_rows(connection, "shares") == 1


def test_export_succeeds_on_the_fifth_claim(client, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001"] * 5 + ["0002"])
    create_share(client)

    assert create_share(client) == "0002"


def test_export_conflicts_after_five_failed_claims(client, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001"] * 6 + ["0002"])
    create_share(client)

    assert post_share(client).status_code == 409


def test_collision_leaves_the_live_share_unchanged(client, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001", "0001", "0002"])
    create_share(client, build_payload("Hawks"))

    create_share(client, build_payload("Owls"))

    assert client.get("/shares/0001").json()["payload"] == build_payload("Hawks")


def test_expired_code_can_be_claimed(client, connection, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001", "0001"])
    create_share(client, build_payload("Hawks"))
    advance_time(connection, days=7)

    create_share(client, build_payload("Owls"))

    assert client.get("/shares/0001").json()["payload"] == build_payload("Owls")


def test_revoke_token_deletes_the_share(client, connection):
    code = create_share(client, headers=REVOKE_HEADERS)

    assert client.delete(f"/shares/{code}", headers=REVOKE_HEADERS).status_code == 204
    assert count_rows(connection, "shares") == 0


def test_revocation_leaves_another_share_with_the_same_token(client):
    revoked_code = create_share(client, headers=REVOKE_HEADERS)
    other_code = create_share(client, headers=REVOKE_HEADERS)

    client.delete(f"/shares/{revoked_code}", headers=REVOKE_HEADERS)

    assert client.get(f"/shares/{other_code}").status_code == 200


@pytest.mark.parametrize("export_headers", [REVOKE_HEADERS, {"X-Revoke-Token": ""}, {}])
@pytest.mark.parametrize("delete_headers", [{"X-Revoke-Token": "other"}, {"X-Revoke-Token": ""}, {}])
def test_share_survives_a_revocation_without_its_token(client, export_headers, delete_headers):
    code = create_share(client, headers=export_headers)

    assert client.delete(f"/shares/{code}", headers=delete_headers).status_code == 404
    assert client.get(f"/shares/{code}").status_code == 200


def test_failed_revocation_does_not_reveal_whether_the_code_is_live(client, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001"])
    create_share(client, headers=REVOKE_HEADERS)

    live_response = client.delete("/shares/0001", headers={"X-Revoke-Token": "other"})
    unknown_response = client.delete("/shares/0002", headers={"X-Revoke-Token": "other"})

    assert (live_response.headers, live_response.content) == (unknown_response.headers, unknown_response.content)


def test_previous_owner_cannot_revoke_a_reclaimed_code(client, connection, monkeypatch):
    stub_generated_codes(monkeypatch, ["0001", "0001"])
    create_share(client, headers=REVOKE_HEADERS)
    advance_time(connection, days=7)
    create_share(client)

    assert client.delete("/shares/0001", headers=REVOKE_HEADERS).status_code == 404


def test_revoke_token_is_not_stored_in_plain_text(client, connection):
    create_share(client, headers=REVOKE_HEADERS)

    (stored_hash,) = connection.execute("SELECT revoke_token_hash FROM shares").fetchone()

    assert REVOKE_HEADERS["X-Revoke-Token"].encode() not in stored_hash

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from nineup_server.services.payloads import MAX_PAYLOAD_BYTES, MAX_PAYLOAD_DEPTH
from tests.helpers import build_payload, build_raw_body, build_sized_payload, create_share, post_body, post_share

# The payload object, its teams array and the team record.
TEAM_NAME_DEPTH = 3

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(allow_nan=False, allow_infinity=False) | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=10,
)


def fetch_payload(client, code):
    return client.get(f"/shares/{code}").json()["payload"]


@pytest.fixture
def unlimited_client(create_client):
    return create_client(lookups_per_hour=10_000, lookups_per_day=10_000, exports_per_day=10_000)


@settings(derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(value=json_values)
def test_any_json_value_round_trips(unlimited_client, value):
    code = create_share(unlimited_client, build_payload(value))

    assert fetch_payload(unlimited_client, code) == build_payload(value)


@pytest.mark.parametrize(
    "value_json",
    [r'"髙橋 🧢 \"O\u0027Neil\" \\"', r'"\u0000"', r'"\ud83d"', r'"\\\udc00"', r'{"\ud83d":1}', "9" * 100, "1e308"],
    ids=["unicode", "nul", "lone surrogate", "backslash and surrogate", "surrogate key", "big integer", "big float"],
)
def test_unusual_value_round_trips(client, value_json):
    code = post_body(client, build_raw_body(value_json)).json()["code"]

    assert fetch_payload(client, code) == build_payload(json.loads(value_json))


def test_additional_payload_property_is_kept(client):
    payload = {**build_payload(), "seasons": [2027], "_source": "app"}

    assert fetch_payload(client, create_share(client, payload)) == payload


def test_body_with_a_byte_order_mark_is_accepted(client):
    assert post_body(client, build_raw_body('"Hawks"').encode("utf-8-sig")).status_code == 201


def test_payload_at_the_size_limit_is_accepted(client):
    assert post_share(client, build_sized_payload(MAX_PAYLOAD_BYTES)).status_code == 201


def test_payload_one_byte_over_the_size_limit_is_refused(client):
    assert post_share(client, build_sized_payload(MAX_PAYLOAD_BYTES + 1)).status_code == 413


def test_size_limit_counts_bytes(client):
    assert post_share(client, build_sized_payload(MAX_PAYLOAD_BYTES + 3, "野")).status_code == 413


def test_size_limit_ignores_whitespace_and_escapes(client):
    body = {"schemaVersion": 1, "payload": build_sized_payload(MAX_PAYLOAD_BYTES, "野")}

    assert post_body(client, json.dumps(body, indent=4, ensure_ascii=True)).status_code == 201


@pytest.mark.parametrize(
    ("depth", "expected_statuses"),
    [(MAX_PAYLOAD_DEPTH, {201}), (MAX_PAYLOAD_DEPTH + 1, {422}), (900, {400, 422}), (500_000, {400, 422})],
)
def test_nesting_is_limited(client, depth, expected_statuses):
    array_count = depth - TEAM_NAME_DEPTH

    response = post_body(client, build_raw_body("[" * array_count + "]" * array_count))

    assert response.status_code in expected_statuses


@pytest.mark.parametrize("value_json", ["NaN", "Infinity", "-Infinity", "1e999"])
def test_non_finite_number_is_refused(client, value_json):
    assert post_body(client, build_raw_body(value_json)).status_code == 422


def test_integer_with_too_many_digits_is_refused(client):
    assert post_body(client, build_raw_body("9" * 100_000)).status_code == 400


@pytest.mark.parametrize("content", [b"", b"null", b"[]", b'{"schemaVersion": 1,', b'"\xff"', b"NaN", rb'"\ud83d"'])
def test_malformed_body_is_refused(client, content):
    assert post_body(client, content).status_code in {400, 422}


def test_body_that_is_not_declared_as_json_is_refused(client):
    response = client.post("/shares", content=b"\xff", headers={"Content-Type": "text/plain"})

    assert response.status_code == 422


def test_integral_float_is_accepted_as_schema_version(client):
    assert client.post("/shares", json={"schemaVersion": 1.0, "payload": build_payload()}).status_code == 201


@pytest.mark.parametrize("schema_version", [0, 2**31, 1.5, "1", True, None])
def test_invalid_schema_version_is_refused(client, schema_version):
    response = client.post("/shares", json={"schemaVersion": schema_version, "payload": build_payload()})

    assert response.status_code == 422


@pytest.mark.parametrize(
    "payload",
    [
        {"teams": []},
        {**build_payload(), "tags": {}},
        {**build_payload(), "tags": [1]},
        {**build_payload(), "\ud83d": 1},
    ],
    ids=["missing arrays", "object for array", "number for record", "surrogate property name"],
)
def test_invalid_envelope_is_refused(client, payload):
    assert post_body(client, json.dumps({"schemaVersion": 1, "payload": payload})).status_code == 422


def test_validation_error_names_the_field_and_omits_its_value(client):
    response = post_share(client, {**build_payload(), "players": ["Ken Ota"]})

    assert response.json() == {"detail": "body.payload.players.0: Input should be a valid dictionary"}

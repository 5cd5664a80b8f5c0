import pytest

from nineup_server.services.payloads import MAX_BODY_BYTES
from tests.helpers import create_share, post_body, post_share

ORIGIN = "http://localhost:8081"


@pytest.fixture
def cors_client(create_client):
    return create_client(cors_origin_regex=r"http://localhost:\d+")


def test_every_response_forbids_caching(create_client):
    client = create_client(exports_per_day=1)
    responses = [
        client.get(f"/shares/{create_share(client)}"),
        client.get("/shares/abcd"),
        client.put("/shares"),
        post_body(client, b" " * (MAX_BODY_BYTES + 1)),
        post_body(client, b"{"),
        post_share(client),
    ]

    assert [response.status_code for response in responses] == [200, 404, 405, 413, 422, 429]
    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


@pytest.mark.parametrize(
    ("path", "expected_methods"),
    [("/shares/0001", "DELETE, GET, HEAD"), ("/shares", "POST"), ("/openapi.json", "GET, HEAD")],
)
def test_unsupported_method_gets_the_allowed_methods(client, path, expected_methods):
    response = client.put(path)

    assert (response.status_code, response.headers["Allow"]) == (405, expected_methods)


def test_cors_is_off_by_default(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": ORIGIN}).headers


def test_cors_allows_revocation_from_a_configured_origin(cors_client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "content-type,x-revoke-token",
    }

    response = cors_client.options("/shares/0001", headers=headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


def test_cors_exposes_retry_after(cors_client):
    response = cors_client.get("/shares/0001", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"

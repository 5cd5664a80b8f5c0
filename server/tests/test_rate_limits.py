import pytest

from nineup_server.services.clients import compute_client_key
from tests.helpers import REVOKE_HEADERS, advance_time, create_share, post_share, request_codes, stub_generated_codes

HOUR_SECONDS = 3600
TOLERANCE_SECONDS = 60


def get_retry_after(response):
    assert response.status_code == 429
    return int(response.headers["Retry-After"])


def exhaust_daily_lookups(client, connection):
    request_codes(client, range(15))
    advance_time(connection, hours=2)
    request_codes(client, range(15, 30))


def test_sixteenth_distinct_code_in_an_hour_is_refused(client):
    assert request_codes(client, range(16)) == [404] * 15 + [429]


def test_hourly_limit_resets_after_an_hour(client, connection):
    request_codes(client, range(15))

    advance_time(connection, hours=1)

    assert request_codes(client, range(15, 30)) == [404] * 15


def test_thirty_first_distinct_code_in_a_day_is_refused(client, connection):
    exhaust_daily_lookups(client, connection)

    advance_time(connection, hours=2)

    assert request_codes(client, [30]) == [429]


def test_retry_after_is_the_time_until_the_oldest_lookup_leaves_the_window(client, connection):
    request_codes(client, [0])
    advance_time(connection, minutes=40)
    request_codes(client, range(1, 15))

    assert get_retry_after(client.get("/shares/9999")) == pytest.approx(20 * 60, abs=TOLERANCE_SECONDS)


def test_retry_after_covers_both_windows(client, connection):
    exhaust_daily_lookups(client, connection)

    assert get_retry_after(client.get("/shares/9999")) == pytest.approx(22 * HOUR_SECONDS, abs=TOLERANCE_SECONDS)


def test_refused_lookups_do_not_extend_the_limit(client, connection):
    request_codes(client, range(15))
    advance_time(connection, minutes=30)
    request_codes(client, range(15, 40))

    advance_time(connection, seconds=get_retry_after(client.get("/shares/9999")))

    assert request_codes(client, [9999]) == [404]


def test_repeated_code_counts_once(client):
    assert request_codes(client, [0] * 20 + list(range(1, 15))) == [404] * 34


def test_fetched_share_stays_available_at_the_limit(create_client, monkeypatch):
    client = create_client(lookups_per_hour=1)
    stub_generated_codes(monkeypatch, ["0001"])
    create_share(client)

    assert request_codes(client, [1, 2, 1]) == [200, 429, 200]


def test_limit_hides_whether_a_new_code_is_live(create_client, monkeypatch):
    client = create_client(lookups_per_hour=1)
    stub_generated_codes(monkeypatch, ["0001"])
    create_share(client)

    assert request_codes(client, [0, 1, 2]) == [404, 429, 429]


def test_code_counts_again_after_a_day(create_client, connection):
    client = create_client(lookups_per_hour=1)
    request_codes(client, [0])

    advance_time(connection, days=1)

    assert request_codes(client, [0, 1]) == [404, 429]


def test_thirty_first_export_in_a_day_is_refused(client):
    for _ in range(30):
        create_share(client)

    assert get_retry_after(post_share(client)) == pytest.approx(24 * HOUR_SECONDS, abs=TOLERANCE_SECONDS)


def test_export_limit_resets_after_a_day(create_client, connection):
    client = create_client(exports_per_day=1)
    create_share(client)

    advance_time(connection, days=1)

    assert post_share(client).status_code == 201


def test_refused_export_does_not_extend_the_limit(create_client, connection):
    client = create_client(exports_per_day=1)
    create_share(client)
    advance_time(connection, hours=12)

    advance_time(connection, seconds=get_retry_after(post_share(client)))

    assert post_share(client).status_code == 201


def test_invalid_export_is_not_counted(create_client):
    client = create_client(exports_per_day=1)
    post_share(client, {"teams": []})

    assert post_share(client).status_code == 201


def test_revocation_does_not_refund_an_export(create_client):
    client = create_client(exports_per_day=1)
    code = create_share(client, headers=REVOKE_HEADERS)
    client.delete(f"/shares/{code}", headers=REVOKE_HEADERS)

    assert post_share(client).status_code == 429


def test_client_at_its_limits_can_revoke(create_client, monkeypatch):
    client = create_client(lookups_per_hour=1, exports_per_day=1)
    stub_generated_codes(monkeypatch, ["0001"])
    create_share(client, headers=REVOKE_HEADERS)
    request_codes(client, [0])

    assert client.delete("/shares/0001", headers=REVOKE_HEADERS).status_code == 204


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 404),
        ("2001:db8:1::1", "2001:db8:1:ffff::2", 429),
        ("2001:db8:1::1", "2001:db8:2::1", 404),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 404),
        ("unknown", "hidden", 429),
    ],
)
def test_quota_belongs_to_an_ipv4_address_or_an_ipv6_prefix(create_client, first_host, second_host, expected_status):
    request_codes(create_client(first_host, lookups_per_hour=1), [0])

    assert request_codes(create_client(second_host, lookups_per_hour=1), [1]) == [expected_status]


def test_client_key_depends_on_the_secret():
    assert compute_client_key("192.0.2.1", "first secret") != compute_client_key("192.0.2.1", "second secret")

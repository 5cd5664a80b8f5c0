from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from itertools import repeat
from threading import Barrier

import pytest

from devtools.processes import wait_until
from tests.helpers import (
    UNLIMITED_ENVIRONMENT,
    advance_time,
    build_payload,
    create_share,
    post_share,
    request_codes,
    stub_generated_codes,
)

WORKER_COUNT = 2


def run_concurrently(send_request, request_count):
    barrier = Barrier(request_count)

    def send_after_barrier(index):
        barrier.wait()
        return send_request(index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def export_concurrently(client, export_count):
    """Return the responses, and the code and payload of each successful export."""
    payloads = [build_payload(f"Team {index}") for index in range(export_count)]
    responses = run_concurrently(lambda index: post_share(client, payloads[index]), export_count)
    exported = [
        (response.json()["code"], payload)
        for response, payload in zip(responses, payloads, strict=True)
        if response.status_code == 201
    ]
    return responses, exported


def read_back(client, exported):
    return [(code, client.get(f"/shares/{code}").json()["payload"]) for code, _ in exported]


@pytest.fixture
def start_workers(start_server, log_path):
    def count_started_workers():
        return log_path.read_text().count("Application startup complete")

    def start(**environment):
        expected_count = count_started_workers() + WORKER_COUNT
        server, client = start_server(WORKER_COUNT=str(WORKER_COUNT), **environment)
        wait_until(lambda: count_started_workers() == expected_count)
        return server, client

    return start


def test_200_concurrent_exports_keep_their_payloads_across_a_kill(start_workers):
    server, client = start_workers(**UNLIMITED_ENVIRONMENT)

    _, exported = export_concurrently(client, 200)

    assert len({code for code, _ in exported}) == 200
    assert read_back(client, exported) == exported
    server.kill()
    _, restarted_client = start_workers(**UNLIMITED_ENVIRONMENT)
    assert read_back(restarted_client, exported) == exported


@pytest.mark.parametrize("expired_share_count", [0, 1])
def test_one_of_many_concurrent_claims_of_a_code_succeeds(client, connection, monkeypatch, expired_share_count):
    stub_generated_codes(monkeypatch, repeat("0001"))
    for _ in range(expired_share_count):
        create_share(client)
    advance_time(connection, days=7)

    responses, exported = export_concurrently(client, 30)

    assert count_statuses(responses) == {201: 1, 409: 29}
    assert read_back(client, exported) == exported


def test_concurrent_lookups_do_not_exceed_the_limit(start_workers):
    _, client = start_workers()

    responses = run_concurrently(lambda index: client.get(f"/shares/{index:04d}"), 100)

    assert count_statuses(responses) == {404: 15, 429: 85}


def test_concurrent_lookups_of_one_code_count_once(start_workers):
    _, client = start_workers(LOOKUPS_PER_HOUR="1")

    responses = run_concurrently(lambda _: client.get("/shares/0001"), 50)

    assert count_statuses(responses) == {404: 50}


def test_concurrent_exports_do_not_exceed_the_limit(start_workers):
    _, client = start_workers()

    responses, _ = export_concurrently(client, 100)

    assert count_statuses(responses) == {201: 30, 429: 70}


def test_limit_survives_a_restart(start_server):
    server, client = start_server()
    request_codes(client, range(15))

    server.kill()
    _, restarted_client = start_server()

    assert request_codes(restarted_client, [15]) == [429]

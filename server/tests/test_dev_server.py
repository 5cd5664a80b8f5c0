import os
import subprocess
import sys

import httpx2

from devtools.databases import SERVER_DIRECTORY, drop_database, get_database_name, replace_database_name
from devtools.processes import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS, find_free_port, start_process

DEV_SERVER_COMMAND = [sys.executable, str(SERVER_DIRECTORY / "scripts" / "run_dev_server.py"), "--localhost"]


def test_missing_database_is_created_and_migrated(database_url, exit_stack, log_path):
    missing_database_url = replace_database_name(database_url, f"{get_database_name(database_url)}_dev")
    exit_stack.callback(drop_database, missing_database_url)
    port = find_free_port()
    environment = {"DATABASE_URL": missing_database_url, "API_PORT": str(port)}

    with log_path.open("wb") as log_file, start_process(DEV_SERVER_COMMAND, port, environment, log_file) as server:
        response = httpx2.get(f"{server.url}/shares/0001")

    assert response.json() == {"detail": "Share not found or expired"}


def test_unreachable_postgresql_is_reported_in_one_line():
    environment = os.environ | {"DATABASE_URL": f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/nineup"}

    result = subprocess.run(
        DEV_SERVER_COMMAND, env=environment, capture_output=True, text=True, timeout=WAIT_TIMEOUT_SECONDS
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Share server not started: start PostgreSQL")
    assert len(result.stderr.splitlines()) == 1

import subprocess
import sys

from devtools.databases import SERVER_DIRECTORY
from tests.helpers import UNLIMITED_ENVIRONMENT

SCHEMATHESIS_COMMAND = [
    sys.executable,
    "-m",
    "schemathesis.cli",
    "run",
    SERVER_DIRECTORY / "openapi.json",
    "--seed=1",
    "--max-examples=50",
    "--checks=all",
    # That check expects DELETE to find a new share, but the API answers 404 unless the revoke token matches.
    "--exclude-checks=ensure_resource_availability",
    # Hypothesis's health checks depend on timing.
    "--suppress-health-check=all",
]


def test_schemathesis_finds_no_response_outside_the_committed_document(start_server, tmp_path):
    server, _ = start_server(**UNLIMITED_ENVIRONMENT)

    result = subprocess.run([*SCHEMATHESIS_COMMAND, "--url", server.url], cwd=tmp_path, capture_output=True, text=True)

    assert result.returncode == 0, result.stdout + result.stderr

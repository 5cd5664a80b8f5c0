"""Run the development server on loopback with an empty database, and drop that database on SIGINT."""

import contextlib
import os
import subprocess
import sys

from devtools.databases import SERVER_DIRECTORY, create_temporary_database

with contextlib.suppress(KeyboardInterrupt), create_temporary_database() as database_url:
    subprocess.run(
        [sys.executable, SERVER_DIRECTORY / "scripts/run_dev_server.py", "--localhost"],
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )

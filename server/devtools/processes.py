import os
import random
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx2

LOOPBACK_HOST = "127.0.0.1"
PORT_RANGE = range(8020, 8050)
WAIT_TIMEOUT_SECONDS = 60
SERVER_EXECUTABLE = str(Path(sys.executable).with_name("nineup-server"))
CLIENT_HASH_SECRET = secrets.token_hex()


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    url: str

    def kill(self) -> None:
        """Send SIGKILL to the server and its workers."""
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)


def find_free_port() -> int:
    # The random order keeps two simultaneous test runs from racing for the first port.
    for port in random.sample(PORT_RANGE, len(PORT_RANGE)):
        with suppress(OSError), socket.create_server((LOOPBACK_HOST, port)):
            return port
    raise RuntimeError(f"No port in {PORT_RANGE} is free")


def is_responding(server: ServerProcess) -> bool:
    if server.process.poll() is not None:
        raise RuntimeError(f"The server exited with code {server.process.returncode}")
    try:
        httpx2.get(server.url)
    except httpx2.TransportError:
        return False
    return True


@contextmanager
def start_process(
    command: Sequence[str], port: int, environment: Mapping[str, str], log_file: IO[bytes]
) -> Iterator[ServerProcess]:
    """Run command until the context exits, and yield once it answers HTTP on port."""
    process = subprocess.Popen(
        command, env={**os.environ, **environment}, stdout=log_file, stderr=log_file, start_new_session=True
    )
    server = ServerProcess(process, f"http://{LOOPBACK_HOST}:{port}")
    try:
        wait_until(lambda: is_responding(server))
        yield server
    finally:
        process.terminate()
        process.wait()


def start_share_server(environment: Mapping[str, str], log_file: IO[bytes]) -> AbstractContextManager[ServerProcess]:
    """Run the production command on a free loopback port. environment must hold DATABASE_URL."""
    port = find_free_port()
    defaults = {"API_HOST": LOOPBACK_HOST, "API_PORT": str(port), "CLIENT_HASH_SECRET": CLIENT_HASH_SECRET}
    return start_process([SERVER_EXECUTABLE], port, {**defaults, **environment}, log_file)

"""Child processes on free loopback ports, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 90


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was still false after {timeout_seconds} s")
        time.sleep(0.02)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(
    command: Sequence[object],
    *,
    log_path: Path,
    port: int | None = None,
    environment: Mapping[str, object] | None = None,
    cwd: Path = SERVER_DIRECTORY,
    **options: Any,
) -> Iterator[subprocess.Popen[bytes]]:
    """Start `command` in its own process group, wait for `port`, and kill the group on exit."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [str(argument) for argument in command],
            cwd=cwd,
            env={**os.environ, **{name: str(value) for name, value in (environment or {}).items()}},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **options,
        )
    try:
        if port is not None:
            wait_until(
                lambda: process.poll() is not None or is_port_open(port), START_TIMEOUT_SECONDS
            )
            if process.poll() is not None:
                raise RuntimeError(f"{command} exited at start-up:\n{log_path.read_text()}")
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

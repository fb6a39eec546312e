"""Child processes that a test starts on free loopback ports."""

import os
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

from tests.support.waiting import is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_process(command, *, log_path, port=None, environment=None, **options):
    """Start `command` in its own process group, wait for `port`, and kill the group on exit."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [str(argument) for argument in command],
            env={
                **os.environ,
                **{name: str(value) for name, value in (environment or {}).items()},
            },
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **{"cwd": SERVER_DIRECTORY, **options},
        )
    try:
        if port is not None:
            wait_until(lambda: process.poll() is not None or is_port_open(port), 90)
            assert process.poll() is None, log_path.read_text()
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

"""Starts the repository's `dev/mock-server`, which needs `npm ci`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.processes import SERVER_DIRECTORY, find_free_port, run_process


@contextmanager
def run_mock_server(log_directory: Path) -> Iterator[str]:
    """Yield the base URL of a mock server on a free port."""
    port = find_free_port()
    with run_process(
        ["node", "--import", "tsx", "dev/mock-server/index.ts"],
        cwd=SERVER_DIRECTORY.parent,
        environment={"MOCK_PORT": port},
        log_path=log_directory / "mock-server.log",
        port=port,
    ):
        yield f"http://127.0.0.1:{port}"

"""The server as an operator runs it: its own process, with production settings."""

import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from subprocess import Popen
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from dev.processes import find_free_port, run_process
from dev.production_environment import build_production_environment


def build_environment(provider_url="http://127.0.0.1:1/v1", **overrides):
    """Return production variables that point at this session's test database."""
    database_name = connection.settings_dict["NAME"]
    database_url = urlsplit(settings.DATABASE_URL)._replace(path=database_name).geturl()
    environment = build_production_environment(database_url=database_url, provider_url=provider_url)
    return {**environment, **overrides}


@dataclass
class Worker:
    url: str
    process: Popen
    log_path: Path


@contextmanager
def run_worker(
    log_directory,
    environment,
    *,
    application="evenbill.asgi:application",
    shutdown_seconds=30,
    **options,
):
    port = find_free_port()
    log_path = log_directory / f"worker-{port}.log"
    command = [sys.executable, "-m", "uvicorn", application, "--port", port]
    command += ["--timeout-graceful-shutdown", shutdown_seconds]
    with run_process(
        command, environment=environment, log_path=log_path, port=port, **options
    ) as process:
        yield Worker(f"http://127.0.0.1:{port}", process, log_path)

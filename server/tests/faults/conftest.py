"""Fault tests run the server as a separate process with production settings."""

from contextlib import ExitStack

import pytest

from tests.support.client import DeviceClient
from tests.support.production import build_environment, run_worker

SHARED_WORKER_SETTINGS = {"AI_IDLE_TIMEOUT_SECONDS": 2, "DELTA_INTERVAL_SECONDS": 0.02}


@pytest.fixture(scope="package")
def shared_worker(django_db_setup, provider_server, tmp_path_factory):
    environment = build_environment(provider_server.base_url, **SHARED_WORKER_SETTINGS)
    with run_worker(tmp_path_factory.mktemp("logs"), environment) as worker:
        yield worker


@pytest.fixture
def device(shared_worker, transactional_db, provider):
    return DeviceClient(shared_worker.url)


@pytest.fixture
def start_worker(transactional_db, provider, tmp_path):
    """A function that starts a worker for this test. `variables` override its environment."""
    with ExitStack() as stack:

        def start(shutdown_seconds=30, **variables):
            environment = build_environment(provider.base_url, **variables)
            worker = run_worker(tmp_path, environment, shutdown_seconds=shutdown_seconds)
            return stack.enter_context(worker)

        yield start


@pytest.fixture
def assert_recovered(provider, run_body, run_result):
    """A function asserting that `device` has `counted_runs`, and that its next run adds one."""

    def check(device, counted_runs=0):
        assert device.get_entitlement()["freeRunsUsed"] == counted_runs
        provider.set_result(run_result)
        assert device.post_run(run_body).error_code is None
        assert device.get_entitlement()["freeRunsUsed"] == counted_runs + 1

    return check

import subprocess
import sys
import time

import httpx
import pytest
from django.db import transaction

from dev.processes import SERVER_DIRECTORY, find_free_port, is_port_open, wait_until
from evenbill.entitlements.models import Reservation
from tests.support.client import DeviceClient, RunOutcome
from tests.support.postgres import run_cluster
from tests.support.production import build_environment
from tests.support.reservations import count_states, is_query_waiting_for_a_lock


def test_killed_worker_frees_its_run_when_the_lease_expires(
    start_worker, shared_worker, provider, run_body, run_result, assert_recovered
):
    worker = start_worker(RUN_LEASE_SECONDS=2)
    device = DeviceClient(worker.url)
    provider.set_paused_result(run_result)
    with device.open_run(run_body) as response:
        wait_until(lambda: provider.requests)
        worker.process.kill()
        with pytest.raises(httpx.TransportError):
            response.read()

    time.sleep(2)

    for counted_runs in range(3):
        assert_recovered(DeviceClient(shared_worker.url, device.token), counted_runs)


def test_shutdown_lets_a_stream_finish(start_worker, provider, run_body, run_result):
    worker = start_worker()
    pause = provider.set_paused_result(run_result)

    with DeviceClient(worker.url).open_run(run_body) as response:
        worker.process.terminate()
        wait_until(lambda: not is_port_open(httpx.URL(worker.url).port))
        pause.resume()
        assert RunOutcome(response).result == run_result

    worker.process.wait(30)
    assert count_states() == {"done": 1}


def test_shutdown_refunds_streams_that_outlast_its_timeout(
    start_worker, shared_worker, provider, run_body, run_result, assert_recovered
):
    worker = start_worker(shutdown_seconds=1)
    device = DeviceClient(worker.url)
    provider.set_paused_result(run_result)

    with device.open_run(run_body), device.open_run(run_body), device.open_run(run_body):
        # The lock slows the refunds, so that the worker has to wait for them.
        with transaction.atomic():
            list(Reservation.objects.select_for_update())
            worker.process.terminate()
            wait_until(is_query_waiting_for_a_lock)
            time.sleep(0.5)
        worker.process.wait(30)

    assert count_states() == {"failed": 3}
    assert_recovered(DeviceClient(shared_worker.url, device.token))


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as cluster:
        subprocess.run(
            [sys.executable, "manage.py", "migrate"],
            check=True,
            cwd=SERVER_DIRECTORY,
            env=build_environment(DATABASE_URL=cluster.url),
        )
        yield cluster


def test_database_restart_during_a_stream_does_not_fail_it(
    start_worker, cluster, provider, run_body, run_result, assert_recovered
):
    device = DeviceClient(start_worker(DATABASE_URL=cluster.url).url)
    # Fills the pool, so that the restart leaves several stale connections.
    device.post_parallel_runs(run_body, 20)
    pause = provider.set_paused_result(run_result)

    with device.open_run(run_body) as response:
        cluster.stop()
        cluster.start()
        pause.resume()
        assert RunOutcome(response).error_code is None

    assert_recovered(device, counted_runs=1)


def test_database_outage_is_reported_and_counts_nothing(
    start_worker, cluster, provider, run_body, run_result, assert_recovered
):
    device = DeviceClient(start_worker(DATABASE_URL=cluster.url, DATABASE_TIMEOUT_SECONDS=1).url)
    pause = provider.set_paused_result(run_result)

    with device.open_run(run_body) as response:
        cluster.stop()
        pause.resume()
        rejected_run = device.post_run(run_body)
        health_status = device.send_request("GET", "/healthz").status_code
        interrupted_run = RunOutcome(response)
    cluster.start()

    assert (rejected_run.status, rejected_run.error_code) == (503, "service_unavailable")
    assert (health_status, interrupted_run.error_code) == (503, "service_unavailable")
    wait_until(lambda: device.send_request("GET", "/healthz").is_success)
    assert_recovered(device)


def test_runs_work_while_redis_is_down(start_worker, assert_recovered):
    worker = start_worker(REDIS_URL=f"redis://127.0.0.1:{find_free_port()}/0")

    assert_recovered(DeviceClient(worker.url))

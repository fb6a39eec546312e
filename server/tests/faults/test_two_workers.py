"""Two workers on one database count exactly."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from evenbill.devices.models import Device
from evenbill.devices.tokens import create_device
from tests.support.client import DeviceClient, http_client
from tests.support.production import build_environment, run_worker
from tests.support.reservations import count_states

LIMITS = {"CONCURRENT_RUNS_PER_DEVICE": 1000, "FREE_RUNS_PER_DAY": 10}


@pytest.fixture(scope="module")
def worker_urls(django_db_setup, provider_server, tmp_path_factory):
    environment = build_environment(provider_server.base_url, **LIMITS)
    log_directory = tmp_path_factory.mktemp("logs")
    with (
        run_worker(log_directory, environment) as first_worker,
        run_worker(log_directory, environment) as second_worker,
    ):
        yield [first_worker.url, second_worker.url]


@pytest.fixture
def post_runs(worker_urls, transactional_db, provider, run_body, run_result):
    """A function that runs once per token, alternating workers, and counts the statuses."""
    provider.set_result(run_result)

    def post(tokens):
        devices = [
            DeviceClient(worker_urls[index % 2], token) for index, token in enumerate(tokens)
        ]
        with ThreadPoolExecutor(50) as executor:
            return Counter(executor.map(lambda device: device.post_run(run_body).status, devices))

    return post


def test_free_device_gets_exactly_3_of_50_runs(post_runs):
    statuses = post_runs([create_device()] * 50)

    assert (statuses[200], statuses[402] + statuses[429]) == (3, 47)
    assert count_states() == {"done": 3}


def test_premium_device_gets_exactly_100_of_150_runs(post_runs):
    token = create_device()
    Device.objects.update(premium_expires_at=datetime(2100, 1, 1, tzinfo=UTC))

    assert post_runs([token] * 150) == {200: 100, 429: 50}
    assert count_states() == {"done": 100}


def test_free_run_ceiling_admits_exactly_its_limit(post_runs):
    assert post_runs([create_device() for _ in range(30)]) == {200: 10, 429: 20}


def test_device_throttle_admits_exactly_its_limit(worker_urls, transactional_db):
    urls = [f"{url}/v1/devices" for url in worker_urls] * 15

    with ThreadPoolExecutor(30) as executor:
        statuses = Counter(
            response.status_code for response in executor.map(http_client.post, urls)
        )

    assert statuses == {201: 10, 429: 20}

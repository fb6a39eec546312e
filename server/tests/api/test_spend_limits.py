from datetime import timedelta

import pytest

from dev.processes import wait_until
from tests.support.client import DeviceClient
from tests.support.provider import Script
from tests.support.reservations import count_states


@pytest.fixture(autouse=True)
def noon(time_machine):
    time_machine.move_to("2027-06-01T12:00Z")


@pytest.fixture
def exhausted_free_run_ceiling(server_url, provider, run_body, run_result, settings):
    settings.FREE_RUNS_PER_DAY = 2
    provider.set_result(run_result)
    for _ in range(2):
        assert DeviceClient(server_url).post_run(run_body).error_code is None


def test_concurrent_runs_are_capped(device, provider, run_body, run_result):
    device.buy_premium()
    provider.set_paused_result(run_result)

    with device.open_run(run_body), device.open_run(run_body), device.open_run(run_body):
        outcome = device.post_run(run_body)

    assert (outcome.status, outcome.error_code) == (429, "too_many_concurrent_runs")


def test_aborted_runs_are_capped_until_the_next_day(
    device, provider, run_body, run_result, settings, time_machine
):
    settings.ABORTED_RUNS_PER_DEVICE_PER_DAY = 1
    pause = provider.set_paused_result(run_result)
    with device.open_run(run_body):
        pass
    wait_until(lambda: count_states() == {"aborted": 1})
    pause.resume()

    assert device.post_run(run_body).error_code == "too_many_aborted_runs"
    time_machine.shift(timedelta(days=1))
    assert device.post_run(run_body).error_code is None


def test_failed_runs_are_capped(device, provider, run_body, settings):
    settings.FAILED_RUNS_PER_DEVICE_PER_DAY = 2
    provider.set_output("Text without a result.")

    error_codes = [device.post_run(run_body).error_code for _ in range(3)]

    assert error_codes == ["invalid_output", "invalid_output", "too_many_failed_runs"]


@pytest.mark.usefixtures("exhausted_free_run_ceiling")
class TestFreeRunCeiling:
    def test_free_run_is_rejected_without_a_reservation(self, device, run_body):
        outcome = device.post_run(run_body)

        assert (outcome.status, outcome.error_code) == (429, "free_runs_paused")
        assert count_states() == {"done": 2}

    def test_premium_run_is_admitted(self, device, run_body):
        device.buy_premium()

        assert device.post_run(run_body).error_code is None

    def test_ceiling_resets_at_midnight_utc(self, device, run_body, time_machine):
        time_machine.move_to("2027-06-02T00:00Z")

        assert device.post_run(run_body).error_code is None


@pytest.mark.parametrize("parameter", ["max_completion_tokens", "max_tokens"])
def test_provider_receives_the_token_limit(device, provider, run_body, settings, parameter):
    settings.AI_TOKEN_LIMIT_PARAMETER = parameter
    settings.AI_MAX_OUTPUT_TOKENS = 1234
    device.post_run(run_body)

    assert provider.requests[0]["body"][parameter] == 1234


def test_output_is_cut_off_if_the_provider_ignores_the_limit(device, provider, run_body, settings):
    settings.AI_MAX_OUTPUT_TOKENS = 10
    provider.set_output("word " * 100)

    assert device.post_run(run_body).error_code == "output_limit_reached"


def test_provider_429_is_not_the_daily_limit(device, provider, run_body):
    provider.scripts = [Script(status=429, headers={"Retry-After": "60"})]

    outcome = device.post_run(run_body)

    assert (outcome.status, outcome.error_code) == (200, "provider_unavailable")

from collections import Counter
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from evenbill.devices.models import Device
from evenbill.entitlements.reservations import complete_run, reserve_run
from tests.support.client import DeviceClient, RunOutcome
from tests.support.reservations import count_states

CHICAGO = "America/Chicago"


@pytest.fixture(autouse=True)
def successful_provider(provider, run_result):
    provider.set_result(run_result)


@pytest.fixture
def premium_device_with_99_runs(device, time_machine):
    """It is 23:00 in Chicago."""
    time_machine.move_to("2027-06-02T04:00Z")
    device.buy_premium()
    device_id = Device.objects.get().pk
    for _ in range(99):
        complete_run(reserve_run(device_id=device_id, time_zone=ZoneInfo(CHICAGO)))
    return device


def test_fourth_free_run_needs_a_purchase(device, run_body):
    statuses = [device.post_run(run_body).status for _ in range(3)]
    fourth_run = device.post_run(run_body)
    device.buy_premium()

    assert statuses == [200, 200, 200]
    assert (fourth_run.status, fourth_run.error_code) == (402, "premium_required")
    assert device.post_run(run_body).error_code is None


def test_rejected_run_does_not_reach_the_provider(device, provider, run_body):
    for _ in range(4):
        device.post_run(run_body)

    assert len(provider.requests) == 3


def test_free_runs_do_not_reset_the_next_day(device, run_body, time_machine):
    time_machine.move_to("2027-06-01T12:00Z")
    for _ in range(3):
        device.post_run(run_body)
    time_machine.shift(timedelta(days=2))

    assert device.post_run(run_body).status == 402


def test_premium_runs_do_not_use_free_runs(device, run_body):
    device.buy_premium()
    device.post_run(run_body)

    assert device.get_entitlement()["freeRunsUsed"] == 0


def test_devices_have_separate_counts(device, server_url, run_body):
    device.post_run(run_body)

    assert DeviceClient(server_url).get_entitlement()["freeRunsUsed"] == 0


def test_50_parallel_runs_of_a_free_device_admit_exactly_3(device, run_body, settings):
    settings.CONCURRENT_RUNS_PER_DEVICE = 50

    statuses = Counter(outcome.status for outcome in device.post_parallel_runs(run_body, 50))

    assert (statuses[200], statuses[402] + statuses[429]) == (3, 47)
    assert count_states() == {"done": 3}


def test_last_free_run_in_progress_does_not_open_the_paywall(
    device, provider, run_body, run_result
):
    device.post_run(run_body)
    device.post_run(run_body)
    provider.set_paused_result(run_result)

    with device.open_run(run_body):
        assert device.post_run(run_body).error_code == "too_many_concurrent_runs"


def test_101st_run_of_a_day_is_rejected(premium_device_with_99_runs, run_body):
    device = premium_device_with_99_runs
    outcomes = [device.post_run(run_body, CHICAGO) for _ in range(2)]

    assert [(outcome.status, outcome.error_code) for outcome in outcomes] == [
        (200, None),
        (429, "daily_limit_reached"),
    ]
    assert device.get_entitlement()["runsToday"] == 100


def test_local_midnight_resets_the_daily_limit(premium_device_with_99_runs, run_body, time_machine):
    device = premium_device_with_99_runs
    device.post_run(run_body, CHICAGO)

    time_machine.move_to("2027-06-02T04:59:00Z")
    assert device.post_run(run_body, CHICAGO).status == 429
    time_machine.move_to("2027-06-02T05:00:00Z")
    assert device.post_run(run_body, CHICAGO).status == 200
    assert device.get_entitlement()["runsToday"] == 1


@pytest.mark.parametrize("time_zone", ["America/New_York", "Pacific/Kiritimati", "Pacific/Niue"])
def test_time_zone_change_does_not_reset_the_daily_limit(
    premium_device_with_99_runs, run_body, time_zone
):
    premium_device_with_99_runs.post_run(run_body, time_zone)

    outcome = premium_device_with_99_runs.post_run(run_body, time_zone)

    assert outcome.error_code == "daily_limit_reached"


def test_run_that_outlives_its_lease_is_not_counted(
    device, provider, run_body, run_result, settings, time_machine
):
    time_machine.move_to("2027-06-01T12:00Z")
    pause = provider.set_paused_result(run_result)

    with device.open_run(run_body) as response:
        time_machine.shift(settings.RUN_LEASE_SECONDS + 1)
        pause.resume()
        assert RunOutcome(response).error_code == "service_unavailable"
    assert device.get_entitlement()["freeRunsUsed"] == 0

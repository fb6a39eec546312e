import hashlib
from datetime import timedelta

import pytest

from evenbill.devices.models import Device
from evenbill.limits.models import WindowCounter
from tests.support.client import http_client


@pytest.fixture
def post_device(server_url, settings, time_machine):
    settings.DEVICES_PER_ADDRESS_PER_HOUR = 1
    time_machine.move_to("2027-06-01T12:30Z")

    def post(address):
        return http_client.post(f"{server_url}/v1/devices", headers={"X-Forwarded-For": address})

    return post


def test_only_the_token_digest_is_stored(device):
    assert Device.objects.get().token_digest == hashlib.sha256(device.token.encode()).hexdigest()


def test_new_device_is_free_with_no_runs(device):
    expected = {"premium": False, "expiresAt": None, "runsToday": 0, "freeRunsUsed": 0}

    assert device.get_entitlement() == expected


def test_creation_past_the_limit_is_throttled(post_device):
    post_device("192.0.2.1")
    response = post_device("192.0.2.1")

    assert (response.status_code, response.json()) == (429, {"error": {"code": "too_many_devices"}})


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("192.0.2.1", "198.51.100.7, 192.0.2.1", 429),
    ],
)
def test_throttle_is_per_client(post_device, first_address, second_address, expected_status):
    post_device(first_address)

    assert post_device(second_address).status_code == expected_status


def test_throttle_resets_after_an_hour(post_device, time_machine):
    post_device("192.0.2.1")
    time_machine.shift(timedelta(hours=1))

    assert post_device("192.0.2.1").status_code == 201


def test_throttle_does_not_store_the_address(post_device):
    post_device("192.0.2.1")

    assert "192.0.2.1" not in WindowCounter.objects.get().key

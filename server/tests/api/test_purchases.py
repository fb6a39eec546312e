import pytest

from tests.support.client import DeviceClient


@pytest.mark.parametrize("store", ["apple", "google"])
def test_receipt_grants_premium_until_its_expiry(device, store):
    response = device.post_receipt("fake-receipt:2100-01-01T00:00:00.000Z", store)

    assert response.json() == {
        "premium": True,
        "expiresAt": "2100-01-01T00:00:00Z",
        "runsToday": 0,
        "freeRunsUsed": 0,
    }


def test_receipt_restores_premium_on_another_device(device, server_url):
    device.buy_premium()

    assert DeviceClient(server_url).buy_premium()["premium"] is True


def test_premium_lapses_at_its_expiry(device, time_machine):
    device.buy_premium("2100-01-01T00:00:00Z")
    time_machine.move_to("2100-01-01T00:00:00Z")

    assert device.get_entitlement()["premium"] is False


@pytest.mark.parametrize("receipt", ["2100-01-01", "fake-receipt:", "fake-receipt:tomorrow"])
def test_rejected_receipt_leaves_the_subscription_unchanged(device, receipt):
    entitlement = device.buy_premium()
    response = device.post_receipt(receipt)

    assert (response.status_code, response.json()) == (400, {"error": {"code": "invalid_receipt"}})
    assert device.get_entitlement() == entitlement


def test_unknown_store_is_a_field_error(device):
    error = device.post_receipt("fake-receipt:2100-01-01", "amazon").json()["error"]

    assert error["fields"] == [{"path": "store", "code": "invalid_choice"}]

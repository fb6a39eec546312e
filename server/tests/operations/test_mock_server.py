"""The mock server's own `/v1/runs` scenarios, which the app is developed against."""

import httpx
import pytest

from tests.support.client import DeviceClient


@pytest.fixture
def connect(mock_server_url):
    return lambda scenario: DeviceClient(f"{mock_server_url}/scenario/{scenario}")


@pytest.mark.parametrize(
    ("scenario", "expected_status", "expected_code"),
    [
        ("ok", 200, None),
        ("provider-failure", 200, "provider_unavailable"),
        ("402", 402, "premium_required"),
        ("429", 429, "daily_limit_reached"),
        ("500", 500, "server_error"),
    ],
)
def test_scenario_ends_as_named(connect, run_body, scenario, expected_status, expected_code):
    outcome = connect(scenario).post_run(run_body)

    assert (outcome.status, outcome.error_code) == (expected_status, expected_code)


@pytest.mark.parametrize(
    ("scenario", "expected_error"),
    [("timeout", httpx.ReadTimeout), ("disconnect", httpx.RemoteProtocolError)],
)
def test_interrupted_scenario_never_finishes(connect, run_body, scenario, expected_error):
    with pytest.raises(expected_error):
        connect(scenario).send_request("POST", "/v1/runs", json=run_body, timeout=1)

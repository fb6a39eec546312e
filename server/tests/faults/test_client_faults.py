import time

import pytest
from django.db import transaction

from dev.processes import wait_until
from evenbill.devices.models import Device
from tests.support.client import DeviceClient, RunOutcome, http_client
from tests.support.provider import STOP, encode_chunk, format_output
from tests.support.reservations import count_states, is_query_waiting_for_a_lock

JSON_HEADERS = {"Content-Type": "application/json"}
# More than the kernel's socket buffers hold, so that the server's writes block.
LARGE_TEXT_CHUNKS = [encode_chunk("x" * 100_000)] * 80
LARGE_OUTPUT_SETTINGS = {"AI_MAX_OUTPUT_TOKENS": 2_000_000, "DELTA_INTERVAL_SECONDS": 0}


def read_to_end(client_socket):
    return b"".join(iter(lambda: client_socket.recv(1 << 20), b""))


def test_disconnect_before_the_stream_is_refunded(
    device, provider, run_body, run_result, assert_recovered
):
    provider.set_paused_result(run_result)

    # The lock keeps the request inside the view until the server has seen the disconnect.
    with transaction.atomic():
        Device.objects.select_for_update().get()
        with device.send_raw_run(run_body):
            wait_until(is_query_waiting_for_a_lock)
        time.sleep(0.2)

    wait_until(lambda: count_states() == {"aborted": 1})
    assert_recovered(device)


def test_disconnect_during_the_stream_is_refunded(
    device, provider, run_body, run_result, assert_recovered
):
    provider.set_paused_result(run_result)

    with device.open_run(run_body) as response:
        next(response.iter_lines())

    wait_until(lambda: count_states() == {"aborted": 1})
    assert_recovered(device)


def test_disconnect_closes_the_provider_connection(start_worker, provider, run_body, run_result):
    device = DeviceClient(start_worker(AI_IDLE_TIMEOUT_SECONDS=600).url)
    provider.set_paused_result(run_result)

    with device.open_run(run_body) as response:
        next(response.iter_lines())

    wait_until(lambda: not provider.open_handlers, timeout_seconds=10)


def test_slow_reader_gets_the_whole_stream_and_is_counted_once(
    start_worker, provider, run_body, run_result, assert_recovered
):
    device = DeviceClient(start_worker(**LARGE_OUTPUT_SETTINGS).url)
    provider.set_steps(*LARGE_TEXT_CHUNKS, encode_chunk(format_output(run_result, "")), STOP)

    with device.open_run(run_body) as response:
        wait_until(lambda: count_states() == {"done": 1})
        assert_recovered(device, counted_runs=1)
        outcome = RunOutcome(response)

    assert (len(outcome.text), outcome.result) == (8_000_000, run_result)


def test_client_that_stops_reading_is_dropped_after_the_lease(
    start_worker, provider, run_body, run_result, assert_recovered
):
    worker = start_worker(RUN_LEASE_SECONDS=3, **LARGE_OUTPUT_SETTINGS)
    device = DeviceClient(worker.url)
    provider.set_steps(*LARGE_TEXT_CHUNKS)

    with device.send_raw_run(run_body) as client_socket:
        wait_until(lambda: '"path":"/v1/runs"' in worker.log_path.read_text())
        assert len(read_to_end(client_socket)) < 8_000_000
    assert_recovered(device)


BODIES = {
    "oversized": (b'"' + b"x" * 256 * 1024 + b'"', 413, "request_too_large"),
    "at the size limit": (b'"' + b"x" * (256 * 1024 - 2) + b'"', 400, "invalid_request"),
    "chunked": ([b'{"tool":', b'"coverage"}'], 411, "length_required"),
    "nested past the parser's limit": (b"[" * 100_000 + b"]" * 100_000, 400, "invalid_request"),
    "nested inputs": (
        b'{"tool":"coverage","inputs":{"procedure":%b}}' % (b"[" * 1000 + b"]" * 1000),
        400,
        "invalid_request",
    ),
    "nested choice": (b'{"tool":%b}' % (b"[" * 1000 + b"]" * 1000), 400, "invalid_request"),
    "not JSON": (b"{tool", 400, "invalid_request"),
    "not UTF-8": (b'{"tool":"\xff"}', 400, "invalid_request"),
    "lone surrogate": (b'{"tool":"\\ud800"}', 400, "invalid_request"),
    "null": (b"null", 400, "invalid_request"),
    "empty": (b"", 400, "invalid_request"),
}


@pytest.mark.parametrize(("body", "expected_status", "expected_code"), BODIES.values(), ids=BODIES)
def test_bad_body_is_rejected(device, assert_recovered, body, expected_status, expected_code):
    outcome = RunOutcome(device.send_request("POST", "/v1/runs", JSON_HEADERS, content=body))

    assert (outcome.status, outcome.error_code) == (expected_status, expected_code)
    assert_recovered(device)


def test_form_body_is_rejected(device):
    outcome = RunOutcome(device.send_request("POST", "/v1/runs", data={"tool": "coverage"}))

    assert (outcome.status, outcome.error_code) == (415, "unsupported_media_type")


AUTHORIZATION_HEADERS = {
    "missing": lambda token: {},
    "no token": lambda token: {"Authorization": "Bearer"},
    "no scheme": lambda token: {"Authorization": token},
    "other scheme": lambda token: {"Authorization": f"Basic {token}"},
    "extra word": lambda token: {"Authorization": f"Bearer {token} extra"},
    "not ASCII": lambda token: {"Authorization": b"Bearer " + b"\xe9" * 43},
    "unknown": lambda token: {"Authorization": f"Bearer {'A' * 43}"},
}


@pytest.mark.parametrize("build_headers", AUTHORIZATION_HEADERS.values(), ids=AUTHORIZATION_HEADERS)
def test_bad_token_is_rejected(device, run_body, assert_recovered, build_headers):
    headers = build_headers(device.token)
    responses = [
        http_client.post(f"{device.base_url}/v1/runs", headers=headers, json=run_body),
        http_client.post(f"{device.base_url}/v1/purchases", headers=headers, json={}),
        http_client.get(f"{device.base_url}/v1/entitlement", headers=headers),
    ]

    for response in responses:
        assert response.status_code == 401
        assert response.json() == {"error": {"code": "invalid_token"}}
    assert_recovered(device)

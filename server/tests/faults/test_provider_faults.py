import pytest

from dev.processes import wait_until
from tests.support.provider import Pause, Script, encode_chunk, encode_data, reset_connection
from tests.support.reservations import count_states

TEXT = encode_chunk("Partial. ")
UNAVAILABLE = "provider_unavailable"

FAULTS = {
    "reset before any text": (Script([reset_connection]), UNAVAILABLE),
    "reset after text": (Script([TEXT, reset_connection]), UNAVAILABLE),
    "stall before any text": (Script([Pause()]), "provider_timeout"),
    "stall after text": (Script([TEXT, Pause()]), "provider_timeout"),
    "truncation between events": (Script([TEXT]), UNAVAILABLE),
    "truncation inside an event": (Script([TEXT, TEXT[:30]]), UNAVAILABLE),
    "token limit": (Script([TEXT, encode_chunk(finish_reason="length")]), "output_limit_reached"),
    "refusal": (Script([encode_chunk(refusal="No.")]), "provider_refused"),
    "content filter": (Script([encode_chunk(finish_reason="content_filter")]), "provider_refused"),
    "tool call": (Script([encode_chunk(finish_reason="tool_calls")]), "invalid_output"),
    "error event": (Script([TEXT, encode_data({"error": {"message": "Busy"}})]), UNAVAILABLE),
    "garbage event": (Script([TEXT, b"data: {not json\n\n"]), UNAVAILABLE),
    "binary body": (Script([bytes(range(256))]), UNAVAILABLE),
    "HTML body": (Script([b"<html>Sign in</html>"]), UNAVAILABLE),
    "corrupt gzip": (Script([TEXT], headers={"Content-Encoding": "gzip"}), UNAVAILABLE),
    "redirect": (Script(status=307, headers={"Location": "/v1/elsewhere"}), UNAVAILABLE),
    "status 401": (Script(status=401), UNAVAILABLE),
    "status 429": (Script(status=429), UNAVAILABLE),
    "status 500": (Script(status=500), UNAVAILABLE),
}


@pytest.mark.parametrize(("script", "expected_code"), FAULTS.values(), ids=FAULTS)
def test_provider_fault_is_an_error_event_and_a_refund(
    device, provider, run_body, assert_recovered, script, expected_code
):
    provider.scripts = [script]

    assert device.post_run(run_body).events[-1] == ("error", {"code": expected_code})
    assert count_states() == {"failed": 1}
    wait_until(lambda: not provider.open_handlers)
    assert_recovered(device)

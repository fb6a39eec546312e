import pytest

from tests.support.client import build_run_body
from tests.support.reservations import count_states


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ([], {"": "invalid"}),
        ({}, {"tool": "required"}),
        ({"tool": "horoscope"}, {"tool": "invalid_choice"}),
        ({"tool": ["coverage"]}, {"tool": "invalid_choice"}),
        ({"tool": "coverage"}, {"inputs": "required"}),
        ({"tool": "coverage", "inputs": "MRI"}, {"inputs": "invalid"}),
    ],
)
def test_malformed_body_names_the_field(device, body, expected_errors):
    outcome = device.post_run(body)

    assert (outcome.status, outcome.error_code) == (400, "invalid_request")
    assert outcome.field_errors == expected_errors


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("year", 1999, "min_value"),
        ("coinsurancePct", 101, "max_value"),
        ("deductibleCents", -1, "min_value"),
        ("deductibleCents", 10.5, "invalid"),
        ("oopMaxCents", 1_000_000_001, "max_value"),
        ("type", "gold", "invalid_choice"),
    ],
)
def test_plan_field_out_of_range_is_rejected(device, run_body, name, value, expected_code):
    run_body["planFields"][name] = value

    assert device.post_run(run_body).field_errors == {f"planFields.{name}": expected_code}


def test_plan_fields_may_be_null(device, run_body):
    assert device.post_run({**run_body, "planFields": None}).status == 200


def test_invalid_request_reserves_nothing(device):
    device.post_run(build_run_body("coverage", procedure="x"))

    assert count_states() == {}


@pytest.mark.parametrize(
    ("character_count", "expected_code"), [(60_000, "invalid_request"), (60_001, "input_too_long")]
)
def test_character_limit_covers_all_strings(device, character_count, expected_code):
    inputs = {"procedure": "é" * 30_000, "pages": [{"text": "x" * (character_count - 30_000)}]}

    assert device.post_run({"tool": "coverage", "inputs": inputs}).error_code == expected_code

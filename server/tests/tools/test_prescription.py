import pytest

from tests.support.client import build_run_body

PRICE = {"kind": "chain", "lowCents": 1000, "highCents": 2000}


def test_zero_quantity_is_rejected(run_tool):
    outcome = run_tool(build_run_body("prescription", quantity=0))

    assert outcome.field_errors == {"inputs.quantity": "min_value"}


@pytest.mark.parametrize(
    "overrides",
    [
        {"pharmacyPrices": [{**PRICE, "lowCents": 2001}]},
        {"pharmacyPrices": [PRICE, PRICE]},
        {"isRecognized": False},
    ],
    ids=["range out of order", "repeated pharmacy kind", "prices for an unrecognized drug"],
)
def test_inconsistent_result_fails(run_tool, get_sample_result, overrides):
    result = {**get_sample_result("prescription"), **overrides}

    assert run_tool(build_run_body("prescription"), result).error_code == "invalid_output"

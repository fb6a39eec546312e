import pytest

from tests.support.client import build_run_body


def test_too_short_procedure_is_rejected(run_tool):
    outcome = run_tool(build_run_body("coverage", procedure="CT"))

    assert outcome.field_errors == {"inputs.procedure": "min_length"}


def test_unknown_network_value_is_rejected(run_tool):
    outcome = run_tool(build_run_body("coverage", network="maybe"))

    assert outcome.field_errors == {"inputs.network": "invalid_choice"}


def test_request_without_a_quote_returns_a_price_range(run_tool_on_mock):
    outcome = run_tool_on_mock(build_run_body("coverage", calculation=[]))

    assert outcome.result["priceRange"]["typicalCents"] > 0


@pytest.mark.parametrize("prices", [(900, 500, 1200), (500, 1300, 1200), (0, 0, 0)])
def test_unordered_or_zero_price_range_fails(run_tool, prices):
    price_range = dict(zip(["lowCents", "typicalCents", "highCents"], prices, strict=True))

    outcome = run_tool(
        build_run_body("coverage"), {"priceRange": price_range, "suggestedCodes": []}
    )

    assert outcome.error_code == "invalid_output"


def test_share_calculated_by_the_model_is_dropped(run_tool):
    outcome = run_tool(build_run_body("coverage"), {"suggestedCodes": [], "youOweCents": 100})

    assert outcome.result == {"suggestedCodes": []}

import pytest

from tests.support.client import build_run_body


def test_request_without_steps_is_rejected(run_tool):
    outcome = run_tool(build_run_body("negotiator", steps=[]))

    assert outcome.field_errors == {"inputs.steps": "min_length"}


@pytest.mark.parametrize(
    "overrides",
    [{"concerns": [{"lineIndex": 1, "reason": "High"}]}, {"selfPayDiscountPct": 61}],
    ids=["unknown line", "implausible discount"],
)
def test_invalid_advice_fails(run_tool, get_sample_result, overrides):
    result = {**get_sample_result("negotiator"), **overrides}

    assert run_tool(build_run_body("negotiator"), result).error_code == "invalid_output"


def test_target_from_the_model_is_dropped(run_tool, get_sample_result):
    result = {**get_sample_result("negotiator"), "targetCents": 500_000}

    assert "targetCents" not in run_tool(build_run_body("negotiator"), result).result

import pytest

from tests.support.client import build_run_body


def build_fsa(**overrides):
    return {**build_run_body("year_end")["inputs"]["fsa"], **overrides}


FSAS_WITHOUT_RISK = [None, build_fsa(phase="closed"), build_fsa(expiringCents=0)]


def test_impossible_date_is_rejected(run_tool):
    body = build_run_body("year_end", today="2026-02-30")

    assert run_tool(body).field_errors == {"inputs.today": "invalid"}


@pytest.mark.parametrize("fsa", FSAS_WITHOUT_RISK)
def test_spending_ideas_fail_when_no_money_is_at_risk(run_tool, get_sample_result, fsa):
    result = get_sample_result("year_end")

    assert run_tool(build_run_body("year_end", fsa=fsa), result).error_code == "invalid_output"


@pytest.mark.parametrize("fsa", [*FSAS_WITHOUT_RISK, build_fsa(phase="claiming")])
def test_mock_answers_every_phase(run_tool_on_mock, fsa):
    assert run_tool_on_mock(build_run_body("year_end", fsa=fsa)).error_code is None

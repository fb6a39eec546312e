import pytest

from tests.support.client import build_run_body

LINE = {"description": "Office visit", "isDenied": False}


@pytest.fixture
def run_with_lines(run_tool, get_sample_result):
    return lambda lines: run_tool(
        build_run_body("eob"), {**get_sample_result("eob"), "lines": lines}
    )


def test_blank_document_is_rejected(run_tool):
    outcome = run_tool(build_run_body("eob", documentText=" "))

    assert outcome.field_errors == {"inputs.documentText": "blank"}


@pytest.mark.parametrize("indexes", [[1], [0, 0]], ids=["unknown", "repeated"])
def test_invalid_parsed_index_fails(run_with_lines, indexes):
    outcome = run_with_lines([{**LINE, "parsedIndex": index} for index in indexes])

    assert outcome.error_code == "invalid_output"


def test_reversal_keeps_its_sign_and_date(run_with_lines):
    line = {**LINE, "billedCents": -6880, "serviceDate": "2027-01-04"}

    assert run_with_lines([line]).result["lines"] == [line]


def test_amount_in_dollars_fails(run_with_lines):
    assert run_with_lines([{**LINE, "billedCents": 68.8}]).error_code == "invalid_output"


def test_total_above_the_limit_of_one_amount_is_accepted(run_tool):
    result = {"lines": [], "remarks": [], "nextSteps": []}

    outcome = run_tool(build_run_body("eob", youOweCents=2_000_000_000), result)

    assert outcome.error_code is None

import pytest

from tests.support.client import build_run_body


def build_body_without(*field_names, **input_overrides):
    body = build_run_body("appeal", **input_overrides)
    inputs = {name: value for name, value in body["inputs"].items() if name not in field_names}
    return {**body, "inputs": inputs}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("reason", "bad luck", "invalid_choice"),
        ("coverageSource", "tricare", "invalid_choice"),
        ("amountCents", -1, "min_value"),
    ],
)
def test_invalid_input_is_rejected(run_tool, field_name, value, expected_code):
    outcome = run_tool(build_run_body("appeal", **{field_name: value}))

    assert outcome.field_errors == {f"inputs.{field_name}": expected_code}


def test_request_without_facts_is_rejected(run_tool):
    outcome = run_tool(build_body_without("noticeText", "service", answers=[]))

    assert list(outcome.field_errors.values()) == ["no_facts"]


def test_answers_without_a_notice_are_accepted(run_tool_on_mock):
    outcome = run_tool_on_mock(build_body_without("noticeText", "service"))

    assert "Six weeks of physical therapy" in outcome.text


def test_code_printed_in_the_notice_is_suggested(run_tool_on_mock):
    outcome = run_tool_on_mock(build_run_body("appeal"))

    assert [code["code"] for code in outcome.result["suggestedCodes"]] == ["73721"]


def test_suggested_code_that_is_prose_fails_the_run(run_tool):
    code = {"system": "CPT", "code": "see 42 USC", "description": "Knee MRI"}

    outcome = run_tool(build_run_body("appeal"), {"suggestedCodes": [code], "evidenceTips": []})

    assert outcome.error_code == "invalid_output"

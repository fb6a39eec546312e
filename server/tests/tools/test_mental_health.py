from tests.support.client import build_run_body


def test_long_question_is_rejected(run_tool):
    outcome = run_tool(build_run_body("mental_health", question="x" * 1001))

    assert outcome.field_errors == {"inputs.question": "max_length"}


def test_result_without_the_crisis_flag_fails(run_tool):
    result = {"shortAnswer": "Usually not.", "insurerQuestions": []}

    assert run_tool(build_run_body("mental_health"), result).error_code == "invalid_output"

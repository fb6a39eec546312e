from tests.support.client import build_run_body


def test_question_grown_by_placeholders_is_accepted(run_tool_on_mock):
    question = "Ed " * 200

    outcome = run_tool_on_mock(
        build_run_body("mental_health", question=question.replace("Ed", "[NAME_1]"))
    )

    assert outcome.error_code is None


def test_result_without_the_crisis_flag_fails(run_tool):
    result = {"shortAnswer": "Usually not.", "insurerQuestions": []}

    assert run_tool(build_run_body("mental_health"), result).error_code == "invalid_output"

from tests.support.client import build_run_body


def get_sample_plans():
    return build_run_body("enrollment")["inputs"]["plans"]


def test_one_plan_is_rejected(run_tool):
    body = build_run_body("enrollment", plans=get_sample_plans()[:1])

    assert run_tool(body).field_errors == {"inputs.plans": "min_length"}


def test_repeated_letter_is_rejected(run_tool):
    body = build_run_body("enrollment", plans=[get_sample_plans()[0]] * 2)

    assert run_tool(body).field_errors == {"inputs.plans": "duplicate"}


def test_lowest_cost_plan_must_match_the_totals(run_tool):
    body = build_run_body("enrollment", lowestCostPlan="B")

    assert run_tool(body).field_errors == {"inputs.lowestCostPlan": "not_lowest"}


def test_negative_total_is_accepted(run_tool_on_mock):
    first_plan, second_plan = get_sample_plans()
    plans = [{**first_plan, "healthyTotalCents": -44_400}, second_plan]

    assert run_tool_on_mock(build_run_body("enrollment", plans=plans)).error_code is None


def test_model_cannot_change_the_ranking(run_tool, get_sample_result):
    result = {**get_sample_result("enrollment"), "lowestCostPlan": "B"}

    assert run_tool(build_run_body("enrollment"), result).error_code == "invalid_output"


def test_result_without_a_tradeoff_for_each_plan_fails(run_tool, get_sample_result):
    result = get_sample_result("enrollment")
    result = {**result, "tradeoffs": result["tradeoffs"][:1]}

    assert run_tool(build_run_body("enrollment"), result).error_code == "invalid_output"

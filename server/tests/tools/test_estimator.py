import pytest

from tests.support.client import build_run_body

UNORDERED_RANGE = {"lowCents": 90_000, "typicalCents": 50_000, "highCents": 120_000}


@pytest.fixture
def result(get_sample_result):
    return get_sample_result("estimator")


@pytest.mark.parametrize("zip_code", ["4424", "4424O", "\uff14\uff14\uff12\uff14\uff10"])
def test_zip_other_than_five_ascii_digits_is_rejected(run_tool, zip_code):
    outcome = run_tool(build_run_body("estimator", zip=zip_code))

    assert outcome.field_errors == {"inputs.zip": "invalid"}


def test_zip_hidden_in_the_preview_is_accepted(run_tool_on_mock):
    outcome = run_tool_on_mock(build_run_body("estimator", zip="[HIDDEN_1]"))

    assert outcome.error_code is None


def test_unordered_overall_range_fails(run_tool, result):
    result["priceRange"] = UNORDERED_RANGE

    assert run_tool(build_run_body("estimator"), result).error_code == "invalid_output"


def test_unordered_setting_range_fails(run_tool, result):
    result["settingPrices"][0]["priceRange"] = UNORDERED_RANGE

    assert run_tool(build_run_body("estimator"), result).error_code == "invalid_output"


def test_repeated_setting_fails(run_tool, result):
    result["settingPrices"].append(result["settingPrices"][0])

    assert run_tool(build_run_body("estimator"), result).error_code == "invalid_output"


def test_setting_prices_without_an_overall_range_fail(run_tool, result):
    del result["priceRange"]

    assert run_tool(build_run_body("estimator"), result).error_code == "invalid_output"


def test_provider_name_as_a_setting_fails(run_tool, result):
    result["settingPrices"][0]["careSetting"] = "Riverside Hospital"

    assert run_tool(build_run_body("estimator"), result).error_code == "invalid_output"


def test_unpriceable_procedure_completes_without_a_range(run_tool_on_mock):
    outcome = run_tool_on_mock(build_run_body("estimator", procedure="Something for my knee"))

    assert "priceRange" not in outcome.result

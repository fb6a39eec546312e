"""The contract that every registered tool meets."""

import json

import pytest

from evenbill.runs.prompts import build_json_schema
from evenbill.tools.registry import TOOLS
from tests.support.client import build_run_body
from tests.support.provider import encode_chunk, format_output

pytestmark = pytest.mark.parametrize("tool_id", TOOLS)


def push_out_of_range(value):
    """Return `value` with the same shape, and numbers and texts beyond any field's bounds."""
    if isinstance(value, dict):
        return {key: push_out_of_range(item) for key, item in value.items()}
    if isinstance(value, list):
        return [push_out_of_range(item) for item in value]
    if isinstance(value, str):
        return "x" * 20_001
    return -(10**12)


INVALID_OUTPUTS = {
    "malformed": lambda result: f"Text.<result>{json.dumps(result)[:-1]},,}}</result>",
    "cut short": lambda result: format_output(result)[:-12],
    "fenced inside": lambda result: f"Text.<result>```json\n{json.dumps(result)}\n```</result>",
    "fenced outside": lambda result: f"```\n{format_output(result)}\n```",
    "out of range": lambda result: format_output(push_out_of_range(result)),
    "not an object": lambda result: format_output([result]),
    "no result": lambda result: "Text only.",
}


def list_unbounded_paths(schema, path):
    """Return the paths in `schema` that admit values of unlimited size or arbitrary keys."""
    if variants := schema.get("oneOf") or schema.get("allOf"):
        return [found for variant in variants for found in list_unbounded_paths(variant, path)]
    types = schema.get("type", [])
    if "enum" in schema or "boolean" in types or types == "null":
        return []
    if "properties" in schema:
        return [
            found
            for name, child in schema["properties"].items()
            for found in list_unbounded_paths(child, f"{path}.{name}")
        ]
    if "maxItems" in schema:
        return list_unbounded_paths(schema["items"], f"{path}[]")
    is_bounded = (
        "maxLength" in schema
        or {"minimum", "maximum"} <= schema.keys()
        or schema.get("format") == "date"
    )
    return [] if is_bounded else [path]


@pytest.mark.parametrize("component", ["Input", "Output"])
def test_every_field_is_bounded(tool_id, component):
    assert list_unbounded_paths(build_json_schema(TOOLS[tool_id], component), component) == []


def test_sample_request_completes_on_the_mock_server(tool_id, run_tool_on_mock):
    outcome = run_tool_on_mock(build_run_body(tool_id))

    assert outcome.error_code is None, outcome.response.text
    assert outcome.text.count("Sample answer from the mock server") == 1
    assert outcome.events[-1][1]["tool"] == tool_id


def test_invalid_output_fails_and_is_refunded(
    tool_id, device, provider, get_sample_result, settings
):
    settings.AI_MAX_OUTPUT_TOKENS = 1_000_000
    error_codes = {}
    for name, build_output in INVALID_OUTPUTS.items():
        provider.set_output(build_output(get_sample_result(tool_id)))
        error_codes[name] = device.post_run(build_run_body(tool_id)).error_code

    assert error_codes == dict.fromkeys(INVALID_OUTPUTS, "invalid_output")
    assert device.get_entitlement()["freeRunsUsed"] == 0


def test_output_at_the_token_limit_fails_and_is_refunded(
    tool_id, device, provider, get_sample_result
):
    provider.set_steps(encode_chunk(format_output(get_sample_result(tool_id)), "length"))

    assert device.post_run(build_run_body(tool_id)).error_code == "output_limit_reached"
    assert device.get_entitlement()["freeRunsUsed"] == 0

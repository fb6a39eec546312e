"""Requests generated from openapi.yaml get no 5xx and no response outside the schema."""

import jsonschema
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import SERVER_DIRECTORY
from evenbill.tools.registry import TOOLS
from tests.support.client import build_run_body, parse_events

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance]
COMPONENT_BY_EVENT = {"delta": "DeltaEvent", "done": "DoneEvent", "error": "ErrorEvent"}

openapi = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


def validate_event(name, data):
    reference = f"#/components/schemas/{COMPONENT_BY_EVENT[name]}"
    schema = {"$ref": reference, "components": openapi.raw_schema["components"]}
    jsonschema.Draft202012Validator(schema).validate(data)


@pytest.mark.parametrize("mode", list(GenerationMode))
@pytest.mark.parametrize(("path", "example_count"), [("/v1/runs", 100), ("/v1/purchases", 30)])
def test_generated_bodies(device, provider, get_sample_result, settings, path, example_count, mode):
    device.buy_premium()
    settings.DAILY_RUN_LIMIT = settings.FAILED_RUNS_PER_DEVICE_PER_DAY = 10_000
    statuses = set()

    @hypothesis_settings(
        max_examples=example_count,
        database=None,
        deadline=None,
        derandomize=True,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(openapi[path]["POST"].as_strategy(generation_mode=mode))
    def send_case(case):
        tool_id = case.body.get("tool") if isinstance(case.body, dict) else None
        if tool_id in list(TOOLS):
            provider.set_result(get_sample_result(tool_id))
        response = case.call(base_url=device.base_url, headers=device.headers)
        statuses.add(response.status_code)

        if response.headers["content-type"][0].startswith("text/event-stream"):
            case.validate_response(response, checks=CHECKS)
            events = parse_events(response.text)
            assert events[-1][0] != "delta"
            assert events[-1] != ("error", {"code": "server_error"})
            for name, data in events:
                validate_event(name, data)
        else:
            case.validate_response(response, checks=[*CHECKS, response_schema_conformance])

    send_case()

    assert statuses & {200, 400}, "No generated request passed authentication"


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/v1/devices"), ("GET", "/v1/entitlement"), ("GET", "/healthz")]
)
def test_operations_without_parameters(device, method, path):
    case = openapi[path][method].Case()

    response = case.call(base_url=device.base_url, headers=device.headers)

    assert response.status_code in (200, 201)
    case.validate_response(response, checks=[*CHECKS, response_schema_conformance])


@pytest.mark.parametrize("tool_id", TOOLS)
def test_done_event_matches_the_schema(run_tool, get_sample_result, tool_id):
    name, data = run_tool(build_run_body(tool_id), get_sample_result(tool_id)).events[-1]

    assert name == "done"
    validate_event(name, data)

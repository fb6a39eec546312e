"""Builds the messages sent to the provider."""

from functools import cache
from importlib.resources import files
from typing import Any

import orjson
from drf_spectacular.generators import SchemaGenerator

from evenbill.api.schema import convert_to_pascal_case
from evenbill.runs.request import RunRequest
from evenbill.tools.definition import Tool

Messages = list[dict[str, str]]


def build_messages(request: RunRequest) -> Messages:
    """Return the instructions as the system message and the user's data as the user message."""
    data = {"tool": request.tool.id, "inputs": request.inputs, "planFields": request.plan_fields}
    return [
        {"role": "system", "content": build_system_prompt(request.tool)},
        {"role": "user", "content": orjson.dumps(data).decode()},
    ]


@cache
def build_system_prompt(tool: Tool) -> str:
    shared_prompt = files("evenbill.tools").joinpath("system_prompt.md").read_text("utf-8")
    result_schema = orjson.dumps(build_json_schema(tool, "Output")).decode()
    return f"{shared_prompt}\n# Task\n\n{tool.read_prompt()}\n# Result schema\n\n{result_schema}"


def build_json_schema(tool: Tool, component_suffix: str) -> dict[str, Any]:
    """Return the tool's `Input` or `Output` OpenAPI component as a self-contained JSON Schema."""
    component = generate_components()[convert_to_pascal_case(tool.id) + component_suffix]
    schema: dict[str, Any] = inline_references(component)
    return schema


@cache
def generate_components() -> dict[str, Any]:
    # drf-spectacular does not annotate SchemaGenerator.
    document = SchemaGenerator().get_schema(public=True)  # type: ignore[no-untyped-call]
    components: dict[str, Any] = document["components"]["schemas"]
    return components


def inline_references(node: Any) -> Any:
    if isinstance(node, list):
        return [inline_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return inline_references(generate_components()[node["$ref"].rpartition("/")[2]])
    return {key: inline_references(value) for key, value in node.items()}

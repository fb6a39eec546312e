"""Validation of a `POST /v1/runs` body."""

from dataclasses import dataclass
from typing import Any

from django.conf import settings

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.runs.serializers import REQUEST_SERIALIZERS, TOOL_CHOICE_SERIALIZER
from evenbill.tools.definition import Tool
from evenbill.tools.registry import TOOLS


@dataclass(frozen=True)
class RunRequest:
    tool: Tool
    inputs: dict[str, Any]
    plan_fields: dict[str, Any] | None


def parse_run_request(body: Any) -> RunRequest:
    """Validate `body` with its tool's serializer. Undeclared properties are dropped."""
    tool = TOOLS[TOOL_CHOICE_SERIALIZER.run_validation(body)["tool"]]
    if count_characters(body.get("inputs")) > settings.MAX_RUN_CHARACTERS:
        raise ApiError(ErrorCode.INPUT_TOO_LONG)
    validated = REQUEST_SERIALIZERS[tool.id].run_validation(body)
    return RunRequest(tool, validated["inputs"], validated.get("planFields"))


def count_characters(json_value: Any) -> int:
    """Return the total length of the string values in `json_value`."""
    if isinstance(json_value, dict):
        return sum(map(count_characters, json_value.values()))
    if isinstance(json_value, list):
        return sum(map(count_characters, json_value))
    return len(json_value) if isinstance(json_value, str) else 0

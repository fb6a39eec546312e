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
    """Return the total length of the string values in `json_value`, however deeply nested."""
    character_count = 0
    pending_values = [json_value]
    while pending_values:
        value = pending_values.pop()
        if isinstance(value, str):
            character_count += len(value)
        elif isinstance(value, dict):
            pending_values.extend(value.values())
        elif isinstance(value, list):
            pending_values.extend(value)
    return character_count

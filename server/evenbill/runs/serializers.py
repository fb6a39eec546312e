"""The run request and the stream events, typed per tool from the registry."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from evenbill.api.schema import convert_to_pascal_case
from evenbill.api.serializers import ErrorCodeField
from evenbill.entitlements.serializers import EntitlementSerializer
from evenbill.tools.definition import Tool
from evenbill.tools.plan_fields import PlanFieldsSerializer
from evenbill.tools.registry import TOOLS


class ToolChoiceSerializer(serializers.Serializer[Any]):
    tool = serializers.ChoiceField(list(TOOLS))


class DeltaEventSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()


class ErrorEventSerializer(serializers.Serializer[Any]):
    code = ErrorCodeField()


def create_tool_serializer(
    tool: Tool, name_suffix: str, **fields: Any
) -> type[serializers.Serializer[Any]]:
    """Return a serializer class with `fields` and a `tool` field that admits only `tool`."""
    return type(
        convert_to_pascal_case(tool.id) + name_suffix,
        (serializers.Serializer,),
        {"__module__": __name__, "tool": serializers.ChoiceField([tool.id]), **fields},
    )


# Requests share these instances through `run_validation`, which keeps no state. Instantiating
# a serializer deep-copies its fields, which costs more than validating.
TOOL_CHOICE_SERIALIZER = ToolChoiceSerializer()
REQUEST_SERIALIZERS = {
    tool.id: create_tool_serializer(
        tool,
        "RunRequest",
        inputs=tool.input_serializer(),
        planFields=PlanFieldsSerializer(required=False, allow_null=True),
    )()
    for tool in TOOLS.values()
}

DONE_EVENT_SERIALIZERS = {
    tool.id: create_tool_serializer(
        tool, "DoneEvent", result=tool.output_serializer(), entitlement=EntitlementSerializer()
    )
    for tool in TOOLS.values()
}

RUN_REQUEST_SCHEMA = PolymorphicProxySerializer("RunRequest", dict(REQUEST_SERIALIZERS), "tool")
DONE_EVENT_SCHEMA = PolymorphicProxySerializer("DoneEvent", dict(DONE_EVENT_SERIALIZERS), "tool")
RUN_EVENT_SCHEMA = PolymorphicProxySerializer(
    "RunEvent", [DeltaEventSerializer, DONE_EVENT_SCHEMA, ErrorEventSerializer], None
)

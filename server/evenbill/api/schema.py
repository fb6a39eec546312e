"""OpenAPI generation rules that let tools be added without editing shared settings."""

import re
from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

TOOL_MODULE_PATTERN = re.compile(r"evenbill\.tools\.(\w+)\.\w+")


def convert_to_pascal_case(snake_case_name: str) -> str:
    return snake_case_name.title().replace("_", "")


class ApiSchema(AutoSchema):
    def get_serializer_name(self, serializer: serializers.Serializer[Any], direction: Any) -> str:
        """Prefix a tool's components with the tool's name, so that two tools cannot collide."""
        name = type(serializer).__name__
        match = TOOL_MODULE_PATTERN.fullmatch(type(serializer).__module__)
        prefix = convert_to_pascal_case(match[1]) if match else ""
        return prefix + name.removeprefix(prefix)

    def _map_serializer_field(
        self, field: Any, direction: Any, bypass_extensions: bool = False
    ) -> Any:
        # drf-spectacular does not annotate this method.
        schema = super()._map_serializer_field(field, direction, bypass_extensions)  # type: ignore[no-untyped-call]
        # openapi-typescript makes a property with a default required.
        schema.pop("default", None)
        if getattr(field, "many", False):  # drf-spectacular omits the bounds of these lists.
            bounds = {"minItems": field.min_length, "maxItems": field.max_length}
            schema.update({name: value for name, value in bounds.items() if value is not None})
        return schema

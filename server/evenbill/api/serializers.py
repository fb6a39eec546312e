"""The error envelope, as the OpenAPI file describes it."""

from typing import Any

from drf_spectacular.utils import OpenApiResponse, extend_schema_field
from rest_framework import serializers

from evenbill.api.errors import HTTP_STATUS_BY_CODE, ErrorCode

COMMON_ERROR_CODES = (ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE)
BODY_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.LENGTH_REQUIRED,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)


@extend_schema_field(
    {"type": "string", "enum": [code.value for code in ErrorCode]}, component_name="ErrorCode"
)
class ErrorCodeField(serializers.CharField):
    pass


class FieldErrorSerializer(serializers.Serializer[Any]):
    path = serializers.CharField(allow_blank=True, help_text="Such as `inputs.lines.0.code`.")
    code = serializers.CharField(help_text="Such as `required` or `max_length`.")


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = ErrorCodeField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `fields` cannot be declared as an attribute: it would shadow `Serializer.fields`.
        return {**super().get_fields(), "fields": FieldErrorSerializer(many=True, required=False)}


class ErrorResponseSerializer(serializers.Serializer[Any]):
    error = ErrorDetailSerializer()


def describe_errors(*codes: ErrorCode) -> dict[Any, Any]:
    """Return `extend_schema` responses for `codes` and the common codes, grouped by status."""
    codes_by_status: dict[int, list[str]] = {}
    for code in (*codes, *COMMON_ERROR_CODES):
        codes_by_status.setdefault(HTTP_STATUS_BY_CODE[code], []).append(f"`{code}`")
    return {
        status: OpenApiResponse(ErrorResponseSerializer, description=", ".join(names))
        for status, names in sorted(codes_by_status.items())
    }

import re
from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.devices.models import Device
from evenbill.devices.tokens import hash_token

AUTHORIZATION_PATTERN = re.compile(r"(?i:Bearer) ([A-Za-z0-9_-]{43})")


class DeviceAuthentication(BaseAuthentication):
    """Requires `Authorization: Bearer <token>` and sets `request.auth` to the Device."""

    def authenticate(self, request: Request) -> tuple[None, Device]:
        match = AUTHORIZATION_PATTERN.fullmatch(request.META.get("HTTP_AUTHORIZATION", ""))
        if match is None:
            raise ApiError(ErrorCode.INVALID_TOKEN)
        try:
            return None, Device.objects.get(token_digest=hash_token(match[1]))
        except Device.DoesNotExist:
            raise ApiError(ErrorCode.INVALID_TOKEN) from None


# drf-spectacular does not annotate the base class's __init_subclass__.
class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceAuthentication
    name = "deviceToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_device(request: Request) -> Device:
    return cast(Device, request.auth)

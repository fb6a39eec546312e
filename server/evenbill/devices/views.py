from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from evenbill.api.errors import ErrorCode
from evenbill.api.serializers import describe_errors
from evenbill.api.views import BaseView
from evenbill.devices.throttling import throttle_device_creation
from evenbill.devices.tokens import create_device


class DeviceTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class DeviceView(BaseView):
    authentication_classes = []

    @extend_schema(
        operation_id="createDevice",
        request=None,
        responses={201: DeviceTokenSerializer, **describe_errors(ErrorCode.TOO_MANY_DEVICES)},
    )
    def post(self, request: Request) -> Response:
        """Create an anonymous device. Its token is returned only once."""
        throttle_device_creation(request.META.get("REMOTE_ADDR", ""))
        return Response({"token": create_device()}, status=201)

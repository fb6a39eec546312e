from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from evenbill.api.serializers import describe_errors
from evenbill.api.views import BaseView


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])
    database = serializers.ChoiceField(["ok"])


class HealthView(BaseView):
    authentication_classes = []

    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Report that the process is serving and the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok", "database": "ok"})

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import TextField


class InputSerializer(serializers.Serializer[Any]):
    details = TextField(2_000)


class OutputSerializer(serializers.Serializer[Any]):
    summary = TextField(300)

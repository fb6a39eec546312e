from typing import Any

from rest_framework import serializers


class EntitlementSerializer(serializers.Serializer[Any]):
    premium = serializers.BooleanField()
    expiresAt = serializers.DateTimeField(
        allow_null=True, help_text="In the past once the subscription has lapsed."
    )
    runsToday = serializers.IntegerField(min_value=0)
    freeRunsUsed = serializers.IntegerField(min_value=0, max_value=3)


class PurchaseRequestSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(["apple", "google"])
    receipt = serializers.CharField(max_length=200_000)

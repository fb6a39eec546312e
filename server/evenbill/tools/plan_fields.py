from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import CentsField

PLAN_TYPES = ["hmo", "ppo", "epo", "hdhp", "other"]
COVERAGE_SOURCES = [
    "employer",
    "individual",
    "medicare_advantage",
    "part_d",
    "original_medicare",
    "medicaid",
    "other",
]
FUNDING_TYPES = ["insured", "self_funded", "unknown"]


class PlanFieldsSerializer(serializers.Serializer[Any]):
    """The terms of the user's plan, without names. An absent or null amount is unknown."""

    type = serializers.ChoiceField(PLAN_TYPES)
    coverageSource = serializers.ChoiceField(COVERAGE_SOURCES)
    funding = serializers.ChoiceField(FUNDING_TYPES)
    year = serializers.IntegerField(min_value=2000, max_value=2100)
    deductibleCents = CentsField(required=False, allow_null=True)
    deductibleMetCents = CentsField(required=False, allow_null=True)
    oopMaxCents = CentsField(required=False, allow_null=True)
    oopMetCents = CentsField(required=False, allow_null=True)
    coinsurancePct = serializers.IntegerField(
        min_value=0, max_value=100, required=False, allow_null=True
    )

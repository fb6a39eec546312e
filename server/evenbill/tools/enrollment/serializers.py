from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import CentsField, InputTextField, TextField, TextListField, TotalField
from evenbill.tools.plan_fields import PLAN_TYPES

PLAN_LETTERS = ["A", "B", "C", "D"]


class CandidateSerializer(serializers.Serializer[Any]):
    """One plan's terms and the totals that the app calculated for it."""

    letter = serializers.ChoiceField(PLAN_LETTERS)
    type = serializers.ChoiceField(PLAN_TYPES)
    annualPremiumCents = TotalField()
    deductibleCents = CentsField()
    oopMaxCents = CentsField()
    coinsurancePct = serializers.IntegerField(min_value=0, max_value=100)
    familyLimits = serializers.ChoiceField(["none", "embedded", "aggregate"])
    hasCopays = serializers.BooleanField()
    isHsaEligible = serializers.BooleanField()
    employerHsaCents = CentsField()
    healthyTotalCents = TotalField()
    expectedTotalCents = TotalField()
    worstTotalCents = TotalField()
    earlyCashCents = TotalField()
    isNeverCheapest = serializers.BooleanField()


class InputSerializer(serializers.Serializer[Any]):
    year = serializers.IntegerField(min_value=2000, max_value=2100)
    memberCount = serializers.IntegerField(min_value=1, max_value=10)
    expectedCareCents = TotalField()
    careKinds = InputTextField(allow_blank=True)
    plans = serializers.ListField(child=CandidateSerializer(), min_length=2, max_length=4)
    lowestCostPlan = serializers.ChoiceField(PLAN_LETTERS)
    isTie = serializers.BooleanField()
    recommendation = InputTextField()
    includesTaxSavings = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        totals = {plan["letter"]: plan["expectedTotalCents"] for plan in attrs["plans"]}
        if len(totals) != len(attrs["plans"]):
            raise serializers.ValidationError(
                {"plans": "Expected a distinct letter for each plan."}, code="duplicate"
            )
        if totals.get(attrs["lowestCostPlan"]) != min(totals.values()):
            raise serializers.ValidationError(
                {"lowestCostPlan": "Expected the plan with the lowest expectedTotalCents."},
                code="not_lowest",
            )
        return attrs


class TradeoffSerializer(serializers.Serializer[Any]):
    letter = serializers.ChoiceField(PLAN_LETTERS)
    strength = TextField(200, help_text="One sentence: what this plan does best for the reader.")
    drawback = TextField(200, help_text="One sentence: what the reader gives up with it.")


class OutputSerializer(serializers.Serializer[Any]):
    lowestCostPlan = serializers.ChoiceField(PLAN_LETTERS, help_text="Copied from the inputs.")
    tradeoffs = serializers.ListField(
        child=TradeoffSerializer(), max_length=4, help_text="Exactly one for each plan."
    )
    questions = TextListField(
        max_items=3, max_item_length=160, help_text="To ask the benefits office or insurer."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        inputs = self.context["inputs"]
        if attrs["lowestCostPlan"] != inputs["lowestCostPlan"]:
            raise serializers.ValidationError("lowestCostPlan differs from inputs.lowestCostPlan.")
        letters = sorted(tradeoff["letter"] for tradeoff in attrs["tradeoffs"])
        if letters != sorted(plan["letter"] for plan in inputs["plans"]):
            raise serializers.ValidationError("Expected one tradeoff for each of inputs.plans.")
        return attrs

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import (
    MAX_CENTS,
    CentsField,
    InputTextField,
    InputTextListField,
    TextField,
)

MAX_LINE_COUNT = 200
CARE_SETTINGS = ["emergency", "hospital", "office", "ground_ambulance", "air_ambulance"]
INSURANCE_STATUSES = ["in", "out", "unknown", "self_pay"]
STEP_IDS = [
    "open",
    "itemized_bill",
    "duplicate",
    "match_eob",
    "bill_insurance",
    "match_estimate",
    "surprise_billing",
    "insurer_review",
    "line_concern",
    "financial_assistance",
    "target",
    "budget",
    "confirm",
]


class LineSerializer(serializers.Serializer[Any]):
    service = InputTextField(allow_blank=True)
    units = serializers.FloatField(min_value=0, max_value=1_000_000)
    billedCents = CentsField(min_value=-MAX_CENTS)


class StepSerializer(serializers.Serializer[Any]):
    id = serializers.ChoiceField(STEP_IDS)
    say = InputTextField()


class InputSerializer(serializers.Serializer[Any]):
    careSetting = serializers.ChoiceField(CARE_SETTINGS)
    insuranceStatus = serializers.ChoiceField(INSURANCE_STATUSES)
    askedCents = CentsField()
    eobOwedCents = CentsField(required=False)
    targetCents = CentsField()
    lines = serializers.ListField(child=LineSerializer(), max_length=MAX_LINE_COUNT)
    issues = InputTextListField(max_items=20)
    steps = serializers.ListField(child=StepSerializer(), min_length=1, max_length=15)


class PushbackSerializer(serializers.Serializer[Any]):
    stepId = serializers.ChoiceField(STEP_IDS, help_text="The id of one of inputs.steps.")
    objection = TextField(160, help_text="What the billing office might say.")
    reply = TextField(300, help_text="The reader's spoken answer, in the first person.")


class ConcernSerializer(serializers.Serializer[Any]):
    lineIndex = serializers.IntegerField(
        min_value=0, max_value=MAX_LINE_COUNT - 1, help_text="The zero-based index in inputs.lines."
    )
    reason = TextField(240)
    fairPriceCents = CentsField(
        min_value=1, required=False, help_text="An estimated cash price for all units of the line."
    )


class OutputSerializer(serializers.Serializer[Any]):
    pushback = serializers.ListField(child=PushbackSerializer(), max_length=8)
    concerns = serializers.ListField(child=ConcernSerializer(), max_length=4)
    selfPayDiscountPct = serializers.IntegerField(min_value=0, max_value=60, required=False)

    def validate_concerns(self, concerns: list[dict[str, Any]]) -> list[dict[str, Any]]:
        line_count = len(self.context["inputs"]["lines"])
        if any(concern["lineIndex"] >= line_count for concern in concerns):
            raise serializers.ValidationError(
                f"Expected lineIndex values below {line_count}.", code="invalid_index"
            )
        return concerns

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import CentsField, InputTextField, TextField, TextListField


class FsaSerializer(serializers.Serializer[Any]):
    rule = serializers.ChoiceField(["forfeit", "grace_period", "carryover", "unknown"])
    phase = serializers.ChoiceField(["spending", "claiming", "closed"])
    expiringCents = CentsField()
    carryoverCents = CentsField()
    spendDeadline = serializers.DateField()
    claimDeadline = serializers.DateField()
    isClaimDeadlineAssumed = serializers.BooleanField()


class HsaSerializer(serializers.Serializer[Any]):
    taxYear = serializers.IntegerField(min_value=2000, max_value=2101)
    deadline = serializers.DateField()
    remainingCents = CentsField(allow_null=True)


class InputSerializer(serializers.Serializer[Any]):
    today = serializers.DateField()
    planEndDate = serializers.DateField()
    deductibleRemainingCents = CentsField()
    oopRemainingCents = CentsField()
    fsa = FsaSerializer(allow_null=True)
    hsa = HsaSerializer(allow_null=True)
    plannedCare = InputTextField(allow_blank=True)


class IdeaSerializer(serializers.Serializer[Any]):
    """One way to use or claim FSA money."""

    title = TextField(60)
    detail = TextField(200)


class OutputSerializer(serializers.Serializer[Any]):
    fsaIdeas = serializers.ListField(
        child=IdeaSerializer(),
        max_length=5,
        help_text="Empty unless FSA money is expiring and its phase is not closed.",
    )
    questions = TextListField(
        max_items=3, max_item_length=160, help_text="To ask the benefits office or insurer."
    )

    def validate_fsaIdeas(self, ideas: list[Any]) -> list[Any]:
        fsa = self.context["inputs"]["fsa"]
        if ideas and not (fsa and fsa["expiringCents"] > 0 and fsa["phase"] != "closed"):
            raise serializers.ValidationError("Expected no fsaIdeas when no FSA money is at risk.")
        return ideas

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import (
    MAX_CENTS,
    CentsField,
    InputTextField,
    InputTextListField,
    TextField,
    TextListField,
    TotalField,
)

MAX_LINE_COUNT = 200


class LineAmountsSerializer(serializers.Serializer[Any]):
    billedCents = CentsField(min_value=-MAX_CENTS, required=False)
    allowedCents = CentsField(min_value=-MAX_CENTS, required=False)
    planPaidCents = CentsField(min_value=-MAX_CENTS, required=False)
    youOweCents = CentsField(min_value=-MAX_CENTS, required=False)


class ParsedLineSerializer(LineAmountsSerializer):
    """A service line that the app has read. Amounts are negative on a reversal."""


class InputSerializer(serializers.Serializer[Any]):
    documentText = InputTextField()
    parsedLines = serializers.ListField(child=ParsedLineSerializer(), max_length=MAX_LINE_COUNT)
    youOweCents = TotalField(required=False)
    findings = InputTextListField(max_items=20)


class LineSerializer(LineAmountsSerializer):
    """A service line as printed. Amounts are negative on a reversal."""

    parsedIndex = serializers.IntegerField(
        min_value=0,
        max_value=MAX_LINE_COUNT - 1,
        required=False,
        help_text="The zero-based index in inputs.parsedLines. Omit for a line that is not there.",
    )
    code = TextField(20, required=False)
    description = TextField(120, help_text="The service in plain words.")
    serviceDate = serializers.DateField(required=False)
    isDenied = serializers.BooleanField()


class RemarkSerializer(serializers.Serializer[Any]):
    code = TextField(12, help_text="Exactly as printed.")
    meaning = TextField(240, help_text="The document's own explanation, in plain words.")


class OutputSerializer(serializers.Serializer[Any]):
    lines = serializers.ListField(child=LineSerializer(), max_length=MAX_LINE_COUNT)
    youOweCents = CentsField(required=False, help_text="The total that the reader owes.")
    deductibleCents = CentsField(
        required=False, help_text="The part of this claim applied to the deductible."
    )
    remarks = serializers.ListField(child=RemarkSerializer(), max_length=20)
    nextSteps = TextListField(max_items=4, max_item_length=200)

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        indexes = [line["parsedIndex"] for line in lines if "parsedIndex" in line]
        line_count = len(self.context["inputs"]["parsedLines"])
        if len(set(indexes)) < len(indexes) or any(index >= line_count for index in indexes):
            raise serializers.ValidationError(
                f"Expected distinct parsedIndex values below {line_count}.", code="invalid_index"
            )
        return lines

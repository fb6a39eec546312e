from typing import Any

from rest_framework import serializers

from evenbill.tools.care_fields import BENEFIT_CATEGORIES, CARE_SETTINGS, MarketRangeSerializer
from evenbill.tools.fields import InputTextField, InputTextListField, SuggestedCodeSerializer


class InputSerializer(serializers.Serializer[Any]):
    procedure = InputTextField(min_length=3)
    category = serializers.ChoiceField(BENEFIT_CATEGORIES)
    network = serializers.ChoiceField(["in", "out", "unknown"])
    careSetting = serializers.ChoiceField(CARE_SETTINGS, required=False)
    rule = InputTextField()
    calculation = InputTextListField(max_items=10)
    warnings = InputTextListField(max_items=15)


class OutputSerializer(serializers.Serializer[Any]):
    priceRange = MarketRangeSerializer(
        required=False, help_text="Omit only when the procedure is not a health service."
    )
    suggestedCodes = serializers.ListField(child=SuggestedCodeSerializer(), max_length=5)

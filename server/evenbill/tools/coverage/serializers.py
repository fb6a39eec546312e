from typing import Any

from rest_framework import serializers

from evenbill.tools.care_fields import BENEFIT_CATEGORIES, CARE_SETTINGS, MarketRangeSerializer
from evenbill.tools.fields import (
    ProcedureField,
    SuggestedCodeSerializer,
    TextField,
    TextListField,
)


class InputSerializer(serializers.Serializer[Any]):
    procedure = ProcedureField()
    category = serializers.ChoiceField(BENEFIT_CATEGORIES)
    network = serializers.ChoiceField(["in", "out", "unknown"])
    careSetting = serializers.ChoiceField(CARE_SETTINGS, required=False)
    rule = TextField(300)
    calculation = TextListField(max_items=10, max_item_length=300)
    warnings = TextListField(max_items=15, max_item_length=400)


class OutputSerializer(serializers.Serializer[Any]):
    priceRange = MarketRangeSerializer(
        required=False, help_text="Omit only when the procedure is not a health service."
    )
    suggestedCodes = serializers.ListField(child=SuggestedCodeSerializer(), max_length=5)

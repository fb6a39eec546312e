from typing import Any

from rest_framework import serializers

from evenbill.tools.care_fields import BENEFIT_CATEGORIES, CARE_SETTINGS, MarketRangeSerializer
from evenbill.tools.fields import InputTextField, SuggestedCodeSerializer, TextListField
from evenbill.tools.plan_fields import COVERAGE_SOURCES


class InputSerializer(serializers.Serializer[Any]):
    procedure = InputTextField(min_length=3)
    category = serializers.ChoiceField(BENEFIT_CATEGORIES)
    zip = serializers.RegexField(
        r"^([0-9]{5}|\[[A-Z_]+_[0-9]+\])$",
        max_length=40,
        help_text="Five digits, or a placeholder if the user hid them in the preview.",
    )
    coverageSource = serializers.ChoiceField(COVERAGE_SOURCES, required=False)


class SettingPriceSerializer(serializers.Serializer[Any]):
    """The price at one kind of place. It has no text field, so it cannot name a provider."""

    careSetting = serializers.ChoiceField(CARE_SETTINGS)
    priceRange = MarketRangeSerializer()


class OutputSerializer(serializers.Serializer[Any]):
    priceRange = MarketRangeSerializer(
        required=False, help_text="Omit only when the procedure is not a health service."
    )
    settingPrices = serializers.ListField(child=SettingPriceSerializer(), max_length=4)
    includedItems = TextListField(max_items=4, max_item_length=100)
    extraItems = TextListField(max_items=4, max_item_length=100)
    suggestedCodes = serializers.ListField(child=SuggestedCodeSerializer(), max_length=5)

    def validate_settingPrices(self, value: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({row["careSetting"] for row in value}) < len(value):
            raise serializers.ValidationError("Expected each careSetting once.", code="duplicate")
        return value

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["settingPrices"] and "priceRange" not in attrs:
            raise serializers.ValidationError(
                {"priceRange": "Required when settingPrices is not empty."}, code="required"
            )
        return attrs

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import CentsField, InputTextField, TextField, TextListField

ALTERNATIVE_KINDS = ["same_drug", "different_drug", "copay_card", "assistance_program"]
PHARMACY_KINDS = [
    "chain",
    "supermarket",
    "warehouse_club",
    "independent",
    "mail_order",
    "discount_card",
]


class InputSerializer(serializers.Serializer[Any]):
    drug = InputTextField(min_length=2)
    dose = InputTextField()
    quantity = serializers.FloatField(min_value=0.01, max_value=10_000)
    pricePaidCents = CentsField()
    refillInterval = serializers.ChoiceField(["30", "60", "90", "once"])
    paymentMethod = serializers.ChoiceField(["insurance", "cash"])


class FillPriceSerializer(serializers.Serializer[Any]):
    lowCents = CentsField()
    highCents = CentsField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["lowCents"] > attrs["highCents"]:
            raise serializers.ValidationError(
                "Expected lowCents <= highCents.", code="out_of_order"
            )
        return attrs


class AlternativeSerializer(FillPriceSerializer):
    """An option, with its estimated price for as many days as the reader's fill lasts."""

    kind = serializers.ChoiceField(ALTERNATIVE_KINDS)
    name = TextField(80)
    description = TextField(260)
    isCashPrice = serializers.BooleanField(help_text="True if it is bought outside insurance.")


class PharmacyPriceSerializer(FillPriceSerializer):
    """The estimated cash price of the reader's fill at one kind of pharmacy."""

    kind = serializers.ChoiceField(PHARMACY_KINDS)


class OutputSerializer(serializers.Serializer[Any]):
    isRecognized = serializers.BooleanField()
    alternatives = serializers.ListField(child=AlternativeSerializer(), max_length=8)
    pricedProduct = TextField(80, required=False, help_text="What pharmacyPrices are for.")
    pharmacyPrices = serializers.ListField(
        child=PharmacyPriceSerializer(), max_length=len(PHARMACY_KINDS)
    )
    pharmacistQuestions = TextListField(max_items=4, max_item_length=160)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kinds = [price["kind"] for price in attrs["pharmacyPrices"]]
        if len(set(kinds)) < len(kinds):
            raise serializers.ValidationError(
                "Expected one pharmacyPrices item per kind.", code="duplicate_kind"
            )
        if not attrs["isRecognized"] and (kinds or attrs["alternatives"]):
            raise serializers.ValidationError(
                "Expected no prices when isRecognized is false.", code="unrecognized_drug"
            )
        return attrs

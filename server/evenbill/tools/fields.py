"""Serializer fields shared by the tools. Every one is bounded."""

from typing import Any

from rest_framework import serializers

MAX_CENTS = 10_000_000 * 100


class CentsField(serializers.IntegerField):
    """US cents, from $0 to $10,000,000."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_CENTS, **kwargs})


class TextField(serializers.CharField):
    """Non-blank text of at most `max_length` characters."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)


class TextListField(serializers.ListField):
    """At most `max_items` texts of at most `max_item_length` characters each."""

    def __init__(self, *, max_items: int, max_item_length: int, **kwargs: Any) -> None:
        super().__init__(child=TextField(max_item_length), max_length=max_items, **kwargs)


class ProcedureField(serializers.CharField):
    """A procedure in the user's words. The app allows 300 characters, before placeholders."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=3, max_length=1_000, **kwargs)


class PriceRangeSerializer(serializers.Serializer[Any]):
    """An estimated price in cents, where lowCents <= typicalCents <= highCents."""

    lowCents = CentsField()
    typicalCents = CentsField()
    highCents = CentsField()

    def validate(self, attrs: dict[str, int]) -> dict[str, int]:
        if not attrs["lowCents"] <= attrs["typicalCents"] <= attrs["highCents"]:
            raise serializers.ValidationError(
                "Expected lowCents <= typicalCents <= highCents.", code="out_of_order"
            )
        return attrs


class SuggestedCodeSerializer(serializers.Serializer[Any]):
    """A medical code for the user to confirm against their documents."""

    system = serializers.ChoiceField(["CPT", "HCPCS", "ICD-10"])
    code = serializers.RegexField(r"^[A-Z0-9][A-Z0-9.-]{2,9}$", max_length=10)
    description = TextField(200, help_text="In plain words, not the official descriptor.")

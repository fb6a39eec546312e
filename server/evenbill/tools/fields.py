"""Serializer fields shared by the tools. Every one is bounded."""

from typing import Any

from django.conf import settings
from rest_framework import serializers

MAX_CENTS = 10_000_000 * 100
MAX_TOTAL_CENTS = 10**15


class CentsField(serializers.IntegerField):
    """US cents, from $0 to $10,000,000."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_CENTS, **kwargs})


class TotalField(serializers.IntegerField):
    """A sum in cents. It may be negative, or exceed the limit of one amount."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_TOTAL_CENTS, max_value=MAX_TOTAL_CENTS, **kwargs)


class TextField(serializers.CharField):
    """Non-blank text of at most `max_length` characters."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)


class TextListField(serializers.ListField):
    """At most `max_items` texts of at most `max_item_length` characters each."""

    def __init__(self, *, max_items: int, max_item_length: int, **kwargs: Any) -> None:
        super().__init__(child=TextField(max_item_length), max_length=max_items, **kwargs)


class InputTextField(TextField):
    """Redacted text. Placeholders can multiply its length, so only the run's limit bounds it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(settings.MAX_RUN_CHARACTERS, **kwargs)


class InputTextListField(serializers.ListField):
    """At most `max_items` redacted texts."""

    def __init__(self, *, max_items: int, **kwargs: Any) -> None:
        super().__init__(child=InputTextField(), max_length=max_items, **kwargs)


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

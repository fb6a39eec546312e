from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import TextField, TextListField


class InputSerializer(serializers.Serializer[Any]):
    question = TextField(1_000, min_length=3)
    calculation = TextListField(max_items=10, max_item_length=300)
    rights = TextListField(max_items=10, max_item_length=500)


class OutputSerializer(serializers.Serializer[Any]):
    shortAnswer = TextField(140, help_text="The answer in one sentence, without an amount.")
    insurerQuestions = TextListField(max_items=4, max_item_length=160)
    isCrisis = serializers.BooleanField(
        help_text="True if the question suggests that someone may be in danger."
    )

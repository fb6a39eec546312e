from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import InputTextField, InputTextListField, TextField, TextListField


class InputSerializer(serializers.Serializer[Any]):
    question = InputTextField(min_length=3)
    calculation = InputTextListField(max_items=10)
    rights = InputTextListField(max_items=10)


class OutputSerializer(serializers.Serializer[Any]):
    shortAnswer = TextField(140, help_text="The answer in one sentence, without an amount.")
    insurerQuestions = TextListField(max_items=4, max_item_length=160)
    isCrisis = serializers.BooleanField(
        help_text="True if the question suggests that someone may be in danger."
    )

from typing import Any

from rest_framework import serializers

from evenbill.tools.fields import CentsField, InputTextField, SuggestedCodeSerializer, TextListField
from evenbill.tools.plan_fields import COVERAGE_SOURCES

REASONS = [
    "medical_necessity",
    "prior_authorization",
    "out_of_network",
    "emergency",
    "experimental",
    "coding",
    "timely_filing",
    "duplicate",
    "excluded",
    "coordination_of_benefits",
    "step_therapy",
    "preventive",
    "parity",
    "eligibility",
    "other",
]
QUESTION_IDS = [
    "authorization_history",
    "clinician_opinion",
    "daily_impact",
    "disagreement",
    "emergency_advice",
    "enrollment_history",
    "filing_history",
    "limit_applied",
    "network_search",
    "other_coverage",
    "plan_wording",
    "provider_choice",
    "provider_response",
    "separate_service",
    "symptoms",
    "treatment_history",
    "visit_purpose",
]


class AnswerSerializer(serializers.Serializer[Any]):
    question = serializers.ChoiceField(QUESTION_IDS)
    answer = InputTextField()


class InputSerializer(serializers.Serializer[Any]):
    """The facts of a denial. The app assembles the letter; the model writes only its argument."""

    reason = serializers.ChoiceField(REASONS)
    # An appeal needs no saved plan, so this is not taken from planFields.
    coverageSource = serializers.ChoiceField(COVERAGE_SOURCES)
    stage = serializers.ChoiceField(["first", "second", "external"])
    careStatus = serializers.ChoiceField(["received", "waiting", "ending", "urgent"])
    patient = serializers.ChoiceField(["self", "child", "other"])
    service = InputTextField(required=False)
    amountCents = CentsField(required=False)
    noticeText = InputTextField(required=False)
    answers = serializers.ListField(child=AnswerSerializer(), max_length=6)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not (attrs.get("noticeText") or attrs.get("service") or attrs["answers"]):
            raise serializers.ValidationError(
                "Expected at least one of noticeText, service and answers.", code="no_facts"
            )
        return attrs


class OutputSerializer(serializers.Serializer[Any]):
    suggestedCodes = serializers.ListField(child=SuggestedCodeSerializer(), max_length=6)
    evidenceTips = TextListField(
        max_items=3,
        max_item_length=200,
        help_text="Evidence that would strengthen this appeal, addressed to the reader.",
    )

"""Fields shared by the coverage checker and the cost estimator."""

from rest_framework import serializers

from evenbill.tools.fields import PriceRangeSerializer

BENEFIT_CATEGORIES = [
    "primary_care",
    "specialist",
    "mental_health",
    "urgent_care",
    "emergency",
    "ambulance",
    "lab",
    "xray",
    "imaging",
    "rehabilitation",
    "outpatient_surgery",
    "hospital_stay",
    "generic_drug",
    "brand_drug",
    "equipment",
    "other",
]
CARE_SETTINGS = [
    "office",
    "telehealth",
    "freestanding_center",
    "surgery_center",
    "hospital_outpatient",
    "hospital_inpatient",
    "emergency_room",
]


class MarketRangeSerializer(PriceRangeSerializer):
    """The estimated total price in cents, where 0 < lowCents <= typicalCents <= highCents."""

    def validate_lowCents(self, value: int) -> int:
        # A $0 price is the patient's share mistaken for the total, and would hide the deductible.
        if value == 0:
            raise serializers.ValidationError("Expected lowCents > 0.", code="min_value")
        return value

import pytest

from evenbill.tools.fields import MAX_CENTS, PriceRangeSerializer


@pytest.mark.parametrize(
    ("low", "typical", "high", "is_valid"),
    [
        (0, 0, 0, True),
        (100, 200, MAX_CENTS, True),
        (300, 200, 400, False),
        (100, 500, 400, False),
        (-1, 200, 400, False),
        (100, 200.5, 400, False),
        (100, 200, MAX_CENTS + 1, False),
    ],
)
def test_price_range_must_be_whole_cents_in_order(low, typical, high, is_valid):
    data = {"lowCents": low, "typicalCents": typical, "highCents": high}

    assert PriceRangeSerializer(data=data).is_valid() is is_valid

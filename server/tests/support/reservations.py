from collections import Counter

from evenbill.entitlements.models import Reservation


def count_states():
    """Return the number of reservations in each state."""
    return dict(Counter(Reservation.objects.values_list("state", flat=True)))

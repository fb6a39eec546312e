from collections import Counter

from django.db import connection

from evenbill.entitlements.models import Reservation


def count_states():
    """Return the number of reservations in each state."""
    return dict(Counter(Reservation.objects.values_list("state", flat=True)))


def is_query_waiting_for_a_lock():
    """Return whether another session waits for a lock that this one holds."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None

"""Fixed-window rate limits that are exact across workers."""

from datetime import UTC, datetime, timedelta

from django.db.models import F
from django.utils import timezone

from evenbill.limits.models import WindowCounter

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def try_increment_counter(*, key: str, window: timedelta, limit: int) -> bool:
    """Count one use of `key` in the current `window`. Return False if it is at `limit`."""
    now = timezone.now()
    window_ends_at = now - (now - EPOCH) % window + window
    below_limit = WindowCounter.objects.filter(
        key=key, window_ends_at=window_ends_at, count__lt=limit
    )
    if below_limit.update(count=F("count") + 1):
        return True
    # Either the counter is at the limit, or this is the window's first use and it has no row.
    WindowCounter.objects.bulk_create(
        [WindowCounter(key=key, window_ends_at=window_ends_at, count=0)], ignore_conflicts=True
    )
    return below_limit.update(count=F("count") + 1) == 1


def delete_expired_counters() -> int:
    return WindowCounter.objects.filter(window_ends_at__lte=timezone.now()).delete()[0]

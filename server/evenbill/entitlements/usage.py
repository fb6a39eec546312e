"""Reads a device's run counts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.conf import settings
from django.utils import timezone

from evenbill.devices.models import Device
from evenbill.entitlements.models import Reservation, ReservationState


@dataclass
class Usage:
    free_done: int = 0
    done_today: int = 0
    aborted_today: int = 0
    failed_today: int = 0
    in_progress: int = 0
    latest_day_end: datetime | None = None


def count_usage(device: Device, now: datetime) -> Usage:
    # A device has at most a few hundred rows, and compiling five filtered aggregates costs the
    # ORM more CPU than counting them here.
    rows = Reservation.objects.filter(device=device).values_list(
        "state", "is_free", "day_ends_at", "lease_expires_at"
    )
    usage = Usage()
    for state, is_free, day_ends_at, lease_expires_at in rows:
        usage.latest_day_end = max(day_ends_at, usage.latest_day_end or day_ends_at)
        is_today = day_ends_at > now
        if state == ReservationState.DONE:
            usage.free_done += is_free
            usage.done_today += is_today
        elif state == ReservationState.ABORTED:
            usage.aborted_today += is_today
        elif state == ReservationState.FAILED:
            usage.failed_today += is_today
        else:
            usage.in_progress += lease_expires_at > now
    return usage


def get_entitlement(device: Device) -> dict[str, Any]:
    """Return the `Entitlement` payload. Runs in progress are not counted: they may still fail."""
    now = timezone.now()
    usage = count_usage(device, now)
    return {
        "premium": device.is_premium(now),
        "expiresAt": device.premium_expires_at,
        "runsToday": usage.done_today,
        "freeRunsUsed": min(usage.free_done, settings.FREE_RUN_LIMIT),
    }

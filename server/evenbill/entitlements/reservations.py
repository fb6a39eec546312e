"""Reserves and settles runs. Counts are exact across workers without a background job."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.devices.models import Device
from evenbill.entitlements.models import Reservation, ReservationState
from evenbill.entitlements.quota_day import MIN_DAY_LENGTH, calculate_day_end
from evenbill.entitlements.usage import Usage, count_usage, get_entitlement
from evenbill.limits.counters import try_increment_counter


@transaction.atomic
def reserve_run(*, device_id: int, time_zone: ZoneInfo) -> Reservation:
    """Reserve one run for the device, or raise ApiError with the limit that it has reached."""
    device = Device.objects.select_for_update().get(pk=device_id)
    now = timezone.now()
    is_free = not device.is_premium(now)
    usage = count_usage(device, now)
    check_device_limits(usage, is_free=is_free)

    reservation = Reservation.objects.create(
        device=device,
        is_free=is_free,
        day_ends_at=calculate_day_end(
            now=now, time_zone=time_zone, previous_day_end=usage.latest_day_end
        ),
        lease_expires_at=now + timedelta(seconds=settings.RUN_LEASE_SECONDS),
    )
    # Last, because every free run contends for this row's lock until the commit.
    if is_free and not try_increment_counter(
        key="free-runs", window=timedelta(days=1), limit=settings.FREE_RUNS_PER_DAY
    ):
        raise ApiError(ErrorCode.FREE_RUNS_PAUSED)
    return reservation


def check_device_limits(usage: Usage, *, is_free: bool) -> None:
    if is_free:
        remaining_runs = settings.FREE_RUN_LIMIT - usage.free_done
    else:
        remaining_runs = settings.DAILY_RUN_LIMIT - usage.done_today

    if remaining_runs <= 0:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED if is_free else ErrorCode.DAILY_LIMIT_REACHED)
    # A run in progress may still be refunded, so the quota is not yet reported as used up.
    if usage.in_progress >= min(remaining_runs, settings.CONCURRENT_RUNS_PER_DEVICE):
        raise ApiError(ErrorCode.TOO_MANY_CONCURRENT_RUNS)
    if usage.aborted_today >= settings.ABORTED_RUNS_PER_DEVICE_PER_DAY:
        raise ApiError(ErrorCode.TOO_MANY_ABORTED_RUNS)
    if usage.failed_today >= settings.FAILED_RUNS_PER_DEVICE_PER_DAY:
        raise ApiError(ErrorCode.TOO_MANY_FAILED_RUNS)


def settle_reservation(reservation: Reservation, state: ReservationState) -> bool:
    """Move `reservation` to `state`. Return False if it was already settled or has expired."""
    updated_row_count = Reservation.objects.filter(
        pk=reservation.pk, state=ReservationState.RESERVED, lease_expires_at__gt=timezone.now()
    ).update(state=state)
    return updated_row_count == 1


@transaction.atomic
def complete_run(reservation: Reservation) -> dict[str, Any]:
    """Count the run and return the device's updated entitlement."""
    # The lock orders the lease check against reserve_run, which reassigns an expired slot.
    device = Device.objects.select_for_update().get(pk=reservation.device_id)
    if not settle_reservation(reservation, ReservationState.DONE):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "reservation is no longer held")
    return get_entitlement(device)


def delete_expired_reservations() -> int:
    """Delete the rows of past quota days, except completed free runs, which count forever."""
    # calculate_day_end depends on the previous day's end for MIN_DAY_LENGTH after it.
    expired = Reservation.objects.filter(day_ends_at__lte=timezone.now() - MIN_DAY_LENGTH)
    return expired.exclude(is_free=True, state=ReservationState.DONE).delete()[0]

"""The quota day, which ends at the device's local midnight."""

from datetime import datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

# Shorter than a daylight-saving day or a flight across the continental US makes one.
MIN_DAY_LENGTH = timedelta(hours=20)

get_time_zone_names = cache(available_timezones)


def resolve_time_zone(name: str) -> ZoneInfo:
    """Return the IANA zone `name`, or UTC if it is unknown: a run does not fail over its zone."""
    return ZoneInfo(name if name in get_time_zone_names() else "UTC")


def calculate_day_end(
    *, now: datetime, time_zone: ZoneInfo, previous_day_end: datetime | None
) -> datetime:
    """Return the end of the quota day that contains `now`.

    A day in progress keeps its end, and consecutive ends are at least MIN_DAY_LENGTH apart, so
    changing `time_zone` does not reset the count.
    """
    if previous_day_end is None:
        return find_next_midnight(now, time_zone)
    if now < previous_day_end:
        return previous_day_end
    return find_next_midnight(max(now, previous_day_end + MIN_DAY_LENGTH), time_zone)


def find_next_midnight(after: datetime, time_zone: ZoneInfo) -> datetime:
    next_date = after.astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(next_date, time.min, time_zone).astimezone(after.tzinfo)

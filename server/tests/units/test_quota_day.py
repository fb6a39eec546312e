from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from evenbill.entitlements.quota_day import calculate_day_end, resolve_time_zone

NEW_YORK = ZoneInfo("America/New_York")
LOS_ANGELES = ZoneInfo("America/Los_Angeles")


def convert_to_utc(text, time_zone):
    return datetime.fromisoformat(text).replace(tzinfo=time_zone).astimezone(UTC)


def test_first_day_ends_at_the_next_local_midnight():
    now = convert_to_utc("2027-06-01T23:59", NEW_YORK)

    day_end = calculate_day_end(now=now, time_zone=NEW_YORK, previous_day_end=None)

    assert day_end == convert_to_utc("2027-06-02", NEW_YORK)


@pytest.mark.parametrize(("date", "hours"), [("2027-03-14", 23), ("2027-11-07", 25)])
def test_daylight_saving_day_ends_at_local_midnight(date, hours):
    start = convert_to_utc(date, NEW_YORK)

    day_end = calculate_day_end(now=start, time_zone=NEW_YORK, previous_day_end=start)

    assert day_end - start == timedelta(hours=hours)


def test_day_after_travel_ends_at_the_new_local_midnight():
    day_end = calculate_day_end(
        now=convert_to_utc("2027-06-02T09:00", NEW_YORK),
        time_zone=NEW_YORK,
        previous_day_end=convert_to_utc("2027-06-02", LOS_ANGELES),
    )

    assert day_end == convert_to_utc("2027-06-03", NEW_YORK)


def test_following_midnight_westward_does_not_start_a_short_day():
    new_york_midnight = convert_to_utc("2027-06-02", NEW_YORK)

    day_end = calculate_day_end(
        now=new_york_midnight, time_zone=LOS_ANGELES, previous_day_end=new_york_midnight
    )

    assert day_end == convert_to_utc("2027-06-03", LOS_ANGELES)


@pytest.mark.parametrize("name", ["", "Mars/Olympus", "America", "../UTC", "UTC\0"])
def test_unknown_time_zone_is_utc(name):
    assert resolve_time_zone(name).key == "UTC"

import sys
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.processes import find_free_port, run_process, wait_until
from evenbill.celery import app
from evenbill.devices.models import Device
from evenbill.entitlements.models import Reservation
from evenbill.limits.models import WindowCounter
from evenbill.tasks import delete_expired_rows
from tests.support.production import build_environment

pytestmark = pytest.mark.usefixtures("transactional_db")


def create_reservation(*, hours_since_day_end, state="done", is_free=False):
    day_ends_at = timezone.now() - timedelta(hours=hours_since_day_end)
    Reservation.objects.create(
        device=Device.objects.create(token_digest="digest"),
        state=state,
        is_free=is_free,
        day_ends_at=day_ends_at,
        lease_expires_at=day_ends_at,
    )


@pytest.mark.parametrize(
    ("attributes", "is_kept"),
    [
        ({"hours_since_day_end": -1}, True),
        ({"hours_since_day_end": 1}, True),
        ({"hours_since_day_end": 24}, False),
        ({"hours_since_day_end": 24, "is_free": True}, True),
        ({"hours_since_day_end": 24, "is_free": True, "state": "failed"}, False),
        ({"hours_since_day_end": 24, "is_free": True, "state": "reserved"}, False),
    ],
    ids=str,
)
def test_reservation_is_kept_only_while_a_limit_depends_on_it(attributes, is_kept):
    create_reservation(**attributes)

    delete_expired_rows()

    assert Reservation.objects.exists() is is_kept


def test_only_expired_counters_are_deleted():
    for key, minutes in {"expired": -1, "current": 10}.items():
        window_ends_at = timezone.now() + timedelta(minutes=minutes)
        WindowCounter.objects.create(key=key, window_ends_at=window_ends_at, count=1)

    delete_expired_rows()

    assert WindowCounter.objects.get().key == "current"


def test_celery_worker_runs_the_scheduled_task_from_redis(tmp_path):
    create_reservation(hours_since_day_end=24)
    port = find_free_port()
    redis_url = f"redis://127.0.0.1:{port}/0"
    redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    worker_command = [sys.executable, "-m", "celery", "-A", "evenbill", "worker", "--concurrency=1"]
    worker_log_path = tmp_path / "celery.log"
    [schedule_entry] = app.conf.beat_schedule.values()

    with (
        run_process(redis_command, cwd=tmp_path, log_path=tmp_path / "redis.log", port=port),
        run_process(
            worker_command,
            environment=build_environment(REDIS_URL=redis_url),
            log_path=worker_log_path,
        ),
        app.connection_for_write(redis_url) as broker,
    ):
        app.send_task(schedule_entry["task"], connection=broker)
        wait_until(lambda: "expired_rows_deleted" in worker_log_path.read_text(), 90)

    assert not Reservation.objects.exists()

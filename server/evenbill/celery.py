"""Celery entry point: `celery -A evenbill worker --beat`. Web workers never import this module."""

import os
from datetime import timedelta
from typing import Any

from celery import Celery, signals

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "evenbill.settings.production")

app = Celery("evenbill", include=["evenbill.tasks"])
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    "delete-expired-rows": {
        "task": "evenbill.tasks.delete_expired_rows",
        "schedule": timedelta(hours=1),
    }
}


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """A receiver for this signal stops Celery from installing its own log handlers."""

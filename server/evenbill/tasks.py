import logging

from celery import shared_task

from evenbill.api.database import acquire_live_connection
from evenbill.entitlements.reservations import delete_expired_reservations
from evenbill.limits.counters import delete_expired_counters

logger = logging.getLogger(__name__)


@shared_task
def delete_expired_rows() -> None:
    """Delete expired reservations and counters. No limit depends on this having run."""
    acquire_live_connection()
    fields = {
        "reservation_count": delete_expired_reservations(),
        "counter_count": delete_expired_counters(),
    }
    logger.info("expired_rows_deleted", extra={"fields": fields})

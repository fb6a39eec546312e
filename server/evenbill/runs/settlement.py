"""Settles a run's reservation from the event loop."""

import asyncio
import contextvars
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

from django import db

from evenbill.api.database import acquire_live_connection
from evenbill.entitlements.models import Reservation, ReservationState
from evenbill.entitlements.reservations import complete_run, settle_reservation

logger = logging.getLogger(__name__)

T = TypeVar("T")

# Not the default executor: settlements waiting for a connection could fill it, and block the
# requests that hold the connections.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="settlement")


class Settlement:
    """The reservation of one HTTP request, if its view made one, until it is settled."""

    def __init__(self) -> None:
        self.reservation: Reservation | None = None

    async def complete_run(self) -> dict[str, Any]:
        """Count the run and return the updated entitlement."""
        reservation = self.reservation
        assert reservation is not None
        entitlement = await run_query(lambda: complete_run(reservation))
        self.reservation = None
        return entitlement

    async def refund_run(self, state: ReservationState) -> None:
        """Release the reservation as `state`, unless there is none or it is settled."""
        reservation = self.reservation
        if reservation is None:
            return
        try:
            await run_query(lambda: settle_reservation(reservation, state))
        except db.Error:
            logger.exception("refund_deferred_to_lease_expiry")
        self.reservation = None


async def run_query(query: Callable[[], T]) -> T:
    """Run `query` on the settlement executor. It finishes even if the caller is cancelled."""

    def run_and_release_connection() -> T:
        try:
            acquire_live_connection()
            return query()
        finally:
            db.connection.close()

    future = executor.submit(contextvars.copy_context().run, run_and_release_connection)
    return await asyncio.shield(asyncio.wrap_future(future))

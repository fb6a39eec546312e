"""Owns the worker's provider client, and refunds any run that a request leaves unsettled.

The refund cannot live in the stream's generator: if the client disconnects during the view, the
generator never starts.
"""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.conf import settings

from evenbill.api.asgi_types import Application, Message, Receive, Scope, Send
from evenbill.entitlements.models import ReservationState
from evenbill.runs.provider import Provider
from evenbill.runs.settlement import Settlement

SCOPE_KEY = "evenbill.run_context"
SHUTDOWN_REFUND_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class RunContext:
    """What the run view needs from the worker. It is passed in the ASGI scope under SCOPE_KEY."""

    provider: Provider
    settlement: Settlement


class RunLifecycleMiddleware:
    provider: Provider

    def __init__(self, application: Application, create_provider: Callable[[], Provider]) -> None:
        self.application = application
        self.create_provider = create_provider
        self.request_tasks: set[asyncio.Task[Any]] = set()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.handle_lifespan(receive, send)
        else:
            await self.handle_request(scope, receive, send)

    async def handle_lifespan(self, receive: Receive, send: Send) -> None:
        await receive()
        self.provider = self.create_provider()
        await send({"type": "lifespan.startup.complete"})

        await receive()
        # uvicorn has cancelled the requests that outlasted its graceful shutdown timeout.
        if self.request_tasks:
            await asyncio.wait(self.request_tasks, timeout=SHUTDOWN_REFUND_TIMEOUT_SECONDS)
        await self.provider.close()
        await send({"type": "lifespan.shutdown.complete"})

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        task = asyncio.current_task()
        assert task is not None
        self.request_tasks.add(task)
        task.add_done_callback(self.request_tasks.discard)

        settlement = Settlement()
        scope[SCOPE_KEY] = RunContext(self.provider, settlement)
        try:
            await self.application(scope, add_deadline(receive), send)
        except BaseException:
            await settlement.refund_run(ReservationState.FAILED)
            raise
        # Django returns normally after a client disconnect.
        await settlement.refund_run(ReservationState.ABORTED)


def add_deadline(receive: Receive) -> Receive:
    """Report a disconnect once a request outlasts the lease, as when its client stops reading."""
    deadline = asyncio.get_running_loop().time() + settings.RUN_LEASE_SECONDS

    async def receive_until_deadline() -> Message:
        try:
            async with asyncio.timeout_at(deadline):
                return await receive()
        except TimeoutError:
            return {"type": "http.disconnect"}

    return receive_until_deadline

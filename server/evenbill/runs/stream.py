"""The server-sent event stream of one run."""

import asyncio
import logging
from collections.abc import AsyncIterator
from typing import Any

import orjson
from django.conf import settings

from evenbill.api.errors import ApiError
from evenbill.api.exception_handlers import report_exception
from evenbill.entitlements.models import ReservationState
from evenbill.runs.generation import generate_result
from evenbill.runs.provider import Provider
from evenbill.runs.request import RunRequest
from evenbill.runs.settlement import Settlement

logger = logging.getLogger(__name__)

HEARTBEAT = b": heartbeat\n\n"

# None ends the stream. The output limit and the lease bound the queue's size, so a slow reader
# never holds the provider's connection open.
FrameQueue = asyncio.Queue[bytes | None]


def encode_event(name: str, data: dict[str, Any]) -> bytes:
    return b"event: %b\ndata: %b\n\n" % (name.encode(), orjson.dumps(data, option=orjson.OPT_UTC_Z))


async def stream_run(
    provider: Provider, request: RunRequest, settlement: Settlement
) -> AsyncIterator[bytes]:
    """Yield `delta` events and heartbeats, then exactly one `done` or `error` event."""
    frames: FrameQueue = asyncio.Queue()
    tasks = [
        asyncio.create_task(produce_events(provider, request, settlement, frames)),
        asyncio.create_task(produce_heartbeats(frames)),
    ]
    try:
        while frame := await frames.get():
            yield frame
    finally:
        for task in tasks:
            task.cancel()


async def produce_events(
    provider: Provider, request: RunRequest, settlement: Settlement, frames: FrameQueue
) -> None:
    """Settle before the final event, so that the client's next request sees the new counts."""

    def enqueue_delta(text: str) -> None:
        frames.put_nowait(encode_event("delta", {"text": text}))

    try:
        result = await generate_result(provider, request, enqueue_delta)
        entitlement = await settlement.complete_run()
        done = {"tool": request.tool.id, "result": result, "entitlement": entitlement}
        frames.put_nowait(encode_event("done", done))
    except Exception as error:
        code = report_exception(error)
        reason = error.reason if isinstance(error, ApiError) else None
        logger.warning("run_failed", extra={"fields": {"code": code, "reason": reason}})
        await settlement.refund_run(ReservationState.FAILED)
        frames.put_nowait(encode_event("error", {"code": code}))
    finally:
        frames.put_nowait(None)


async def produce_heartbeats(frames: FrameQueue) -> None:
    while True:
        await asyncio.sleep(settings.HEARTBEAT_INTERVAL_SECONDS)
        frames.put_nowait(HEARTBEAT)

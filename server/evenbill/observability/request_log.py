"""Assigns each request an ID and logs its status and duration."""

import logging
import time
import uuid

from django.urls import is_valid_path

from evenbill.api.asgi_types import Application, Message, Receive, Scope, Send
from evenbill.observability.formatting import request_id_variable

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return

        request_id = uuid.uuid4().hex
        request_id_variable.set(request_id)
        start_time = time.monotonic()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.application(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # An unknown path is client-supplied text.
                "path": scope["path"] if is_valid_path(scope["path"]) else None,
                "status": status,
                "duration_ms": round((time.monotonic() - start_time) * 1000),
            }
            logger.info("request", extra={"fields": fields})

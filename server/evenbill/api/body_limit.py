"""Rejects large bodies before Django reads them, which would spool them to disk."""

from django.conf import settings

from evenbill.api.asgi_types import Application, Receive, Scope, Send
from evenbill.api.errors import ErrorCode
from evenbill.api.exception_handlers import build_error_response


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = dict(scope.get("headers", []))
        if b"transfer-encoding" in headers:
            await send_error(send, ErrorCode.LENGTH_REQUIRED)
        elif int(headers.get(b"content-length", 0)) > settings.MAX_BODY_BYTES:
            await send_error(send, ErrorCode.REQUEST_TOO_LARGE)
        else:
            await self.application(scope, receive, send)


async def send_error(send: Send, code: ErrorCode) -> None:
    response = build_error_response(code)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})

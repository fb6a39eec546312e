"""Composes the ASGI middleware around Django."""

from collections.abc import Callable
from typing import cast

from django.core.handlers.asgi import ASGIHandler

from evenbill.api.asgi_types import Application
from evenbill.api.body_limit import BodyLimitMiddleware
from evenbill.observability.request_log import RequestLogMiddleware
from evenbill.runs.lifecycle import RunLifecycleMiddleware
from evenbill.runs.provider import Provider


def create_application(create_provider: Callable[[], Provider]) -> Application:
    """Return the ASGI application. `create_provider` is called once, on the worker's loop."""
    django_application = cast(Application, ASGIHandler())
    return RequestLogMiddleware(
        BodyLimitMiddleware(RunLifecycleMiddleware(django_application, create_provider))
    )

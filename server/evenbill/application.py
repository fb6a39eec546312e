"""Composes the ASGI middleware around Django."""

import gc
from collections.abc import Callable
from typing import cast

from django.core.handlers.asgi import ASGIHandler

from evenbill.api.asgi_types import Application
from evenbill.api.body_limit import BodyLimitMiddleware
from evenbill.observability.request_log import RequestLogMiddleware
from evenbill.runs.lifecycle import RunLifecycleMiddleware
from evenbill.runs.prompts import build_system_prompt
from evenbill.runs.provider import Provider
from evenbill.tools.registry import TOOLS


def create_application(create_provider: Callable[[], Provider]) -> Application:
    """Return the ASGI application. `create_provider` is called once, on the worker's loop."""
    for tool in TOOLS.values():
        build_system_prompt(tool)  # Fills the cache, which is too slow for a first request.
    # Full collections would rescan every start-up object, pausing all streams each time.
    gc.freeze()

    django_application = cast(Application, ASGIHandler())
    return RequestLogMiddleware(
        BodyLimitMiddleware(RunLifecycleMiddleware(django_application, create_provider))
    )

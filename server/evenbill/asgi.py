"""ASGI entry point: `uvicorn evenbill.asgi:application`."""

import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "evenbill.settings.production")
django.setup()

# These modules import models, which requires django.setup().
from evenbill.application import create_application  # noqa: E402
from evenbill.runs.provider import ChatCompletionsProvider  # noqa: E402

application = create_application(ChatCompletionsProvider)

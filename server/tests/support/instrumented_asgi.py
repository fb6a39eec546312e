"""The production application, with probes for the leak test."""

import sys
import tempfile

import django
from django.conf import settings

TEMPORARY_FILE_NOTICE = "temporary file created"
CRASH_TRIGGER = "crash-trigger"


def report_temporary_file(event, arguments):
    # Watching the directory would miss Django's spool files, which have no name.
    if event == "open" and str(arguments[0]).startswith(tempfile.gettempdir()):
        print(TEMPORARY_FILE_NOTICE, flush=True)


def create_instrumented_application():
    # Any cache write would create a temporary file.
    backend = "django.core.cache.backends.filebased.FileBasedCache"
    settings.CACHES = {"default": {"BACKEND": backend, "LOCATION": tempfile.gettempdir()}}
    sys.addaudithook(report_temporary_file)
    django.setup()

    from evenbill.application import create_application
    from evenbill.runs.provider import ChatCompletionsProvider

    class CrashingProvider(ChatCompletionsProvider):
        """Raises an unexpected exception that quotes the prompt."""

        async def stream_completion(self, messages):
            async for chunk in super().stream_completion(messages):
                if CRASH_TRIGGER in chunk:
                    raise RuntimeError(messages)
                yield chunk

    return create_application(CrashingProvider)

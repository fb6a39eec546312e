"""Log formatting that cannot emit request content."""

import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

import orjson

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)

# Other libraries interpolate paths, headers and object reprs into their messages.
TRUSTED_LOGGER_PREFIXES = (
    "evenbill.",
    "uvicorn.error",
    "psycopg.pool",
    "celery.",
)


def describe_exception(exception: BaseException) -> dict[str, Any]:
    """Return the type and stack frames of `exception`, without its message or local variables."""
    exception_type = type(exception)
    return {
        "type": f"{exception_type.__module__}.{exception_type.__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }


class JsonFormatter(logging.Formatter):
    """Formats a record as one JSON line. Pass further keys as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        is_trusted = record.name.startswith(TRUSTED_LOGGER_PREFIXES)
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "event": record.getMessage() if is_trusted else f"{record.filename}:{record.lineno}",
            "request_id": request_id_variable.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return orjson.dumps(entry).decode()

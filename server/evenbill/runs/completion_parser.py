"""Parses the server-sent events of a streamed Chat Completions response."""

from typing import Any

import orjson

from evenbill.api.errors import ApiError, ErrorCode

MAX_LINE_BYTES = 1024 * 1024

CODE_BY_FINISH_REASON = {
    "length": ErrorCode.OUTPUT_LIMIT_REACHED,
    "content_filter": ErrorCode.PROVIDER_REFUSED,
}


class CompletionParser:
    """`is_finished` turns true at `finish_reason: "stop"`. Any other ending raises ApiError."""

    def __init__(self) -> None:
        self.is_finished = False
        self._incomplete_line = b""

    def feed_bytes(self, data: bytes) -> str:
        """Return the content of the events that `data` completes."""
        # Splitting decoded text would also split on U+2028, which JSON strings may contain.
        *lines, self._incomplete_line = (self._incomplete_line + data).split(b"\n")
        if len(self._incomplete_line) > MAX_LINE_BYTES:
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "event exceeds MAX_LINE_BYTES")
        try:
            return "".join(
                self._read_event(line.removeprefix(b"data:"))
                for line in lines
                if line.startswith(b"data:") and not self.is_finished
            )
        except (orjson.JSONDecodeError, AttributeError, LookupError, TypeError):
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "malformed event") from None

    def _read_event(self, payload: bytes) -> str:
        if payload.strip() == b"[DONE]":
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "[DONE] without a finish reason")
        event: dict[str, Any] = orjson.loads(payload)
        if event.get("error"):
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "error event")
        if not event.get("choices"):
            return ""

        choice = event["choices"][0]
        delta = choice.get("delta") or {}
        if delta.get("refusal"):
            raise ApiError(ErrorCode.PROVIDER_REFUSED, "refusal")
        finish_reason = choice.get("finish_reason")
        if finish_reason == "stop":
            self.is_finished = True
        elif finish_reason:
            code = CODE_BY_FINISH_REASON.get(finish_reason, ErrorCode.INVALID_OUTPUT)
            raise ApiError(code, "finish reason is not stop")
        return delta.get("content") or ""

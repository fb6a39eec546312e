"""Runs one request through the model."""

import asyncio
from collections.abc import Callable
from contextlib import aclosing
from typing import Any

from django.conf import settings

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.runs.output import OutputSplitter, validate_result
from evenbill.runs.prompts import build_messages
from evenbill.runs.provider import Provider
from evenbill.runs.request import RunRequest

# Twice the usual ratio for English. It bounds memory if a provider ignores the token limit.
MAX_CHARACTERS_PER_TOKEN = 8


async def generate_result(
    provider: Provider, request: RunRequest, on_text: Callable[[str], None]
) -> dict[str, Any]:
    """Pass the model's plain text to `on_text` as it arrives, and return its validated result."""
    splitter = OutputSplitter()
    remaining_characters = settings.AI_MAX_OUTPUT_TOKENS * MAX_CHARACTERS_PER_TOKEN
    try:
        async with (
            asyncio.timeout(settings.AI_TOTAL_TIMEOUT_SECONDS),
            aclosing(provider.stream_completion(build_messages(request))) as chunks,
        ):
            async for chunk in chunks:
                remaining_characters -= len(chunk)
                if remaining_characters < 0:
                    raise ApiError(ErrorCode.OUTPUT_LIMIT_REACHED, "token limit was ignored")
                if text := splitter.feed_chunk(chunk):
                    on_text(text)
    except TimeoutError:
        raise ApiError(ErrorCode.PROVIDER_TIMEOUT, "AI_TOTAL_TIMEOUT_SECONDS") from None
    return validate_result(request, splitter.parse_result())

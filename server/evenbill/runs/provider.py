"""Client for any service that speaks the Chat Completions streaming protocol."""

import asyncio
from collections.abc import AsyncGenerator
from typing import Protocol

import aiohttp
import orjson
from django.conf import settings

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.runs.completion_parser import CompletionParser
from evenbill.runs.prompts import Messages

MAX_RETRY_AFTER_SECONDS = 2


class Provider(Protocol):
    def stream_completion(self, messages: Messages) -> AsyncGenerator[str, None]:
        """Yield the model's output. Raise ApiError or TimeoutError unless it finishes normally."""

    async def close(self) -> None: ...


class ChatCompletionsProvider:
    def __init__(self) -> None:
        self._session = aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(limit=0),
            cookie_jar=aiohttp.DummyCookieJar(),
            timeout=aiohttp.ClientTimeout(),
        )

    async def close(self) -> None:
        await self._session.close()

    async def stream_completion(self, messages: Messages) -> AsyncGenerator[str, None]:
        parser = CompletionParser()
        try:
            async with await self._open_stream(messages) as response:
                while True:
                    async with asyncio.timeout(settings.AI_IDLE_TIMEOUT_SECONDS):
                        data = await response.content.readany()
                    if not data:
                        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "EOF before a finish reason")
                    if content := parser.feed_bytes(data):
                        yield content
                    if parser.is_finished:
                        return
                    if content:
                        # Later chunks accumulate meanwhile and are relayed as one delta.
                        await asyncio.sleep(settings.DELTA_INTERVAL_SECONDS)
        except aiohttp.ClientError as error:
            # Only the type is kept: the exception's repr can contain the API key.
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, type(error).__name__) from None

    async def _open_stream(self, messages: Messages) -> aiohttp.ClientResponse:
        """Return a 200 response, retrying once if the provider asks for a short wait."""
        response = await self._post_messages(messages)
        retry_after = response.headers.get("Retry-After", "")
        if response.status in (429, 503) and is_short_delay(retry_after):
            response.close()
            await asyncio.sleep(int(retry_after))
            response = await self._post_messages(messages)
        if response.status != 200:
            response.close()
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, f"HTTP status {response.status}")
        return response

    async def _post_messages(self, messages: Messages) -> aiohttp.ClientResponse:
        body = {
            "model": settings.AI_MODEL,
            "messages": messages,
            "stream": True,
            "store": False,
            settings.AI_TOKEN_LIMIT_PARAMETER: settings.AI_MAX_OUTPUT_TOKENS,
        }
        async with asyncio.timeout(settings.AI_IDLE_TIMEOUT_SECONDS):
            return await self._session.post(
                f"{settings.AI_BASE_URL.rstrip('/')}/chat/completions",
                data=orjson.dumps(body),
                headers={
                    "Authorization": f"Bearer {settings.AI_API_KEY}",
                    "Content-Type": "application/json",
                },
                allow_redirects=False,
            )


def is_short_delay(retry_after: str) -> bool:
    return retry_after.isdecimal() and int(retry_after) <= MAX_RETRY_AFTER_SECONDS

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
        """Yield the model's output. Raise ApiError unless it finishes normally."""

    async def close(self) -> None: ...


class ChatCompletionsProvider:
    def __init__(self) -> None:
        self._session = aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(limit=0),
            cookie_jar=aiohttp.DummyCookieJar(),
        )
        self._stream_count = 0

    async def close(self) -> None:
        await self._session.close()

    async def stream_completion(self, messages: Messages) -> AsyncGenerator[str, None]:
        parser = CompletionParser()
        self._stream_count += 1
        try:
            async with await self._open_stream(messages) as response:
                async for data in response.content.iter_any():
                    content = parser.feed_bytes(data)
                    if content:
                        yield content
                    if parser.is_finished:
                        return
                    if content:
                        await pause_reading(response, self._calculate_delta_interval())
        except aiohttp.ServerTimeoutError:
            raise ApiError(ErrorCode.PROVIDER_TIMEOUT, "AI_IDLE_TIMEOUT_SECONDS") from None
        except aiohttp.ClientError as error:
            # Only the type is kept: the exception's repr can contain the API key.
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, type(error).__name__) from None
        finally:
            self._stream_count -= 1
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "EOF before a finish reason")

    def _calculate_delta_interval(self) -> float:
        """A busy worker sends larger deltas less often, which leaves CPU time for new runs."""
        load_interval = self._stream_count / settings.MAX_DELTAS_PER_SECOND
        return float(max(settings.DELTA_INTERVAL_SECONDS, load_interval))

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
        idle_timeout = settings.AI_IDLE_TIMEOUT_SECONDS
        return await self._session.post(
            f"{settings.AI_BASE_URL.rstrip('/')}/chat/completions",
            data=orjson.dumps(body),
            headers={
                "Authorization": f"Bearer {settings.AI_API_KEY}",
                "Content-Type": "application/json",
            },
            allow_redirects=False,
            timeout=aiohttp.ClientTimeout(connect=idle_timeout, sock_read=idle_timeout),
        )


async def pause_reading(response: aiohttp.ClientResponse, duration_seconds: float) -> None:
    """Let chunks accumulate in the socket, so that several cost one read and one delta."""
    transport = response.connection and response.connection.transport
    if transport is None:  # The whole body has been received.
        return
    transport.pause_reading()
    await asyncio.sleep(duration_seconds)
    transport.resume_reading()


def is_short_delay(retry_after: str) -> bool:
    return retry_after.isdecimal() and int(retry_after) <= MAX_RETRY_AFTER_SECONDS

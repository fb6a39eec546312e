import asyncio
import time
from typing import Any

import orjson
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser

from evenbill.api.errors import ApiError
from evenbill.runs.generation import generate_result
from evenbill.runs.output import InvalidResultError
from evenbill.runs.provider import ChatCompletionsProvider, Provider
from evenbill.runs.request import parse_run_request
from evenbill.tools.definition import Tool
from evenbill.tools.registry import TOOLS


class Command(BaseCommand):
    help = "Send each tool's sample.json to the configured provider and validate the output."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--tool", action="append", choices=TOOLS, help="Default: every tool.")
        parser.add_argument("--show-output", action="store_true", help="Print the model's output.")

    def handle(self, *args: Any, **options: Any) -> None:
        tools = [TOOLS[tool_id] for tool_id in options["tool"] or TOOLS]
        valid_count = asyncio.run(self.vet_tools(tools, options["show_output"]))
        summary = f"{valid_count} of {len(tools)} outputs of {settings.AI_MODEL} are valid."
        if valid_count < len(tools):
            raise CommandError(summary)
        self.stdout.write(summary)

    async def vet_tools(self, tools: list[Tool], show_output: bool) -> int:
        provider = ChatCompletionsProvider()
        try:
            return sum([await self.vet_tool(provider, tool, show_output) for tool in tools])
        finally:
            await provider.close()

    async def vet_tool(self, provider: Provider, tool: Tool, show_output: bool) -> bool:
        request = parse_run_request(tool.read_sample_request())
        output: list[str] = []
        failure = None
        start_time = time.monotonic()
        try:
            result = await generate_result(provider, request, output.append)
            output.append(f"\n{orjson.dumps(result, option=orjson.OPT_INDENT_2).decode()}")
        except ApiError as error:
            failure = describe_failure(error)

        duration = time.monotonic() - start_time
        self.stdout.write(f"{tool.id:<14} {duration:5.1f} s  {failure or 'valid'}")
        if show_output:
            self.stdout.write(f"\n{''.join(output)}\n\n")
        return failure is None


def describe_failure(error: ApiError) -> str:
    if isinstance(error, InvalidResultError):
        details = ", ".join(f"{item['path']} {item['code']}" for item in error.field_errors)
        return f"{error.code}: {details}"
    return f"{error.code}: {error.reason}"

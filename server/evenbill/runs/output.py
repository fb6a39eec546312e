"""Separates and validates model output: plain text, then `<result>{json}</result>`."""

from typing import Any

import orjson
from rest_framework.exceptions import ValidationError

from evenbill.api.errors import ApiError, ErrorCode, list_field_errors
from evenbill.runs.request import RunRequest

OPENING_TAG = "<result>"
CLOSING_TAG = "</result>"


class OutputSplitter:
    """Passes through the text before OPENING_TAG and buffers everything from the tag onward."""

    def __init__(self) -> None:
        self._buffer = ""

    def feed_chunk(self, chunk: str) -> str:
        """Return the text that `chunk` makes safe to relay, which may be empty."""
        self._buffer += chunk
        tag_index = self._find_tag_index()
        text, self._buffer = self._buffer[:tag_index], self._buffer[tag_index:]
        return text

    def parse_result(self) -> Any:
        """Return the JSON value between the tags, after the last chunk has been fed."""
        block = self._buffer.rstrip()
        if not (block.startswith(OPENING_TAG) and block.endswith(CLOSING_TAG)):
            raise ApiError(ErrorCode.INVALID_OUTPUT, "output does not end with a result block")
        try:
            return orjson.loads(block.removeprefix(OPENING_TAG).removesuffix(CLOSING_TAG))
        except orjson.JSONDecodeError:
            raise ApiError(ErrorCode.INVALID_OUTPUT, "result block is not JSON") from None

    def _find_tag_index(self) -> int:
        """Return where OPENING_TAG, or an incomplete one, starts; else the buffer's length."""
        index = self._buffer.find(OPENING_TAG)
        if index >= 0:
            return index
        index = self._buffer.rfind("<")
        if index >= 0 and OPENING_TAG.startswith(self._buffer[index:]):
            return index
        return len(self._buffer)


def validate_result(request: RunRequest, result: Any) -> dict[str, Any]:
    """Return `result` as validated by the tool's output serializer."""
    serializer = request.tool.output_serializer(
        data=result, context={"inputs": request.inputs, "planFields": request.plan_fields}
    )
    try:
        serializer.is_valid(raise_exception=True)
    except ValidationError as error:
        raise InvalidResultError(list_field_errors(error.get_codes())) from None
    validated: dict[str, Any] = serializer.validated_data
    return validated


class InvalidResultError(ApiError):
    """`field_errors` stay out of the logged reason, because their paths identify the tool."""

    def __init__(self, field_errors: list[dict[str, str]]) -> None:
        super().__init__(ErrorCode.INVALID_OUTPUT, "result failed validation")
        self.field_errors = field_errors

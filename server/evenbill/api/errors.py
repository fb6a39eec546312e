"""The API's error codes. They are stable: the app maps each one to a message."""

from enum import StrEnum
from typing import Any


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INPUT_TOO_LONG = "input_too_long"
    INVALID_RECEIPT = "invalid_receipt"
    INVALID_TOKEN = "invalid_token"
    PREMIUM_REQUIRED = "premium_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    LENGTH_REQUIRED = "length_required"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    TOO_MANY_CONCURRENT_RUNS = "too_many_concurrent_runs"
    TOO_MANY_ABORTED_RUNS = "too_many_aborted_runs"
    TOO_MANY_FAILED_RUNS = "too_many_failed_runs"
    TOO_MANY_DEVICES = "too_many_devices"
    FREE_RUNS_PAUSED = "free_runs_paused"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    PURCHASES_UNAVAILABLE = "purchases_unavailable"
    # The remaining codes occur only in a stream's `error` event and have no HTTP status.
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_TIMEOUT = "provider_timeout"
    PROVIDER_REFUSED = "provider_refused"
    OUTPUT_LIMIT_REACHED = "output_limit_reached"
    INVALID_OUTPUT = "invalid_output"


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INPUT_TOO_LONG: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.PREMIUM_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.LENGTH_REQUIRED: 411,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.DAILY_LIMIT_REACHED: 429,
    ErrorCode.TOO_MANY_CONCURRENT_RUNS: 429,
    ErrorCode.TOO_MANY_ABORTED_RUNS: 429,
    ErrorCode.TOO_MANY_FAILED_RUNS: 429,
    ErrorCode.TOO_MANY_DEVICES: 429,
    ErrorCode.FREE_RUNS_PAUSED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.PURCHASES_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """A failure that the client receives as `code`.

    `reason` is logged for the operator, so it must not contain request or model content.
    """

    def __init__(self, code: ErrorCode, reason: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.reason = reason


def list_field_errors(codes: Any, path: tuple[str, ...] = ()) -> list[dict[str, str]]:
    """Flatten `ValidationError.get_codes()` to `{path, code}` items with dotted paths."""
    if isinstance(codes, str):
        return [{"path": ".".join(path), "code": codes}]
    errors = []
    for key, child in codes.items() if isinstance(codes, dict) else enumerate(codes):
        is_own_error = isinstance(child, str) or key == "non_field_errors"
        errors += list_field_errors(child, path if is_own_error else (*path, str(key)))
    return errors

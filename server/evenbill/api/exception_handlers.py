"""Converts every exception to the error envelope. No message or input value is echoed."""

import logging
from typing import Any

from django import db
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions

from evenbill.api.errors import HTTP_STATUS_BY_CODE, ApiError, ErrorCode, list_field_errors

logger = logging.getLogger(__name__)

CODE_BY_EXCEPTION_TYPE: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.INVALID_REQUEST,
    exceptions.ValidationError: ErrorCode.INVALID_REQUEST,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def report_exception(exception: Exception) -> ErrorCode:
    """Return the error code for `exception`, and log the exception if it is unexpected."""
    if isinstance(exception, ApiError):
        return exception.code
    if code := CODE_BY_EXCEPTION_TYPE.get(type(exception)):
        return code
    if isinstance(exception, db.OperationalError | db.InterfaceError):
        logger.error("database_unavailable", exc_info=exception)
        return ErrorCode.SERVICE_UNAVAILABLE
    logger.error("unhandled_exception", exc_info=exception)
    return ErrorCode.SERVER_ERROR


def build_error_response(code: ErrorCode, **details: Any) -> JsonResponse:
    response = JsonResponse({"error": {"code": code, **details}}, status=HTTP_STATUS_BY_CODE[code])
    if code is ErrorCode.INVALID_TOKEN:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse:
    code = report_exception(exception)
    if isinstance(exception, exceptions.ValidationError):
        return build_error_response(code, fields=list_field_errors(exception.get_codes()))
    return build_error_response(code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.INVALID_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR)

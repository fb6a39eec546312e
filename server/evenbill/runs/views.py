from typing import cast

from django.core.handlers.asgi import ASGIRequest
from django.http import StreamingHttpResponse
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request

from evenbill.api.errors import ErrorCode
from evenbill.api.serializers import BODY_ERROR_CODES, describe_errors
from evenbill.api.views import BaseView
from evenbill.devices.authentication import get_device
from evenbill.entitlements.quota_day import resolve_time_zone
from evenbill.entitlements.reservations import reserve_run
from evenbill.runs.lifecycle import SCOPE_KEY, RunContext
from evenbill.runs.request import parse_run_request
from evenbill.runs.serializers import RUN_EVENT_SCHEMA, RUN_REQUEST_SCHEMA
from evenbill.runs.stream import stream_run


class RunView(BaseView):
    @extend_schema(
        operation_id="createRun",
        parameters=[
            OpenApiParameter(
                "X-Time-Zone",
                location=OpenApiParameter.HEADER,
                description="IANA zone whose midnight ends the quota day. The default is UTC.",
            )
        ],
        request=RUN_REQUEST_SCHEMA,
        responses={
            (200, "text/event-stream"): OpenApiResponse(
                RUN_EVENT_SCHEMA,
                description="Any number of `delta` events, then one `done` or `error` event.",
            ),
            **describe_errors(
                *BODY_ERROR_CODES,
                ErrorCode.INPUT_TOO_LONG,
                ErrorCode.INVALID_TOKEN,
                ErrorCode.PREMIUM_REQUIRED,
                ErrorCode.DAILY_LIMIT_REACHED,
                ErrorCode.TOO_MANY_CONCURRENT_RUNS,
                ErrorCode.TOO_MANY_ABORTED_RUNS,
                ErrorCode.TOO_MANY_FAILED_RUNS,
                ErrorCode.FREE_RUNS_PAUSED,
            ),
        },
    )
    def post(self, request: Request) -> StreamingHttpResponse:
        """Run a tool and stream its answer. Only a run that ends in `done` is counted."""
        run_request = parse_run_request(request.data)
        context: RunContext = cast(ASGIRequest, request._request).scope[SCOPE_KEY]
        context.settlement.reservation = reserve_run(
            device_id=get_device(request).pk,
            time_zone=resolve_time_zone(request.META.get("HTTP_X_TIME_ZONE", "")),
        )
        return StreamingHttpResponse(
            stream_run(context.provider, run_request, context.settlement),
            content_type="text/event-stream; charset=utf-8",
            headers={"X-Accel-Buffering": "no"},
        )

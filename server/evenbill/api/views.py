from typing import Any

from django.db import connection
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework.request import Request
from rest_framework.views import APIView

from evenbill.api.database import acquire_live_connection


class BaseView(APIView):
    """Base class of every endpoint."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        acquire_live_connection()
        super().initial(request, *args, **kwargs)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            response = super().dispatch(request, *args, **kwargs)
        finally:
            # Django would hold the pooled connection until the response has been streamed.
            connection.close()
        response["Cache-Control"] = "no-store"
        return response

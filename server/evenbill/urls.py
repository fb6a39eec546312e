from django.urls import path

from evenbill.api.health import HealthView
from evenbill.devices.views import DeviceView
from evenbill.entitlements.views import EntitlementView, PurchaseView
from evenbill.runs.views import RunView

urlpatterns = [
    path("v1/devices", DeviceView.as_view()),
    path("v1/entitlement", EntitlementView.as_view()),
    path("v1/purchases", PurchaseView.as_view()),
    path("v1/runs", RunView.as_view()),
    path("healthz", HealthView.as_view()),
]

handler400 = "evenbill.api.exception_handlers.handle_bad_request"
handler404 = "evenbill.api.exception_handlers.handle_not_found"
handler500 = "evenbill.api.exception_handlers.handle_server_error"

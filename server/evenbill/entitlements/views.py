from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenbill.api.errors import ErrorCode
from evenbill.api.serializers import BODY_ERROR_CODES, describe_errors
from evenbill.api.views import BaseView
from evenbill.devices.authentication import get_device
from evenbill.entitlements.receipts import redeem_receipt
from evenbill.entitlements.serializers import EntitlementSerializer, PurchaseRequestSerializer
from evenbill.entitlements.usage import get_entitlement


class EntitlementView(BaseView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(ErrorCode.INVALID_TOKEN)},
    )
    def get(self, request: Request) -> Response:
        """Return the device's subscription status and run counts."""
        return Response(get_entitlement(get_device(request)))


class PurchaseView(BaseView):
    @extend_schema(
        operation_id="createPurchase",
        request=PurchaseRequestSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(
                *BODY_ERROR_CODES,
                ErrorCode.INVALID_RECEIPT,
                ErrorCode.INVALID_TOKEN,
                ErrorCode.PURCHASES_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Verify the store receipt of a purchase or a restore."""
        serializer = PurchaseRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        device = get_device(request)
        redeem_receipt(device, **serializer.validated_data)
        return Response(get_entitlement(device))

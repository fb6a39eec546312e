"""Store receipt verification. `settings.RECEIPT_VERIFIER` names the implementation."""

from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.devices.models import Device


class ReceiptVerifier(Protocol):
    def verify_receipt(self, *, store: str, receipt: str) -> datetime:
        """Return the subscription's current expiry according to `store`, even if it has passed.

        Raise ApiError with INVALID_RECEIPT if the store rejects `receipt`, or with
        PURCHASES_UNAVAILABLE if the store cannot be reached.
        """


class UnavailableReceiptVerifier:
    """The default until store billing is wired in: it accepts no receipt."""

    def verify_receipt(self, *, store: str, receipt: str) -> datetime:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE)


def redeem_receipt(device: Device, *, store: str, receipt: str) -> None:
    """Set the device's premium expiry from `receipt`. Redeeming it again changes nothing."""
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)()
    device.premium_expires_at = verifier.verify_receipt(store=store, receipt=receipt)
    device.save(update_fields=["premium_expires_at"])

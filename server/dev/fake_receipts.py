from datetime import UTC, datetime

from evenbill.api.errors import ApiError, ErrorCode

RECEIPT_PREFIX = "fake-receipt:"


class FakeReceiptVerifier:
    """Accepts `fake-receipt:<ISO 8601 expiry>` from either store."""

    def verify_receipt(self, *, store: str, receipt: str) -> datetime:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise ApiError(ErrorCode.INVALID_RECEIPT)
        try:
            return datetime.fromisoformat(receipt.removeprefix(RECEIPT_PREFIX)).astimezone(UTC)
        except (ValueError, OverflowError):
            raise ApiError(ErrorCode.INVALID_RECEIPT) from None

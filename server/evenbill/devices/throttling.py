"""Limits device creation per client address, without storing the address."""

import ipaddress
from datetime import timedelta

from django.conf import settings
from django.utils.crypto import salted_hmac

from evenbill.api.errors import ApiError, ErrorCode
from evenbill.limits.counters import try_increment_counter


def normalize_address(address: str) -> str:
    """Return the /64 network of an IPv6 `address`, since one client controls all of it."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))


def throttle_device_creation(address: str) -> None:
    digest = salted_hmac(__name__, normalize_address(address), algorithm="sha256").hexdigest()
    if not try_increment_counter(
        key=f"devices:{digest}",
        window=timedelta(hours=1),
        limit=settings.DEVICES_PER_ADDRESS_PER_HOUR,
    ):
        raise ApiError(ErrorCode.TOO_MANY_DEVICES)

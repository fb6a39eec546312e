"""Device tokens. The database holds only their digests."""

import hashlib
import secrets

from evenbill.devices.models import Device


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(token.encode()).hexdigest()


def create_device() -> str:
    """Create a device and return its token, which cannot be recovered afterwards."""
    token = secrets.token_urlsafe(32)
    Device.objects.create(token_digest=hash_token(token))
    return token

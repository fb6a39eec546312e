from datetime import datetime

from django.db import models


class Device(models.Model):
    """An anonymous account: one installation of the app."""

    token_digest = models.CharField(max_length=64, unique=True)
    premium_expires_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Device {self.pk}"

    def is_premium(self, now: datetime) -> bool:
        return self.premium_expires_at is not None and self.premium_expires_at > now

from django.db import models

from evenbill.devices.models import Device


class ReservationState(models.TextChoices):
    RESERVED = "reserved"
    DONE = "done"
    FAILED = "failed"
    ABORTED = "aborted"


class Reservation(models.Model):
    """One run's claim on a device's quota. It records neither the tool nor any content.

    A `done` row counts as a run. A `reserved` row holds a slot until `lease_expires_at`.
    """

    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="reservations")
    state = models.CharField(
        max_length=8, choices=ReservationState, default=ReservationState.RESERVED
    )
    is_free = models.BooleanField()
    day_ends_at = models.DateTimeField()
    lease_expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(state__in=ReservationState.values), name="known_state"
            )
        ]

    def __str__(self) -> str:
        return f"Reservation {self.pk} ({self.state})"

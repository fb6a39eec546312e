from django.db import models


class WindowCounter(models.Model):
    """How often `key` was used in the fixed time window that ends at `window_ends_at`."""

    key = models.CharField(max_length=100)
    window_ends_at = models.DateTimeField()
    count = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["key", "window_ends_at"], name="one_counter_per_window")
        ]

    def __str__(self) -> str:
        return f"{self.key} until {self.window_ends_at}"

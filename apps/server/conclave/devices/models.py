import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

MAX_DEVICES_PER_USER = 10


class DeviceQuerySet(models.QuerySet["Device"]):
    def active(self) -> "DeviceQuerySet":
        return self.filter(revoked_at=None)


class Device(models.Model):
    """One installation of the app, signed in to one account. Keys are empty until published."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="devices"
    )
    installation_id = models.UUIDField(default=uuid.uuid4)
    name = models.TextField()
    identity_public_key = models.BinaryField(default=b"")
    pq_public_key = models.BinaryField(default=b"")
    push_token = models.TextField(blank=True)
    last_seen = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField("added", auto_now_add=True)
    revoked_at = models.DateTimeField("revoked", null=True, blank=True)

    objects = DeviceQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="device_is_unique_per_installation",
                fields=["user", "installation_id"],
                condition=models.Q(revoked_at=None),
            ),
        ]

    def __str__(self) -> str:
        return self.name

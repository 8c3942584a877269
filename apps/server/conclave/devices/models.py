import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

MAX_DEVICES_PER_USER = 10


class DeviceQuerySet(models.QuerySet["Device"]):
    def active(self) -> "DeviceQuerySet":
        return self.filter(revoked_at=None)

    def addressable(self) -> "DeviceQuerySet":
        """The active devices that have published keys."""
        return self.active().exclude(identity_public_key=b"")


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
    is_key_exposed = models.BooleanField(
        default=False,
        help_text="An administrator revoked the device, and its account key is still in use.",
    )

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

    @property
    def has_keys(self) -> bool:
        return bool(self.identity_public_key)


class Identity(models.Model):
    """A user's public account key and the device list that it signed."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL,
        primary_key=True,
        on_delete=models.CASCADE,
        related_name="identity",
    )
    account_key = models.BinaryField()
    key_hash = models.BinaryField()
    version = models.PositiveIntegerField()
    devices = models.JSONField()
    signature = models.BinaryField()
    # Counts publications and revocations, so that clients can tell that their copy is stale.
    revision = models.PositiveIntegerField(default=0)
    # Earlier messages were encrypted under an account key that the user has discarded.
    history_starts_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Device list {self.version}"


class SignedPrekey(models.Model):
    """The signature also covers the last-resort ML-KEM prekey, `Device.pq_public_key`."""

    device = models.OneToOneField(
        Device, primary_key=True, on_delete=models.CASCADE, related_name="signed_prekey"
    )
    key_id = models.PositiveIntegerField()
    dh_public_key = models.BinaryField()
    signature = models.BinaryField()

    def __str__(self) -> str:
        return f"Signed prekey {self.key_id}"

    @property
    def kem_public_key(self) -> bytes:
        return bytes(self.device.pq_public_key)


class OneTimePrekey(models.Model):
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="one_time_prekeys")
    key_id = models.PositiveIntegerField()
    dh_public_key = models.BinaryField()
    kem_public_key = models.BinaryField()
    signature = models.BinaryField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_time_prekey_is_unique", fields=["device", "key_id"]),
        ]

    def __str__(self) -> str:
        return f"One-time prekey {self.key_id}"

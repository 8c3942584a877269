from django.contrib.postgres.fields import ArrayField
from django.db import models

from conclave.devices.models import Device


class PushSubscription(models.Model):
    """How to wake a device. It applies only while `Device.push_token` is set."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    device = models.OneToOneField(
        Device, primary_key=True, on_delete=models.CASCADE, related_name="push_subscription"
    )
    platform = models.CharField(max_length=8, choices=Platform)
    # The PushKit token on iOS. Android receives calls through `Device.push_token`.
    voip_token = models.TextField(blank=True)
    # The text of every message alert, in the device's language. Empty turns message alerts off.
    message_alert = models.TextField(blank=True)
    muted_conversation_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    def __str__(self) -> str:
        return f"Push subscription of {self.device_id}"

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from conclave.organisations.models import Organisation


class AuditEvent(models.Model):
    """A row of the access log. A database trigger rejects `UPDATE` and `DELETE`.

    Rows outlive account deletion, so they hold ids, never names, e-mail addresses or content.
    """

    organisation = models.ForeignKey(
        Organisation, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    action = models.CharField(max_length=64)
    target_type = models.CharField(max_length=64, blank=True)
    target_id = models.CharField(max_length=64, blank=True)
    metadata = models.JSONField("details", default=dict, blank=True, encoder=DjangoJSONEncoder)
    ip_address = models.GenericIPAddressField("IP address", null=True, blank=True)
    created_at = models.DateTimeField("time", auto_now_add=True)

    class Meta:
        verbose_name = "access log entry"
        verbose_name_plural = "access log entries"
        indexes = [models.Index(fields=["organisation", "-created_at"])]

    def __str__(self) -> str:
        return self.action

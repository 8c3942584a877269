import uuid

from django.conf import settings
from django.db import models


class Contact(models.Model):
    """One user's block of another. Whether a contact is verified stays on the phone."""

    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="contacts"
    )
    contact = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    blocked = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="contact_is_unique", fields=["owner", "contact"]),
            models.CheckConstraint(
                name="contact_is_not_owner", condition=~models.Q(owner=models.F("contact"))
            ),
        ]

    def __str__(self) -> str:
        return f"Contact {self.contact_id} of {self.owner_id}"


class Report(models.Model):
    class Reason(models.TextChoices):
        SPAM = "spam"
        ABUSE = "abuse"
        OTHER = "other"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="filed_reports"
    )
    target_user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        blank=True,
        on_delete=models.CASCADE,
        related_name="received_reports",
    )
    # A participant without an account: a guest, a SIP caller or a room device.
    target_guest = models.ForeignKey(
        "meetings.Participant", null=True, blank=True, on_delete=models.CASCADE, related_name="+"
    )
    reason = models.CharField(max_length=16, choices=Reason)
    note = models.TextField(blank=True)
    # Plaintext from the reporter's phone. The server cannot check that it was ever sent.
    reporter_supplied_messages = models.JSONField(
        "messages supplied by the reporter", default=list, blank=True
    )
    created_at = models.DateTimeField("created", auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="report_has_one_target",
                condition=models.Q(target_user=None, target_guest__isnull=False)
                | models.Q(target_user__isnull=False, target_guest=None),
            ),
        ]

    def __str__(self) -> str:
        return f"Report of {self.get_reason_display().lower()}"

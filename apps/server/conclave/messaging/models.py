import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from conclave.devices.models import Device
from conclave.uploads.models import Attachment

MAX_GROUP_MEMBERS = 1000


class Conversation(models.Model):
    class Type(models.TextChoices):
        DIRECT = "direct"
        GROUP = "group"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    type = models.CharField(max_length=8, choices=Type)
    name = models.TextField(blank=True)
    disappear_seconds = models.PositiveIntegerField(null=True, blank=True)
    last_sequence = models.PositiveBigIntegerField(default=0)
    # The sequence of the last roster entry, on which appends compare and swap.
    roster_sequence = models.PositiveBigIntegerField(default=0)
    # Counts changes to the members and their devices. A send must name the current value.
    recipient_version = models.PositiveBigIntegerField(default=1)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.name or str(self.id)


class MembershipQuerySet(models.QuerySet["Membership"]):
    def active(self) -> "MembershipQuerySet":
        return self.filter(left_sequence=None)

    def visible(self) -> "MembershipQuerySet":
        return self.exclude(left_sequence=0)


class Membership(models.Model):
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="memberships", db_index=False
    )
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="conversation_memberships"
    )
    is_administrator = models.BooleanField(default=False)
    # The account key that the group's roster binds for this member.
    key_hash = models.BinaryField(default=b"")
    joined_sequence = models.PositiveBigIntegerField(default=0)
    # 0 for a user who was added by a member they had blocked, and never learns of the group.
    left_sequence = models.PositiveBigIntegerField(null=True, blank=True)
    # The conversation's `recipient_version` at the last change to this member.
    changed_version = models.PositiveBigIntegerField(default=1)
    read_sequence = models.PositiveBigIntegerField(default=0)
    read_at = models.DateTimeField(null=True, blank=True)

    objects = MembershipQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="membership_is_unique", fields=["conversation", "user"]),
        ]

    def __str__(self) -> str:
        return f"Member {self.user_id} of {self.conversation_id}"

    @property
    def visible_sequence(self) -> int:
        return self.conversation.last_sequence if self.left_sequence is None else self.left_sequence

    @property
    def visible_version(self) -> int:
        is_active = self.left_sequence is None
        return self.conversation.recipient_version if is_active else self.changed_version


class Message(models.Model):
    """One ciphertext for all recipients. A roster entry is signed instead of encrypted."""

    class Kind(models.TextChoices):
        TEXT = "text"
        FILE = "file"
        VOICE = "voice"
        POLL = "poll"
        # A change of the disappearing timer.
        SYSTEM = "system"
        # A reaction, vote, edit or deletion.
        UPDATE = "update"
        ROSTER = "roster"

    class State(models.TextChoices):
        SENT = "sent"
        DELIVERED = "delivered"
        READ = "read"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sequence = models.PositiveBigIntegerField()
    sender = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    sender_device = models.ForeignKey(
        Device, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=8, choices=Kind)
    ciphertext = models.BinaryField()
    attachment = models.ForeignKey(
        Attachment, null=True, blank=True, on_delete=models.SET_NULL, related_name="messages"
    )
    # The members who had blocked the sender at `sent_at`.
    hidden_from = ArrayField(models.UUIDField(), default=list, blank=True)
    # The furthest state that any recipient has reported.
    state = models.CharField(max_length=16, choices=State, default=State.SENT)
    disappear_seconds = models.PositiveIntegerField(null=True, blank=True)
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)
    expires_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="message_sequence_is_unique", fields=["conversation", "sequence"]
            ),
        ]
        indexes = [
            models.Index(
                name="message_expiry",
                fields=["expires_at"],
                condition=models.Q(expires_at__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"Message {self.sequence} of {self.conversation_id}"


class Envelope(models.Model):
    """A pairwise ciphertext for one device, such as a sender key. It is kept until acknowledged."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    sender_device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="+")
    recipient_device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="envelopes")
    ciphertext = models.BinaryField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Envelope {self.id}"

import uuid
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone
from django.utils.crypto import get_random_string

from conclave.accounts.models import User
from conclave.meetings.models import Meeting, Participant
from conclave.organisations.models import Organisation

ONLINE_TIMEOUT = timedelta(seconds=20)
PAIRING_CODE_LIFETIME = timedelta(minutes=5)
PAIRING_CODE_LENGTH = 8
# Without 0, 1, I, L and O, which are misread across a room.
PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_pairing_code() -> str:
    return get_random_string(PAIRING_CODE_LENGTH, PAIRING_CODE_ALPHABET)


class RoomDevice(models.Model):
    class Type(models.TextChoices):
        BAR = "bar"
        PRO = "pro"
        CODEC = "codec"
        PANEL = "panel"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(
        Organisation, on_delete=models.CASCADE, related_name="room_devices"
    )
    type = models.CharField(max_length=16, choices=Type)
    name = models.CharField(max_length=60, help_text="Members see this name, also in meetings.")
    key_hash = models.CharField(max_length=96, db_index=True, editable=False)
    paired_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="room_devices"
    )
    paired_at = models.DateTimeField(null=True, blank=True)
    last_seen_at = models.DateTimeField(null=True, blank=True)
    # The device's latest participant, in any state. See `active_participant`.
    participant = models.OneToOneField(
        Participant, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )

    def __str__(self) -> str:
        return self.name

    @property
    def is_online(self) -> bool:
        return self.last_seen_at is not None and timezone.now() - self.last_seen_at < ONLINE_TIMEOUT

    @property
    def active_participant(self) -> Participant | None:
        """The participant, while it is admitted to or waiting for a live meeting."""
        participant = self.participant
        if participant is None or participant.meeting.state != Meeting.State.LIVE:
            return None
        active_states = (Participant.State.ADMITTED, *Participant.WAITING_STATES)
        return participant if participant.state in active_states else None


class PairingCode(models.Model):
    device = models.ForeignKey(RoomDevice, on_delete=models.CASCADE, related_name="pairing_codes")
    code = models.CharField(
        max_length=PAIRING_CODE_LENGTH, unique=True, default=generate_pairing_code
    )
    is_used = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Issued at {timezone.localtime(self.created_at):%H:%M}"

    @property
    def expires_at(self) -> datetime:
        return self.created_at + PAIRING_CODE_LIFETIME

    @property
    def qr_content(self) -> str:
        return f"conclave-room:1:{self.device_id}:{self.code}"

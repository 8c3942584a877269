import secrets
import uuid
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.utils import timezone

from conclave.accounts.models import User
from conclave.common.languages import DEFAULT_LANGUAGE, LANGUAGE_CHOICES
from conclave.devices.models import Device
from conclave.organisations.models import Organisation, Policy

MAX_PARTICIPANT_COUNT = 100
MEETING_CODE_LENGTH = 10
AI_FLAGS = ("ai_captions", "ai_interpretation", "ai_minutes")


def generate_invite_token() -> str:
    # Hexadecimal, so that a link survives a change of letter case.
    return secrets.token_hex(16)


def generate_meeting_code() -> str:
    return str(secrets.randbelow(10**MEETING_CODE_LENGTH)).zfill(MEETING_CODE_LENGTH)


class MeetingQuerySet(models.QuerySet["Meeting"]):
    def not_ended(self) -> "MeetingQuerySet":
        return self.exclude(state=Meeting.State.ENDED)


class Meeting(models.Model):
    """One occurrence. The occurrences of a recurring meeting share a `series_id`."""

    class State(models.TextChoices):
        SCHEDULED = "scheduled"
        LIVE = "live"
        ENDED = "ended"

    class Recurrence(models.TextChoices):
        NONE = "none"
        DAILY = "daily"
        WEEKLY = "weekly"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    host = models.ForeignKey(User, on_delete=models.PROTECT, related_name="hosted_meetings")
    # The creator's organisation. Its policy still applies after a change of host.
    organisation = models.ForeignKey(
        Organisation, null=True, blank=True, on_delete=models.PROTECT, related_name="meetings"
    )
    invitees = models.ManyToManyField(User, blank=True, related_name="meeting_invitations")
    title = models.TextField()
    start_at = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    time_zone = models.CharField(max_length=64, default="UTC")

    recurrence = models.CharField(max_length=16, choices=Recurrence, default=Recurrence.NONE)
    series_id = models.UUIDField(default=uuid.uuid4, db_index=True)
    # iCalendar's RECURRENCE-ID and SEQUENCE.
    original_start_at = models.DateTimeField(default=timezone.now)
    calendar_sequence = models.PositiveIntegerField(default=0)

    e2ee = models.BooleanField("end-to-end encrypted", default=False)
    # Opaque to the server: the host's signed list of the accounts that may receive the room key.
    admission_statement = models.TextField(blank=True)
    ai_captions = models.BooleanField(default=False)
    ai_interpretation = models.BooleanField(default=False)
    ai_minutes = models.BooleanField(default=False)
    waiting_room = models.BooleanField(default=False)
    screen_sharing_allowed = models.BooleanField(default=True)

    invite_token = models.CharField(max_length=32, unique=True, default=generate_invite_token)
    code = models.CharField(
        max_length=MEETING_CODE_LENGTH, db_index=True, default=generate_meeting_code
    )

    state = models.CharField(max_length=16, choices=State, default=State.SCHEDULED)
    started_at = models.DateTimeField(null=True, blank=True)
    ended_at = models.DateTimeField(null=True, blank=True)
    is_cancelled = models.BooleanField(default=False)
    empty_since = models.DateTimeField(null=True, blank=True)
    is_reminder_pending = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    objects = MeetingQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="meeting_e2ee_excludes_ai",
                condition=models.Q(e2ee=False)
                | models.Q(ai_captions=False, ai_interpretation=False, ai_minutes=False),
            ),
            models.UniqueConstraint(
                name="meeting_code_is_unique_until_ended",
                fields=["code"],
                condition=~models.Q(state="ended"),
            ),
        ]
        indexes = [models.Index(fields=["state", "start_at"])]

    def __str__(self) -> str:
        return self.title

    @property
    def room_name(self) -> str:
        return str(self.id)

    @property
    def local_start(self) -> datetime:
        return self.start_at.astimezone(ZoneInfo(self.time_zone))

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)

    @property
    def invite_url(self) -> str:
        return f"{settings.PUBLIC_URL}/j/{self.invite_token}"

    @property
    def policy(self) -> Policy:
        return self.organisation.policy if self.organisation else Policy()

    @property
    def is_ai_enabled(self) -> bool:
        return self.ai_captions or self.ai_interpretation or self.ai_minutes


class ParticipantQuerySet(models.QuerySet["Participant"]):
    def admitted(self) -> "ParticipantQuerySet":
        return self.filter(state=Participant.State.ADMITTED)

    def active(self) -> "ParticipantQuerySet":
        """Participants who are admitted or waiting."""
        return self.filter(state__in=[Participant.State.ADMITTED, *Participant.WAITING_STATES])

    def connected(self) -> "ParticipantQuerySet":
        return self.admitted().exclude(relay_session_id="")

    def attended(self) -> "ParticipantQuerySet":
        return self.exclude(joined_at=None)


class Participant(models.Model):
    """A person or system in one meeting. Its `id` is its identity on the media relay."""

    class Kind(models.TextChoices):
        MEMBER = "member"
        GUEST = "guest"
        ROOM_DEVICE = "room_device", "Room device"
        SIP = "sip", "SIP system"

    class State(models.TextChoices):
        AWAITING_START = "awaiting_start"
        AWAITING_APPROVAL = "awaiting_approval"
        ADMITTED = "admitted"
        WITHDRAWN = "withdrawn"
        DENIED = "denied"
        REMOVED = "removed"

    WAITING_STATES = (State.AWAITING_START, State.AWAITING_APPROVAL)

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    meeting = models.ForeignKey(Meeting, on_delete=models.CASCADE, related_name="participants")
    kind = models.CharField(max_length=16, choices=Kind, default=Kind.MEMBER)
    user = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="participations"
    )
    # The device from which the member last joined.
    device = models.ForeignKey(
        Device, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    # The name of a participant of any kind but `member`.
    guest_name = models.TextField(blank=True)
    state = models.CharField(max_length=24, choices=State)

    caption_lang = models.CharField(
        max_length=16, choices=LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE
    )
    spoken_lang = models.CharField(
        max_length=16, choices=LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE
    )
    interpret_lang = models.CharField(max_length=16, choices=LANGUAGE_CHOICES, blank=True)
    is_hand_raised = models.BooleanField(default=False)

    # The relay's id of the current connection; empty while disconnected.
    relay_session_id = models.CharField(max_length=64, blank=True)
    joined_at = models.DateTimeField(null=True, blank=True)
    left_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ParticipantQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="participant_is_unique", fields=["meeting", "user"]),
            models.CheckConstraint(
                name="participant_has_user_or_name",
                condition=models.Q(kind="member", user__isnull=False)
                | (~models.Q(kind="member") & models.Q(user=None) & ~models.Q(guest_name="")),
            ),
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def display_name(self) -> str:
        return self.user.display_name if self.user else self.guest_name

    @property
    def is_connected(self) -> bool:
        return self.state == self.State.ADMITTED and self.relay_session_id != ""

    @property
    def recipient_id(self) -> uuid.UUID:
        """The id to which realtime events for this participant are addressed."""
        return self.device_id or self.id


class CallQuality(models.Model):
    """One measurement from a phone. `meeting` is null for a one-to-one call."""

    class Resolution(models.TextChoices):
        FULL_HD = "1080p", "1080p"
        HD = "720p", "720p"
        LOW = "360p", "360p"
        AUDIO_ONLY = "audio_only", "Audio only"

    meeting = models.ForeignKey(
        Meeting, null=True, blank=True, on_delete=models.CASCADE, related_name="quality_reports"
    )
    organisation = models.ForeignKey(
        Organisation, null=True, blank=True, on_delete=models.CASCADE, related_name="+"
    )
    user = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    rtt_ms = models.PositiveIntegerField("round-trip time (ms)")
    loss_pct = models.FloatField("packet loss (%)")
    resolution = models.CharField(max_length=16, choices=Resolution)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "call quality"
        indexes = [models.Index(fields=["organisation", "at"])]

    def __str__(self) -> str:
        return f"{self.resolution}, {self.rtt_ms} ms, {self.loss_pct}% loss"

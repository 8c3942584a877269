from django.db import models
from django.db.models.functions import Now

from conclave.common.languages import LANGUAGE_CHOICES
from conclave.meetings.models import Meeting, Participant


class FeatureStatus(models.TextChoices):
    STARTING = "starting"
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"


class AgentLeaseQuerySet(models.QuerySet["AgentLease"]):
    def active(self) -> "AgentLeaseQuerySet":
        return self.filter(expires_at__gt=Now())


class AgentLease(models.Model):
    """An agent's claim on a meeting. It expires unless the agent keeps renewing it."""

    meeting = models.OneToOneField(
        Meeting, primary_key=True, on_delete=models.CASCADE, related_name="agent_lease"
    )
    agent_id = models.UUIDField()
    expires_at = models.DateTimeField()
    transcription_status = models.CharField(
        max_length=16, choices=FeatureStatus, default=FeatureStatus.STARTING
    )
    interpretation_status = models.CharField(
        max_length=16, choices=FeatureStatus, default=FeatureStatus.AVAILABLE
    )

    objects = AgentLeaseQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Agent {self.agent_id} in meeting {self.meeting_id}"


class TranscriptSegment(models.Model):
    """One utterance. Stored only while minutes are on, and deleted once they are written."""

    meeting = models.ForeignKey(Meeting, on_delete=models.CASCADE, related_name="transcript")
    speaker = models.ForeignKey(Participant, on_delete=models.CASCADE, related_name="+")
    lang = models.CharField(max_length=16, choices=LANGUAGE_CHOICES)
    text = models.TextField()
    confidence = models.FloatField()
    start_sec = models.FloatField()
    end_sec = models.FloatField()

    def __str__(self) -> str:
        return f"Segment at {self.start_sec:.0f} s of meeting {self.meeting_id}"


class Minutes(models.Model):
    class Status(models.TextChoices):
        GENERATING = "generating"
        READY = "ready"
        FAILED = "failed"

    meeting = models.OneToOneField(
        Meeting, primary_key=True, on_delete=models.CASCADE, related_name="minutes"
    )
    status = models.CharField(max_length=16, choices=Status, default=Status.GENERATING)

    class Meta:
        verbose_name_plural = "minutes"

    def __str__(self) -> str:
        return f"Minutes of meeting {self.meeting_id}"


class MinutesPoint(models.Model):
    class Section(models.TextChoices):
        DECISION = "decision"
        ACTION = "action"
        DISCUSSION = "discussion"

    meeting = models.ForeignKey(Meeting, on_delete=models.CASCADE, related_name="minutes_points")
    speaker = models.ForeignKey(Participant, on_delete=models.CASCADE, related_name="+")
    section = models.CharField(max_length=16, choices=Section)
    lang = models.CharField(max_length=16, choices=LANGUAGE_CHOICES)
    text = models.TextField()
    # Differs from `lang` when the point could not be translated.
    text_lang = models.CharField(max_length=16, choices=LANGUAGE_CHOICES)
    original_text = models.TextField()
    original_lang = models.CharField(max_length=16, choices=LANGUAGE_CHOICES)
    at_sec = models.PositiveIntegerField()
    flagged = models.BooleanField()

    def __str__(self) -> str:
        return f"Point at {self.at_sec} s of meeting {self.meeting_id}"

    @property
    def speaker_name(self) -> str:
        """Not stored, so that deleting an account also removes its name from minutes."""
        return self.speaker.display_name

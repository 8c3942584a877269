from typing import Any

from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased
from conclave.meetings.models import Meeting
from conclave.meetings.signals import meeting_ended
from conclave.speech.models import TranscriptSegment
from conclave.speech.tasks import queue_minutes


@receiver(meeting_ended)
def queue_minutes_of_ended_meeting(*, meeting: Meeting, **kwargs: Any) -> None:
    if meeting.started_at and (meeting.ai_minutes or meeting.transcript.exists()):
        queue_minutes(meeting=meeting)


@receiver(account_erased)
def erase_transcript_segments(*, user: User, **kwargs: Any) -> None:
    TranscriptSegment.objects.filter(speaker__user=user).delete()

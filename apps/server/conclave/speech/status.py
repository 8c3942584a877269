from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from conclave.meetings.models import Participant
from conclave.speech.models import AgentLease, FeatureStatus

AGENT_START_TIMEOUT = timedelta(seconds=10)


@dataclass(frozen=True)
class SpeechStatus:
    transcription: str
    interpretation: str
    interpretation_track: str | None


def get_interpretation_track_name(listener: Participant) -> str:
    """Listeners who speak their chosen language share a track, since it never carries their words.

    Any other listener has a track of their own, from which the agent omits their speech.
    """
    name = f"interpretation:{listener.interpret_lang}"
    return name if listener.spoken_lang == listener.interpret_lang else f"{name}:{listener.id}"


def get_speech_status(participant: Participant) -> SpeechStatus:
    meeting = participant.meeting
    track_name = get_interpretation_track_name(participant) if participant.interpret_lang else None
    lease = AgentLease.objects.active().filter(meeting=meeting).first()
    if lease is None:
        is_overdue = timezone.now() - meeting.updated_at > AGENT_START_TIMEOUT
        status = FeatureStatus.UNAVAILABLE if is_overdue else FeatureStatus.STARTING
        return SpeechStatus(status, status, track_name)
    if lease.transcription_status != FeatureStatus.AVAILABLE:
        return SpeechStatus(lease.transcription_status, lease.transcription_status, track_name)
    return SpeechStatus(lease.transcription_status, lease.interpretation_status, track_name)

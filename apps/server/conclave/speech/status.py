from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from conclave.meetings.models import Meeting, Participant
from conclave.speech.engines.registry import get_transcriber, get_translator
from conclave.speech.models import AgentLease, FeatureStatus

AGENT_START_TIMEOUT = timedelta(seconds=10)


@dataclass(frozen=True)
class SpeechStatus:
    transcription: str
    interpretation: str
    interpretation_track: str | None
    interpreted_languages: list[str]


def get_interpretation_track_name(listener: Participant) -> str:
    """Listeners who speak their chosen language share a track, since it never carries their words.

    Any other listener has a track of their own, from which the agent omits their speech.
    """
    name = f"interpretation:{listener.interpret_lang}"
    return name if listener.spoken_lang == listener.interpret_lang else f"{name}:{listener.id}"


def get_speech_status(participant: Participant) -> SpeechStatus:
    target_language = participant.interpret_lang
    return SpeechStatus(
        *_get_feature_statuses(participant.meeting),
        interpretation_track=get_interpretation_track_name(participant)
        if target_language
        else None,
        interpreted_languages=[
            language
            for language in get_transcriber().get_languages()
            if get_translator().can_translate(language, target_language)
        ],
    )


def _get_feature_statuses(meeting: Meeting) -> tuple[str, str]:
    """Returns the status of transcription and of interpretation, which depends on it."""
    lease = AgentLease.objects.active().filter(meeting=meeting).first()
    if lease is None:
        is_overdue = timezone.now() - meeting.updated_at > AGENT_START_TIMEOUT
        status = FeatureStatus.UNAVAILABLE if is_overdue else FeatureStatus.STARTING
        return status, status
    if lease.transcription_status != FeatureStatus.AVAILABLE:
        return lease.transcription_status, lease.transcription_status
    return lease.transcription_status, lease.interpretation_status

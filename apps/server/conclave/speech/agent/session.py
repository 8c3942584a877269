import asyncio
from uuid import UUID

from django.conf import settings
from livekit import api, rtc

from conclave.common.threads import run_in_thread
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.relay import TOKEN_LIFETIME
from conclave.meetings.relay_client import connect_to_microphones
from conclave.speech.agent.interpretation import InterpretationTracks
from conclave.speech.agent.leases import renew_lease, report_status
from conclave.speech.agent.listener import SpeakerListener
from conclave.speech.agent.preloading import TranslationPreloader
from conclave.speech.models import FeatureStatus
from conclave.speech.status import get_interpretation_track_name

# The relay allows one connection for each identity, so a room never has two agents.
AGENT_IDENTITY = "meeting-agent"
POLL_INTERVAL_SECONDS = 0.5


class AgentSession:
    """The agent's presence in one meeting, for as long as it can renew its lease."""

    def __init__(self, *, agent_id: UUID, meeting: Meeting) -> None:
        self._agent_id = agent_id
        self._meeting = meeting
        self._room = rtc.Room()
        self._interpretation = InterpretationTracks(self._room)
        self._preloader = TranslationPreloader()
        self._listeners: dict[rtc.Track, SpeakerListener] = {}

    async def run(self) -> None:
        meeting_id = self._meeting.id
        disconnection = asyncio.Event()
        self._room.on("disconnected", lambda reason: disconnection.set())
        await connect_to_microphones(self._room, _create_token(self._meeting))
        try:
            await run_in_thread(
                report_status, meeting_id=meeting_id, transcription_status=FeatureStatus.AVAILABLE
            )
            while not disconnection.is_set() and await run_in_thread(
                renew_lease, agent_id=self._agent_id, meeting_id=meeting_id
            ):
                participants = await run_in_thread(_list_participants, meeting_id)
                self._preloader.preload_pairs(participants)
                await self._update_tracks(participants)
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        finally:
            await self._room.disconnect()
            await self._update_tracks([])
            await self._preloader.close()

    async def _update_tracks(self, participants: list[Participant]) -> None:
        self._interpretation.set_track_names(
            {
                get_interpretation_track_name(listener)
                for listener in participants
                if listener.meeting.ai_interpretation
                and listener.interpret_lang
                and listener.relay_session_id
            }
        )
        speakers = self._find_speakers(participants)
        for track, speaker in speakers.items():
            if track not in self._listeners:
                play_audio = self._interpretation.play_audio
                self._listeners[track] = SpeakerListener(track, speaker, play_audio)
            self._listeners[track].speaker = speaker
        ended_tracks = self._listeners.keys() - speakers.keys()
        await asyncio.gather(*(self._listeners.pop(track).close() for track in ended_tracks))

    def _find_speakers(self, participants: list[Participant]) -> dict[rtc.Track, Participant]:
        return {
            publication.track: participant
            for participant in participants
            if (connection := self._room.remote_participants.get(str(participant.id)))
            for publication in connection.track_publications.values()
            if publication.track
        }


def _list_participants(meeting_id: UUID) -> list[Participant]:
    return list(Participant.objects.admitted().filter(meeting=meeting_id).select_related("meeting"))


def _create_token(meeting: Meeting) -> str:
    return (
        api.AccessToken(settings.RELAY_API_KEY, settings.RELAY_API_SECRET)
        .with_identity(AGENT_IDENTITY)
        .with_kind("agent")
        .with_ttl(TOKEN_LIFETIME)
        .with_grants(api.VideoGrants(room_join=True, room=meeting.room_name))
        .to_jwt()
    )

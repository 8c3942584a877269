import asyncio
import logging
import time
from collections import deque
from collections.abc import Callable

from livekit import rtc

from conclave.common.threads import run_in_thread
from conclave.meetings.models import Participant
from conclave.speech.agent.leases import report_status
from conclave.speech.agent.publishing import publish_utterance
from conclave.speech.agent.utterances import FRAME_SECONDS, Frame, Utterance, UtteranceDetector
from conclave.speech.engines.protocols import SAMPLE_RATE, EngineError
from conclave.speech.engines.registry import get_transcriber
from conclave.speech.models import FeatureStatus

MAX_BACKLOG_SECONDS = 20

logger = logging.getLogger(__name__)


class SpeakerListener:
    """Transcribes one microphone track. Its audio exists only in a bounded in-memory backlog."""

    def __init__(
        self, track: rtc.Track, speaker: Participant, play_audio: Callable[[str, bytes], None]
    ) -> None:
        self.speaker = speaker
        self._play_audio = play_audio
        self._detector = UtteranceDetector(get_transcriber())
        self._backlog: deque[Frame] = deque(maxlen=round(MAX_BACKLOG_SECONDS / FRAME_SECONDS))
        self._stream = rtc.AudioStream(
            track, sample_rate=SAMPLE_RATE, frame_size_ms=round(FRAME_SECONDS * 1000)
        )
        self._reader = asyncio.create_task(self._read_frames())
        self._processor = asyncio.create_task(self._process_backlog())

    async def close(self) -> None:
        """Stops listening, and publishes what has been heard so far."""
        await self._stream.aclose()
        await asyncio.gather(self._reader, self._processor)

    async def _read_frames(self) -> None:
        async for event in self._stream:
            self._backlog.append(Frame(event.frame.data.tobytes(), time.time()))

    async def _process_backlog(self) -> None:
        is_last_batch = False
        while not is_last_batch:
            await asyncio.sleep(2 * FRAME_SECONDS)
            is_last_batch = self._reader.done()
            frames = [self._backlog.popleft() for _ in range(len(self._backlog))]
            try:
                for utterance in await asyncio.to_thread(self._transcribe, frames, is_last_batch):
                    await self._publish_utterance(utterance)
            except Exception:
                logger.exception("Transcription failed in meeting %s.", self.speaker.meeting_id)
                self._detector = UtteranceDetector(get_transcriber())
                await self._report_status(FeatureStatus.UNAVAILABLE)

    def _transcribe(self, frames: list[Frame], is_last_batch: bool) -> list[Utterance]:
        if len(frames) == self._backlog.maxlen:
            raise EngineError(f"The engines are more than {MAX_BACKLOG_SECONDS} seconds behind")
        language = self.speaker.spoken_lang
        is_supported = language in get_transcriber().get_languages()
        utterances = list(self._detector.process_frames(frames, language)) if is_supported else []
        if is_last_batch or not is_supported:
            utterances.extend(self._detector.finish_utterance())
        return utterances

    async def _publish_utterance(self, utterance: Utterance) -> None:
        audio_by_track = await run_in_thread(
            publish_utterance, speaker_id=self.speaker.id, utterance=utterance
        )
        for track_name, audio in audio_by_track.items():
            self._play_audio(track_name, audio)
        await self._report_status(FeatureStatus.AVAILABLE)

    async def _report_status(self, status: FeatureStatus) -> None:
        meeting_id = self.speaker.meeting_id
        await run_in_thread(report_status, meeting_id=meeting_id, transcription_status=status)

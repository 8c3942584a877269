import asyncio
from collections import deque

from livekit import rtc

from conclave.speech.engines.protocols import SAMPLE_BYTES, SYNTHESIS_SAMPLE_RATE

MAX_QUEUED_SECONDS = 8
MAX_QUEUED_BYTES = MAX_QUEUED_SECONDS * SYNTHESIS_SAMPLE_RATE * SAMPLE_BYTES


class ClipQueue:
    """Sentences that wait to be played. The oldest are dropped, which bounds the delay."""

    def __init__(self) -> None:
        self._clips: deque[bytes] = deque()
        self._has_clips = asyncio.Event()

    def add_clip(self, clip: bytes) -> None:
        while sum(map(len, self._clips)) > MAX_QUEUED_BYTES:
            self._clips.popleft()
        self._clips.append(clip)
        self._has_clips.set()

    async def take_clip(self) -> bytes:
        await self._has_clips.wait()
        if len(self._clips) == 1:
            self._has_clips.clear()
        return self._clips.popleft()


class InterpretationTracks:
    """The audio tracks that the agent publishes in one room."""

    def __init__(self, room: rtc.Room) -> None:
        self._room = room
        self._queues: dict[str, ClipQueue] = {}
        self._players: dict[str, asyncio.Task[None]] = {}

    def play_audio(self, track_name: str, audio: bytes) -> None:
        if track_name in self._queues:
            self._queues[track_name].add_clip(audio)

    def set_track_names(self, track_names: set[str]) -> None:
        for name, player in list(self._players.items()):
            if name not in track_names or player.done():
                del self._queues[name], self._players[name]
                player.cancel()
        for name in track_names - self._players.keys():
            self._queues[name] = ClipQueue()
            self._players[name] = asyncio.create_task(self._run_track(name, self._queues[name]))

    async def _run_track(self, name: str, queue: ClipQueue) -> None:
        source = rtc.AudioSource(SYNTHESIS_SAMPLE_RATE, num_channels=1)
        track = rtc.LocalAudioTrack.create_audio_track(name, source)
        publication = await self._room.local_participant.publish_track(track)
        try:
            while True:
                await play_clip(source, await queue.take_clip())
        finally:
            await source.aclose()
            if self._room.isconnected():
                await self._room.local_participant.unpublish_track(publication.sid)


async def play_clip(source: rtc.AudioSource, clip: bytes) -> None:
    sample_count = len(clip) // SAMPLE_BYTES
    await source.capture_frame(rtc.AudioFrame(clip, source.sample_rate, 1, sample_count))

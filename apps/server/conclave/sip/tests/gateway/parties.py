"""The two ends of a bridged call. Each sends one tone and reports the tones that it receives."""

import asyncio
import struct
from collections import defaultdict

import numpy as np
from livekit import rtc

from conclave.common.threads import run_in_thread
from conclave.meetings.relay_client import connect_to_microphones
from conclave.speech.agent.interpretation import play_clip

# No frequency is a harmonic of another.
TONES_HZ = [440, 700, 1130, 1610]
SAMPLE_RATE = 48_000
MIN_TONE_AMPLITUDE = 300
TIMEOUT_SECONDS = 40

ROOM_SYSTEM_CONFIG = """
ausrc_channels 2
audio_path {directory}
snd_path {directory}
module_path /usr/lib/baresip/modules
module ausine.so
module aubridge.so
module sndfile.so
module_app menu.so
"""


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := await run_in_thread(condition)):
            await asyncio.sleep(0.1)
    return result


def create_tone(tone_hz, *, duration_seconds):
    times = np.arange(round(SAMPLE_RATE * duration_seconds)) / SAMPLE_RATE
    return (8000 * np.sin(2 * np.pi * tone_hz * times)).astype(np.int16).tobytes()


def detect_tones(audio, sample_rate, channel_count=1):
    """Returns the members of `TONES_HZ` that are present in the last half second of `audio`."""
    byte_count = sample_rate * channel_count
    if len(audio) < byte_count:
        return set()
    samples = np.frombuffer(audio[-byte_count:], np.int16)[::channel_count]
    # Windows of 100 ms have 10 Hz bins. Their median ignores a dropout, and speech.
    windows = samples.reshape(5, -1)
    amplitudes = np.median(np.abs(np.fft.rfft(windows)), axis=0) * 2 / windows.shape[1]
    return {tone for tone in TONES_HZ if amplitudes[tone // 10] > MIN_TONE_AMPLITUDE}


class RoomSystem:
    """A second baresip, with its own tone generator and recorder instead of the gateway's pipes."""

    def __init__(self, baresip, directory):
        self.uri = f"sip:boardroom@127.0.0.1:{baresip.options.sip_port}"
        self.baresip = baresip
        self._directory = directory
        self._events = defaultdict(asyncio.Queue)

    async def create_account(self, *, tone_hz, codec, answer_mode):
        aor = "sip:boardroom@127.0.0.1"
        self.baresip.event_handlers[aor] = self._record_event
        await self.baresip.run_commands(
            f"uanew <{aor}>;regint=0;answermode={answer_mode};audio_codecs={codec}"
            f";audio_source=ausine,{tone_hz};audio_player=aubridge,speaker",
            f"uafind {aor}",
        )

    async def wait_for_event(self, event_type):
        return await asyncio.wait_for(self._events[event_type].get(), TIMEOUT_SECONDS)

    async def dial_address(self, address):
        """Returns `None` once the call is answered, or else the reason for its refusal."""
        self._events.clear()
        answers, refusals = self._events["CALL_ESTABLISHED"], self._events["CALL_CLOSED"]
        await self.baresip.run_commands(f"dial {address}")
        await wait_until(lambda: answers.qsize() or refusals.qsize())
        return None if answers.qsize() else refusals.get_nowait()["param"]

    async def dial_in(self, *, address, pin):
        # The gateway opens a new line at its next poll.
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while await self.dial_address(address):
                await asyncio.sleep(0.1)
        await self.press_keys(pin)

    async def press_keys(self, keys):
        await self.baresip.run_commands(*(f"sndcode {key}" for key in keys))

    def get_tones(self):
        path = max(self._directory.glob("*-dec.wav"))
        content = path.read_bytes()
        channel_count, sample_rate = struct.unpack_from("<HI", content, offset=22)
        return detect_tones(content, sample_rate, channel_count)

    def _record_event(self, event):
        self._events[event["type"]].put_nowait(event)


class MeetingMember:
    def __init__(self):
        self.room = rtc.Room()
        self._recordings = []
        self._tasks = []

    async def join_meeting(self, token, tone_hz):
        self.room.on(
            "track_subscribed", lambda track, *_: self._start_task(self._record_track(track))
        )
        await connect_to_microphones(self.room, token)
        source = rtc.AudioSource(SAMPLE_RATE, 1)
        await self.room.local_participant.publish_track(
            rtc.LocalAudioTrack.create_audio_track("microphone", source),
            rtc.TrackPublishOptions(source=rtc.TrackSource.SOURCE_MICROPHONE, dtx=False),
        )
        self._start_task(self._play_tone(source, tone_hz))

    async def leave_meeting(self):
        for task in self._tasks:
            task.cancel()
        await self.room.disconnect()

    def get_tones(self):
        return set().union(*(detect_tones(audio, SAMPLE_RATE) for audio in self._recordings))

    def _start_task(self, coroutine):
        self._tasks.append(asyncio.create_task(coroutine))

    async def _play_tone(self, source, tone_hz):
        clip = create_tone(tone_hz, duration_seconds=0.1)
        while True:
            await play_clip(source, clip)

    async def _record_track(self, track):
        recording = bytearray()
        self._recordings.append(recording)
        stream = rtc.AudioStream(track, sample_rate=SAMPLE_RATE, frame_size_ms=100)
        try:
            async for event in stream:
                recording.extend(bytes(event.frame.data))
        finally:
            await stream.aclose()

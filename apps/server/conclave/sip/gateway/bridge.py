"""Joins the relay as one call's participant, and carries its audio both ways."""

import asyncio
from collections import deque

from livekit import rtc

from conclave.common.coroutines import run_until_first_completes
from conclave.meetings.relay_client import connect_to_microphones
from conclave.sip.gateway.audio import FRAME_MS, SAMPLE_RATE, CallAudio
from conclave.sip.gateway.user_agent import UserAgent
from conclave.speech.agent.interpretation import play_clip

# Frames beyond this are dropped, which bounds the delay.
MAX_QUEUED_FRAME_COUNT = 10
MUTE_KEY = "*"


async def bridge_call(user_agent: UserAgent, relay_token: str) -> None:
    """Returns when the relay disconnects the participant."""
    room = rtc.Room()
    source = rtc.AudioSource(SAMPLE_RATE, 1, queue_size_ms=MAX_QUEUED_FRAME_COUNT * FRAME_MS)
    microphone = rtc.LocalAudioTrack.create_audio_track("microphone", source)
    disconnection = asyncio.Event()
    players: dict[str, asyncio.Task[None]] = {}

    def start_player(track: rtc.Track, publication: rtc.TrackPublication, _: object) -> None:
        stop_player(track, publication, _)
        players[publication.sid] = asyncio.create_task(_play_track(track, user_agent.audio))

    def stop_player(track: rtc.Track, publication: rtc.TrackPublication, _: object) -> None:
        if player := players.pop(publication.sid, None):
            player.cancel()

    room.on("track_subscribed", start_player)
    room.on("track_unsubscribed", stop_player)
    room.on("disconnected", lambda reason: disconnection.set())
    try:
        await connect_to_microphones(room, relay_token)
        options = rtc.TrackPublishOptions(source=rtc.TrackSource.SOURCE_MICROPHONE)
        publication = await room.local_participant.publish_track(microphone, options)
        await run_until_first_completes(
            disconnection.wait(),
            _send_caller_audio(user_agent.audio, source),
            _handle_mute_key(user_agent, microphone, publication),
        )
    finally:
        room.off("track_subscribed", start_player)
        for player in players.values():
            player.cancel()
        await room.disconnect()
        await source.aclose()


async def _play_track(track: rtc.Track, audio: CallAudio) -> None:
    stream = rtc.AudioStream(track, sample_rate=SAMPLE_RATE, frame_size_ms=FRAME_MS)
    frames: deque[bytes] = deque(maxlen=MAX_QUEUED_FRAME_COUNT)
    try:
        with audio.mix_input(frames):
            async for event in stream:
                frames.append(bytes(event.frame.data))
    finally:
        await stream.aclose()


async def _send_caller_audio(audio: CallAudio, source: rtc.AudioSource) -> None:
    frames: asyncio.Queue[bytes] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)

    def enqueue_frame(frame: bytes) -> None:
        if not frames.full():
            frames.put_nowait(frame)

    audio.on_frame = enqueue_frame
    while True:
        await play_clip(source, await frames.get())


async def _handle_mute_key(
    user_agent: UserAgent, microphone: rtc.LocalAudioTrack, publication: rtc.TrackPublication
) -> None:
    """Without this, a system that the host has muted could never speak again."""
    while True:
        if await user_agent.read_key() != MUTE_KEY:
            continue
        if publication.muted:
            microphone.unmute()
        else:
            microphone.mute()

"""A room device for development. It uses only the device API and the relay, as firmware would."""

import argparse
import asyncio
import itertools
import logging
import os
import sys
import time
from typing import Any

import httpx
import numpy as np
import segno
from livekit import rtc

from conclave.common.coroutines import run_until_first_completes, wait_for_termination_signal
from dev.environment import ROOM_DEVICE_KEY

HEARTBEAT_INTERVAL_SECONDS = 2
CODE_REFRESH_SECONDS = 4 * 60
SAMPLE_RATE = 48_000
BEEP_HZ = 660
BEEP_INTERVAL_SECONDS = 2
VIDEO_WIDTH, VIDEO_HEIGHT, FRAME_RATE = 640, 360, 10


def show_line(text: str) -> None:
    sys.stdout.write(f"{text}\n")
    sys.stdout.flush()


async def post_request(client: httpx.AsyncClient, path: str) -> dict[str, Any]:
    return (await client.post(f"/device-api/{path}")).raise_for_status().json()


async def show_pairing_code(client: httpx.AsyncClient, device: dict[str, Any]) -> None:
    pairing_code = await post_request(client, "pairing-codes")
    code = pairing_code["code"]
    segno.make(pairing_code["qr_content"]).terminal(compact=True)
    show_line(f"{device['name']}, paired with {device['paired_by_name'] or 'nobody'}")
    show_line(f"Pairing code: {code[:4]}-{code[4:]}")
    show_line(f"QR content: {pairing_code['qr_content']}")


async def send_test_pattern(room: rtc.Room) -> None:
    source = rtc.VideoSource(VIDEO_WIDTH, VIDEO_HEIGHT)
    await room.local_participant.publish_track(
        rtc.LocalVideoTrack.create_video_track("camera", source),
        rtc.TrackPublishOptions(source=rtc.TrackSource.SOURCE_CAMERA),
    )
    colors = np.array([(*rgb, 255) for rgb in itertools.product((200, 40), repeat=3)], np.uint8)
    row = np.repeat(colors, VIDEO_WIDTH // len(colors), axis=0)
    for offset in itertools.count(step=4):
        pixels = np.roll(row, offset, axis=0).tobytes() * VIDEO_HEIGHT
        frame = rtc.VideoFrame(VIDEO_WIDTH, VIDEO_HEIGHT, rtc.VideoBufferType.RGBA, pixels)
        source.capture_frame(frame)
        await asyncio.sleep(1 / FRAME_RATE)


async def send_beeps(room: rtc.Room) -> None:
    source = rtc.AudioSource(SAMPLE_RATE, num_channels=1)
    await room.local_participant.publish_track(
        rtc.LocalAudioTrack.create_audio_track("microphone", source),
        rtc.TrackPublishOptions(source=rtc.TrackSource.SOURCE_MICROPHONE),
    )
    times = np.arange(BEEP_INTERVAL_SECONDS * SAMPLE_RATE) / SAMPLE_RATE
    samples = (4000 * np.sin(2 * np.pi * BEEP_HZ * times) * (times < 0.2)).astype(np.int16)
    while True:
        await source.capture_frame(rtc.AudioFrame(samples.tobytes(), SAMPLE_RATE, 1, len(samples)))


async def attend_meeting(client: httpx.AsyncClient, title: str) -> None:
    """Returns when the relay disconnects the device, as it does on stop, removal and end."""
    credentials = await post_request(client, "connect")
    room = rtc.Room()
    disconnection = asyncio.Event()
    room.on("disconnected", lambda reason: disconnection.set())
    room.on("track_subscribed", lambda track, _, sender: show_line(f"Receiving {sender.name}"))
    await room.connect(credentials["url"], credentials["token"])
    show_line(f"Joined {title}")
    try:
        await run_until_first_completes(
            disconnection.wait(), send_heartbeats(client), send_test_pattern(room), send_beeps(room)
        )
    finally:
        await room.disconnect()
        show_line(f"Left {title}")


async def send_heartbeats(client: httpx.AsyncClient) -> None:
    while True:
        await post_request(client, "heartbeat")
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)


async def run_device(server_url: str, key: str) -> None:
    headers = {"Authorization": f"Bearer {key}"}
    paired_at, code_refresh_time = None, 0.0
    async with httpx.AsyncClient(base_url=server_url, headers=headers, timeout=15) as client:
        while True:
            try:
                device = await post_request(client, "heartbeat")
                if device["paired_at"] != paired_at or time.monotonic() >= code_refresh_time:
                    await show_pairing_code(client, device)
                    paired_at = device["paired_at"]
                    code_refresh_time = time.monotonic() + CODE_REFRESH_SECONDS
                participant = device["participant"]
                if participant and participant["state"] == "admitted":
                    await attend_meeting(client, participant["meeting_title"])
            except (httpx.HTTPError, rtc.ConnectError) as error:
                show_line(f"Retrying after {type(error).__name__}: {error}")
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--server", default=os.environ["PUBLIC_URL"], help="The server's URL.")
    parser.add_argument("--key", default=ROOM_DEVICE_KEY, help="A device key from the console.")
    arguments = parser.parse_args()
    logging.getLogger("livekit").setLevel(logging.CRITICAL)
    device = run_device(arguments.server, arguments.key)
    asyncio.run(run_until_first_completes(device, wait_for_termination_signal()))


if __name__ == "__main__":
    main()

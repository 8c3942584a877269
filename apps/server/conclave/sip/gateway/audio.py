"""One call's audio, as mono 16-bit PCM that baresip reads and writes through two named pipes."""

import asyncio
import fcntl
import os
import time
from collections import deque
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from io import FileIO
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

SAMPLE_RATE = 48_000
FRAME_MS = 20
FRAME_SAMPLE_COUNT = SAMPLE_RATE * FRAME_MS // 1000
FRAME_BYTES = FRAME_SAMPLE_COUNT * 2
# baresip keeps the incoming pipe full, so its capacity is added to the delay.
INCOMING_PIPE_BYTES = 2 * FRAME_BYTES
OUTGOING_PIPE_BYTES = 8 * FRAME_BYTES


class CallAudio:
    def __init__(self, directory: Path) -> None:
        self.incoming_path = directory / "incoming"
        self.outgoing_path = directory / "outgoing"
        # Receives the caller's audio, which is discarded while this is `None`.
        self.on_frame: Callable[[bytes], None] | None = None
        self._inputs: dict[int, deque[bytes]] = {}

    @contextmanager
    def mix_input(self, frames: deque[bytes]) -> Iterator[None]:
        """Plays what `frames` holds to the caller, mixed with the other inputs."""
        self._inputs[id(frames)] = frames
        try:
            yield
        finally:
            del self._inputs[id(frames)]

    async def play_clip(self, clip: bytes) -> None:
        offsets = range(0, len(clip), FRAME_BYTES)
        frames = deque(clip[offset : offset + FRAME_BYTES] for offset in offsets)
        with self.mix_input(frames):
            await asyncio.sleep(len(frames) * FRAME_MS / 1000)

    def mix_next_frame(self) -> bytes:
        mix = np.zeros(FRAME_SAMPLE_COUNT, np.int32)
        for frames in filter(None, self._inputs.values()):
            samples = np.frombuffer(frames.popleft(), np.int16)
            mix[: len(samples)] += samples
        return mix.clip(-32768, 32767).astype(np.int16).tobytes()

    async def transfer_frames(self, incoming_pipe: FileIO, outgoing_pipe: FileIO) -> None:
        """Acts as the sound card's clock: baresip's audio threads block on the pipes."""
        next_frame_time = time.monotonic()
        while True:
            # Without a call the pipes are full or empty, and both operations return `None`.
            outgoing_pipe.write(self.mix_next_frame())
            frame = incoming_pipe.read(FRAME_BYTES)
            if frame and self.on_frame:
                self.on_frame(frame)
            next_frame_time += FRAME_MS / 1000
            await asyncio.sleep(next_frame_time - time.monotonic())


@asynccontextmanager
async def open_call_audio() -> AsyncIterator[CallAudio]:
    with TemporaryDirectory() as directory:
        audio = CallAudio(Path(directory))
        with (
            _create_pipe(audio.incoming_path, INCOMING_PIPE_BYTES) as incoming_pipe,
            _create_pipe(audio.outgoing_path, OUTGOING_PIPE_BYTES) as outgoing_pipe,
        ):
            transfer = asyncio.create_task(audio.transfer_frames(incoming_pipe, outgoing_pipe))
            try:
                yield audio
            finally:
                transfer.cancel()


def _create_pipe(path: Path, capacity_bytes: int) -> FileIO:
    os.mkfifo(path, 0o600)
    # With both ends open here, baresip's own open() never blocks.
    pipe = FileIO(os.open(path, os.O_RDWR | os.O_NONBLOCK), "r+")
    fcntl.fcntl(pipe, fcntl.F_SETPIPE_SZ, capacity_bytes)
    return pipe

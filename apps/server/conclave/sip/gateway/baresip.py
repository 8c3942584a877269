"""Runs baresip and talks to its ctrl_tcp module, which exchanges JSON in netstrings."""

import asyncio
import json
import os
import secrets
from collections import deque
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from subprocess import DEVNULL
from tempfile import TemporaryDirectory
from typing import Any

ALSA_CONFIG_PATH = Path(__file__).with_name("alsa.conf")
BARESIP_CONFIG_PATH = Path(__file__).with_name("baresip.conf")
TIMEOUT_SECONDS = 20
CONNECT_INTERVAL_SECONDS = 0.1

Message = dict[str, Any]


class BaresipError(Exception):
    """baresip exited, or refused a command."""


@dataclass(frozen=True)
class BaresipOptions:
    address: str
    sip_port: int
    control_port: int
    # Lines that take precedence over those of baresip.conf.
    extra_config: str = ""


class Baresip:
    def __init__(
        self, options: BaresipOptions, idle_aor: str, writer: asyncio.StreamWriter
    ) -> None:
        self.options = options
        # A user agent that takes no calls. baresip needs one that is never deleted.
        self.idle_aor = idle_aor
        # By the address of record (AOR) of the user agent that the event belongs to.
        self.event_handlers: dict[str, Callable[[Message], None]] = {}
        self.disconnection = asyncio.Event()
        self._writer = writer
        self._pending_responses: deque[asyncio.Future[Message]] = deque()
        self._lock = asyncio.Lock()

    async def run_commands(self, *commands: str) -> None:
        """Sends `commands` in one segment, so that baresip handles no SIP message between them."""
        async with self._lock, asyncio.timeout(TIMEOUT_SECONDS):
            responses: list[asyncio.Future[Message]] = [asyncio.Future() for _ in commands]
            self._pending_responses.extend(responses)
            self._writer.write(b"".join(map(_encode_command, commands)))
            if self.disconnection.is_set():
                raise BaresipError("baresip closed the control connection.")
            await asyncio.wait(responses)
        for command, response in zip(commands, responses, strict=True):
            if not response.result()["ok"]:
                raise BaresipError(f"baresip refused the command {command.split()[0]}.")

    async def read_messages(self, reader: asyncio.StreamReader) -> None:
        try:
            with suppress(asyncio.IncompleteReadError):
                while True:
                    self._dispatch_message(await _read_message(reader))
        finally:
            self.disconnection.set()

    def _dispatch_message(self, message: Message) -> None:
        if message.get("response"):
            self._pending_responses.popleft().set_result(message)
        elif handler := self.event_handlers.get(message.get("accountaor", "")):
            handler(message)


@asynccontextmanager
async def run_baresip(options: BaresipOptions) -> AsyncIterator[Baresip]:
    idle_aor = f"sip:{secrets.token_hex(16)}@{options.address}"
    with TemporaryDirectory() as directory:
        Path(directory, "config").write_text(_format_config(options))
        Path(directory, "accounts").write_text(f"<{idle_aor}>;regint=0\n")
        process = await asyncio.create_subprocess_exec(
            *("baresip", "-4", "-f", directory),
            env={"PATH": os.environ["PATH"], "ALSA_CONFIG_PATH": str(ALSA_CONFIG_PATH)},
            # baresip logs every key that a caller presses, which would disclose PINs.
            stdin=DEVNULL,
            stdout=DEVNULL,
        )
        try:
            reader, writer = await _connect_to_control_port(process, options)
            baresip = Baresip(options, idle_aor, writer)
            reader_task = asyncio.create_task(baresip.read_messages(reader))
            try:
                yield baresip
            finally:
                reader_task.cancel()
                writer.close()
        finally:
            if process.returncode is None:
                process.kill()
            await process.wait()


def _format_config(options: BaresipOptions) -> str:
    lines = [
        options.extra_config,
        f"net_interface {options.address}",
        f"sip_listen {options.address}:{options.sip_port}",
        f"ctrl_tcp_listen 127.0.0.1:{options.control_port}",
        BARESIP_CONFIG_PATH.read_text(),
    ]
    return "\n".join(lines)


async def _connect_to_control_port(
    process: asyncio.subprocess.Process, options: BaresipOptions
) -> tuple[asyncio.StreamReader, asyncio.StreamWriter]:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while process.returncode is None:
            try:
                return await asyncio.open_connection("127.0.0.1", options.control_port)
            except ConnectionRefusedError:
                await asyncio.sleep(CONNECT_INTERVAL_SECONDS)
    raise BaresipError(
        f"baresip exited with status {process.returncode}. {options.address} must be a local"
        f" address, with the ports {options.sip_port} and {options.sip_port + 1} free."
    )


def _encode_command(command: str) -> bytes:
    payload = json.dumps({"command": command}).encode()
    return b"%d:%b," % (len(payload), payload)


async def _read_message(reader: asyncio.StreamReader) -> Message:
    length = int((await reader.readuntil(b":"))[:-1])
    payload = (await reader.readexactly(length + 1))[:-1]
    # Events quote a caller's headers, which can hold any bytes.
    return json.loads(payload.decode(errors="replace"), strict=False)

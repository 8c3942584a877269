"""A baresip user agent that exists for one call, with audio devices of its own."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from conclave.sip.gateway.audio import CallAudio, open_call_audio
from conclave.sip.gateway.baresip import Baresip, Message


class UserAgent:
    def __init__(self, baresip: Baresip, aor: str, audio: CallAudio) -> None:
        self.audio = audio
        self.peer_uri = ""
        self.call_end = asyncio.Event()
        self._baresip = baresip
        self._aor = aor
        self._invitation = asyncio.Event()
        self._establishment = asyncio.Event()
        self._keys: asyncio.Queue[str] = asyncio.Queue()

    async def answer_next_call(self) -> None:
        await self._invitation.wait()
        await self._establish_call("accept")

    async def dial_uri(self, uri: str) -> None:
        await self._establish_call(f"dial {uri}")

    async def read_key(self) -> str:
        return await self._keys.get()

    def handle_event(self, event: Message) -> None:
        match event["type"]:
            case "CALL_INCOMING":
                self.peer_uri = event["peeruri"]
                self._invitation.set()
            case "CALL_ESTABLISHED":
                self._establishment.set()
            case "CALL_DTMF_START":
                self._keys.put_nowait(event.get("param", ""))
            case "CALL_CLOSED" | "TRANSFER":
                self.call_end.set()

    async def _establish_call(self, command: str) -> None:
        await _run_menu_commands(self._baresip, f"uafind {self._aor}", command)
        await self._establishment.wait()


@asynccontextmanager
async def open_user_agent(baresip: Baresip, number: str) -> AsyncIterator[UserAgent]:
    """Leaving the context hangs up. baresip answers 404 for a number without a user agent."""
    aor = f"sip:{number}@{baresip.options.address}"
    # The audio outlives the user agent, because deleting one waits for its audio threads.
    async with open_call_audio() as audio:
        user_agent = UserAgent(baresip, aor, audio)
        baresip.event_handlers[aor] = user_agent.handle_event
        try:
            await _run_menu_commands(
                baresip,
                f"uanew Conclave <{aor}>;regint=0"
                f";audio_source=alsa,from_pipe:{audio.outgoing_path}"
                f";audio_player=alsa,to_pipe:{audio.incoming_path}",
            )
            yield user_agent
        finally:
            del baresip.event_handlers[aor]
            # baresip keeps a pointer to the selected user agent, so another is selected first.
            await _run_menu_commands(baresip, f"uafind {baresip.idle_aor}", f"uadel {aor}")


async def _run_menu_commands(baresip: Baresip, *commands: str) -> None:
    # While loaded, the menu module dials any address that a caller names in a REFER request.
    await baresip.run_commands("insmod menu.so", *commands, "rmmod menu.so")

"""One call on one line, from the invitation to the hang-up."""

import asyncio
from dataclasses import dataclass, field
from functools import cache

from conclave.common.coroutines import run_until_first_completes
from conclave.common.threads import run_in_thread
from conclave.meetings.exceptions import MeetingFull
from conclave.sip.gateway.baresip import Baresip
from conclave.sip.gateway.bridge import bridge_call
from conclave.sip.gateway.user_agent import UserAgent, open_user_agent
from conclave.sip.models import PIN_LENGTH, SipLine
from conclave.sip.services.calls import admit_call, check_pin
from conclave.speech.engines.registry import get_synthesizer

RING_TIMEOUT_SECONDS = 45
PIN_TIMEOUT_SECONDS = 30
MAX_PIN_ATTEMPT_COUNT = 3

PIN_PROMPT = "Please enter the six digit pin."
WRONG_PIN_PROMPT = "That pin is not correct."
MEETING_FULL_PROMPT = "The meeting is full."
TRANSCRIPTION_PROMPT = "This meeting is being transcribed."


@dataclass(frozen=True)
class LineFlags:
    """What the supervisor has learnt from the database about a running call."""

    # Set instead of cancelling the call's task, which could interrupt its hang-up.
    stop_request: asyncio.Event = field(default_factory=asyncio.Event)
    transcription: asyncio.Event = field(default_factory=asyncio.Event)


async def serve_call(baresip: Baresip, line: SipLine, flags: LineFlags) -> None:
    async with open_user_agent(baresip, line.number) as user_agent:
        await run_until_first_completes(
            _connect_call(user_agent, line, flags),
            user_agent.call_end.wait(),
            flags.stop_request.wait(),
        )


async def _connect_call(user_agent: UserAgent, line: SipLine, flags: LineFlags) -> None:
    if not await _authorise_call(user_agent, line):
        return
    try:
        credentials = await run_in_thread(admit_call, line=line, peer_uri=user_agent.peer_uri)
    except MeetingFull:
        await _play_prompt(user_agent, MEETING_FULL_PROMPT)
        return
    if credentials:
        announcement = asyncio.create_task(_announce_transcription(user_agent, flags))
        try:
            await bridge_call(user_agent, credentials.token)
        finally:
            announcement.cancel()


async def _announce_transcription(user_agent: UserAgent, flags: LineFlags) -> None:
    await flags.transcription.wait()
    await _play_prompt(user_agent, TRANSCRIPTION_PROMPT)


async def _authorise_call(user_agent: UserAgent, line: SipLine) -> bool:
    """Returns whether the line's system answered, or a caller entered the line's PIN."""
    try:
        if line.system:
            await asyncio.wait_for(user_agent.dial_uri(line.system.uri), RING_TIMEOUT_SECONDS)
            return True
        await user_agent.answer_next_call()
        for _ in range(MAX_PIN_ATTEMPT_COUNT):
            pin = await asyncio.wait_for(_request_pin(user_agent), PIN_TIMEOUT_SECONDS)
            if await run_in_thread(check_pin, line=line, pin=pin):
                return True
            await _play_prompt(user_agent, WRONG_PIN_PROMPT)
    except TimeoutError:
        return False
    return False


async def _request_pin(user_agent: UserAgent) -> str:
    prompt = asyncio.create_task(_play_prompt(user_agent, PIN_PROMPT))
    pin = ""
    try:
        while len(pin) < PIN_LENGTH:
            key = await user_agent.read_key()
            pin = pin + key if key.isdigit() else ""
    finally:
        prompt.cancel()
    return pin


async def _play_prompt(user_agent: UserAgent, text: str) -> None:
    await user_agent.audio.play_clip(await asyncio.to_thread(_synthesize_prompt, text))


@cache
def _synthesize_prompt(text: str) -> bytes:
    return get_synthesizer().synthesize_speech(text, "en")

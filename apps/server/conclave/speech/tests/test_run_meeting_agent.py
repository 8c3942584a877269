import asyncio
import signal

import pytest
from django.core.management import call_command

from conclave.speech.management.commands import run_meeting_agent


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_termination_signal_waits_for_agent_cleanup(monkeypatch, signal_number):
    cleanup = asyncio.Event()

    async def run_agent(*, max_meeting_count):
        asyncio.get_running_loop().call_soon(signal.raise_signal, signal_number)
        try:
            await asyncio.Event().wait()
        finally:
            await asyncio.sleep(0)
            cleanup.set()

    monkeypatch.setattr(run_meeting_agent, "run_agent", run_agent)

    call_command("run_meeting_agent")

    assert cleanup.is_set()

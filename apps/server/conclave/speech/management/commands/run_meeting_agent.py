import asyncio
import logging
import signal
from argparse import ArgumentParser
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Any

from django.core.management.base import BaseCommand

from conclave.speech.agent.supervisor import run_agent

# Each speaker can block a thread on a slow engine, and lease renewal must still find one.
THREAD_COUNT = 128


class Command(BaseCommand):
    help = "Provides captions, interpretation and transcripts to meetings that have an AI flag on."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--max-meetings", type=int, default=4, help="How many meetings this process serves."
        )

    def handle(self, *args: Any, max_meetings: int, **options: Any) -> None:
        # libwebrtc logs routine negotiation as errors. Real failures arrive as exceptions.
        logging.getLogger("livekit").setLevel(logging.CRITICAL)
        asyncio.run(_run_until_terminated(max_meetings))


async def _run_until_terminated(max_meeting_count: int) -> None:
    loop = asyncio.get_running_loop()
    loop.set_default_executor(ThreadPoolExecutor(THREAD_COUNT))
    agent = asyncio.create_task(run_agent(max_meeting_count=max_meeting_count))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        loop.add_signal_handler(signal_number, agent.cancel)
    with suppress(asyncio.CancelledError):
        await agent

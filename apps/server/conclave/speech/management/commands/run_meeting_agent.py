import asyncio
import logging
from argparse import ArgumentParser
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from django.core.management.base import BaseCommand

from conclave.common.coroutines import run_until_first_completes, wait_for_termination_signal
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
    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(THREAD_COUNT))
    await run_until_first_completes(
        run_agent(max_meeting_count=max_meeting_count), wait_for_termination_signal()
    )

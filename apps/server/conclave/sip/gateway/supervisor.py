"""Keeps one task running for each line that the database permits."""

import asyncio
import logging
from dataclasses import dataclass

from django.db import DatabaseError
from redis import RedisError

from conclave.common.threads import run_in_thread
from conclave.sip.gateway.baresip import Baresip, BaresipError, BaresipOptions, run_baresip
from conclave.sip.gateway.call import LineFlags, serve_call
from conclave.sip.heartbeat import send_heartbeat
from conclave.sip.models import SipLine
from conclave.sip.services.calls import end_call

POLL_INTERVAL_SECONDS = 0.5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LineWorker:
    task: asyncio.Task[None]
    flags: LineFlags


async def run_gateway(options: BaresipOptions, *, public_host: str) -> None:
    """Serves lines until cancelled. Raises `BaresipError` if baresip exits."""
    workers: dict[int, LineWorker] = {}
    async with run_baresip(options) as baresip:
        try:
            while not baresip.disconnection.is_set():
                try:
                    await _update_workers(baresip, workers)
                    await run_in_thread(send_heartbeat, public_host)
                except (DatabaseError, RedisError):
                    logger.exception("Reading SIP lines or sending the heartbeat failed.")
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        finally:
            for worker in workers.values():
                worker.flags.stop_request.set()
            await asyncio.gather(*(worker.task for worker in workers.values()))
    raise BaresipError("baresip closed the control connection.")


async def _update_workers(baresip: Baresip, workers: dict[int, LineWorker]) -> None:
    # Before the query, so that a finished call's line is never served again from a stale row.
    for line_id in [line_id for line_id, worker in workers.items() if worker.task.done()]:
        del workers[line_id]
    permitted_lines = SipLine.objects.permitted().select_related("meeting", "system")
    lines = await run_in_thread(permitted_lines.in_bulk)
    for line_id in workers.keys() - lines.keys():
        workers[line_id].flags.stop_request.set()
    for line in lines.values():
        if line.id not in workers:
            flags = LineFlags()
            task = asyncio.create_task(_serve_line(baresip, line, flags))
            workers[line.id] = LineWorker(task, flags)
        if line.meeting.is_ai_enabled:
            workers[line.id].flags.transcription.set()
        else:
            workers[line.id].flags.transcription.clear()


async def _serve_line(baresip: Baresip, line: SipLine, flags: LineFlags) -> None:
    try:
        try:
            # A line that is already connected lost its call, for example in a restart.
            if line.state == SipLine.State.WAITING:
                await serve_call(baresip, line, flags)
        finally:
            await run_in_thread(end_call, line)
    except Exception:
        logger.exception("SIP line %s of meeting %s failed.", line.id, line.meeting_id)

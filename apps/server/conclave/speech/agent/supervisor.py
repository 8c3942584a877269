import asyncio
import logging
from uuid import UUID, uuid4

from django.db import DatabaseError

from conclave.common.threads import run_in_thread
from conclave.meetings.models import Meeting
from conclave.speech.agent.leases import claim_meeting, release_lease, report_status
from conclave.speech.agent.session import POLL_INTERVAL_SECONDS, AgentSession
from conclave.speech.models import FeatureStatus

RETRY_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


async def run_agent(*, max_meeting_count: int) -> None:
    """Claims and serves meetings until cancelled. One claim per poll spreads them over agents."""
    agent_id = uuid4()
    sessions: set[asyncio.Task[None]] = set()
    try:
        while True:
            if len(sessions) < max_meeting_count and (meeting := await _claim_meeting(agent_id)):
                session = asyncio.create_task(_serve_meeting(agent_id, meeting))
                sessions.add(session)
                session.add_done_callback(sessions.discard)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    finally:
        for session in sessions:
            session.cancel()
        await asyncio.gather(*sessions, return_exceptions=True)


async def _claim_meeting(agent_id: UUID) -> Meeting | None:
    try:
        return await run_in_thread(claim_meeting, agent_id=agent_id)
    except DatabaseError:
        logger.exception("Claiming a meeting failed.")
        return None


async def _serve_meeting(agent_id: UUID, meeting: Meeting) -> None:
    try:
        await AgentSession(agent_id=agent_id, meeting=meeting).run()
    except Exception:
        logger.exception("The agent failed in meeting %s.", meeting.id)
        await run_in_thread(
            report_status, meeting_id=meeting.id, transcription_status=FeatureStatus.UNAVAILABLE
        )
        await asyncio.sleep(RETRY_DELAY_SECONDS)
    finally:
        await run_in_thread(release_lease, agent_id=agent_id, meeting_id=meeting.id)

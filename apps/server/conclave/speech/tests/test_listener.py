from types import SimpleNamespace
from unittest.mock import AsyncMock, MagicMock, Mock
from uuid import uuid4

import numpy as np
import pytest
from livekit import rtc

from conclave.common.threads import run_in_thread
from conclave.speech.agent.leases import claim_meeting
from conclave.speech.agent.listener import MAX_BACKLOG_SECONDS, SpeakerListener
from conclave.speech.engines.protocols import EngineError
from conclave.speech.models import AgentLease, TranscriptSegment
from conclave.speech.tests.audio import FRAME_SAMPLES, generate_syllables


@pytest.fixture
def listen_to_speech(transactional_db, speaker, monkeypatch):
    claim_meeting(agent_id=uuid4())

    async def listen(*, seconds):
        frames = generate_syllables(seconds).astype(np.int16).reshape(-1, FRAME_SAMPLES)
        stream = MagicMock(aclose=AsyncMock())
        stream.__aiter__.return_value = [SimpleNamespace(frame=frame) for frame in frames]
        monkeypatch.setattr(rtc, "AudioStream", Mock(return_value=stream))
        await SpeakerListener(Mock(), speaker, Mock()).close()

    return listen


async def test_sentence_in_progress_is_kept_when_the_track_ends(listen_to_speech):
    await listen_to_speech(seconds=3)

    assert (await run_in_thread(TranscriptSegment.objects.get)).text == "Final"


async def test_failing_engine_marks_transcription_unavailable(listen_to_speech, engines):
    engines.transcriber.start_recognition.side_effect = EngineError

    await listen_to_speech(seconds=3)

    assert (await run_in_thread(AgentLease.objects.get)).transcription_status == "unavailable"


async def test_full_backlog_marks_transcription_unavailable(listen_to_speech):
    await listen_to_speech(seconds=MAX_BACKLOG_SECONDS + 1)

    assert (await run_in_thread(AgentLease.objects.get)).transcription_status == "unavailable"

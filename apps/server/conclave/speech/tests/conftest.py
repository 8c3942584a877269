from types import SimpleNamespace

import pytest

from conclave.meetings.tests.factories import LiveMeetingFactory, ParticipantFactory
from conclave.speech.engines import registry
from conclave.speech.tests import fakes


@pytest.fixture(autouse=True)
def engines(monkeypatch, settings):
    fake_engines = SimpleNamespace(
        transcriber=fakes.create_fake_transcriber(),
        translator=fakes.create_fake_translator(),
        synthesizer=fakes.create_fake_synthesizer(),
    )
    engines_by_path = {
        settings.SPEECH_TRANSCRIBER: fake_engines.transcriber,
        settings.SPEECH_TRANSLATOR: fake_engines.translator,
        settings.SPEECH_SYNTHESIZER: fake_engines.synthesizer,
    }
    monkeypatch.setattr(registry, "_load_engine", engines_by_path.get)
    return fake_engines


@pytest.fixture
def meeting(user):
    return LiveMeetingFactory(host=user, ai_captions=True, ai_interpretation=True, ai_minutes=True)


@pytest.fixture
def speaker(meeting, device):
    return ParticipantFactory(meeting=meeting, user=device.user, device=device)

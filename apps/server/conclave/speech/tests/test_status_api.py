from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from conclave.meetings.models import Meeting
from conclave.speech.agent.leases import claim_meeting, report_status


@pytest.fixture
def get_status(api_client, meeting, speaker):
    return lambda: api_client.get(f"/meetings/{meeting.id}/speech").json()


def test_status_is_starting_just_after_ai_is_turned_on(get_status):
    assert get_status()["transcription"] == "starting"


def test_status_is_unavailable_when_no_agent_comes(get_status):
    Meeting.objects.update(updated_at=timezone.now() - timedelta(minutes=1))

    assert get_status()["transcription"] == "unavailable"


@pytest.mark.parametrize("transcription_status", ["available", "unavailable"])
def test_interpretation_depends_on_transcription(get_status, meeting, transcription_status):
    claim_meeting(agent_id=uuid4())

    report_status(meeting_id=meeting.id, transcription_status=transcription_status)

    assert get_status()["interpretation"] == transcription_status


def test_coverage_lists_only_what_the_engines_reach(anonymous_client):
    assert anonymous_client.get("/speech/languages").json() == {
        "spoken_languages": ["en"],
        "caption_languages": ["en", "fr"],
        "interpretation_languages": ["en", "fr"],
    }

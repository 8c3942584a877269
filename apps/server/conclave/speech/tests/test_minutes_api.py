from unittest.mock import Mock

import pytest

from conclave.meetings import relay
from conclave.meetings.authentication import issue_guest_token
from conclave.meetings.models import Meeting
from conclave.meetings.tests.factories import GuestFactory
from conclave.speech.models import Minutes
from conclave.speech.tests.factories import TranscriptSegmentFactory


@pytest.fixture
def end_meeting(api_client, meeting, speaker, monkeypatch):
    monkeypatch.setattr(relay, "delete_room", Mock())
    return lambda: api_client.post(f"/meetings/{meeting.id}/end")


def get_minutes_as_guest(client, guest):
    headers = {"Authorization": f"Bearer {issue_guest_token(guest)}"}
    return client.get(f"/meetings/{guest.meeting_id}/minutes", headers=headers)


def test_point_has_speaker_and_time(api_client, meeting, speaker, end_meeting):
    TranscriptSegmentFactory(speaker=speaker, start_sec=75.4)
    end_meeting()

    [point] = api_client.get(f"/meetings/{meeting.id}/minutes").json()["points"]

    assert (point["speaker_name"], point["at_sec"]) == (speaker.display_name, 75)


def test_silent_meeting_has_ready_minutes_without_points(api_client, meeting, end_meeting):
    end_meeting()

    body = api_client.get(f"/meetings/{meeting.id}/minutes").json()

    assert (body["status"], body["points"]) == ("ready", [])


def test_meeting_with_minutes_off_has_none(api_client, meeting, end_meeting):
    Meeting.objects.update(ai_minutes=False)
    end_meeting()

    assert api_client.get(f"/meetings/{meeting.id}/minutes").status_code == 404


def test_guest_reads_their_own_language(anonymous_client, meeting, end_meeting):
    guest = GuestFactory(meeting=meeting, caption_lang="fr")
    end_meeting()

    assert get_minutes_as_guest(anonymous_client, guest).json()["lang"] == "fr"


@pytest.mark.parametrize("fields", [{"is_waiting": True}, {"state": "removed"}])
def test_unadmitted_or_removed_guest_cannot_read(anonymous_client, meeting, end_meeting, fields):
    guest = GuestFactory(meeting=meeting, **fields)
    end_meeting()

    assert get_minutes_as_guest(anonymous_client, guest).status_code == 404


def test_failed_minutes_can_be_retried(api_client, meeting, speaker):
    Minutes.objects.create(meeting=meeting, status="failed")

    api_client.post(f"/meetings/{meeting.id}/minutes/retry")

    assert Minutes.objects.get().status == "ready"

from datetime import timedelta

import pytest
from django.utils import timezone

from conclave.common.tests.client import get_error_code
from conclave.meetings.models import Meeting
from conclave.meetings.services.hosting import remove_participant
from conclave.meetings.tests.factories import LiveMeetingFactory, MeetingFactory, ParticipantFactory
from conclave.meetings.tests.helpers import reload_row, update_row


@pytest.fixture
def request_cast(api_client, paired_device):
    url = f"/room-devices/{paired_device.id}/cast"
    return lambda meeting: api_client.put(url, {"meeting_id": meeting.id})


def test_start_creates_a_live_meeting_with_the_device(api_client, user, paired_device):
    api_client.post(f"/room-devices/{paired_device.id}/start", {"title": "Briefing"})

    meeting = Meeting.objects.get(host=user, state="live", title="Briefing")
    assert meeting.participants.get(kind="room_device").state == "admitted"


def test_start_on_an_offline_device_creates_no_meeting(api_client, paired_device):
    update_row(paired_device, last_seen_at=timezone.now() - timedelta(minutes=1))

    response = api_client.post(f"/room-devices/{paired_device.id}/start", {"title": "Briefing"})

    assert get_error_code(response) == "room_device_offline"
    assert not Meeting.objects.exists()


def test_e2ee_meeting_is_neither_cast_nor_started(request_cast, user):
    meeting = MeetingFactory(host=user, e2ee=True)

    assert get_error_code(request_cast(meeting)) == "equipment_unavailable_with_e2ee"
    assert reload_row(meeting).state == "scheduled"


@pytest.mark.parametrize(
    ("waiting_room", "expected_state"), [(False, "admitted"), (True, "awaiting_approval")]
)
def test_invitee_cast_follows_the_waiting_room(request_cast, user, waiting_room, expected_state):
    meeting = LiveMeetingFactory(waiting_room=waiting_room)
    meeting.invitees.add(user)

    assert request_cast(meeting).json()["participant"]["state"] == expected_state


def test_invitee_cannot_start_a_meeting_by_casting(request_cast, user):
    meeting = MeetingFactory()
    meeting.invitees.add(user)

    assert get_error_code(request_cast(meeting)) == "meeting_not_started"


def test_uninvited_member_cannot_cast(request_cast):
    assert get_error_code(request_cast(LiveMeetingFactory())) == "meeting_not_found"


def test_removed_member_cannot_cast(request_cast, user):
    meeting = ParticipantFactory(user=user, state="removed").meeting
    meeting.invitees.add(user)

    assert get_error_code(request_cast(meeting)) == "participant_removed"


def test_removing_a_member_withdraws_their_device(request_cast, user, paired_device):
    member = ParticipantFactory(user=user)
    meeting = member.meeting
    request_cast(meeting)

    remove_participant(meeting_id=meeting.id, host=meeting.host, participant_id=member.id)

    assert reload_row(paired_device).participant.state == "withdrawn"


def test_repeated_cast_keeps_the_participant(request_cast, meeting, participant):
    assert request_cast(meeting).json()["participant"]["id"] == str(participant.id)


def test_casting_another_meeting_leaves_the_first(request_cast, user, participant):
    request_cast(LiveMeetingFactory(host=user))

    assert reload_row(participant).state == "withdrawn"


def test_stop_removes_the_device_from_the_relay(api_client, room_device, participant, fake_relay):
    api_client.delete(f"/room-devices/{room_device.id}/cast")

    fake_relay.remove_participant.assert_called_once_with(
        room_name=participant.meeting.room_name, identity=str(participant.id)
    )

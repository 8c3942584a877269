from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from conclave.common.tests.client import get_error_code
from conclave.meetings.tests.factories import GuestFactory
from conclave.meetings.tests.helpers import get_recipient_ids, reload_row, update_row


def join_meeting(client, meeting, **body):
    return client.post(f"/meetings/{meeting.id}/join", body)


def get_state(response):
    return response.json()["participant"]["state"]


def test_host_starts_meeting(api_client, meeting):
    update_row(meeting, state="scheduled", waiting_room=True)

    assert get_state(join_meeting(api_client, meeting)) == "admitted"
    assert reload_row(meeting).state == "live"


def test_start_admits_only_those_who_need_no_approval(api_client, meeting, published_events):
    update_row(meeting, state="scheduled")
    early_guest = GuestFactory(meeting=meeting, is_waiting=True, state="awaiting_start")
    GuestFactory(meeting=meeting, is_waiting=True)

    join_meeting(api_client, meeting)

    assert get_recipient_ids(published_events, "meeting.admit") == {str(early_guest.id)}


@pytest.mark.parametrize(("minutes", "expected_state"), [(9, "admitted"), (11, "awaiting_start")])
def test_invitee_starts_meeting_only_when_it_is_due(
    member_client, member_device, meeting, minutes, expected_state
):
    update_row(meeting, state="scheduled", start_at=timezone.now() + timedelta(minutes=minutes))
    meeting.invitees.add(member_device.user)

    assert get_state(join_meeting(member_client, meeting)) == expected_state


def test_non_invitee_needs_link_or_code(member_client, meeting):
    assert get_error_code(join_meeting(member_client, meeting)) == "meeting_not_found"


def test_link_is_accepted_in_upper_case(member_client, meeting):
    response = join_meeting(member_client, meeting, invite_token=meeting.invite_token.upper())

    assert get_state(response) == "admitted"


def test_non_invitee_of_e2ee_meeting_needs_approval(member_client, meeting):
    update_row(meeting, e2ee=True)

    response = join_meeting(member_client, meeting, invite_token=meeting.invite_token)

    assert get_state(response) == "awaiting_approval"


def test_denied_member_needs_approval_again(member_client, meeting, member):
    update_row(member, state="denied")

    response = join_meeting(member_client, meeting, invite_token=meeting.invite_token)

    assert get_state(response) == "awaiting_approval"


def test_removed_invitee_cannot_rejoin(member_client, meeting, member):
    meeting.invitees.add(member.user)
    update_row(member, state="removed")

    assert get_error_code(join_meeting(member_client, meeting)) == "participant_removed"


@pytest.mark.parametrize(
    ("meeting_fields", "is_screen_expected"),
    [({}, True), ({"screen_sharing_allowed": False}, False), ({"e2ee": True}, False)],
)
def test_relay_token_limits_screen_sharing(
    member_client, meeting, member, meeting_fields, is_screen_expected
):
    update_row(meeting, **meeting_fields)

    token = join_meeting(member_client, meeting).json()["relay"]["token"]

    grants = jwt.decode(token, options={"verify_signature": False})["video"]
    assert ("screen_share" in grants["canPublishSources"]) is is_screen_expected

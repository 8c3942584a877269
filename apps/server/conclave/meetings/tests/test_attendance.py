import pytest

from conclave.accounts.exceptions import TokenInvalid
from conclave.accounts.tokens import issue_tokens
from conclave.common.tests.client import get_error_code, get_field_errors
from conclave.meetings.authentication import authenticate_guest_socket, issue_guest_token
from conclave.meetings.models import CallQuality
from conclave.meetings.tests.factories import GuestFactory, LiveMeetingFactory
from conclave.meetings.tests.helpers import get_recipient_ids, reload_row, update_row

QUALITY_REPORT = {"rtt_ms": 42, "loss_pct": 1.5, "resolution": "720p"}


def get_roster_ids(client, meeting):
    return {row["id"] for row in client.get(f"/meetings/{meeting.id}/attendance").json()["roster"]}


def test_only_host_sees_waiting_room(api_client, member_client, meeting, host_participant, member):
    waiting_id = str(GuestFactory(meeting=meeting, is_waiting=True).id)

    assert waiting_id in get_roster_ids(api_client, meeting)
    assert waiting_id not in get_roster_ids(member_client, meeting)


@pytest.mark.parametrize("state", ["awaiting_approval", "withdrawn", "denied", "removed"])
def test_connect_gives_no_token_without_admission(create_guest_client, meeting, guest, state):
    update_row(guest, state=state)

    response = create_guest_client(guest).post(f"/meetings/{meeting.id}/connect")

    assert response.json()["relay"] is None


def test_connect_is_refused_after_end(create_guest_client, meeting, guest):
    update_row(meeting, state="ended")

    response = create_guest_client(guest).post(f"/meetings/{meeting.id}/connect")

    assert get_error_code(response) == "meeting_ended"


def test_guest_token_is_refused_for_another_meeting(create_guest_client, guest):
    response = create_guest_client(guest).post(f"/meetings/{LiveMeetingFactory().id}/connect")

    assert response.status_code == 404


def test_guest_token_is_refused_outside_meetings(create_guest_client, guest):
    assert create_guest_client(guest).get("/account").status_code == 401


def test_guest_socket_receives_only_its_own_events(guest):
    assert authenticate_guest_socket(issue_guest_token(guest)).recipient_ids == [str(guest.id)]


def test_access_token_is_not_a_guest_token(device):
    with pytest.raises(TokenInvalid):
        authenticate_guest_socket(issue_tokens(device).access_token)


def test_raised_hand_reaches_admitted_participants(
    create_guest_client, meeting, guest, member, published_events
):
    GuestFactory(meeting=meeting, is_waiting=True)

    create_guest_client(guest).patch(f"/meetings/{meeting.id}/attendance", {"is_hand_raised": True})

    expected_ids = {str(guest.id), str(member.device_id)}
    assert get_recipient_ids(published_events, "meeting.participant") == expected_ids
    assert reload_row(guest).is_hand_raised


def test_leaving_waiting_room_withdraws_request(create_guest_client, meeting):
    guest = GuestFactory(meeting=meeting, is_waiting=True)

    create_guest_client(guest).delete(f"/meetings/{meeting.id}/attendance")

    assert reload_row(guest).state == "withdrawn"


def test_quality_report_is_stored_for_organisation(member_client, meeting, member, organisation):
    member_client.post(f"/meetings/{meeting.id}/quality", QUALITY_REPORT)

    report = CallQuality.objects.get(**QUALITY_REPORT)
    assert (report.organisation, report.user) == (organisation, member.user)


def test_quality_report_over_100_percent_is_refused(member_client, meeting, member):
    body = {**QUALITY_REPORT, "loss_pct": 101}

    response = member_client.post(f"/meetings/{meeting.id}/quality", body)

    assert get_field_errors(response) == {"loss_pct": "max_value"}

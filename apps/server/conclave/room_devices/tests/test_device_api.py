import pytest
from livekit.api import TokenVerifier

from conclave.common.tests.client import get_error_code
from conclave.meetings.tests.helpers import reload_row, update_row


@pytest.mark.parametrize("path", ["heartbeat", "pairing-codes", "connect", "leave"])
@pytest.mark.parametrize("client_name", ["anonymous_client", "api_client"])
def test_device_api_requires_a_device_key(request, room_device, client_name, path):
    assert request.getfixturevalue(client_name).post(f"/device-api/{path}").status_code == 401


def test_member_api_refuses_a_device_key(device_client):
    assert device_client.get("/room-devices").status_code == 401


def test_heartbeat_marks_the_device_online(device_client, room_device):
    update_row(room_device, last_seen_at=None)

    device_client.post("/device-api/heartbeat")

    assert reload_row(room_device).is_online


def test_heartbeat_omits_an_ended_meeting(device_client, meeting, participant):
    update_row(meeting, state="ended")

    assert device_client.post("/device-api/heartbeat").json()["participant"] is None


def test_qr_content_holds_the_device_id_and_the_code(device_client, room_device):
    body = device_client.post("/device-api/pairing-codes").json()

    assert body["qr_content"] == f"conclave-room:1:{room_device.id}:{body['code']}"


def test_connect_returns_a_token_for_the_cast_meeting(settings, device_client, participant):
    token = device_client.post("/device-api/connect").json()["token"]

    claims = TokenVerifier(settings.RELAY_API_KEY, settings.RELAY_API_SECRET).verify(token)
    assert claims.identity == str(participant.id)
    assert claims.video.room == participant.meeting.room_name


@pytest.mark.parametrize("state", ["awaiting_approval", "removed", "withdrawn"])
def test_connect_requires_admission(device_client, participant, state):
    update_row(participant, state=state)

    assert get_error_code(device_client.post("/device-api/connect")) == "admission_required"


def test_leave_withdraws_the_participant(device_client, participant):
    device_client.post("/device-api/leave")

    assert reload_row(participant).state == "withdrawn"

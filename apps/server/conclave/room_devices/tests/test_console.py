from conclave.console.tests.utils import get_console_url
from conclave.meetings.tests.helpers import reload_row
from conclave.room_devices.models import RoomDevice


def test_adding_a_device_shows_a_working_key(console_client, anonymous_client):
    body = {"name": "Boardroom", "type": "codec"}
    key = console_client.post(get_console_url(RoomDevice, "add"), body).context["device_key"]

    response = anonymous_client.post("/device-api/heartbeat", HTTP_AUTHORIZATION=f"Bearer {key}")

    assert response.json()["name"] == "Boardroom"


def test_administrator_unpairs_a_device(console_client, paired_device):
    console_client.run_action(RoomDevice, "unpair_device", paired_device)

    assert reload_row(paired_device).paired_by is None


def test_deleting_a_device_withdraws_it_from_its_meeting(console_client, room_device, participant):
    console_client.post(get_console_url(RoomDevice, "delete", room_device.id), {"post": "yes"})

    assert reload_row(participant).state == "withdrawn"

from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated
from conclave.common.tests.client import get_error_code
from conclave.meetings.tests.helpers import reload_row
from conclave.room_devices.tests.factories import RoomDeviceFactory


def create_scan(room_device, age_seconds=0):
    created_at = timezone.now() - timedelta(seconds=age_seconds)
    code = room_device.pairing_codes.create(created_at=created_at).code
    return {"device_id": room_device.id, "code": code}


def test_lookup_shows_type_and_name_without_pairing(api_client, room_device):
    body = api_client.post("/room-devices/lookup", create_scan(room_device)).json()

    assert (body["type"], body["name"], body["paired_by_name"]) == ("bar", "Boardroom", None)
    assert reload_row(room_device).paired_by is None


def test_code_under_five_minutes_old_adds_the_device_to_the_list(api_client, room_device):
    api_client.post("/room-devices/pair", create_scan(room_device, age_seconds=280))

    assert [item["name"] for item in api_client.get("/room-devices").json()] == ["Boardroom"]


def test_typed_code_ignores_case_spaces_and_dashes(api_client, user, room_device):
    room_device.pairing_codes.create(code="ABCD2345")

    api_client.post("/room-devices/pair", {"code": " abcd - 2345 "})

    assert reload_row(room_device).paired_by == user


@pytest.mark.parametrize("action", ["lookup", "pair"])
def test_five_minute_old_code_is_expired(api_client, room_device, action):
    response = api_client.post(f"/room-devices/{action}", create_scan(room_device, age_seconds=300))

    assert get_error_code(response) == "pairing_code_expired"


def test_scanned_code_that_is_no_longer_stored_is_expired(api_client, room_device):
    body = {"device_id": room_device.id, "code": "ABCD2345"}

    assert get_error_code(api_client.post("/room-devices/pair", body)) == "pairing_code_expired"


def test_code_pairs_only_once(api_client, member_client, user, room_device):
    scan = create_scan(room_device)
    api_client.post("/room-devices/pair", scan)

    response = member_client.post("/room-devices/pair", scan)

    assert get_error_code(response) == "pairing_code_used"
    assert reload_row(room_device).paired_by == user


@pytest.mark.parametrize("fields", [["code"], ["code", "device_id"]])
def test_device_of_another_organisation_is_refused(api_client, fields):
    scan = create_scan(RoomDeviceFactory())

    response = api_client.post("/room-devices/pair", {field: scan[field] for field in fields})

    assert get_error_code(response) == "room_device_foreign"


def test_device_of_another_server_is_refused(api_client):
    response = api_client.post("/room-devices/pair", {"device_id": uuid4(), "code": "ABCD2345"})

    assert get_error_code(response) == "room_device_foreign"


def test_code_guessing_is_throttled(api_client):
    responses = [api_client.post("/room-devices/lookup", {"code": "ABCD2345"}) for _ in range(61)]

    assert list(map(get_error_code, responses[-2:])) == ["pairing_code_not_found", "throttled"]


def test_takeover_withdraws_the_device_from_its_meeting(member_client, room_device, participant):
    response = member_client.post("/room-devices/pair", create_scan(room_device))

    assert response.json()["participant"] is None
    assert reload_row(participant).state == "withdrawn"


def test_unpairing_withdraws_the_device_from_its_meeting(api_client, room_device, participant):
    api_client.post(f"/room-devices/{room_device.id}/unpair")

    assert api_client.get("/room-devices").json() == []
    assert reload_row(participant).state == "withdrawn"


def test_other_member_cannot_unpair(member_client, paired_device):
    response = member_client.post(f"/room-devices/{paired_device.id}/unpair")

    assert get_error_code(response) == "room_device_not_paired"


def test_deactivating_an_account_unpairs_its_devices(user, paired_device):
    account_deactivated.send(sender=User, user=user)

    assert reload_row(paired_device).paired_by is None

from functools import partial
from uuid import uuid4

import pytest

from conclave.accounts.services.lifecycle import delete_account
from conclave.calls.models import Call
from conclave.calls.services import start_call
from conclave.common.tests.client import get_error_code
from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings.tests.factories import LiveMeetingFactory, ParticipantFactory


def start_concurrently(*pairs):
    return run_concurrently(
        [
            partial(
                start_call, device=caller, call_id=uuid4(), callee_id=callee.user_id, has_video=True
            )
            for caller, callee in pairs
        ]
    )


def test_call_rings_every_device_of_callee(ringing_call_id, peer, list_recipients):
    assert list_recipients("call.ring") == [{str(peer.user_id)}]


def test_device_that_connects_later_finds_ringing_call(
    ringing_call_id, second_peer_device, create_client
):
    response = create_client(second_peer_device).get("/calls/current")

    assert response.json()["call"]["id"] == ringing_call_id


@pytest.mark.parametrize("existing_call", ["ringing_call_id", "active_call_id"])
def test_callee_in_another_call_is_busy_and_misses_call(
    existing_call, request, request_call, peer, other_peer, list_states
):
    request.getfixturevalue(existing_call)

    assert request_call(other_peer, peer).json()["state"] == "busy"
    assert list_states(peer, filter="missed") == ["busy"]


def test_callee_in_meeting_is_busy(request_call, device, peer):
    ParticipantFactory(
        meeting=LiveMeetingFactory(), user=peer.user, device=peer, relay_session_id="PA_1"
    )

    assert request_call(device, peer).json()["state"] == "busy"


@pytest.mark.django_db(transaction=True)
def test_users_who_dial_each_other_get_one_active_call(device, peer, published_events):
    first_call, second_call = start_concurrently((device, peer), (peer, device))

    assert first_call.id == second_call.id
    assert Call.objects.get().state == "active"


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_calls_rings(device, peer, other_peer, published_events):
    calls = start_concurrently((device, peer), (other_peer, peer))

    assert sorted(call.state for call in calls) == ["busy", "ringing"]


def test_new_call_ends_call_that_device_abandoned(
    active_call_id, request_call, device, other_peer, list_states
):
    assert request_call(device, other_peer).json()["state"] == "ringing"
    assert list_states(device) == ["completed"]


def test_second_device_cannot_call_during_call(
    active_call_id, request_call, second_peer_device, other_peer
):
    assert get_error_code(request_call(second_peer_device, other_peer)) == "already_in_call"


def test_call_id_cannot_be_reused(ringing_call_id, request_call, peer, other_peer):
    response = request_call(other_peer, peer, call_id=ringing_call_id)

    assert get_error_code(response) == "duplicate_call_id"


def test_user_cannot_call_themselves(request_call, device):
    assert get_error_code(request_call(device, device)) == "user_not_found"


def test_deleted_user_cannot_be_called(request_call, device, peer):
    delete_account(user=peer.user)

    assert get_error_code(request_call(device, peer)) == "user_not_found"


def test_device_without_keys_cannot_call(request_call, peer):
    assert get_error_code(request_call(DeviceFactory(), peer)) == "keys_required"

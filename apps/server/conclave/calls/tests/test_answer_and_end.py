from datetime import timedelta

import pytest

from conclave.accounts.services.lifecycle import delete_account, erase_account, suspend_account
from conclave.calls.models import Call
from conclave.calls.tasks import sweep_calls
from conclave.devices.revocation import revoke_all_devices, revoke_devices


@pytest.fixture
def set_ring_time(time_machine, ringing_call_id):
    created_at = Call.objects.get().created_at
    return lambda seconds: time_machine.move_to(created_at + timedelta(seconds=seconds), tick=False)


def test_answer_reaches_every_device_of_both_users(active_call_id, device, peer, list_recipients):
    assert list_recipients("call.answer") == [{str(device.user_id), str(peer.user_id)}]


@pytest.mark.parametrize("action", ["answer", "end"])
def test_late_action_on_another_device_leaves_call_active(
    action, active_call_id, post_action, peer, second_peer_device
):
    call = post_action(second_peer_device, active_call_id, action).json()

    assert (call["state"], call["callee_device_id"]) == ("active", str(peer.id))


def test_caller_cannot_answer(ringing_call_id, post_action, device):
    assert post_action(device, ringing_call_id, "answer").status_code == 404


@pytest.mark.parametrize("action", ["answer", "end", "connect", "quality"])
def test_third_user_cannot_reach_call(action, active_call_id, post_action, other_peer):
    assert post_action(other_peer, active_call_id, action).status_code == 404


@pytest.mark.parametrize(
    ("actor", "action", "seconds", "expected_state"),
    [
        ("peer", "answer", 44, "active"),
        ("peer", "answer", 45, "unanswered"),
        ("peer", "end", 44, "declined"),
        ("peer", "end", 45, "unanswered"),
        ("device", "end", 44, "cancelled"),
        ("device", "end", 45, "unanswered"),
    ],
)
def test_state_depends_on_actor_and_ring_timeout(
    actor, action, seconds, expected_state, request, ringing_call_id, set_ring_time, post_action
):
    set_ring_time(seconds)

    response = post_action(request.getfixturevalue(actor), ringing_call_id, action)

    assert response.json()["state"] == expected_state


def test_call_that_nobody_ends_is_one_missed_call(set_ring_time, peer, list_states):
    set_ring_time(46)

    sweep_calls()

    assert Call.objects.get().state == "unanswered"
    assert list_states(peer, filter="missed") == ["unanswered"]


def test_hang_up_deletes_relay_room_once(active_call_id, post_action, device, peer, fake_relay):
    states = [post_action(actor, active_call_id, "end").json()["state"] for actor in (device, peer)]

    assert states == ["completed", "completed"]
    fake_relay.delete_room.assert_called_once_with(room_name=f"call-{active_call_id}")


@pytest.mark.parametrize(
    ("connections", "expected_state"), [([], "completed"), (["connection"], "active")]
)
def test_sweep_ends_only_call_without_connections(
    connections, expected_state, active_call_id, fake_relay
):
    fake_relay.list_participants.return_value = connections

    sweep_calls()

    assert Call.objects.get().state == expected_state


@pytest.mark.parametrize(
    "remove_access",
    [
        lambda user: suspend_account(user=user, actor=user),
        lambda user: revoke_all_devices(user=user, actor=user),
        lambda user: delete_account(user=user),
    ],
    ids=["suspension", "revocation", "deletion"],
)
def test_losing_access_ends_call(
    remove_access, active_call_id, peer, fake_relay, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        remove_access(peer.user)

    assert Call.objects.get().state == "completed"
    fake_relay.delete_room.assert_called_once()


def test_revoking_another_device_leaves_call_active(active_call_id, second_peer_device):
    user = second_peer_device.user

    revoke_devices(user=user, device_ids=[second_peer_device.id], actor=user)

    assert Call.objects.get().state == "active"


def test_erasure_deletes_calls(active_call_id, peer):
    delete_account(user=peer.user)

    erase_account(user_id=peer.user_id)

    assert not Call.objects.exists()

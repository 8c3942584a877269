import pytest

from conclave.common.tests.client import get_error_code


@pytest.fixture(autouse=True)
def block_caller(set_block, device, peer):
    set_block(peer, device)


def test_blocker_receives_no_event(ringing_call_id, post_action, device, list_recipients):
    post_action(device, ringing_call_id, "end")

    assert list_recipients("call.ring") == []
    assert list_recipients("call.cancel") == [{str(device.user_id)}]


def test_blocker_cannot_find_or_answer_call(ringing_call_id, create_client, post_action, peer):
    assert create_client(peer).get("/calls/current").json() == {"call": None}
    assert post_action(peer, ringing_call_id, "answer").status_code == 404


def test_call_stays_out_of_history_after_unblocking(
    ringing_call_id, post_action, set_block, device, peer, list_states
):
    post_action(device, ringing_call_id, "end")

    set_block(peer, device, blocked=False)

    assert list_states(peer) == []


def test_blocked_caller_does_not_learn_that_blocker_is_busy(request_call, device, peer, other_peer):
    request_call(other_peer, peer)

    assert request_call(device, peer).json()["state"] == "ringing"


def test_blocked_call_does_not_make_blocker_busy(ringing_call_id, request_call, peer, other_peer):
    assert request_call(other_peer, peer).json()["state"] == "ringing"


def test_blocker_cannot_call_blocked_user(request_call, device, peer):
    assert get_error_code(request_call(peer, device)) == "callee_blocked"

import pytest


@pytest.fixture(autouse=True)
def create_history(request_call, post_action, device, peer):
    """A cancelled, a declined and a ringing call from `device` to `peer`."""
    for actor in (device, peer):
        post_action(actor, request_call(device, peer).json()["id"], "end")
    request_call(device, peer)


def test_history_lists_ended_calls_newest_first(peer, list_states):
    assert list_states(peer) == ["declined", "cancelled"]


def test_only_callee_misses_call(device, peer, list_states):
    assert list_states(peer, filter="missed") == ["cancelled"]
    assert list_states(device, filter="missed") == []


def test_history_omits_calls_of_other_users(other_peer, list_states):
    assert list_states(other_peer) == []


def test_profiles_need_no_further_queries(peer, list_states, django_assert_max_num_queries):
    with django_assert_max_num_queries(6):
        list_states(peer)

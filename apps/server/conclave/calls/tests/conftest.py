from uuid import uuid4

import pytest

from conclave.devices.tests.keys import create_keyed_device
from conclave.meetings.tests.conftest import fake_relay
from conclave.messaging.tests.conftest import device, list_recipients, other_peer, peer, set_block

__all__ = ["device", "fake_relay", "list_recipients", "other_peer", "peer", "set_block"]


@pytest.fixture
def second_peer_device(peer):
    return create_keyed_device(user=peer.user)


@pytest.fixture
def request_call(create_client):
    def post_call(caller, callee, **overrides):
        body = {"call_id": uuid4(), "callee_id": callee.user_id, "has_video": False} | overrides
        return create_client(caller).post("/calls/start", body)

    return post_call


@pytest.fixture
def post_action(create_client):
    return lambda actor, call_id, action, body=None: create_client(actor).post(
        f"/calls/{call_id}/{action}", body
    )


@pytest.fixture
def list_states(create_client):
    def fetch_states(viewer, **query):
        calls = create_client(viewer).get("/calls", query).json()["results"]
        return [call["state"] for call in calls]

    return fetch_states


@pytest.fixture
def ringing_call_id(request_call, device, peer, published_events):
    """A call from `device` to `peer`."""
    return request_call(device, peer).json()["id"]


@pytest.fixture
def active_call_id(ringing_call_id, post_action, peer):
    post_action(peer, ringing_call_id, "answer")
    return ringing_call_id

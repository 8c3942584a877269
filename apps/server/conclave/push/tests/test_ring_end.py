from uuid import uuid4

import pytest

from conclave.calls.models import RING_TIMEOUT, Call
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings.tests.helpers import update_row
from conclave.push.models import PushSubscription
from conclave.push.services import skip_push


@pytest.fixture(autouse=True)
def subscription(gorush, peer):
    """The callee's second device: an Android phone whose app is closed."""
    closed_device = DeviceFactory(user=peer.user, push_token="closed-app-token")
    return PushSubscription.objects.create(device=closed_device, platform="android")


@pytest.fixture
def call_id(request_call, device, peer):
    return request_call(device, peer).json()["id"]


def list_ring_end_pushes(gorush):
    return [
        (notification["tokens"], notification["data"]["id"])
        for notification in gorush.notifications
        if notification["data"]["messageType"] == "ringEnded"
    ]


@pytest.mark.parametrize(
    ("actor", "action"), [("callee", "answer"), ("callee", "end"), ("caller", "end")]
)
def test_end_of_ringing_reaches_closed_android_app(
    actor, action, gorush, create_client, call_id, device, peer
):
    create_client(device if actor == "caller" else peer).post(f"/calls/{call_id}/{action}")

    assert list_ring_end_pushes(gorush) == [(["closed-app-token"], call_id)]


def test_device_that_answered_gets_no_push(gorush, subscribe_device, create_client, call_id, peer):
    subscribe_device(peer, platform="android")

    create_client(peer).post(f"/calls/{call_id}/answer")

    assert list_ring_end_pushes(gorush) == [(["closed-app-token"], call_id)]


def test_ios_device_gets_no_push(gorush, subscription, create_client, call_id, device):
    update_row(subscription, platform="ios", voip_token="voip-token")

    create_client(device).post(f"/calls/{call_id}/end")

    assert list_ring_end_pushes(gorush) == []


def test_ring_timeout_needs_no_push(gorush, create_client, call_id, device):
    call = Call.objects.get(id=call_id)
    update_row(call, created_at=call.created_at - RING_TIMEOUT)

    create_client(device).post(f"/calls/{call_id}/end")

    assert list_ring_end_pushes(gorush) == []


def test_device_that_socket_rang_gets_no_push(
    gorush, subscription, create_client, request_call, device, peer
):
    call_id = uuid4()
    skip_push(device_id=subscription.device_id, event_id=call_id)
    request_call(device, peer, call_id=call_id)

    create_client(device).post(f"/calls/{call_id}/end")

    assert gorush.notifications == []

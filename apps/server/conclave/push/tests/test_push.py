import json
from unittest.mock import ANY, Mock
from uuid import uuid4

import pytest

from conclave.accounts.services.lifecycle import suspend_account
from conclave.accounts.signals import password_changed
from conclave.calls.services import end_call
from conclave.devices.revocation import revoke_all_devices
from conclave.push import gateway, tasks


@pytest.fixture
def contact_peer(send_message, request_call, device, peer, conversation):
    def send_message_and_call():
        send_message(device, conversation)
        request_call(device, peer)

    return send_message_and_call


@pytest.mark.parametrize(("url", "expected"), [("", False), ("http://gorush.test", True)])
def test_status_tells_whether_gateway_is_set(url, expected, settings, api_client):
    settings.PUSH_GATEWAY_URL = url

    assert api_client.get("/push").json() == {"is_enabled": expected}


def test_nothing_is_queued_without_gateway(subscribe_device, contact_peer, peer, monkeypatch):
    subscribe_device(peer)
    task = Mock()
    monkeypatch.setattr(tasks, "push_message", task)
    monkeypatch.setattr(tasks, "push_call", task)

    contact_peer()

    assert task.mock_calls == []


def test_message_alerts_recipient_only(
    gorush, subscribe_device, send_message, device, peer, conversation
):
    subscribe_device(device, token="sender-token")
    subscribe_device(peer, message_alert="Nouveau message")

    send_message(device, conversation)

    [notification] = gorush.notifications
    assert (notification["tokens"], notification["message"]) == (["alert-token"], "Nouveau message")
    assert notification["data"] == {"type": "message", "id": ANY}


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        ("ios", {"tokens": ["voip-token"], "push_type": "voip", "topic": "org.conclave.app.voip"}),
        ("android", {"tokens": ["alert-token"], "message": None, "topic": None}),
    ],
)
def test_call_uses_call_transport_of_platform(
    platform, expected_fields, gorush, subscribe_device, request_call, device, peer
):
    subscribe_device(peer, platform=platform)

    call_id = request_call(device, peer).json()["id"]

    [notification] = gorush.notifications
    assert {name: notification.get(name) for name in expected_fields} == expected_fields
    assert notification["data"]["incomingCall"]["serverCallId"] == call_id


def test_pushes_identify_no_user_or_conversation(
    gorush, subscribe_device, contact_peer, user, peer, conversation
):
    subscribe_device(peer)

    contact_peer()

    assert len(gorush.notifications) == 2
    for value in (user.id, user.display_name, user.email, peer.user_id, conversation.id):
        assert str(value) not in json.dumps(gorush.notifications)


def test_blocked_sender_causes_no_push(
    gorush, subscribe_device, set_block, contact_peer, device, peer
):
    subscribe_device(peer)
    set_block(peer, device)

    contact_peer()

    assert gorush.notifications == []


@pytest.mark.parametrize(
    "remove_access",
    [
        lambda user: suspend_account(user=user, actor=user),
        lambda user: revoke_all_devices(user=user, actor=user),
        lambda user: password_changed.send(sender=None, user=user),
    ],
    ids=["suspension", "revocation", "password_change"],
)
def test_device_without_access_gets_no_push(
    remove_access, gorush, subscribe_device, contact_peer, peer
):
    subscribe_device(peer)
    remove_access(peer.user)

    contact_peer()

    assert gorush.notifications == []


def test_token_moves_to_account_that_registered_it_last(
    gorush, subscribe_device, contact_peer, device, peer
):
    subscribe_device(peer)
    subscribe_device(device)

    contact_peer()

    assert gorush.notifications == []


def test_muted_conversation_still_rings(gorush, subscribe_device, contact_peer, peer, conversation):
    subscribe_device(peer, muted_conversation_ids=[conversation.id])

    contact_peer()

    assert gorush.list_tokens() == ["voip-token"]


def test_device_without_message_alerts_still_rings(gorush, subscribe_device, contact_peer, peer):
    subscribe_device(peer, message_alert="")

    contact_peer()

    assert gorush.list_tokens() == ["voip-token"]


def test_reaction_causes_no_push(
    gorush, subscribe_device, send_message, device, peer, conversation
):
    subscribe_device(peer)

    send_message(device, conversation, kind="update")

    assert gorush.notifications == []


def test_device_that_socket_reached_is_skipped(
    gorush, subscribe_device, send_event, request_call, device, peer
):
    subscribe_device(peer)
    call_id = str(uuid4())
    send_event(peer, "push.skip", {"id": call_id})

    request_call(device, peer, call_id=call_id)

    assert gorush.notifications == []


def test_cancelled_call_is_not_pushed(gorush, subscribe_device, request_call, device, peer):
    call_id = request_call(device, peer).json()["id"]
    end_call(device=device, call_id=call_id)
    subscribe_device(peer)

    tasks.push_call(call_id)

    assert gorush.notifications == []


def test_large_audience_is_split_at_gateway_limit(gorush):
    notifications = [{"platform": 2, "tokens": [str(index)]} for index in range(101)]

    gateway.post_notifications(notifications)

    assert gorush.notifications == notifications

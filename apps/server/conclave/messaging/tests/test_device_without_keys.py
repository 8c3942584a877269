"""A device that signed in with the password alone cannot act in, or list, the user's chats."""

import pytest

from conclave.devices.exceptions import KeysRequired
from conclave.devices.tests.factories import DeviceFactory


@pytest.fixture
def keyless_device(user):
    return DeviceFactory(user=user)


def test_cannot_send_message(keyless_device, conversation, send_message):
    with pytest.raises(KeysRequired):
        send_message(keyless_device, conversation)


def test_cannot_send_read_receipt(keyless_device, peer, conversation, send_message, send_receipt):
    message = send_message(peer, conversation)

    with pytest.raises(KeysRequired):
        send_receipt(keyless_device, message, "read")


def test_cannot_query_presence(keyless_device, conversation, send_event):
    data = {"conversation_id": conversation.id, "state": "query"}

    with pytest.raises(KeysRequired):
        send_event(keyless_device, "presence", data)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("GET", "/conversations/{id}/changes"),
        ("POST", "/conversations/direct"),
        ("POST", "/messages/statuses"),
    ],
)
def test_cannot_call_endpoint(keyless_device, conversation, create_client, method, path):
    response = create_client(keyless_device).generic(method, path.format(id=conversation.id))

    assert response.status_code == 403
    assert response.json()["errors"][0]["code"] == "keys_required"

from uuid import uuid4

import pytest

from conclave.devices.tests.keys import create_keyed_device, encode_base64
from conclave.messaging.models import Conversation, Message
from conclave.messaging.services.conversations import open_direct_conversation


@pytest.fixture
def device(user):
    return create_keyed_device(user=user)


@pytest.fixture
def peer(db):
    return create_keyed_device()


@pytest.fixture
def other_peer(db):
    return create_keyed_device()


@pytest.fixture
def conversation(device, peer):
    return open_direct_conversation(user=device.user, peer_id=peer.user_id)


@pytest.fixture
def change_roster(create_client):
    def post_entry(signer, group_id, action, targets=(), **overrides):
        group = Conversation.objects.filter(id=group_id).first()
        body = {
            "previous_sequence": group.roster_sequence if group else 0,
            "entry": encode_base64(b"entry"),
            "action": action,
            "user_ids": [target.user_id for target in targets],
        }
        return create_client(signer).post(f"/conversations/{group_id}/roster", body | overrides)

    return post_entry


@pytest.fixture
def group(change_roster, device, peer, other_peer):
    """A group of three, administered by the user of `device`."""
    group_id = uuid4()
    change_roster(device, group_id, "create", [peer, other_peer], name="Flood response")
    return Conversation.objects.get(id=group_id)


@pytest.fixture
def create_send_data():
    def create(conversation, **overrides):
        conversation.refresh_from_db()
        return {
            "id": str(uuid4()),
            "conversation_id": str(conversation.id),
            "recipient_version": conversation.recipient_version,
            "kind": "text",
            "ciphertext": encode_base64(b"ciphertext"),
        } | overrides

    return create


@pytest.fixture
def send_message(send_event, create_send_data):
    def send(sender, conversation, **overrides):
        data = create_send_data(conversation, **overrides)
        send_event(sender, "message.send", data)
        return Message.objects.get(id=data["id"])

    return send


@pytest.fixture
def send_receipt(send_event):
    def send(recipient, message, state):
        data = {
            "conversation_id": message.conversation_id,
            "state": state,
            "sequences": [message.sequence],
        }
        send_event(recipient, "message.ack", data)
        message.refresh_from_db()

    return send


@pytest.fixture
def fetch_changes(create_client):
    return lambda device, conversation, **query: (
        create_client(device).get(f"/conversations/{conversation.id}/changes", query).json()
    )


@pytest.fixture
def set_block(create_client):
    def update_block(owner, contact, *, blocked=True):
        client = create_client(owner)
        (client.put if blocked else client.delete)(f"/blocks/{contact.user_id}")

    return update_block


@pytest.fixture
def list_recipients(published_events):
    return lambda event_type: [
        event.recipient_ids for event in published_events if event.type == event_type
    ]

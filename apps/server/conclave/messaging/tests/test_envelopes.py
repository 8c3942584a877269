from uuid import uuid4

import pytest

from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.keys import encode_base64
from conclave.messaging.models import Envelope


@pytest.fixture
def send_envelope(api_client):
    def send(recipient_device_id):
        envelope = {
            "id": str(uuid4()),
            "recipient_device_id": recipient_device_id,
            "ciphertext": encode_base64(b"key"),
        }
        assert api_client.post("/envelopes", {"envelopes": [envelope]}).status_code == 204
        return envelope["id"]

    return send


def test_envelope_reaches_only_its_device(api_client, peer, send_envelope, list_recipients):
    send_envelope(peer.id)

    assert list_recipients("envelope.new") == [{str(peer.id)}]
    assert api_client.get("/envelopes").json()["results"] == []


def test_list_is_oldest_first_in_one_query(
    create_client, peer, send_envelope, django_assert_num_queries
):
    expected_ids = [send_envelope(peer.id) for _ in range(3)]
    client = create_client(peer)

    with django_assert_num_queries(2):
        assert [
            envelope["id"] for envelope in client.get("/envelopes").json()["results"]
        ] == expected_ids


def test_only_recipient_can_acknowledge(device, peer, send_envelope, send_event):
    first_id, second_id = send_envelope(peer.id), send_envelope(peer.id)

    send_event(peer, "envelope.ack", {"ids": [first_id]})
    send_event(device, "envelope.ack", {"ids": [second_id]})

    assert str(Envelope.objects.get().id) == second_id


def test_revoked_device_has_no_envelopes(peer, send_envelope):
    send_envelope(peer.id)

    revoke_devices(user=peer.user, device_ids=[peer.id], actor=peer.user)
    send_envelope(peer.id)

    assert not Envelope.objects.exists()

import pytest

from conclave.common.tests.client import get_error_code
from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.prekeys import claim_prekeys
from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.keys import create_keyed_device, create_prekeys_body


@pytest.fixture
def peer(create_client):
    device = create_keyed_device()
    create_client(device).post("/keys/prekeys", create_prekeys_body([2, 3]))
    return device


@pytest.fixture
def claim_bundles(create_client):
    client = create_client(create_keyed_device())
    return lambda device: client.post("/keys/prekeys/claim", {"device_ids": [device.id]}).json()


def test_claims_use_each_one_time_prekey_once_then_last_resort(peer, claim_bundles):
    first, second, third = (claim_bundles(peer)[0] for _ in range(3))

    assert [first["one_time_prekey"]["key_id"], second["one_time_prekey"]["key_id"]] == [2, 3]
    assert (third["one_time_prekey"], third["signed_prekey"]["key_id"]) == (None, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_get_different_prekeys(peer):
    results = run_concurrently([lambda: claim_prekeys(device_ids=[peer.id])] * 2)

    assert {bundles[0].one_time_prekey.key_id for bundles in results} == {2, 3}


def test_revoked_device_has_no_bundle(peer, claim_bundles):
    revoke_devices(user=peer.user, device_ids=[peer.id], actor=peer.user)

    assert claim_bundles(peer) == []


def test_device_without_keys_cannot_claim(api_client, peer):
    response = api_client.post("/keys/prekeys/claim", {"device_ids": [peer.id]})

    assert (response.status_code, get_error_code(response)) == (403, "keys_required")


def test_device_can_store_at_most_200_one_time_prekeys(peer, create_client):
    client = create_client(peer)
    for key_ids in (range(4, 104), range(104, 202)):
        client.post("/keys/prekeys", create_prekeys_body(key_ids))

    response = client.post("/keys/prekeys", create_prekeys_body([202]))

    assert get_error_code(response) == "too_many_prekeys"
    assert client.get("/keys/prekeys").json() == {"one_time_prekey_count": 200}

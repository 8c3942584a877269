from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.keys import AccountKey, create_keyed_device, enrol_device


def look_up_identities(client, user_ids):
    return client.post("/keys/identities/lookup", {"user_ids": user_ids}).json()


def test_returns_list_as_signed(api_client, device):
    device_list = AccountKey().sign_device_list([device])
    enrol_device(api_client, device_list)

    [identity] = look_up_identities(api_client, [device.user_id])

    assert {name: identity[name] for name in device_list} == device_list


def test_omits_user_without_keys(api_client, user):
    assert look_up_identities(api_client, [user.id]) == []


def test_revocation_raises_revision_and_deactivates_device(api_client):
    peer = create_keyed_device()

    revoke_devices(user=peer.user, device_ids=[peer.id], actor=peer.user)

    [identity] = look_up_identities(api_client, [peer.user_id])
    assert (identity["revision"], identity["active_device_ids"]) == (2, [])


def test_query_count_is_constant(api_client, django_assert_num_queries):
    user_ids = [create_keyed_device().user_id for _ in range(5)]

    with django_assert_num_queries(2):
        assert len(look_up_identities(api_client, user_ids)) == 5

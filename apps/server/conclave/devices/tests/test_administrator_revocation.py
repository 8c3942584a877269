from conclave.accounts.tests.factories import UserFactory
from conclave.console.tests.utils import ConsoleClient
from conclave.devices.models import Device
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import AccountKey, create_keyed_device, enrol_device


def revoke_in_console(device):
    administrator = UserFactory(organisation=device.user.organisation, role="admin")
    ConsoleClient(administrator).run_action(Device, "revoke_device", device)


def list_exposed_device_ids(client):
    return [entry["id"] for entry in client.get("/devices").json() if entry["is_key_exposed"]]


def test_revoked_device_with_keys_stays_listed(api_client, user):
    lost_device = create_keyed_device(user=user)

    revoke_in_console(lost_device)

    assert list_exposed_device_ids(api_client) == [str(lost_device.id)]


def test_revoked_device_without_keys_is_not_listed(api_client, user):
    revoke_in_console(DeviceFactory(user=user))

    assert list_exposed_device_ids(api_client) == []


def test_user_is_mailed_once(user, mailoutbox):
    lost_device = create_keyed_device(user=user)

    revoke_in_console(lost_device)
    revoke_in_console(lost_device)

    assert [message.to for message in mailoutbox] == [[user.email]]


def test_new_account_key_removes_the_device_from_the_list(api_client, user, device):
    revoke_in_console(create_keyed_device(user=user))

    enrol_device(api_client, AccountKey().sign_device_list([device]))

    assert list_exposed_device_ids(api_client) == []

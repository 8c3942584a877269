import pytest

from conclave.common.tests.client import get_error_code
from conclave.devices.models import Device, Identity
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import AccountKey, encode_base64, enrol_device


@pytest.fixture
def account_key(api_client, device):
    key = AccountKey()
    assert enrol_device(api_client, key.sign_device_list([device])).status_code == 204
    return key


@pytest.fixture
def second_device(user):
    return DeviceFactory(user=user)


def test_first_keys_make_device_addressable_without_mail(mailoutbox, account_key, device):
    assert list(Device.objects.addressable()) == [device]
    assert mailoutbox == []


def test_next_version_adds_device(account_key, device, second_device, create_client):
    device_list = account_key.sign_device_list([device, second_device], version=2)

    enrol_device(create_client(second_device), device_list)

    assert set(Device.objects.addressable()) == {device, second_device}


@pytest.mark.parametrize("version", [1, 3])
def test_other_version_is_refused(account_key, second_device, create_client, version):
    device_list = account_key.sign_device_list([second_device], version=version)

    response = enrol_device(create_client(second_device), device_list)

    assert (response.status_code, get_error_code(response)) == (409, "stale_device_list")


def test_password_alone_cannot_extend_list(account_key, device, second_device, create_client):
    device_list = AccountKey().sign_device_list([device, second_device], version=2)
    device_list["account_key"] = encode_base64(account_key.public_key)

    response = enrol_device(create_client(second_device), device_list)

    assert get_error_code(response) == "invalid_device_list"
    assert list(Device.objects.addressable()) == [device]


def test_list_must_name_calling_device(api_client, second_device):
    response = enrol_device(api_client, AccountKey().sign_device_list([second_device]))

    assert get_error_code(response) == "invalid_device_list"


def test_new_account_key_revokes_other_devices_and_mails_user(
    account_key, user, second_device, create_client, mailoutbox
):
    enrol_device(create_client(second_device), AccountKey().sign_device_list([second_device]))

    assert list(Device.objects.active()) == [second_device]
    assert [mail.to for mail in mailoutbox] == [[user.email]]
    assert second_device.name in mailoutbox[0].body


def test_rotation_keeps_earlier_messages_visible(account_key, api_client, device):
    expected_start = Identity.objects.get().history_starts_at
    new_key = AccountKey()

    api_client.put("/keys/identity", {"device_list": new_key.sign_device_list([device])})

    identity = Identity.objects.get()
    assert (identity.account_key, identity.history_starts_at) == (
        new_key.public_key,
        expected_start,
    )

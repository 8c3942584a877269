from django.utils import timezone

from conclave.devices.models import Device
from conclave.devices.tests.factories import DeviceFactory


def test_lists_only_own_active_devices(api_client, user, device):
    DeviceFactory(user=user, revoked_at=timezone.now())
    DeviceFactory()

    assert [entry["id"] for entry in api_client.get("/devices").json()] == [str(device.id)]


def test_revoked_device_loses_access(api_client, user, create_client):
    lost_device = DeviceFactory(user=user)
    lost_client = create_client(lost_device)

    api_client.delete(f"/devices/{lost_device.id}")

    assert lost_client.get("/devices").status_code == 401


def test_cannot_revoke_device_of_another_user(api_client):
    other_device = DeviceFactory()

    assert api_client.delete(f"/devices/{other_device.id}").status_code == 404
    assert other_device in Device.objects.active()

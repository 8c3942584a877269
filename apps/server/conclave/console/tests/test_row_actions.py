import pytest
from django.utils import timezone

from conclave.console.tests.rows import create_device
from conclave.console.tests.utils import ConsoleClient, get_console_url
from conclave.devices.models import Device
from conclave.organisations.tests.factories import OrganisationFactory


def get_action_url(device, action_name="revoke_device"):
    return f"{get_console_url(Device, 'changelist')}{device.pk}/actions/{action_name}/"


def is_active(device):
    return Device.objects.active().contains(device)


def test_row_links_to_its_action(console_client, device):
    assert get_action_url(device) in console_client.get(get_console_url(Device, "changelist")).text


def test_row_that_the_action_would_not_change_has_no_link(console_client, device):
    Device.objects.update(revoked_at=timezone.now())

    response = console_client.get(get_console_url(Device, "changelist"))

    assert get_action_url(device) not in response.text


def test_link_only_asks_for_confirmation(console_client, device):
    response = console_client.get(get_action_url(device), {"post": "yes"})

    assert "This cannot be undone" in response.text
    assert is_active(device)


def test_confirmation_runs_the_action(console_client, device):
    response = console_client.post(get_action_url(device), {"post": "yes"}, follow=True)

    assert f"Revoked: {device.name}" in response.text
    assert not is_active(device)


def test_foreign_row_is_not_found(console_client):
    foreign_device = create_device(OrganisationFactory(), "Pixel 9")

    assert console_client.post(get_action_url(foreign_device), {"post": "yes"}).status_code == 404


@pytest.mark.parametrize("action_name", ["delete_queryset", "delete_selected"])
def test_unlisted_action_is_not_found(console_client, device, action_name):
    response = console_client.post(get_action_url(device, action_name), {"post": "yes"})

    assert response.status_code == 404


def test_member_cannot_run_the_action(user, device):
    ConsoleClient(user).post(get_action_url(device), {"post": "yes"})

    assert is_active(device)

import pytest
from django.utils import timezone

from conclave.common.tests.client import CommittingAPIClient
from conclave.console.tests.conftest import administrator, console_client
from conclave.meetings.tests.conftest import fake_relay, meeting, member_client, member_device
from conclave.meetings.tests.helpers import update_row
from conclave.room_devices.authentication import issue_device_key
from conclave.room_devices.services.casting import cast_meeting
from conclave.room_devices.tests.factories import RoomDeviceFactory

__all__ = [
    "administrator",
    "console_client",
    "fake_relay",
    "meeting",
    "member_client",
    "member_device",
]


@pytest.fixture
def room_device(organisation):
    return RoomDeviceFactory(organisation=organisation, name="Boardroom")


@pytest.fixture
def paired_device(room_device, user):
    update_row(room_device, paired_by=user, paired_at=timezone.now())
    return room_device


@pytest.fixture
def participant(paired_device, user, meeting):
    """The participant of `paired_device` in `meeting`."""
    return cast_meeting(user=user, device_id=paired_device.id, meeting_id=meeting.id).participant


@pytest.fixture
def device_client(room_device):
    client = CommittingAPIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_device_key(room_device)}")
    return client

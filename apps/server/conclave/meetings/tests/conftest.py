from unittest.mock import Mock

import pytest

from conclave.common.tests.client import CommittingAPIClient
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings import relay
from conclave.meetings.authentication import issue_guest_token
from conclave.meetings.tests.factories import GuestFactory, LiveMeetingFactory, ParticipantFactory

RELAY_REQUESTS = [
    *("create_room", "delete_room", "list_participants", "mute_microphones"),
    *("remove_participant", "set_screen_share_permission"),
]


@pytest.fixture(autouse=True)
def fake_relay(monkeypatch):
    """Records requests to the relay. The end-to-end tests use a real one."""
    fake = Mock(**{"list_participants.return_value": []})
    for name in RELAY_REQUESTS:
        monkeypatch.setattr(relay, name, getattr(fake, name))
    return fake


@pytest.fixture
def meeting(user):
    """A live meeting hosted by the user of `api_client`."""
    return LiveMeetingFactory(host=user)


@pytest.fixture
def host_participant(meeting, device):
    return ParticipantFactory(meeting=meeting, user=device.user, device=device)


@pytest.fixture
def member_device(organisation):
    return DeviceFactory(user__organisation=organisation)


@pytest.fixture
def member_client(create_client, member_device):
    return create_client(member_device)


@pytest.fixture
def member(meeting, member_device):
    return ParticipantFactory(meeting=meeting, user=member_device.user, device=member_device)


@pytest.fixture
def guest(meeting):
    return GuestFactory(meeting=meeting)


@pytest.fixture
def create_guest_client():
    def create(guest):
        client = CommittingAPIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_guest_token(guest)}")
        return client

    return create

import json
from datetime import timedelta

import pytest
from django.utils import timezone

from conclave.meetings.services.sweeps import send_due_reminders
from conclave.meetings.tests.factories import MeetingFactory
from conclave.meetings.tests.helpers import update_row


@pytest.fixture
def meeting(user, peer):
    start_at = timezone.now() + timedelta(minutes=9)
    meeting = MeetingFactory(host=user, start_at=start_at, is_reminder_pending=True)
    meeting.invitees.add(peer.user)
    return meeting


@pytest.fixture
def send_reminder(meeting, django_capture_on_commit_callbacks):
    def send():
        with django_capture_on_commit_callbacks(execute=True):
            send_due_reminders()

    return send


def test_reminder_alerts_host_and_invitee_in_their_languages(
    gorush, subscribe_device, send_reminder, device, peer
):
    subscribe_device(device, token="host-token")
    subscribe_device(peer, token="invitee-token")
    update_row(peer.user, interface_language="fr")

    send_reminder()

    assert {each["tokens"][0]: each["message"] for each in gorush.notifications} == {
        "host-token": "A meeting starts soon",
        "invitee-token": "Une réunion commence bientôt",
    }


def test_reminder_does_not_identify_meeting(gorush, subscribe_device, send_reminder, meeting, peer):
    subscribe_device(peer)

    send_reminder()

    [notification] = gorush.notifications
    for value in (meeting.id, meeting.title, meeting.invite_token, meeting.host_id):
        assert str(value) not in json.dumps(notification)


def test_device_that_socket_reminded_is_skipped(
    gorush, subscribe_device, send_event, send_reminder, meeting, peer
):
    subscribe_device(peer)
    send_event(peer, "push.skip", {"id": str(meeting.id)})

    send_reminder()

    assert gorush.notifications == []

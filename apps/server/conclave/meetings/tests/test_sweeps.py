from datetime import timedelta

import pytest
from django.utils import timezone
from livekit.api import ParticipantInfo

from conclave.accounts.tests.factories import UserFactory
from conclave.meetings.tasks import sweep_meetings
from conclave.meetings.tests.factories import MeetingFactory
from conclave.meetings.tests.helpers import get_recipient_ids, reload_row, update_row


@pytest.fixture
def run_sweep(db, django_capture_on_commit_callbacks):
    def run():
        with django_capture_on_commit_callbacks(execute=True):
            sweep_meetings()

    return run


def get_time(offset_minutes):
    return timezone.now() + timedelta(minutes=offset_minutes)


@pytest.mark.parametrize(("empty_minutes", "expected_state"), [(9, "live"), (11, "ended")])
def test_meeting_ends_after_ten_empty_minutes(run_sweep, meeting, empty_minutes, expected_state):
    update_row(meeting, start_at=get_time(-30), empty_since=get_time(-empty_minutes))

    run_sweep()

    assert reload_row(meeting).state == expected_state


def test_meeting_left_before_its_start_time_is_scheduled_again(run_sweep, meeting):
    update_row(meeting, start_at=get_time(60), empty_since=get_time(-11))

    run_sweep()

    assert reload_row(meeting).state == "scheduled"


def test_meeting_survives_lost_join_webhook(run_sweep, meeting, guest, fake_relay):
    update_row(meeting, start_at=get_time(-30), empty_since=get_time(-11))
    update_row(guest, relay_session_id="")
    fake_relay.list_participants.return_value = [ParticipantInfo(identity=str(guest.id), sid="PA")]

    run_sweep()

    assert reload_row(meeting).state == "live"


def test_lost_departure_webhook_is_corrected(run_sweep, guest):
    run_sweep()

    assert reload_row(guest).left_at is not None


@pytest.mark.parametrize(("age_minutes", "expected_state"), [(149, "scheduled"), (151, "ended")])
def test_unstarted_meeting_expires_two_hours_after_its_end(run_sweep, age_minutes, expected_state):
    meeting = MeetingFactory(start_at=get_time(-age_minutes), duration_min=30)

    run_sweep()

    assert reload_row(meeting).state == expected_state


@pytest.mark.parametrize(("minutes_ahead", "expected_count"), [(11, 0), (9, 1)])
def test_reminder_is_sent_once_when_due(run_sweep, mailoutbox, minutes_ahead, expected_count):
    MeetingFactory(start_at=get_time(minutes_ahead), is_reminder_pending=True)

    run_sweep()
    run_sweep()

    assert len(mailoutbox) == expected_count


def test_reminder_reaches_phones_of_host_and_invitees(run_sweep, published_events):
    meeting = MeetingFactory(start_at=get_time(9), is_reminder_pending=True)
    invitee = UserFactory()
    meeting.invitees.add(invitee)

    run_sweep()

    expected_ids = {str(meeting.host_id), str(invitee.id)}
    assert get_recipient_ids(published_events, "meeting.reminder") == expected_ids

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine
from icalendar import Calendar

from conclave.accounts.tests.factories import UserFactory
from conclave.common.tests.client import get_error_code, get_field_errors
from conclave.contacts.models import Contact
from conclave.meetings.models import Meeting
from conclave.meetings.tests.factories import ParticipantFactory
from conclave.meetings.tests.helpers import reload_row, update_row

PLAN = {
    "title": "Weekly operations",
    "start_date": "2027-03-08",
    "start_time": "15:00",
    "time_zone": "Europe/Paris",
    "duration_min": 45,
    "e2ee": False,
    "waiting_room": False,
    "invitee_ids": [],
}
WEEKLY = {"recurrence": "weekly", "occurrence_count": 4}


@pytest.fixture(autouse=True)
def set_clock():
    with time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC)):
        yield


def schedule_meeting(client, **overrides):
    body = {**PLAN, "recurrence": "none", "occurrence_count": 1, **overrides}
    return client.post("/meetings/schedule", body)


def edit_meeting(client, meeting, **overrides):
    body = {**PLAN, "include_following": False, **overrides}
    return client.put(f"/meetings/{meeting.id}/schedule", body)


def get_occurrences():
    return list(Meeting.objects.order_by("original_start_at"))


def format_starts(time_zone):
    starts = (meeting.start_at.astimezone(ZoneInfo(time_zone)) for meeting in get_occurrences())
    return [f"{start:%d %H:%M}" for start in starts]


def parse_calendar(message):
    return Calendar.from_ical(message.attachments[0].content)


def test_recurrence_keeps_wall_clock_time_of_its_time_zone(api_client):
    schedule_meeting(api_client, **WEEKLY)

    assert format_starts("America/New_York") == ["08 09:00", "15 10:00", "22 10:00", "29 09:00"]


def test_details_give_start_in_meeting_time_zone(api_client):
    details = schedule_meeting(api_client).json()

    assert (details["start_date"], details["start_time"]) == ("2027-03-08", "15:00")


def test_ai_flags_default_to_false(api_client):
    schedule_meeting(api_client, ai_minutes=True)

    assert not Meeting.objects.get().is_ai_enabled


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"start_date": "2027-02-27"}, {"start_time": "start_in_past"}),
        ({"start_date": "0001-01-01"}, {"start_time": "start_in_past"}),
        ({"start_date": "9999-12-31"}, {"start_date": "start_too_late"}),
        ({"time_zone": "../etc/passwd"}, {"time_zone": "invalid"}),
        ({"title": "a" * 101}, {"title": "max_length"}),
        ({"occurrence_count": 53}, {"occurrence_count": "max_value"}),
    ],
)
def test_invalid_plan_is_refused(api_client, overrides, expected_errors):
    assert get_field_errors(schedule_meeting(api_client, **overrides)) == expected_errors


def test_calendar_gives_each_occurrence_its_own_link(api_client, mailoutbox):
    schedule_meeting(api_client, **WEEKLY)

    series, *overrides = parse_calendar(mailoutbox[0]).events
    assert series["rrule"].to_ical() == b"FREQ=WEEKLY;COUNT=4"
    assert [event["url"] for event in overrides] == [row.invite_url for row in get_occurrences()]


def test_title_stays_text_in_calendar(api_client, mailoutbox):
    schedule_meeting(api_client, title="Plan; B,\nEND:VEVENT")

    [event] = parse_calendar(mailoutbox[0]).events
    assert event["summary"] == "Plan; B, END:VEVENT"


def test_invitation_goes_to_confirmed_addresses_only(api_client, user, mailoutbox):
    confirmed, unconfirmed = UserFactory(), UserFactory(email_confirmed_at=None)

    schedule_meeting(api_client, invitee_ids=[confirmed.id, unconfirmed.id])

    assert {message.to[0] for message in mailoutbox} == {user.email, confirmed.email}


@pytest.mark.parametrize(
    ("include_following", "expected_starts"),
    [
        (False, ["08 15:00", "16 10:30", "22 15:00", "29 15:00"]),
        (True, ["08 15:00", "16 10:30", "23 10:30", "30 10:30"]),
    ],
)
def test_edit_applies_to_chosen_occurrences(api_client, include_following, expected_starts):
    schedule_meeting(api_client, **WEEKLY)
    new_start = {"start_date": "2027-03-16", "start_time": "10:30"}

    edit_meeting(api_client, get_occurrences()[1], include_following=include_following, **new_start)

    assert format_starts("Europe/Paris") == expected_starts


def test_user_who_blocked_host_is_not_invited(api_client, user):
    block = Contact.objects.create(owner=UserFactory(), contact=user, blocked=True)

    response = schedule_meeting(api_client, invitee_ids=[block.owner_id])

    assert response.json()["invitees"] == []


def test_removed_invitee_gets_cancellation(api_client, mailoutbox):
    invitee = UserFactory()
    schedule_meeting(api_client, invitee_ids=[invitee.id])

    edit_meeting(api_client, Meeting.objects.get(), invitee_ids=[])

    assert mailoutbox[-1].to == [invitee.email]
    assert parse_calendar(mailoutbox[-1])["method"] == "CANCEL"


def test_enabling_e2ee_clears_ai_flags(api_client):
    schedule_meeting(api_client)
    update_row(meeting := Meeting.objects.get(), ai_minutes=True)

    edit_meeting(api_client, meeting, e2ee=True)

    assert not reload_row(meeting).ai_minutes


def test_e2ee_cannot_change_after_a_join(api_client):
    schedule_meeting(api_client, e2ee=True)
    participant = ParticipantFactory(meeting=Meeting.objects.get())

    assert get_error_code(edit_meeting(api_client, participant.meeting)) == "e2ee_locked"


def test_live_meeting_cannot_be_edited(api_client, meeting):
    assert get_error_code(edit_meeting(api_client, meeting)) == "meeting_already_started"


def test_edit_requires_host(member_client, meeting):
    assert get_error_code(edit_meeting(member_client, meeting)) == "host_required"


def test_cancel_applies_to_following_occurrences(api_client):
    schedule_meeting(api_client, **WEEKLY)

    api_client.post(f"/meetings/{get_occurrences()[2].id}/cancel", {"include_following": True})

    assert [meeting.is_cancelled for meeting in get_occurrences()] == [False, False, True, True]

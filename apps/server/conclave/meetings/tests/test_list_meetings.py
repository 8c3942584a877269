from datetime import timedelta

from conclave.meetings.tests.factories import GuestFactory, MeetingFactory
from conclave.meetings.tests.helpers import update_row


def list_meetings(client, period):
    return client.get("/meetings", {"period": period}).json()["results"]


def list_ids(client, period):
    return [row["id"] for row in list_meetings(client, period)]


def test_upcoming_has_hosted_and_invited_meetings_only(api_client, user):
    hosted, invited = MeetingFactory(host=user), MeetingFactory()
    invited.invitees.add(user)
    MeetingFactory()

    assert list_ids(api_client, "upcoming") == [str(hosted.id), str(invited.id)]


def test_upcoming_has_next_occurrence_of_series(api_client, user):
    first = MeetingFactory(host=user)
    MeetingFactory(host=user, series_id=first.series_id, start_at=first.start_at + timedelta(7))

    assert list_ids(api_client, "upcoming") == [str(first.id)]


def test_past_has_attended_meeting(member_client, meeting, member):
    update_row(meeting, state="ended")

    [row] = list_meetings(member_client, "past")

    assert (row["id"], row["has_attended"]) == (str(meeting.id), True)


def test_counts_distinguish_connected_from_attended(api_client, meeting, guest):
    GuestFactory(meeting=meeting, relay_session_id="")
    GuestFactory(meeting=meeting, is_waiting=True)

    [row] = list_meetings(api_client, "upcoming")

    assert (row["connected_count"], row["attendee_count"]) == (1, 2)


def test_query_count_is_constant(api_client, user, django_assert_num_queries):
    MeetingFactory.create_batch(5, host=user)

    with django_assert_num_queries(2):
        list_meetings(api_client, "upcoming")


def test_details_are_hidden_from_non_invitee(member_client, meeting):
    assert member_client.get(f"/meetings/{meeting.id}").status_code == 404

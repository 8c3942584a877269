import pytest

from conclave.contacts.models import Report
from conclave.meetings.tests.factories import GuestFactory, ParticipantFactory
from conclave.meetings.tests.helpers import update_row


@pytest.fixture
def post_report(member_client, meeting):
    def post(target):
        path = f"/meetings/{meeting.id}/participants/{target.id}/reports"
        return member_client.post(path, {"reason": "abuse", "note": "Insults in the chat"})

    return post


@pytest.mark.parametrize("meeting_state", ["live", "ended"])
def test_attendee_reports_guest(post_report, meeting, member, guest, meeting_state):
    update_row(meeting, state=meeting_state)

    post_report(guest)

    report = Report.objects.get(reporter=member.user, target_guest=guest)
    assert (report.reason, report.note) == ("abuse", "Insults in the chat")


def test_waiting_member_cannot_report(post_report, meeting, member_device, guest):
    ParticipantFactory(meeting=meeting, user=member_device.user, is_waiting=True)

    assert (post_report(guest).status_code, Report.objects.count()) == (404, 0)


def test_guest_of_another_meeting_cannot_be_reported(post_report, member):
    assert (post_report(GuestFactory()).status_code, Report.objects.count()) == (404, 0)


def test_member_cannot_be_reported_as_guest(post_report, member, host_participant):
    assert (post_report(host_participant).status_code, Report.objects.count()) == (404, 0)

import pytest

from conclave.audit.models import AuditEvent
from conclave.console.tests.rows import create_report
from conclave.console.tests.utils import get_console_url
from conclave.contacts.models import Report
from conclave.meetings.tests.factories import GuestFactory


@pytest.fixture
def report(organisation):
    return create_report(organisation, "Send me your password")


def test_attached_messages_are_labelled_as_unverified(console_client, report):
    html = console_client.get(get_console_url(Report, "change", report.pk)).text

    assert "Send me your password" in html.partition("Messages supplied by the reporter")[2]


def test_opening_a_report_is_logged(console_client, report):
    console_client.get(get_console_url(Report, "change", report.pk))

    assert AuditEvent.objects.get().action == "report.viewed"


def test_report_can_be_marked_as_reviewed(console_client, administrator, report):
    console_client.run_action(Report, "mark_reviewed", report)

    assert report.review.reviewer == administrator


def test_reported_guest_is_named_with_their_meeting(console_client, administrator):
    guest = GuestFactory(guest_name="Guest A", meeting__title="Briefing")
    report = Report.objects.create(reporter=administrator, target_guest=guest, reason="spam")

    html = console_client.get(get_console_url(Report, "change", report.pk)).text

    assert "Guest A (Guest in “Briefing”)" in html

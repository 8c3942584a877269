import pytest

from conclave.audit.models import AuditEvent
from conclave.console.tests.utils import get_console_url
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.organisations.models import DirectoryEntry, Organisation


def turn_off_ai(client, organisation, **values):
    client.post(
        get_console_url(Organisation, "change", organisation.pk), {"guests_allowed": "on", **values}
    )
    organisation.refresh_from_db()


def test_policy_change_is_logged_with_its_values(console_client, organisation):
    turn_off_ai(console_client, organisation)

    assert AuditEvent.objects.get(action="policy.changed").metadata == {"ai_allowed": False}


def test_policy_change_notifies_every_member(
    console_client, organisation, administrator, user, published_events
):
    turn_off_ai(console_client, organisation)

    [event] = published_events
    assert event.type == "account.updated"
    assert set(map(str, event.recipient_ids)) == {str(administrator.id), str(user.id)}


def test_disallowing_ai_stops_it_in_a_live_meeting(console_client, organisation, user):
    meeting = LiveMeetingFactory(host=user, ai_captions=True)

    turn_off_ai(console_client, organisation)

    meeting.refresh_from_db()
    assert not meeting.is_ai_enabled


def test_email_domains_are_comma_separated(console_client, organisation):
    turn_off_ai(console_client, organisation, email_domains="a.example, b.example")

    assert organisation.email_domains == ["a.example", "b.example"]


def post_directory_entry(client, **overrides):
    body = {"name": "Ports", "code": "PORTS-1", "server_url": "https://ports.example", **overrides}
    return client.post(get_console_url(DirectoryEntry, "add"), body)


def test_vendor_staff_add_a_directory_entry(vendor_client):
    post_directory_entry(vendor_client)

    assert DirectoryEntry.objects.get().normalised_code == "PORTS1"


@pytest.mark.parametrize("server_url", ["http://ports.example", "https://ports.example/path"])
def test_directory_entry_needs_an_https_origin(vendor_client, server_url):
    assert (
        "Enter an HTTPS address" in post_directory_entry(vendor_client, server_url=server_url).text
    )


def test_directory_entry_cannot_reuse_an_organisation_code(vendor_client, organisation):
    response = post_directory_entry(vendor_client, code=organisation.code.lower())

    assert "already has this code" in response.text

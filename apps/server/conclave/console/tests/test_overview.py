from conclave.console.navigation import get_navigation
from conclave.console.tests.rows import create_applicant, create_audit_event
from conclave.organisations.tests.factories import OrganisationFactory


def test_server_root_leads_to_the_console(client):
    assert client.get("/").url == "/console/"


def test_recent_activity_lists_only_the_own_organisation(console_client, organisation):
    create_audit_event(organisation, "Ana Lima")
    create_audit_event(OrganisationFactory(), "Ben Ito")

    html = console_client.get("/console/").text

    assert "Ana Lima" in html
    assert "Ben Ito" not in html


def test_navigation_counts_only_own_applicants(rf, administrator, organisation):
    create_applicant(organisation, "Ana Lima")
    create_applicant(OrganisationFactory(), "Ben Ito")
    request = rf.get("/console/")
    request.user = administrator

    items = {item["title"]: item for group in get_navigation(request) for item in group["items"]}

    assert items["Requests to join"]["badge"] == 1

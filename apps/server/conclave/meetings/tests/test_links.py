import pytest
from pytest_django.asserts import assertContains

from conclave.common.tests.client import get_error_code
from conclave.meetings.tests.helpers import update_row


def test_lookup_by_code_does_not_reveal_link(anonymous_client, meeting):
    response = anonymous_client.post("/meetings/lookup", {"code": meeting.code})

    assert response.json()["title"] == meeting.title
    assert meeting.invite_token not in response.text


@pytest.mark.parametrize("body", [{}, {"invite_token": "abc"}, {"code": "--"}])
def test_lookup_without_match_is_not_found(anonymous_client, meeting, body):
    assert get_error_code(anonymous_client.post("/meetings/lookup", body)) == "meeting_not_found"


def test_invite_page_links_to_app_with_server(client, meeting):
    expected_url = f"conclave://j/{meeting.invite_token}?server=https%3A%2F%2Fconclave.test"

    assertContains(client.get(f"/j/{meeting.invite_token}"), expected_url)


def test_invite_page_escapes_title(client, meeting):
    update_row(meeting, title="<script>", state="scheduled")

    assertContains(client.get(f"/j/{meeting.invite_token}"), "&lt;script&gt;")


def test_invite_page_reports_ended_meeting(client, meeting):
    update_row(meeting, state="ended")

    assertContains(client.get(f"/j/{meeting.invite_token}"), "Meeting has ended", status_code=410)


def test_apple_association_lists_configured_app(client, settings):
    settings.IOS_APP_IDS = ["TEAM.org.conclave.app"]

    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == {"appIDs": ["TEAM.org.conclave.app"], "components": [{"/": "/j/*"}]}


def test_android_association_lists_configured_app(client, settings):
    settings.ANDROID_PACKAGE_NAME = "org.conclave.app"

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["package_name"] == "org.conclave.app"

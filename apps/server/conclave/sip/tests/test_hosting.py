import pytest
from django.core.cache import cache

from conclave.common.tests.client import get_error_code
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.meetings.tests.helpers import update_row
from conclave.organisations.tests.factories import OrganisationFactory
from conclave.sip.heartbeat import CACHE_KEY, send_heartbeat
from conclave.sip.models import SipLine
from conclave.sip.tests.factories import SipSystemFactory


@pytest.fixture(autouse=True)
def report_gateway(isolate_cache):
    send_heartbeat("sip.agency.example")


@pytest.fixture
def system(organisation):
    return SipSystemFactory(organisation=organisation)


@pytest.fixture
def url(meeting):
    return f"/meetings/{meeting.id}/sip"


@pytest.fixture(params=["GET ", "PUT /dial-in", "PUT /calls/{system.id}"])
def send_request(request, api_client, url, system):
    method, path = request.param.format(system=system).split(" ")
    return lambda: api_client.generic(method, url + path)


def test_e2ee_meeting_is_refused(send_request, meeting):
    update_row(meeting, e2ee=True)

    assert get_error_code(send_request()) == "equipment_unavailable_with_e2ee"


def test_policy_without_sip_is_refused(send_request, organisation):
    update_row(organisation, sip_allowed=False)

    assert get_error_code(send_request()) == "sip_not_allowed"


def test_missing_gateway_is_reported(send_request):
    cache.delete(CACHE_KEY)

    assert get_error_code(send_request()) == "sip_gateway_unavailable"


def test_only_the_host_controls_sip(send_request, meeting):
    update_row(meeting, host=LiveMeetingFactory().host)

    assert get_error_code(send_request()) == "host_required"


def test_dial_in_is_off_by_default(api_client, url):
    assert api_client.get(url).json()["dial_in"] is None


def test_enabling_dial_in_twice_gives_one_address_and_pin(api_client, url):
    api_client.put(f"{url}/dial-in")
    api_client.put(f"{url}/dial-in")

    line = SipLine.objects.get()
    expected_dial_in = {"address": f"sip:{line.number}@sip.agency.example", "pin": line.pin}
    assert api_client.get(url).json()["dial_in"] == expected_dial_in


def test_disabling_dial_in_keeps_dialled_systems(api_client, url, system):
    api_client.put(f"{url}/dial-in")
    api_client.put(f"{url}/calls/{system.id}")

    api_client.delete(f"{url}/dial-in")

    assert SipLine.objects.get().system == system


def test_failed_call_can_be_dialled_again(api_client, url, meeting, system):
    system.lines.create(meeting=meeting, state="failed")

    api_client.put(f"{url}/calls/{system.id}")

    assert api_client.get(url).json()["systems"][0]["call_state"] == "waiting"


def test_hanging_up_deletes_the_line(api_client, url, meeting, system):
    system.lines.create(meeting=meeting)

    api_client.delete(f"{url}/calls/{system.id}")

    assert not SipLine.objects.exists()


def test_system_of_another_organisation_cannot_be_dialled(api_client, url):
    assert api_client.put(f"{url}/calls/{SipSystemFactory().id}").status_code == 404


def test_host_from_another_organisation_sees_no_systems(api_client, url, user, system):
    update_row(user, organisation=OrganisationFactory())

    assert api_client.get(url).json()["systems"] == []

import pytest

from conclave.common.tests.client import get_error_code
from conclave.organisations.models import DirectoryEntry
from conclave.organisations.tests.factories import OrganisationFactory


@pytest.mark.parametrize("code", ["RIVERS-7K2M", " rivers 7k2m ", "Rivers–7K2M"])
def test_lookup_accepts_a_code_as_typed(anonymous_client, settings, code):
    OrganisationFactory(code="RIVERS-7K2M", name="Rivers")

    response = anonymous_client.get("/organisations/lookup", {"code": code})

    assert response.json() == {
        "code": "RIVERS-7K2M",
        "name": "Rivers",
        "server_url": settings.PUBLIC_URL,
    }


def test_lookup_resolves_a_directory_entry_to_its_server(anonymous_client):
    DirectoryEntry.objects.create(code="PORTS-1", name="Ports", server_url="https://ports.example")

    response = anonymous_client.get("/organisations/lookup", {"code": "ports1"})

    assert response.json()["server_url"] == "https://ports.example"


def test_lookup_rejects_an_unknown_code(anonymous_client, organisation):
    response = anonymous_client.get("/organisations/lookup", {"code": "UNKNOWN"})

    assert get_error_code(response) == "organisation_not_found"


def test_well_known_names_the_owner_of_a_private_server(anonymous_client, organisation, settings):
    settings.DEPLOYMENT = "private"

    assert anonymous_client.get("/.well-known/conclave").json()["code"] == organisation.code


def test_well_known_reveals_no_tenant_of_a_cloud_server(anonymous_client, organisation):
    assert anonymous_client.get("/.well-known/conclave").status_code == 404

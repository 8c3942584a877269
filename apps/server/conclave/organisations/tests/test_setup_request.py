from conclave.common.tests.client import get_field_errors
from conclave.organisations.models import SetupRequest

BODY = {
    "organisation_name": "Port Authority",
    "contact_name": "Ana Lima",
    "email": "ana@ports.example",
    "deployment": "government",
    "message": "About 400 staff.",
}


def test_setup_request_is_stored(anonymous_client):
    anonymous_client.post("/organisations/setup-requests", BODY)

    assert SetupRequest.objects.values(*BODY).get() == BODY


def test_setup_request_rejects_an_oversized_message(anonymous_client):
    response = anonymous_client.post(
        "/organisations/setup-requests", BODY | {"message": "a" * 2001}
    )

    assert get_field_errors(response) == {"message": "max_length"}

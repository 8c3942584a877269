import pytest

from conclave.accounts.models import User
from conclave.accounts.tests.utils import post_registration
from conclave.common.tests.client import get_field_errors


def test_registration_returns_a_working_token(anonymous_client):
    token = post_registration(anonymous_client).json()["tokens"]["access_token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["display_name"] == "Ana Lima"


def test_registration_mails_a_confirmation_code(anonymous_client, mailoutbox):
    post_registration(anonymous_client, email="Ana@Example.org")

    assert [message.to for message in mailoutbox] == [["ana@example.org"]]


def test_confirmation_code_is_mailed_in_the_interface_language(anonymous_client, mailoutbox):
    post_registration(anonymous_client, interface_language="fr")

    assert mailoutbox[0].subject == "Confirmez votre adresse e-mail pour Conclave"


def test_registration_ignores_privileged_fields(anonymous_client, organisation):
    post_registration(
        anonymous_client, role="admin", organisation=str(organisation.id), is_vendor_staff=True
    )

    stored_values = User.objects.values_list("role", "organisation", "is_vendor_staff").get()
    assert stored_values == ("member", None, False)


def test_registration_rejects_a_taken_email_in_another_case(anonymous_client, user):
    response = post_registration(anonymous_client, email=user.email.upper())

    assert get_field_errors(response) == {"email": "email_taken"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "ana", "invalid"),
        ("password", "eleven char", "password_too_short"),
        ("password", "password1234", "password_too_common"),
        ("password", "804719355218", "password_entirely_numeric"),
        ("display_name", " ", "blank"),
        ("display_name", "é" * 41, "max_length"),
        ("organisation_code", "UNKNOWN-1", "organisation_not_found"),
    ],
)
def test_registration_rejects_an_invalid_field(anonymous_client, field, value, expected_code):
    response = post_registration(anonymous_client, **{field: value})

    assert get_field_errors(response) == {field: expected_code}
    assert not User.objects.exists()


def test_registration_accepts_a_name_at_the_limit(anonymous_client):
    assert post_registration(anonymous_client, display_name="🇫🇷" * 40).status_code == 201

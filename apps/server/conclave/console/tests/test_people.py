import pytest

from conclave.accounts.models import User
from conclave.accounts.tests.factories import UserFactory
from conclave.audit.models import AuditEvent
from conclave.common.tests.client import get_error_code
from conclave.console.models import Applicant
from conclave.console.tests.utils import get_console_url
from conclave.devices.models import Device
from conclave.organisations.tests.factories import OrganisationFactory


def post_user_form(client, user, **values):
    body = {"role": user.role, "status": user.status, **values}
    response = client.post(get_console_url(User, "change", user.pk), body)
    user.refresh_from_db()
    return response


def test_suspension_refuses_the_next_request(console_client, api_client, user):
    post_user_form(console_client, user, status="suspended")

    assert get_error_code(api_client.get("/account")) == "account_suspended"


def test_reinstated_user_keeps_their_device(console_client, api_client, user):
    post_user_form(console_client, user, status="suspended")

    post_user_form(console_client, user, status="active")

    assert api_client.get("/account").status_code == 200


def test_role_change_is_stored_and_logged(console_client, administrator, user):
    post_user_form(console_client, user, role="admin")

    event = AuditEvent.objects.get()
    assert (user.role, event.action, event.actor) == (
        "admin",
        "account.role_changed",
        administrator,
    )


def test_administrator_cannot_edit_their_own_account(console_client, administrator):
    assert post_user_form(console_client, administrator, is_vendor_staff="on").status_code == 403


def test_form_ignores_privileged_fields(console_client, organisation, user):
    expected_values = (False, organisation, user.email)

    post_user_form(
        console_client,
        user,
        is_vendor_staff="on",
        organisation=OrganisationFactory().id,
        email="other@example.org",
    )

    assert (user.is_vendor_staff, user.organisation, user.email) == expected_values


def test_form_cannot_mark_an_account_deleted(console_client, user):
    post_user_form(console_client, user, status="deleted")

    assert user.is_active


def test_list_cannot_be_filtered_by_password_hash(console_client):
    response = console_client.get(
        get_console_url(User, "changelist"), {"password__startswith": "m"}
    )

    assert response.status_code == 400


def test_vendor_staff_can_suspend_a_user_without_organisation(vendor_client):
    user = UserFactory()

    post_user_form(vendor_client, user, status="suspended")

    assert not user.is_active


@pytest.mark.parametrize(
    ("action_name", "is_member"), [("approve_request", True), ("decline_request", False)]
)
def test_decision_closes_the_request(console_client, organisation, action_name, is_member):
    applicant = UserFactory(requested_organisation=organisation)

    console_client.run_action(Applicant, action_name, applicant)

    applicant.refresh_from_db()
    assert applicant.requested_organisation is None
    assert (applicant.organisation == organisation) == is_member


def test_revoked_device_is_refused(console_client, api_client, device):
    console_client.run_action(Device, "revoke_device", device)

    assert get_error_code(api_client.get("/account")) == "device_revoked"


def test_action_changes_nothing_before_confirmation(console_client, device):
    body = {"action": "revoke_device", "_selected_action": device.pk}

    response = console_client.post(get_console_url(Device, "changelist"), body)

    assert "This cannot be undone" in response.text
    assert Device.objects.active().contains(device)

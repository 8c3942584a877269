import pytest

from conclave.accounts.services.membership import approve_membership
from conclave.accounts.tests.factories import UserFactory
from conclave.accounts.tests.utils import (
    get_incorrect_code,
    get_mailed_code,
    post_registration,
    post_sign_in,
)
from conclave.common.tests.client import get_error_code, get_field_errors
from conclave.devices.tests.factories import DeviceFactory
from conclave.organisations.tests.factories import OrganisationFactory


@pytest.fixture
def organisation(db):
    return OrganisationFactory(deployment="government", email_domains=["Agency.example"])


@pytest.fixture
def user(organisation):
    return UserFactory(
        email="ana@agency.example", email_confirmed_at=None, requested_organisation=organisation
    )


def confirm_email(client, get_code=get_mailed_code):
    client.post("/account/email-confirmation/code")
    return client.post("/account/email-confirmation", {"code": get_code()})


def test_code_and_unconfirmed_address_admit_nobody(anonymous_client, organisation):
    response = post_registration(
        anonymous_client, email="ana@agency.example", organisation_code=organisation.code
    )

    account = response.json()["account"]
    assert (account["organisation"], account["is_membership_required"]) == (None, True)


def test_applicant_cannot_use_the_api(api_client):
    assert get_error_code(api_client.get("/users")) == "membership_required"


@pytest.mark.parametrize(("deployment", "expected_status"), [("cloud", 200), ("private", 403)])
def test_account_without_organisation_works_only_on_cloud(
    create_client, settings, deployment, expected_status
):
    settings.DEPLOYMENT = deployment

    assert create_client(DeviceFactory()).get("/users").status_code == expected_status


def test_confirmed_address_on_a_listed_domain_joins(api_client, organisation):
    assert confirm_email(api_client).json()["organisation"]["id"] == str(organisation.id)


@pytest.mark.parametrize("domain", ["other.example", "not-agency.example", "agency.example.org"])
def test_confirmed_address_on_another_domain_stays_an_applicant(api_client, user, domain):
    user.email = f"ana@{domain}"
    user.save()

    account = confirm_email(api_client).json()

    assert (account["is_email_confirmed"], account["organisation"]) == (True, None)


def test_confirmation_code_may_contain_spaces(api_client):
    assert confirm_email(api_client, lambda: " ".join(get_mailed_code())).status_code == 200


def test_incorrect_confirmation_code_is_rejected(api_client):
    response = confirm_email(api_client, get_incorrect_code)

    assert get_field_errors(response) == {"code": "code_invalid"}


def test_approved_applicant_can_use_the_api(api_client, user):
    approve_membership(user=user, actor=UserFactory())

    assert api_client.get("/users").status_code == 200


def test_withdrawn_request_gives_a_cloud_account_its_access_back(api_client):
    api_client.delete("/account/membership")

    assert api_client.get("/users").status_code == 200


def test_withdrawal_does_not_remove_a_member(create_client, organisation):
    client = create_client(DeviceFactory(user__organisation=organisation))

    client.delete("/account/membership")

    assert client.get("/account").json()["organisation"]["id"] == str(organisation.id)


def test_confirmed_user_can_join_later(create_client, organisation):
    client = create_client(DeviceFactory(user__email="ben@agency.example"))

    response = client.post("/account/membership", {"organisation_code": organisation.code})

    assert response.json()["organisation"]["id"] == str(organisation.id)


def test_another_code_does_not_move_a_member(anonymous_client, organisation):
    member = UserFactory(email="ben@agency.example", organisation=OrganisationFactory())

    response = post_sign_in(anonymous_client, member.email, organisation_code=organisation.code)

    assert response.json()["account"]["organisation"]["id"] == str(member.organisation_id)


def test_administrators_are_mailed_about_a_confirmed_applicant(
    api_client, organisation, mailoutbox
):
    administrator = UserFactory(organisation=organisation, role="admin")
    organisation.email_domains = []
    organisation.save()

    confirm_email(api_client)

    assert mailoutbox[-1].to == [administrator.email]


def test_repeated_request_mails_administrators_once(anonymous_client, organisation, mailoutbox):
    UserFactory(organisation=organisation, role="admin")
    applicant = UserFactory(email="ben@contractor.example")

    for _ in range(2):
        post_sign_in(anonymous_client, applicant.email, organisation_code=organisation.code)

    assert len(mailoutbox) == 1


def test_repeated_request_is_approved_once_the_domain_is_listed(anonymous_client, organisation):
    applicant = UserFactory(email="ben@agency.example", requested_organisation=organisation)

    response = post_sign_in(anonymous_client, applicant.email, organisation_code=organisation.code)

    assert response.json()["account"]["organisation"]["id"] == str(organisation.id)


def test_markup_in_an_applicant_name_stays_text_in_mail(create_client, organisation, mailoutbox):
    UserFactory(organisation=organisation, role="admin")
    client = create_client(DeviceFactory(user__display_name="<script>"))

    client.post("/account/membership", {"organisation_code": organisation.code})

    assert mailoutbox[-1].body.startswith("<script> (")
    assert mailoutbox[-1].message().get_content_type() == "text/plain"


def test_approved_applicant_is_mailed(user, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        approve_membership(user=user, actor=UserFactory())

    assert [message.to for message in mailoutbox] == [[user.email]]

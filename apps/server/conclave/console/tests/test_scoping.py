"""Runs over every model that is registered with the console."""

import pytest
from django.forms import ModelChoiceField

from conclave.accounts.tests.factories import UserFactory
from conclave.console.base import OrganisationScopedAdmin
from conclave.console.navigation import get_console_admins
from conclave.console.tests.rows import ROW_FACTORIES
from conclave.console.tests.utils import ConsoleClient, get_console_url
from conclave.organisations.tests.factories import OrganisationFactory

MARKER = "Zanzibar"
SCRIPT = "<script>alert(1)</script>"


@pytest.fixture(params=get_console_admins(), ids=lambda model_admin: model_admin.opts.model_name)
def model_admin(request, db):
    return request.param


@pytest.fixture
def foreign_row(model_admin):
    return ROW_FACTORIES[model_admin.model](OrganisationFactory(), MARKER)


def get_stored_values(row):
    return type(row).objects.filter(pk=row.pk).values().get()


def test_administrator_lists_own_rows_on_scoped_pages_only(
    console_client, organisation, model_admin
):
    ROW_FACTORIES[model_admin.model](organisation, MARKER)

    response = console_client.get(model_admin.list_url, follow=True)

    assert (MARKER in response.text) == isinstance(model_admin, OrganisationScopedAdmin)


def test_administrator_cannot_list_a_foreign_row(console_client, model_admin, foreign_row):
    assert MARKER not in console_client.get(model_admin.list_url, follow=True).text


def test_administrator_cannot_search_for_a_foreign_row(console_client, model_admin, foreign_row):
    assert (
        MARKER not in console_client.get(model_admin.list_url, {"q": MARKER[:4]}, follow=True).text
    )


@pytest.mark.parametrize("page", ["change", "history", "delete"])
def test_administrator_cannot_open_a_foreign_row(console_client, model_admin, foreign_row, page):
    response = console_client.get(get_console_url(model_admin.model, page, foreign_row.pk))

    assert response.status_code in {302, 403}


@pytest.mark.parametrize("page", ["change", "delete"])
def test_administrator_cannot_change_a_foreign_row(console_client, model_admin, foreign_row, page):
    expected_values = get_stored_values(foreign_row)
    body = {"post": "yes", "role": "admin", "status": "suspended"}

    response = console_client.post(get_console_url(model_admin.model, page, foreign_row.pk), body)

    assert response.status_code in {302, 403}
    assert get_stored_values(foreign_row) == expected_values


def test_actions_ignore_a_foreign_row(console_client, model_admin, foreign_row):
    expected_values = get_stored_values(foreign_row)

    for action_name in [*model_admin.actions, "delete_selected"]:
        console_client.run_action(model_admin.model, action_name, foreign_row)

    assert get_stored_values(foreign_row) == expected_values


def test_forms_offer_no_foreign_choice(rf, administrator, model_admin, foreign_row):
    request = rf.get("/")
    request.user = administrator

    fields = model_admin.get_form(request).base_fields

    foreign_choices = [
        name
        for name, field in fields.items()
        if isinstance(field, ModelChoiceField) and getattr(foreign_row, name) in field.queryset
    ]
    assert foreign_choices == []


def test_vendor_staff_list_no_organisation_row(vendor_client, model_admin, foreign_row):
    response = vendor_client.get(model_admin.list_url)

    assert (MARKER in response.text) != isinstance(model_admin, OrganisationScopedAdmin)


def test_member_is_sent_to_sign_in(user, model_admin):
    response = ConsoleClient(user).get(model_admin.list_url)

    assert response.url.startswith("/console/login/")


def test_markup_in_a_row_stays_text(organisation, model_admin):
    row = ROW_FACTORIES[model_admin.model](organisation, SCRIPT)
    client = ConsoleClient(
        UserFactory(organisation=organisation, role="admin", is_vendor_staff=True)
    )

    for url in [model_admin.list_url, get_console_url(model_admin.model, "change", row.pk)]:
        html = client.get(url, follow=True).text
        assert "&lt;script&gt;alert(1)" in html
        assert SCRIPT not in html

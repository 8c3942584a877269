import csv

import pytest
from django.urls import reverse

from conclave.accounts.tests.factories import UserFactory
from conclave.audit.models import AuditEvent
from conclave.audit.services import record_event
from conclave.console.tests.rows import create_audit_event
from conclave.organisations.tests.factories import OrganisationFactory


def export_rows(client, **params):
    response = client.get(reverse("admin:audit_export"), params)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "＝1+1"])
def test_export_keeps_a_formula_as_text(console_client, organisation, name):
    create_audit_event(organisation, name)

    assert export_rows(console_client)[0]["actor_name"] == f"'{name}"


def test_export_preserves_quotes_commas_and_accents(console_client, organisation):
    create_audit_event(organisation, 'Wójcik, "Tom"')

    assert export_rows(console_client)[0]["actor_name"] == 'Wójcik, "Tom"'


def test_export_omits_other_organisations(console_client):
    create_audit_event(OrganisationFactory(), "Ana")
    record_event(action="account.signed_in", actor=UserFactory())

    assert export_rows(console_client) == []


def test_export_applies_the_action_filter(console_client, user):
    record_event(action="account.signed_in", actor=user)
    record_event(action="device.revoked", actor=user)

    rows = export_rows(console_client, action="device.revoked")

    assert [row["action"] for row in rows] == ["device.revoked"]


@pytest.mark.parametrize("day", ["2027-01-02", "02/01/2027"])
def test_date_filter_includes_the_whole_day(console_client, user, time_machine, day):
    for time in ["2027-01-01T23:59Z", "2027-01-02T23:59Z", "2027-01-03T00:00Z"]:
        time_machine.move_to(time)
        record_event(action="account.signed_in", actor=user)

    rows = export_rows(console_client, created_at_from=day, created_at_to=day)

    assert [row["time"][:16] for row in rows] == ["2027-01-02T23:59"]


def test_export_is_logged(console_client):
    export_rows(console_client)

    assert AuditEvent.objects.get(action="access_log.exported").metadata == {"row_count": 0}


def test_export_over_the_row_limit_is_refused(console_client, user, monkeypatch):
    monkeypatch.setattr("conclave.audit.admin.MAX_EXPORT_ROW_COUNT", 0)
    record_event(action="account.signed_in", actor=user)

    response = console_client.get(reverse("admin:audit_export"), follow=True)

    assert "Filter by date first" in response.text


def test_list_names_a_device_and_its_user(console_client, user, device):
    record_event(action="device.revoked", actor=user, target=device)

    response = console_client.get(reverse("admin:audit_auditevent_changelist"))

    assert f"{device.name} of {user.display_name}" in response.text
